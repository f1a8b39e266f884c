// This file loads Temporal.
import { groupBy } from '@salon/toolkit/group-by';
import { CHANGEOVER_MINUTES, type CutEnd, endOfCut, type TurnTimes } from '../line/cut-time.ts';
import { type PlaceState, wasCut } from '../line/states.ts';
import { promiseOutcome, type WaitRange } from '../line/wait-estimate.ts';
import type { IsoDate } from '../time/calendar.ts';
import { utcMidnightMs } from '../time/dates.ts';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/duration.ts';
import { wallMinuteAt } from '../time/zone-offsets.ts';
import type { Workload } from './replay.ts';
import { type HourTallies, sumTallies, type Tally, tallyAt } from './tally.ts';

/** A place in a line, with nothing of who held it. */
export interface PlaceRecord {
  joinedAtMs: number;
  source: 'store' | 'check_in' | 'booking';
  state: PlaceState;
  promise: WaitRange | null;
  turnAtMs: number | null;
  startedAtMs: number | null;
  finishedAtMs: number | null;
  chair: number | null;
}

export interface StoreDay {
  date: IsoDate;
  timeZone: string;
  seats: number | null;
  /** The surveys that were answered that day. */
  answers: number;
}

export interface DayTally {
  tally: Tally;
  hours: HourTallies;
  workload: Workload;
}

/** Any longer, and the stylist was away. */
const LONGEST_CHANGEOVER_MS = 4 * MINUTE_MS;

interface Cut {
  place: PlaceRecord;
  fromMs: number;
  end: CutEnd | null;
}

function cutsAmong(places: readonly PlaceRecord[]): Cut[] {
  const turns = places
    .flatMap((place) =>
      place.turnAtMs === null
        ? []
        : { ...place, place, readyAtMs: place.joinedAtMs, turnAtMs: place.turnAtMs },
    )
    .sort((a: TurnTimes, b: TurnTimes) => a.turnAtMs - b.turnAtMs);
  return turns.flatMap((turn, index) =>
    turn.startedAtMs === null
      ? []
      : { place: turn.place, fromMs: turn.startedAtMs, end: endOfCut(turn, turns.slice(index + 1)) },
  );
}

/** The mean time from a Finish to the next Start, while people were waiting. It is nothing where one tap does both. */
function changeoverSeconds(cuts: readonly Cut[]): number {
  const starts = [...cuts].sort((a, b) => a.fromMs - b.fromMs);
  const gapsMs: number[] = [];
  for (const endMs of cuts.flatMap(({ place }) => place.finishedAtMs ?? []).sort((a, b) => a - b)) {
    while ((starts[0]?.fromMs ?? Infinity) < endMs) starts.shift();
    const [next] = starts;
    if (!next || next.place.joinedAtMs >= endMs || next.fromMs - endMs > LONGEST_CHANGEOVER_MS) continue;
    gapsMs.push(next.fromMs - endMs);
    starts.shift();
  }
  if (gapsMs.length === 0) return 60 * CHANGEOVER_MINUTES;
  return Math.round(gapsMs.reduce((sum, gapMs) => sum + gapMs) / gapsMs.length / SECOND_MS);
}

function countPlace(tally: Tally, place: PlaceRecord): void {
  const { joinedAtMs, source, state, promise, turnAtMs, startedAtMs } = place;
  tally.issued++;
  if (wasCut(state)) tally.served++;
  if (state === 'missed' || state === 'cancelled') tally[state]++;
  if (source !== 'store') tally[source === 'booking' ? 'booked' : 'checkedIn']++;
  if (promise && turnAtMs !== null) tally[promiseOutcome(promise, turnAtMs - joinedAtMs)]++;
  if (startedAtMs === null) return;
  const minutes = Math.max(0, Math.round((startedAtMs - joinedAtMs) / MINUTE_MS));
  tally.waits[minutes] = (tally.waits[minutes] ?? 0) + 1;
}

/** One store's day. People count in the hour in which they joined, and chair time in the hour in which it passed. */
export function tallyDay(
  places: readonly PlaceRecord[],
  { date, timeZone, seats, answers }: StoreDay,
): DayTally {
  const hours: HourTallies = {};
  const minuteOf = (atMs: number): number => wallMinuteAt(atMs, timeZone) - utcMidnightMs(date) / MINUTE_MS;
  const hourOf = (atMs: number): number => Math.floor(minuteOf(atMs) / 60);
  const tallyOf = (atMs: number): Tally => tallyAt(hours, Math.floor(wallMinuteAt(atMs, timeZone) / 60) % 24);

  function spread(count: 'busySeconds' | 'seatSeconds', fromMs: number, toMs: number, times: number): void {
    for (let atMs = fromMs; atMs < toMs; ) {
      const hourEndsMs =
        atMs - (atMs % MINUTE_MS) - (wallMinuteAt(atMs, timeZone) % 60) * MINUTE_MS + HOUR_MS;
      tallyOf(atMs)[count] += times * Math.round((Math.min(toMs, hourEndsMs) - atMs) / SECOND_MS);
      atMs = hourEndsMs;
    }
  }

  for (const place of places) countPlace(tallyOf(place.joinedAtMs), place);

  const cuts = cutsAmong(places);
  const chairSeconds: number[] = [];
  const changeover = changeoverSeconds(cuts);
  let timedMs = 0;
  for (const { place, end } of cuts) {
    if (!end?.durationMs) continue;
    const seconds = Math.round(end.durationMs / SECOND_MS);
    tallyOf(place.joinedAtMs).timedCuts++;
    tallyOf(place.joinedAtMs).cutSeconds += seconds;
    chairSeconds.push(seconds + changeover);
    timedMs += end.durationMs;
  }

  const chairs: Workload['chairs'] = {};
  if (timedMs > 0) {
    const spans = cuts.map(({ place, fromMs, end }) => ({
      chair: place.chair,
      fromMs,
      // A cut with no time of its own counts as the day's mean, unless it was tapped as over sooner.
      toMs: Math.min(
        place.finishedAtMs ?? Infinity,
        fromMs + (end?.durationMs ?? timedMs / chairSeconds.length),
      ),
    }));
    for (const { fromMs, toMs } of spans) spread('busySeconds', fromMs, toMs, 1);
    for (const [hour, started] of groupBy(spans, ({ fromMs }) => hourOf(fromMs))) {
      const numbered = new Set(started.flatMap(({ chair }) => chair ?? []));
      const atOnce = started.map(({ fromMs }) =>
        spans.filter((span) => span.fromMs <= fromMs && fromMs < span.toMs),
      );
      chairs[hour] = numbered.size || Math.max(...atOnce.map(({ length }) => length));
    }
    const firstMs = Math.min(...spans.map(({ fromMs }) => fromMs));
    const lastMs = Math.max(...spans.map(({ toMs }) => toMs));
    spread('seatSeconds', firstMs, lastMs, seats ?? Math.max(...Object.values(chairs)));
  }

  return {
    tally: { ...sumTallies(Object.values(hours)), answers },
    hours,
    workload: {
      arrivals: places.filter(({ state }) => wasCut(state)).map(({ joinedAtMs }) => minuteOf(joinedAtMs)),
      chairSeconds,
      chairs,
    },
  };
}
