import type { Page } from '@playwright/test';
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
