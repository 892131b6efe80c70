import {
  test as base,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { API_BASE_URL_KEY, SECURE_STORAGE_PREFIX } from '@dev/preview/storage-keys';
import { SESSION_KEY } from '@/session/storage-keys';

import { controlConnection, type Connection } from './connection';
import { API_URL, PREVIEW_URL } from './environment';
import { recordProblems } from './page-problems';
import { createUser, type TestUser } from './users';

export interface Device {
  page: Page;
  context: BrowserContext;
  connection: Connection;
}

interface Fixtures {
  /** A new account with a profile. */
  user: TestUser;
  /** Opens a browser with its own storage, signed in as `user`, or signed out for null. */
  openDevice(user: TestUser | null, options?: BrowserContextOptions): Promise<Device>;
  /** The device that `user` is signed in on. `page` is its page. */
  device: Device;
}

function buildStorageState(user: TestUser | null) {
  const localStorage = [{ name: API_BASE_URL_KEY, value: API_URL }];
  if (user) {
    localStorage.push({
      name: SECURE_STORAGE_PREFIX + SESSION_KEY,
      value: JSON.stringify(user.session),
    });
  }
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

/** A test fails if any of its devices logs an error, gets a 500 or contacts an outside host. */
export const test = base.extend<Fixtures>({
  user: async ({}, use) => use(await createUser()),

  openDevice: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await use(async (user, options) => {
      const context = await browser.newContext({
        storageState: buildStorageState(user),
        ...options,
      });
      contexts.push(context);
      recordProblems(context, problems);
      const connection = await controlConnection(context);
      return { context, connection, page: await context.newPage() };
    });

    await Promise.all(contexts.map((context) => context.close()));
    base.expect(problems).toEqual([]);
  },

  device: async ({ openDevice, user }, use) => use(await openDevice(user)),

  page: ({ device }, use) => use(device.page),
});

/** A test device relays its socket through Playwright, which would add to every measurement. */
export async function openDirectPage(browser: Browser, { context }: Device): Promise<Page> {
  return browser.newPage({ storageState: await context.storageState() });
}
