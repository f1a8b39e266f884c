// biome-ignore format: grouped by what they count
const COUNTS = [
  'issued', 'served', 'missed', 'cancelled', 'checkedIn', 'booked', 'answers',
  'early', 'kept', 'late',
  'timedCuts', 'cutSeconds', 'busySeconds', 'seatSeconds',
] as const;

/** What happened in some hours at some stores. Tallies add and subtract exactly, medians and longest waits included. */
export interface Tally extends Record<(typeof COUNTS)[number], number> {
  /** How many people waited each whole number of minutes. */
  waits: Record<number, number>;
}

/** By the hour of the store's clock, from 0 to 23. */
export type HourTallies = Record<number, Tally>;

export function emptyTally(): Tally {
  return { ...Object.fromEntries(COUNTS.map((count) => [count, 0])), waits: {} } as Tally;
}

/** Changes `sum`, and returns it. */
export function addTally(sum: Tally, other: Tally | undefined, sign: 1 | -1 = 1): Tally {
  if (!other) return sum;
  for (const count of COUNTS) sum[count] += sign * other[count];
  for (const key in other.waits) {
    const people = (sum.waits[key] ?? 0) + sign * (other.waits[key] ?? 0);
    if (people === 0) delete sum.waits[key];
    else sum.waits[key] = people;
  }
  return sum;
}

export function sumTallies(tallies: Iterable<Tally | undefined>): Tally {
  const sum = emptyTally();
  for (const tally of tallies) addTally(sum, tally);
  return sum;
}

export function tallyAt(hours: HourTallies, hour: number): Tally {
  hours[hour] ??= emptyTally();
  return hours[hour];
}

/** Changes `sum`, and returns it. */
export function addHours(sum: HourTallies, other: HourTallies | undefined, sign: 1 | -1 = 1): HourTallies {
  for (const [hour, tally] of Object.entries(other ?? {})) addTally(tallyAt(sum, Number(hour)), tally, sign);
  return sum;
}
