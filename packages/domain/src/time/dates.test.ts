import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, isIsoDate, iso, weekdayOf } from './dates.ts';

const seeded = { seed: 7, numRuns: 3_000 };

test('an instant is written as a Date writes it, in any year and with a fraction of a millisecond', () => {
  const instants = fc.oneof(
    fc.date({ noInvalidDate: true }).map(Number),
    fc.double({ min: -1e13, max: 1e13, noNaN: true }),
  );
  fc.assert(
    fc.property(instants, (atMs) => iso(atMs) === new Date(atMs).toISOString()),
    seeded,
  );
  expect(() => iso(Number.NaN)).toThrow(RangeError);
});

test('days and weekdays stay right over more dates than are remembered', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (days) => {
      const date = addDays('2027-01-04', days);
      expect(date).toBe(new Date(Date.UTC(2027, 0, 4 + days)).toISOString().slice(0, 10));
      expect(weekdayOf(date)).toBe(((days % 7) + 7) % 7);
    }),
    seeded,
  );
});

test('a date must exist', () => {
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-5'].map(isIsoDate)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
