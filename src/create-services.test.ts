import { waitFor } from '@testing-library/react-native';

import {
  buildAccount,
  buildErrorResponse,
  createFakeApi,
  createMemoryStorage,
  startTestServices,
} from '@dev/testing';

const CACHE_KEY = 'query-cache:user-1';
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
