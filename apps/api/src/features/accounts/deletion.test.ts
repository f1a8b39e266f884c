import { exportMe } from '@salon/contract/me';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS, HOUR_MS } from '@salon/domain/time/duration';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { webPush } from '../../adapters/push/web-push.ts';
import { rows } from '../../db/raw.ts';
import { emptyInbox } from '../../demo/inbox.ts';
import { startPushService } from '../../testing/push-service.ts';
import { salonForFile } from '../../testing/salon.ts';
import { type SignedIn, signIn, signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { enqueuePush } from '../push/outbox.ts';
import { answers } from '../surveys/schema.ts';
import { users } from './schema.ts';

const service = await startPushService();
afterAll(service.stop);
const salon = await salonForFile({
  now: '2027-01-30T11:00:00+09:00',
  adapters: ({ db }) => ({ webPush: webPush(db, service.settings) }),
});
const { db } = salon.deps;
const admin = await signInAdmin(salon);
const leaver = await signIn(salon, 'leaver+hair@example.com');
const others = await Promise.all([1, 2, 3, 4].map(() => signIn(salon)));

/** Everything by which a row could be tied to the customer. */
const traces: Record<string, string> = {
  id: leaver.userId,
  email: leaver.email,
  nickname: 'Nickname-of-the-leaver',
  station: 'Station-of-the-leaver',
  pushToken: 'ExponentPushToken[leaver]',
  comment: 'Comment-of-the-leaver',
  message: 'Message-of-the-leaver',
  mailbox: 'leaver@example.com',
  idempotencyKey: 'key-of-the-leaver',
};

let requests = 0;
async function send(who: SignedIn | string, method: string, path: string, body?: object) {
  const token = typeof who === 'string' ? who : await who.renew();
  const headers = { 'idempotency-key': `${who === leaver ? traces.idempotencyKey : 'key'}-${requests++}` };
  const { status, json } = await salon.request(method, path, { token, body, headers });
  expect(status, `${method} ${path}: ${json?.error?.message}`).toBeLessThan(300);
  return json;
}

async function visit(who: SignedIn, barcode: string, child = {}) {
  const { id } = await send(who, 'POST', '/tickets', { barcode, forChild: false, ...child });
  salon.clock.advance(HOUR_MS);
  const comment = who === leaver ? traces.comment : 'Fine';
  await send(who, 'POST', `/tickets/${id}/answer`, { scores: [5, 4, 5, 4, 5], comment });
  return id;
}

/** The names of the traces that each table holds. It covers every table, those added after this test too. */
async function tracesByTable() {
  const tables = await rows<{ name: string }>(
    db,
    sql`select format('%I.%I', schemaname, tablename) as name from pg_tables
        where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const found: Record<string, string[]> = {};
  for (const { name } of tables) {
    const text = JSON.stringify(await rows(db, sql`select t::text from ${sql.raw(name)} t`));
    const held = Object.keys(traces).filter((trace) => text.includes(traces[trace] ?? ''));
    if (held.length > 0) found[name.replace('public.', '')] = held;
  }
  return found;
}

async function sharedResults() {
  await salon.runJob('faces');
  return {
    faces: (await salon.request('GET', '/satisfaction')).json,
    draw: await send(admin, 'POST', '/operator/draws/2027-01/recompute'),
    answers: (await db.select().from(answers).orderBy(answers.id)).map(({ comment, ...kept }) => kept),
  };
}

// A customer who has used every feature.
beforeAll(async () => {
  for (const code of ['S01', 'S02']) await makeStore(salon.deps, code);
  await send(leaver, 'PATCH', '/me', {
    ...{ nickname: traces.nickname, pushToken: traces.pushToken, reminderOn: true },
    ...{ stationName: traces.station, stationLat: 35.6, stationLon: 139.7 },
    ...{ gender: 'female', ageBand: '30s', preferredStyle: 'short' },
  });
  await send(admin, 'PUT', '/operator/draws/2027-01', {
    details: 'All win',
    prizes: [{ name: 'Comb', count: 5 }],
  });
  traces.ownTicket = await visit(leaver, 'S01-20270130-1');
  traces.childTicket = await visit(leaver, 'S01-20270130-2', { forChild: true, childAgeBand: 'child' });
  for (const [at, other] of others.entries()) await visit(other, `S01-20270130-${10 + at}`);
  await salon.request('POST', '/tickets', {
    token: await leaver.renew(),
    body: { barcode: 'refused', forChild: false },
  });

  salon.clock.advance(3 * DAY_MS);
  await send(admin, 'POST', '/operator/draws/2027-01/run');
  salon.clock.set('2027-02-03T11:00:00+09:00');
  for (const job of ['announce-draws', 'push']) await salon.runJob(job);
  await visit(leaver, 'S01-20270203-1');
  const { months } = await send(leaver, 'GET', '/stamps');
  traces.voucher = months.find(({ month }: { month: string }) => month === '2027-01').voucher.code;
  await send(admin, 'POST', `/operator/vouchers/${traces.voucher}/redeem`);

  const { deviceKey } = await send(admin, 'POST', '/operator/stores/S02/devices', { name: 'Counter' });
  const served = await send(leaver, 'POST', '/stores/S02/check-ins', { partySize: 1 });
  for (const step of ['start', 'finish'])
    await send(deviceKey, 'POST', `/counter/tickets/${served.numbers[0]}/${step}`);
  traces.servedCheckIn = served.id;
  const arriveAt = iso(salon.clock.now() + DAY_MS);
  traces.booking = (await send(leaver, 'POST', '/stores/S02/check-ins', { partySize: 1, arriveAt })).id;
  await send(leaver, 'DELETE', `/check-ins/${traces.booking}`);
  await send(leaver, 'POST', '/stores/S02/messages', { text: traces.message });
  const browser = service.subscribe('unused');
  traces.browser = browser.subscription.endpoint;
  traces.liveCheckIn = (await send(leaver, 'POST', '/stores/S02/check-ins', { partySize: 2 })).id;

  await salon.runJob('push');
  await send(leaver, 'PUT', '/me/push-subscription', browser.subscription);
  const words = { title: 'Later', body: 'Not sent yet' };
  await enqueuePush(db, {
    userId: leaver.userId,
    wording: { en: words, ja: words },
    sendAt: salon.clock.now() + DAY_MS,
  });
  await salon.request('POST', '/auth/code', { body: { email: leaver.email } });
  traces.authId = (await send(leaver, 'GET', '/me')).authId;
});

test("the download holds the customer's records from every feature, and nobody else's", async () => {
  const data = await leaver.call(exportMe);
  expect(data).toMatchObject({
    profile: { email: leaver.email, nickname: traces.nickname },
    tickets: { length: 4 },
    answers: { length: 3 },
    stamps: { length: 2 },
    checkIns: { length: 2 },
  });
  const text = JSON.stringify(data);
  for (const own of [traces.comment, traces.voucher, traces.message, traces.browser])
    expect(text).toContain(own);
  const [user] = await db.select().from(users).where(eq(users.id, leaver.userId));
  for (const foreign of ['Fine', user?.respondentKey, user?.personKey, ...others.map(({ userId }) => userId)])
    expect(text).not.toContain(foreign);
});

test('after deletion no table holds a trace of the customer, and faces and draws are as they were', async () => {
  const before = await sharedResults();
  expect(before.faces.stores).toContainEqual(
    expect.objectContaining({ storeCode: 'S01', face: 'big_smile' }),
  );
  const held = await tracesByTable();
  expect(new Set(Object.values(held).flat())).toEqual(new Set(Object.keys(traces)));
  expect(Object.keys(held)).toEqual(
    expect.arrayContaining([
      ...[
        'users',
        'challenges',
        'identity_accounts',
        'identity_sessions',
        'sessions',
        'idempotency_keys',
        'demo_inbox',
      ],
      ...['tickets', 'answers', 'draw_entries', 'vouchers', 'line_tickets', 'push_outbox'],
    ]),
  );

  // It stands for the staff's own mailbox, which is beyond our reach.
  await emptyInbox(db, admin.email);
  await send(leaver, 'DELETE', '/me');

  expect(await tracesByTable()).toEqual({});
  expect(await sharedResults()).toEqual(before);
  expect((await salon.request('GET', '/waits')).json.waits).toMatchObject([{ storeCode: 'S02', waiting: 0 }]);

  const scan = { barcode: 'S01-20270203-1', forChild: false };
  for (const [method, path, body] of [
    ['GET', '/me'],
    ['PATCH', '/me', {}],
    ['DELETE', '/me'],
    ['POST', '/tickets', scan],
  ] as const)
    expect((await salon.request(method, path, { token: leaver.token, body })).status).toBe(401);
  await expect(leaver.renew()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await tracesByTable()).toEqual({});

  const { token } = await signIn(salon, leaver.email);
  expect((await salon.request('GET', '/stamps', { token })).text).not.toContain('2027-01');
  expect((await salon.request('POST', '/tickets', { token, body: scan })).json.error.code).toBe(
    'ticket_already_used',
  );
});
