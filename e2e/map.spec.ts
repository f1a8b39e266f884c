import { updateMe } from '@salon/contract/me';
import { answerSurvey, scanTicket } from '@salon/contract/tickets';
import { enterWait } from '@salon/contract/waits';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { ADMIN_EMAIL, expect, expectAccessible, screenshot, test } from './support/fixtures.ts';
import { importSheet } from './support/import-sheet.ts';
import { openMap } from './support/map.ts';

test.use({ empty: true });

async function importStores(demo) {
  const admin = await demo.signIn(ADMIN_EMAIL);
  await importSheet(demo, admin, 'stores', [
    ['code', 'name', 'address', 'lat', 'lon', 'Wednesday hours'],
    ['S01', 'Shibuya', '1-1 Sample Street', 35.658, 139.701, '10:00-20:00'],
    ['S02', 'Ueno East', '2-2 Sample Street', 35.713, 139.777, ''],
    ['S03', 'Ueno West', '2-2 Sample Street', 35.713, 139.777, 'X'],
  ]);
  return demo.as(admin);
}

test('acceptance 10: a filter that leaves a store 3 answers turns its marker grey', async ({
  page,
  demo,
}) => {
  await importStores(demo);
  const customers = ['female', 'female', 'female', 'male', 'male'].map((gender, at) => ({
    gender,
    email: `customer${at}@example.com`,
    id: '',
  }));
  for (const [at, customer] of customers.entries()) {
    const call = demo.as(await demo.signIn(customer.email));
    await call(updateMe, { body: { gender: customer.gender } });
    customer.id = (await call(scanTicket, { body: { barcode: `S01-20270310-${at + 1}` } })).id;
  }
  await demo.advanceClock(61 * MINUTE_MS);
  for (const { email, id } of customers)
    await demo.as(await demo.signIn(email))(answerSurvey, {
      params: { id },
      body: { scores: [5, 5, 4, 5, 4] },
    });
  await demo.advanceClock(61 * MINUTE_MS);

  await openMap(page);
  await page.getByRole('tab', { name: 'Satisfaction' }).click();
  const face = (name) => page.getByRole('button', { name: `Shibuya, ${name}` }).locator('circle');
  await expect(face('Big smile')).toHaveAttribute('fill', '#FFFFFF');
  await screenshot(page, 'map-satisfaction');
  await page.getByRole('combobox', { name: 'Gender' }).selectOption({ label: 'Female' });
  await expect(face('Not enough answers')).toHaveAttribute('fill', '#C9CCD2');
  await expectAccessible(page);
});

test('acceptance 12: Store detail says that a count from 20 minutes ago may be out of date', async ({
  page,
  demo,
}) => {
  const admin = await importStores(demo);
  await admin(enterWait, { params: { code: 'S01' }, body: { waiting: 4 } });
  await openMap(page);
  await page.getByRole('button', { name: 'Shibuya, 4 waiting' }).click();
  const detail = page.getByRole('main');
  await expect(detail.getByText('Open until 20:00')).toBeVisible();
  await expect(detail.getByText('may be out of date')).toHaveCount(0);

  await demo.advanceClock(20 * MINUTE_MS);
  await page.reload();
  await expect(detail.getByText('may be out of date')).toBeVisible();
  await expect(detail.getByText(/Updated 11:\d\d, 2\d min ago/)).toBeVisible();
  await expect(detail.getByText('4 waiting')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Directions' })).toHaveAttribute(
    'href',
    'https://www.google.com/maps/dir/?api=1&destination=35.658%2C139.701',
  );
  await expectAccessible(page);
  await screenshot(page, 'store');

  await page.getByRole('link', { name: /^Forecast/ }).click();
  await expect(page.getByRole('combobox', { name: 'Store' })).toHaveValue('S01');
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('button', { name: 'Shibuya, 4 waiting, may be out of date' })).toBeVisible();
});

test('a map with little height still opens on the stores', async ({ page, demo }) => {
  await importStores(demo);
  await page.setViewportSize({ width: 640, height: 270 });
  await openMap(page);
  await expect(page.getByRole('button', { name: /^(Shibuya|\d stores)/ }).first()).toBeInViewport();
  await expect(page.locator('.maplibregl-ctrl-scale')).toHaveText(/^\d{1,2}\skm$/);
});

test('every store is reachable, the position is never sent, and the list stands in for a failed map', async ({
  demo,
  openPhone,
}) => {
  await importStores(demo);
  const page = await openPhone({
    geolocation: { latitude: 35.6912, longitude: 139.7543 },
    permissions: ['geolocation'],
  });
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));
  await openMap(page);
  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();
  await expectAccessible(page);
  await screenshot(page, 'map');
  await page.getByRole('button', { name: '2 stores' }).click();
  await expect(page.getByRole('button', { name: /Ueno West.*Closed/ })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'map-stores-here');
  await page.getByRole('button', { name: /Ueno East.*No count/ }).click();
  await expect(page.getByText('Hours not listed')).toBeVisible();
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();

  await page.route('**/maplibre-gl.mjs', (route) => route.abort());
  await page.goto('/map');
  await expect(page.getByText('The map is unavailable, so here is the list.')).toBeVisible();
  const rows = page.getByRole('link', { name: /Sample Street/ });
  await expect(rows).toHaveText([/Ueno East3\.2 km/, /Ueno West/, /Shibuya6\.1 km/]);
  await expectAccessible(page);
  await screenshot(page, 'map-list');
  await page.getByRole('button', { name: 'Favourites' }).click();
  await expect(rows).toHaveText([/Ueno East/]);
  await page.reload();
  await expect(rows).toHaveText([/Ueno East/]);
  expect(sent.join()).not.toMatch(/35\.69|139\.75/);

  const other = await page.context().newPage();
  await other.goto('/store/S01');
  await other.getByRole('button', { name: 'Add to favourites' }).click();
  await expect(rows).toHaveText([/Ueno East/, /Shibuya/]);

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Show map' }).click();
  await expect(page.locator('.maplibregl-marker').first()).toBeVisible();
});
