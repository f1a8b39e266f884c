// One opening period as people write it, in text that `tidyHours` has been over.
import { Unreadable } from '../text/unreadable.ts';
import { DAY_MINUTES, type DayHours, type Period } from './opening-hours.ts';

const NOON = 720;
const ALL_DAY = /^(open ?)?(24 ?(hours?|hrs?|h|時間(営業)?|\/7)|all day|終日(営業)?)$/;
const TIME =
  /^(翌日?朝?|深夜)? ?(午前|午後|[ap]m)? ?(\d{1,2})(?:[:.h時]?(\d\d)分?(?::00)?|時(半)|時|h)? ?(?:([ap])\.?(?:m\.?)?|uhr)?$/;
const BRACKETS = /^([^()]*)\(([^()]*)\)$/;
const LAST_ADMISSION_WORDS =
  /last (admission|entry|cut|order|check-?in|walk-?in|customer)s?( at)?|\bl\.?o\b\.?|最終|受け?付け?(終了|締切|は)?|カット|まで/g;

/** Plain lower case, with one kind of dash and of bracket. */
export function tidyHours(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\S\n]+/g, ' ')
    .replace(/[‐-―−~〜ー]| (to|till?|until|through|thru) |から/g, '-')
    .replace(/[[【]/g, '(')
    .replace(/[\]】]/g, ')')
    .replace(/※([^※()\n]+)$/, '($1)')
    .replace(/(12 ?)?noon|正午/g, '12pm')
    .replace(/(12 ?)?midnight/g, '12am')
    .trim();
}

interface Time {
  minutes: number;
  /** `either` could be on a 12-hour clock that names no half of the day, as both times of `9:00-5:00` could. */
  half: 'am' | 'pm' | 'either' | '24-hour' | 'next-day';
}

function parseTime(text: string): Time | null {
  const [, nextDay, before, hourText, minuteText = '0', andAHalf, after] = TIME.exec(text.trim()) ?? [];
  if (!hourText) return null;
  const [hour, minute] = [Number(hourText), andAHalf ? 30 : Number(minuteText)];
  const named = after ?? before;
  if (minute > 59 || (named && hour > 12) || (after && hour < 1)) return null;
  const isPm = /p|午後/.test(named ?? '');
  const minutes = (named ? (hour % 12) + (isPm ? 12 : 0) : hour) * 60 + minute;
  if (nextDay) return { minutes: (minutes % DAY_MINUTES) + DAY_MINUTES, half: 'next-day' };
  if (named) return { minutes, half: isPm ? 'pm' : 'am' };
  return { minutes, half: hour <= 12 && !hourText.startsWith('0') ? 'either' : '24-hour' };
}

/** `2-6pm` opens in the afternoon and `9-5pm` in the morning, but `8-9pm` could do either. Null if it is in doubt. */
function openingBefore(from: Time, to: Time): number | null {
  const morning = from.minutes % NOON;
  const isEarlyHour = morning < 7 * 60;
  if (to.half === 'pm') {
    if (morning + NOON >= to.minutes) return morning === 0 ? null : morning;
    return isEarlyHour ? morning + NOON : null;
  }
  if (to.half === 'am') {
    if (morning < to.minutes && morning > 0) return morning;
    if (isEarlyHour) return morning === 0 && to.minutes > 0 ? null : morning + NOON;
    return to.minutes === 0 ? morning : null;
  }
  return from.minutes;
}

/** Whether a closing time that names no half of the day might be meant for the afternoon or evening. */
function isInDoubt(from: Time, to: Time, isOnlyPeriod: boolean, text: string): boolean {
  if (to.minutes <= from.minutes) return to.minutes + NOON > from.minutes || from.half === 'either';
  if (from.half !== 'either') return false;
  // No store opens at 1:00 until 6:00, and one whose whole day is 8-9 most likely closes at 21:00.
  const isBrief = to.minutes <= 10 * 60 || (to.minutes < NOON && to.minutes - from.minutes <= 60);
  return from.minutes < 6 * 60 || (isOnlyPeriod && isBrief && !/^\d\d:\d\d/.test(text));
}

function parseSpan(text: string, isOnlyPeriod: boolean): Period {
  if (ALL_DAY.test(text)) return { opens: 0, closes: DAY_MINUTES };
  const [from, to, ...rest] = text.split('-').map(parseTime);
  if (!from || !to || rest.length > 0 || from.minutes >= DAY_MINUTES)
    throw new Unreadable('hours_invalid', text);
  const opens = from.half === 'either' ? openingBefore(from, to) : from.minutes;
  if (opens === null || (to.half === 'either' && isInDoubt(from, to, isOnlyPeriod, text)))
    throw new Unreadable('hours_ambiguous', text);
  // Systems that cannot write 24:00 write 23:59.
  const written = to.minutes === DAY_MINUTES - 1 ? DAY_MINUTES : to.minutes;
  const closes = written > opens ? written : written + DAY_MINUTES;
  if (closes - opens > DAY_MINUTES) throw new Unreadable('hours_invalid', text);
  return { opens, closes };
}

/** The period with this last admission: a time, or `30 min` before closing. Null if it falls outside the period. */
function withLastAdmission({ opens, closes }: Period, text: string, isTwelveHour = false): Period | null {
  const bare = text
    .replace(LAST_ADMISSION_WORDS, '')
    .replace(/^[ :-]+/, '')
    .trim();
  const [, before] =
    /^(?:閉店の?)?(\d{1,3}) ?(?:min(?:ute)?s?(?: before clos(?:e|ing))?|分前?)$/.exec(bare) ?? [];
  const time = before ? { minutes: closes - Number(before), half: '24-hour' } : parseTime(bare);
  if (!time) throw new Unreadable('last_admission_invalid', text);
  const lastAdmission = (
    time.half === 'either' && (isTwelveHour || !/^\d\d:\d\d$/.test(bare))
      ? [DAY_MINUTES, NOON, 0]
      : [DAY_MINUTES, 0]
  )
    .map((shift) => time.minutes + shift)
    .find((minutes) => opens < minutes && minutes <= closes);
  if (lastAdmission === undefined) return null;
  return { opens, closes, ...(lastAdmission < closes && { lastAdmission }) };
}

/** Reads `10:00-20:00`, `2-6pm`, `10時-20時`, `18:00-翌2:00` or `24/7`, with any last admission in brackets after it. */
export function parsePeriod(text: string, isOnlyPeriod: boolean): Period {
  const [, span = text, brackets] = BRACKETS.exec(text) ?? [];
  const period = parseSpan(span.trim(), isOnlyPeriod);
  const limited = brackets === undefined ? period : withLastAdmission(period, brackets, /p|午後/.test(span));
  if (!limited) throw new Unreadable('last_admission_invalid', text);
  return limited;
}

/** Gives each day's last period this last admission. A day that has closed by then is left without one. */
export function weekWithLastAdmission(weekly: readonly DayHours[], text: string): DayHours[] {
  const lastPeriods = weekly
    .map((day) => day?.at(-1))
    .map((last) => last && withLastAdmission(last, tidyHours(text)));
  if (!lastPeriods.some(Boolean)) throw new Unreadable('last_admission_invalid', text);
  return weekly.map((day, index) => {
    const last = lastPeriods[index];
    return day && last ? [...day.slice(0, -1), last] : day;
  });
}
