import { readFileSync } from 'node:fs';
import { updateChain, uploadLogo } from '@salon/contract/chain';
import { button, select } from './support/controls.ts';
import { expect, inspect, test } from './support/fixtures.ts';
import { signInApp } from './support/sign-in.ts';
import { openStore } from './support/visits.ts';

test.use({ empty: true, locale: 'ja-JP' });

test("the app wears the chain's name, logo and colour, in its languages only, and keeps them without the server", async ({
  page,
  context,
  demo,
}) => {
  const admin = await openStore(demo);
  await signInApp(page, demo, 'customer@example.com');
  await page.goto('/message/S01');
  await page.getByRole('textbox', { name: 'メッセージ' }).fill('耳が少し切れました');
  await inspect(page, 'ja-message');
  await button(page, '戻る').click();
  await expect(page.getByRole('dialog')).toContainText('破棄');

  await admin.call(updateChain, {
    body: { name: 'Clip <b>Joint</b>', accent: '#005A9C', languages: ['en'] },
  });
  await admin.call(uploadLogo, { file: readFileSync('apps/mobile/assets/icon.png') });
  await page.goto('/');
  await expect(page.getByText('Clip <b>Joint</b>')).toBeVisible();
  const logo = page.locator('img[src*="/chain/logo"]');
  await expect.poll(() => logo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await inspect(page, 'home-own-chain');

  await context.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page).toHaveTitle('Charts · Clip <b>Joint</b>');
  await expect(button(page, 'New')).toHaveCSS('background-color', 'rgb(0, 90, 156)');
  await page.getByRole('tab', { name: 'Me' }).click();
  await expect(page.getByRole('link', { name: 'Privacy notice' })).toBeVisible();
  await expect(select(page, 'Language')).toHaveCount(0);
});
