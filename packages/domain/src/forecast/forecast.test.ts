import { seededRandom } from '@salon/toolkit/random';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { UNLISTED_HOURS } from '../stores/opening-hours.ts';
import { forecastDay, hourlyMeans, quietestSlots, usualWeek } from './forecast.ts';
import { learnBlend, outlookAt } from './outlook.ts';

const TUESDAY = '2027-01-05';
const WEEK = 7 * 1_440;
const TEN = Date.parse(`${TUESDAY}T10:00Z`) / 60_000;
const tenOClock = (samples) => forecastDay(usualWeek(samples), UNLISTED_HOURS, TUESDAY).slots[20];
const weekly = (counts) => counts.map((waiting, week) => ({ wallMinute: TEN - (week + 1) * WEEK, waiting }));

describe('a slot', () => {
  test.each([
    [[1, 2, 3, 4], 3],
    [[0, 0, 1, 1], 1],
    [[0, 0, 0], 0],
    [[100, 9, 20], 20],
    [[5, 5], null],
  ])('of %j shows %s', (counts, waiting) => {
    expect(tenOClock(weekly(counts))).toEqual({ time: '10:00', waiting, thin: false });
  });

  test('has at least half of its samples on either side of its value', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(999), { minLength: 3, maxLength: 48 }), (counts) => {
        const { waiting } = tenOClock(weekly(counts));
        expect(2 * counts.filter((count) => count <= waiting).length).toBeGreaterThanOrEqual(counts.length);
        expect(2 * counts.filter((count) => count >= waiting).length).toBeGreaterThanOrEqual(counts.length);
      }),
      { seed: 1 },
    );
  });

  test('is thin when it rests on fewer than three days', () => {
    expect(tenOClock([...weekly([1, 2]), ...weekly([3])])).toMatchObject({ waiting: 2, thin: true });
  });
});

test('the quietest times skip the past and slots with no value, and prefer firm values', () => {
  const slots = [0, null, 1, 4, 1, 0].map((waiting, hour) => ({
    time: `1${hour}:00`,
    waiting,
    thin: hour === 2,
  }));
  expect(quietestSlots(slots, '11:00', 2).map(({ time }) => time)).toEqual(['14:00', '15:00']);
});

test('a store that never closes is not said to be quietest at night when the day is as quiet', () => {
  const slots = ['00:00', '06:30', '07:00', '22:00'].map((time) => ({ time, waiting: 1, thin: false }));
  expect(quietestSlots(slots, '00:00', 1)).toMatchObject([{ time: '07:00' }]);
});

test('the quietest times leave out a slot that begins before opening or after the last admission', () => {
  const hours = { weekly: Array(7).fill([{ opens: 615, closes: 750, lastAdmission: 720 }]), special: {} };
  const samples = [0, 5, 4, 3, 0].flatMap((waiting, slot) =>
    weekly([waiting, waiting, waiting]).map((each) => ({ ...each, wallMinute: each.wallMinute + 30 * slot })),
  );
  const { slots } = forecastDay(usualWeek(samples), hours, TUESDAY);
  expect(slots.map(({ time }) => time)).toEqual(['10:00', '10:30', '11:00', '11:30', '12:00']);
  expect(quietestSlots(slots, '00:00', 2).map(({ time }) => time)).toEqual(['11:00', '11:30']);
});

test("an hour's mean joins its two slots", () => {
  const means = hourlyMeans([
    ...weekly([1, 2]),
    { wallMinute: TEN + 59, waiting: 2 },
    { wallMinute: TEN + 60, waiting: 9 },
  ]);
  expect(means[1].slice(9, 12)).toEqual([null, 1.7, null]);
});

describe('the outlook', () => {
  const usualAt = (wallMinute) => (Math.floor(wallMinute / 60) % 2 ? 30 : 20);
  function learned(departureAt) {
    const samples = Array.from({ length: 56 * 48 }, (_, step) => {
      const wallMinute = TEN - 8 * WEEK + step * 30;
      return { wallMinute, waiting: usualAt(wallMinute) + departureAt(wallMinute) };
    });
    const week = usualWeek(samples);
    return (live) => outlookAt(week, learnBlend(samples, week, 60), { wallMinute: TEN, live }, 60);
  }

  test('carries a departure from the usual forward where departures last all day', () => {
    const outlook = learned(
      (wallMinute) => Math.round(10 * seededRandom(Math.floor(wallMinute / 1_440))()) - 5,
    );
    expect(outlook(28)).toBeGreaterThanOrEqual(37);
  });

  test('returns to the forecast where departures are only noise', () => {
    const random = seededRandom(1);
    const outlook = learned(() => Math.round(4 * random()) - 2);
    expect(Math.abs(outlook(28) - 30)).toBeLessThanOrEqual(2);
  });

  test('falls back on whichever of the live count and the forecast there is', () => {
    expect(learned(() => 0)(null)).toBe(30);
    const week = usualWeek([]);
    const outlook = (live) => outlookAt(week, learnBlend([], week, 30), { wallMinute: TEN, live }, 30);
    expect([outlook(4), outlook(null)]).toEqual([4, null]);
  });
});
