import { DAY_MS, HOUR_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { expect, test } from 'vitest';
import { afterReading } from './clock-watch.ts';

const LEAP = 40 * DAY_MS;

test.each([
  ['a first reading', [LEAP], true],
  ['a day without a reading', [0, DAY_MS], true],
  ['a leap', [0, DAY_MS + 1], false],
  ['a leap that has held for 59 minutes', [0, LEAP, LEAP + 59 * MINUTE_MS], false],
  ['a leap that has held for an hour', [0, LEAP, LEAP + HOUR_MS], true],
  ['a second leap', [0, LEAP, 2 * LEAP], false],
  ['a leap that is corrected', [0, LEAP, MINUTE_MS], true],
  ['a fast clock beside a right one', [0, LEAP, 30 * MINUTE_MS, LEAP + HOUR_MS], false],
])('%s', (_, readings, believed) => {
  expect(readings.reduce(afterReading, undefined).leapAt === null).toBe(believed);
});
