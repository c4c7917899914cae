import { defineConfig } from '@playwright/test';
import { chromiumOptions, lightChromiumOptions } from './test/browser/support/chromium.js';

export default defineConfig({
  globalSetup: './test/browser/support/beforeRun.js',
  outputDir: '.tmp/browser',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  // Each worker is a browser, a server and a database.
  workers: process.env.CI ? 2 : 1,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  // It is all plain JavaScript, so there is nothing to compile.
  build: { external: ['**/*'] },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: 'test/browser', use: { launchOptions: lightChromiumOptions() } },
    { name: 'screenshots', testDir: 'test/screenshots', use: { launchOptions: chromiumOptions() } },
  ],
});
