import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '@/session';

/** Opens the path that was waiting for sign-in, on top of the tabs. */
export function useOpenRedirectPath() {
  const redirectPath = useSession((state) => state.redirectPath);
  const setRedirectPath = useSession((state) => state.setRedirectPath);

  useEffect(() => {
    if (!redirectPath) return;
    setRedirectPath(null);
    router.navigate(redirectPath);
  }, [redirectPath, setRedirectPath]);
}
