import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getMe, updateMe } from '@salon/contract/me';
import { DAY_MS } from '@salon/domain/time/duration';
import { button, select } from './support/controls.ts';
import { expect, expectAccessible, inspect, screenshot, test } from './support/fixtures.ts';
import { signInApp } from './support/sign-in.ts';

const EMAIL = 'customer@example.com';

const chosen = (page: Page, name: string) => select(page, name).locator('option:checked');
const dialogButton = (page: Page, name: string) => button(page.getByRole('dialog'), name);

test.describe('early in the morning', () => {
  test.use({ now: '2027-03-10T08:00:00+09:00' });

  test('acceptance 11: 30 days after the last cut, "Time for a cut" arrives at 10:00', async ({
    page,
    demo,
  }) => {
    await signInApp(page, demo, EMAIL);
    await page.reload();
    await select(page, 'Cut interval').selectOption({ label: '30 days' });
    await select(page, 'Last cut').selectOption({ label: 'Mon 8 Feb (30 days ago)' });
    await page.getByRole('switch', { name: 'Reminder' }).click();
    const api = demo.as(await demo.signIn(EMAIL));
    await expect.poll(() => api(getMe)).toMatchObject({ remindAt: '2027-03-10T01:00:00.000Z' });

    const notice = page.getByRole('button', { name: /^Time for a cut/ });
    const pushes = async () => (await demo.inbox(EMAIL)).filter(({ channel }) => channel === 'push');
    await demo.moveClockTo('2027-03-10T09:55:00+09:00');
    await page.reload();
    await expect(page.getByText('Signed in as')).toBeVisible();
    await expect(notice).toBeHidden();
    expect(await pushes()).toEqual([]);

    // With the app closed: an open one may show the reminder first, and then the server sends none.
    await page.goto('about:blank');
    await demo.moveClockTo('2027-03-10T10:00:00+09:00');
    expect(await pushes()).toMatchObject([{ text: expect.stringContaining('Time for a cut') }]);
    await page.goto('/me');
    await expect(notice).toContainText('It has been 30 days');
    await expectAccessible(page);
    await screenshot(page, 'me-reminder');

    await notice.click();
    await expect(page.getByRole('heading', { name: 'Forecast', level: 1 })).toBeVisible();
    await expect(chosen(page, 'Time')).toHaveText(/\d\d:\d\d/);
    await expect(notice).toBeHidden();
  });
});

test.describe('with no stores', () => {
  test.use({ empty: true });

  test('settings merge at sign-in, the session outlasts months, and the account can be taken and deleted', async ({
    page,
    context,
    demo,
  }) => {
    const otherPhone = demo.as(await demo.signIn(EMAIL));
    await otherPhone(updateMe, { body: { ageBand: '40s', preferredStyle: 'long' } });

    await test.step('settings work signed out', async () => {
      await page.goto('/me');
      await expect(chosen(page, 'Age band')).toHaveText('Not set');
      await expectAccessible(page);
      await screenshot(page, 'me-empty');
      await page.getByRole('textbox', { name: 'Nickname' }).pressSequentially('Kei M');
      await select(page, 'Preferred style').selectOption({ label: 'Short' });
      await expect(chosen(page, 'Preferred style')).toHaveText('Short');
    });

    await test.step('sign-in says what is wrong', async () => {
      await button(page, 'Sign in').click();
      await page.getByRole('textbox', { name: 'Email' }).fill('customer');
      await button(page, 'Send code').click();
      await expect(page.getByText('Enter an address like')).toBeVisible();
      await expectAccessible(page);
      await screenshot(page, 'sign-in-email');

      await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
      await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
      await button(page, 'Send code').click();
      await expect(page.getByRole('alert').getByText('Sign-in unavailable, try later')).toBeVisible();
      await button(page, 'Back').click();
      await page.getByRole('tab', { name: 'Survey' }).click();
      await expect(page.getByRole('status').getByText('Sign-in unavailable, try later')).toBeVisible();
      await page.getByRole('tab', { name: 'Me' }).click();
      await button(page, 'Sign in').click();
      await page.getByRole('textbox', { name: 'Email' }).fill('Ｃustomer@example.com ');
      await button(page, 'Send code').click();

      const code = page.getByRole('textbox', { name: 'Code' });
      await code.waitFor();
      const mailed = await demo.codeFor(EMAIL);
      await code.fill(mailed === '000000' ? '111111' : '000000');
      await button(page, 'Sign in').click();
      await expect(page.getByText('That code is wrong')).toBeVisible();
      await expectAccessible(page);
      await screenshot(page, 'sign-in-code');
      await page.getByRole('link', { name: 'Send a new code' }).click();
      await expect(page.getByText('A new code is on its way')).toBeVisible();
      // As when a phone comes back from its mail app.
      await page.reload();
      await code.fill(mailed);
      await button(page, 'Sign in').click();
    });

    await test.step('the two profiles merge', async () => {
      await expect(page.getByRole('dialog')).toContainText('Your account: LongThis device: Short');
      await inspect(page, 'me-which-settings');
      await dialogButton(page, "Use this device's").click();
      await expect(chosen(page, 'Age band')).toHaveText('40s');
      await expect
        .poll(() => otherPhone(getMe))
        .toMatchObject({
          nickname: 'Kei M',
          ageBand: '40s',
          preferredStyle: 'short',
          timeZone: 'Asia/Tokyo',
        });
      expect(await context.cookies()).toMatchObject([
        { name: 'salon_app', httpOnly: true, sameSite: 'Strict' },
      ]);
    });

    await test.step('three months on, the customer downloads their data', async () => {
      await demo.advanceClock(92 * DAY_MS);
      const downloading = page.waitForEvent('download');
      await button(page, 'Download my data').click();
      const file = JSON.parse(await readFile(await (await downloading).path(), 'utf8'));
      expect(file).toMatchObject({ version: 1, profile: { email: EMAIL, nickname: 'Kei M' }, tickets: [] });
      await screenshot(page, 'me-account');
    });

    const tab = await context.newPage();
    await test.step('signing out reaches a second tab, and clears the device', async () => {
      await tab.goto('/me');
      await expect(tab.getByText(EMAIL)).toBeVisible();
      await button(page, 'Sign out').click();
      await expect(page.getByRole('dialog')).toContainText('charts and family stay');
      await dialogButton(page, 'Sign out').click();
      await expect(button(tab, 'Sign in')).toBeVisible();
      await expect(tab.getByRole('textbox', { name: 'Nickname' })).toHaveValue('');
      await expect.poll(() => context.cookies()).toEqual([]);
    });

    await test.step('in Japanese, the account comes back and is deleted', async () => {
      await select(page, 'Language').selectOption({ label: '日本語' });
      await select(page, '前回のカット').selectOption({ index: 12 });
      // The other tab hears of a change once it is stored.
      await expect(chosen(tab, '前回のカット')).toContainText('11日前');
      await signInApp(page, demo, EMAIL);
      await expect(page.getByRole('textbox', { name: 'ニックネーム' })).toHaveValue('Kei M');
      await expect(chosen(page, '前回のカット')).toContainText('11日前');
      await screenshot(page, 'me-ja');

      const token = await demo.signIn(EMAIL);
      await button(page, 'アカウントを削除').click();
      await expect(page.getByRole('dialog')).toContainText('カルテと家族はこの端末に残ります');
      await screenshot(page, 'me-delete-ja');
      await dialogButton(page, 'アカウントを削除').click();
      await expect(page.getByText('アカウントを削除しました')).toBeVisible();
      expect((await demo.request('GET', '/me', { token })).status).toBe(401);
    });
  });
});
