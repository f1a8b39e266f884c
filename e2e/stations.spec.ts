import { expect, expectAccessible, screenshot, test } from './support/fixtures.ts';

test.use({ empty: true });

test('a customer finds their station by any spelling, only on submit, and it is kept', async ({ page }) => {
  const searches: string[] = [];
  page.on('request', (request) => request.url().includes('/stations?') && searches.push(request.url()));
  await page.goto('/me');
  await page.getByRole('link', { name: 'Nearest station' }).click();
  const field = page.getByLabel('Station name');
  const shibuya = page.getByRole('button', { name: /^Shibuya/ });
  for (const text of ['Shibuya', 'Shibuya Station', '渋谷駅']) {
    await field.fill('Atlantis');
    await field.press('Enter');
    await expect(page.getByText('No station found')).toBeVisible();
    await field.clear();
    await field.pressSequentially(text);
    await page.getByRole('button', { name: 'Search' }).click();
    await expect(shibuya).toBeVisible();
  }
  expect(searches).toHaveLength(6);
  await expectAccessible(page);
  await screenshot(page, 'station-search');
  await shibuya.click();
  await expect(page).toHaveURL(/\/me$/);
  await page.reload();
  await expect(page.getByRole('link', { name: 'Nearest station' })).toContainText('Shibuya');
});
