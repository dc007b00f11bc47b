import { defineConfig } from '@playwright/test';

import { findChromium } from './support/findChromium.ts';

export default defineConfig({
  testIgnore: 'screenshots/**',
  outputDir: '../output/test-results',
  globalSetup: './support/servePreview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // Set by the global setup, unless it already names a running preview.
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Every host but loopback fails to resolve.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
    },
  },
});
