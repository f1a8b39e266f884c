import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/duration.ts';
import { Unreadable } from './unreadable.ts';

/** A date and time as written: the clock's reading as if it were UTC, and the offset if the text gives one. */
export interface WrittenTime {
  wallMs: number;
  offsetMs: number | null;
}

/** Which comes first in a date like 03/04/2027. */
export type DayOrder = 'day_first' | 'month_first';

const [FIRST_YEAR, LAST_YEAR] = [1970, 2099];
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const ISO = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.(\d+))?)?(Z|[+-]\d\d:\d\d)?$/;
const DATE_AND_TIME =
  /^(.+?)(?:t|[ ,]+(?:at )?|(?<=[日)]))(午前|午後)? ?(\d{1,2})[:時](\d\d)分?(?::?(\d\d)秒?(?:[.,](\d+))?)? ?(?:([ap])\.?m\.?)? ?(z|utc|gmt)? ?([+-]\d{1,2}(?::?\d\d)?)?$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? | ?\(.{1,3}\)$/;
const YEAR_FIRST = /^(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})日?$/;
const YEAR_LAST = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4})$/;
const SHORT_YEAR = /^\d{1,2}([-/.])\d{1,2}\1\d\d?$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th|\.)?[- ]([a-z]{3})[a-z]*\.?,?[- ](\d{4})$/;
const NAME_THEN_DAY = /^([a-z]{3})[a-z]*\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})$/;
const SERIAL = /^\d{5}([.,]\d+)?( |$)/;
const LONGEST_TEXT = 80;

type DateParts = [year: number, month: number, day: number];

function tidy(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace('−', '-').trim();
}

function orderShownBy(first: number, separator: string, second: number): DayOrder | null {
  // No country puts the month first with dots.
  if (first > 12 || separator === '.') return 'day_first';
  return second > 12 ? 'month_first' : null;
}

/** The order that a time proves for its file, as 25/04/2027 10:30 does. */
export function dayOrderOf(text: string): DayOrder | null {
  const [, first, separator = '', second] = YEAR_LAST.exec(tidy(text).split(/[ ,]/)[0] ?? '') ?? [];
  return first && separator !== '.' ? orderShownBy(Number(first), separator, Number(second)) : null;
}

function readDate(date: string, text: string, fileOrder: DayOrder | null): DateParts | null {
  const yearFirst = YEAR_FIRST.exec(date);
  if (yearFirst) return [Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3])];
  const yearLast = YEAR_LAST.exec(date);
  if (yearLast) {
    const [first, second, year] = [Number(yearLast[1]), Number(yearLast[3]), Number(yearLast[4])];
    const order = orderShownBy(first, yearLast[2] ?? '', second) ?? fileOrder;
    if (!order && first !== second) throw new Unreadable('date_ambiguous', text);
    return order === 'month_first' ? [year, first, second] : [year, second, first];
  }
  if (SHORT_YEAR.test(date)) throw new Unreadable('date_ambiguous', text);
  const [, day, name = '', year] = DAY_THEN_NAME.exec(date.replace(NAME_THEN_DAY, '$2 $1 $3')) ?? [];
  return day ? [Number(year), MONTHS.indexOf(name) + 1, Number(day)] : null;
}

function readOffsetMs(offset: string): number {
  const digits = offset.slice(1).replace(':', '');
  const [hours, minutes] = digits.length > 2 ? [digits.slice(0, -2), digits.slice(-2)] : [digits, '0'];
  if (Number(hours) > 14 || Number(minutes) > 59) return Number.NaN;
  return (offset[0] === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

/** NaN for a day that does not exist. */
function midnightMs([year, month, day]: DateParts): number {
  const atMs = Date.UTC(year, month - 1, day);
  const inRange = year >= FIRST_YEAR && year <= LAST_YEAR && month >= 1 && month <= 12 && day >= 1;
  return inRange && (day <= 28 || atMs < Date.UTC(year, month)) ? atMs : Number.NaN;
}

/** NaN for a time that does not exist. */
function timeOfDayMs(hour: number, minute: number, second: number, fraction?: string): number {
  if (hour > 23 || minute > 59 || second > 59) return Number.NaN;
  const fractionMs = fraction ? Number(fraction.padEnd(3, '0').slice(0, 3)) : 0;
  return hour * HOUR_MS + minute * MINUTE_MS + second * SECOND_MS + fractionMs;
}

/** Its digits are read where they stand, since a log has millions of these. */
function readIso(text: string, fraction: string | undefined, zone: string | undefined): WrittenTime {
  const pair = (at: number): number => (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;
  return {
    wallMs:
      midnightMs([pair(0) * 100 + pair(2), pair(5), pair(8)]) +
      timeOfDayMs(pair(11), pair(14), text[16] === ':' ? pair(17) : 0, fraction),
    offsetMs: zone === undefined ? null : zone === 'Z' ? 0 : readOffsetMs(zone),
  };
}

function readOtherSpelling(text: string, fileOrder: DayOrder | null): WrittenTime {
  const tidied = tidy(text);
  if (SERIAL.test(tidied)) throw new Unreadable('date_serial', text);
  const [, dateText = tidied, japaneseHalf, hourText, minute, second, fraction, latinHalf, utc, offset] =
    DATE_AND_TIME.exec(tidied) ?? [];
  const date = readDate(dateText.replace(WEEKDAY, ''), text, fileOrder);
  if (!date) throw new Unreadable('date_invalid', text);
  if (!hourText) throw new Unreadable('time_missing', text);

  const half = latinHalf ?? japaneseHalf;
  if (half && Number(hourText) > 12) throw new Unreadable('date_invalid', text);
  const hour = half ? (Number(hourText) % 12) + (half === 'p' || half === '午後' ? 12 : 0) : Number(hourText);
  return {
    wallMs: midnightMs(date) + timeOfDayMs(hour, Number(minute), Number(second ?? 0), fraction),
    offsetMs: offset ? readOffsetMs(offset) : utc ? 0 : null,
  };
}

/** Reads ISO 8601 and the spellings that people and spreadsheets use, such as `2027/1/5 10:30` and `5 Jan 2027 1:30 PM`. */
export function parseWrittenTime(text: string, fileOrder: DayOrder | null = null): WrittenTime {
  if (text.length > LONGEST_TEXT) throw new Unreadable('date_invalid', text);
  const iso = ISO.exec(text);
  const time = iso ? readIso(text, iso[1], iso[2]) : readOtherSpelling(text, fileOrder);
  if (Number.isNaN(time.wallMs + (time.offsetMs ?? 0))) throw new Unreadable('date_invalid', text);
  return time;
}
