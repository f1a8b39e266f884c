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
import { admissionEndsAt, closingMinuteOn, isOpenAt, openStateAt } from './opening-hours.ts';
import { parseWeekHours } from './week-text.ts';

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
    ['9AM–1PM, 2–6PM', '09:00-13:00, 14:00-18:00'],
    ['3:30 - 8:00 PM', '15:30-20:00'],
    ['9-5pm', '09:00-17:00'],
    ['12-6pm', '12:00-18:00'],
    ['6-2am', '18:00-02:00'],
    ['10 to midnight', '10:00-24:00'],
    ['9:00-12:00 / 13:00-18:00', '09:00-12:00, 13:00-18:00'],
    ['10:00-11:00', '10:00-11:00'],
    ['18:00-2:00', '18:00-02:00'],
    ['20:00-10am', '20:00-34:00'],
    ['0900-1730', '09:00-17:30'],
    ['00:00-23:59', '00:00-24:00'],
    ['24/7', '00:00-24:00'],
    ['10時～20時', '10:00-20:00'],
    ['午前9時半から午後7時', '09:30-19:00'],
    ['18:00～翌2:00', '18:00-02:00'],
    ['10:00～20:00（最終受付19:30）', '10:00-20:00 (19:30)'],
    ['9am-8pm (last cut 7:45)', '09:00-20:00 (19:45)'],
    ['18:00-02:00 (30 min before closing)', '18:00-02:00 (01:30)'],
    ['9am-11pm (10:30)', '09:00-23:00 (22:30)'],
    ['AM10:00～PM8:00', '10:00-20:00'],
    ['10:00-14:00 15:00-20:00', '10:00-14:00, 15:00-20:00'],
    ['10:00～20:00 ※最終受付19:30', '10:00-20:00 (19:30)'],
    ['休業日', 'X'],
    ['x', 'X'],
    ['Closed', 'X'],
    [' ', ''],
  ])('%s is %s', (text, written) => expect(formatDayHours(parseDayHours(text))).toBe(written));

  test.each([
    ['9:00-5:00', 'hours_ambiguous'],
    ['1:00-6:00', 'hours_ambiguous'],
    ['9:00-12:00, 1:00-5:00', 'hours_ambiguous'],
    ['10-10', 'hours_ambiguous'],
    ['8-9', 'hours_ambiguous'],
    ['8-9pm', 'hours_ambiguous'],
    ['13:00-9:00', 'hours_ambiguous'],
    ['11:00 am - 10:00', 'hours_ambiguous'],
    ['10:00-20:00 (21:00)', 'last_admission_invalid'],
    ['10:00-20:00 (break 13:00-14:00)', 'last_admission_invalid'],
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

  const [DAY, LATE] = ['09:00-18:00', '09:00-20:00'];
  test.each([
    ['Mon-Fri 9am-8pm, Sat 9am-6pm, Sun closed', [LATE, LATE, LATE, LATE, LATE, DAY, 'X']],
    ['Mo-Sa 09:00-18:00; Th 09:00-20:00; PH off', [DAY, DAY, DAY, LATE, DAY, DAY, 'X']],
    ['9am-8pm Mon, Wed & Fri, 9am-6pm Sat-Sun', [LATE, 'X', LATE, 'X', LATE, DAY, DAY]],
    ['Fri to Mon: 9am-6pm\nTuesday: 9am-8pm', [DAY, LATE, 'X', 'X', DAY, DAY, DAY]],
    ['9:00-18:00 (closed Mondays)', ['X', DAY, DAY, DAY, DAY, DAY, DAY]],
    ['Mon-Sat 9am-6pm, closed Sun', [DAY, DAY, DAY, DAY, DAY, DAY, 'X']],
    ['平日 9:00～20:00 / 土日祝 9時～18時', [LATE, LATE, LATE, LATE, LATE, DAY, DAY]],
    ['平日 9:00～20:00 休日 9:00～18:00', [LATE, LATE, LATE, LATE, LATE, DAY, DAY]],
    ['M-F 9am-8pm, Sa 9am-6pm', [LATE, LATE, LATE, LATE, LATE, DAY, 'X']],
    ['【月～金】9:00～20:00【土曜日】9:00～18:00', [LATE, LATE, LATE, LATE, LATE, DAY, 'X']],
    ['9:00～18:00（火曜定休）', [DAY, 'X', DAY, DAY, DAY, DAY, DAY]],
    ['9:00～18:00 定休日：月・火', ['X', 'X', DAY, DAY, DAY, DAY, DAY]],
    ['Daily 9am-8pm (last admission 7:30pm)', Array(7).fill(`${LATE} (19:30)`)],
    ['24/7', Array(7).fill('00:00-24:00')],
    ['Closed Mondays', ['X', '', '', '', '', '', '']],
  ])('the week %j', (text, days) => expect(parseWeekHours(text).map(formatDayHours)).toEqual(days));

  test.each([
    'Mon-Fri 9-5',
    'Mon-Fri',
    'closed Sun, Mon-Sat 9am-5pm',
    '10:00-20:00 第3月曜定休',
    'ask us',
    'Weekdays 10am-8pm, Holidays 10am-6pm',
    '月～土 10:00～20:00 休日 10:00～18:00',
  ])('the week %j is refused', (text) => expect(causeOf(() => parseWeekHours(text))).not.toBeNull());

  const time = fc
    .tuple(fc.nat(27), fc.constantFrom(':00', ':30', ':75', ''), fc.constantFrom('', '', '', '', 'pm', ' AM'))
    .map((parts) => parts.join(''));
  const period = fc
    .tuple(time, time, fc.option(time, { freq: 2 }))
    .map(([from, to, last]) => `${from}-${to}${last ? ` (${last})` : ''}`);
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

  test('admission ends at the last admission of the hours that are open, or else at closing', () => {
    const store = storeOf('10:00-13:00, 18:00-02:00 (01:30)');
    const endsAt = (time) => admissionEndsAt(store, tokyo(time));
    expect(['05T11:00', '05T14:00', '05T19:00', '06T01:45'].map(endsAt)).toEqual([
      tokyo('05T13:00'),
      null,
      tokyo('06T01:30'),
      tokyo('06T01:30'),
    ]);
    expect(admissionEndsAt(storeOf('00:00-24:00'), tokyo('05T12:00'))).toBeNull();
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
