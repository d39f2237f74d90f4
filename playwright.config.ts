import { defineConfig } from '@playwright/test';

import {
  API_URL,
  findChromium,
  PORTAL_URL,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';

export const REPOSITORY_DIRECTORY = __dirname;

const serverOptions = {
  cwd: REPOSITORY_DIRECTORY,
  env: SERVER_ENVIRONMENT,
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
  timeout: 240_000,
} as const;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-US',
    // Far from the union's zone, so that any use of the device's zone shows.
    timezoneId: 'Asia/Tokyo',
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      ...serverOptions,
      name: 'api',
      command: 'npm run dev:server -- --reset',
      url: `${API_URL}/union`,
    },
    {
      ...serverOptions,
      name: 'preview',
      command:
        'vite build --config dev/vite.config.mts && vite preview --config dev/vite.config.mts',
      url: PREVIEW_URL,
    },
    {
      ...serverOptions,
      name: 'portal',
      command: 'vite build && vite preview',
      cwd: `${REPOSITORY_DIRECTORY}/portal`,
      url: PORTAL_URL,
    },
  ],
});
