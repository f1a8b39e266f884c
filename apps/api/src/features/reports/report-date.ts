import { lineDayAt } from '@salon/domain/line/line-day';
import { type IsoDate, localDate } from '@salon/domain/time/calendar';
import { daysBetween } from '@salon/domain/time/dates';
import { timesOf } from '../stores/find-store.ts';
import type { StoreRow } from '../stores/schema.ts';

/** A store's "today": its line's day, which may run past midnight, and stays today from closing until then. */
export function reportDate(store: Pick<StoreRow, 'hours' | 'timeZone'>, nowMs: number): IsoDate {
  const { date } = lineDayAt(timesOf(store, nowMs), nowMs);
  const calendarDate = localDate(nowMs, store.timeZone);
  return daysBetween(date, calendarDate) > 0 ? date : calendarDate;
}
