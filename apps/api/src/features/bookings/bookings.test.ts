import { getBookableTimes, moveBooking } from '@salon/contract/bookings';
import { deleteMe, exportMe } from '@salon/contract/me';
import { arriveAtStore, cancelCheckIn, getLatestCheckIn } from '@salon/contract/queue';
import { expect, test, vi } from 'vitest';
import { codeOf, lineTests } from '../../testing/line-store.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn } from '../../testing/sign-in.ts';
import { everyDay, makeStore } from '../../testing/stores.ts';

const salon = await salonForFile();
const { at, pass, openStore, pushes } = await lineTests(salon);
const DAYTIME = { seats: 2, hours: everyDay('10:00-20:00 (19:30)') };
const latest = async (person) => (await person.call(getLatestCheckIn)).checkIn;

async function booker(store, minute, more) {
  const person = await signIn(salon);
  const reply = await store.checkIn(person, { partySize: 1, arriveAt: at(minute), ...more });
  return { ...person, reply, params: { id: reply.json.id } };
}

async function runTo(store, minute) {
  salon.clock.set(at(minute));
  await store.order();
  await salon.runJob('keep-bookings');
}

test('at an empty store, a booking is told when to leave, joins at its time and only once', async () => {
  const store = await openStore(DAYTIME);
  const person = await booker(store, 120, { partySize: 2, travelMinutes: 20 });
  expect(person.reply.json).toMatchObject({ numbers: [], joinedAt: null, arriveAt: at(120), partySize: 2 });
  expect(codeOf(await store.checkIn(person))).toBe('409 already_checked_in');
  expect((await store.send('GET', '/bookings')).json.bookings).toEqual([{ arriveAt: at(120), partySize: 2 }]);

  await runTo(store, 97);
  expect(await pushes(person)).toEqual([]);
  await runTo(store, 98);
  expect(await pushes(person)).toEqual([expect.stringContaining('Leave now')]);
  await runTo(store, 118);
  expect((await latest(person)).numbers).toEqual([]);
  await runTo(store, 120);
  await runTo(store, 121);
  expect(await latest(person)).toMatchObject({ ...person.params, numbers: [1, 2], arriveAt: at(120) });
  expect(await store.order()).toEqual([1, 2]);
  expect((await store.send('GET', '/bookings')).json.bookings).toEqual([]);
  expect((await pushes(person)).slice(1)).toEqual([expect.stringContaining("You're next")]);
});

test('at a busy store it takes the next number once the wait reaches the time left, and is not called early', async () => {
  const store = await openStore();
  const person = await booker(store, 60);
  for (const _ of [1, 2, 3]) await store.issue();
  await runTo(store, 1);
  expect((await latest(person)).numbers).toEqual([]);
  for (const _ of [4, 5, 6]) await store.issue();
  await runTo(store, 2);
  expect((await latest(person)).numbers).toEqual([7]);
  await store.issue();
  for (const number of [1, 2, 3, 4, 5, 6]) await store.step(number, 'remove');
  expect([await store.press(1, 'next'), await store.press(1, 'next')]).toEqual([8, null]);
  await runTo(store, 60);
  expect(await store.press(1, 'next')).toBe(7);
});

test("it can be moved or cancelled until it joins, and joins at once on I'm here", async () => {
  const store = await openStore(DAYTIME);
  const person = await booker(store, 60);
  const { params } = person;
  const move = (minute, who = person) => who.call(moveBooking, { params, body: { arriveAt: at(minute) } });
  expect(await move(24 * 60)).toMatchObject({ arriveAt: at(24 * 60), numbers: [] });
  await expect(move(600)).rejects.toMatchObject({ details: { reason: 'store_closed' } });
  await expect(move(90, await signIn(salon))).rejects.toMatchObject({ code: 'not_found' });
  expect((await latest(person)).arriveAt).toBe(at(24 * 60));
  await move(90);
  for (const _ of [1, 2]) expect((await person.call(arriveAtStore, { params })).numbers).toEqual([1]);
  await expect(move(120)).rejects.toMatchObject({ code: 'conflict' });
  expect(await store.press(1, 'next')).toBe(1);

  const other = await booker(store, 60);
  for (const _ of [1, 2]) await other.call(cancelCheckIn, { params: other.params });
  await runTo(store, 60);
  expect(await latest(other)).toMatchObject({ numbers: [], dropped: 'gave_up' });
  expect(await pushes(other)).toEqual([]);
  expect((await store.checkIn(other)).json.numbers).toEqual([2]);
  expect((await latest(other)).numbers).toEqual([2]);
});

test('a time is within the hours of the next 7 days, and can be booked while the store is closed', async () => {
  const store = await openStore(DAYTIME);
  const attempt = async (minute) => codeOf((await booker(store, minute)).reply);
  expect([await attempt(-5), await attempt(7 * 24 * 60 + 1), await attempt(510), await attempt(540)]).toEqual(
    [
      '400 invalid_request',
      '400 invalid_request',
      '409 check_in_closed past_last_admission',
      '409 check_in_closed store_closed',
    ],
  );
  pass(11 * 60);
  const person = await booker(store, 23 * 60);
  await runTo(store, 23 * 60 - 0.5);
  expect(await latest(person)).toMatchObject({ numbers: [], dropped: null });
  await runTo(store, 23 * 60);
  expect((await latest(person)).numbers).toEqual([1]);

  const { code } = await makeStore(salon.deps, 'TYPED');
  expect((await salon.call(getBookableTimes, { params: { code } })).times).toEqual([]);
});

test("a half hour takes half the store's cuts, also when people book at once", async () => {
  const store = await openStore(DAYTIME);
  const today = async () =>
    (
      await salon.call(getBookableTimes, {
        params: { code: store.code },
        query: { date: at(0).slice(0, 10) },
      })
    ).times;
  const times = await today();
  expect([times.length, times[0].time, times.at(-1).time]).toEqual([16, '11:30', '19:00']);

  const people = await Promise.all([60, 60, 70, 89].map((minute) => booker(store, minute)));
  expect(people.map(({ reply }) => codeOf(reply)).sort()).toEqual([
    '200',
    '200',
    ...Array(2).fill('409 check_in_closed time_full'),
  ]);
  expect((await today()).slice(0, 3).map(({ room }) => room)).toEqual([5, 0, 5]);
  const first = people.find(({ reply }) => reply.status === 200);
  await first.call(moveBooking, { params: first.params, body: { arriveAt: at(75) } });
  await first.call(cancelCheckIn, { params: first.params });
  expect((await today())[1].room).toBe(1);
  expect(codeOf((await booker(store, 60, { partySize: 2 })).reply)).toBe('409 check_in_closed time_full');
});

test.each([
  ['paused', /paused/, (store) => store.send('PATCH', '/queue', { body: { paused: true } })],
  ['counter_offline', /cannot be reached/, () => pass(16)],
])('one that the store cannot take when its time comes is told why: %s', async (dropped, why, cause) => {
  const store = await openStore(DAYTIME);
  const person = await booker(store, 60);
  await runTo(store, dropped === 'paused' ? 60 - 2 : 44);
  await cause(store);
  salon.clock.set(at(60));
  for (const _ of [1, 2]) await salon.runJob('keep-bookings');
  expect(await latest(person)).toMatchObject({ numbers: [], dropped });
  expect(await pushes(person)).toEqual([expect.stringMatching(why)]);
});

test('one whose time passed while the server was down is dropped, and never joins late', async () => {
  const store = await openStore(DAYTIME);
  const person = await booker(store, 60);
  await runTo(store, 91);
  expect(await latest(person)).toMatchObject({ numbers: [], dropped: null });
  await salon.runJob('drop-overdue-bookings');
  expect(await latest(person)).toMatchObject({ numbers: [], dropped: 'counter_offline' });
});

test('a closure tells those whose time it covers, at once, and no others', async () => {
  const store = await openStore(DAYTIME);
  const [today, tomorrow, later] = [
    await booker(store, 400),
    await booker(store, 24 * 60),
    await booker(store, 72 * 60),
  ];
  const told = (person, why) =>
    vi.waitFor(async () => expect(await pushes(person)).toEqual([expect.stringMatching(why)]), 20_000);
  await store.send('PUT', '/closure', { body: { reason: 'weather', serving: true } });
  await told(today, /booked time is cancelled.*closed early/s);
  await store.edit({ hours: everyDay('10:00-20:00', `${at(72 * 60).slice(0, 10)}: X`) });
  await told(later, /closed at that time/);
  await salon.runJob('keep-bookings');
  expect(await latest(tomorrow)).toMatchObject({ dropped: null });
});

test('a booking is in the export, and goes with the account', async () => {
  const store = await openStore(DAYTIME);
  const person = await booker(store, 60);
  expect((await person.call(exportMe)).bookings).toMatchObject([{ storeCode: store.code, arriveAt: at(60) }]);
  await person.call(deleteMe);
  await runTo(store, 60);
  expect(await store.order()).toEqual([]);
});
