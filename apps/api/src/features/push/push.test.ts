import { deleteMe, getMe, updateMe } from '@salon/contract/me';
import { nextMorningMs } from '@salon/domain/people/morning';
import { calendarOf } from '@salon/domain/time/calendar';
import { HOUR_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { like } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { courierPush } from '../../adapters/push/courier.ts';
import { startCourierDouble } from '../../testing/courier-double.ts';
import { salonForFile } from '../../testing/salon.ts';
import { FAULTS } from '../../testing/service-double.ts';
import { signIn } from '../../testing/sign-in.ts';
import { users } from '../accounts/schema.ts';
import { enqueueBroadcast, fanOutBroadcasts } from './broadcasts.ts';
import { canPushReach, enqueuePush, type OutgoingPush } from './outbox.ts';
import { pushOutbox } from './schema.ts';

const courier = await startCourierDouble();
afterAll(courier.stop);
const salon = await salonForFile({
  adapters: () => ({ push: courierPush({ ...courier.settings, timeoutMs: 2_000 }) }),
});
const { db, database } = salon.deps;
const wording = { en: { title: 'Hello', body: 'English' }, ja: { title: 'こんにちは', body: '日本語' } };
const pushToken = 'ExponentPushToken[one]';
const { userId, call } = await signIn(salon);
await call(updateMe, { body: { pushToken, language: 'ja' } });

beforeEach(async () => {
  // Nothing ordinary is sent at night.
  salon.clock.set(nextMorningMs(salon.clock.now(), calendarOf('Asia/Tokyo')));
  Object.assign(courier, { fault: null, script: [], keys: [], delivered: [] });
  await db.delete(pushOutbox);
});

const enqueue = (push: Partial<OutgoingPush> = {}) =>
  enqueuePush(db, { userId, wording, sendAt: salon.clock.now(), ...push });

async function sendHourly(times: number) {
  for (let run = 0; run < times; run++) {
    await salon.runJob('push');
    salon.clock.advance(HOUR_MS);
  }
}

test("a push goes to the customer's token in their language, once, and not before its time", async () => {
  await enqueue({ route: '/stamps', sendAt: salon.clock.now() + MINUTE_MS });
  await sendHourly(1);
  expect(courier.delivered).toEqual([]);
  await sendHourly(2);
  expect(courier.keys).toHaveLength(1);
  expect(courier.delivered).toEqual([
    {
      to: { user_id: userId, expo: { token: pushToken } },
      content: wording.ja,
      providers: {
        expo: {
          override: {
            data: { route: '/stamps', tag: null },
            sound: 'default',
            priority: 'default',
            channelId: 'default',
          },
        },
      },
      routing: { method: 'single', channels: ['push'] },
    },
  ]);
});

test('nothing is sent for a transaction that rolled back, after its expiry, or with no token', async () => {
  const rolledBack = database.transaction(async (tx) => {
    await enqueuePush(tx, { userId, wording, sendAt: 0 });
    throw new Error('refused');
  });
  await expect(rolledBack).rejects.toThrow('refused');
  await enqueue({ expiresAt: salon.clock.now() });
  await enqueue({ browsersOnly: true });
  const browser = await signIn(salon);
  await enqueue({ userId: browser.userId });

  await sendHourly(1);
  expect([courier.keys, await db.$count(pushOutbox)]).toEqual([[], 0]);
  expect(await canPushReach(db, salon.deps, browser.userId)).toBe(false);
  expect(await canPushReach(db, salon.deps, userId)).toBe(true);
});

test.each([
  { script: ['stall'], requests: 2, keys: 1, delivered: 1 },
  { script: [500, 429, 503], requests: 4, keys: 4, delivered: 1 },
  { script: [500, 500, 500, 500], requests: 4, keys: 4, delivered: 0 },
  { script: [400], requests: 1, keys: 1, delivered: 0 },
] as const)(
  'after $script: $requests requests under $keys keys deliver $delivered',
  async ({ script, ...expected }) => {
    courier.script = [...script];
    const linesBefore = salon.logLines.length;
    await enqueue();
    await sendHourly(6);
    const { keys, delivered } = courier;
    expect({ requests: keys.length, keys: new Set(keys).size, delivered: delivered.length }).toEqual(
      expected,
    );
    expect(await db.$count(pushOutbox)).toBe(0);
    const logged = salon.logLines.slice(linesBefore).join('');
    expect(logged.match(/push not/g)).toHaveLength(script.length);
    expect(logged).not.toContain(pushToken);
  },
);

test.each(FAULTS)(
  'when Courier meets "%s", only pushes wait, and they go out once it is back',
  async (fault) => {
    courier.fault = fault;
    await enqueue();
    const [, me] = await Promise.all([salon.runJob('push'), call(updateMe, { body: { nickname: fault } })]);
    salon.clock.advance(HOUR_MS);
    expect([me.nickname, courier.delivered]).toEqual([fault, []]);
    courier.fault = null;
    await sendHourly(1);
    expect(courier.delivered).toHaveLength(1);
  },
);

test('a broadcast reaches each member who has a token, once, behind other pushes and within the rate', async () => {
  const members = Array.from({ length: 160 }, (_, at) => `member-${at}`);
  await db.insert(users).values(
    members.map((name, at) => ({
      authId: name,
      email: name,
      mailbox: name,
      pushToken: at < 150 ? name : null,
    })),
  );
  const audience = {
    name: 'members',
    members: (tx, prefix) =>
      tx
        .select({ id: users.id })
        .from(users)
        .where(like(users.email, `${prefix}%`)),
    tag: (prefix) => prefix,
  };
  await enqueueBroadcast(db, audience, { subject: 'member-', wording, sendAt: salon.clock.now() + HOUR_MS });
  await fanOutBroadcasts(salon.deps, audience);
  await sendHourly(1);
  expect(courier.delivered).toEqual([]);

  for (const _ of [1, 2]) await fanOutBroadcasts(salon.deps, audience);
  salon.clock.advance(MINUTE_MS);
  await enqueue();
  const startedMs = performance.now();
  await sendHourly(1);
  const tokens = courier.delivered.map(({ to }) => to.expo.token);
  expect(150 / ((performance.now() - startedMs) / 1000)).toBeLessThan(600);
  expect(tokens.slice(0, 50)).toContain(pushToken);
  expect(tokens.sort()).toEqual([pushToken, ...members.slice(0, 150)].sort());
});

test('an urgent push goes out by itself, past those that were due before it', async () => {
  await enqueue({ sendAt: 0 });
  await enqueue({ urgent: true, tag: 'next.1', expiresAt: salon.clock.now() + 10 * MINUTE_MS });
  await expect
    .poll(() => courier.delivered, { timeout: 20_000 })
    .toMatchObject([
      {
        providers: {
          expo: {
            override: {
              ttl: 600,
              priority: 'high',
              channelId: 'line',
              sound: 'default',
              collapseId: 'next.1',
            },
          },
        },
      },
    ]);
});

test('deleting an account drops its pushes and its Courier profile, also when Courier was down', async () => {
  const leaver = await signIn(salon);
  await enqueue({ userId: leaver.userId });
  courier.fault = 'rubbish';
  await leaver.call(deleteMe);
  await salon.runJob('retry-erasures');
  expect([courier.deletedProfiles, await db.$count(pushOutbox)]).toEqual([[], 0]);

  courier.fault = null;
  for (const _ of [1, 2]) await salon.runJob('retry-erasures');
  expect(courier.deletedProfiles).toEqual([leaver.userId]);
});

test('a token is dropped once its phone is unregistered, unless a phone has reported one since', async () => {
  const holders = await Promise.all([1, 2, 3].map(() => signIn(salon)));
  const [gone, back, busy] = holders;
  for (const { call, userId } of holders) await call(updateMe, { body: { pushToken: userId } });
  const enqueued = salon.clock.now();
  courier.undeliverable = [
    { recipient: 'someone-else', enqueued, error: 'DeviceNotRegistered' },
    { recipient: busy.userId, enqueued, error: 'MessageRateExceeded' },
    ...[back, gone].map(({ userId }) => ({ recipient: userId, enqueued, error: 'DeviceNotRegistered' })),
  ];
  salon.clock.advance(MINUTE_MS);
  await back.call(updateMe, { body: { pushToken: 'reinstalled' } });
  await salon.runJob('dead-push-tokens');
  const tokens = await Promise.all(holders.map(async ({ call }) => (await call(getMe)).pushToken));
  expect(tokens).toEqual([null, 'reinstalled', busy.userId]);
});

test('the check names a wrong key', async () => {
  await courierPush(courier.settings).check();
  await expect(courierPush({ ...courier.settings, apiKey: 'wrong' }).check()).rejects.toThrow(
    'COURIER_API_KEY',
  );
});
