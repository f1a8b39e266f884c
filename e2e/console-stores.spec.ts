import { readFile } from 'node:fs/promises';
import { issueTicket } from '@salon/contract/counter';
import { pairDevice } from '@salon/contract/devices';
import { getForecast } from '@salon/contract/forecast';
import { inviteOperator } from '@salon/contract/operators';
import { editStore } from '@salon/contract/store-records';
import { listStores } from '@salon/contract/stores';
import { listWaits } from '@salon/contract/waits';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { signInConsole } from './support/console.ts';
import { ADMIN_EMAIL, expect, expectAccessible, screenshot, test } from './support/fixtures.ts';
import { importSheet } from './support/import-sheet.ts';

test.use({ empty: true });

const HEADER = ['Store code', 'Business name', 'Address line 1', 'Latitude', 'Longitude', 'Wednesday hours'];
const STORES = [
  ['S01', 'Shibuya', '1-2-3 Dogenzaka', 35.658, 139.7016, '10:00-20:00'],
  ['S02', 'Ueno', '7-1-1 Ueno', 35.7138, 139.7773, ''],
  ['S03', 'Nakano', '5-52 Nakano', 35.7068, 139.6655, 'X'],
];

test('an admin adds, edits, imports, exports and deactivates stores', async ({ consolePage: page, demo }) => {
  const dialog = page.getByRole('dialog');
  const field = (name: string) => dialog.getByLabel(name, { exact: true });
  const press = (name: string) => dialog.getByRole('button', { name, exact: true }).click();
  const choose = (text: string | Buffer) =>
    dialog
      .locator('input[type=file]')
      .setInputFiles({ name: 'sheet.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  const listed = async () => (await demo.call(listStores)).stores;
  await signInConsole(page, demo, ADMIN_EMAIL, 'prices');
  await page.getByRole('tab', { name: 'Stores' }).click();
  await expect(page.getByText('No stores yet')).toBeVisible();

  await test.step('add, with a mistake first', async () => {
    await page.getByRole('button', { name: 'Add store' }).click();
    const typed = {
      'Store code': 'k1',
      Name: 'Koenji',
      Address: '4-1 Koenji',
      Latitude: '35.7',
      Longitude: '139.65',
      Mon: '9:00-5:00',
    };
    for (const [name, value] of Object.entries(typed)) await field(name).fill(value);
    await press('Save');
    await expect(field('Mon')).toHaveAccessibleDescription(/before or after noon/);
    await page.goBack();
    await page
      .getByRole('dialog', { name: /Discard/ })
      .getByRole('button', { name: 'Cancel' })
      .click();
    await field('Mon').fill('9am-5pm');
    await press('Use Monday’s hours every day');
    await press('Add a date');
    await field('Date').fill('2027-03-12');
    await expectAccessible(page);
    await page.route('**/operator/stores', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await press('Save');
    await expect(page.getByRole('row', { name: /K1 Koenji.*Pattern only/ })).toBeVisible();
    expect((await listed())[0]?.hours).toEqual({
      weekly: Array(7).fill([{ opens: 540, closes: 1_020 }]),
      special: { '2027-03-12': [] },
    });
  });

  await test.step("an edit meets someone else's", async () => {
    await page.getByRole('button', { name: 'Edit Koenji' }).click();
    await field('Name').fill('Koenji South');
    const colleague = demo.as(await demo.signIn(ADMIN_EMAIL));
    await colleague(editStore, {
      params: { code: 'K1' },
      body: { version: 1, name: 'Koenji Station', seats: 4 },
    });
    await press('Save');
    await expect(dialog.getByText('Someone else changed this store')).toBeInViewport();
    await expect(field('Name')).toHaveAccessibleDescription(/They set this to “Koenji Station”/);
    await expect(field('Seats')).toHaveValue('4');
    expect(await listed()).toMatchObject([{ name: 'Koenji Station' }]);
    await screenshot(page, 'console-store-edit');
    await press('Save');
    await expect(dialog).toBeHidden();
    expect(await listed()).toMatchObject([{ name: 'Koenji South', seats: 4 }]);
  });

  await test.step('import stores: a refusal, a preview, then the import', async () => {
    const sheet = [HEADER, ...STORES].map((row) => row.join(';')).join('\n');
    await page.getByRole('button', { name: 'Import' }).click();
    await choose(sheet.replace('35.7138', 'north'));
    await expect(dialog.getByRole('alert')).toContainText('Row 3 › Latitude › north');
    await choose(sheet);
    await expect(dialog.getByRole('row', { name: /S02 Ueno New store.*7-1-1 Ueno/ })).toBeVisible();
    expect(await listed()).toHaveLength(1);
    await expectAccessible(page);
    await screenshot(page, 'console-import');
    await press('Import');
    await expect(page.getByText('Imported: 3 new, 0 changed')).toBeVisible();
  });

  await test.step('import wait history', async () => {
    await page.getByRole('button', { name: 'Import' }).click();
    await field('The file holds').selectOption('Wait history');
    await choose(`store,at,waiting\n${'S01,2027/2/17 10:30,1\n'.repeat(1_000_000)}`);
    const bar = dialog.getByRole('progressbar', { name: /^Checking/ });
    await expect(bar).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
    await screenshot(page, 'console-import-progress');
    await expect(bar).toBeHidden({ timeout: 60_000 });
    await choose('store,at,waiting\nS01,2027/2/17 10:30,1\nS01,2027/2/24 10:30,2\nS01,2027/3/3 10:30,6');
    await expect(dialog.getByText(/^1 store, from 17 Feb 2027/)).toBeVisible();
    await press('Import');
    await expect(dialog).toBeHidden();
    const { slots } = await demo.call(getForecast, { params: { code: 'S01' } });
    expect(slots[1]).toEqual({ time: '10:30', waiting: 2, thin: false });
  });

  await test.step('search and deactivate', async () => {
    await page.getByRole('searchbox').fill('dogenzaka');
    await expect(page.getByRole('row')).toHaveCount(2);
    await page.getByRole('button', { name: 'Deactivate Shibuya' }).click();
    await press('Deactivate');
    await expect(page.getByRole('button', { name: 'Reactivate Shibuya' })).toBeVisible();
    expect((await listed()).map(({ code }) => code)).toEqual(['K1', 'S02', 'S03']);
    await page.getByRole('searchbox').clear();
    await expect(page.getByRole('row')).toHaveCount(5);
    await expectAccessible(page);
    await screenshot(page, 'console-stores');
  });

  await test.step('the export imports back unchanged', async () => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', { name: 'Export Excel' }).click(),
    ]);
    await page.getByRole('button', { name: 'Import' }).click();
    await choose(await readFile(await download.path()));
    await expect(dialog.getByRole('status')).toHaveText(/New0Changed0Unchanged4/);
  });
});

test("a chain's own sheet is matched, imported and placed, and staff close for a day", async ({
  consolePage: page,
  demo,
}) => {
  const dialog = page.getByRole('dialog');
  const press = (name: string) => dialog.getByRole('button', { name, exact: true }).click();
  const listed = async () => (await demo.call(listStores)).stores;
  await signInConsole(page, demo, ADMIN_EMAIL, 'stores');

  await test.step('name an encoding that cannot be guessed', async () => {
    // Plzeň, in Windows-1250.
    const buffer = Buffer.from('code,name,address\nC1,Plze\xf2,1 Road', 'latin1');
    await page.getByRole('button', { name: 'Import' }).click();
    await dialog
      .locator('input[type=file]')
      .setInputFiles({ name: 'czech.csv', mimeType: 'text/csv', buffer });
    await expect(dialog.getByRole('alert')).toContainText('These letters differ between encodings');
    await screenshot(page, 'console-import-encoding');
    await dialog.getByLabel('Encoding').selectOption('Windows-1250');
    await expect(dialog.getByRole('row', { name: /C1 Plzeň/ })).toBeVisible();
  });

  await test.step('match a column, and skip a bad row', async () => {
    const sheet = [
      'Filiale,Shop name,Street,Hours,Manager',
      'N-1,East,1 Ueno,"Mon-Fri 9am-8pm, Sat 9am-6pm",A',
      'N-2,West,2 Nowhere,24/7,B',
      'N-3,South,3 Nakano,=10-10,C',
    ];
    await dialog
      .locator('input[type=file]')
      .setInputFiles({ name: 'own.csv', mimeType: 'text/csv', buffer: Buffer.from(sheet.join('\n')) });
    await expect(dialog.getByRole('row', { name: /Filiale N-1 · N-2 · N-3/ })).toBeVisible();
    await dialog.getByLabel('Read “Filiale” as').selectOption('Store code');
    await expect(dialog.getByRole('alert')).toContainText('Row 4 › Hours');
    await expectAccessible(page);
    await screenshot(page, 'console-import-matching');
    const [download] = await Promise.all([page.waitForEvent('download'), press('Download the list')]);
    expect(await readFile(await download.path(), 'utf8')).toContain(`"4","Hours","'=10-10"`);
    await dialog.getByLabel('Skip the bad rows').check();
    await expect(dialog.getByText('Ignored columns: Manager')).toBeVisible();
    await expect(
      dialog.getByRole('row', { name: /N1 East.*Mon-Fri 09:00-20:00; Sat 09:00-18:00; Sun closed/ }),
    ).toBeVisible();
    await press('Import');
    await expect(page.getByText('2 stores hidden from customers')).toBeVisible();
  });

  await test.step('a store can be chosen before it is placed', async () => {
    await page.goto(page.url().replace(/stores.*/, 'busy-hours'));
    await expect(page.getByPlaceholder('Name or code')).toHaveValue('N1 East');
    await page.goBack();
  });

  await test.step('look one up, and place the other on the map', async () => {
    await page.getByRole('button', { name: 'Look up positions' }).click();
    await press('Start');
    await expect(dialog.getByText('Looked up 2 of 2')).toBeVisible();
    await expect(dialog.getByTitle('N1')).toBeVisible();
    expect(await listed()).toEqual([]);
    await screenshot(page, 'console-positions');
    await press('Save 1 position');
    await page.getByRole('button', { name: 'Edit West' }).click();
    await press('Place on the map');
    await dialog.locator('canvas').click();
    await expect(dialog.getByLabel('Latitude')).toHaveValue(/^35\./);
    await screenshot(page, 'console-store-map');
    await press('Save');
    await expect(dialog).toBeHidden();
    expect(await listed()).toMatchObject([{ code: 'N1', lat: 35.714 }, { code: 'N2' }]);
  });

  await test.step('staff close today, and are warned of their line', async () => {
    const admin = demo.as(await demo.signIn(ADMIN_EMAIL));
    const email = 'staff@demo.example';
    await admin(inviteOperator, { body: { email, role: 'staff', storeCodes: ['N1'] } });
    const { deviceKey } = await admin(pairDevice, { params: { code: 'N1' }, body: { name: 'Counter' } });
    await demo.as(deviceKey)(issueTicket, { body: {} });
    await signInConsole(page, demo, email, 'special-hours');
    await page.getByRole('button', { name: 'Add special hours' }).click();
    await dialog.getByLabel('Date').fill('2027-03-10');
    await dialog.getByLabel('Until').fill('2027-03-11');
    await expect(dialog.getByText('1 customer in line now')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'console-special-hours');
    await press('Save');
    await page.getByRole('button', { name: /^Remove .* 11 Mar/ }).click();
    await press('Remove');
    await expect(page.getByRole('row', { name: /Closed N1 East/ })).toHaveCount(1);
    expect((await listed())[0]?.hours.special).toEqual({ '2027-03-10': [] });
  });
});

test('staff enter a count in one tap, and see which of their stores have gone stale', async ({
  consolePage: page,
  demo,
}) => {
  const token = await demo.signIn(ADMIN_EMAIL);
  await importSheet(demo, token, 'stores', [HEADER, ...STORES, ['S04', 'Elsewhere', 'Road', 35, 139, '']]);
  const email = 'staff@demo.example';
  await demo.as(token)(inviteOperator, { body: { email, role: 'staff', storeCodes: ['S01', 'S02', 'S03'] } });
  const row = (name: string) => page.getByRole('row', { name });
  await signInConsole(page, demo, email, 'live-wait');
  await expect(page.getByRole('tab', { name: 'All stores (3)' })).toBeVisible();
  await expect(row('Shibuya')).toContainText('No count');
  await expect(row('Nakano')).toContainText('Closed');

  await page.getByRole('button', { name: '0 waiting at Shibuya' }).click();
  await expect(page.getByRole('tab', { name: 'Out of date (1)' })).toBeVisible();
  await demo.advanceClock(20 * MINUTE_MS);
  await page.getByRole('button', { name: 'Other count at Ueno' }).click();
  await page.getByLabel('People waiting').fill('１２');
  await expectAccessible(page);
  await screenshot(page, 'console-other-count');
  await page.keyboard.press('Enter');
  await expect(row('Shibuya')).toContainText('May be out of date');
  expect((await demo.call(listWaits)).waits.map(({ waiting }) => waiting)).toEqual([0, 12]);
  await expectAccessible(page);
  await screenshot(page, 'console-live-wait');

  await page.route('**/S01/wait', (route) => route.abort(), { times: 3 });
  await page.getByRole('button', { name: '1 waiting at Shibuya' }).click();
  await expect(page.getByRole('alert').filter({ hasText: /reach|connect|repl|confirm/i })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'console-failed-count');

  await page.getByRole('tab', { name: 'Out of date (1)' }).click();
  await expect(row('Ueno')).toBeHidden();
  await page.getByRole('button', { name: '0 waiting at Shibuya' }).click();
  await expect(page.getByText('Every count is fresh')).toBeVisible();
});
