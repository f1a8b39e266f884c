import {
  DAY_MINUTES,
  type DayHours,
  hoursOn,
  type OpeningHours,
  openPeriodsOn,
} from '../stores/opening-hours.ts';
import type { IsoDate } from '../time/calendar.ts';
import { addDays, weekdayOf } from '../time/dates.ts';
import { formatMinuteOfDay } from '../time/zone-clock.ts';

export const WINDOW_DAYS = 56;
const FORECAST_DAYS = 14;
const SLOT_MINUTES = 30;
const SLOTS_PER_DAY = DAY_MINUTES / SLOT_MINUTES;
const SLOTS_PER_WEEK = 7 * SLOTS_PER_DAY;
const MIN_SAMPLES = 3;
const MIN_DAYS = 3;

/** A sample, timed by the store's wall clock in minutes since its 1970-01-01 00:00. */
export interface WallSample {
  wallMinute: number;
  waiting: number;
}

export interface Usual {
  waiting: number;
  /** Whether it rests on fewer than 3 different days. */
  thin: boolean;
}

/** The usual count for each slot of the week from Monday 00:00, or null where there are too few samples. */
export type UsualWeek = readonly (Usual | null)[];

export interface ForecastSlot {
  time: string;
  waiting: number | null;
  thin: boolean;
  /** Set if nobody can join the line as the slot begins: the doors open later in it, or admission has ended. */
  shut?: true;
}

export interface DayForecast {
  state: 'ready' | 'closed' | 'not_enough_data';
  slots: ForecastSlot[];
}

export function slotOfWeek(wallMinute: number): number {
  // 1970 began on a Thursday.
  return (Math.floor(wallMinute / SLOT_MINUTES) + 3 * SLOTS_PER_DAY) % SLOTS_PER_WEEK;
}

/** Halves round up. */
function median(counts: readonly number[]): number {
  const sorted = Uint16Array.from(counts).sort();
  const middle = (sorted.length - 1) / 2;
  return Math.ceil(((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2);
}

function bySlot(samples: Iterable<WallSample>): { counts: number[]; days: Set<number> }[] {
  const slots = Array.from({ length: SLOTS_PER_WEEK }, () => ({
    counts: [] as number[],
    days: new Set<number>(),
  }));
  for (const { wallMinute, waiting } of samples) {
    const slot = slots[slotOfWeek(wallMinute)];
    slot?.counts.push(waiting);
    slot?.days.add(Math.floor(wallMinute / DAY_MINUTES));
  }
  return slots;
}

/** Takes the samples of the 56 days before today. */
export function usualWeek(samples: Iterable<WallSample>): UsualWeek {
  return bySlot(samples).map(({ counts, days }) =>
    counts.length < MIN_SAMPLES ? null : { waiting: median(counts), thin: days.size < MIN_DAYS },
  );
}

/** The mean count, to one decimal, for each hour of each weekday from Monday. */
export function hourlyMeans(samples: Iterable<WallSample>): (number | null)[][] {
  const slots = bySlot(samples);
  const slotsPerHour = 60 / SLOT_MINUTES;
  return Array.from({ length: 7 }, (_, weekday) =>
    Array.from({ length: 24 }, (_, hour) => {
      const first = weekday * SLOTS_PER_DAY + hour * slotsPerHour;
      const counts = slots.slice(first, first + slotsPerHour).flatMap((slot) => slot.counts);
      const total = counts.reduce((sum, count) => sum + count, 0);
      return counts.length < MIN_SAMPLES ? null : Math.round((10 * total) / counts.length) / 10;
    }),
  );
}

export function forecastDates(today: IsoDate): IsoDate[] {
  return Array.from({ length: FORECAST_DAYS }, (_, day) => addDays(today, day));
}

function admitsAt(periods: DayHours, minute: number): boolean | undefined {
  return periods?.some(
    ({ opens, closes, lastAdmission = closes }) => opens <= minute && minute < lastAdmission,
  );
}

/** Every slot of a date in which the store is open for any time. */
export function forecastDay(week: UsualWeek, hours: OpeningHours, date: IsoDate): DayForecast {
  const periods = openPeriodsOn(hours, date);
  const [eve, own] = [hoursOn(hours, addDays(date, -1)), hoursOn(hours, date)];
  const firstSlot = weekdayOf(date) * SLOTS_PER_DAY;
  const slots: ForecastSlot[] = [];
  for (let minute = 0; minute < DAY_MINUTES; minute += SLOT_MINUTES) {
    if (!periods.some(({ opens, closes }) => opens < minute + SLOT_MINUTES && minute < closes)) continue;
    const usual = week[firstSlot + minute / SLOT_MINUTES];
    const admits = admitsAt(eve, minute + DAY_MINUTES) || (admitsAt(own, minute) ?? true);
    slots.push({
      time: formatMinuteOfDay(minute),
      waiting: usual?.waiting ?? null,
      thin: usual?.thin ?? false,
      ...(!admits && { shut: true }),
    });
  }
  if (slots.length === 0) return { state: 'closed', slots };
  return { state: slots.some(({ waiting }) => waiting !== null) ? 'ready' : 'not_enough_data', slots };
}

/** The `time` of the slot that holds a minute of the day. */
export function slotTimeAt(minuteOfDay: number): string {
  return formatMinuteOfDay(minuteOfDay - (minuteOfDay % SLOT_MINUTES));
}

/** Of two equally quiet slots, the one that is less use: at night, or else with a thin value. */
function drawback({ time, thin }: ForecastSlot): number {
  return 2 * Number(time < '07:00' || time >= '22:00') + Number(thin);
}

/** The slots with the fewest people from a time on, among those at which one can join the line, in the day's order. */
export function quietestSlots(slots: readonly ForecastSlot[], fromTime = '00:00', count = 3): ForecastSlot[] {
  const candidates = slots.filter(({ time, waiting, shut }) => waiting !== null && !shut && time >= fromTime);
  const quietest = [...candidates]
    .sort((a, b) => Number(a.waiting) - Number(b.waiting) || drawback(a) - drawback(b))
    .slice(0, count);
  return candidates.filter((slot) => quietest.includes(slot));
}
