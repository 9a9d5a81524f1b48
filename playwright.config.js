import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/buildWebApp.js',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on the retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 20_000 },
});
