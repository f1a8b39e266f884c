import { groupBy } from '@salon/toolkit/group-by';
import type { Workload } from './replay.ts';

type Days = readonly Workload[];

/** Whether two weekdays spread their customers over the hours alike, as far as chance lets one tell (a chi-squared test). */
function haveOneShape(a: Days, b: Days): boolean {
  const [own, other] = [a, b].map((days) => days.flatMap(({ arrivals }) => arrivals)) as [number[], number[]];
  const hourOf = (minute: number): number => Math.floor(minute / 60);
  const [ownHours, bothHours] = [groupBy(own, hourOf), groupBy([...own, ...other], hourOf)];
  const share = own.length / (own.length + other.length);
  let distance = 0;
  for (const [hour, { length }] of bothHours)
    distance += ((ownHours.get(hour)?.length ?? 0) - share * length) ** 2 / (length * share * (1 - share));
  const byChance = bothHours.size - 1;
  return distance < byChance + 2 * Math.sqrt(2 * byChance);
}

/** The days of the weekdays whose customers come at the same times as on these. A few weeks alone show chance as pattern. */
export function daysShapedLike(own: Days, otherWeekdays: readonly Days[]): Days {
  return [...own, ...otherWeekdays.filter((days) => days.length > 0 && haveOneShape(own, days)).flat()];
}
