import { defineConfig } from '@playwright/test';
import { launchOptions } from './testing/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: process.env.TEST_SERVER_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions,
  },
});
