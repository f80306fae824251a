import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from any site's zone, so that a time shown in the device's zone stands out.
    timezoneId: 'Pacific/Auckland',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
