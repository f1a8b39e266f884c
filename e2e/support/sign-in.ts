import type { Page } from '@playwright/test';
import { type Demo, expect } from './fixtures.ts';

/** Signs in through the app's own screen, and ends on Me. */
export async function signInApp(page: Page, demo: Demo, email: string): Promise<void> {
  await page.goto('/sign-in');
  // By attribute, so that it works in either language.
  await page.locator('input[autocomplete=email]').fill(email);
  await page.keyboard.press('Enter');
  const code = page.locator('input[autocomplete=one-time-code]');
  await code.waitFor();
  await code.fill(await demo.codeFor(email));
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/\/me$/);
}
