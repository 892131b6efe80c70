import type { Account } from '@/api';
import { createServices, type Services } from '@/create-services';
import type { DeviceAdapters } from '@/device';
import { SESSION_KEY } from '@/session/storage-keys';

import { buildAccount } from './builders';
import { createFakeAdapters, createFakeConnectivity } from './fake-adapters';
import { createFakeApi, type FakeApi } from './fake-api';
import { createFakeSocket } from './fake-socket';

const TEST_TOKEN = 'test-token';

export interface TestServicesOptions {
  api?: FakeApi;
  /** The stored session's account; null starts signed out. */
  account?: Account | null;
  adapters?: Partial<DeviceAdapters>;
}

const runningServices: Services[] = [];

afterEach(() => runningServices.splice(0).forEach((services) => services.stop()));

/** Starts the app's real services on fake adapters. They stop when the test ends. */
export async function startTestServices(options: TestServicesOptions = {}) {
  const { api = createFakeApi(), account = buildAccount() } = options;
  const socket = createFakeSocket();
  const connectivity = createFakeConnectivity();
  const adapters = createFakeAdapters({
    fetch: api.fetch,
    openSocket: socket.openSocket,
    connectivity,
    ...options.adapters,
  });
  if (account) {
    await adapters.secureStorage.setItem(
      SESSION_KEY,
      JSON.stringify({ token: TEST_TOKEN, account }),
    );
  }

  const services = createServices(adapters);
  // Retry delays would slow tests down, and garbage collection timers would keep Jest running.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  runningServices.push(services);
  await services.start();

  /** Switches airplane mode: connectivity and the API's reachability change together. */
  function setOnline(isOnline: boolean) {
    api.isReachable = isOnline;
    connectivity.setOnline(isOnline);
  }

  return { services, adapters, api, socket, setOnline };
}
