import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { UNLISTED_HOURS } from '../stores/opening-hours.ts';
import { DAY_MS, MINUTE_MS } from '../time/duration.ts';
import { closedReason, minutesUntilLeaving, suspendedUntil } from './check-in.ts';
import { changeTickets, closeDay, expireHolds, join, joiningWaits, liveCount } from './line.ts';
import { lineEndsAt } from './line-day.ts';
import { COUNTER_STEPS, servingOrder, stateOf, takeStep, undoStep } from './place.ts';
import { minutesToChair } from './soonest-chair.ts';
import { estimateWaits, learnFromPromise, NO_EXPERIENCE, paceOf, rememberCut } from './wait-estimate.ts';

const EMPTY = { nextNumber: 1, stylists: 2, experience: NO_EXPERIENCE, tickets: [] };
const lineOf = (people) => join(EMPTY, Array(people).fill({}), 0);
const change = (line, number, how) =>
  changeTickets(line, (ticket) => (ticket.number === number ? (how(ticket) ?? ticket) : ticket));
const step = (line, number, name, minute) =>
  change(line, number, (ticket) => takeStep(ticket, name, minute * MINUTE_MS));
const order = (line) => servingOrder(line.tickets).map(({ number }) => number);
const states = (line) => line.tickets.map(stateOf);

describe('the line', () => {
  const event = fc.record({
    kind: fc.constantFrom('join', 'join', 'step', 'step', 'step', 'undo', 'wait'),
    pick: fc.nat(),
    step: fc.constantFrom(...COUNTER_STEPS),
    cancel: fc.boolean(),
  });

  test('no sequence of events loses, doubles or reorders a ticket', () => {
    fc.assert(
      fc.property(fc.array(event, { minLength: 20, maxLength: 120 }), (events) => {
        let line = EMPTY;
        let issued = 0;
        let nowMs = 0;
        for (const { kind, pick, step: name, cancel } of events) {
          nowMs += kind === 'wait' ? (pick % 12) * MINUTE_MS : 1;
          line = expireHolds(line, nowMs);
          const before = line;
          const number = (pick % Math.max(1, issued)) + 1;
          if (kind === 'join') {
            issued += (pick % 3) + 1;
            line = join(line, Array((pick % 3) + 1).fill({}), nowMs);
            expect(order(line).slice(0, order(before).length)).toEqual(order(before));
          } else if (kind !== 'wait') {
            const taken = name === 'remove' && cancel ? 'cancel' : name;
            const how = (ticket) =>
              kind === 'undo' ? undoStep(ticket, name) : takeStep(ticket, taken, nowMs);
            line = change(line, number, how);
            const others = (of) => order(of).filter((other) => other !== number);
            expect(others(line)).toEqual(others(before));
            expect(change(line, number, how)).toEqual(line);
            if (kind === 'step' && taken !== 'cancel' && states(line).join() !== states(before).join())
              expect(change(line, number, (ticket) => undoStep(ticket, name)).tickets).toEqual(
                before.tickets,
              );
          }

          const all = Array.from({ length: issued }, (_, index) => index + 1);
          const inState = (...wanted) => all.filter((n) => wanted.includes(stateOf(line.tickets[n - 1])));
          expect(line.tickets.map((ticket) => ticket.number)).toEqual(all);
          expect(order(line).toSorted((a, b) => a - b)).toEqual(inState('waiting', 'called'));
          expect(liveCount(line)).toBe(issued - inState('cutting', 'done', 'cancelled', 'missed').length);
          const untouched = all.filter((n) => line.tickets[n - 1].steps.length === 0);
          expect(order(line).slice(order(line).length - untouched.length)).toEqual(untouched);
        }
      }),
      { seed: 20270105, numRuns: 150 },
    );
  });

  test('others pass an absent customer, who goes next on arriving within 10 minutes', () => {
    const held = step(step(step(lineOf(4), 1, 'call', 0), 1, 'absent', 1), 2, 'start', 2);
    expect(order(held)).toEqual([3, 4]);
    expect(liveCount(held)).toBe(3);
    expect(order(step(expireHolds(held, 11 * MINUTE_MS), 1, 'arrive', 11))).toEqual([1, 3, 4]);

    const missed = expireHolds(held, 11 * MINUTE_MS + 1);
    expect(states(missed)[0]).toBe('missed');
    expect(takeStep(missed.tickets[0], 'arrive', 12 * MINUTE_MS)).toBeNull();
  });

  test('an arrival tapped in time on an offline counter beats the miss', () => {
    const missed = expireHolds(step(lineOf(2), 1, 'absent', 0), 15 * MINUTE_MS);
    expect(order(step(missed, 1, 'arrive', 9))).toEqual([1, 2]);
  });

  test('the end of the day cancels those waiting, and learns nothing from a forgotten cut', () => {
    const closed = closeDay(step(step(lineOf(3), 1, 'start', 0), 2, 'absent', 25), 30 * MINUTE_MS);
    expect(states(closed)).toEqual(['done', 'cancelled', 'cancelled']);
    expect(closed.nextNumber).toBe(1);
    expect(closed.experience.cutSeconds).toEqual([]);
  });

  test.each([
    ['10:00-20:00', [{ opens: 600, closes: 1200 }], '01-05T10:00', '01-05T21:00'],
    [
      'a lunch break',
      [
        { opens: 600, closes: 720 },
        { opens: 840, closes: 1200 },
      ],
      '01-05T10:00',
      '01-05T21:00',
    ],
    ['overnight', [{ opens: 1080, closes: 1560 }], '01-05T18:00', '01-06T03:00'],
    ['overnight, after midnight', [{ opens: 1080, closes: 1560 }], '01-06T01:00', '01-06T03:00'],
    ['never closed', [{ opens: 0, closes: 1440 }], '01-05T03:59', '01-05T04:00'],
    ['never closed, from 04:00', [{ opens: 0, closes: 1440 }], '01-05T04:00', '01-06T04:00'],
    ['unlisted', null, '01-05T12:00', '01-06T04:00'],
  ])('when the day ends: %s', (_, day, started, ends) => {
    const tokyo = (time) => Date.parse(`2027-${time}+09:00`);
    const store = {
      hours: { ...UNLISTED_HOURS, weekly: Array(7).fill(day) },
      clock: { offsetMinutes: 540, nextChange: null },
    };
    expect(lineEndsAt(store, tokyo(started))).toBe(tokyo(ends));
  });
});

describe('the wait', () => {
  const paceAt = (minutes) =>
    paceOf(
      Array(60)
        .fill(minutes * MINUTE_MS)
        .reduce(rememberCut, NO_EXPERIENCE),
    );
  const expected = (ahead, floor, pace) => estimateWaits(ahead + 1, floor, pace).at(-1).expected;

  test('is nothing while a chair is free', () => {
    expect(joiningWaits(EMPTY, 3, 0).map(({ high }) => high > 1)).toEqual([false, false, true]);
  });

  test("follows the store's pace, its stylists and the cuts under way", () => {
    const one = { stylists: 1, cuttingForMs: [] };
    expect(expected(4, one, paceAt(8))).toBeCloseTo(35, 0);
    expect(expected(4, one, paceAt(18))).toBeCloseTo(71, 0);
    expect(expected(4, { ...one, stylists: 2 }, paceAt(8))).toBeCloseTo(17, 0);
    expect(expected(0, { ...one, cuttingForMs: [3 * MINUTE_MS] }, paceAt(18))).toBeCloseTo(15, 0);
    expect(expected(0, { ...one, cuttingForMs: [40 * MINUTE_MS] }, paceAt(18))).toBeGreaterThan(0);
  });

  test('never falls further down the line', () => {
    const cuts = fc.array(fc.integer({ min: 0, max: 90 * MINUTE_MS }), { maxLength: 8 });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 6 }), cuts, cuts, (stylists, cuttingForMs, past) => {
        const waits = estimateWaits(
          20,
          { stylists, cuttingForMs },
          paceOf(past.reduce(rememberCut, NO_EXPERIENCE)),
        );
        waits.forEach((wait, place) => {
          expect(wait.low).toBeLessThan(wait.high);
          expect(wait.expected).toBeGreaterThanOrEqual(waits[place - 1]?.expected ?? 0);
        });
      }),
      { seed: 5 },
    );
  });

  test('takes cut times from start and finish, leaves out slips, and forgets an undone finish', () => {
    let line = [1, 2, 3].reduce((sofar, number) => step(sofar, number, 'start', 0), lineOf(3));
    line = step(step(step(line, 1, 'finish', 1), 2, 'finish', 9), 3, 'finish', 200);
    expect(line.experience.cutSeconds).toEqual([540]);
    expect(change(line, 2, (ticket) => undoStep(ticket, 'finish')).experience.cutSeconds).toEqual([]);
  });

  test('reaches further up at a store that keeps running late', () => {
    const range = (experience) => joiningWaits({ ...lineOf(8), experience }, 1, 0)[0];
    const late = Array(20).fill('late').reduce(learnFromPromise, NO_EXPERIENCE);
    expect(range(late).high).toBeGreaterThan(range(NO_EXPERIENCE).high + 3);
  });

  test('overlaps the journey only where one can check in', () => {
    expect(minutesToChair({ distanceKm: 1, wait: { low: 10, high: 14 }, waiting: 2 })).toBe(15);
    expect(minutesToChair({ distanceKm: 1, wait: null, waiting: 2 })).toBe(27);
    expect(minutesToChair({ distanceKm: 1, wait: null, waiting: null })).toBeNull();
  });
});

describe('check-in', () => {
  const OPEN = {
    hasCounter: true,
    open: true,
    paused: false,
    contactAtMs: 0,
    closesAtMs: 45 * MINUTE_MS,
    waitMinutes: 30,
    full: false,
  };

  test.each([
    [{}, null],
    [{ hasCounter: false }, 'no_counter'],
    [{ open: false }, 'store_closed'],
    [{ paused: true }, 'paused'],
    [{ contactAtMs: -1 }, 'counter_offline'],
    [{ waitMinutes: 31 }, 'past_closing'],
    [{ waitMinutes: 500, closesAtMs: null }, null],
    [{ full: true }, 'line_full'],
  ])('%o closes it for %s', (difference, reason) => {
    expect(closedReason({ ...OPEN, ...difference }, 15 * MINUTE_MS)).toBe(reason);
  });

  test('three misses in 30 days suspend it for a week', () => {
    const days = (...numbers) => numbers.map((day) => day * DAY_MS);
    expect(suspendedUntil(days(1, 2), 3 * DAY_MS)).toBeNull();
    expect(suspendedUntil(days(0, 30, 12), 31 * DAY_MS)).toBe(37 * DAY_MS);
    expect(suspendedUntil(days(0, 12, 30), 37 * DAY_MS)).toBeNull();
    expect(suspendedUntil(days(0, 12, 31), 32 * DAY_MS)).toBeNull();
  });

  test('leaving allows for the journey', () => {
    expect(minutesUntilLeaving({ low: 30, high: 45 }, 10)).toBe(18);
    expect(minutesUntilLeaving({ low: 5, high: 15 }, 10)).toBe(0);
  });
});
