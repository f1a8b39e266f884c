import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { signInConsole } from './support/console.ts';
import { ADMIN_EMAIL, expect, expectAccessible, screenshot, test } from './support/fixtures.ts';

async function openEditor(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'New' }).first().click();
  await page.getByRole('button', { name: 'Models' }).waitFor();
}
const tiles = (page: Page) => page.getByRole('button', { name: /^Model \d/ });

test('acceptance 4: offline, the Model picker says that models are unavailable', async ({ page }) => {
  await openEditor(page);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Models' }).click();
  await expect(page.getByText('Models unavailable offline')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'models-offline');

  await page.context().setOffline(false);
  await expect(tiles(page).first()).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'models');
});

test('an admin uploads and retires models, and a customer puts one on a chart', async ({
  consolePage,
  page,
  demo,
}) => {
  const image = async (name, background) => ({
    name,
    mimeType: 'image/png',
    buffer: await sharp({ create: { width: 300, height: 400, channels: 3, background } })
      .png()
      .toBuffer(),
  });
  await signInConsole(consolePage, demo, ADMIN_EMAIL, 'cut-models');
  await consolePage.getByLabel('Gender').first().selectOption('Other');
  const chooser = consolePage.waitForEvent('filechooser');
  await consolePage.getByRole('button', { name: 'Upload images' }).click();
  await (await chooser).setFiles([
    await image('teal.png', 'teal'),
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not a picture') },
    { name: 'raw.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(20 * 1024 * 1024 + 1) },
    await image('olive.png', 'olive'),
  ]);
  await expect(consolePage.getByText('Added 2 models')).toBeVisible({ timeout: 15_000 });
  await expect(consolePage.getByRole('listitem')).toHaveText([
    /^notes\.jpg: Not a whole/,
    'raw.jpg: Larger than 20 MB.',
  ]);
  await expectAccessible(consolePage);
  await screenshot(consolePage, 'console-cut-models');
  for (const name of ['teal.png', 'olive.png'])
    await consolePage.getByRole('group', { name }).getByLabel('Length').selectOption('Long');
  await consolePage.getByRole('group', { name: 'olive.png' }).getByRole('button', { name: 'Retire' }).click();
  await consolePage.getByRole('tab', { name: 'Retired' }).click();
  await expect(consolePage.getByRole('button', { name: 'Bring back' })).toHaveCount(1);

  await openEditor(page);
  await page.route('**/cut-models/*/image*', (route) => route.abort());
  await page.getByRole('button', { name: 'Models' }).click();
  await page.getByLabel('Gender').selectOption('Other');
  await page.getByLabel('Length').selectOption('Long');
  await expect(tiles(page)).toHaveText([/No picture/]);
  await screenshot(page, 'models-placeholder');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await tiles(page).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 300);
});
