import type { Period } from '@salon/contract/reports';
import type { IsoDate } from '@salon/domain/time/calendar';
import { addDays, weekdayOf } from '@salon/domain/time/dates';

/** Whole weeks, so that each day is compared with the same weekday. */
export const PRESETS = ['today', 'yesterday', 'last7', 'lastWeek', 'last28', 'last91', 'last364'] as const;
export type Preset = (typeof PRESETS)[number];

export function datesOf(preset: Preset, today: IsoDate): Pick<Period, 'from' | 'to'> {
  const spans: Record<Preset, [days: number, endedDaysAgo: number]> = {
    today: [1, 0],
    yesterday: [1, 1],
    last7: [7, 0],
    lastWeek: [7, weekdayOf(today) + 1],
    last28: [28, 0],
    last91: [91, 0],
    last364: [364, 0],
  };
  const [days, endedDaysAgo] = spans[preset];
  const to = addDays(today, -endedDaysAgo);
  return { from: addDays(to, 1 - days), to };
}
