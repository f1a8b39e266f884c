import { createHash } from 'node:crypto';
import { issueTicket } from '@salon/contract/counter';
import { getInbox } from '@salon/contract/demo';
import { pairDevice } from '@salon/contract/devices';
import { getCurrentDraw, listDraws, recomputeDraw, runDraw, setDrawTerms } from '@salon/contract/draws';
import { deleteMe, exportMe } from '@salon/contract/me';
import { getStamps } from '@salon/contract/stamps';
import { redeemVoucher } from '@salon/contract/vouchers';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS, HOUR_MS } from '@salon/domain/time/duration';
import { formatVoucherCode } from '@salon/domain/visits/voucher';
import { eq, like, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { type SignedIn, signIn, signInAdmin, signInStaff } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { answer, earnStamps, freshBarcode, outcomeOf, scan } from '../../testing/visits.ts';
import { auditLog } from '../audit/schema.ts';
import { stores } from '../stores/schema.ts';
import { drawEntries, draws, drawWinners, vouchers } from './schema.ts';

// One chain lives through these months in order.
const salon = await salonForFile();
const { clock, deps } = salon;
const { db } = deps;
await makeStore(deps, 'S01');
await makeStore(deps, 'K01');
const admin = await signInAdmin(salon);
const pair = async (kind) =>
  (await admin.call(pairDevice, { params: { code: 'K01' }, body: { name: kind, kind } })).deviceKey;
const [counter, kiosk] = [salon.as(await pair('counter')), salon.as(await pair('kiosk'))];

const customers = (count: number) => Promise.all(Array.from({ length: count }, () => signIn(salon)));
const setPrizes = (month: string, prizes: Record<string, number>) =>
  admin.call(setDrawTerms, {
    params: { month },
    body: {
      details: `Details of ${month}`,
      detailsTranslations: { ja: `${month}の案内` },
      prizes: Object.entries(prizes).map(([name, count]) => ({
        name,
        nameTranslations: { ja: `${name}賞` },
        count,
      })),
    },
  });
const run = (month: string) => admin.call(runDraw, { params: { month } });
const summaryOf = async (month: string) =>
  (await admin.call(listDraws)).draws.find((draw) => draw.month === month);
const resultOf = async (customer: SignedIn, month: string) =>
  (await customer.call(getStamps)).months.find((sheet) => sheet.month === month);
const pushesTo = async ({ email }: SignedIn) =>
  (await salon.call(getInbox, { query: { to: email } })).messages.filter(({ channel }) => channel === 'push');
async function sendPushes() {
  for (const job of ['announce-draws', 'push']) await salon.runJob(job);
}
const winnersOf = (month: string) =>
  db.select().from(drawWinners).where(eq(drawWinners.month, month)).orderBy(drawWinners.place);

describe('January', async () => {
  const entrants = await customers(6);
  const [regular, leaver] = [entrants[0] as SignedIn, await signIn(salon)];

  test('each account has one entry, which counts as issued if any of its tickets was; a deleted one has none', async () => {
    await earnStamps(salon, [...entrants, leaver]);
    const issued = await scan(regular, (await kiosk(issueTicket)).barcode);
    clock.advance(HOUR_MS);
    await answer(regular, issued);
    await earnStamps(salon, [regular]);
    await leaver.call(deleteMe);
    expect(await resultOf(regular, '2027-01')).toMatchObject({ stamps: 3, outcome: 'pending' });
    expect(await summaryOf('2027-01')).toMatchObject({ status: 'open', entries: 6, unissuedEntries: 5 });
  });

  test('a draw is refused before the month is over, and with no prizes', async () => {
    clock.set('2027-01-31T23:59:59.999+09:00');
    expect(await outcomeOf(run('2027-01'))).toBe('month_not_over');
    clock.advance(1);
    expect(await outcomeOf(run('2027-01'))).toBe('no_prizes');
    await setPrizes('2027-01', {});
    await setPrizes('2027-06', { 'Later prize': 1 });
    expect(await outcomeOf(run('2027-01'))).toBe('no_prizes');
    await salon.runJob('draws');
    expect(await summaryOf('2027-01')).toMatchObject({ status: 'due', result: null });
  });

  test('a month without prizes of its own takes the latest earlier ones', async () => {
    expect(await salon.call(getCurrentDraw)).toMatchObject({ month: '2027-02', details: '', prizes: [] });
    await setPrizes('2027-01', { Trip: 1, Comb: 2 });
    expect(await salon.call(getCurrentDraw)).toMatchObject({
      month: '2027-02',
      details: 'Details of 2027-01',
      detailsTranslations: { ja: '2027-01の案内' },
      prizes: [{ name: 'Trip' }, { name: 'Comb' }],
    });
  });

  test('a draw that fails part way leaves nothing', async () => {
    await db.execute(sql`alter table push_broadcasts add constraint broken check (false)`);
    await expect(salon.runJob('draws')).rejects.toThrow();
    await db.execute(sql`alter table push_broadcasts drop constraint broken`);
    for (const table of [draws, drawWinners, vouchers]) expect(await db.$count(table)).toBe(0);
  });

  test('the job draws it once, and the winners follow from the seed and the entries alone', async () => {
    clock.set('2027-02-01T00:05:00+09:00');
    await salon.runJob('draws');
    const winners = await winnersOf('2027-01');
    await salon.runJob('draws');
    expect(await run('2027-01')).toEqual({
      month: '2027-01',
      drawnAt: iso(clock.now()),
      entries: 6,
      winners: 3,
    });
    expect(await winnersOf('2027-01')).toEqual(winners);

    const seed = String((await summaryOf('2027-01'))?.result?.seed);
    const lot = (key: string) =>
      createHash('sha256')
        .update(seed + key.replaceAll('-', ''), 'hex')
        .digest();
    const keys = (await db.select().from(drawEntries))
      .map(({ key }) => key)
      .sort((a, b) => lot(a).compare(lot(b)));
    expect(winners.map(({ entryKey, prize }) => [entryKey, prize])).toEqual([
      [keys[0], 'Trip'],
      [keys[1], 'Comb'],
      [keys[2], 'Comb'],
    ]);
  });

  const vouchersWon = () => db.select().from(vouchers).orderBy(vouchers.prize);
  const holderOf = (voucher) => entrants.find(({ userId }) => userId === voucher?.userId) as SignedIn;

  test('until the reveal, a winner and a loser receive the same replies and the same push, at 10:00', async () => {
    const won = await vouchersWon();
    const others = entrants.filter((entrant) => entrant !== regular);
    const winner = others.find(({ userId }) => won.some((voucher) => voucher.userId === userId)) as SignedIn;
    const loser = others.find(({ userId }) => won.every((voucher) => voucher.userId !== userId)) as SignedIn;

    clock.set('2027-02-01T09:59:00+09:00');
    await sendPushes();
    expect(await pushesTo(winner)).toEqual([]);
    clock.set('2027-02-01T10:00:00+09:00');
    await sendPushes();

    async function received(customer: SignedIn) {
      const token = await customer.renew();
      const replies = [];
      for (const path of ['/stamps', '/tickets', '/me', exportMe.path]) {
        const { status, text, headers } = await salon.request('GET', path, { token });
        expect(status).toBe(200);
        // Only what names the customer or their ticket may differ.
        const body = text.replaceAll(customer.email, 'EMAIL').replace(/[\da-f-]{36}|S01-\d+-\d+/g, 'ID');
        replies.push({ body, bytes: headers.get('content-length'), headers: [...headers.keys()] });
      }
      return { replies, pushes: await pushesTo(customer) };
    }
    expect(await received(winner)).toEqual(await received(loser));
    for (const entrant of entrants)
      expect(await pushesTo(entrant)).toMatchObject([
        { text: expect.stringContaining('Your next stamp opens your result') },
      ]);
    expect(await winner.call(getStamps)).toEqual(await loser.call(getStamps));
    expect(await resultOf(winner, '2027-01')).toMatchObject({ outcome: 'pending', drawn: true });
    expect(await outcomeOf(admin.call(redeemVoucher, { params: { code: String(won[0]?.code) } }))).toBe(
      'not_found',
    );
  });

  test('a later stamp reveals each result, with the prize text that it was drawn with', async () => {
    const late = {
      params: { month: '2027-01' },
      query: { ifDrawn: 'refuse' },
      body: { details: '', prizes: [] },
    };
    expect(await outcomeOf(admin.call(setDrawTerms, late))).toBe('conflict');
    expect((await salon.call(getCurrentDraw)).prizes).toHaveLength(2);
    await setPrizes('2027-01', { Renamed: 9 });
    clock.set('2027-03-10T11:00:00+09:00');
    await earnStamps(salon, entrants);
    const results = await Promise.all(entrants.map((entrant) => resultOf(entrant, '2027-01')));
    expect(results.map((result) => result?.prize ?? result?.outcome).sort()).toEqual([
      'Comb',
      'Comb',
      'Trip',
      'lost',
      'lost',
      'lost',
    ]);
    expect(results.find((result) => result?.prize === 'Trip')?.prizeTranslations).toEqual({ ja: 'Trip賞' });
    expect(results.filter((result) => result?.voucher)).toHaveLength(3);
  });

  test('a voucher is redeemed once, by staff or a counter, within 90 days of the reveal', async () => {
    const [first, second, third] = await vouchersWon();
    const staff = await signInStaff(salon, ['S01']);
    const redeem = (call, voucher, idempotencyKey?) =>
      outcomeOf(call(redeemVoucher, { params: { code: voucher.code }, idempotencyKey }));
    expect(await redeem(holderOf(first).call, first)).toBe('forbidden');
    expect(await redeem(kiosk, first)).toBe('forbidden');
    expect(await redeem(staff.call, { code: 'no such code' })).toBe('not_found');

    const typed = { code: formatVoucherCode(String(first?.code)).toLowerCase() };
    expect(await redeem(staff.call, typed, 'lost reply')).toBe('ok');
    expect(await redeem(staff.call, typed, 'lost reply')).toBe('ok');
    await expect(counter(redeemVoucher, { params: typed })).rejects.toMatchObject({
      code: 'voucher_already_redeemed',
      details: {
        prize: 'Comb',
        prizeTranslations: { ja: 'Comb賞' },
        at: iso(clock.now()),
        storeName: 'Store S01',
      },
    });

    clock.advance(90 * DAY_MS - 1);
    const activate = (active: boolean) => db.update(stores).set({ active }).where(eq(stores.code, 'K01'));
    await activate(false);
    expect(await redeem(counter, second)).toBe('forbidden');
    await activate(true);
    expect(await redeem(counter, second)).toBe('ok');
    clock.advance(1);
    expect(await redeem(admin.call, third)).toBe('voucher_expired');
    const states = await Promise.all(
      [first, third].map(async (voucher) => (await resultOf(holderOf(voucher), '2027-01'))?.voucher?.state),
    );
    expect(states).toEqual(['redeemed', 'expired']);
    expect(await summaryOf('2027-01')).toMatchObject({ result: { winners: 3, redeemed: 2 } });
    expect(await db.select().from(auditLog).where(like(auditLog.action, 'voucher.%'))).toHaveLength(2);
  });

  test("it recomputes the same after a winner's deletion, and not after tampering", async () => {
    const recompute = () => admin.call(recomputeDraw, { params: { month: '2027-01' } });
    await holderOf((await vouchersWon())[0]).call(deleteMe);
    expect(await db.$count(vouchers)).toBe(2);
    expect(await recompute()).toEqual({ matches: true, entries: 6, winners: 3, differences: 0 });
    await db.update(drawWinners).set({ entryKey: sql`gen_random_uuid()` }).where(eq(drawWinners.place, 2));
    expect(await recompute()).toMatchObject({ matches: false, differences: 1 });
  });
});

test('a stamp that came before the draw reveals it when it is held; spare prizes go to nobody twice', async () => {
  const [early] = (await customers(1)) as [SignedIn];
  await setPrizes('2027-06', { First: 1, Second: 5 });
  await earnStamps(salon, [early, early]);
  clock.set('2027-07-02T11:00:00+09:00');
  const ticket = await scan(early, freshBarcode(salon));
  clock.advance(HOUR_MS);
  await answer(early, ticket, [1, 1, 1, 1, 1]);
  expect(await resultOf(early, '2027-06')).toMatchObject({ outcome: 'pending', drawn: false });

  clock.advance(DAY_MS);
  expect(await run('2027-06')).toMatchObject({ entries: 1, winners: 1 });
  expect(await resultOf(early, '2027-06')).toMatchObject({
    outcome: 'won',
    prize: 'First',
    voucher: { expiresAt: iso(clock.now() + 90 * DAY_MS) },
  });
  expect(await summaryOf('2027-03')).toMatchObject({ status: 'due', termsFrom: '2027-01' });
});
