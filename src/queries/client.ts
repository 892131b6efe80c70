import { focusManager, matchQuery, onlineManager, QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { NetworkError } from '@/api';
import type { Connectivity } from '@/device';

import { queryKeys } from './keys';
import { snapshotsQuery } from './snapshots';

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60_000;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return error instanceof NetworkError && onlineManager.isOnline() && failureCount < 1;
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    // The default network mode pauses requests while offline, which looks like endless loading.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        gcTime: CACHE_LIFETIME_MS,
        retry: shouldRetryQuery,
      },
      mutations: { networkMode: 'always' },
    },
  });
  const { queryKey, ...snapshotDefaults } = snapshotsQuery;
  queryClient.setQueryDefaults(queryKey, snapshotDefaults);
  queryClient.setQueryDefaults(queryKeys.searchArea, {
    gcTime: Infinity,
    meta: { isPersisted: false },
  });
  return queryClient;
}

/** Drops every cached response, and keeps the search area that the user chose. */
export function removeCachedResponses(queryClient: QueryClient) {
  queryClient.removeQueries({
    predicate: (query) => !matchQuery({ queryKey: queryKeys.searchArea }, query),
  });
}

/** Replaces TanStack Query's browser listeners with the phone's connectivity and app state. */
export function connectQueryManagers(connectivity: Connectivity) {
  onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
