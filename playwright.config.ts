import { defineConfig } from '@playwright/test';
import which from 'which';

import type { AppOptions } from './e2e/support/fixtures';

const screens = { testDir: 'e2e/screens' };
const mainScreens = { ...screens, grep: /@main/ };

export default defineConfig<AppOptions>({
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  globalSetup: './e2e/support/servePreview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The tests run on the real clock, so one can straddle midnight or the start of a band.
  retries: process.env.CI ? 1 : 0,
  // Each worker runs a server stack of its own.
  workers: '50%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'Europe/Rome',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: '**/screens/**' },
    { name: 'screens', ...screens },
    { name: 'screens-small', ...mainScreens, use: { viewport: { width: 320, height: 568 } } },
    { name: 'screens-german', ...mainScreens, use: { language: 'de' } },
    { name: 'screens-arabic', ...mainScreens, use: { language: 'ar' } },
  ],
});
