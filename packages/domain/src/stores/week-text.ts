// A whole week's hours in one text. The opening_hours package reads 2-6PM as 02:00-18:00, and no Japanese.
import { Unreadable } from '../text/unreadable.ts';
import { WEEKDAY_NAMES } from '../time/dates.ts';
import { parseDayHours } from './hours-text.ts';
import { type DayHours, mergePeriods, type Period, UNLISTED_HOURS } from './opening-hours.ts';
import { tidyHours } from './period-text.ts';

export const JAPANESE_DAYS = '月火水木金土日';
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const LONGEST_TEXT = 1_000;

/** Public holidays are no day of the week: they belong in special hours. */
const GROUPS: [pattern: string, weekdays: number[]][] = [
  ['weekdays?|平日', [0, 1, 2, 3, 4]],
  ['weekends?|週末', [5, 6]],
  ['daily|every ?day|7 days(?: a week)?|毎日|全日', EVERY_DAY],
  ['ph|(?:public |bank )?holidays?|祝祭?日?|(?<![定店])休日', []],
];
const ENGLISH_DAY =
  '(?:mon?|tu(?:es?)?|we(?:d(?:nes)?)?|th(?:u(?:rs?)?)?|fri?|sa(?:t(?:ur)?)?|sun?)(?:days?)?';
const JAPANESE_DAY = `(?:毎週)?(?<![休業終翌\\d])[${JAPANESE_DAYS}](?:曜日?)?`;
const DAY = `(?<![a-z])(?:${GROUPS.map(([pattern]) => pattern).join('|')}|${ENGLISH_DAY}|${JAPANESE_DAY})(?![a-z])\\.?`;
const DAYS = `${DAY}(?: ?(?:[-,、・&/]|and)? ?${DAY})*`;

const CLOSED_ON = new RegExp(`(?:closed(?: on)?|定休日?|休業日):? ?(${DAYS})(?= ?(?:[);\\n]|$))`, 'g');
/** Set against 平日 alone, 休日 means every other day. */
const DAYS_OFF = /(?<=^[( ]*平日[^土日週定店]*)休日(?![^土週]*[土週])/;
const NEVER_CLOSED = /年中無休|無休|不定休/g;
/** What stands between two parts. A bracket counts only if its other half is in another part. */
const EDGES = /^[\s,;、。/:|)-]+|[\s,;、。/|(.]+$|(?<=^[^(]*)\)$/g;

function weekdaysNamed(name: string): number[] {
  const group = GROUPS.find(([pattern]) => new RegExp(`^(?:${pattern})\\.?$`).test(name));
  if (group) return group[1];
  const english = WEEKDAY_NAMES.findIndex((day) => name.startsWith(day.slice(0, 2).toLowerCase()));
  return [english >= 0 ? english : JAPANESE_DAYS.indexOf(name.replace('毎週', '').charAt(0))];
}

function weekdaysIn(days: string): number[] {
  const weekdays: number[] = [];
  for (const [, dash, name = ''] of days.matchAll(new RegExp(`(- ?)?(${DAY})`, 'g'))) {
    const named = weekdaysNamed(name);
    const [from, to] = [weekdays.at(-1), named[0]];
    if (dash && from !== undefined && to !== undefined)
      for (let day = from; day !== to; day = (day + 1) % 7) weekdays.push(day);
    weekdays.push(...named);
  }
  return [...new Set(weekdays)];
}

/** Reads `Mon, Tue` or `毎週火曜日`. Nothing, `none` and `なし` are no days. */
export function parseWeekdays(text: string): number[] {
  const days = tidyHours(text).replace(NEVER_CLOSED, '');
  if (/^(|-|none|なし|無し?)$/.test(days)) return [];
  if (days.length > LONGEST_TEXT || !new RegExp(`^${DAYS}$`).test(days))
    throw new Unreadable('weekdays_invalid', text);
  return weekdaysIn(days);
}

type Clause = [weekdays: number[] | null, hours: string];

/** Hours that name no day have null for their days. */
function clausesOf(text: string): Clause[] {
  const parts = text.replace(CLOSED_ON, ';$1 closed').split(new RegExp(`(${DAYS})`));
  const hours = parts.filter((_, index) => index % 2 === 0).map((part) => part.replace(EDGES, '').trim());
  const days = parts.filter((_, index) => index % 2 === 1).map(weekdaysIn);
  const areDaysLast = days.length > 0 && hours.at(-1) === '';
  const named = days.map(
    (weekdays, index): Clause => [weekdays, hours[areDaysLast ? index : index + 1] ?? ''],
  );
  return areDaysLast || !hours[0] ? named : [[null, hours[0]], ...named];
}

/** `Mon-Fri 9-12, Wed 14-18` adds to Wednesday, and `Mon-Sat 9-18, Thu 9-21` replaces Thursday. */
function laidOver(earlier: Period[], later: Period[]): Period[] {
  const overlaps = later.some((a) => earlier.some((b) => a.opens < b.closes && b.opens < a.closes));
  return overlaps || later.length === 0 ? later : mergePeriods([...earlier, ...later]);
}

/** Reads `Mon-Fri 9am-8pm, Sat 9am-6pm, Sun closed`, `10:00-20:00 月曜定休` or `24/7`. A day that is left out is closed. */
export function parseWeekHours(text: string): DayHours[] {
  if (text.length > LONGEST_TEXT) throw new Unreadable('too_long', text);
  const clauses = clausesOf(
    tidyHours(text)
      .replace(NEVER_CLOSED, '')
      .replace(DAYS_OFF, '週末')
      .replace(/\bm ?- ?(?=f\b|th|sa|su)(f?)/g, (_, friday) => (friday ? 'mon-fri' : 'mon-'))
      .replace(/^open |\(\)/g, ''),
  );
  if (clauses.length === 0) return UNLISTED_HOURS.weekly;
  let usual: Period[] | undefined;
  const named: (Period[] | undefined)[] = [];
  for (const [weekdays, hours] of clauses) {
    const periods = parseDayHours(hours);
    if (!periods || (!weekdays && periods.length === 0 && clauses.length > 1))
      throw new Unreadable('week_invalid', text);
    if (!weekdays) usual = periods;
    for (const day of weekdays ?? []) named[day] = laidOver(named[day] ?? [], periods);
  }
  // In `Weekdays 10-20, holidays 10-18`, holidays may well include Sundays.
  const opensOnHolidays = clauses.some(([days, hours]) => days?.length === 0 && parseDayHours(hours)?.length);
  if (opensOnHolidays && !usual && !named[6]) throw new Unreadable('week_invalid', text);
  // `Closed Mondays` alone says nothing of the other days.
  const otherDays = usual ?? (named.some((periods) => periods?.length) ? [] : null);
  return EVERY_DAY.map((day) => named[day] ?? otherDays);
}
