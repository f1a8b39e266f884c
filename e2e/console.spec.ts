import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { createClient } from '@salon/contract/client';
import { editStore, getStoreRecord } from '@salon/contract/store-records';
import { HOUR_MS } from '@salon/domain/time/duration';
import { DESKTOP } from './support/chromium.ts';
import { goTo, signInConsole } from './support/console.ts';
import { button } from './support/controls.ts';
import { ADMIN_EMAIL, expect, inspect, test } from './support/fixtures.ts';

async function download(page: Page, control: Locator) {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await file.path(), 'utf8');
}

test('an admin signs in, invites staff, narrows their role and removes them, all in the audit log', async ({
  consolePage: page,
  openPhone,
  demo,
}) => {
  await page.goto('/console/operators');
  await page.getByLabel('Email').fill('admin');
  await button(page, 'Send code').click();
  await expect(page.getByText('Enter an address like')).toBeVisible();
  await page.getByLabel('Email').fill(ADMIN_EMAIL);
  await page.keyboard.press('Enter');
  const inbox = page.getByRole('status').filter({ hasText: 'Demo inbox' });
  await inbox.waitFor();
  const code = await demo.codeFor(ADMIN_EMAIL);
  await expect(inbox).toContainText(code);
  await page.getByLabel('Code').fill(code === '000000' ? '000001' : '000000');
  await page.keyboard.press('Enter');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await inspect(page, 'console-sign-in');
  // The first code still works after a second is sent, and after a reload.
  await button(page, 'Ask for a new code').click();
  await button(page, 'Send code').click();
  await inbox.waitFor();
  await page.reload();
  await page.getByLabel('Code').fill(code);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Operators' })).toBeVisible();

  // The access token runs out, and the cookie renews it unseen.
  await demo.advanceClock(2 * HOUR_MS);
  const email = 'stylist@example.com';
  const dialog = page.getByRole('dialog');
  await button(page, 'Invite').click();
  await dialog.getByLabel('Email').fill(email);
  await dialog.getByLabel('Role').selectOption('Admin');
  await button(dialog, 'Invite').click();
  await expect(page.getByRole('row', { name: email })).toContainText('All stores');
  expect((await demo.inbox(email)).at(-1)?.text).toContain('/console');

  await button(page, `Edit ${email}`).click();
  await dialog.getByLabel('Role').selectOption('Staff');
  await button(dialog, 'Save').click();
  await expect(dialog.getByText('Choose at least one store')).toBeVisible();
  await dialog.getByPlaceholder('Name or code').click();
  await page.getByRole('option', { name: /^D01/ }).waitFor();
  await inspect(page, 'console-store-picker');
  await dialog.getByPlaceholder('Name or code').fill('ｄ03');
  await page.getByRole('option', { name: /^D03/ }).click();
  await page.keyboard.press('Tab');
  await inspect(page, 'console-operator');
  await button(dialog, 'Save').click();
  await expect(page.getByRole('row', { name: email })).toContainText('D03');
  await inspect(page, 'console-operators');

  const tablet = await openPhone({
    ...DESKTOP,
    viewport: { width: 768, height: 1024 },
    hasTouch: true,
    locale: 'ja-JP',
  });
  await signInConsole(tablet, demo, email, 'audit');
  await expect(tablet.getByRole('heading', { name: 'このページは管理者専用です' })).toBeVisible();
  await button(tablet, 'メニュー').click();
  await expect(tablet.getByRole('link', { name: '運営メンバー' })).toHaveCount(0);
  await goTo(tablet, 'アンケート');
  await expect(tablet.getByRole('table', { name: '店舗の比較' }).locator('tbody tr')).toHaveText([/^D03/]);
  await inspect(tablet, 'console-staff-tablet');

  // A change of stores reaches the open console, and so does a store's deactivation.
  await button(page, `Edit ${email}`).click();
  await dialog.getByPlaceholder('Name or code').fill('D05');
  await page.getByRole('option', { name: /^D05/ }).click();
  await page.keyboard.press('Tab');
  await button(dialog, 'Save').click();
  await expect(tablet.getByRole('table', { name: '店舗の比較' }).locator('tbody tr')).toHaveCount(2, {
    timeout: 40_000,
  });
  const token = await demo.signIn(ADMIN_EMAIL);
  const admin = createClient({ baseUrl: demo.url, token: () => token });
  for (const code of ['D03', 'D05']) {
    const { version } = await admin(getStoreRecord, { params: { code } });
    await admin(editStore, { params: { code }, body: { version, active: false } });
  }
  await tablet.goto('/console/live-wait');
  await expect(tablet.getByText('担当店舗は休止中です')).toBeVisible();

  await button(page, `Remove ${ADMIN_EMAIL}`).click();
  await button(dialog, 'Remove').click();
  await expect(dialog.getByText('The chain needs an admin')).toBeVisible();
  await button(dialog, 'Cancel').click();
  await button(page, `Remove ${email}`).click();
  await button(dialog, 'Remove').click();
  await expect(page.getByRole('row', { name: email })).toHaveCount(0);
  await tablet.reload();
  await expect(tablet.getByRole('heading', { name: 'アクセス権がありません' })).toBeVisible();

  await page.getByRole('tab', { name: 'Audit log' }).click();
  await page.getByRole('heading', { name: 'Audit log' }).waitFor();
  await page.getByRole('searchbox').fill(email);
  await expect(page.locator('tbody tr')).toHaveText([
    /Removed an operator/,
    /Changed an operator.*D03 → D03, D05/,
    /Changed an operator.*admin → staff/,
    /Invited an operator/,
  ]);

  const otherTab = await page.context().newPage();
  await otherTab.goto('/console/operators');
  await button(otherTab, 'Invite').waitFor();
  await button(page, 'Sign out').click();
  for (const each of [page, otherTab]) await expect(each.getByLabel('Email')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Email')).toBeVisible();
});

test('an admin finds the store whose score has dropped, reads its trend and comments, and its busy hours', async ({
  consolePage: page,
  demo,
}) => {
  await signInConsole(page, demo, ADMIN_EMAIL, 'surveys');
  const compared = page.getByRole('table', { name: 'Stores compared' }).locator('tbody tr');
  const dropped = page.getByRole('table', { name: 'Scores that have dropped' }).locator('tbody tr').first();
  await expect(compared).toHaveCount(20);
  const name = (await dropped.getByRole('link').innerText()).replace(/^D\d+ /, '');
  await inspect(page, 'console-surveys');

  await button(page, 'Store').click();
  await expect(compared.first()).toContainText('D01');
  await button(page, 'Page 2').click();
  await expect(compared.first()).toContainText('D21');
  await page.emulateMedia({ colorScheme: 'dark' });
  // axe passes over a text of one character.
  await expect(button(page, 'Page 2')).toHaveCSS('color', 'rgb(34, 0, 15)');
  await page.emulateMedia({ colorScheme: null });
  await page.getByRole('searchbox').fill('d07');
  await expect(compared).toHaveText([/^D07/]);
  expect(await download(page, button(page, 'Export CSV').last())).toMatch(
    /^\uFEFFStore code,.*\r\nD07,.*\r\n$/,
  );

  await dropped.getByRole('link').click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'over time' }).locator('.recharts-line-curve')).toHaveCount(6);
  const comment = await page.getByRole('table', { name: 'Comments' }).getByRole('cell').first().innerText();
  expect(await download(page, button(page, 'Export CSV').first())).toContain(comment);
  await inspect(page, 'console-store-surveys');

  await page.getByRole('main').getByRole('link', { name: 'Busy hours' }).click();
  await page.getByPlaceholder('Name or code').fill('D02');
  await page.getByRole('option', { name: /^D02/ }).click();
  await expect(page.getByRole('rowheader')).toHaveText(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']);
  await expect(page.getByText(/^Busiest: /)).toBeVisible();
  expect(await download(page, button(page, 'Export CSV'))).toMatch(/\r\nSaturday,.*\d\.\d/);
  await inspect(page, 'console-busy-hours');

  await page.getByLabel('Language').selectOption('日本語');
  await page.getByLabel('表示').selectOption('ダーク');
  await page.reload();
  await expect(page.getByText(/^最も混むのは/)).toBeVisible();
  await inspect(page, 'console-busy-hours-ja');

  await page.route('**/operator/surveys/drops', (route) => route.abort());
  await goTo(page, 'アンケート');
  await expect(page.getByText('サーバーに接続できません')).toBeVisible({ timeout: 15_000 });
  await page.route('**/operator/surveys/drops', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal', message: 'Failed' } } }),
  );
  await button(page, '再試行').click();
  await expect(page.getByText('サーバーでエラーが発生しました')).toBeVisible();
  await page.unrouteAll();
  await button(page, '再試行').click();
  await expect(page.getByRole('table', { name: '点数が下がった店舗' })).toContainText(name);
});

test('in the store picker, a name that arrives late never joins or replaces what is typed', async ({
  consolePage: page,
  demo,
}) => {
  let release = () => {};
  const hold = () =>
    new Promise<void>((resolve) => {
      release = resolve;
    });
  let held = hold();
  await page.route('**/api/v1/operator/me/stores', (route) => held.then(() => route.continue()));
  await signInConsole(page, demo, ADMIN_EMAIL, 'busy-hours?store=D03');
  const picker = page.getByPlaceholder('Name or code');

  await picker.focus();
  release();
  await expect(picker).toHaveValue('D03 Ikebukuro');
  await page.keyboard.type('D02');
  await expect(picker).toHaveValue('D02');

  held = hold();
  await page.reload();
  await picker.fill('D0');
  release();
  await page.getByRole('option', { name: /^D02/ }).waitFor();
  await page.keyboard.type('2');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(picker).toHaveValue('D02 Shinjuku West');
  await page.keyboard.type('D05');
  await expect(page.getByRole('listbox').getByRole('option')).toHaveText(['D05 Shinagawa']);
});
