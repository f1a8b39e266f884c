import { updateCounter } from '@salon/contract/counter';
import { getInbox } from '@salon/contract/demo';
import { getPromiseAccuracy, listDevices, listEquipment, revokeDevice } from '@salon/contract/devices';
import { deleteMe, exportMe, getMe, updateMe } from '@salon/contract/me';
import {
  cancelCheckIn,
  createCheckIn,
  getIssuedTicket,
  getLatestCheckIn,
  getLine,
} from '@salon/contract/queue';
import { listTickets } from '@salon/contract/tickets';
import { listWaits } from '@salon/contract/waits';
import { DAY_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { signIn, signInAdmin, signInStaff } from '../../testing/sign-in.ts';
import { everyDay, makeStore } from '../../testing/stores.ts';
import { auditLog } from '../audit/schema.ts';
import { sendDuePushes } from '../push/sender.ts';
import { lineTickets } from './schema.ts';

const salon = await salonForFile();
const FIRST_MORNING_MS = salon.clock.now();
let morningMs = FIRST_MORNING_MS;
let made = 0;

// Each test has a store of its own, and starts at 11:00 on a day of its own.
beforeEach(() => {
  while (morningMs <= salon.clock.now()) morningMs += DAY_MS;
  salon.clock.set(morningMs);
});

const pass = (minutes) => salon.clock.advance(minutes * MINUTE_MS);
const admin = await signInAdmin(salon);
const customer = () => signIn(salon);
const codeOf = (reply) =>
  [reply.status, reply.json?.error?.code, reply.json?.error?.details?.reason].filter(Boolean).join(' ');

async function pair(code, kind) {
  const reply = await salon.request('POST', `/operator/stores/${code}/devices`, {
    token: await admin.renew(),
    body: { name: 'Front', kind },
  });
  return reply.json;
}

async function openStore(fields = {}) {
  const code = `Q${made++}`;
  await makeStore(salon.deps, code, { seats: 1, ...fields });
  const { id, deviceKey: token } = await pair(code);
  const send = (method, path, headers) => salon.request(method, `/counter${path}`, { token, headers });
  const store = {
    code,
    counterId: id,
    token,
    send,
    issue: async () => (await send('POST', '/tickets')).json,
    step: (number, step, headers) => send('POST', `/tickets/${number}/${step}`, headers),
    undo: (number, step) => send('DELETE', `/tickets/${number}/${step}`),
    order: async () => (await send('GET', '/queue')).json.waiting.map(({ number }) => number),
    set: (body) => salon.as(token)(updateCounter, { body }),
    line: () => salon.call(getLine, { params: { code } }),
    wait: async () => (await salon.call(listWaits)).waits.find(({ storeCode }) => storeCode === code),
    checkIn: (person, body = { partySize: 1 }, headers) =>
      salon.request('POST', `/stores/${code}/check-ins`, { token: person.token, body, headers }),
  };
  return store;
}

const latest = (person) => person.call(getLatestCheckIn);
const visits = async (person) => (await person.call(listTickets)).tickets;
const scan = async (person, barcode) =>
  codeOf(
    await salon.request('POST', '/tickets', { token: person.token, body: { barcode, forChild: false } }),
  );

async function pushes(person) {
  await sendDuePushes(salon.deps);
  const { messages } = await salon.call(getInbox, { query: { to: person.email } });
  return messages.filter(({ channel }) => channel === 'push').map(({ text }) => text);
}

describe('the line', () => {
  test('kiosk tickets and check-ins join one line in order, and the live count follows it', async () => {
    const store = await openStore();
    const kiosk = (await pair(store.code, 'kiosk')).deviceKey;
    const first = (await salon.request('POST', '/counter/tickets', { token: kiosk })).json;
    expect(first).toMatchObject({ number: 1, ahead: 0, url: `${salon.url}/t/${first.barcode}` });
    expect(first.barcode).toMatch(new RegExp(`^${store.code}-2027\\d{4}-[1-9]\\d{11}$`));
    expect((await store.checkIn(await customer(), { partySize: 2 })).json.numbers).toEqual([2, 3]);
    expect((await store.issue()).number).toBe(4);
    expect(await store.order()).toEqual([1, 2, 3, 4]);
    expect(await store.wait()).toMatchObject({ waiting: 4, checkIn: true });

    expect((await store.step(1, 'start')).status).toBe(200);
    expect((await store.step(4, 'finish')).status).toBe(200);
    await store.step(2, 'call');
    const line = await store.line();
    expect(line).toMatchObject({ cutting: [1], waiting: [{ number: 2, called: true }, { number: 3 }] });
    expect(await store.wait()).toMatchObject({ waiting: 2, minutes: [line.wait.low, line.wait.high] });
    expect(JSON.stringify(line)).not.toContain(first.barcode);
    const lookUp = (barcode) => salon.call(getIssuedTicket, { params: { barcode } });
    expect(await lookUp(first.barcode.toLowerCase())).toMatchObject({ number: 1, state: 'cutting' });
    await expect(lookUp(`${first.barcode}0`)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a repeat changes nothing, and Undo gives back the same place', async () => {
    const store = await openStore();
    const key = { 'idempotency-key': 'ticket' };
    const replies = await Promise.all([1, 2, 3].map(() => store.send('POST', '/tickets', key)));
    expect(new Set(replies.map(({ text }) => text)).size).toBe(1);
    await store.issue();
    await store.issue();

    const tap = { 'idempotency-key': 'tap' };
    for (const headers of [tap, tap, undefined])
      expect((await store.step(2, 'start', headers)).status).toBe(200);
    expect(await store.order()).toEqual([1, 3]);
    await store.step(2, 'finish');
    for (const step of ['finish', 'finish']) await store.undo(2, step);
    expect((await store.line()).cutting).toEqual([2]);
    await store.undo(2, 'start');
    await store.step(2, 'start', tap);
    expect(await store.order()).toEqual([1, 2, 3]);

    await store.step(1, 'remove');
    expect(codeOf(await store.step(1, 'start'))).toBe('409 conflict');
    expect(codeOf(await store.step(9, 'start'))).toBe('404 not_found');
    expect(codeOf(await store.step('1e3', 'start'))).toBe('400 invalid_request');
    await store.step(3, 'finish');
    pass(60);
    expect((await store.step(3, 'finish')).status).toBe(200);
  });

  test('someone absent is held for 10 minutes, goes next on arriving, and is otherwise missed', async () => {
    const store = await openStore();
    for (let issued = 0; issued < 4; issued++) await store.issue();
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
  });

  test("an offline counter's taps keep their own times, and never reach a later day's number", async () => {
    const store = await openStore();
    await store.issue();
    const tappedAt = (minutes) => `?at=${new Date(morningMs + minutes * MINUTE_MS).toISOString()}`;
    pass(30);
    await store.step(1, `start${tappedAt(1)}`);
    const { json } = await store.step(1, `finish${tappedAt(500)}`);
    expect(json.tickets[0].steps.map(({ at }) => (Date.parse(at) - morningMs) / MINUTE_MS)).toEqual([1, 30]);

    salon.clock.advance(DAY_MS);
    expect((await store.issue()).number).toBe(1);
    expect(codeOf(await store.step(1, `start${tappedAt(2)}`))).toBe('404 not_found');
  });

  test("the wait follows the store's own cut times and its stylists, and promises are tallied", async () => {
    const store = await openStore();
    const promised = [];
    for (let issued = 0; issued < 8; issued++) promised.push((await store.issue()).wait);
    for (const number of [1, 2, 3, 4]) {
      await store.step(number, 'start');
      pass(30);
      await store.step(number, 'finish');
    }
    const slow = (await store.line()).wait;
    expect(slow.high).toBeGreaterThan(promised[4].high + 30);
    await store.set({ stylists: 4 });
    expect((await store.line()).wait.high).toBeLessThan(slow.low);

    const tally = async () =>
      (await admin.call(getPromiseAccuracy)).stores.find(({ code }) => code === store.code);
    await store.step(5, 'call');
    expect(await tally()).toMatchObject({ early: 0, kept: 1, late: 4 });
    await store.undo(5, 'call');
    expect(await tally()).toMatchObject({ early: 0, kept: 1, late: 3 });
  });

  test("a counter's heartbeat keeps a quiet store fresh, and nothing else does", async () => {
    const store = await openStore();
    const [kiosk, board] = [await pair(store.code, 'kiosk'), await pair(store.code, 'board')];
    const age = async () => (salon.clock.now() - Date.parse((await store.wait()).updatedAt)) / MINUTE_MS;
    pass(20);
    await salon.request('GET', '/counter/queue', { token: board.deviceKey });
    const ticket = await salon.request('POST', '/counter/tickets', { token: kiosk.deviceKey });
    expect(ticket.json.wait).toBeNull();
    expect(await age()).toBe(20);
    await store.order();
    expect(await age()).toBe(0);
  });

  test.each([
    ['10:00-20:00', 10 * 60],
    ['00:00-24:00', 17 * 60],
  ])('with hours %s, the day ends %i minutes after 11:00 with no penalty', async (hours, minutes) => {
    const store = await openStore({ hours: everyDay(hours) });
    const person = await customer();
    await store.issue();
    await store.checkIn(person);
    await store.set({ paused: true });
    pass(minutes - 1);
    await salon.runJob('settle-lines');
    expect(await store.wait()).toMatchObject({ waiting: 2 });
    pass(1);
    await salon.runJob('settle-lines');
    expect(await store.wait()).toMatchObject({ waiting: 0 });
    expect((await latest(person)).checkIn.places[0].state).toBe('cancelled');
    expect((await store.issue()).number).toBe(1);
    expect(await store.line()).toMatchObject({ paused: false, waiting: [{ number: 1 }] });
  });

  test('tickets are forgotten after 90 days', async () => {
    const store = await openStore();
    const { barcode } = await store.issue();
    await store.step(1, 'finish');
    const keptAfter = async (days) => {
      salon.clock.advance(days * DAY_MS);
      await salon.runJob('forget-line-tickets');
      return salon.deps.db.$count(lineTickets, eq(lineTickets.barcode, barcode));
    };
    expect([await keptAfter(90), await keptAfter(1)]).toEqual([1, 0]);
  });
});

describe('devices', () => {
  test('a key does its own job at its own store, until it is revoked', async () => {
    const [store, other] = [await openStore(), await openStore()];
    await store.issue();
    const statuses = async (token) =>
      Promise.all(
        [
          ['POST', '/counter/tickets'],
          ['GET', '/counter/queue'],
          ['POST', '/counter/tickets/1/call'],
          ['POST', '/operator/vouchers/NONE/redeem'],
        ].map(async ([method, path]) => (await salon.request(method, path, { token })).status),
      );
    const [kiosk, board] = [await pair(store.code, 'kiosk'), await pair(store.code, 'board')];
    expect(await statuses(store.token)).toEqual([200, 200, 200, 404]);
    expect(await statuses(kiosk.deviceKey)).toEqual([200, 403, 403, 403]);
    expect(await statuses(board.deviceKey)).toEqual([403, 200, 403, 403]);
    expect(await statuses((await customer()).token)).toEqual([401, 401, 401, 403]);
    expect((await salon.request('GET', '/counter/queue', { token: board.deviceKey })).json.tickets).toEqual(
      [],
    );
    expect(codeOf(await other.step(1, 'start'))).toBe('404 not_found');

    const revoke = (code, id) => admin.call(revokeDevice, { params: { code, id } });
    await expect(revoke(other.code, kiosk.id)).rejects.toMatchObject({ code: 'not_found' });
    await revoke(store.code, store.counterId);
    expect(await statuses(store.token)).toEqual([401, 401, 401, 401]);
    expect(codeOf(await store.checkIn(await customer()))).toBe('409 check_in_closed no_counter');
    expect((await store.wait()).checkIn).toBeUndefined();
    const { devices } = await admin.call(listDevices, { params: { code: store.code } });
    expect(devices.map(({ kind }) => kind).sort()).toEqual(['board', 'kiosk']);
    const audited = await salon.deps.db.select().from(auditLog).where(eq(auditLog.subject, store.code));
    expect(audited.map(({ action }) => action)).toEqual([...Array(3).fill('device.pair'), 'device.revoke']);
    expect(JSON.stringify([audited, devices, salon.logLines])).not.toContain(kiosk.deviceKey);
  });

  test('staff pair and see only their own stores', async () => {
    const [own, other] = [await openStore(), await openStore()];
    const { token } = await signInStaff(salon, [own.code]);
    const pairAt = async ({ code }) =>
      (
        await salon.request('POST', `/operator/stores/${code}/devices`, {
          token,
          body: { name: 'Door', kind: 'kiosk' },
        })
      ).status;
    expect([await pairAt(own), await pairAt(other)]).toEqual([200, 403]);
    for (const store of [own, other]) await store.step((await store.issue()).number, 'call');
    expect((await salon.as(token)(listEquipment)).stores).toMatchObject([
      { code: own.code, kinds: ['counter', 'kiosk'] },
    ]);
    expect((await salon.as(token)(getPromiseAccuracy)).stores).toMatchObject([{ code: own.code, kept: 1 }]);
  });

  test('a store with a counter or a ticket machine refuses a made-up barcode', async () => {
    const store = await openStore();
    const person = await customer();
    const { barcode } = await store.issue();
    const madeUp = (code) => `${code}-${barcode.split('-')[1]}-1`;
    expect(await scan(person, madeUp(store.code))).toBe('409 ticket_not_issued');
    expect(await scan(person, barcode)).toMatch(/^20\d$/);

    for (const [kind, result] of [
      ['kiosk', /ticket_not_issued/],
      ['board', /^20\d$/],
    ]) {
      const { code } = await makeStore(salon.deps, `Q${made++}`);
      await pair(code, kind);
      expect(await scan(person, madeUp(code))).toMatch(result);
      expect(
        codeOf(
          await salon.request('POST', `/stores/${code}/check-ins`, {
            token: person.token,
            body: { partySize: 1 },
          }),
        ),
      ).toBe('409 check_in_closed no_counter');
    }
  });
});

describe('check-in', () => {
  test('takes a signed-in customer with up to three people, and refuses a second check-in', async () => {
    const [store, other] = [await openStore(), await openStore()];
    const [person, stranger] = [await customer(), await customer()];
    expect(codeOf(await store.checkIn({}))).toBe('401 unauthenticated');
    const own = { kind: 'own' };
    for (const body of [
      ...[0, 4, 1.5, '2'].map((partySize) => ({ partySize })),
      { partySize: 2, places: [own] },
      { partySize: 2, places: [own, own] },
      { partySize: 1, places: [{ kind: 'child' }] },
    ])
      expect(codeOf(await store.checkIn(person, body))).toBe('400 invalid_request');
    await expect(
      person.call(createCheckIn, { params: { code: 'NOWHERE' }, body: { partySize: 1 } }),
    ).rejects.toMatchObject({ code: 'not_found' });

    const key = { 'idempotency-key': 'join' };
    const first = await store.checkIn(person, { partySize: 3 }, key);
    expect((await store.checkIn(person, { partySize: 3 }, key)).json).toEqual(first.json);
    expect(first.json.places.map(({ kind, barcode }) => [kind, barcode])).toEqual([
      ['own', null],
      ['guest', null],
      ['guest', null],
    ]);
    expect(codeOf(await other.checkIn(person))).toBe('409 already_checked_in');

    const cancel = ({ token }) => salon.as(token)(cancelCheckIn, { params: { id: first.json.id } });
    await expect(cancel(stranger)).rejects.toMatchObject({ code: 'not_found' });
    await cancel(person);
    await cancel(person);
    await store.undo(1, 'remove');
    expect(await store.order()).toEqual([]);
    expect((await other.checkIn(person)).json.numbers).toEqual([1]);
  });

  test("stays open for 15 minutes after a counter's last read, however soon that followed the one before", async () => {
    const store = await openStore();
    const { version } = await store.line();
    pass(0.5);
    await store.order();
    expect((await store.line()).version).toBe(version);
    pass(0.5);
    await store.order();
    expect(Date.parse((await store.wait()).updatedAt)).toBe(salon.clock.now());
    pass(0.5);
    await store.order();
    pass(15);
    expect(codeOf(await store.checkIn(await customer()))).toBe('200');
    salon.clock.advance(1_000);
    expect(codeOf(await store.checkIn(await customer()))).toBe('409 check_in_closed counter_offline');
  });

  test('closes, and says why', async () => {
    const store = await openStore({ hours: everyDay('10:00-12:00') });
    const kiosk = await pair(store.code, 'kiosk');
    const attempt = async (partySize = 1) => codeOf(await store.checkIn(await customer(), { partySize }));
    await store.set({ paused: true });
    expect(await attempt()).toBe('409 check_in_closed paused');
    expect(codeOf(await salon.request('POST', '/counter/tickets', { token: kiosk.deviceKey }))).toBe(
      '409 check_in_closed paused',
    );
    expect(await store.wait()).toMatchObject({ checkIn: false });
    await store.set({ paused: false });

    pass(15);
    expect(await attempt()).toBe('200');
    salon.clock.advance(1_000);
    expect(await attempt()).toBe('409 check_in_closed counter_offline');
    await store.issue();
    expect(await attempt(3)).toBe('409 check_in_closed past_closing');
    expect(await attempt(2)).toBe('200');
    pass(45);
    await store.order();
    expect(await attempt()).toBe('409 check_in_closed store_closed');
  });

  test("an own or a child's cut becomes a visit ticket at its start, and a guest's does not", async () => {
    const store = await openStore();
    const [person, friend] = [await customer(), await customer()];
    const places = [{ kind: 'child', childAgeBand: '10s' }, { kind: 'own' }, { kind: 'guest' }];
    await store.checkIn(person, { partySize: 3, places });
    const lastCut = async () => (await person.call(getMe)).lastCutAt;
    await store.step(1, 'start');
    expect(await visits(person)).toMatchObject([{ state: 'waiting', childAgeBand: '10s' }]);
    expect(await lastCut()).toBeNull();

    await store.step(2, 'start');
    await store.undo(2, 'start');
    expect(await visits(person)).toHaveLength(1);
    expect(await lastCut()).toBeNull();
    for (const [number, step] of [
      [2, 'start'],
      [2, 'start'],
      [2, 'finish'],
      [3, 'start'],
    ])
      await store.step(number, step);
    expect(await visits(person)).toHaveLength(2);
    expect(Date.parse(await lastCut())).toBe(salon.clock.now());

    const rows = await salon.deps.db.select().from(lineTickets).where(eq(lineTickets.userId, person.userId));
    expect(await scan(friend, rows.find(({ kind }) => kind === 'own').barcode)).toBe(
      '409 ticket_already_used',
    );
    expect(await scan(friend, (await latest(person)).checkIn.places[2].barcode)).toMatch(/^20\d$/);

    await store.checkIn(person, { partySize: 2, places: places.slice(0, 2) });
    for (const number of [4, 5]) expect((await store.step(number, 'start')).status).toBe(200);
    expect(await visits(person)).toHaveLength(3);
  });

  test('"You\'re next" is pushed once for a party, when it reaches the front', async () => {
    const store = await openStore();
    const person = await customer();
    await store.issue();
    await store.checkIn(person, { partySize: 2 });
    expect(await pushes(person)).toEqual([]);
    await store.step(1, 'start');
    await store.step(2, 'start');
    expect(await pushes(person)).toEqual([expect.stringMatching(/You're next.*Number 2/s)]);
  });

  test('three missed check-ins pause it for a week, but only where a push could reach the phone', async () => {
    const store = await openStore();
    const person = await customer();
    async function miss() {
      await Promise.all([store.order(), person.renew()]);
      const { numbers } = (await store.checkIn(person, { partySize: 2 })).json;
      for (const number of numbers) await store.step(number, 'absent');
      pass(11);
      await salon.runJob('settle-lines');
    }
    for (let missed = 0; missed < 3; missed++) await miss();
    expect(await latest(person)).toMatchObject({ reachable: false, suspendedUntil: null });

    await person.call(updateMe, { body: { pushToken: 'ExponentPushToken[queue]' } });
    for (let missed = 0; missed < 3; missed++) await miss();
    const untilMs = salon.clock.now() - MINUTE_MS + 7 * DAY_MS;
    expect(Date.parse((await latest(person)).suspendedUntil)).toBe(untilMs);
    salon.clock.set(untilMs - 1);
    await person.renew();
    await store.order();
    expect(codeOf(await store.checkIn(person))).toBe('409 check_in_closed missed_too_often');
    salon.clock.set(untilMs);
    expect(codeOf(await store.checkIn(person))).toBe('200');
  });

  test('is limited to 30 a day', async () => {
    const store = await openStore();
    const person = await customer();
    for (let joined = 0; joined < 30; joined++)
      await store.step((await store.checkIn(person)).json.numbers[0], 'remove');
    expect(codeOf(await store.checkIn(person))).toBe('429 rate_limited');
  });

  test('is in the export, and deleting the account gives up its places and cuts the link', async () => {
    const store = await openStore();
    const person = await customer();
    const { id } = (
      await store.checkIn(person, {
        partySize: 2,
        places: [{ kind: 'own' }, { kind: 'child', childAgeBand: 'child' }],
      })
    ).json;
    await store.issue();
    await store.step(1, 'start');
    expect((await person.call(exportMe)).checkIns).toMatchObject([
      { storeCode: store.code, places: [{ state: 'cutting' }, { state: 'waiting', childAgeBand: 'child' }] },
    ]);
    await person.call(deleteMe);
    expect(await store.order()).toEqual([3]);
    expect(await store.wait()).toMatchObject({ waiting: 1 });
    expect((await store.step(1, 'finish')).status).toBe(200);
    expect(JSON.stringify(await salon.deps.db.select().from(lineTickets))).not.toMatch(
      new RegExp(`${person.userId}|${id}`),
    );
  });
});
