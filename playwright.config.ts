import { defineConfig } from '@playwright/test';

import { getLaunchOptions, VIEWPORTS } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    actionTimeout: 20_000,
  },
});
