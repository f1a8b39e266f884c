import type { Locator, Page } from '@playwright/test';
import { requestCode, verifyCode } from '@salon/contract/auth';
import { pathOf } from '@salon/contract/client';
import { ADMIN_EMAIL, type Demo } from './demo.ts';

/** Gives the browser a console session without the sign-in page, and opens a page below /console/. */
export async function signInConsole(page: Page, demo: Demo, email = ADMIN_EMAIL, path = ''): Promise<void> {
  const { challengeId } = await demo.call(requestCode, { body: { email } });
  await page.request.post(demo.url + pathOf(verifyCode), {
    data: { challengeId, code: await demo.codeFor(email), cookie: 'console' },
    headers: { origin: demo.url },
    failOnStatusCode: true,
  });
  await page.goto(`/console/${path}`);
}

export function goTo(page: Page, name: string): Promise<void> {
  return page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
}

/** Presses a button that opens the file dialog, and picks these files. */
export async function chooseFiles(
  control: Locator,
  files: { name: string; buffer: Buffer }[],
): Promise<void> {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files.map((file) => ({ ...file, mimeType: 'application/octet-stream' })));
}
