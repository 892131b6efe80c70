import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryCacheNotifyEvent, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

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

/** The library's own subscription saves on any change, which would rewrite the cache on every point. */
function isPersistedChange({ type, query }: QueryCacheNotifyEvent): boolean {
  return (type === 'updated' || type === 'removed') && query.meta?.isPersisted !== false;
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

  const options = {
    queryClient,
    persister,
    maxAge: CACHE_LIFETIME_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };

  let unsubscribe = () => {};

  function saveOnChange() {
    if (isStopped) return;
    unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      if (isPersistedChange(event)) persistQueryClientSave(options).catch(console.warn);
    });
  }

  const restored = persistQueryClientRestore(options).catch(console.warn).then(saveOnChange);

  function stop() {
    isStopped = true;
    unsubscribe();
  }

  async function discard() {
    stop();
    await persister.removeClient();
  }

  return { restored, stop, discard };
}
