import {defineConfig} from '@playwright/test';
import {CHROMIUM_LAUNCH_OPTIONS} from './dev/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: ['./test/support/templateDatabase.ts', './test/support/buildProduct.ts'],
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
