import {defineConfig} from '@playwright/test';
import {CHROMIUM_LAUNCH_OPTIONS} from './dev/support/chromium';

const DISABLED_CHROMIUM_FEATURES = [
  // Each window would load the address bar's pop-ups, which takes about a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium reads only the last --disable-features, so Playwright's own list is repeated.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: ['./test/support/templateDatabase.ts', './test/support/buildProduct.ts'],
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: {
      ...CHROMIUM_LAUNCH_OPTIONS,
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`],
    },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
