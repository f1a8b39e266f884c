import { issueTicket } from '@salon/contract/counter';
import { pairDevice } from '@salon/contract/devices';
import { deleteMe, exportMe, getMe, updateMe } from '@salon/contract/me';
import { getStamps } from '@salon/contract/stamps';
import { answerSurvey, correctTicket, listTickets, scanTicket } from '@salon/contract/tickets';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { signIn, signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { answer, freshBarcode, outcomeOf, scan } from '../../testing/visits.ts';
import { answers } from '../surveys/schema.ts';
import { recordStartedCut, withdrawStartedCut } from './record-visit.ts';
import { tickets } from './schema.ts';
import { restoreTickets, withdrawTickets } from './withdraw.ts';

const salon = await salonForFile({ now: '2027-01-05T08:30:00+09:00' });
const { clock, deps } = salon;
const store = await makeStore(deps, 'S01');
await makeStore(deps, 'NY1', { timeZone: 'America/New_York' });
await makeStore(deps, 'GONE', { active: false });

const statesOf = async (customer) => (await customer.call(listTickets)).tickets.map(({ state }) => state);

describe('a scan', () => {
  test.each([
    ['S01-20270105-1', 'ok'],
    ['S01-20270104-1', 'ticket_wrong_day'],
    ['S01-20270106-1', 'ticket_wrong_day'],
    ['NY1-20270104-1', 'ok'],
    ['NY1-20270105-1', 'ticket_wrong_day'],
    ['S01-20270230-1', 'barcode_invalid'],
    ['NOPE-20270230-1', 'barcode_invalid'],
    ['', 'barcode_invalid'],
    ['NOPE-20270104-1', 'store_unknown'],
    ['GONE-20270105-1', 'store_unknown'],
  ])('of %j at 08:30 on 5 January in Tokyo is %s', async (barcode, outcome) => {
    expect(await outcomeOf(scan(await signIn(salon), barcode))).toBe(outcome);
  });

  test('needs an account before anything else', async () => {
    expect((await salon.request('POST', '/tickets', { body: { barcode: 7 } })).status).toBe(401);
  });

  test('knows every spelling of a used barcode, whoever used it', async () => {
    const [first, second] = [await signIn(salon), await signIn(salon)];
    expect(await scan(first, 'S01-20270105-007')).toMatchObject({
      state: 'waiting',
      barcode: 'S01-20270105-7',
    });
    expect(await outcomeOf(scan(first, ' s01-20270105-7'))).toBe('ticket_already_used');
    expect(await outcomeOf(scan(second, `${salon.url}/t/S01-20270105-7`))).toBe('ticket_already_used');
  });

  test('repeated under its key gets the first success, also on a later day; under a new key it is used', async () => {
    const customer = await signIn(salon);
    const body = { barcode: freshBarcode(salon) };
    const first = await customer.call(scanTicket, { body, idempotencyKey: 'one' });
    expect(await outcomeOf(customer.call(scanTicket, { body, idempotencyKey: 'two' }))).toBe(
      'ticket_already_used',
    );
    const other = { body: { barcode: freshBarcode(salon) }, idempotencyKey: 'one' };
    expect(await outcomeOf(customer.call(scanTicket, other))).toBe('invalid_request');
    clock.set('2027-01-06T00:10:00+09:00');
    expect(await customer.call(scanTicket, { body, idempotencyKey: 'one' })).toEqual(first);
    expect(await statesOf(customer)).toHaveLength(1);
  });

  test("is capped at 3 in the chain's day, and a refused one uses nothing up", async () => {
    clock.set('2027-01-06T23:58:00+09:00');
    const customer = await signIn(salon);
    const used = freshBarcode(salon);
    for (const barcode of [used, freshBarcode(salon), 'NY1-20270106-2']) await scan(customer, barcode);
    expect(await outcomeOf(scan(customer, used))).toBe('ticket_already_used');
    const fourth = { body: { barcode: 'NY1-20270106-3' }, idempotencyKey: 'fourth' };
    expect(await outcomeOf(customer.call(scanTicket, fourth))).toBe('daily_limit_reached');
    clock.advance(2 * MINUTE_MS);
    expect(await outcomeOf(customer.call(scanTicket, fourth))).toBe('ok');
  });

  test('gets 429 after 10 refusals in 10 minutes, but a repeated success still comes back', async () => {
    const customer = await signIn(salon);
    const kept = { body: { barcode: freshBarcode(salon) }, idempotencyKey: 'kept' };
    await customer.call(scanTicket, kept);
    for (let guess = 0; guess < 10; guess++)
      expect(await outcomeOf(scan(customer, 'guess'))).toBe('barcode_invalid');
    const barcode = freshBarcode(salon);
    expect(await outcomeOf(scan(customer, barcode))).toBe('rate_limited');
    expect(await outcomeOf(customer.call(scanTicket, kept))).toBe('ok');
    clock.advance(10 * MINUTE_MS);
    expect(await outcomeOf(scan(customer, barcode))).toBe('ok');
  });

  test('counts refusals in any 10 minutes, not only in those after the first', async () => {
    const customer = await signIn(salon);
    for (const [refusals, thenMinutes] of [
      [1, 9],
      [5, 2],
      [5, 0],
    ]) {
      for (let guess = 0; guess < refusals; guess++)
        expect(await outcomeOf(scan(customer, 'guess'))).toBe('barcode_invalid');
      clock.advance(thenMinutes * MINUTE_MS);
    }
    expect(await outcomeOf(scan(customer, freshBarcode(salon)))).toBe('rate_limited');
    clock.advance(8 * MINUTE_MS);
    expect(await outcomeOf(scan(customer, freshBarcode(salon)))).toBe('ok');
  });

  test('at a store with a ticket machine takes only what the machine issued', async () => {
    await makeStore(deps, 'K01');
    const [admin, customer] = [await signInAdmin(salon), await signIn(salon)];
    const patternOnly = await scan(customer, freshBarcode(salon, 'K01'));
    const { deviceKey } = await admin.call(pairDevice, {
      params: { code: 'K01' },
      body: { name: 'Door', kind: 'kiosk' },
    });
    expect(await outcomeOf(scan(customer, 'K01-20270101-5'))).toBe('ticket_wrong_day');
    expect(await outcomeOf(scan(customer, patternOnly.barcode))).toBe('ticket_not_issued');
    const { id } = await scan(customer, (await salon.as(deviceKey)(issueTicket)).barcode);
    expect(await deps.db.select().from(tickets).where(eq(tickets.id, id))).toMatchObject([{ issued: true }]);
  });

  test("moves the last cut, unless it is a child's, who needs a child's age band", async () => {
    const customer = await signIn(salon);
    const forChild = (childAgeBand?) =>
      customer.call(scanTicket, { body: { barcode: freshBarcode(salon), forChild: true, childAgeBand } });
    expect(await outcomeOf(forChild())).toBe('invalid_request');
    expect(await outcomeOf(forChild('30s'))).toBe('invalid_request');
    await forChild('child');
    expect((await customer.call(getMe)).lastCutAt).toBeNull();
    await scan(customer, freshBarcode(salon));
    expect((await customer.call(getMe)).lastCutAt).toBe(iso(clock.now()));
  });
});

test('a started cut is a ticket under the same cap, and an undo puts everything back', async () => {
  const customer = await signIn(salon);
  const lastCutAt = '2026-12-01T00:00:00.000Z';
  await customer.call(updateMe, { body: { lastCutAt } });
  const cut = () => ({
    userId: customer.userId,
    storeId: store.id,
    barcode: freshBarcode(salon),
    childAgeBand: null,
  });
  const start = (visit) => deps.database.transaction((tx) => recordStartedCut(tx, deps, visit, clock.now()));

  const first = cut();
  expect(await start(first)).toBe(true);
  expect(await outcomeOf(scan(customer, first.barcode))).toBe('ticket_already_used');
  await deps.database.transaction((tx) => withdrawStartedCut(tx, deps, first));
  expect(await statesOf(customer)).toEqual([]);
  expect((await customer.call(getMe)).lastCutAt).toBe(lastCutAt);

  await scan(customer, first.barcode);
  expect([await start(first), await start(cut()), await start(cut()), await start(cut())]).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

describe('a survey', () => {
  test('opens at 60 minutes and expires at 168 hours, whether or not the job has run', async () => {
    const customer = await signIn(salon);
    const [early, late] = [
      await scan(customer, freshBarcode(salon)),
      await scan(customer, freshBarcode(salon)),
    ];
    clock.advance(HOUR_MS - 1);
    expect(await outcomeOf(answer(customer, early))).toBe('survey_not_open');
    clock.advance(1);
    expect(await statesOf(customer)).toEqual(['open', 'open']);

    clock.advance(167 * HOUR_MS - 1);
    await salon.runJob('expire-tickets');
    expect(await outcomeOf(answer(customer, early))).toBe('ok');
    clock.advance(1);
    expect(await outcomeOf(answer(customer, late))).toBe('ticket_expired');
    expect(await outcomeOf(answer(customer, early))).toBe('already_answered');

    await salon.runJob('expire-tickets');
    expect((await statesOf(customer)).sort()).toEqual(['answered', 'expired']);
    const recorded = await deps.db.select().from(tickets).where(eq(tickets.userId, customer.userId));
    expect(Object.fromEntries(recorded.map(({ id, expiredAt }) => [id, expiredAt]))).toEqual({
      [early.id]: null,
      [late.id]: clock.now(),
    });
  });

  test("refuses bad scores, a long comment and another customer's ticket, and stays open", async () => {
    const [customer, stranger] = [await signIn(salon), await signIn(salon)];
    const { id } = await scan(customer, freshBarcode(salon));
    clock.advance(HOUR_MS);
    const send = (body) => outcomeOf(customer.call(answerSurvey, { params: { id }, body }));
    for (const scores of [
      [5, 5, 5, 5],
      [5, 5, 5, 5, 5, 5],
      [0, 1, 1, 1, 1],
      [6, 1, 1, 1, 1],
      [1.5, 1, 1, 1, 1],
      '55555',
      null,
    ])
      expect(await send({ scores })).toBe('invalid_request');
    const scores = [1, 2, 3, 4, 5];
    expect(await send({ scores, comment: 'a'.repeat(1_001) })).toBe('invalid_request');
    expect(await outcomeOf(answer(stranger, { id }))).toBe('not_found');
    expect(await outcomeOf(answer(customer, { id: 'not-an-id' }))).toBe('not_found');
    expect(await send({ scores, comment: '👨‍👩‍👧‍👦'.repeat(1_000) })).toBe('ok');
  });

  test("records the bands of that moment, and a child's takes none of the parent's", async () => {
    const customer = await signIn(salon);
    const own = await scan(customer, freshBarcode(salon));
    const child = await customer.call(scanTicket, {
      body: { barcode: freshBarcode(salon), forChild: true, childAgeBand: '10s' },
    });
    clock.advance(HOUR_MS);
    await customer.call(updateMe, { body: { gender: 'female', ageBand: '40s', preferredStyle: 'long' } });
    await answer(customer, own, [5, 4, 3, 2, 1]);
    clock.advance(DAY_MS);
    await answer(customer, child);
    await customer.call(updateMe, { body: { gender: 'other', ageBand: '50s', preferredStyle: 'buzz' } });
    expect((await customer.call(exportMe)).answers).toMatchObject([
      { storeCode: 'S01', scores: [5, 4, 3, 2, 1], gender: 'female', ageBand: '40s', style: 'long' },
      { storeCode: 'S01', gender: null, ageBand: '10s', style: null },
    ]);
  });

  test('stamps the month of the answer, once, though its reply is lost', async () => {
    clock.set('2027-01-31T23:00:00+09:00');
    const customer = await signIn(salon);
    const { id } = await scan(customer, freshBarcode(salon));
    clock.advance(HOUR_MS);
    const request = { params: { id }, body: { scores: [3, 3, 3, 3, 3] }, idempotencyKey: 'lost' };
    const first = await customer.call(answerSurvey, request);
    expect(await customer.call(answerSurvey, request)).toEqual(first);
    expect((await customer.call(getStamps)).months).toMatchObject([
      { month: '2027-02', stamps: 1, outcome: 'pending' },
    ]);
  });
});

test('after a deletion the answer stays without its comment, and the barcode stays used', async () => {
  const quiet = await makeStore(deps, 'Q01');
  const customer = await signIn(salon);
  await customer.call(updateMe, { body: { ageBand: '20s' } });
  const { id, barcode } = await scan(customer, freshBarcode(salon, 'Q01'));
  clock.advance(HOUR_MS);
  await customer.call(answerSurvey, {
    params: { id },
    body: { scores: [2, 2, 2, 2, 3], comment: 'I am Aoi' },
  });
  const kept = () => deps.db.select().from(answers).where(eq(answers.storeId, quiet.id));
  const [before] = await kept();
  expect(before).toMatchObject({ day: '2027-02-01', scoreTotal: 11, ageBand: '20s', comment: 'I am Aoi' });

  await customer.call(deleteMe);
  expect(await kept()).toEqual([{ ...before, comment: null }]);
  expect(await deps.db.$count(tickets, eq(tickets.id, id))).toBe(0);
  expect(await outcomeOf(scan(await signIn(salon), barcode))).toBe('ticket_already_used');
});

const habitsOf = async ({ call }) => {
  const { lastCutAt, lastVisitedStore } = await call(getMe);
  return [lastCutAt, lastVisitedStore];
};

test('whose cut it was can be corrected until the answer, and the last cut follows', async () => {
  const customer = await signIn(salon);
  const earlier = iso(clock.now() - 20 * DAY_MS);
  await customer.call(updateMe, { body: { lastCutAt: earlier } });
  const { id, scannedAt } = await scan(customer, freshBarcode(salon));
  const correct = (body, who = customer) => who.call(correctTicket, { params: { id }, body });

  expect(await outcomeOf(correct({ forChild: true }))).toBe('invalid_request');
  expect(await outcomeOf(correct({ forChild: false }, await signIn(salon)))).toBe('not_found');
  expect(await correct({ forChild: true, childAgeBand: '10s' })).toMatchObject({ id, forChild: true });
  expect(await habitsOf(customer)).toEqual([earlier, 'S01']);
  clock.advance(HOUR_MS);
  expect(await correct({ forChild: false })).toMatchObject({ childAgeBand: null, state: 'open' });
  expect(await habitsOf(customer)).toEqual([scannedAt, 'S01']);
  await answer(customer, { id });
  expect(await outcomeOf(correct({ forChild: true, childAgeBand: 'child' }))).toBe('already_answered');
});

test('a withdrawn ticket earns nothing and frees the cap, and comes back with its place', async () => {
  const customer = await signIn(salon);
  const [stamped, first] = [
    await scan(customer, freshBarcode(salon, 'Q01')),
    await scan(customer, freshBarcode(salon)),
  ];
  clock.advance(HOUR_MS);
  await answer(customer, stamped);
  const second = await scan(customer, freshBarcode(salon));
  const barcodes = [stamped, first, second].map(({ barcode }) => barcode);
  await deps.database.transaction((tx) => withdrawTickets(tx, deps, barcodes));
  expect(await statesOf(customer)).toEqual(['answered']);
  expect(await outcomeOf(answer(customer, first))).toBe('ticket_not_served');
  expect(await habitsOf(customer)).toEqual([stamped.scannedAt, 'Q01']);

  await deps.database.transaction((tx) => restoreTickets(tx, deps, [first.barcode]));
  expect(await outcomeOf(answer(customer, first))).toBe('ok');
  await scan(customer, freshBarcode(salon));
  await deps.database.transaction((tx) => restoreTickets(tx, deps, [second.barcode]));
  expect(await statesOf(customer)).toHaveLength(3);
});

test('a cut that is heard of late is timed from its tap, and does not displace a later one', async () => {
  const customer = await signIn(salon);
  const { scannedAt } = await scan(customer, freshBarcode(salon, 'Q01'));
  const visit = {
    userId: customer.userId,
    storeId: store.id,
    barcode: freshBarcode(salon),
    childAgeBand: null,
  };
  await deps.database.transaction((tx) => recordStartedCut(tx, deps, visit, clock.now() - 72 * MINUTE_MS));
  expect(await statesOf(customer)).toEqual(['waiting', 'open']);
  expect(await habitsOf(customer)).toEqual([scannedAt, 'Q01']);
});

test("an issued ticket scans past midnight while its line's day lasts, and only while its place stands", async () => {
  await makeStore(deps, 'LATE');
  const admin = await signInAdmin(salon);
  const { deviceKey: token } = await admin.call(pairDevice, {
    params: { code: 'LATE' },
    body: { name: 'Front' },
  });
  clock.set('2027-02-10T23:50:00+09:00');
  const issue = () => salon.as(token)(issueTicket, {});
  const [scanned, removed, forgotten] = [await issue(), await issue(), await issue()];
  const tap = async (method: string, { number }) =>
    expect((await salon.request(method, `/counter/tickets/${number}/remove`, { token })).status).toBeLessThan(
      300,
    );

  clock.set('2027-02-11T00:10:00+09:00');
  const customer = await signIn(salon);
  await scan(customer, scanned.barcode);
  for (const place of [scanned, removed]) await tap('POST', place);
  expect(await outcomeOf(scan(customer, removed.barcode))).toBe('ticket_not_served');
  expect(await statesOf(customer)).toEqual([]);
  await tap('DELETE', scanned);
  expect(await statesOf(customer)).toEqual(['waiting']);

  clock.set('2027-02-11T04:00:00+09:00');
  expect(await outcomeOf(scan(customer, forgotten.barcode))).toBe('ticket_wrong_day');
});
