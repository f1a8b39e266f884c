import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE, UNOPTIMISED } from './e2e/support/chromium.ts';
import { findHeadlessShell } from './scripts/find-program.ts';

const full = launchOptions(UNOPTIMISED);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  build: { external: ['**/dist/**'] },
  fullyParallel: true,
  workers: 1,
  forbidOnly: process.env.CI === 'true',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  // The headless shell takes less processor time, but has neither a camera nor notifications.
  projects: [
    { name: 'full', grep: /@devices/, workers: 1, use: { launchOptions: full } },
    {
      name: 'shell',
      grepInvert: /@devices/,
      use: { launchOptions: { ...full, executablePath: findHeadlessShell() ?? full.executablePath } },
    },
  ],
});
