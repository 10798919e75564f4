import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';
import { PHONE_VIEWPORT } from './support/viewports';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'UTC',
    colorScheme: 'dark',
    actionTimeout: 20_000,
    // Tests of offline reloads allow them. Elsewhere they would hide requests from the test.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
