import { requestCode } from '@salon/contract/auth';
import { takeCounterStep } from '@salon/contract/counter';
import { getInbox } from '@salon/contract/demo';
import { pairDevice } from '@salon/contract/devices';
import { deleteMe } from '@salon/contract/me';
import { createCheckIn } from '@salon/contract/queue';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import type { Tx } from '../../db/database.ts';
import { lockUntilCommit, rows } from '../../db/raw.ts';
import { demoInbox } from '../../demo/schema.ts';
import { salonForFile, startSalon } from '../../testing/salon.ts';
import { signIn, signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { earnStamps, outcomeOf } from '../../testing/visits.ts';
import { freezeEntries } from '../draws/entries.ts';
import { lockLine } from '../line/load-line.ts';
import { makeAdmin, removeRole } from '../operators/roles.ts';
import { operators } from '../operators/schema.ts';
import { sendDuePushes } from '../push/sender.ts';
import { sendDueReminders } from '../reminders/send-reminders.ts';
import { challenges, users } from './schema.ts';

const one = await salonForFile();
const two = await startSalon({ beside: one });
afterAll(two.stop);

async function atOnce(times: number, path: string, body: object) {
  const sent = Array.from({ length: times }, (_, at) => (at % 2 ? one : two).request('POST', path, { body }));
  return (await Promise.all(sent)).map(({ status }) => status).sort();
}

async function challenge(email: string) {
  const { challengeId } = await one.call(requestCode, { body: { email } });
  return { challengeId, code: (await one.call(getInbox, { query: { to: email } })).messages[0]?.code };
}

test('20 requests at once get 5 codes', async () => {
  expect(await atOnce(20, '/auth/code', { email: 'rush@example.com' })).toEqual([
    ...Array(5).fill(200),
    ...Array(15).fill(429),
  ]);
});

test('20 guesses at once get 5 tries', async () => {
  const body = await challenge('guessed@example.com');
  await atOnce(20, '/auth/verify', { ...body, code: 'wrong' });
  expect(
    await one.deps.db.select().from(challenges).where(eq(challenges.id, body.challengeId)),
  ).toMatchObject([{ guesses: 5 }]);
  expect(await atOnce(1, '/auth/verify', body)).toEqual([401]);
});

test('a code sent five times at once works once', async () => {
  expect(await atOnce(5, '/auth/verify', await challenge('twice@example.com'))).toEqual([
    200, 401, 401, 401, 401,
  ]);
});

test("a deleted account's token is refused by a process that had verified it", async () => {
  const { token, call } = await signIn(one);
  // A customer gets 403 here, and the route itself never looks at their row.
  const status = async () => (await two.request('GET', '/operator/me', { token })).status;
  expect(await status()).toBe(403);
  await call(deleteMe);
  await expect.poll(status, { timeout: 10_000 }).toBe(401);
});

test("a sign-out ends an operator's token at once, also on a process that had verified it", async () => {
  const { token, refreshToken, email } = await signInAdmin(one);
  const status = async () => (await two.request('GET', '/operator/me', { token })).status;
  expect(await status()).toBe(200);
  await one.request('POST', '/auth/sign-out', { body: { refreshToken } });
  expect(await status()).toBe(401);
  await one.deps.db.delete(operators).where(eq(operators.email, email));
});

test('admins who are all removed at once leave one, and the rest are refused by both processes', async () => {
  const admins = await Promise.all(Array.from({ length: 8 }, () => signInAdmin(one)));
  const { db } = one.deps;
  for (let round = 0; round < 5; round++) {
    for (const { email } of admins) await makeAdmin(one.deps, email);
    const all = await db.select().from(operators);
    await Promise.allSettled(
      all.map(({ id }, at) => removeRole((at % 2 ? one : two).deps, { actor: all[at] }, id, 'keep')),
    );
    expect(await db.$count(operators)).toBe(1);
  }
  const again = await Promise.all(admins.map(({ email }) => signIn(one, email)));
  for (const server of [one, two]) {
    const replies = await Promise.all(
      again.map(({ token }) => server.request('GET', '/operator/me', { token })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(403)]);
  }
});

test('two processes that send at once deliver each reminder once', async () => {
  const { db } = one.deps;
  const due = { remindAt: one.clock.now(), reminderDueOn: '2027-01-05' };
  await db
    .insert(users)
    .values(
      Array.from({ length: 400 }, (_, at) => ({ authId: `${at}`, email: `${at}`, mailbox: `${at}`, ...due })),
    );
  for (const send of [sendDueReminders, sendDuePushes])
    await Promise.all([one, two, one, two].map(({ deps }) => send(deps)));
  const pushed = await db.select().from(demoInbox).where(eq(demoInbox.channel, 'push'));
  expect([pushed.length, new Set(pushed.map(({ recipient }) => recipient)).size]).toEqual([400, 400]);
});

/** Holds a lock until each request in turn is waiting, and then lets them all go. */
async function behind(lock: (tx: Tx) => Promise<unknown>, ...requests: (() => Promise<unknown>)[]) {
  const { database, db } = one.deps;
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const outcomes: Promise<string>[] = [];
  await database.transaction(async (tx) => {
    await lock(tx);
    for (const request of requests) {
      outcomes.push(outcomeOf(request()));
      await expect.poll(() => rows(db, waiting), { timeout: 20_000 }).toHaveLength(outcomes.length);
    }
    // The lock's holder may go on to any customer. One that a waiting request holds would be a deadlock.
    await tx.execute(sql`select from users for update nowait`);
  });
  return Promise.all(outcomes);
}

test('a deletion that crosses its cut, its check-in or its draw deadlocks with none', async () => {
  await makeStore(one.deps, 'S01');
  const [entrant, inLine, joining] = [await signIn(one), await signIn(one), await signIn(one)];
  await earnStamps(one, [entrant]);
  const draw = (tx: Tx) => freezeEntries(tx, '2027-01');
  expect(await behind(draw, () => entrant.call(deleteMe))).toEqual(['ok']);

  const admin = await signInAdmin(one);
  const { deviceKey } = await admin.call(pairDevice, { params: { code: 'S01' }, body: { name: 'Front' } });
  const join = { params: { code: 'S01' }, body: { partySize: 1 } };
  for (const customer of [inLine, joining]) await customer.call(createCheckIn, join);
  const line = (tx: Tx) => lockLine(tx, 'S01', one.clock.now());
  const start = () => two.as(deviceKey)(takeCounterStep, { params: { number: '1', step: 'start' } });
  expect(await behind(line, start, () => inLine.call(deleteMe))).toEqual(['ok', 'ok']);
  const joinAgain = () => joining.call(createCheckIn, { ...join, idempotencyKey: 'again' });
  expect(await behind(line, () => joining.call(deleteMe), joinAgain)).toEqual(['ok', 'unauthenticated']);
});

test("a deadlock's victim runs again", async () => {
  let started = 0;
  const crossing = (first: string, second: string) =>
    one.deps.database.transaction(async (tx) => {
      await lockUntilCommit(tx, first);
      started++;
      await expect.poll(() => started, { timeout: 20_000 }).toBeGreaterThan(1);
      await lockUntilCommit(tx, second);
    });
  await Promise.all([crossing('a', 'b'), crossing('b', 'a')]);
  expect(started).toBe(3);
});
