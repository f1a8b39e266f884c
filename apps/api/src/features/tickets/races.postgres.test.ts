import { runDraw, setDrawTerms } from '@salon/contract/draws';
import { getStamps } from '@salon/contract/stamps';
import { listTickets, scanTicket } from '@salon/contract/tickets';
import { redeemVoucher } from '@salon/contract/vouchers';
import { HOUR_MS } from '@salon/domain/time/duration';
import { eq, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { rows } from '../../db/raw.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn, signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { answer, earnStamps, freshBarcode, outcomeOf, scan } from '../../testing/visits.ts';
import { holdDraw } from '../draws/hold-draw.ts';
import { drawEntries, draws, drawWinners, vouchers } from '../draws/schema.ts';
import { pushBroadcasts } from '../push/schema.ts';
import { answers } from '../surveys/schema.ts';
import { tickets } from './schema.ts';

const salon = await salonForFile();
const { db } = salon.deps;
await makeStore(salon.deps, 'S01');
const admin = await signInAdmin(salon);
await admin.call(setDrawTerms, {
  params: { month: '2027-01' },
  body: { details: '', prizes: [{ name: 'Comb', count: 1 }] },
});

// Each write dawdles before it commits, so that requests are sure to overlap.
await db.execute(
  sql`create function dawdle() returns trigger language plpgsql as 'begin perform pg_sleep(0.1); return null; end'`,
);
for (const table of [tickets, draws, vouchers])
  await db.execute(
    sql`create trigger dawdle after insert or update on ${table} for each row execute function dawdle()`,
  );

const times = <T>(count: number, make: () => T) => Array.from({ length: count }, make);
const tally = async (calls: Promise<unknown>[]) => {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(calls.map(outcomeOf))) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
};

test('20 simultaneous scans by one account leave 3 tickets', async () => {
  const customer = await signIn(salon);
  const outcomes = await tally(times(20, () => scan(customer, freshBarcode(salon))));
  expect(outcomes).toEqual({ ok: 3, daily_limit_reached: 10, rate_limited: 7 });
  expect((await customer.call(listTickets)).tickets).toHaveLength(3);
});

test('one barcode scanned by 20 accounts at once leaves 1 ticket', async () => {
  const customers = await Promise.all(times(20, () => signIn(salon)));
  const barcode = freshBarcode(salon);
  expect(await tally(customers.map((customer) => scan(customer, barcode)))).toEqual({
    ok: 1,
    ticket_already_used: 19,
  });
  expect(await db.$count(tickets, eq(tickets.barcode, barcode))).toBe(1);
});

test('a repeat gets the first success while the first is still running', async () => {
  const customer = await signIn(salon);
  const request = { body: { barcode: freshBarcode(salon) }, idempotencyKey: 'same' };
  const replies = await Promise.all(times(20, () => customer.call(scanTicket, request)));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
});

const entrant = await signIn(salon);

test('20 simultaneous answers leave 1 answer and 1 stamp', async () => {
  const ticket = await scan(entrant, freshBarcode(salon));
  salon.clock.advance(HOUR_MS);
  await entrant.renew();
  expect(await tally(times(20, () => answer(entrant, ticket)))).toEqual({ ok: 1, already_answered: 19 });
  expect(await db.$count(answers)).toBe(1);
  expect((await entrant.call(getStamps)).months).toMatchObject([{ stamps: 1 }]);
});

test('5 simultaneous runs leave 1 draw', async () => {
  salon.clock.set('2027-02-01T12:00:00+09:00');
  await admin.renew();
  expect(await tally(times(5, () => admin.call(runDraw, { params: { month: '2027-01' } })))).toEqual({
    ok: 5,
  });
  for (const table of [draws, drawWinners, vouchers, pushBroadcasts]) expect(await db.$count(table)).toBe(1);
});

test('a voucher shown at 5 desks at once is redeemed once', async () => {
  await earnStamps(salon, [entrant]);
  const code = String((await entrant.call(getStamps)).months[1]?.voucher?.code);
  await admin.renew();
  expect(await tally(times(5, () => admin.call(redeemVoucher, { params: { code } })))).toEqual({
    ok: 1,
    voucher_already_redeemed: 4,
  });
});

test("an answer from a month's last instant never joins a draw that has begun", async () => {
  const late = await signIn(salon);
  salon.clock.set('2027-02-28T22:00:00+09:00');
  const ticket = await scan(late, freshBarcode(salon));
  salon.clock.set('2027-02-28T23:59:59.999+09:00');

  // Another server, whose clock is a moment ahead, is holding the draw.
  const { answering, entries } = await salon.deps.database.transaction(async (tx) => {
    const { draw } = await holdDraw(tx, '2027-02', salon.clock.now() + 1);
    const answering = answer(late, ticket);
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
    await vi.waitFor(async () => expect(await rows(db, waiting)).toHaveLength(1), { timeout: 20_000 });
    return { answering, entries: draw.entries };
  });
  expect(await answering).toMatchObject({ month: '2027-03' });
  expect(await db.$count(drawEntries, eq(drawEntries.month, '2027-02'))).toBe(entries);
});
