import { router, useIsFocused, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useUserScoring } from '@/scoring';

/** Reopens the console when the app was killed on it, unless a link started the app. */
export function useResumeConsole() {
  const { findInterruptedMatchId } = useUserScoring();
  const pathname = usePathname();
  // Android resolves the launch link asynchronously, so `pathname` is '/' on any first render.
  const isPlainLaunch = useIsFocused() && pathname === '/';
  const [matchId] = useState(() => (isPlainLaunch ? findInterruptedMatchId() : null));

  useEffect(() => {
    if (matchId) router.navigate(`/matches/${matchId}/console`);
  }, [matchId]);
}
