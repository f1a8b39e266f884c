import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instantsShowing } from '../time/zone-offsets.ts';
import { causeOf } from './unreadable.ts';
import { dayOrderOf, parseWrittenTime } from './written-time.ts';

test.each([
  ['2027-01-05T13:30', null],
  ['2027/1/5 13:30', null],
  ['2027.01.05  13:30:00', null],
  ['２０２７／１／５　１３：３０', null],
  ['2027年1月5日(火) 午後1時30分', null],
  ['5 Jan 2027 1:30 PM', null],
  ['Tuesday, January 5th, 2027 at 1:30pm', null],
  ['05.01.2027 13:30', null],
  ['2027-01-05T13:30:00.000Z', 0],
  ['2027-01-05 13:30:00 UTC', 0],
  ['2027-01-05 13:30:00+09', 540],
  ['2027-01-05T13:30:00-0330', -210],
])('%s is half past one on 5 January', (text, offsetMinutes) => {
  expect(parseWrittenTime(text)).toEqual({
    wallMs: Date.parse('2027-01-05T13:30Z'),
    offsetMs: offsetMinutes === null ? null : offsetMinutes * 60_000,
  });
});

test.each([
  ['03/04/2027 10:30', 'date_ambiguous'],
  ['03/04/2027', 'date_ambiguous'],
  ['27/1/5 10:30', 'date_ambiguous'],
  ['2027-01-05', 'time_missing'],
  ['2027-02-29 10:30', 'date_invalid'],
  ['2027-01-05 24:30', 'date_invalid'],
  ['2027-01-05 13:30 PM', 'date_invalid'],
  ['2027-01-05 10:30 EST', 'date_invalid'],
  ['2027-01-05T10:30+25:00', 'date_invalid'],
  ['46392.4375', 'date_serial'],
])('%s is refused', (text, cause) => expect(causeOf(() => parseWrittenTime(text))).toBe(cause));

test("a day past the 12th shows its file's order", () => {
  expect(['25/04/2027 10:30', '4/25/2027 9:00 AM', '03/04/2027 10:30'].map(dayOrderOf)).toEqual([
    'day_first',
    'month_first',
    null,
  ]);
  expect(parseWrittenTime('03/04/2027 12:05 am', 'month_first').wallMs).toBe(Date.parse('2027-03-04T00:05Z'));
});

test('any instant reads back from ISO 8601, and any text is read or refused with a cause', () => {
  const dates = fc.date({ min: new Date('1970-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });
  fc.assert(
    fc.property(dates, fc.nat(23), fc.string({ maxLength: 3 }), (date, at, noise) => {
      const text = date.toISOString();
      expect(parseWrittenTime(text)).toEqual({ wallMs: date.getTime(), offsetMs: 0 });
      const damaged = text.slice(0, at) + noise + text.slice(at + 1);
      if (!causeOf(() => parseWrittenTime(damaged))) expect(parseWrittenTime(damaged).wallMs).not.toBeNaN();
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

test('a wall time shows never, once or twice around a clock change', () => {
  const showing = (time) =>
    instantsShowing(Date.parse(`${time}Z`), 'America/Toronto').map((atMs) => new Date(atMs).toJSON());
  expect(showing('2027-03-14T02:30')).toEqual([]);
  expect(showing('2027-03-14T03:00')).toEqual(['2027-03-14T07:00:00.000Z']);
  expect(showing('2027-11-07T01:30')).toEqual(['2027-11-07T05:30:00.000Z', '2027-11-07T06:30:00.000Z']);
});
