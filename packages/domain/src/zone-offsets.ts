import { Temporal } from 'temporal-polyfill';
import { MINUTE_MS } from './duration.ts';
import type { ZoneClock } from './zone-clock.ts';

function offsetMinutesOf(local: Temporal.ZonedDateTime): number {
  return local.offsetNanoseconds / 1e6 / MINUTE_MS;
}

/** A zone's clock from this instant on. It loads Temporal: apps take a store's clock from the API. */
export function zoneClockAt(atMs: number, timeZone: string): ZoneClock {
  const local = Temporal.Instant.fromEpochMilliseconds(atMs).toZonedDateTimeISO(timeZone);
  const next = local.getTimeZoneTransition('next');
  return {
    offsetMinutes: offsetMinutesOf(local),
    nextChange: next && {
      at: new Date(next.epochMilliseconds).toISOString(),
      offsetMinutes: offsetMinutesOf(next),
    },
  };
}
