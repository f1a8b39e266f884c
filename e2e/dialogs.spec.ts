import { signInConsole } from './support/console.ts';
import { button } from './support/controls.ts';
import { ADMIN_EMAIL, expect, inspect, test } from './support/fixtures.ts';
import { openStore } from './support/visits.ts';

test.use({ empty: true });

test('"Add a person" asks before it drops a name, in a dialog that alone is read out', async ({ page }) => {
  const name = page.getByRole('textbox', { name: 'Name' });
  const dialogs = page.getByRole('dialog');
  await page.goto('/family');
  await button(page, 'Add a person').click();
  await expect(button(page, 'Close')).toBeFocused();
  await page.touchscreen.tap(100, 100);
  await expect(dialogs).toHaveCount(0);

  await button(page, 'Add a person').click();
  await name.fill('Haruki');
  await page.keyboard.press('Escape');
  await expect(dialogs).toHaveAccessibleName('Discard your changes?');
  await inspect(page, 'family-discard');
  await expect(name).toHaveCount(0);
  await page.keyboard.press('Escape');
  await expect(name).toHaveValue('Haruki');
  await expect(name).toBeFocused();

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(dialogs).toHaveCount(0);
  await expect(page.getByText('Haruki')).toHaveCount(0);
});

test("each of the console's forms asks before it drops what was typed", async ({
  consolePage: page,
  demo,
}) => {
  await openStore(demo);
  await signInConsole(page, demo, ADMIN_EMAIL);
  const question = page.getByRole('dialog', { name: 'Discard your changes?' });
  for (const [path, opener, label] of [
    ['stores', 'Add store', 'Name'],
    ['draws', 'Edit prizes', 'Details'],
    ['operators', 'Invite', 'Email'],
    ['devices/S01', 'Pair a device', 'Name'],
  ]) {
    const field = page.getByRole('dialog').getByLabel(label, { exact: true });
    await page.goto(`/console/${path}`);
    await button(page, opener).first().click();
    await field.fill('Typed');
    await page.keyboard.press('Escape');
    await button(question, 'Cancel').click();
    await expect(field).toHaveValue('Typed');
    await button(page, 'Cancel').click();
    if (path === 'draws') await inspect(page, 'console-discard');
    await button(question, 'Discard').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});
