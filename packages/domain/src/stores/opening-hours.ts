import type { IsoDate } from '../time/calendar.ts';
import { addDays, weekdayOf } from '../time/dates.ts';
import { instantOnClock, readClock, type ZoneClock } from '../time/zone-clock.ts';

export const DAY_MINUTES = 1_440;

/** Minutes after a day's midnight. `closes` is past 1,440 when the store stays open into the next day. */
export interface Period {
  opens: number;
  closes: number;
  /** The last minute for joining the line, if that is before closing. */
  lastAdmission?: number;
}

/** A day's periods, in order. No periods means closed, and null that the hours are not listed. */
export type DayHours = Period[] | null;

export interface OpeningHours {
  /** Seven days, from Monday. */
  weekly: DayHours[];
  /** Dates whose hours replace their weekday's. */
  special: Record<IsoDate, Period[]>;
}

export const UNLISTED_HOURS: OpeningHours = { weekly: Array<DayHours>(7).fill(null), special: {} };

export interface StoreTimes {
  hours: OpeningHours;
  clock: ZoneClock;
}

/** The instants are null when nothing changes within two weeks, or the hours stop being listed first. */
export type OpenState =
  | { state: 'open'; closesAtMs: number | null }
  | { state: 'closed'; opensAtMs: number | null }
  | { state: 'unlisted' };

const LOOK_AHEAD_DAYS = 14;

/** The hours listed for a date. */
export function hoursOn(hours: OpeningHours, date: IsoDate): DayHours {
  return hours.special[date] ?? hours.weekly[weekdayOf(date)] ?? null;
}

/** Sorts periods, and joins those that touch or overlap. */
export function mergePeriods(periods: readonly Period[]): Period[] {
  const merged: Period[] = [];
  for (const period of [...periods].sort((a, b) => a.opens - b.opens)) {
    const last = merged.at(-1);
    if (!last || period.opens > last.closes) merged.push(period);
    else if (period.closes > last.closes) merged[merged.length - 1] = { ...period, opens: last.opens };
  }
  return merged;
}

/** When the doors are open between a date's two midnights, the night before included. An unlisted day counts as open. */
export function openPeriodsOn(hours: OpeningHours, date: IsoDate): Period[] {
  const overnight = (hoursOn(hours, addDays(date, -1)) ?? [])
    .filter(({ closes }) => closes > DAY_MINUTES)
    .map(({ closes }) => ({ opens: 0, closes: closes - DAY_MINUTES }));
  const own = (hoursOn(hours, date) ?? [{ opens: 0, closes: DAY_MINUTES }]).map(({ opens, closes }) => ({
    opens,
    closes: Math.min(closes, DAY_MINUTES),
  }));
  return mergePeriods([...overnight, ...own]);
}

function periodAround(hours: OpeningHours, date: IsoDate, minuteOfDay: number): Period | undefined {
  return openPeriodsOn(hours, date).find(({ opens, closes }) => opens <= minuteOfDay && minuteOfDay < closes);
}

/** A store whose hours are not listed counts as open. */
export function isOpenAt({ hours, clock }: StoreTimes, atMs: number): boolean {
  const { date, minuteOfDay } = readClock(clock, atMs);
  return periodAround(hours, date, minuteOfDay) !== undefined;
}

function nextClosingMs(
  { hours, clock }: StoreTimes,
  today: IsoDate,
  current: Period,
  days: number,
): number | null {
  let { closes } = current;
  for (let day = 0; day < days; day++) {
    const following = closes === DAY_MINUTES && periodAround(hours, addDays(today, day + 1), 0);
    if (!following) return instantOnClock(clock, addDays(today, day), closes);
    closes = following.closes;
  }
  return null;
}

function nextOpeningMs({ hours, clock }: StoreTimes, today: IsoDate, minuteOfDay: number): number | null {
  for (let day = 0; day < LOOK_AHEAD_DAYS; day++) {
    const date = addDays(today, day);
    const periods = hoursOn(hours, date);
    if (!periods) return null;
    const next = periods.find(({ opens }) => day > 0 || opens > minuteOfDay);
    if (next) return instantOnClock(clock, date, next.opens);
  }
  return null;
}

/** `closingWithinDays` shortens the search for a closing time, which at a store that never closes runs to its end. */
export function openStateAt(
  store: StoreTimes,
  atMs: number,
  closingWithinDays: number = LOOK_AHEAD_DAYS,
): OpenState {
  const { date, minuteOfDay } = readClock(store.clock, atMs);
  if (hoursOn(store.hours, date) === null) return { state: 'unlisted' };
  const current = periodAround(store.hours, date, minuteOfDay);
  return current
    ? { state: 'open', closesAtMs: nextClosingMs(store, date, current, closingWithinDays) }
    : { state: 'closed', opensAtMs: nextOpeningMs(store, date, minuteOfDay) };
}

/**
 * When admission ends in the hours that are open at `atMs`: at their last admission, which may have passed, or else at
 * closing. Null when the store is closed, lists no hours, or does not close within `closingWithinDays`.
 */
export function admissionEndsAt(store: StoreTimes, atMs: number, closingWithinDays?: number): number | null {
  const now = openStateAt(store, atMs, closingWithinDays);
  if (now.state !== 'open' || now.closesAtMs === null) return null;
  const { date: lastDate } = readClock(store.clock, now.closesAtMs - 1);
  for (const date of [lastDate, addDays(lastDate, -1)]) {
    for (const { closes, lastAdmission } of hoursOn(store.hours, date) ?? []) {
      if (lastAdmission !== undefined && instantOnClock(store.clock, date, closes) === now.closesAtMs)
        return instantOnClock(store.clock, date, lastAdmission);
    }
  }
  return now.closesAtMs;
}

/**
 * The minute at which a date's business ends, after any midday break and maybe past 1,440.
 * Null when the store is closed all day, lists no hours, or runs on into the next day's hours.
 */
export function closingMinuteOn(hours: OpeningHours, date: IsoDate): number | null {
  const closes = hoursOn(hours, date)?.at(-1)?.closes;
  if (closes === undefined) return null;
  const runsOn = closes >= DAY_MINUTES && periodAround(hours, addDays(date, 1), closes - DAY_MINUTES);
  return runsOn ? null : closes;
}
