import { deleteMe, exportMe, getMe } from '@salon/contract/me';
import { arriveAtStore, cancelCheckIn, createCheckIn, getLatestCheckIn } from '@salon/contract/queue';
import { listTickets } from '@salon/contract/tickets';
import { DAY_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { describe, expect, test } from 'vitest';
import { codeOf, lineTests } from '../../testing/line-store.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn } from '../../testing/sign-in.ts';
import { everyDay } from '../../testing/stores.ts';
import { places } from '../line/schema.ts';

const salon = await salonForFile();
const { pass, openStore, pushes } = await lineTests(salon);
const customer = (email) => signIn(salon, email);
const latest = (person) => person.call(getLatestCheckIn);
const visits = async (person) => (await person.call(listTickets)).tickets;
const scan = async (person, barcode) =>
  codeOf(
    await salon.request('POST', '/tickets', { token: person.token, body: { barcode, forChild: false } }),
  );

test('takes a party of up to five, and one check-in a person', async () => {
  const [store, other] = [await openStore(), await openStore()];
  const [person, alias, stranger] = [
    await customer('one@example.com'),
    await customer('one+2@example.com'),
    await customer(),
  ];
  const own = { kind: 'own' };
  for (const body of [
    ...[0, 6, 1.5, '2'].map((partySize) => ({ partySize })),
    { partySize: 2, places: [own] },
    { partySize: 2, places: [own, own] },
    { partySize: 1, places: [{ kind: 'child' }] },
  ])
    expect(codeOf(await store.checkIn(person, body))).toBe('400 invalid_request');
  await expect(
    person.call(createCheckIn, { params: { code: 'NOWHERE' }, body: { partySize: 1 } }),
  ).rejects.toMatchObject({ code: 'not_found' });

  const key = { 'idempotency-key': 'join' };
  const first = await store.checkIn(person, { partySize: 5 }, key);
  expect((await store.checkIn(person, { partySize: 5 }, key)).json).toEqual(first.json);
  expect(first.json.places.map(({ kind, barcode }) => [kind, barcode])).toEqual([
    ['own', null],
    ...Array(4).fill(['guest', null]),
  ]);
  for (const again of [person, alias])
    expect(codeOf(await other.checkIn(again))).toBe('409 already_checked_in');
  expect((await latest(alias)).checkIn).toBeNull();

  const cancel = ({ call }) => call(cancelCheckIn, { params: { id: first.json.id } });
  for (const another of [stranger, alias])
    await expect(cancel(another)).rejects.toMatchObject({ code: 'not_found' });
  await cancel(person);
  await cancel(person);
  await store.undo(1, 'remove');
  expect(await store.order()).toEqual([]);
  expect((await other.checkIn(alias)).json.numbers).toEqual([1]);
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
  const store = await openStore({ hours: everyDay('10:00-11:30') });
  const attempt = async (partySize = 1) => codeOf(await store.checkIn(await customer(), { partySize }));
  const pause = (paused) => store.send('PATCH', '/queue', { body: { paused } });
  await pause(true);
  expect(await attempt()).toBe('409 check_in_closed paused');
  expect(codeOf(await (await store.pair('kiosk')).send('POST', '/tickets'))).toBe(
    '409 check_in_closed paused',
  );
  expect(await store.wait()).toMatchObject({ checkIn: false });
  await pause(false);
  expect([await attempt(5), await attempt(2)]).toEqual(['409 check_in_closed past_closing', '200']);
  pass(30);
  await store.order();
  expect(await attempt()).toBe('409 check_in_closed store_closed');
});

describe('a place on its way', () => {
  test('is not called before it is due or here, and keeps its position', async () => {
    const store = await openStore();
    const [early, punctual] = [await customer(), await customer()];
    const { id } = (await store.checkIn(early, { partySize: 1, travelMinutes: 30 })).json;
    const [{ promise }] = (await store.checkIn(punctual, { partySize: 1, travelMinutes: 15 })).json.places;
    expect(promise.low).toBeGreaterThanOrEqual(15);
    expect(await store.press(1, 'next')).toBeNull();
    for (const _ of [3, 4]) await store.issue();
    expect(await store.order()).toEqual([3, 4, 1, 2]);
    expect(await store.press(1, 'next')).toBe(3);
    pass(15);
    expect(await store.order()).toEqual([2, 4, 1]);
    for (const _ of [1, 2]) await early.call(arriveAtStore, { params: { id } });
    expect(await store.order()).toEqual([1, 2, 4]);
    await expect(punctual.call(arriveAtStore, { params: { id } })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test.each([
    [1, 8],
    [3, 12],
  ])('at a store with %i seats is one of %i at most, and walk-ins still get in', async (seats, cap) => {
    const store = await openStore({ seats });
    const parties = [];
    for (let taken = 0; taken < cap; taken += 4) {
      const person = await customer();
      parties.push({ person, id: (await store.checkIn(person, { partySize: 4 })).json.id });
    }
    const late = await customer();
    expect(codeOf(await store.checkIn(late))).toBe('409 check_in_closed too_many_on_the_way');
    expect((await (await store.pair('kiosk')).issue()).number).toBe(cap + 1);
    await parties[0].person.call(arriveAtStore, { params: { id: parties[0].id } });
    expect(codeOf(await store.checkIn(late))).toBe('200');
  });

  test('is told to leave by its promise while the counter is silent', async () => {
    const store = await openStore();
    const person = await customer();
    for (const _ of [1, 2, 3, 4, 5, 6]) await store.issue();
    const [{ promise }] = (await store.checkIn(person, { partySize: 1, travelMinutes: 10 })).json.places;
    pass(promise.low - 13);
    await salon.runJob('settle-lines');
    expect(await pushes(person)).toEqual([]);
    pass(1);
    await salon.runJob('settle-lines');
    expect(await pushes(person)).toEqual([expect.stringContaining('Leave now')]);
  });

  test('is told once to leave, when the line says so, and once that it is next', async () => {
    const store = await openStore();
    const person = await customer();
    for (const _ of [1, 2, 3, 4]) await store.issue();
    await store.checkIn(person, { partySize: 2, travelMinutes: 10 });
    await salon.runJob('settle-lines');
    expect(await pushes(person)).toEqual([]);
    for (const number of [1, 2, 3]) await store.step(number, 'remove');
    await salon.runJob('settle-lines');
    expect(await pushes(person)).toEqual([expect.stringContaining('Leave now')]);
    pass(10);
    for (const _ of [4, 5, 6]) await store.press(1, 'next');
    expect((await pushes(person)).slice(1)).toEqual([expect.stringMatching(/You're next.*Number 5/s)]);
  });
});

test("an own or a child's cut becomes a visit ticket at its start, and a guest's does not", async () => {
  const store = await openStore();
  const [person, friend] = [await customer(), await customer()];
  const party = [{ kind: 'child', childAgeBand: '10s' }, { kind: 'own' }, { kind: 'guest' }];
  await store.checkIn(person, { partySize: 3, places: party });
  const lastCut = async () => (await person.call(getMe)).lastCutAt;
  await store.press(1, 'next');
  expect(await visits(person)).toMatchObject([{ state: 'waiting', childAgeBand: '10s' }]);
  expect(await lastCut()).toBeNull();

  await store.press(1, 'next');
  await store.press(1, 'not-here');
  expect(await visits(person)).toHaveLength(1);
  expect(await lastCut()).toBeNull();
  for (const step of ['start', 'start', 'finish']) await store.step(2, step);
  expect(await visits(person)).toHaveLength(2);
  expect(Date.parse(await lastCut())).toBe(salon.clock.now());

  const [, own, guest] = (await latest(person)).checkIn.places;
  expect([await scan(friend, own.barcode), await scan(friend, guest.barcode)]).toEqual([
    '409 ticket_already_used',
    '200',
  ]);

  await store.checkIn(person, { partySize: 2, places: party.slice(0, 2) });
  for (const number of [4, 5]) expect((await store.step(number, 'start')).status).toBe(200);
  expect(await visits(person)).toHaveLength(3);
});

test("three misses pause a person's check-in for a week, with or without a push, unless called too early", async () => {
  const store = await openStore();
  const accounts = await Promise.all([1, 2, 3].map((tag) => customer(`often+${tag}@example.com`)));
  async function miss(person, travelMinutes) {
    await store.order();
    const { numbers } = (await store.checkIn(person, { partySize: 2, travelMinutes })).json;
    for (const number of numbers) await store.step(number, 'absent');
    pass(11);
  }
  for (const person of accounts) await miss(person, 20);
  expect(await latest(accounts[0])).toMatchObject({ reachable: false, suspendedUntil: null });

  for (const person of accounts) await miss(person, 0);
  const untilMs = salon.clock.now() - MINUTE_MS + 7 * DAY_MS;
  expect(Date.parse((await latest(accounts[0])).suspendedUntil)).toBe(untilMs);
  salon.clock.set(untilMs - 1);
  await store.order();
  expect(codeOf(await store.checkIn(accounts[0]))).toBe('409 check_in_closed missed_too_often');
  salon.clock.set(untilMs);
  expect(codeOf(await store.checkIn(accounts[0]))).toBe('200');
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
  const party = [{ kind: 'own' }, { kind: 'child', childAgeBand: 'child' }];
  const { id } = (await store.checkIn(person, { partySize: 2, places: party })).json;
  await store.issue();
  await store.step(1, 'start');
  expect((await person.call(exportMe)).checkIns).toMatchObject([
    { storeCode: store.code, places: [{ state: 'cutting' }, { state: 'waiting', childAgeBand: 'child' }] },
  ]);
  const link = new RegExp(`${person.userId}|${id}`);
  expect((await store.send('POST', '/sync')).text).not.toMatch(link);
  await person.call(deleteMe);
  expect(await store.order()).toEqual([3]);
  expect((await store.step(1, 'finish')).status).toBe(200);
  expect(JSON.stringify(await salon.deps.db.select().from(places))).not.toMatch(link);
});
