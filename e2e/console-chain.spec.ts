import type { Page } from '@playwright/test';
import { getNotices } from '@salon/contract/notices';
import { getStorePrices } from '@salon/contract/prices';
import { getService } from '@salon/contract/service';
import sharp from 'sharp';
import { DESKTOP } from './support/chromium.ts';
import { chooseFiles, goTo, signInConsole } from './support/console.ts';
import { button } from './support/controls.ts';
import { ADMIN_EMAIL, expect, inspect, test } from './support/fixtures.ts';

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('an admin makes the chain their own, tells customers, and hears from one', async ({
  consolePage: page,
  openPhone,
  demo,
}) => {
  const dialog = page.getByRole('dialog');
  await signInConsole(page, demo, ADMIN_EMAIL, 'messages');
  expect(await page.getByRole('navigation').getByRole('link').count()).toBeLessThanOrEqual(11);
  await expect(page.getByRole('article')).toContainText('my glasses');
  await expect(page.getByRole('link', { name: 'Reply by mail' })).toHaveAttribute(
    'href',
    /^mailto:made-up-customer@/,
  );
  await inspect(page, 'console-messages');
  await button(page, 'Mark as dealt with').click();
  await expect(page.getByText('Nobody is waiting for a reply')).toBeVisible();

  await goTo(page, 'Chain');
  await field(page, 'Name').fill('Quick <b>Cuts</b>');
  await field(page, 'Accent colour').fill('yellow');
  await button(page, 'Save').click();
  await expect(page.getByText('Write a colour like')).toBeVisible();
  await field(page, 'Accent colour').fill('#FFD400');
  await page.goBack();
  await button(dialog, 'Cancel').click();
  await button(page, 'Save').click();
  await expect(page).toHaveTitle('Chain · Quick <b>Cuts</b>');
  await chooseFiles(button(page, 'Upload logo'), [
    { name: 'logo.png', buffer: Buffer.from('<svg onload="alert(1)"/>') },
  ]);
  await expect(page.getByText('Not a whole JPEG')).toBeVisible();
  const logo = sharp({ create: { width: 400, height: 300, channels: 3, background: 'teal' } });
  await chooseFiles(button(page, 'Upload logo'), [{ name: 'logo.png', buffer: await logo.png().toBuffer() }]);
  await expect(page.getByRole('navigation').locator('img')).toHaveJSProperty('naturalWidth', 384);
  await expect(page.getByText(/tiles\.openfreemap\.org for them, so it sees their IP address/)).toBeVisible();
  await button(page, 'Use the free map').click();
  await expect(button(page, 'Stop using the free map')).toBeVisible();
  expect((await demo.call(getService)).mapStyleUrl).toContain('openfreemap');
  await inspect(page, 'console-chain');

  await tab(page, 'Legal pages');
  const privacy = page.getByRole('group', { name: 'Privacy notice (English)' });
  await button(privacy, 'Review').click();
  await expect(field(page, 'Text')).toHaveValue(/Quick <b>Cuts<\/b> app.*tiles\.openfreemap\.org/s);
  await inspect(page, 'console-legal-text');
  await button(dialog, 'Publish').click();
  await expect(privacy).toContainText('Published');
  await inspect(page, 'console-legal');
  const phone = await openPhone({ locale: 'ja-JP' });
  await phone.goto('/legal/privacy');
  await expect(phone.getByText(/^下書き/)).toBeVisible();
  await inspect(phone, 'legal-privacy-ja');
  await phone.getByRole('link', { name: 'English' }).click();
  await expect(phone.getByText(/^Updated/)).toBeVisible();

  await goTo(page, 'Stores');
  await tab(page, 'Prices');
  await page.getByPlaceholder('Name or code').fill('D02');
  await page.getByRole('option', { name: /^D02/ }).click();
  await field(page, 'Price 1').clear();
  await field(page, 'Price 1').pressSequentially('1,850');
  await inspect(page, 'console-price-list');
  await button(dialog, 'Save').click();
  await expect(page.getByRole('row', { name: 'D02' })).toContainText('¥1,850');
  const { prices } = await demo.call(getStorePrices, { params: { code: 'D02' } });
  expect(prices?.items[0]).toEqual({ name: 'Cut', nameTranslations: { ja: 'カット' }, amount: 1850 });
  await inspect(page, 'console-prices');

  await goTo(page, 'Notices');
  await button(page, 'New notice').click();
  await field(page, 'Text').fill('Closed for painting');
  await field(page, 'Text (日本語)').fill('改装のため休業します');
  await dialog.getByLabel('Ends').selectOption('2027-03-10');
  await dialog.getByLabel('End time').selectOption('09:00');
  await button(dialog, 'Post').click();
  await expect(dialog.getByText('The end must come after the start')).toBeVisible();
  await dialog.getByLabel('Ends').selectOption('2027-03-12');
  await dialog.getByLabel('End time').selectOption('18:00');
  await dialog.getByLabel('Where').selectOption('All stores');
  await page.goBack();
  await button(page.getByRole('dialog', { name: 'Discard your changes?' }), 'Cancel').click();
  await inspect(page, 'console-notice');
  await button(dialog, 'Post').click();
  await expect(page.getByRole('article').first()).toContainText('Closed for painting');
  expect((await demo.call(getNotices)).notices[0]).toMatchObject({
    textTranslations: { ja: '改装のため休業します' },
    storeCodes: null,
    endsAt: '2027-03-12T09:00:00.000Z',
  });
  await inspect(page, 'console-notices');

  await goTo(page, 'Operators');
  await tab(page, 'Audit log');
  await page.getByRole('heading', { name: 'Audit log' }).waitFor();
  await inspect(page, 'console-audit');
  await page.getByRole('searchbox').fill('shinjuku set prices');
  await expect(page.locator('tbody tr')).toHaveText([/Set prices.*D02 Shinjuku West/]);
  await page.getByRole('searchbox').fill('accent colour');
  await expect(page.locator('tbody tr')).toHaveText([/Changed the chain’s settings/]);
  await button(page, 'Show').click();
  await expect(dialog.getByRole('row', { name: 'Accent colour' })).toContainText('#C2085E#FFD400');
  await inspect(page, 'console-audit-entry');

  const small = await openPhone({
    ...DESKTOP,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    locale: 'ja-JP',
  });
  await signInConsole(small, demo);
  for (const path of ['chain', 'legal', 'prices', 'notices', 'audit']) {
    await small.goto(`/console/${path}`);
    await small.locator('main .mantine-Paper-root').first().waitFor();
    expect(await small.evaluate(() => document.documentElement.scrollWidth), path).toBe(360);
    await inspect(small, `console-${path}-ja`);
  }
});
