import { DAY_MINUTES, hoursOn, type OpeningHours } from '../stores/opening-hours.ts';
import type { IsoDate } from '../time/calendar.ts';
import { addDays } from '../time/dates.ts';
import type { Workload } from './replay.ts';

type DatedWorkload = Workload & { date: IsoDate };

/**
 * A line's day runs on past midnight, where a store that never closes lists those hours under the next date. This gives
 * each date the arrivals and chairs of the hours that are listed for it.
 */
export function byListedHours(days: readonly DatedWorkload[], hours: OpeningHours): DatedWorkload[] {
  const byDate = new Map(days.map((day) => [day.date, day]));
  function endOf(date: IsoDate): number {
    const periods = hoursOn(hours, date);
    return periods ? Math.max(DAY_MINUTES, ...periods.map(({ closes }) => closes)) : Infinity;
  }
  return days.map((day) => {
    const dateBefore = addDays(day.date, -1);
    const before = byDate.get(dateBefore);
    const [start, end] = [endOf(dateBefore), endOf(day.date)];
    const arrivals = before?.arrivals.filter((minute) => minute >= start) ?? [];
    const chairs = Object.entries(before?.chairs ?? {}).filter(([hour]) => 60 * Number(hour) >= start);
    return {
      ...day,
      arrivals: [
        ...arrivals.map((minute) => minute - DAY_MINUTES),
        ...day.arrivals.filter((minute) => minute < end),
      ],
      chairs: {
        ...Object.fromEntries(chairs.map(([hour, count]) => [Number(hour) - 24, count])),
        ...day.chairs,
      },
    };
  });
}
