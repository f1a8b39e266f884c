import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { HOUR_MS } from '@salon/domain/time/duration';
import { DESKTOP } from './support/chromium.ts';
import { signInConsole } from './support/console.ts';
import { button } from './support/controls.ts';
import { ADMIN_EMAIL, expect, inspect, test } from './support/fixtures.ts';

const goTo = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('link', { name, exact: true }).click();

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

  await button(page, `Remove ${ADMIN_EMAIL}`).click();
  await button(dialog, 'Remove').click();
  await expect(dialog.getByText('The chain needs an admin')).toBeVisible();
  await button(dialog, 'Cancel').click();
  await button(page, `Remove ${email}`).click();
  await button(dialog, 'Remove').click();
  await expect(page.getByRole('row', { name: email })).toHaveCount(0);
  await tablet.reload();
  await expect(tablet.getByRole('heading', { name: 'アクセス権がありません' })).toBeVisible();

  await goTo(page, 'Audit log');
  await page.getByRole('heading', { name: 'Audit log' }).waitFor();
  await page.getByRole('searchbox').fill(email);
  await expect(page.locator('tbody tr')).toHaveText([
    /Removed an operator/,
    /Changed an operator/,
    /Invited an operator/,
  ]);
  await page.getByRole('row', { name: 'Changed an operator' }).getByText('Show').click();
  await expect(page.getByRole('row', { name: 'Changed an operator' })).toContainText('D03');
  await inspect(page, 'console-audit');

  await button(page, 'Sign out').click();
  await expect(page.getByLabel('Email')).toBeVisible();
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
  await page.unrouteAll();
  await button(page, '再試行').click();
  await expect(page.getByRole('table', { name: '点数が下がった店舗' })).toContainText(name);
});

test('a store is typed only once the stores have come, so that their arrival replaces no text', async ({
  consolePage: page,
  demo,
}) => {
  let release = () => {};
  const held = new Promise<void>((resolve) => {
    release = resolve;
  });
  await page.route('**/api/v1/stores', (route) => held.then(() => route.continue()));
  await signInConsole(page, demo, ADMIN_EMAIL, 'busy-hours');
  const picker = page.getByPlaceholder('Name or code');
  await expect(picker).toBeVisible();
  const typing = picker.fill('D02');
  await page.waitForTimeout(200);
  release();
  await typing;
  await expect(page.getByText(/^Busiest: /)).toBeVisible();
  await expect(picker).toHaveValue('D02');
});
