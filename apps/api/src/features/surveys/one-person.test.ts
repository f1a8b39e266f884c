import { listDraws, recomputeDraw, runDraw, setDrawTerms } from '@salon/contract/draws';
import { deleteMe, exportMe } from '@salon/contract/me';
import { getSatisfaction } from '@salon/contract/satisfaction';
import { getSurveyTrend } from '@salon/contract/survey-reports';
import { DAY_MS, HOUR_MS } from '@salon/domain/time/duration';
import { expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { type SignedIn, signIn, signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { answer, freshBarcode, outcomeOf, scan } from '../../testing/visits.ts';
import { vouchers } from '../draws/schema.ts';

// One chain lives through these months in order.
const salon = await salonForFile();
const { clock, deps } = salon;
const admin = await signInAdmin(salon, 'boss@example.com');
const [BEST, WORST] = [Array(5).fill(5), Array(5).fill(1)];

const strangers = (count: number) => Promise.all(Array.from({ length: count }, () => signIn(salon)));
const accountsAt = (...emails: string[]) => Promise.all(emails.map((email) => signIn(salon, email)));
const tagged = (name: string, count: number) =>
  accountsAt(...Array.from({ length: count }, (_, index) => `${name}+${index}@example.com`));

/** One after another, each on a day of its own. */
async function visit(storeCode: string, customers: SignedIn[], scores = BEST) {
  for (const customer of customers) {
    const ticket = await scan(customer, freshBarcode(salon, storeCode));
    clock.advance(HOUR_MS);
    await answer(customer, ticket, scores);
    clock.advance(DAY_MS - HOUR_MS);
  }
}

async function shownOf(code: string) {
  clock.advance(7 * DAY_MS);
  for (const job of ['faces', 'survey-periods']) await salon.runJob(job);
  const { face } = (await salon.call(getSatisfaction, { query: {} })).stores.find(
    ({ storeCode }) => storeCode === code,
  );
  const { periods } = await admin.call(getSurveyTrend, { params: { code } });
  return { face, answers: periods.reduce((sum, { answers }) => sum + answers, 0) };
}

test("a mailbox's accounts share one daily cap, also when they scan at once", async () => {
  await makeStore(deps, 'CAP');
  const accounts = await accountsAt(
    'k.e.i@gmail.com',
    'kei+1@gmail.com',
    'kei@googlemail.com',
    'ke.i+2@gmail.com',
  );
  const outcomes = await Promise.all(
    accounts.map((each) => outcomeOf(scan(each, freshBarcode(salon, 'CAP')))),
  );
  expect(outcomes.sort()).toEqual(['daily_limit_reached', 'ok', 'ok', 'ok']);
  expect(new Set(accounts.map(({ userId }) => userId)).size).toBe(4);
});

test('they have one entry, which outlives the deletion of any but the last, and win one prize at most', async () => {
  await makeStore(deps, 'DRAW');
  const [first, ...others] = await tagged('eager', 4);
  await visit('DRAW', [first, ...others, ...(await strangers(2))]);
  const params = { month: '2027-01' };
  const entries = async () =>
    (await admin.call(listDraws)).draws.find(({ month }) => month === '2027-01')?.entries;
  expect(await entries()).toBe(3);
  await first.call(deleteMe);
  expect(await entries()).toBe(3);
  expect((await others[0].call(exportMe)).answers).toHaveLength(1);

  clock.set('2027-02-01T11:00:00+09:00');
  await admin.call(setDrawTerms, { params, body: { details: '', prizes: [{ name: 'Comb', count: 10 }] } });
  expect(await admin.call(runDraw, { params })).toMatchObject({ entries: 3, winners: 3 });
  const winners = (await deps.db.select().from(vouchers)).map(({ userId }) => userId);
  expect(others.filter(({ userId }) => winners.includes(userId))).toHaveLength(1);
  for (const account of others) await account.call(deleteMe);
  expect(await admin.call(recomputeDraw, { params })).toMatchObject({ matches: true, entries: 3 });
});

test('they are one person towards the floor of 5, and an operator is none', async () => {
  await makeStore(deps, 'QUIET');
  await visit('QUIET', [...(await tagged('loud', 3)), ...(await accountsAt('boss+me@example.com')), admin]);
  await visit('QUIET', await strangers(3));
  expect(await shownOf('QUIET')).toEqual({ face: null, answers: 0 });
  await visit('QUIET', await strangers(1));
  expect(await shownOf('QUIET')).toEqual({ face: 'big_smile', answers: 9 });
});

test("3 of a person's answers at a store count in a month, and every one earns its stamp", async () => {
  await makeStore(deps, 'GOOD');
  clock.set('2027-03-01T11:00:00+09:00');
  const grumblers = await tagged('grumbler', 2);
  await visit('GOOD', [...grumblers, ...grumblers, ...grumblers, ...grumblers], WORST);
  await visit('GOOD', await strangers(5));
  expect(await shownOf('GOOD')).toEqual({ face: 'smile', answers: 8 });
  expect((await grumblers[1].call(exportMe)).stamps).toMatchObject([{ stamps: 4 }]);

  clock.set('2027-04-01T11:00:00+09:00');
  await visit('GOOD', grumblers, WORST);
  expect((await shownOf('GOOD')).face).toBe('neutral');
});

test('deleting the account and signing up again makes no new person', async () => {
  await makeStore(deps, 'AGAIN');
  await visit('AGAIN', await strangers(1));
  for (const _ of [1, 2, 3, 4]) {
    const account = await signIn(salon, 'phoenix@example.com');
    await visit('AGAIN', [account]);
    await account.call(deleteMe);
  }
  expect(await shownOf('AGAIN')).toEqual({ face: null, answers: 0 });
  await visit('AGAIN', await strangers(3));
  expect(await shownOf('AGAIN')).toEqual({ face: 'big_smile', answers: 5 });

  const outcomes = [];
  for (const tag of [1, 2, 3, 4]) {
    const account = await signIn(salon, `phoenix+${tag}@example.com`);
    outcomes.push(await outcomeOf(scan(account, freshBarcode(salon, 'AGAIN'))));
    await account.call(deleteMe);
  }
  expect(outcomes).toEqual(['ok', 'ok', 'ok', 'daily_limit_reached']);

  clock.advance(180 * DAY_MS);
  await visit('AGAIN', [await signIn(salon, 'phoenix@example.com'), ...(await strangers(4))], WORST);
  expect((await shownOf('AGAIN')).face).toBe('frown');
});
