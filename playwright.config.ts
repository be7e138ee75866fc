import {defineConfig} from '@playwright/test';
import {getLaunchOptions} from './dev/node/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  workers: 3,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    viewport: {width: 360, height: 740},
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
