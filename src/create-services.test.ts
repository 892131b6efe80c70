import { waitFor } from '@testing-library/react-native';

import { CACHE_LIFETIME_MS } from '@/queries/client';
import { queryKeys } from '@/queries/keys';
import { applyMatchSnapshot, snapshotsQuery } from '@/queries/snapshots';
import {
  buildAccount,
  buildErrorResponse,
  buildSnapshot,
  createFakeApi,
  createMemoryStorage,
  startTestServices,
} from '@dev/testing';

const CACHE_KEY = 'query-cache:user-1';
const SNAPSHOTS_KEY = 'match-snapshots:user-1';
const SEARCH_AREA_KEY = 'search-area:user-1';
const QUERY_KEY = ['teams'];

async function startWithCachedTeams() {
  const storage = createMemoryStorage();
  const { services } = await startTestServices({ adapters: { storage } });
  services.queryClient.setQueryData(QUERY_KEY, ['Reef Sharks']);
  await waitFor(async () => expect(await storage.getItem(CACHE_KEY)).toContain('Reef Sharks'));
  return { services, storage };
}

test('cached data is back after a restart', async () => {
  const { storage } = await startWithCachedTeams();

  const { services } = await startTestServices({ adapters: { storage } });

  expect(services.queryClient.getQueryData(QUERY_KEY)).toEqual(['Reef Sharks']);
});

test('a score that came by socket is back after a restart', async () => {
  const { services, storage } = await startWithCachedTeams();
  const snapshot = buildSnapshot({ matchVersion: 8, setScores: [{ home: 4, away: 3 }] });
  applyMatchSnapshot(services.queryClient, snapshot);
  await waitFor(async () => expect(await storage.getAllKeys()).toContain(SNAPSHOTS_KEY));

  const { queryClient } = (await startTestServices({ adapters: { storage } })).services;

  expect(queryClient.getQueryData(snapshotsQuery.queryKey)?.[snapshot.matchId]).toMatchObject({
    snapshot,
  });
});

test('a chosen city outlives the cached data', async () => {
  const { services, storage } = await startWithCachedTeams();
  services.queryClient.setQueryData(queryKeys.searchArea, { cityName: 'Milan' });
  await waitFor(async () => expect(await storage.getAllKeys()).toContain(SEARCH_AREA_KEY));
  services.stop();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * CACHE_LIFETIME_MS);

  const { queryClient } = (await startTestServices({ adapters: { storage } })).services;
  clock.mockRestore();

  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
  expect(queryClient.getQueryData(queryKeys.searchArea)).toEqual({ cityName: 'Milan' });
});

test('sign-out clears the chosen city', async () => {
  const { services, storage } = await startWithCachedTeams();
  services.queryClient.setQueryData(queryKeys.searchArea, { cityName: 'Milan' });
  await waitFor(async () => expect(await storage.getAllKeys()).toContain(SEARCH_AREA_KEY));

  await services.sessionStore.getState().endSession();

  expect(await storage.getItem(SEARCH_AREA_KEY)).toBeNull();
});

test('another user does not get the cached data', async () => {
  const { storage } = await startWithCachedTeams();

  const { services } = await startTestServices({
    account: buildAccount({ id: 'user-2' }),
    adapters: { storage },
  });

  expect(services.queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
});

test('sign-out clears the cached data from memory and storage', async () => {
  const { services, storage } = await startWithCachedTeams();

  await services.sessionStore.getState().endSession();

  expect(services.queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
  expect(await storage.getItem(CACHE_KEY)).toBeNull();
});

test('a refused token ends the session', async () => {
  const api = createFakeApi().on('GET', '/me', buildErrorResponse(401, 'unauthorized'));
  const { services } = await startTestServices({ api });

  await expect(services.api.GET('/me')).rejects.toThrow();

  expect(services.sessionStore.getState().session).toBeNull();
});

test('a redirect path survives a restart', async () => {
  const options = { account: null, adapters: { storage: createMemoryStorage() } };
  const firstRun = await startTestServices(options);
  firstRun.services.sessionStore.getState().setRedirectPath('/invite/K7M2QX9PDA');

  const { services } = await startTestServices(options);

  expect(services.sessionStore.getState().redirectPath).toBe('/invite/K7M2QX9PDA');
});
