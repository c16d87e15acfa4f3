import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './support/phone';

export default defineConfig({
  testMatch: '*.e2e.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  // Long enough for a busy two-core machine. Speed is the benchmarks' concern.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    // Each worker reads this file anew, after the global setup has set the address.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
