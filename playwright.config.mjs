import { defineConfig } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { findChromium } from './dev/scripts/stack/chromium.mjs';
import { RESULTS_DIRECTORY } from './e2e/support/buildPaths.mjs';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.mjs',
  globalSetup: fileURLToPath(new URL('e2e/support/globalSetup.mjs', import.meta.url)),
  outputDir: RESULTS_DIRECTORY,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a server, a Redis and a browser, and holds PostgreSQL connections.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Africa/Cairo',
    colorScheme: 'light',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
