import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { UNLISTED_HOURS } from '../stores/opening-hours.ts';
import { DAY_MS, MINUTE_MS } from '../time/duration.ts';
import { slotCapacity, slotStartOf } from './booking.ts';
import { chairsOf, pressChair, startInChair, undoChair } from './chairs.ts';
import { minutesUntilLeaving, missCounts, suspendedUntil } from './check-in.ts';
import { applyEntries, joinEntries, tapOn, undoOn } from './entries.ts';
import { NO_EXPERIENCE } from './experience.ts';
import { issueTickets } from './issue.ts';
import { lineDayAt } from './line-day.ts';
import { joiningWaits } from './line-waits.ts';
import { numberAfter, seriesOf } from './numbers.ts';
import { progressOf, stateOf } from './progress.ts';
import { minutesToChair } from './soonest-chair.ts';
import { STAFF_STEPS } from './steps.ts';
import { CHAIR_ACTIONS, emptyLine, servingOrder } from './store-line.ts';

const tokyo = (time) => Date.parse(`2027-${time}+09:00`);
const START = tokyo('01-05T11:00');
const storeOpen = (day) => ({
  code: 'S01',
  seats: 2,
  active: true,
  timesEditedAtMs: null,
  hours: { ...UNLISTED_HOURS, weekly: Array(7).fill(day) },
  clock: { offsetMinutes: 540, nextChange: null },
});

function lineOf(people) {
  const line = emptyLine(storeOpen([{ opens: 600, closes: 1200 }]), NO_EXPERIENCE, START);
  const barcodes = Array.from({ length: people }, (_, index) => `S01-20270105-${index + 1}`);
  return applyEntries(line, { tickets: issueTickets(line, { barcodes, series: 0 }, START) }, START);
}

describe('three tablets', () => {
  const act = fc.record({
    tablet: fc.nat(2),
    // No time passes between many taps, so that ties are common.
    seconds: fc.constantFrom(0, 0, 1, 45, 400),
    what: fc.constantFrom(
      ...STAFF_STEPS,
      ...CHAIR_ACTIONS.map((action) => `chair ${action}`),
      'undo',
      'undo',
      'chair undo',
      'scan',
      'issue',
      'sync',
      'sync',
    ),
    pick: fc.nat(20),
  });

  function entriesOf({ what, pick, tablet }, line, stamp, allBarcodes) {
    const [place, chair] = [line.places[pick % line.places.length], 1 + (pick % 2)];
    if (what === 'issue')
      return {
        tickets: issueTickets(
          line,
          { barcodes: [`S01-20270105-9${stamp.id}`], series: tablet + 1 },
          stamp.atMs,
        ),
      };
    if (what === 'scan')
      return startInChair(line, chair, allBarcodes[pick % allBarcodes.length], stamp) ?? {};
    if (what === 'chair undo') return undoChair(line, chair, stamp);
    if (what.startsWith('chair')) return pressChair(line, chair, what.slice(6), stamp);
    return { taps: [what === 'undo' ? undoOn(place, stamp) : tapOn(place, what, stamp)].filter(Boolean) };
  }

  /** Each tablet acts on what it has heard. Returns every entry on its own. */
  function play(acts) {
    const views = [lineOf(3), lineOf(3), lineOf(3)];
    let [all, nowMs] = [joinEntries(), START];
    for (const [index, each] of acts.entries()) {
      nowMs += each.seconds * 1_000;
      const stamp = { id: String(index), atMs: nowMs, device: `tablet ${each.tablet}` };
      const barcodes = [...lineOf(3).places, ...all.tickets].map(({ barcode }) => barcode);
      const made = each.what === 'sync' ? all : entriesOf(each, views[each.tablet], stamp, barcodes);
      if (made !== all) all = joinEntries(all, made);
      views[each.tablet] = applyEntries(views[each.tablet], made, nowMs);
    }
    return {
      nowMs,
      singles: Object.entries(all).flatMap(([kind, list]) => list.map((entry) => ({ [kind]: [entry] }))),
    };
  }

  function picture(deliveries, nowMs) {
    const line = deliveries.reduce((sofar, entries) => applyEntries(sofar, entries, nowMs), lineOf(3));
    return {
      places: Object.fromEntries(
        line.places.map((place) => [place.barcode, { number: place.number, ...progressOf(place, nowMs) }]),
      ),
      order: servingOrder(line, nowMs).map(({ barcode }) => barcode),
      chairs: chairsOf(line, nowMs).map(({ state, place, lastPress }) => [
        state,
        place?.barcode,
        lastPress?.id,
      ]),
      lastNumbers: line.lastNumbers,
    };
  }

  test('give the same line in any order of delivery, with repeats, and never the same number twice', () => {
    fc.assert(
      fc.property(
        fc.array(act, { minLength: 10, maxLength: 50 }),
        fc.infiniteStream(fc.nat()),
        (acts, luck) => {
          const { singles, nowMs } = play(acts);
          const shuffled = [...singles, ...singles.filter(() => luck.next().value % 3 === 0)]
            .map((entries) => [luck.next().value, entries])
            .sort(([a], [b]) => a - b)
            .map(([, entries]) => entries);
          const inOrder = picture(singles, nowMs);
          expect(picture(shuffled, nowMs)).toEqual(inOrder);
          const numbers = Object.values(inOrder.places).map(({ number }) => number);
          expect(new Set(numbers).size).toBe(numbers.length);
        },
      ),
      { seed: 13, numRuns: 300 },
    );
  });
});

describe('a place', () => {
  /** Each tap is `minute step device`, where `-step` undoes. */
  function after(taps, minute) {
    const line = taps.reduce((sofar, tap, index) => {
      const [at, step, device = 'A'] = tap.split(' ');
      const stamp = { id: String(index), atMs: START + at * MINUTE_MS, device };
      const made = tapOn(sofar.places[0], step.replace('-', ''), stamp);
      return applyEntries(
        sofar,
        { taps: [step.startsWith('-') ? { ...made, undoes: 'last' } : made] },
        stamp.atMs,
      );
    }, lineOf(1));
    return stateOf(line.places[0], START + minute * MINUTE_MS);
  }

  test.each([
    [['0 absent'], 10, 'held'],
    [['0 absent'], 10.01, 'missed'],
    [['0 absent', '11 start'], 11, 'missed'],
    [['0 absent', '11 start B'], 11, 'cutting'],
    [['0 absent', '11 -absent'], 11, 'waiting'],
    [['0 absent', '2 arrive', '3 -arrive'], 11, 'missed'],
    [['0 start', '1 start B', '2 -start'], 2, 'cutting'],
    [['0 start', '1 start B', '2 -start', '3 -start B'], 3, 'waiting'],
    [['0 start', '1 finish B', '2 -start'], 2, 'done'],
    [['0 start', '1 absent B'], 1, 'cutting'],
    [['0 start', '1 not_here'], 1, 'held'],
    [['0 start'], 119, 'cutting'],
    [['0 start'], 120, 'done'],
    [['595 absent'], 610, 'cancelled'],
    [['600 start'], 600, 'cancelled'],
  ])('after %j is, at minute %d, %s', (taps, minute, state) => {
    expect(after(taps, minute)).toBe(state);
  });
});

test('there is a wait while every working chair is busy, however fast Next was tapped', () => {
  let [line, atMs] = [lineOf(30), START];
  for (let taps = 0; taps < 30; taps++) {
    atMs += taps === 1 ? 5 * MINUTE_MS : 5_000;
    line = applyEntries(line, pressChair(line, 1, 'next', { id: String(taps), atMs, device: 'A' }), atMs);
  }
  expect(joiningWaits(line, 1, atMs)[0].high).toBeGreaterThan(1);
});

describe('the day', () => {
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
  ])('ends: %s', (_, day, at, ends) => {
    expect(lineDayAt(storeOpen(day), tokyo(at)).endsAtMs).toBe(tokyo(ends));
  });

  test("has numbers that never run into another series'", () => {
    expect([
      numberAfter({}, 0),
      numberAfter({ 0: 7 }, 2),
      numberAfter({ 2: 2998 }, 2),
      numberAfter({ 2: 2999 }, 2),
    ]).toEqual([1, 2001, 2999, null]);
    expect([999, 101_000, 101_999].map((last) => numberAfter({ 0: last }, 0))).toEqual([
      101_000, 101_001, 102_000,
    ]);
    expect([101_000, 100_999].map(seriesOf)).toEqual([0, 100]);
  });
});

describe('check-in', () => {
  test('three misses in 30 days suspend it for a week', () => {
    const days = (...numbers) => numbers.map((day) => day * DAY_MS);
    expect(suspendedUntil(days(1, 2), 3 * DAY_MS)).toBeNull();
    expect(suspendedUntil(days(0, 30, 12), 31 * DAY_MS)).toBe(37 * DAY_MS);
    expect(suspendedUntil(days(0, 12, 30), 37 * DAY_MS)).toBeNull();
    expect(suspendedUntil(days(0, 12, 31), 32 * DAY_MS)).toBeNull();
  });

  test('a miss does not count after a call more than 5 minutes before the promised range', () => {
    const place = { issuedAtMs: 0, promise: { low: 20, high: 30 } };
    expect([missCounts(place, 15 * MINUTE_MS - 1), missCounts(place, 15 * MINUTE_MS)]).toEqual([false, true]);
  });

  test('leaving allows for the journey', () => {
    expect([minutesUntilLeaving({ low: 30 }, 10), minutesUntilLeaving({ low: 5 }, 10)]).toEqual([18, 0]);
  });

  test('overlaps the wait with the journey', () => {
    expect(minutesToChair({ distanceKm: 1, wait: { low: 10, high: 14 }, waiting: 2 })).toBe(15);
    expect(minutesToChair({ distanceKm: 1, wait: null, waiting: 2 })).toBe(27);
    expect(minutesToChair({ distanceKm: 1, wait: null, waiting: null })).toBeNull();
  });

  test("a booking's half hour is on the store's clock, and takes half its cuts, or one", () => {
    const kathmandu = { clock: { offsetMinutes: 345, nextChange: null } };
    expect(slotStartOf(kathmandu, Date.parse('2027-01-05T10:29:59+05:45'))).toBe(
      Date.parse('2027-01-05T10:00+05:45'),
    );
    expect([slotCapacity(4, 12), slotCapacity(1, 20)]).toEqual([5, 1]);
  });
});
