// This file loads Temporal: apps take a store's clock from the API.
import { Temporal } from 'temporal-polyfill';
import { DAY_MS, MINUTE_MS } from './duration.ts';
import type { ZoneClock } from './zone-clock.ts';

function inZone(atMs: number, timeZone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(atMs).toZonedDateTimeISO(timeZone);
}

function offsetMsOf(local: Temporal.ZonedDateTime): number {
  return local.offsetNanoseconds / 1e6;
}

// Temporal takes milliseconds to find a zone's next change, and every store lookup asks for it.
const clocks = new Map<string, { fromMs: number; untilMs: number; clock: ZoneClock }>();

/** A zone's clock from this instant on. */
export function zoneClockAt(atMs: number, timeZone: string): ZoneClock {
  const known = clocks.get(timeZone);
  if (known && known.fromMs <= atMs && atMs < known.untilMs) return known.clock;
  const local = inZone(atMs, timeZone);
  const next = local.getTimeZoneTransition('next');
  const clock = {
    offsetMinutes: offsetMsOf(local) / MINUTE_MS,
    nextChange: next && {
      at: new Date(next.epochMilliseconds).toISOString(),
      offsetMinutes: offsetMsOf(next) / MINUTE_MS,
    },
  };
  clocks.set(timeZone, { fromMs: atMs, untilMs: next?.epochMilliseconds ?? atMs + 30 * DAY_MS, clock });
  return clock;
}

/** For each zone, the offset that holds through a UTC day, or null on the day of a change. */
const dailyOffsets = new Map<string, Map<number, number | null>>();

/** How far a zone's clocks are ahead of UTC, quick enough to ask for each of millions of samples. */
function offsetMsAt(atMs: number, timeZone: string): number {
  let days = dailyOffsets.get(timeZone);
  if (!days) {
    days = new Map();
    dailyOffsets.set(timeZone, days);
  }
  const day = Math.floor(atMs / DAY_MS);
  let offsetMs = days.get(day);
  if (offsetMs === undefined) {
    const first = offsetMsOf(inZone(day * DAY_MS, timeZone));
    offsetMs = first === offsetMsOf(inZone((day + 1) * DAY_MS, timeZone)) ? first : null;
    days.set(day, offsetMs);
  }
  return offsetMs ?? offsetMsOf(inZone(atMs, timeZone));
}

/** Minutes since the zone's own 1970-01-01 00:00. */
export function wallMinuteAt(atMs: number, timeZone: string): number {
  return Math.floor((atMs + offsetMsAt(atMs, timeZone)) / MINUTE_MS);
}

/** The instants at which a zone's clocks show a time: none when they skip it, two when they go back over it. */
export function instantsShowing(wallMs: number, timeZone: string): number[] {
  const before = offsetMsAt(wallMs - DAY_MS, timeZone);
  const after = offsetMsAt(wallMs + DAY_MS, timeZone);
  if (before === after) return [wallMs - before];
  return [wallMs - before, wallMs - after].filter((atMs) => atMs + offsetMsAt(atMs, timeZone) === wallMs);
}

/** A zone's name in IANA's own letter case. */
export function properZoneName(timeZone: string): string {
  return inZone(0, timeZone).timeZoneId;
}
