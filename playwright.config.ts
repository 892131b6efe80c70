import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromium,
  PHONE_VIEWPORT,
  PREVIEW_URL,
} from './e2e/support/environment';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'go -C server run ./dev -temporary',
    env: { PORT: String(API_PORT), PUBLIC_URL: API_URL, LOG_LEVEL: 'error' },
    url: `${API_URL}/health/live`,
    timeout: 600_000,
    // The server drops its temporary database when it is interrupted.
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['**/screenshots/**', '**/benchmarks/**'] },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 240_000 },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 240_000 },
  ],
});
