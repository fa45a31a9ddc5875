import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/tools/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/startServer.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['microphone'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
});
