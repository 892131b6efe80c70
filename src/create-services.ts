import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { createApiClient, createSocketClient, getErrorMessage, type Session } from '@/api';
import { showToast } from '@/components/ui';
import type { DeviceAdapters } from '@/device';
import { getDraftKey } from '@/features/wizard/draft-store';
import { translate } from '@/i18n';
import { watchAbandonedMutations } from '@/queries/abandoned-mutations';
import { connectQueryManagers, createQueryClient } from '@/queries/client';
import { connectLiveUpdates } from '@/queries/live-updates';
import { persistQueryCache } from '@/queries/persistence';
import { applyMatchSnapshot } from '@/queries/snapshots';
import { createScoring } from '@/scoring';
import { createSessionStore } from '@/session';

export type Services = ReturnType<typeof createServices>;

function showAbandonedError(error: unknown) {
  showToast(translate('errors.abandoned', { error: getErrorMessage(error) }), 'danger');
}

/** Builds the stores and clients that live outside React. Nothing runs until `start` is called. */
export function createServices(adapters: DeviceAdapters) {
  const sessionStore = createSessionStore(adapters);
  const getToken = () => sessionStore.getState().session?.token ?? null;
  const api = createApiClient({
    baseUrl: adapters.apiBaseUrl,
    fetch: adapters.fetch,
    getToken,
    handleUnauthorized: () => void sessionStore.getState().endSession().catch(console.warn),
  });
  const socket = createSocketClient(adapters.apiBaseUrl, adapters.openSocket);
  const queryClient = createQueryClient();
  const scoring = createScoring({
    api,
    storage: adapters.storage,
    createId: randomUUID,
    getUserId: () => sessionStore.getState().session?.account.id ?? null,
    onSnapshot: (snapshot) => applyMatchSnapshot(queryClient, snapshot),
  });

  let queryCache: ReturnType<typeof persistQueryCache> | null = null;
  let unsubscribers: (() => void)[] = [];

  function switchSession(session: Session | null) {
    socket.setToken(session?.token ?? null);
    queryCache?.discard().catch(console.warn);
    queryClient.clear();
    queryCache = session && persistQueryCache(queryClient, adapters.storage, session.account.id);
    scoring.reconcileLogs();
  }

  /** Resolves when the stored session and its cached data are ready for the first render. */
  async function start() {
    connectQueryManagers(adapters.connectivity);
    unsubscribers = [
      connectLiveUpdates(queryClient, socket),
      watchAbandonedMutations(queryClient, showAbandonedError),
      onlineManager.subscribe(scoring.handleConnectivityChange),
      focusManager.subscribe((isFocused) => isFocused && scoring.reconcileLogs()),
      sessionStore.subscribe(({ session }, previous) => {
        if (session?.token !== previous.session?.token) switchSession(session);
        if (previous.session && !session) {
          adapters.storage.removeItem(getDraftKey(previous.session.account.id)).catch(console.warn);
        }
      }),
    ];
    // An unreadable session leaves the user signed out rather than on the splash screen.
    await sessionStore.getState().restoreSession().catch(console.warn);
    await Promise.all([queryCache?.restored, scoring.waitUntilLoaded()]);
  }

  /** Releases timers and listeners, and leaves storage as it is. */
  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    socket.setToken(null);
    scoring.stop();
    queryCache?.stop();
    queryClient.clear();
  }

  return { adapters, sessionStore, api, socket, queryClient, scoring, start, stop };
}
