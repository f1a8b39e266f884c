import { MINUTE_MS } from '../time/duration.ts';
import { lineDayAt } from './line-day.ts';
import { withNumberUsed } from './numbers.ts';
import type { Line } from './store-line.ts';
import type { Logged, Place } from './taps.ts';

/** A line lives with times this far ahead of the clock, as when that is set back a little. */
export const CLOCK_SLACK_MS = 15 * MINUTE_MS;

function backOnToday<L extends Line>(line: L, nowMs: number): L {
  const today = lineDayAt(line.store, nowMs);
  if (line.day.date <= today.date) return line;
  const cutShort = line.places.find(({ day }) => day.date === today.date)?.day;
  const day = cutShort ?? { number: line.day.number + 1, ...today };
  const places = line.places.map((place) => (place.day.date < today.date ? place : { ...place, day }));
  const lastNumbers = places
    .filter((place) => place.day === day)
    .reduce((used, { number }) => withNumberUsed(used, number), {});
  return { ...line, day, places, lastNumbers };
}

/**
 * The line once a fast clock has been put right. The day that it cut short goes on, with those who joined meanwhile at
 * its end, and whatever is dated ahead happened just now. It needs all of the true day's places, ended ones too.
 */
export function setBack<L extends Line>(line: L, nowMs: number): L {
  const latest = (atMs: number): number => Math.min(atMs, nowMs);
  const byNow = <T extends Logged>(log: readonly T[]): T[] =>
    log.map((entry) => ({ ...entry, atMs: latest(entry.atMs) }));
  function placeByNow(place: Place): Place {
    const { issuedAtMs, fromHome, taps } = place;
    const aheadMs = issuedAtMs - latest(issuedAtMs);
    return {
      ...place,
      issuedAtMs: issuedAtMs - aheadMs,
      fromHome: fromHome && { ...fromHome, dueAtMs: fromHome.dueAtMs - aheadMs },
      taps: byNow(taps),
    };
  }
  const { contactAtMs, experience, presses, places } = line;
  const turns = experience.turns.filter((turn) => Math.max(turn.turnAtMs, turn.finishedAtMs ?? 0) <= nowMs);
  return backOnToday(
    {
      ...line,
      contactAtMs: contactAtMs && latest(contactAtMs),
      experience: { ...experience, turns },
      presses: byNow(presses),
      places: places.map(placeByNow),
    },
    nowMs,
  );
}
