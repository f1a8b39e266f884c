import type { BrowserContextOptions, Page } from '@playwright/test';
import { getCounterQueue, issueTicket } from '@salon/contract/counter';
import { getDemoDevices } from '@salon/contract/demo';
import type { DeviceKind } from '@salon/contract/endpoint';
import { getLine } from '@salon/contract/queue';
import { HOUR_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { signInConsole } from './support/console.ts';
import { button } from './support/controls.ts';
import { ADMIN_EMAIL, type Demo, expect, inspect, screenshot, test } from './support/fixtures.ts';

const TABLET = { viewport: { width: 1024, height: 768 }, isMobile: false };

type OpenPage = (options?: BrowserContextOptions) => Promise<Page>;

async function openDevice(demo: Demo, open: OpenPage, kind: DeviceKind, locale = 'en-US'): Promise<Page> {
  const { devices } = await demo.call(getDemoDevices);
  const page = await open({ ...TABLET, locale });
  await page.goto(devices.find((device) => device.kind === kind)?.url ?? '');
  return page;
}

/** By keyboard, because two quick clicks on one spot are a double tap. */
async function press(page: Page, name: string): Promise<void> {
  // Unlike a click, a key does not wait for its button to be enabled.
  await expect(button(page, name)).toBeEnabled();
  await button(page, name).press('Enter');
}

const numbersIn = (board: Page, name: string) => board.getByRole('region', { name }).getByRole('listitem');

test('a kiosk, a counter, a board and a phone go from check-in to stamp together', async ({
  page,
  demo,
  openPhone,
}) => {
  const counter = await openDevice(demo, openPhone, 'counter');
  const kiosk = await openDevice(demo, openPhone, 'kiosk');
  const board = await openDevice(demo, openPhone, 'board');
  expect(counter.url()).not.toContain('dev_');

  await kiosk.getByRole('button', { name: 'Take a ticket' }).dblclick();
  await expect(kiosk.getByRole('dialog', { name: 'Your number 1' })).toBeVisible();
  await press(kiosk, 'Done');
  await press(kiosk, 'Take a ticket');
  const barcode = await kiosk.getByRole('dialog', { name: 'Your number 2' }).getByRole('code').innerText();
  await inspect(kiosk, 'queue-kiosk-ticket');
  await kiosk.emulateMedia({ media: 'print' });
  await expect(kiosk.getByRole('button')).toHaveCount(0);
  await expect(kiosk.getByRole('img', { name: 'Barcode of this ticket' })).toBeVisible();
  await screenshot(kiosk, 'queue-kiosk-print');
  await kiosk.emulateMedia({ media: null });
  await press(kiosk, 'Done');
  await inspect(kiosk, 'queue-kiosk');

  const walkIn = await openPhone();
  await walkIn.goto(`/t/${barcode}`);
  await expect(walkIn.getByRole('group', { name: 'Ahead of you: 1' })).toBeVisible();
  await inspect(walkIn, 'queue-ticket-page');

  await page.goto('/store/D10');
  await expect(page.getByText(/^\d+–\d+ min$/)).toBeVisible();
  await inspect(page, 'queue-store-detail');
  await press(page, 'Check in');
  await press(page, 'Sign in');
  await page.getByLabel('Email').fill('queue@example.com');
  await press(page, 'Send code');
  await page.getByRole('textbox', { name: 'Code' }).waitFor();
  await page.getByRole('textbox', { name: 'Code' }).fill(await demo.codeFor('queue@example.com'));
  await page.keyboard.press('Enter');
  await page.getByLabel('Travel time').selectOption({ label: '5 min' });
  await page.getByLabel('People').selectOption({ label: '2 people' });
  await inspect(page, 'queue-check-in');
  await press(page, 'Join the line');
  await expect(page.getByRole('group', { name: 'Ahead of you: 2' })).toBeVisible();
  await expect(page.getByText(/^Leave at about/)).toBeVisible();
  await expect(numbersIn(board, 'Next')).toHaveText(['1', '2', '3', '4']);
  await inspect(page, 'queue-place');

  await press(counter, 'Call 1');
  await press(counter, 'Absent 1');
  await press(counter, 'Call 2');
  await expect(walkIn.getByText("It's your turn")).toBeVisible();
  await expect(numbersIn(board, 'Now calling')).toHaveText(['2']);
  await expect(numbersIn(board, 'On hold')).toHaveText(['1']);
  await inspect(board, 'queue-board');
  await press(counter, 'Start 2');
  await expect(page.getByRole('group', { name: 'Ahead of you: 0' })).toBeVisible();
  await expect
    .poll(async () => (await demo.inbox('queue@example.com')).map(({ text }) => text).join())
    .toContain("You're next");
  await inspect(counter, 'queue-counter');
  await inspect(page, 'queue-next');

  await press(counter, 'Finish 2');
  await expect(walkIn.getByText('Thank you for coming')).toBeVisible();
  await counter.getByLabel('Stylists on duty').selectOption('2');
  await expect(counter.getByLabel('Stylists on duty')).toHaveValue('2');
  await press(counter, 'Start 3');
  await press(counter, 'Start 4');
  await expect(numbersIn(board, 'Now serving')).toHaveText(['3', '4']);
  await expect(page.getByRole('img', { name: 'Ticket for number 4' })).toBeVisible();
  await inspect(page, 'queue-in-chair');
  await press(counter, 'Finish 3');

  await demo.advanceClock(HOUR_MS + MINUTE_MS);
  await press(page, 'Go to my survey');
  await press(page, 'Start survey');
  for (let question = 1; question <= 5; question++) {
    await expect(page.getByText(`Question ${question} of 5`)).toBeVisible();
    await page.getByRole('button', { name: /, 5 of 5$/ }).click();
  }
  await press(page, 'Submit');
  await expect(page.getByRole('img', { name: /^Stamp from Meguro/ })).toBeVisible();
});

test('a counter loses and doubles nothing through a double tap, a lost reply and a dropped connection', async ({
  demo,
  openPhone,
}) => {
  const asCounter = demo.as('dev_demo-counter');
  const stepsOf = async (): Promise<string[]> =>
    (await asCounter(getCounterQueue)).tickets.map(({ steps }) => steps.map(({ step }) => step).join(' '));
  for (let issued = 0; issued < 3; issued++) await asCounter(issueTicket);
  const counter = await openDevice(demo, openPhone, 'counter');

  // "Start 1" comes up under the finger after the first tap.
  await counter.getByRole('button', { name: 'Call 1' }).dblclick();
  await expect.poll(stepsOf).toEqual(['call', '', '']);

  const kiosk = await openDevice(demo, openPhone, 'kiosk', 'ja-JP');
  await kiosk.route('**/counter/tickets', async (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await press(kiosk, '番号札を取る');
  await expect(kiosk.getByRole('alert')).toContainText('発券できませんでした');
  await press(kiosk, '番号札を取る');
  await expect(kiosk.getByRole('dialog', { name: '受付番号 4' })).toBeVisible();
  await inspect(kiosk, 'queue-kiosk-ja');

  await counter.route('**/api/**/counter/tickets/**', (route) => route.abort());
  await counter.context().setOffline(true);
  for (const name of ['Start 1', 'Finish 1', 'Start 2', 'Undo: Start 2', 'Start 3'])
    await press(counter, name);
  await expect(counter.getByText(/5 taps will be sent/)).toBeVisible();
  await inspect(counter, 'queue-counter-offline');
  await counter.context().setOffline(false);
  await counter.reload();
  expect(await stepsOf()).toEqual(['call', '', '', '']);
  await counter.unrouteAll();
  await expect.poll(stepsOf).toEqual(['call start finish', '', 'start', '']);
  await expect(numbersIn(counter, 'Line')).toHaveText([/^2/, /^4/]);

  // With its stream blocked, a board polls.
  const board = await openDevice(demo, openPhone, 'board', 'ja-JP');
  await board.route('**/line/events', (route) => route.abort());
  await board.reload();
  await expect(numbersIn(board, 'お待ちの番号')).toHaveText(['2', '4']);
  await press(counter, 'Remove 2');
  await press(counter, 'Pause admissions');
  await expect(numbersIn(board, 'お待ちの番号')).toHaveText(['4']);
  await press(kiosk, '完了');
  await expect(kiosk.getByText('受付を一時停止しています')).toBeVisible();
  await screenshot(board, 'queue-board-ja');

  await press(counter, 'Redeem a voucher');
  await counter.getByLabel('Voucher code').fill('NO-SUCH-CODE');
  await press(counter, 'Redeem');
  await expect(counter.getByRole('alert')).toHaveText('That was not found.');
  await inspect(counter, 'queue-voucher');
});

test('a kiosk opened with ?print prints each ticket once, after its codes are drawn', async ({
  demo,
  openPhone,
}) => {
  const kiosk = await openDevice(demo, openPhone, 'kiosk');
  await button(kiosk, 'Take a ticket').waitFor();
  const printed = [];
  await kiosk.exposeFunction('notePrint', (ticket) => printed.push(ticket));
  await kiosk.addInitScript(() => {
    window.print = () =>
      window.notePrint({
        number: document.querySelector('.ticket-number').textContent,
        codes: [...document.querySelectorAll('dialog img')].filter((image) => image.naturalWidth).length,
      });
  });
  for (const [search, tickets] of [
    ['', 1],
    ['?print', 2],
  ]) {
    await kiosk.goto(`/console/kiosk/${search}`);
    for (let taken = 0; taken < tickets; taken++) {
      await press(kiosk, 'Take a ticket');
      await kiosk.getByRole('img', { name: 'Barcode of this ticket' }).evaluate((image) => image.decode());
      await press(kiosk, 'Done');
    }
  }
  await expect
    .poll(() => printed)
    .toEqual([
      { number: '2', codes: 2 },
      { number: '3', codes: 2 },
    ]);
});

test('an operator pairs and revokes a device, and sees how simulated stores kept their promises', async ({
  consolePage: page,
  demo,
  openPhone,
}) => {
  await signInConsole(page, demo, ADMIN_EMAIL);
  await page.goto('/console/devices');
  await page.getByLabel('Only pattern-only stores (10)').check();
  await inspect(page, 'queue-devices');
  await page.getByRole('link', { name: /^D31/ }).click();
  await press(page, 'Pair a device');
  await page.getByLabel('Name').fill('Front desk');
  await press(page, 'Pair');
  const key = await page.getByLabel('Device key').inputValue();
  await inspect(page, 'queue-pairing');
  await press(page, 'Done');

  const tablet = await openPhone({ viewport: { width: 768, height: 1024 }, isMobile: false });
  await tablet.goto('/console/counter/');
  await inspect(tablet, 'queue-not-paired');
  await tablet.getByLabel('Device key').fill(key);
  await press(tablet, 'Pair');
  await press(tablet, 'New ticket');
  await press(tablet, 'Done');
  await press(tablet, '日本語');
  await inspect(tablet, 'queue-counter-ja');
  await press(page, 'Revoke Front desk');
  await press(page, 'Revoke');
  await expect(page.getByText('No device is paired')).toBeVisible();
  await expect(tablet.getByRole('heading', { name: 'この端末は未登録です' })).toBeVisible();

  await demo.advanceClock(30 * HOUR_MS);
  const lines = await Promise.all(
    ['D02', 'D03', 'D04', 'D05'].map((code) => demo.call(getLine, { params: { code } })),
  );
  expect(lines.map(({ closed }) => closed)).toEqual([null, null, null, null]);
  expect(lines.flatMap(({ cutting }) => cutting).length).toBeGreaterThan(0);
  await page.goto('/console/promises');
  await expect(page.getByText(/within the range, over [\d,]+ turns/)).toBeVisible();
  await inspect(page, 'queue-promises');
});
