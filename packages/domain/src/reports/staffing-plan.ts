import { seededRandom } from '@salon/toolkit/random';
import type { DayHours } from '../stores/opening-hours.ts';
import { daysShapedLike } from './alike-days.ts';
import { type Arrival, type Roster, replay, type Workload } from './replay.ts';

export const HISTORY_DAYS = 56;
/** Of one weekday. */
export const MIN_DAYS = 3;
/** Of all weekdays together. */
export const MIN_TIMED_CUTS = 30;

/** So many in a hundred wait under so many minutes. */
export interface Target {
  percent: number;
  minutes: number;
}

export const USUAL_TARGET: Target = { percent: 80, minutes: 15 };

export interface PlannedHour {
  /** Past 23 after midnight. */
  hour: number;
  stylists: number;
  /** The mean number of chairs that really worked. */
  worked: number;
  /** The minutes within which the target's share of this hour's arrivals would sit down. Null if nobody comes. */
  wait: number | null;
  /** The same with one stylist more or fewer in this hour. Null past the seats, or with no stylist. */
  waitWithOneMore: number | null;
  waitWithOneFewer: number | null;
}

export interface WeekdayPlan {
  /** `too_few_seats`: the plan fills every seat that helps, and still misses the target. */
  state: 'ready' | 'too_few_seats' | 'too_little_history' | 'closed';
  /** How many of this weekday the history holds. */
  days: number;
  /** The share of the replayed customers who wait under the target's minutes. */
  percent: number | null;
  hours: PlannedHour[];
}

export interface WeekdayHistory {
  open: DayHours;
  days: readonly Workload[];
  otherWeekdays: readonly (readonly Workload[])[];
  /** From every weekday: cuts take as long on any. */
  chairSeconds: readonly number[];
  seats: number;
}

/** Enough that a share is steady to about a point. */
const REPLAYED_PEOPLE = 4_000;
const MAX_REPLAYED_DAYS = 120;
const JITTER_MINUTES = 10;
/** A few weeks misjudge the next ones, so a plan leaves unused this much of the share who may wait longer, on 8 days. */
const MARGIN = 0.33;

function openHours({ open, days }: WeekdayHistory): number[] {
  const seen = days.flatMap(({ arrivals }) => arrivals);
  const periods = open ?? [
    { opens: seen.reduce((a, b) => Math.min(a, b)), closes: seen.reduce((a, b) => Math.max(a, b)) + 1 },
  ];
  const hours = periods.flatMap(({ opens, closes }) => {
    const first = Math.floor(opens / 60);
    return Array.from({ length: Math.ceil(closes / 60) - first }, (_, index) => first + index);
  });
  return [...new Set(hours)];
}

/** Days like the store's own: each has one real day's number of people, drawn from the arrivals of all that are shaped like it. */
function likelyDays(
  { days, otherWeekdays, chairSeconds }: WeekdayHistory,
  hours: readonly number[],
): Arrival[][] {
  const random = seededRandom(1);
  const pick = (values: readonly number[]): number => values[Math.floor(random() * values.length)] ?? 0;
  const slotAt = (minute: number): number => hours.indexOf(Math.floor(minute / 60));
  // Those who queue at the door count from opening. Anyone else outside today's hours would not come.
  const inHours = (minute: number): number[] =>
    slotAt(minute) >= 0 ? [minute] : slotAt(minute + 60) >= 0 ? [60 * Math.ceil(minute / 60)] : [];
  const real = days.map(({ arrivals }) => arrivals.flatMap(inHours));
  const pool = daysShapedLike(days, otherWeekdays).flatMap(({ arrivals }) => arrivals.flatMap(inHours));
  const rounds = Math.ceil(Math.min(REPLAYED_PEOPLE / real.flat().length, MAX_REPLAYED_DAYS / days.length));

  function arrival(): Arrival {
    const seen = pick(pool);
    const moved = seen + (2 * random() - 1) * JITTER_MINUTES;
    const minute = slotAt(moved) >= 0 ? moved : seen;
    return { minute, slot: slotAt(minute), chairMinutes: pick(chairSeconds) / 60 };
  }
  return real.flatMap(({ length }) =>
    Array.from({ length: rounds }, () => Array.from({ length }, arrival).sort((a, b) => a.minute - b.minute)),
  );
}

interface Trial {
  stylists: readonly number[];
  /** The share of people who wait too long. */
  late: number;
  cost: number;
}

function changed(stylists: readonly number[], slot: number, by: number): number[] {
  return stylists.map((count, index) => (index === slot ? count + by : count));
}

/** From the least that could do the work, adds the hour that helps most until the target is met, then sheds what it can. */
async function fewestStylists(
  least: readonly number[],
  seats: number,
  mayBeLate: number,
  attempt: (stylists: readonly number[]) => Promise<Trial>,
): Promise<Trial> {
  async function bestStep(
    { stylists }: Trial,
    by: number,
    suits: (trial: Trial) => boolean,
  ): Promise<Trial | undefined> {
    const trials: Trial[] = [];
    for (const [slot, count] of stylists.entries())
      if (count + by >= 1 && count + by <= seats) trials.push(await attempt(changed(stylists, slot, by)));
    return trials.filter(suits).sort((a, b) => a.cost - b.cost)[0];
  }
  let plan = await attempt(least);
  while (plan.late > mayBeLate) {
    const better = await bestStep(plan, 1, ({ cost }) => cost < plan.cost);
    if (!better) return plan;
    plan = better;
  }
  for (;;) {
    const leaner = await bestStep(plan, -1, ({ late }) => late <= mayBeLate);
    if (!leaner) return plan;
    plan = leaner;
  }
}

function waitInHour(
  days: readonly Arrival[][],
  roster: Roster,
  slot: number,
  percent: number,
): number | null {
  const waits: number[] = [];
  for (const day of days) replay(day, roster, (minutes, at) => at === slot && waits.push(minutes));
  const wait = waits.sort((a, b) => a - b)[Math.ceil((percent / 100) * waits.length) - 1];
  return wait === undefined ? null : Math.round(wait);
}

/**
 * The fewest stylists in each hour of one weekday with which the day as a whole meets the target. A big store's takes
 * up to seconds, so a server passes a `pause`, which is awaited between replays.
 */
export async function planWeekday(
  history: WeekdayHistory,
  target: Target,
  pause?: () => Promise<void>,
): Promise<WeekdayPlan> {
  const { open, days, chairSeconds, seats } = history;
  const none = { days: days.length, percent: null, hours: [] };
  if (open?.length === 0) return { state: 'closed', ...none };
  if (days.length < MIN_DAYS || chairSeconds.length < MIN_TIMED_CUTS)
    return { state: 'too_little_history', ...none };
  const hours = openHours(history);
  const likely = likelyDays(history, hours);
  const people = likely.flat();
  if (people.length === 0) return { state: 'too_little_history', ...none };

  async function attempt(stylists: readonly number[]): Promise<Trial> {
    await pause?.();
    let [late, minutesLate] = [0, 0];
    for (const day of likely)
      replay(day, { hours, stylists }, (minutes) => {
        if (minutes < target.minutes) return;
        late++;
        minutesLate += minutes - target.minutes;
      });
    // Of two plans with as many long waits, the one whose long waits are shorter is better.
    return { stylists, late: late / people.length, cost: late + minutesLate / 60 };
  }
  const least = hours.map((_, slot) => {
    const minutes = people.reduce((sum, each) => sum + (each.slot === slot ? each.chairMinutes : 0), 0);
    return Math.min(seats, Math.max(1, Math.ceil(minutes / likely.length / 60)));
  });
  const allowed = 1 - target.percent / 100;
  const margin = MARGIN * Math.sqrt(HISTORY_DAYS / 7 / days.length);
  const { stylists, late } = await fewestStylists(least, seats, allowed * (1 - margin), attempt);

  const planned: PlannedHour[] = [];
  for (const [slot, hour] of hours.entries()) {
    await pause?.();
    const count = stylists[slot] ?? 1;
    const waitWith = (by: number): number | null =>
      count + by < 1 || count + by > seats
        ? null
        : waitInHour(likely, { hours, stylists: changed(stylists, slot, by) }, slot, target.percent);
    const worked = days.reduce((sum, { chairs }) => sum + (chairs[hour] ?? 0), 0) / days.length;
    planned.push({
      hour,
      stylists: count,
      worked: Math.round(10 * worked) / 10,
      wait: waitWith(0),
      waitWithOneMore: waitWith(1),
      waitWithOneFewer: waitWith(-1),
    });
  }
  return {
    state: late <= allowed ? 'ready' : 'too_few_seats',
    days: days.length,
    percent: Math.floor(100 * (1 - late)),
    hours: planned,
  };
}
