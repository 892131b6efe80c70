import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { ApiError } from '@/api';
import type { KeyValueStorage } from '@/device';

import { CACHE_LIFETIME_MS } from './client';
import { queryKeys } from './keys';
import { selectRecentSnapshots } from './snapshots';

/** Android allows about 2 MB per key and 6 MB in all; the rest is reserved for point logs. */
export const MAX_CACHE_LENGTH = 600_000;

/** Increase when a response changes shape, to discard caches written by earlier builds. */
const CACHE_VERSION = '1';

/** The queries that are stored under one storage key. */
interface Partition {
  name: string;
  includesQuery(query: Query): boolean;
  maxAgeMs: number;
  throttleMs: number;
  serializeData?: typeof selectRecentSnapshots;
}

const PARTITIONS: Partition[] = [
  {
    name: 'query-cache',
    includesQuery: ({ meta }) => meta?.isPersisted !== false,
    maxAgeMs: CACHE_LIFETIME_MS,
    throttleMs: 1000,
  },
  // Separate, so that a point does not rewrite the whole cache.
  {
    name: 'match-snapshots',
    includesQuery: (query) => matchQuery({ queryKey: queryKeys.matchSnapshots }, query),
    maxAgeMs: CACHE_LIFETIME_MS,
    throttleMs: 3000,
    serializeData: selectRecentSnapshots,
  },
  // Separate, because the user's choice must neither expire nor be evicted by responses.
  {
    name: 'search-area',
    includesQuery: (query) => matchQuery({ queryKey: queryKeys.searchArea }, query),
    maxAgeMs: Infinity,
    throttleMs: 1000,
  },
];

function hasAccessibleData({ state }: Query): boolean {
  const isGone = state.error instanceof ApiError && state.error.status === 404;
  return state.data !== undefined && !isGone;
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

function persistPartition(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
  { name, includesQuery, maxAgeMs, throttleMs, serializeData }: Partition,
) {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: `${name}:${userId}`,
    throttleTime: throttleMs,
    serialize: serializeCache,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // A throttled write can still be waiting when the user signs out.
      setItem: (key, value) => (isStopped ? undefined : storage.setItem(key, value)),
    },
  });
  const shouldDehydrateQuery = (query: Query) => includesQuery(query) && hasAccessibleData(query);
  const options = {
    queryClient,
    persister,
    maxAge: maxAgeMs,
    buster: CACHE_VERSION,
    dehydrateOptions: { shouldDehydrateQuery, serializeData },
  };

  let unsubscribe = () => {};

  /** The library's own subscription would save on a change to any partition. */
  function saveOnChange() {
    if (isStopped) return;
    unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
      if ((type === 'updated' || type === 'removed') && includesQuery(query)) {
        persistQueryClientSave(options).catch(console.warn);
      }
    });
  }

  const restored = persistQueryClientRestore(options).catch(console.warn).then(saveOnChange);

  function stop() {
    isStopped = true;
    unsubscribe();
  }

  return { restored, stop, persister };
}

/** Restores the cache of `userId` and saves it as it changes, until `stop` or `discard`. */
export function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
) {
  const partitions = PARTITIONS.map((partition) =>
    persistPartition(queryClient, storage, userId, partition),
  );
  const stop = () => partitions.forEach((partition) => partition.stop());

  async function discard() {
    stop();
    await Promise.all(partitions.map(({ persister }) => persister.removeClient()));
  }

  return { restored: Promise.all(partitions.map(({ restored }) => restored)), stop, discard };
}
