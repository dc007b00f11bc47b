import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config.ts';

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testIgnore: [],
  globalSetup: ['./support/servePreview.ts', './support/scheduleContactSheets.ts'],
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
});
