import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/chromium';

export default defineConfig({
  tsconfig: 'tsconfig.json',
  globalSetup: './test/support/buildPreview.ts',
  outputDir: 'out/playwright',
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'test/journeys' },
    { name: 'screens', testDir: 'test/screens', timeout: 300_000 },
  ],
});
