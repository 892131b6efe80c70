import { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { ApiError, NetworkError } from '@/api';
import { createMemoryStorage } from '@dev/testing/memory-storage';

import { MAX_CACHE_LENGTH, persistQueryCache } from './persistence';

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

/** Saves `queryClient` and returns the client that a restart would get. */
async function restartWith(queryClient: QueryClient): Promise<QueryClient> {
  const storage = createMemoryStorage();
  const cache = persistQueryCache(queryClient, storage, 'user-1');
  await cache.restored;
  queryClient.setQueryData(['trigger'], true);
  await waitFor(async () => expect(await storage.getAllKeys()).toHaveLength(1));
  cache.stop();

  const restoredClient = createClient();
  await persistQueryCache(restoredClient, storage, 'user-1').restored;
  return restoredClient;
}

async function createClientWithFailedRefetch(error: Error): Promise<QueryClient> {
  const queryClient = createClient();
  queryClient.setQueryData(['teams'], 'Reef Sharks');
  await queryClient.prefetchQuery({ queryKey: ['teams'], queryFn: () => Promise.reject(error) });
  return queryClient;
}

test('drops the oldest data when the cache is too large', async () => {
  const queryClient = createClient();
  const text = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  queryClient.setQueryData(['older'], text, { updatedAt: 1 });
  queryClient.setQueryData(['newer'], text, { updatedAt: 2 });

  const restoredClient = await restartWith(queryClient);

  expect(restoredClient.getQueryData(['older'])).toBeUndefined();
  expect(restoredClient.getQueryData(['newer'])).toBe(text);
});

test('keeps data whose refetch failed for lack of a connection', async () => {
  const queryClient = await createClientWithFailedRefetch(new NetworkError('offline'));

  const restoredClient = await restartWith(queryClient);

  expect(restoredClient.getQueryState(['teams'])).toMatchObject({
    data: 'Reef Sharks',
    error: null,
  });
});

test('drops data that the user no longer has access to', async () => {
  const notFound = new ApiError(404, { code: 'not_found', message: 'not found' });

  const restoredClient = await restartWith(await createClientWithFailedRefetch(notFound));

  expect(restoredClient.getQueryData(['teams'])).toBeUndefined();
});

test('does not write when only data that is kept off disk changes', async () => {
  const queryClient = createClient();
  queryClient.setQueryDefaults(['snapshots'], { meta: { isPersisted: false } });
  const storage = createMemoryStorage();
  const setItem = jest.spyOn(storage, 'setItem');
  const cache = persistQueryCache(queryClient, storage, 'user-1');
  await cache.restored;

  queryClient.setQueryData(['snapshots'], '21–17');
  queryClient.setQueryData(['teams'], 'Reef Sharks');
  await waitFor(() => expect(setItem).toHaveBeenCalled());
  cache.stop();

  expect(setItem.mock.calls[0]?.[1]).toContain('Reef Sharks');
});
