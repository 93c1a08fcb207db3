import { defineConfig } from '@playwright/test';
import which from 'which';

import { TEST_TIME_ZONE } from './e2e/support/timeZones';

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  globalSetup: './e2e/support/startServers.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test spends much of its time waiting for the server's timers.
  workers: '100%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: TEST_TIME_ZONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: '**/screens/**' },
    {
      name: 'screens',
      testDir: 'e2e/screens',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
