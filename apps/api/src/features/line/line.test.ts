import { createECDH, randomBytes } from 'node:crypto';
import { subscribeToPlace } from '@salon/contract/push';
import { getIssuedTicket, getLatestCheckIn, giveUpPlace } from '@salon/contract/queue';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { codeOf, lineTests } from '../../testing/line-store.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn, signInStaff } from '../../testing/sign-in.ts';
import { everyDay } from '../../testing/stores.ts';
import { auditLog } from '../audit/schema.ts';

const toBrowsers = [];
const webPush = {
  accepts: () => true,
  async send(_subscription, message) {
    toBrowsers.push(message);
    return 'accepted';
  },
};
const salon = await salonForFile({ adapters: () => ({ webPush }) });
const { at, pass, openStore, pushes } = await lineTests(salon);
const lookUp = (barcode) => salon.call(getIssuedTicket, { params: { barcode } });

async function storeWith(people, fields) {
  const store = await openStore(fields);
  const tickets = [];
  while (tickets.length < people) tickets.push(await store.issue());
  return { ...store, tickets };
}

describe('the line', () => {
  test('kiosk tickets and check-ins join one line in order, and the live count follows it', async () => {
    const store = await openStore();
    const first = await (await store.pair('kiosk')).issue();
    expect(first).toMatchObject({ number: 1, ahead: 0, url: `${salon.url}/t/${first.barcode}` });
    expect(first.barcode).toMatch(new RegExp(`^${store.code}-2027\\d{4}-[1-9]\\d{11}$`));
    expect((await store.checkIn(await signIn(salon), { partySize: 2 })).json.numbers).toEqual([2, 3]);
    expect((await store.issue()).number).toBe(4);
    expect(await store.order()).toEqual([1, 2, 3, 4]);
    expect(await store.wait()).toMatchObject({ waiting: 4, checkIn: true });

    await store.step(1, 'start');
    await store.step(4, 'finish');
    await store.step(2, 'call');
    const line = await store.line();
    expect(line).toMatchObject({
      cutting: [1],
      waiting: [{ number: 2, called: true, fromHome: true }, { number: 3 }],
    });
    expect(JSON.stringify(line)).not.toContain(first.barcode);
    expect(await lookUp(first.barcode.toLowerCase())).toMatchObject({ number: 1, state: 'cutting' });
    await expect(lookUp(`${first.barcode}0`)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('the wait before joining, the one promised and the one on the board are one number', async () => {
    const store = await storeWith(4, { seats: 2 });
    await store.press(1, 'next');
    const { wait } = await store.line();
    expect(wait.low).toBeGreaterThan(5);
    expect((await store.wait()).minutes).toEqual([wait.low, wait.high]);
    expect((await store.issue()).wait).toEqual(wait);
    const next = await store.line();
    expect(next.waiting.at(-1).wait).toEqual(wait);
    expect((await store.checkIn(await signIn(salon))).json.places[0].promise).toEqual(next.wait);
  });

  test('a repeat changes nothing, and Undo gives back the same place', async () => {
    const store = await openStore();
    const headers = { 'idempotency-key': 'ticket' };
    const replies = await Promise.all([1, 2, 3].map(() => store.send('POST', '/tickets', { headers })));
    expect(new Set(replies.map(({ text }) => text)).size).toBe(1);
    await store.issue();
    await store.issue();

    const start = () => store.send('POST', '/tickets/2/start', { headers: { 'idempotency-key': 'tap' } });
    for (const reply of [await start(), await start(), await store.step(2, 'start')])
      expect(reply.status).toBe(200);
    await store.step(2, 'finish');
    for (const step of ['finish', 'finish']) await store.undo(2, step);
    expect((await store.line()).cutting).toEqual([2]);
    await store.undo(2, 'start');
    await start();
    expect(await store.order()).toEqual([1, 2, 3]);

    await store.step(1, 'remove');
    expect(codeOf(await store.step(1, 'start'))).toBe('409 conflict');
    await store.undo(1, 'remove');
    expect(await store.order()).toEqual([1, 2, 3]);
    expect(codeOf(await store.step(9, 'start'))).toBe('404 not_found');
    expect(codeOf(await store.step('1e3', 'start'))).toBe('400 invalid_request');
  });

  test('someone absent is held for 10 minutes, goes next on arriving, and is otherwise missed', async () => {
    const store = await storeWith(4);
    for (const number of [1, 2]) await store.step(number, 'absent');
    expect(await store.order()).toEqual([3, 4, 1, 2]);
    pass(10);
    await store.step(2, 'arrive');
    expect(await store.wait()).toMatchObject({ waiting: 4 });
    salon.clock.advance(1_000);
    await salon.runJob('settle-lines');
    expect(await store.wait()).toMatchObject({ waiting: 3 });
    expect(await store.order()).toEqual([2, 3, 4]);
    expect(codeOf(await store.step(1, 'arrive'))).toBe('409 conflict');
    const [missed] = (await store.send('GET', '/queue')).json.tickets;
    expect(missed.steps).toEqual([
      { step: 'absent', at: at(0) },
      { step: 'miss', at: at(10) },
    ]);
  });

  test("a counter's heartbeat keeps a quiet store fresh, and nothing else does", async () => {
    const store = await openStore();
    const [kiosk, board] = [await store.pair('kiosk'), await store.pair('board')];
    const age = async () => (salon.clock.now() - Date.parse((await store.wait()).updatedAt)) / MINUTE_MS;
    pass(20);
    await board.order();
    expect((await kiosk.issue()).wait).toBeNull();
    expect(await age()).toBe(20);
    await store.order();
    expect(await age()).toBe(0);
  });

  test.each([
    ['10:00-20:00', 10 * 60],
    ['00:00-24:00', 17 * 60],
  ])(
    'with hours %s, the day ends %i minutes after 11:00, and those left are told',
    async (hours, minutes) => {
      const store = await storeWith(2, { hours: everyDay(hours) });
      const person = await signIn(salon);
      await store.checkIn(person, { partySize: 2 });
      await store.send('PATCH', '/queue', { body: { paused: true } });
      pass(minutes - 1);
      await salon.runJob('settle-lines');
      expect(await store.wait()).toMatchObject({ waiting: 4 });
      pass(1);
      await salon.runJob('settle-lines');
      expect(await store.wait()).toMatchObject({ waiting: 0 });
      const { checkIn } = await person.call(getLatestCheckIn);
      expect(checkIn.places[0]).toMatchObject({ state: 'cancelled', ending: 'day_ended' });
      expect((await store.issue()).number).toBe(1);
      expect(await store.line()).toMatchObject({
        paused: false,
        day: checkIn.day + 1,
        waiting: [{ number: 1 }],
      });
      expect(await pushes(person)).toEqual([expect.stringMatching(/has closed.*Number 3.*no penalty/s)]);
    },
  );

  test('the kiosk takes a party of up to five, from 30 minutes before opening to the last admission', async () => {
    const store = await openStore({ hours: everyDay('12:00-14:00 (13:30)') });
    const kiosk = await store.pair('kiosk');
    const take = (partySize) => kiosk.send('POST', '/tickets', { body: { partySize } });
    pass(29);
    expect(codeOf(await take(1))).toBe('409 check_in_closed store_closed');
    pass(1);
    expect(codeOf(await take(6))).toBe('400 invalid_request');
    expect((await take(5)).json.tickets.map(({ number, ahead }) => [number, ahead])).toEqual(
      [1, 2, 3, 4, 5].map((n) => [n, n - 1]),
    );
    pass(119);
    expect(await store.line()).toMatchObject({ kioskClosed: null, lastAdmissionAt: at(150) });
    pass(1);
    expect(codeOf(await take(1))).toBe('409 check_in_closed past_last_admission');
    expect((await store.issue()).number).toBe(6);
    expect(codeOf(await store.checkIn(await signIn(salon)))).toBe('409 check_in_closed past_last_admission');
  });
});

describe('chairs', () => {
  test('Next finishes one cut and starts another, and who is on duty follows', async () => {
    const store = await storeWith(4, { seats: 3 });
    expect([
      await store.press(1, 'next'),
      await store.press(2, 'next'),
      await store.press(1, 'next'),
    ]).toEqual([1, 2, 3]);
    expect(await store.line()).toMatchObject({
      stylists: 2,
      cutting: [2, 3],
      ended: [{ number: 1, state: 'done' }],
    });

    expect(await store.press(2, 'not-here')).toBe(4);
    expect((await store.line()).held).toMatchObject([{ number: 2 }]);
    expect(await store.press(2, 'undo')).toBe(2);
    expect(await store.order()).toEqual([4]);
    expect(await store.press(1, 'undo')).toBe(1);
    expect(await store.order()).toEqual([3, 4]);

    expect(await store.press(1, 'break')).toBeNull();
    expect(await store.press(2, 'done')).toBeNull();
    expect(await store.line()).toMatchObject({ stylists: 1, cutting: [] });
    const next = () => store.send('POST', '/chairs/1/next', { headers: { 'idempotency-key': 'next' } });
    expect([(await next()).json, (await next()).json]).toEqual([{ number: 3 }, { number: 3 }]);
    expect([await store.press(1, 'next'), await store.press(1, 'next')]).toEqual([4, null]);
    expect(codeOf(await store.send('POST', `/chairs/1/next?at=${at(-24 * 60)}`))).toBe('409 conflict');
    for (const chair of [0, 31, 'x'])
      expect(codeOf(await store.send('POST', `/chairs/${chair}/next`))).toBe('400 invalid_request');
  });

  test('a scanner starts the ticket that it reads, once', async () => {
    const store = await storeWith(3);
    const scan = (chair, text) =>
      store.send('POST', `/chairs/${chair}/next?barcode=${encodeURIComponent(text)}`);
    await store.press(1, 'next');
    const { url, barcode } = store.tickets[2];
    expect([(await scan(1, url)).json, (await scan(1, barcode)).json]).toEqual([
      { number: 3 },
      { number: 3 },
    ]);
    expect(await store.line()).toMatchObject({ cutting: [3], waiting: [{ number: 2 }] });
    expect(codeOf(await scan(2, barcode))).toBe('409 conflict');
    expect(codeOf(await scan(1, `${barcode}0`))).toBe('404 not_found');
    expect(codeOf(await scan(1, 'milk'))).toBe('400 barcode_invalid');
  });
});

describe('Close now', () => {
  test('stops admission, and either serves those in line or tells each of them', async () => {
    const store = await storeWith(2);
    const [kiosk, person] = [await store.pair('kiosk'), await signIn(salon)];
    await store.checkIn(person, { partySize: 2 });
    await store.press(1, 'next');
    await store.send('PUT', '/closure', { body: { reason: 'full_for_today', serving: true } });
    expect(codeOf(await kiosk.send('POST', '/tickets'))).toBe('409 check_in_closed closed_now');
    expect(codeOf(await store.checkIn(await signIn(salon)))).toBe('409 check_in_closed closed_now');
    expect(await store.order()).toEqual([2, 3, 4]);

    const path = `/operator/stores/${store.code}/closure`;
    const body = { reason: 'equipment', serving: false };
    const [staff, stranger] = [
      await signInStaff(salon, [store.code]),
      await signInStaff(salon, [(await openStore()).code]),
    ];
    expect((await salon.request('PUT', path, { token: stranger.token, body })).status).toBe(403);
    for (const _ of [1, 2]) await salon.request('PUT', path, { token: staff.token, body });
    expect(await store.line()).toMatchObject({ closure: body, waiting: [], cutting: [1] });
    expect(await lookUp(store.tickets[1].barcode)).toMatchObject({
      state: 'cancelled',
      ending: 'closed_now',
    });
    expect(await pushes(person)).toEqual([expect.stringMatching(/has closed.*equipment/s)]);

    await salon.request('DELETE', path, { token: staff.token });
    expect((await kiosk.issue()).number).toBe(5);
    const audited = await salon.deps.db
      .select()
      .from(auditLog)
      .where(eq(auditLog.subject, store.code))
      .orderBy(auditLog.id);
    expect(audited.map(({ action }) => action).slice(2)).toEqual(['line.close', 'line.close', 'line.reopen']);
  });
});

describe('a printed ticket, with no account', () => {
  test('gives up its place, once and for good', async () => {
    const store = await storeWith(2);
    const giveUp = ({ barcode }) => salon.call(giveUpPlace, { params: { barcode } });
    await store.step(1, 'start');
    expect(await giveUp(store.tickets[0])).toMatchObject({ state: 'cutting' });
    for (const _ of [1, 2])
      expect(await giveUp(store.tickets[1])).toMatchObject({ state: 'cancelled', ending: 'gave_up' });
    await store.undo(2, 'remove');
    expect(await store.order()).toEqual([]);
  });

  test('is told when it is next, in its own language', async () => {
    const store = await storeWith(3);
    const keys = {
      p256dh: createECDH('prime256v1').generateKeys('base64url'),
      auth: randomBytes(16).toString('base64url'),
    };
    const body = {
      subscription: { endpoint: 'https://push.invalid/made-up', keys },
      language: 'ko',
    };
    const watch = ({ barcode }) => salon.call(subscribeToPlace, { params: { barcode }, body });
    const { barcode } = store.tickets[2];
    await watch({ barcode });
    await store.press(1, 'next');
    await salon.runJob('push');
    expect(toBrowsers).toEqual([]);
    await store.press(1, 'next');
    await salon.runJob('push');
    expect(toBrowsers).toMatchObject([{ route: `/t/${barcode}`, body: `Store ${store.code}, 3번입니다.` }]);
    await expect(watch(store.tickets[0])).rejects.toMatchObject({ code: 'conflict' });
  });
});
