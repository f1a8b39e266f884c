import type { Store } from '@salon/contract/stores';
import { type ForecastSlot, forecastDates, quietestSlots, slotTimeAt } from '@salon/domain/forecast/forecast';
import { openPeriodsOn } from '@salon/domain/stores/opening-hours';
import { readClock } from '@salon/domain/time/zone-clock';

export interface PlannedDay {
  /** The store's today and the 13 days after it. */
  dates: { date: string; closed: boolean }[];
  date: string;
  /** The earliest slot that is still to come on that date. */
  fromTime: string;
}

/** The wanted date if it is on offer, and otherwise the first on which the store can still be visited. */
export function planDay(store: Store, nowMs: number, wanted: string | undefined): PlannedDay {
  const { date: today, minuteOfDay } = readClock(store.clock, nowMs);
  const days = forecastDates(today).map((date) => ({ date, periods: openPeriodsOn(store.hours, date) }));
  const day =
    days.find(({ date }) => date === wanted) ??
    days.find(({ date, periods }) => periods.some(({ closes }) => date > today || closes > minuteOfDay));
  const date = day?.date ?? today;
  return {
    dates: days.map((each) => ({ date: each.date, closed: each.periods.length === 0 })),
    date,
    fromTime: slotTimeAt(date === today ? minuteOfDay : 0),
  };
}

/** The slot of the wanted time, and otherwise the quietest that is still to come. */
export function chooseSlot(
  slots: readonly ForecastSlot[],
  fromTime: string,
  wanted: string | undefined,
): ForecastSlot | undefined {
  return (
    slots.find(({ time }) => time === wanted) ??
    quietestSlots(slots, fromTime, 1)[0] ??
    slots.find(({ time }) => time >= fromTime) ??
    slots.at(-1)
  );
}

/** The quietest slots still to come, leaving out any that is in the busier half of its day. */
export function quietTimes(slots: readonly ForecastSlot[], fromTime: string): ForecastSlot[] {
  const counts = slots.flatMap(({ waiting }) => waiting ?? []).sort((a, b) => a - b);
  const middle = counts[Math.floor((counts.length - 1) / 2)] ?? 0;
  return quietestSlots(slots, fromTime).filter(({ waiting }) => Number(waiting) <= middle);
}
