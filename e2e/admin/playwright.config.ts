import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: '.',
  outputDir: '../../test-results/admin',
  workers: 1,
  timeout: 90_000,
  use: {
    viewport: { width: 1280, height: 800 },
    locale: 'en-GB',
    // Far from the venue, so that a time shown in the browser's own zone fails a test.
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH },
  },
});
