import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { waitDisplay } from '../forecast/live-wait.ts';
import { causeOf } from '../text/unreadable.ts';
import { wallClock } from '../time/calendar.ts';
import { DAY_MS, MINUTE_MS } from '../time/duration.ts';
import { readClock } from '../time/zone-clock.ts';
import { zoneClockAt } from '../time/zone-offsets.ts';
import { distanceMetres, nearestFirst } from './distance.ts';
import { formatDayHours, formatSpecialHours, parseDayHours, parseSpecialHours } from './hours-text.ts';
import { closingMinuteOn, isOpenAt, openStateAt } from './opening-hours.ts';

const SEEDED = { seed: 1, numRuns: 300 };
const tokyo = (time) => Date.parse(`2027-01-${time}+09:00`);
const hoursOf = (day, special = '') => ({
  weekly: Array(7).fill(parseDayHours(day)),
  special: parseSpecialHours(special),
});
const storeOf = (day, special) => ({
  hours: hoursOf(day, special),
  clock: zoneClockAt(tokyo('05T00:00'), 'Asia/Tokyo'),
});

describe('reading hours', () => {
  test.each([
    ['10:00-20:00', '10:00-20:00'],
    ['14:00-20:00,10:00-13:00', '10:00-13:00, 14:00-20:00'],
    ['10:00-13:00, 13:00-20:00', '10:00-20:00'],
    ['00:00-24:00', '00:00-24:00'],
    ['12:00AM-12:00AM', '00:00-24:00'],
    ['9am – 5:30 p.m.', '09:00-17:30'],
    ['１０：００～２０：００', '10:00-20:00'],
    ['18:00-02:00', '18:00-02:00'],
    ['18:00-26:00', '18:00-02:00'],
    ['10:00-00:00', '10:00-24:00'],
    ['x', 'X'],
    ['Closed', 'X'],
    [' ', ''],
  ])('%s is %s', (text, written) => expect(formatDayHours(parseDayHours(text))).toBe(written));

  test.each([
    ['9:00-5:00', 'hours_ambiguous'],
    ['10:00', 'hours_invalid'],
    ['10:60-20:00', 'hours_invalid'],
    ['24:00-26:00', 'hours_invalid'],
    ['10:00-35:00', 'hours_invalid'],
    ['X, 10:00-20:00', 'hours_invalid'],
    ['by appointment', 'hours_invalid'],
  ])('%s is refused', (text, cause) => expect(causeOf(() => parseDayHours(text))).toBe(cause));

  test('special hours take several periods for a date, and refuse a date that does not exist', () => {
    const special = parseSpecialHours('2027/1/2: 10:00-12:00, 13:00-17:00, 2027-01-01: X');
    expect(formatSpecialHours(special)).toBe(
      '2027-01-01: X, 2027-01-02: 10:00-12:00, 2027-01-02: 13:00-17:00',
    );
    expect(causeOf(() => parseSpecialHours('2027-02-30: X'))).toBe('date_invalid');
    expect(causeOf(() => parseSpecialHours('10:00-17:00'))).toBe('special_hours_invalid');
  });

  const time = fc
    .tuple(fc.nat(27), fc.constantFrom(':00', ':30', ':75', ''), fc.constantFrom('', '', '', '', 'pm', ' AM'))
    .map((parts) => parts.join(''));
  const period = fc.tuple(time, time).map((times) => times.join('-'));
  const item = fc.oneof({ arbitrary: period, weight: 8 }, fc.constant('X'), fc.string({ unit: 'binary' }));
  const dated = fc
    .tuple(fc.constantFrom('2027-01-01: ', '2027-01-02: ', ''), item)
    .map((parts) => parts.join(''));

  test.each([
    ['a day', item, parseDayHours, formatDayHours],
    ['special hours', dated, parseSpecialHours, formatSpecialHours],
  ])(
    'any text for %s is refused with a cause, or written back to the same hours',
    (_, items, parse, format) => {
      fc.assert(
        fc.property(fc.array(items, { maxLength: 3 }), (list) => {
          const text = list.join(', ');
          if (!causeOf(() => parse(text))) expect(parse(format(parse(text)))).toEqual(parse(text));
        }),
        { ...SEEDED, numRuns: 3_000 },
      );
    },
  );
});

describe('being open', () => {
  test('a store opens on the minute, closes on the minute, and rests at midday', () => {
    const store = storeOf('10:00-13:00, 14:00-20:00');
    expect(openStateAt(store, tokyo('05T09:59:59'))).toEqual({
      state: 'closed',
      opensAtMs: tokyo('05T10:00'),
    });
    expect(openStateAt(store, tokyo('05T10:00'))).toEqual({ state: 'open', closesAtMs: tokyo('05T13:00') });
    expect(openStateAt(store, tokyo('05T13:00'))).toEqual({ state: 'closed', opensAtMs: tokyo('05T14:00') });
    expect(openStateAt(store, tokyo('05T20:00'))).toEqual({ state: 'closed', opensAtMs: tokyo('06T10:00') });
    expect(closingMinuteOn(store.hours, '2027-01-05')).toBe(1_200);
  });

  test('hours run overnight, even into a closed day', () => {
    const store = storeOf('18:00-02:00', '2027-01-06: X');
    expect(openStateAt(store, tokyo('05T23:00'))).toEqual({ state: 'open', closesAtMs: tokyo('06T02:00') });
    expect(openStateAt(store, tokyo('06T02:00'))).toEqual({ state: 'closed', opensAtMs: tokyo('07T18:00') });
    expect(isOpenAt(store, tokyo('07T01:00'))).toBe(false);
  });

  test('a store that never closes has no closing time, until a holiday', () => {
    expect(openStateAt(storeOf('00:00-24:00'), tokyo('05T12:00'))).toEqual({
      state: 'open',
      closesAtMs: null,
    });
    const { hours, ...rest } = storeOf('00:00-24:00', '2027-01-07: X');
    expect(openStateAt({ hours, ...rest }, tokyo('05T12:00')).closesAtMs).toBe(tokyo('07T00:00'));
    expect(['05', '06'].map((day) => closingMinuteOn(hours, `2027-01-${day}`))).toEqual([null, 1_440]);
  });

  test('unlisted hours count as open', () => {
    expect(openStateAt(storeOf(''), tokyo('05T03:00'))).toEqual({ state: 'unlisted' });
    expect(isOpenAt(storeOf(''), tokyo('05T03:00'))).toBe(true);
  });

  test("a store's clock agrees with its zone for months, across a clock change", () => {
    const zones = fc.constantFrom(
      'America/Toronto',
      'Australia/Lord_Howe',
      'Asia/Kathmandu',
      'America/Santiago',
    );
    fc.assert(
      fc.property(zones, fc.nat(365), fc.nat(100 * 24 * 60), (zone, day, minutesLater) => {
        const fromMs = tokyo('01T00:00') + day * DAY_MS;
        const atMs = fromMs + minutesLater * MINUTE_MS;
        expect(readClock(zoneClockAt(fromMs, zone), atMs)).toEqual(wallClock(atMs, zone));
      }),
      SEEDED,
    );
  });

  test('closing time follows the wall clock on the night that it goes forward', () => {
    const nowMs = Date.parse('2027-03-13T22:00-05:00');
    const store = { hours: hoursOf('20:00-04:00'), clock: zoneClockAt(nowMs, 'America/Toronto') };
    expect(openStateAt(store, nowMs).closesAtMs).toBe(Date.parse('2027-03-14T04:00-04:00'));
  });
});

test('a count is fresh at 15:00 minutes and not at 15:01, and differs from no count and from closed', () => {
  const store = storeOf('10:00-20:00');
  const wait = { waiting: 0, updatedAt: '2027-01-05T11:00:00+09:00' };
  expect(waitDisplay(store, wait, tokyo('05T11:15:00'))).toMatchObject({
    state: 'count',
    waiting: 0,
    fresh: true,
  });
  expect(waitDisplay(store, wait, tokyo('05T11:15:01'))).toMatchObject({ state: 'count', fresh: false });
  expect(waitDisplay(store, undefined, tokyo('05T11:00'))).toEqual({ state: 'no_count' });
  expect(waitDisplay(store, wait, tokyo('05T20:00'))).toEqual({ state: 'closed' });
});

test('distance is measured over the globe, across the date line too', () => {
  const [east, west, far] = [179.5, -179.5, 170].map((lon) => ({ lat: 0, lon }));
  expect(distanceMetres(east, west)).toBeCloseTo(111_195, -1);
  expect(nearestFirst([far, west], east)).toEqual([west, far]);
});
