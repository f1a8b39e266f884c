// This file loads Temporal, which is too large for the app's first screen: the app takes calendar days from the API.
import { Temporal } from 'temporal-polyfill';
import { SECOND_MS } from './duration.ts';

/** A calendar day, `YYYY-MM-DD`. */
export type IsoDate = string;
/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;

export interface WallClock {
  date: IsoDate;
  minuteOfDay: number;
}

// A busy server asks for the same second in the same zone many times over, and Temporal is slow.
const latest = new Map<string, { second: number; clock: WallClock }>();

export function wallClock(atMs: number, timeZone: string): Readonly<WallClock> {
  const second = Math.floor(atMs / SECOND_MS);
  const known = latest.get(timeZone);
  if (known?.second === second) return known.clock;
  const local = Temporal.Instant.fromEpochMilliseconds(atMs).toZonedDateTimeISO(timeZone);
  const clock = { date: local.toPlainDate().toString(), minuteOfDay: local.hour * 60 + local.minute };
  latest.set(timeZone, { second, clock });
  return clock;
}

export function localDate(atMs: number, timeZone: string): IsoDate {
  return wallClock(atMs, timeZone).date;
}

export function localMonth(atMs: number, timeZone: string): IsoMonth {
  return localDate(atMs, timeZone).slice(0, 7);
}

/** The instant at which a zone's clocks show this time. Minutes past 1,440 run into the next day. */
export function instantAt(date: IsoDate, minuteOfDay: number, timeZone: string): number {
  return Temporal.PlainDate.from(date)
    .toPlainDateTime()
    .add({ minutes: minuteOfDay })
    .toZonedDateTime(timeZone).epochMilliseconds;
}

/** One zone's wall clock, for rules that also run on a phone, which builds its own without Temporal. */
export interface LocalCalendar {
  dateAt(atMs: number): IsoDate;
  instantAt(date: IsoDate, minuteOfDay: number): number;
}

export function calendarOf(timeZone: string): LocalCalendar {
  return {
    dateAt: (atMs) => localDate(atMs, timeZone),
    instantAt: (date, minuteOfDay) => instantAt(date, minuteOfDay, timeZone),
  };
}

export function addMonths(month: IsoMonth, months: number): IsoMonth {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, -'-01T00:00:00.000Z'.length);
}

/** Whether this is an IANA zone's name. A bare offset is not: it would ignore clock changes. */
export function isTimeZone(name: string): boolean {
  try {
    Temporal.Instant.fromEpochMilliseconds(0).toZonedDateTimeISO(name);
    return /^[A-Za-z][\w/+-]*$/.test(name);
  } catch {
    return false;
  }
}
