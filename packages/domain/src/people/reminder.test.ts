import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calendarOf, wallClock } from '../time/calendar.ts';
import { daysBetween } from '../time/dates.ts';
import { DAY_MS, HOUR_MS } from '../time/duration.ts';
import { nextReminder } from './reminder.ts';

const tokyo = calendarOf('Asia/Tokyo');
const habit = (lastCutAt: string) => ({
  reminderOn: true,
  lastCutAtMs: Date.parse(lastCutAt),
  cutIntervalDays: 30,
});

test('an interval counts calendar days, so a clock change within it does not move the hour', () => {
  const cut = habit('2027-02-20T23:30:00-05:00');
  expect(nextReminder(cut, null, cut.lastCutAtMs, calendarOf('America/New_York'))).toEqual({
    dueOn: '2027-03-22',
    atMs: Date.parse('2027-03-22T10:00:00-04:00'),
  });
});

test.each([
  ['2027-01-05T09:59:00+09:00', '2027-01-05T10:00:00+09:00'],
  ['2027-01-05T10:00:01+09:00', '2027-01-06T10:00:00+09:00'],
])('an overdue reminder set at %s comes at %s', (now, comes) => {
  expect(nextReminder(habit('2026-11-01T12:00:00+09:00'), null, Date.parse(now), tokyo)).toEqual({
    dueOn: '2026-12-01',
    atMs: Date.parse(comes),
  });
});

test('there is none when it is off, has no last cut, or came already', () => {
  const cut = habit('2026-11-01T12:00:00+09:00');
  expect(nextReminder({ ...cut, reminderOn: false }, null, 0, tokyo)).toBeNull();
  expect(nextReminder({ ...cut, lastCutAtMs: null }, null, 0, tokyo)).toBeNull();
  expect(nextReminder(cut, '2026-12-01', 0, tokyo)).toBeNull();
});

test('a reminder is the first 10:00 that is neither past nor before the due date', () => {
  const zones = [
    'Asia/Tokyo',
    'America/New_York',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Europe/Zurich',
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) }),
      fc.integer({ min: 14, max: 120 }),
      fc.integer({ min: 0, max: 200 * 24 }),
      (zone, lastCutAtMs, cutIntervalDays, hoursSince) => {
        const nowMs = lastCutAtMs + hoursSince * HOUR_MS;
        const reminder = nextReminder(
          { reminderOn: true, lastCutAtMs, cutIntervalDays },
          null,
          nowMs,
          calendarOf(zone),
        );
        if (!reminder) throw new Error('no reminder');
        const { date, minuteOfDay } = wallClock(reminder.atMs, zone);
        expect(minuteOfDay).toBe(600);
        expect(daysBetween(wallClock(lastCutAtMs, zone).date, reminder.dueOn)).toBe(cutIntervalDays);
        expect(reminder.atMs).toBeGreaterThanOrEqual(nowMs);
        expect(date >= reminder.dueOn).toBe(true);
        if (date > reminder.dueOn) expect(reminder.atMs - nowMs).toBeLessThan(DAY_MS + HOUR_MS);
      },
    ),
    { seed: 11, numRuns: 300 },
  );
});
