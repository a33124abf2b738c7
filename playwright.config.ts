import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './scripts/lib/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Only the offline tests want the whole app precached.
    serviceWorkers: 'block',
    launchOptions: chromiumLaunchOptions(),
  },
});
