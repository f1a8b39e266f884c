import { signOut } from '@salon/contract/auth';
import { runDraw, setDrawTerms } from '@salon/contract/draws';
import { exportMe, updateMe } from '@salon/contract/me';
import { getPushKey, subscribeToPush, unsubscribeFromPush } from '@salon/contract/push';
import { nextMorningMs } from '@salon/domain/people/morning';
import { calendarOf } from '@salon/domain/time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { webPush } from '../../adapters/push/web-push.ts';
import { startPushService } from '../../testing/push-service.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn, signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { answer, freshBarcode, outcomeOf, scan } from '../../testing/visits.ts';
import { canPushReach, enqueuePush, withdrawPush } from './outbox.ts';
import { pushOutbox, webPushSubscriptions } from './schema.ts';
import { subscribePlace } from './subscriptions.ts';

const service = await startPushService();
afterAll(service.stop);
const salon = await salonForFile({
  adapters: ({ db }) => ({ push: null, webPush: webPush(db, service.settings) }),
});
const { deps, clock } = salon;
const { db } = deps;
await makeStore(deps, 'S01');
const publicKey = String((await salon.call(getPushKey)).publicKey);
const words = (title: string) => ({ title, body: `${title}!` });
const wording = { en: words('Hello'), ja: words('こんにちは'), ko: words('안녕하세요') };

beforeEach(async () => {
  clock.set(nextMorningMs(clock.now() + 1, calendarOf('Asia/Tokyo')));
  await db.delete(pushOutbox);
});

async function listener(email?: string) {
  const [customer, browser] = [await signIn(salon, email), service.subscribe(publicKey)];
  await customer.call(subscribeToPush, { body: browser.subscription });
  return { ...customer, browser, titles: () => browser.received.map(({ title }) => title) };
}

async function sendAfter(ms: number) {
  clock.advance(ms);
  for (const job of ['reminders', 'announce-draws', 'push']) await salon.runJob(job);
}

test('every process has the same key, which the server made', async () => {
  expect(Buffer.from(publicKey, 'base64url')).toHaveLength(65);
  expect(await webPush(db, service.settings).publicKey()).toBe(publicKey);
});

test('a browser decrypts an urgent alert, in the language chosen since it was scheduled', async () => {
  const { userId, call, browser } = await listener();
  const sendAt = clock.now() + MINUTE_MS;
  const timing = { sendAt, expiresAt: sendAt + 10 * MINUTE_MS, urgent: true };
  await enqueuePush(db, { userId, wording, route: '/line', tag: 'next.1', ...timing });
  await call(updateMe, { body: { language: 'ja' } });
  await sendAfter(MINUTE_MS);
  expect(browser.received).toMatchObject([
    {
      ...wording.ja,
      route: '/line',
      tag: 'next.1',
      headers: { urgency: 'high', ttl: '600', topic: /^[\w-]{32}$/ },
    },
  ]);
});

test('the survey, the reminder and the draw each reach a browser once', async () => {
  const { call, browser, titles, ...customer } = await listener();
  await call(updateMe, { body: { reminderOn: true, cutIntervalDays: 30 } });
  const ticket = await scan({ call, ...customer }, freshBarcode(salon));
  await sendAfter(HOUR_MS - 1);
  expect(titles()).toEqual([]);
  await sendAfter(1);
  await answer({ call, ...customer }, ticket);

  await sendAfter(30 * DAY_MS);
  const admin = await signInAdmin(salon);
  const params = { month: '2027-01' };
  await admin.call(setDrawTerms, { params, body: { details: '', prizes: [{ name: 'Comb', count: 1 }] } });
  await admin.call(runDraw, { params });
  for (const _ of [1, 2]) await sendAfter(DAY_MS);
  expect(browser.received).toMatchObject([
    { title: 'Your survey is open', route: `/survey/${ticket.id}`, tag: `survey.${ticket.id}` },
    { title: 'Time for a cut', route: '/forecast' },
    { title: 'The January draw has been held', route: '/stamps', tag: 'draw.2027-01' },
  ]);
});

test('a pending alert gives way to a later one with its tag, and can be withdrawn', async () => {
  const { userId, titles } = await listener();
  for (const [tag, minutes] of [
    ['leave', 5],
    ['leave', 20],
    ['gone', 5],
  ] as const)
    await enqueuePush(db, { userId, wording, tag, sendAt: clock.now() + minutes * MINUTE_MS });
  await withdrawPush(db, 'gone');
  await sendAfter(19 * MINUTE_MS);
  expect(titles()).toEqual([]);
  await sendAfter(MINUTE_MS);
  expect(titles()).toEqual(['Hello']);
});

test('a retry goes only to the browser that lacks it, and a dead subscription is dropped', async () => {
  const email = 'three-browsers@example.com';
  const [sound, busy, dead] = [await listener(email), await listener(email), await listener(email)];
  busy.browser.script = [429];
  dead.browser.script = [410];
  for (const _ of [1, 2]) {
    await enqueuePush(db, { userId: sound.userId, wording, sendAt: clock.now() });
    await sendAfter(0);
    await sendAfter(MINUTE_MS);
  }
  expect([sound, busy, dead].map(({ titles }) => titles().length)).toEqual([2, 2, 0]);
});

test("a browser's alerts end with its session, on request, or when another account takes it", async () => {
  const [leaver, quiet, former] = [await listener(), await listener(), await listener()];
  await salon.call(signOut, { body: { refreshToken: leaver.refreshToken } });
  await quiet.call(unsubscribeFromPush);
  const next = await signIn(salon);
  await next.call(subscribeToPush, { body: former.browser.subscription });

  const reachable = [];
  for (const { userId } of [leaver, quiet, former, next]) {
    await enqueuePush(db, { userId, wording: { ...wording, en: words(userId) }, sendAt: clock.now() });
    reachable.push(await canPushReach(db, deps, userId));
  }
  await sendAfter(0);
  expect((await next.call(exportMe)).browsers).toMatchObject([
    { endpoint: former.browser.subscription.endpoint },
  ]);
  expect(reachable).toEqual([false, false, false, true]);
  expect([leaver.titles(), quiet.titles(), former.titles()]).toEqual([[], [], [next.userId]]);
});

test("a place's five latest browsers hear of it in their own languages, and are forgotten later", async () => {
  const barcode = freshBarcode(salon);
  const languages = ['en', 'ko', 'ja', 'es', 'en', 'en'] as const;
  const browsers = languages.map(() => service.subscribe(publicKey));
  for (const [index, { subscription }] of browsers.entries()) {
    clock.advance(1);
    await subscribePlace(db, deps, barcode, { subscription, language: languages[index] });
  }
  await enqueuePush(db, { barcode, wording, sendAt: clock.now() });
  await sendAfter(0);
  expect(browsers.map(({ received }) => received.map(({ title }) => title).join())).toEqual([
    '',
    '안녕하세요',
    'こんにちは',
    'Hello',
    'Hello',
    'Hello',
  ]);

  const before = await db.$count(webPushSubscriptions);
  clock.advance(3 * DAY_MS);
  await salon.runJob('forget-old-subscriptions');
  expect(await db.$count(webPushSubscriptions)).toBeLessThanOrEqual(before - 5);
});

test("only the browsers' own push services are accepted, with a key that works", async () => {
  const { keys, endpoint: loopback } = service.subscribe(publicKey).subscription;
  // `accepts` only reads the address: nothing here is contacted.
  const accepts = (endpoint: string) =>
    webPush(db, { contact: 'mailto:a@example.com' }).accepts({ endpoint, keys });
  const known = [
    'fcm.googleapis.com',
    'updates.push.services.mozilla.com',
    'web.push.apple.com',
    'a.notify.windows.com',
  ];
  expect(known.filter((host) => !accepts(`https://${host}/x`))).toEqual([]);
  const others = [
    loopback,
    'http://fcm.googleapis.com/x',
    'https://fcm.googleapis.com:8443/x',
    'https://fcm.googleapis.com.example.com/x',
    'https://fcm.googleapis.com@example.com/x',
    'https://example.com/.push.apple.com',
  ];
  expect(others.filter(accepts)).toEqual([]);

  const { call } = await signIn(salon);
  for (const body of [
    { endpoint: 'https://push.example/x', keys },
    { endpoint: loopback, keys: { ...keys, p256dh: `B${'A'.repeat(86)}` } },
    { endpoint: loopback, keys: { ...keys, auth: 'short' } },
  ])
    expect(await outcomeOf(call(subscribeToPush, { body }))).toBe('invalid_request');
});
