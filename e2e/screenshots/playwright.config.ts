import { defineConfig } from '@playwright/test';

import baseConfig, { REPOSITORY_DIRECTORY } from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  outputDir: `${REPOSITORY_DIRECTORY}/test-results`,
  timeout: 900_000,
  use: { ...baseConfig.use, actionTimeout: 15_000, screenshot: 'off' },
});
