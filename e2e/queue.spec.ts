import { updateChain, uploadLogo } from '@salon/contract/chain';
import { getCounterQueue, pressChairButton } from '@salon/contract/counter';
import { postNotice } from '@salon/contract/notices';
import { setChainPrices } from '@salon/contract/prices';
import { subscribeToPlace } from '@salon/contract/push';
import { createCheckIn } from '@salon/contract/queue';
import { editStore, getStoreRecord } from '@salon/contract/store-records';
import { iso } from '@salon/domain/time/dates';
import { HOUR_MS, MINUTE_MS } from '@salon/domain/time/duration';
import sharp from 'sharp';
import * as v from 'valibot';
import { signInConsole } from './support/console.ts';
import { button } from './support/controls.ts';
import { ADMIN_EMAIL, expect, inspect, screenshot, test } from './support/fixtures.ts';
import { importSheet } from './support/import-sheet.ts';
import { readQrCodes } from './support/read-qr.ts';
import { inChair, listed, openStore, press, region, scan, TABLET } from './support/tablets.ts';

test.use({ empty: true });

const onBoard = (board, name) => region(board, name).getByRole('listitem');

async function openDevice(openPhone, store, kind, options = TABLET) {
  const page = await openPhone(options);
  // Headless Chromium has no voices, speakers or screen, so these are watched as the page calls them.
  await page.addInitScript(() => {
    Object.assign(window, { spoken: [], locks: [] });
    speechSynthesis.speak = ({ text }) => text && window.spoken.push(text);
    const request = navigator.wakeLock.request.bind(navigator.wakeLock);
    navigator.wakeLock.request = (type) => request(type).then((lock) => window.locks.push(lock) && lock);
  });
  await page.goto(await store.pair(kind));
  await page.waitForFunction(() => window.locks.some(({ released }) => !released));
  return page;
}

async function brand(demo, { admin }) {
  await admin(updateChain, {
    body: { name: 'Made-up Cuts', nameTranslations: { ja: '架空カット' }, accent: '#0B5FA5' },
  });
  const square = { create: { width: 96, height: 96, channels: 3, background: '#0B5FA5' } };
  await admin(uploadLogo, { file: await sharp(square).png().toBuffer() });
  await admin(setChainPrices, {
    body: {
      currency: 'JPY',
      items: [{ name: 'Cut', nameTranslations: { ja: 'カット' }, amount: 1400 }],
      waysToPay: ['cash', 'qr'],
    },
  });
  const nowMs = await demo.nowMs();
  await admin(postNotice, {
    body: {
      text: 'Closed on Friday for repairs',
      textTranslations: { ja: '金曜日は工事のため休業します' },
      storeCodes: ['S01'],
      startsAt: iso(nowMs - HOUR_MS),
      endsAt: iso(nowMs + HOUR_MS),
    },
  });
}

test("a kiosk, a counter, a stylist's phone and a board run a line on one tap a customer", async ({
  demo,
  openPhone,
}) => {
  const store = await openStore(demo, 'S01', '10:00-20:00 (19:30)');
  await brand(demo, store);
  const kiosk = await openDevice(openPhone, store, 'kiosk');
  const board = await openDevice(openPhone, store, 'board');
  const counter = await openDevice(openPhone, store, 'counter');
  expect(counter.url()).not.toContain('dev_');

  for (const text of ['Made-up Cuts', 'Closed on Friday', '¥1,400', 'Last admission 19:30'])
    await expect(kiosk.getByText(text)).toBeVisible();
  await button(kiosk, 'Take a ticket').dblclick();
  const first = kiosk.getByRole('dialog', { name: 'Your number 1' });
  expect(await readQrCodes(first)).toEqual([`${demo.url}/t/${await first.getByRole('code').innerText()}`]);
  await inspect(kiosk, 'kiosk-ticket');
  await press(kiosk, 'Done');
  await inspect(kiosk, 'kiosk');

  await kiosk.getByLabel('Language').selectOption('ko');
  // The reply is lost, and so are those to both tries that the kiosk makes by itself.
  await kiosk.route('**/counter/tickets', (route) => route.fetch().then(() => route.abort()), { times: 3 });
  await press(kiosk, '3명');
  await expect(kiosk.getByRole('alert')).toContainText('번호표가 나오지 않았습니다');
  await press(kiosk, '3명');
  const party = kiosk.getByRole('dialog', { name: '대기 번호 2, 3, 4' });
  const lastOfParty = await party.getByRole('code').last().innerText();
  await inspect(kiosk, 'kiosk-party');
  await kiosk.emulateMedia({ media: 'print' });
  await expect(kiosk.getByRole('button')).toHaveCount(0);
  expect(String(await kiosk.pdf({ width: '80mm', height: '200mm' })).match(/\/Type \/Page\b/g)).toHaveLength(
    3,
  );
  await kiosk.emulateMedia({ media: null });
  await press(kiosk, '완료');
  await expect(button(kiosk, 'Take a ticket')).toBeVisible();

  const checkIn = async (email, body) =>
    demo.as(await demo.signIn(email))(createCheckIn, { params: { code: 'S01' }, body });
  await checkIn('later@example.com', { partySize: 1, arriveAt: '2027-03-10T15:00:00+09:00' });
  await checkIn('home@example.com', { partySize: 1, travelMinutes: 30 });
  await store.issue();
  await expect(onBoard(board, 'Next')).toHaveText(['1', '2', '3', '4', '5', '6']);
  await expect(
    onBoard(board, 'Next').nth(4).getByRole('img', { name: 'Checked in from home' }),
  ).toBeVisible();
  await expect(region(counter, 'Line')).toContainText(/Due 11:\d\d/);
  await board.getByRole('heading', { name: 'Shibuya' }).click();
  await expect(button(board, 'Tap for sound')).toBeHidden();

  const chair = region(counter, 'Chair 1');
  await button(chair, 'Next').dblclick();
  await expect(onBoard(board, 'Now calling')).toHaveText(['1 Chair 1']);
  await expect
    .poll(() => board.evaluate(() => window.spoken))
    .toEqual(['1番のお客様、1番の席へどうぞ。', 'Number 1, to chair 1, please.']);
  await press(chair, 'Not here');
  await expect(inChair(counter, 1)).toHaveText('2');
  await press(chair, 'Undo');
  await expect(inChair(counter, 1)).toHaveText('1');
  await press(chair, 'Not here');
  await expect(onBoard(board, 'On hold')).toHaveText(['1']);

  // The focus is still on "Not here", which the scanner's Enter must not press.
  await scan(counter, `${demo.url}/t/${lastOfParty}`);
  await expect(inChair(counter, 2)).toHaveText('4');
  await scan(counter, 'S99-20270310-1');
  await expect(counter.getByText("not one of today's tickets")).toBeVisible();
  await expect(inChair(counter, 1)).toHaveText('2');

  const phone = await openDevice(openPhone, store, 'counter', {});
  await press(phone, 'Chair 3');
  await press(phone, 'Next');
  await expect(inChair(counter, 3)).toHaveText('3');
  await expect(region(phone, 'Booked times')).toContainText('15:00');
  await inspect(phone, 'counter-phone');
  await inspect(counter, 'counter');
  await inspect(board, 'board');

  // Number 5 is not due yet, and keeps its position.
  await press(phone, 'Next');
  await expect(inChair(phone, 3)).toHaveText('6');
  await press(counter, 'Arrived 5');
  await press(phone, 'Break');
  await expect(inChair(counter, 3)).toHaveText('On a break');
  await press(counter, 'Start 5');
  await press(counter.getByRole('dialog'), 'Chair 2');
  await expect(inChair(counter, 2)).toHaveText('5');

  await press(counter, 'Redeem a voucher');
  await counter.getByLabel('Voucher code').fill('0000-0000-0000-0000');
  await button(counter, 'Redeem').dblclick();
  await expect(counter.getByRole('alert')).toContainText('No voucher has this code');
  await expect(counter.getByLabel('Voucher code')).toBeEmpty();
  await inspect(counter, 'counter-voucher');
  await press(counter, 'Close');

  for (const [page, name] of [
    [counter, 'counter'],
    [kiosk, 'kiosk'],
    [board, 'board'],
  ]) {
    await press(page, '日本語');
    await expect(page.getByText('架空カット')).toBeVisible();
    await screenshot(page, `${name}-ja`);
  }
  await store.admin(updateChain, { body: { languages: ['en'] } });
  await kiosk.reload();
  await expect(button(kiosk, 'Take a ticket')).toBeVisible();
  await expect(button(kiosk, '日本語')).toHaveCount(0);
});

test('a kiosk prints each ticket once, and says why it gives none: offline, paused, closed now or out of hours', async ({
  demo,
  openPhone,
  consolePage,
}) => {
  const store = await openStore(demo, 'S01', '10:00-20:00');
  const counter = await openDevice(openPhone, store, 'counter');
  const kiosk = await openDevice(openPhone, store, 'kiosk');
  const printed = [];
  await kiosk.exposeFunction('notePrint', (ticket) => printed.push(ticket));
  await kiosk.addInitScript(() => {
    window.print = () =>
      window.notePrint({
        number: document.querySelector('.ticket-number').textContent,
        codes: [...document.querySelectorAll('dialog img')].filter((image) => image.naturalWidth).length,
      });
  });
  for (const search of ['', '?print']) {
    await kiosk.goto(`/console/kiosk/${search}`);
    await press(kiosk, 'Take a ticket');
    await kiosk.getByRole('img', { name: 'Barcode of this ticket' }).evaluate((image) => image.decode());
    await press(kiosk, 'Done');
  }
  await expect.poll(() => printed).toEqual([{ number: '2', codes: 2 }]);

  for (const name of ['Call 1', 'Start 1', 'Finish 1', 'Pause admissions']) await press(counter, name);
  await expect(kiosk.getByText('Admissions are paused')).toBeVisible();
  await press(counter, 'Resume admissions');
  await kiosk.context().setOffline(true);
  await expect(kiosk.getByText('Please get your ticket at the counter')).toBeVisible();
  await kiosk.context().setOffline(false);

  await press(counter, 'Close now');
  await counter.getByLabel('Reason').selectOption('equipment');
  await inspect(counter, 'counter-close-now');
  await press(counter, 'Close the store');
  await expect(kiosk.getByText('Our equipment has a fault')).toBeVisible();
  await expect(listed(counter, 'Line')).toHaveText(['2']);
  await press(counter, 'Reopen');
  await expect(button(kiosk, 'Take a ticket')).toBeVisible();

  await signInConsole(consolePage, demo, ADMIN_EMAIL, 'live-wait');
  await press(consolePage, 'Close now or reopen: Shibuya');
  await consolePage.getByLabel('Cancel their places').check();
  await inspect(consolePage, 'console-close-now');
  await press(consolePage, 'Close the store');
  await expect(counter.getByText('Closed: We are full for today')).toBeVisible();
  const { tickets } = await store.machine(getCounterQueue);
  expect(tickets.map(({ steps }) => steps.map(({ step }) => step).join(' '))).toEqual([
    'call start finish',
    'cancel',
  ]);

  await demo.moveClockTo('2027-03-10T21:10:00+09:00');
  // With its stream blocked, a tablet polls.
  await kiosk.route('**/line/events', (route) => route.abort());
  await kiosk.reload();
  await expect(kiosk.getByText(/We open Thu,? 11 Mar,? 10:00/)).toBeVisible();
  await inspect(kiosk, 'kiosk-closed');
});

test("a ticket's page follows the line in the phone's language, tells its holder, and gives a place up", {
  tag: '@devices',
}, async ({ page, demo, openPhone }) => {
  const store = await openStore(demo);
  await brand(demo, store);
  const [, second, third] = [await store.issue(), await store.issue(), await store.issue()];
  const next = () => store.machine(pressChairButton, { params: { chair: '2', action: 'next' } });
  await page.addInitScript(() => {
    window.buzzes = 0;
    navigator.vibrate = () => ++window.buzzes;
  });
  await page.goto(`/t/${second.barcode}`);
  await expect(page.getByRole('group', { name: 'Ahead of you: 1' })).toBeVisible();
  await expect(page.getByText('Made-up Cuts')).toBeVisible();
  await inspect(page, 'ticket-page');
  await press(page, "Tell me when I'm next");
  await expect(page.getByText('Keep this page open')).toBeVisible();
  await next();
  await expect(page).toHaveTitle("2 · You're next");
  await expect.poll(() => page.evaluate(() => window.buzzes)).toBe(1);
  await next();
  await expect(page.getByText('Please go to chair 2.')).toBeVisible();
  await inspect(page, 'ticket-page-called');
  await expect(page.getByRole('link', { name: 'Use this ticket for a stamp' })).toHaveAttribute(
    'href',
    `/survey/scan?barcode=${second.barcode}`,
  );

  // Neither the demo nor this browser has a push service, so the key and the subscription are made up.
  const visitor = await openPhone({
    locale: 'zh-TW',
    serviceWorkers: 'allow',
    permissions: ['notifications'],
  });
  const subscription = {
    endpoint: `${demo.url}/push`,
    keys: { p256dh: 'B'.repeat(87), auth: 'A'.repeat(22) },
  };
  await visitor
    .context()
    .route('**/push/key', (route) => route.fulfill({ json: { publicKey: 'B'.repeat(87) } }));
  await visitor.context().route('**/push-subscription', (route) => route.fulfill({ status: 204 }));
  await visitor.addInitScript((json) => {
    PushManager.prototype.subscribe = async () => ({ toJSON: () => json });
  }, subscription);
  await visitor.goto(`/t/${third.barcode}`);
  await expect(visitor.getByText('下一位就是您')).toBeVisible();
  const subscribing = visitor.waitForRequest(`**/line-tickets/${third.barcode}/push-subscription`);
  await press(visitor, '快輪到我時提醒我');
  expect(v.parse(subscribeToPlace.body, (await subscribing).postDataJSON())).toEqual({
    subscription,
    language: 'zh-Hant',
  });
  await expect(visitor.getByText('即使關閉本頁')).toBeVisible();
  expect(await visitor.evaluate(async () => (await navigator.serviceWorker.ready).scope)).toBe(
    `${demo.url}/t/`,
  );
  await visitor.getByLabel('語言').selectOption('ja');
  await screenshot(visitor, 'ticket-page-ja');
  await visitor.getByLabel('言語').selectOption('es');
  await press(visitor, 'Dejar mi turno');
  await inspect(visitor, 'ticket-page-give-up');
  await press(visitor.getByRole('dialog'), 'Dejar mi turno');
  await expect(visitor.getByText('Cancelado')).toBeVisible();
  expect(await store.stateOf(third)).toBe('cancelled');

  await demo.advanceClock(5 * MINUTE_MS);
  await store.machine(pressChairButton, { params: { chair: '2', action: 'done' } });
  await expect(page.getByText('Thank you for coming')).toBeVisible();
  await page.goto('/t/S01-20270310-1');
  await expect(page.getByText('We cannot find this ticket')).toBeVisible();
});

test('an operator pairs a device, still finds it once its store is deactivated, and revokes it', async ({
  consolePage: page,
  demo,
  openPhone,
}) => {
  const token = await demo.signIn(ADMIN_EMAIL);
  await importSheet(demo, token, 'stores', [
    ['code', 'name', 'address', 'lat', 'lon'],
    ['S01', 'Shibuya', '1 Made-up Road', 35.66, 139.7],
  ]);
  await signInConsole(page, demo, ADMIN_EMAIL, 'live-wait');
  await page.setViewportSize({ width: 360, height: 640 });
  for (const name of ['8 waiting at Shibuya', 'Other count at Shibuya'])
    expect(await button(page, name).evaluate((each) => each.getBoundingClientRect().right)).toBeLessThan(360);
  await screenshot(page, 'console-live-wait-phone');
  await page.setViewportSize({ width: 1280, height: 800 });

  await page.goto('/console/devices');
  await page.getByLabel('Only pattern-only stores (1)').check();
  await page.getByRole('link', { name: /^S01/ }).click();
  await press(page, 'Pair a device');
  await page.getByLabel('Name').fill('Front desk');
  await press(page, 'Pair');
  const key = await page.getByLabel('Device key').inputValue();
  await inspect(page, 'devices-pairing');
  await press(page, 'Done');

  const tablet = await openPhone({ viewport: { width: 768, height: 1024 }, isMobile: false });
  await tablet.goto('/console/kiosk/');
  await inspect(tablet, 'devices-not-paired');
  await tablet.getByLabel('Device key').fill(key);
  await press(tablet, 'Pair');
  await expect(button(tablet, 'New ticket')).toBeVisible();

  const params = { code: 'S01' };
  const { version } = await demo.as(token)(getStoreRecord, { params });
  await demo.as(token)(editStore, { params, body: { version, active: false } });
  await page.goto('/console/devices');
  await expect(page.getByRole('row', { name: /S01/ })).toContainText('Store deactivated');
  await inspect(page, 'devices');
  await page.getByRole('link', { name: /^S01/ }).click();
  await press(page, 'Revoke Front desk');
  await press(page, 'Revoke');
  await expect(page.getByText('No device is paired')).toBeVisible();
  await tablet.reload();
  await expect(tablet.getByRole('heading', { name: 'This device is not paired' })).toBeVisible();
});
