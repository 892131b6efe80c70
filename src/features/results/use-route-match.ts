import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import type { MatchDetail } from '@/api';
import { getVisibleData } from '@/components/ui';
import { queryKeys } from '@/queries/keys';
import { useMatchQuery } from '@/queries/matches';
import { useMatchRoom } from '@/queries/rooms';
import { useLiveMatches } from '@/queries/snapshots';

/** Loads the route's match and follows it. `detail.match` carries the newest snapshot. */
export function useRouteMatch() {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  const queryClient = useQueryClient();
  const query = useMatchQuery(matchId);
  const loaded = getVisibleData(query);
  const [match] = useLiveMatches(useMemo(() => (loaded ? [loaded.match] : []), [loaded]));
  useMatchRoom(matchId, { isSettled: match?.snapshot.status === 'final' });

  const detail: MatchDetail | undefined = loaded && match && { ...loaded, match };
  const refreshMatch = () => queryClient.invalidateQueries({ queryKey: queryKeys.match(matchId) });
  return { query, detail, refreshMatch };
}
