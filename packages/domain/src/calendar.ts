// This file loads Temporal, which is too large for the app's first screen: the app takes calendar days from the API.
import { Temporal } from 'temporal-polyfill';

/** A calendar day, `YYYY-MM-DD`. */
export type IsoDate = string;
/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;

export interface WallClock {
  date: IsoDate;
  minuteOfDay: number;
}

export function wallClock(atMs: number, timeZone: string): WallClock {
  const local = Temporal.Instant.fromEpochMilliseconds(atMs).toZonedDateTimeISO(timeZone);
  return { date: local.toPlainDate().toString(), minuteOfDay: local.hour * 60 + local.minute };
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
  return Temporal.PlainYearMonth.from(month).add({ months }).toString();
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
