import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE, UNOPTIMISED } from './e2e/support/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 1,
  forbidOnly: process.env.CI === 'true',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions(UNOPTIMISED),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
