import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config.ts';

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testIgnore: [],
  reporter: [['list'], ['./support/ContactSheetReporter.ts']],
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
});
