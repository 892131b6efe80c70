import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';

import { ApiError } from '@/api';
import type { KeyValueStorage } from '@/device';

import { CACHE_LIFETIME_MS } from './client';

/** Android allows about 2 MB per key and 6 MB in all; the rest is reserved for point logs. */
export const MAX_CACHE_LENGTH = 600_000;

/** Increase when a response changes shape, to discard caches written by earlier builds. */
const CACHE_VERSION = '1';

function shouldPersistQuery({ state, meta }: Query): boolean {
  const isGone = state.error instanceof ApiError && state.error.status === 404;
  return state.data !== undefined && !isGone && meta?.isPersisted !== false;
}

/** Keeps the most recently updated queries that fit. A failed refetch keeps its last data. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(({ queryKey, queryHash, state }) => ({
      queryKey,
      queryHash,
      state: { ...state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  let remainingLength = MAX_CACHE_LENGTH;
  const queries = newestFirst.filter((query) => {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) return false;
    remainingLength -= length;
    return true;
  });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores the cache of `userId` and saves it as it changes, until `stop` or `discard`. */
export function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
) {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: `query-cache:${userId}`,
    serialize: serializeCache,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // A throttled write can still be waiting when the user signs out.
      setItem: (key, value) => (isStopped ? undefined : storage.setItem(key, value)),
    },
  });

  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_LIFETIME_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });

  function stop() {
    isStopped = true;
    unsubscribe();
  }

  async function discard() {
    stop();
    await persister.removeClient();
  }

  return { restored: restored.catch(console.warn), stop, discard };
}
