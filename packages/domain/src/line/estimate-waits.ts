import { MINUTE_MS } from '../time/duration.ts';
import { chairsIn, type Floor, type Opening, openingsOf, SETTLING_MS } from './chair-openings.ts';
import type { Experience } from './experience.ts';
import { paceOf } from './pace.ts';
import type { WaitEstimate } from './wait-estimate.ts';

export type { Floor };

/** A turn is as likely as not to have come once this much of a chair has opened for it. */
const LIKELY_SHARE = 0.42;
/** A free chair is promised only when this sure of one. */
const SURE_SHARE = 0.85;
/** Breaks and changes of staff make an error that grows in proportion to the wait. */
const DRIFT = 0.15;
/** If more than these have been passed over, someone was taken out of turn, and the rest are still there. */
const MAX_PASSED_OVER = 2;

/** Whoever was ready before this and is still listed has been passed over: they have left, or their Start was forgotten. */
function passedOverBefore(readyAtMs: readonly number[], { turns }: Experience): number {
  const last = turns.at(-1);
  const beforeMs = last ? Math.min(last.readyAtMs, last.turnAtMs) : -Infinity;
  return readyAtMs.filter((atMs) => atMs < beforeMs).length <= MAX_PASSED_OVER ? beforeMs : -Infinity;
}

/** The minutes until the first turn, the second, and so on. */
function* turnsFrom(openings: readonly Opening[], turnMinutes: number): Generator<number, never> {
  const coming = openings.map((opening) => ({ ...opening }));
  for (let owed = LIKELY_SHARE; ; ) {
    const next = coming.reduce((soonest, each) => (each.minutes < soonest.minutes ? each : soonest));
    for (owed -= next.share; owed <= 0; owed++) yield next.minutes;
    next.minutes += turnMinutes;
  }
}

/**
 * The wait of each place, given in serving order by when it can first be called. Each turn goes to the first who is
 * there by then.
 */
export function estimateWaits(
  readyAtMs: readonly number[],
  floor: Floor,
  experience: Experience,
  nowMs: number,
): WaitEstimate[] {
  const pace = paceOf(experience, Math.max(1, floor.stylists));
  const passedMs = passedOverBefore(readyAtMs, experience);
  const busy = readyAtMs.some((atMs) => atMs >= passedMs && atMs < nowMs - SETTLING_MS);
  const openings = openingsOf({ floor, experience, pace, busy, nowMs });
  const chairs = chairsIn(openings);

  function waitOf(ahead: number, minutes: number, dueMinutes: number): WaitEstimate {
    const expected = Math.max(minutes, dueMinutes);
    if (expected < 1 && openings[0].share >= ahead + SURE_SHARE) return { expected: 0, low: 0, high: 1 };
    const fromCuts = ((pace.variation * pace.cycleMinutes) / chairs) ** 2 * (ahead + (chairs + 1) / 2);
    const deviation = Math.sqrt(fromCuts + (DRIFT * minutes) ** 2);
    const low = Math.max(0, Math.round(Math.max(dueMinutes, minutes - experience.reachBelow * deviation)));
    // Someone who is due later finds the chairs as anyone then would.
    const high = Math.max(low + 2, Math.round(expected + experience.reachAbove * deviation));
    return { expected, low, high };
  }

  const turns = turnsFrom(openings, pace.turnMinutes);
  const left = readyAtMs.map((atMs, index) => ({ index, atMs, dueMinutes: (atMs - nowMs) / MINUTE_MS }));
  const waits: WaitEstimate[] = [];
  let [ahead, minutes] = [0, turns.next().value];
  while (left.length > 0) {
    const place =
      left.find(({ dueMinutes }) => dueMinutes <= minutes) ??
      left.reduce((soonest, each) => (each.atMs < soonest.atMs ? each : soonest));
    left.splice(left.indexOf(place), 1);
    waits[place.index] = waitOf(ahead, minutes, place.dueMinutes);
    if (place.atMs >= passedMs) [ahead, minutes] = [ahead + 1, turns.next().value];
  }
  return waits;
}
