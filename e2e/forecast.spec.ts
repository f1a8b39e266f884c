import { enterWait } from '@salon/contract/waits';
import { addDays } from '@salon/domain/time/dates';
import { ADMIN_EMAIL, expect, expectAccessible, screenshot, test } from './support/fixtures.ts';
import { importSheet } from './support/import-sheet.ts';

test.use({ empty: true, geolocation: { latitude: 35.71, longitude: 139.78 }, permissions: ['geolocation'] });

const LAST_TUESDAY = '2027-03-09';
/** Each slot's count on the last eight Tuesdays. */
const HISTORY = {
  '10:00': [0, 0, 0, 0, 0, 0, 1, 9],
  '10:30': [1, 2, 3, 4, 1, 2, 3, 4],
  '11:00': [7, 7, 8, 8, 8, 9, 9, 40],
  '11:30': [5, 5],
};

test('acceptance 5: next Tuesday shows the medians of eight weeks, with the chosen slot highlighted', async ({
  page,
  context,
  demo,
}) => {
  const admin = await demo.signIn(ADMIN_EMAIL);
  await importSheet(demo, admin, 'stores', [
    ['code', 'name', 'address', 'lat', 'lon', 'Monday hours', 'Tuesday hours'],
    ['S01', 'Shibuya', '1-1 Sample Street', 35.658, 139.701, 'X', '10:00-12:00'],
    ['S02', 'Ueno', '2-2 Sample Street', 35.713, 139.777, 'X', '10:00-12:00'],
  ]);
  const samples = Object.entries(HISTORY).flatMap(([time, counts]) =>
    counts.map((count, week) => ['S01', `${addDays(LAST_TUESDAY, -7 * week)} ${time}`, count]),
  );
  await importSheet(demo, admin, 'waits', [['store', 'at', 'waiting'], ...samples]);
  await demo.as(admin)(enterWait, { params: { code: 'S01' }, body: { waiting: 6 } });

  await page.goto('/');
  await page.getByRole('tab', { name: 'Forecast' }).click();
  const select = (name) => page.getByRole('combobox', { name, exact: true });
  await expect(select('Store').getByRole('option')).toHaveText(['Ueno', 'Shibuya']);
  await expect(page.getByText('Not enough data for this store')).toBeVisible();
  await expect(select('Date').getByRole('option')).toHaveCount(14);
  await screenshot(page, 'forecast-not-enough');

  await page.getByRole('button', { name: 'Search stores' }).click();
  await page.getByRole('searchbox', { name: 'Search stores' }).fill('shib');
  await expectAccessible(page);
  await page.getByRole('button', { name: /Shibuya/ }).click();
  await expect(page.getByText('so choose another date')).toBeVisible();
  await select('Date').selectOption('2027-03-15');
  await expect(page.getByRole('heading', { name: 'Closed' })).toBeVisible();

  await select('Date').selectOption('2027-03-16');
  const chart = page.getByRole('group', { name: 'People usually waiting on a Tuesday' });
  const bars = () => chart.getByRole('img').evaluateAll((all) => all.map((bar) => bar.ariaLabel));
  await expect
    .poll(bars)
    .toEqual(['10:00, 0 waiting', '10:30, 3 waiting', '11:00, 8 waiting', '11:30, no data']);
  const highlighted = chart.locator('[aria-current="true"]');
  await expect(highlighted).toHaveAccessibleName('10:00, 0 waiting');
  await select('Time').selectOption('11:00');
  await expect(highlighted).toHaveAccessibleName('11:00, 8 waiting');
  await expectAccessible(page);
  await screenshot(page, 'forecast');

  await page.addStyleTag({
    content: '[role=group] [dir=auto] { font-size: 40px !important; line-height: 48px !important }',
  });
  const hourLabels = () =>
    chart
      .getByRole('img')
      .getByText(/:00$/)
      .evaluateAll((all) => all.map((label) => [label.getBoundingClientRect().left, label.scrollWidth]));
  await expect
    .poll(async () =>
      (await hourLabels()).every(([left, width], at, all) => left + width <= (all[at + 1]?.[0] ?? 390)),
    )
    .toBe(true);

  await context.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(highlighted).toHaveAccessibleName('11:00, 8 waiting');
  // Only a reply that is no longer fresh is asked for again.
  await page.clock.install();
  await page.clock.fastForward('02:00');
  await page.reload();
  await expect(page.getByText('No connection. Showing what was saved 2 min ago.')).toBeVisible();
  await screenshot(page, 'forecast-offline');
  await context.unrouteAll();

  await page.getByRole('link', { name: 'See the live count on the map' }).click();
  await expect(page.getByRole('button', { name: 'Shibuya, 6 waiting' })).toBeInViewport();
});
