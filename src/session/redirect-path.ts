import * as Linking from 'expo-linking';

import type { SessionStore } from './session-store';

/** Matches the route in `https://host/invite/X`, `sideout://invite/X` and `exp://host/--/invite/X`. */
const ROUTE_PATTERN = /\/(?:invite|team-invite|tournaments|teams|matches)\/[^?#]+/;

export function parseRedirectPath(url: string): string | null {
  return ROUTE_PATTERN.exec(url)?.[0] ?? null;
}

/** Remembers each link that opens the app before the user has signed in and made a profile. */
export function recordRedirectPaths(sessionStore: SessionStore) {
  function recordUrl(url: string | null) {
    const { session, setRedirectPath } = sessionStore.getState();
    const redirectPath = url && parseRedirectPath(url);
    if (redirectPath && !session?.account.profile) setRedirectPath(redirectPath);
  }

  recordUrl(Linking.getLinkingURL());
  Linking.addEventListener('url', ({ url }) => recordUrl(url));
}
