import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextMorningMs } from '../people/morning.ts';
import { calendarOf } from '../time/calendar.ts';
import { DAY_MS } from '../time/duration.ts';
import { monthEndsAtMs, prizeCount, prizePlaces, revealedAtMs } from './draw.ts';
import { formatVoucherCode, normaliseVoucherCode, voucherState } from './voucher.ts';

test("a month ends at the chain's midnight", () => {
  expect(monthEndsAtMs('2026-12', 'Asia/Tokyo')).toBe(Date.parse('2026-12-31T15:00:00Z'));
});

test.each([
  ['2027-02-01T00:05:00+09:00', 'Asia/Tokyo', '2027-02-01T10:00:00+09:00'],
  ['2027-02-01T10:00:00+09:00', 'Asia/Tokyo', '2027-02-01T10:00:00+09:00'],
  ['2027-02-01T23:00:00+09:00', 'Asia/Tokyo', '2027-02-02T10:00:00+09:00'],
  ['2027-03-13T12:00:00-05:00', 'America/New_York', '2027-03-14T10:00:00-04:00'],
])('a draw held at %s in %s is announced at %s', (drawnAt, zone, announcedAt) => {
  expect(nextMorningMs(Date.parse(drawnAt), calendarOf(zone))).toBe(Date.parse(announcedAt));
});

test('each place has exactly one prize', () => {
  const prize = fc.record({ name: fc.string(), count: fc.integer({ min: 1, max: 9 }) });
  fc.assert(
    fc.property(fc.array(prize), (prizes) => {
      const places = prizePlaces(prizes).flatMap(({ first, last }) =>
        Array.from({ length: last - first + 1 }, (_, index) => first + index),
      );
      expect(places).toEqual(Array.from({ length: prizeCount(prizes) }, (_, index) => index + 1));
    }),
    { seed: 3 },
  );
});

test('a result needs both the draw and a later stamp, in either order', () => {
  expect([revealedAtMs(1, null), revealedAtMs(null, 1), revealedAtMs(1, 2), revealedAtMs(2, 1)]).toEqual([
    null,
    null,
    2,
    2,
  ]);
});

test('a voucher lasts 90 days from the reveal, and redeemed is final', () => {
  expect(voucherState(0, null, 90 * DAY_MS - 1)).toBe('valid');
  expect(voucherState(0, null, 90 * DAY_MS)).toBe('expired');
  expect(voucherState(0, 1, 91 * DAY_MS)).toBe('redeemed');
});

test('a voucher code reads back from how it is shown or typed', () => {
  expect(formatVoucherCode('01AB23CD45EF6789')).toBe('01AB-23CD-45EF-6789');
  expect(normaliseVoucherCode(' olab 23cd-４５ｅｆ-6789')).toBe('01AB23CD45EF6789');
});
