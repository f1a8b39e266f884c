import { getIssuedTicket, getLatestCheckIn } from '@salon/contract/queue';
import { listTickets } from '@salon/contract/tickets';
import { partyStanding } from '@salon/domain/line/standing';
import { supersedes } from '@salon/domain/line/versions';
import { describe, expect, test, vi } from 'vitest';
import { codeOf, lineTests } from '../../testing/line-store.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn } from '../../testing/sign-in.ts';
import { everyDay } from '../../testing/stores.ts';
import { lines } from './schema.ts';

const salon = await salonForFile();
const { at, pass, openStore, pushes } = await lineTests(salon);
const DAYTIME = { hours: everyDay('10:00-20:00') };
const visits = async (person) => (await person.call(listTickets)).tickets;
const stateOf = async ({ barcode }) => (await salon.call(getIssuedTicket, { params: { barcode } })).state;
const scan = async (person, { barcode }) =>
  codeOf(
    await salon.request('POST', '/tickets', {
      token: await person.renew(),
      body: { barcode, forChild: false },
    }),
  );

/** What a phone says that read its check-in once, and has only followed the line since. */
async function phoneOf(person, store) {
  const { checkIn } = await person.call(getLatestCheckIn);
  const places = checkIn.places.map((place) => ({ ...place, day: checkIn.day }));
  return async () => partyStanding(places, await store.line(), salon.clock.now(), checkIn.travelMinutes).is;
}

async function checkedIn(store, body) {
  const person = await signIn(salon);
  await store.checkIn(person, body);
  return person;
}

describe('taps that are heard late', () => {
  test("an offline Start and Undo leave another tablet's later Start alone", async () => {
    const a = await openStore();
    const [b, person] = [await a.pair(), await checkedIn(a)];
    pass(3);
    await b.step(1, 'start');
    const before = await visits(person);
    await a.step(1, 'start', 1);
    await a.undo(1, 'start', 1);
    expect((await a.line()).cutting).toEqual([1]);
    expect(before).toHaveLength(1);
    expect(await visits(person)).toEqual(before);
  });

  test.each([3, 15])(
    'an offline hold does not hold again someone who arrived %i minutes later',
    async (minutes) => {
      const a = await openStore();
      const b = await a.pair();
      for (const _ of [1, 2]) await a.issue();
      pass(minutes);
      for (const step of ['call', 'absent', 'arrive']) await b.step(2, step);
      for (const step of ['call', 'absent']) await a.step(2, step, 1);
      expect((await a.line()).waiting.map(({ number }) => number)).toEqual([2, 1]);
    },
  );

  test('a hold that was undone offline never ran out', async () => {
    const store = await openStore();
    const ticket = await store.issue();
    pass(12);
    for (const step of ['call', 'absent']) await store.step(1, step, 1);
    for (const step of ['absent', 'call']) await store.undo(1, step, 1);
    expect(await stateOf(ticket)).toBe('waiting');
  });

  test('a tap that is heard before the one that it follows takes effect once that is heard', async () => {
    const store = await openStore();
    const ticket = await store.issue();
    pass(5);
    expect(codeOf(await store.step(1, 'remove', 1))).toBe('200');
    expect(codeOf(await store.step(1, 'start', 3))).toBe('409 conflict');
    await store.undo(1, 'remove', 2);
    expect(await stateOf(ticket)).toBe('cutting');
  });

  test("a cut sent after the day's end is done, with a survey timed from the tap, for 24 hours", async () => {
    const store = await openStore(DAYTIME);
    pass(520);
    await store.order();
    const person = await checkedIn(store);
    const forgotten = await store.issue();
    pass(82);
    await salon.runJob('settle-lines');
    const tomorrows = await store.issue();
    expect(codeOf(await store.step(1, 'start', 530))).toBe('200');
    await store.step(1, 'finish', 540);
    expect((await person.call(getLatestCheckIn)).checkIn.places[0].state).toBe('done');
    expect(await visits(person)).toMatchObject([{ scannedAt: at(530), state: 'open' }]);
    expect([tomorrows.number, await stateOf(tomorrows)]).toEqual([1, 'waiting']);

    salon.clock.set(at(600 + 24 * 60));
    expect(codeOf(await store.step(2, 'start', 545))).toBe('404 not_found');
    expect(await stateOf(forgotten)).toBe('cancelled');
  });

  test("a tap never reaches a later day's holder of its number", async () => {
    const store = await openStore(DAYTIME);
    pass(23 * 60);
    await store.issue();
    expect(codeOf(await store.step(1, 'start', 5))).toBe('404 not_found');
  });
});

describe('Undo', () => {
  test('of Arrived, after the hold would have run out, leaves the place on hold', async () => {
    const store = await openStore();
    const phone = await phoneOf(await checkedIn(store), store);
    await store.step(1, 'absent');
    pass(8);
    await store.step(1, 'arrive');
    pass(3);
    await store.undo(1, 'arrive');
    expect(await phone()).toBe('held');
    expect(codeOf(await store.step(1, 'arrive'))).toBe('200');
    expect(await phone()).toBe('next');
  });

  test('of Remove shows on a phone that saw the place cancelled', async () => {
    const store = await openStore();
    const person = await checkedIn(store);
    await store.step(1, 'remove');
    const phone = await phoneOf(person, store);
    expect(await phone()).toBe('cancelled');
    await store.undo(1, 'remove');
    await store.step(1, 'call');
    expect(await phone()).toBe('called');
  });

  test('of Remove gives no second place to someone who has checked in again, here or elsewhere', async () => {
    const [store, other] = [await openStore(), await openStore()];
    const person = await checkedIn(store);
    await store.step(1, 'remove');
    await store.checkIn(person);
    await store.undo(1, 'remove');
    expect(await store.order()).toEqual([2]);
    await store.step(2, 'remove');
    await other.checkIn(person);
    await store.undo(2, 'remove');
    expect([await store.order(), await other.order()]).toEqual([[], [1]]);
  });
});

describe('a scan', () => {
  test('of a removed or missed ticket earns nothing, until that is undone', async () => {
    const store = await openStore();
    const person = await signIn(salon);
    const [first, second] = [await store.issue(), await store.issue()];
    await store.step(1, 'remove');
    expect(await scan(person, first)).toBe('409 ticket_not_served');
    expect(await scan(person, second)).toBe('200');
    await store.step(2, 'absent');
    pass(11);
    await salon.runJob('settle-lines');
    expect(await visits(person)).toEqual([]);
    await store.undo(2, 'absent');
    expect(await visits(person)).toHaveLength(1);
  });

  test('stands when the day ends with its ticket never tapped, as at a store with only a kiosk', async () => {
    const store = await openStore(DAYTIME);
    const person = await signIn(salon);
    const [early, late] = [await store.issue(), await store.issue()];
    await scan(person, early);
    pass(601);
    await salon.runJob('settle-lines');
    expect(await scan(person, late)).toBe('200');
    expect(await visits(person)).toHaveLength(2);
  });

  test('at 00:10 takes a ticket from 23:50 that is still in line', async () => {
    const store = await openStore();
    pass(770);
    const ticket = await store.issue();
    pass(20);
    expect(await scan(await signIn(salon), ticket)).toBe('200');
  });
});

describe("a store's hours", () => {
  test.each([
    ['at 21:10', DAYTIME, 610, 23 * 60],
    ['on a closed day', { hours: everyDay('X') }, 0, null],
  ])('shut the kiosk %s', async (_, fields, minute, opens) => {
    const store = await openStore(fields);
    const kiosk = await store.pair('kiosk');
    pass(minute);
    expect(codeOf(await kiosk.send('POST', '/tickets'))).toBe('409 check_in_closed store_closed');
    expect(await store.line()).toMatchObject({ kioskClosed: 'store_closed', opensAt: opens && at(opens) });
  });

  test.each([
    [{ hours: everyDay('10:00-18:00') }, DAYTIME],
    [{ timeZone: 'Pacific/Auckland' }, { timeZone: 'Asia/Tokyo' }],
    [{ timeZone: 'Pacific/Honolulu' }, { timeZone: 'Asia/Tokyo' }],
  ])('can be changed to %j and back over five who wait at 19:05', async (slip, back) => {
    const store = await openStore(DAYTIME);
    pass(485);
    for (const _ of [1, 2, 3, 4]) await store.issue();
    await store.edit(slip);
    pass(5);
    await store.issue();
    await salon.runJob('settle-lines');
    await store.edit(back);
    pass(109);
    await salon.runJob('settle-lines');
    expect(await store.order()).toEqual([1, 2, 3, 4, 5]);
    expect((await store.line()).calledOff).toBe(false);
  });

  test('set to X tell those in line at once, and end the day an hour later', async () => {
    const store = await openStore(DAYTIME);
    for (const _ of [1, 2, 3, 4]) await store.issue();
    const person = await checkedIn(store, { partySize: 1, travelMinutes: 5 });
    const phone = await phoneOf(person, store);
    expect(await phone()).toBe('leave_at');
    await store.edit({ hours: everyDay('10:00-20:00', `${at(0).slice(0, 10)}: X`) });
    expect(await phone()).toBe('store_closed');
    await vi.waitFor(
      async () =>
        expect(await pushes(person)).toEqual([expect.stringMatching(/has closed.*hours have changed/s)]),
      20_000,
    );
    pass(59);
    expect(await store.order()).toHaveLength(5);
    pass(1);
    expect(await store.order()).toEqual([]);
  });
});

describe('one true message', () => {
  test('for someone who is called, absent, back and in the chair', async () => {
    const store = await openStore();
    await store.issue();
    const phone = await phoneOf(await checkedIn(store, { partySize: 1, travelMinutes: 15 }), store);
    const said = [await phone()];
    for (const step of ['call', 'absent', 'arrive', 'start', 'finish']) {
      await store.step(2, step);
      said.push(await phone());
    }
    expect(said).toEqual(['leave_now', 'called', 'held', 'next', 'in_chair', 'done']);
  });

  test('for a party whose first was removed and the others cut', async () => {
    const store = await openStore();
    const phone = await phoneOf(await checkedIn(store, { partySize: 3 }), store);
    await store.step(1, 'remove');
    for (const number of [2, 3]) await store.step(number, 'finish');
    expect(await phone()).toBe('done');
  });
});

describe('a step back in time', () => {
  test('by a restored backup gives the line that tablets then show', async () => {
    const store = await openStore();
    const late = await store.line();
    pass(1);
    await store.issue();
    const shown = await store.line();
    await salon.deps.db.update(lines).set({ version: 1 });
    pass(1);
    const restored = await store.line();
    expect(restored.version).toBeLessThan(shown.version);
    expect([supersedes(restored, shown), supersedes(late, shown)]).toEqual([true, false]);
  });

  test("by the server's clock loses no ticket, and changes no order", async () => {
    const store = await openStore();
    pass(10);
    const [first, second] = [await store.issue(), await store.issue()];
    await store.step(2, 'absent');
    pass(-5);
    await store.issue();
    expect(await store.order()).toEqual([1, 3, 2]);
    expect(codeOf(await store.step(1, 'start', 5))).toBe('200');
    await store.step(2, 'arrive');
    expect([await stateOf(first), await stateOf(second)]).toEqual(['cutting', 'waiting']);
  });

  test.each([3, 23, 48, 40 * 24])(
    'after the clock ran %i hours fast goes on with the true day, its numbers and everyone in line',
    async (hours) => {
      const store = await openStore(DAYTIME);
      for (const _ of [1, 2]) await store.issue();
      const person = await checkedIn(store);
      const phone = await phoneOf(person, store);
      for (const _ of [4, 5]) await store.issue();
      for (const number of [1, 5]) await store.step(number, 'remove');
      await store.press(1, 'next');
      pass(20 + hours * 60);
      const meanwhile = await store.issue();
      await store.press(2, 'done');

      salon.clock.set(at(25));
      expect(await store.order()).toEqual([3, 4, meanwhile.number]);
      const { number, wait } = await store.issue();
      expect(number).toBe(Math.max(5, meanwhile.number) + 1);
      expect(wait.high).toBeLessThan(90);
      expect(await phone()).toBe('next');
      expect(/still stands/.test((await pushes(person)).at(-1))).toBe(hours > 3);
      await store.step(meanwhile.number, 'start');
      expect([await stateOf(meanwhile), await store.press(1, 'next')]).toEqual(['cutting', 3]);
    },
  );
});
