import { closingMinuteOn, type StoreTimes } from '../stores/opening-hours.ts';
import { addDays } from '../time/dates.ts';
import { instantOnClock, readClock } from '../time/zone-clock.ts';

const GRACE_MINUTES = 60;
/** 04:00 on the following morning. */
const NEVER_CLOSES_MINUTE = 28 * 60;

/** When a line that took its first ticket at `startedAtMs` is cleared, and its numbers start again. */
export function lineEndsAt({ hours, clock }: StoreTimes, startedAtMs: number): number {
  // The night before may still be running.
  for (let date = addDays(readClock(clock, startedAtMs).date, -1); ; date = addDays(date, 1)) {
    const closes = closingMinuteOn(hours, date);
    const endMs = instantOnClock(clock, date, closes === null ? NEVER_CLOSES_MINUTE : closes + GRACE_MINUTES);
    if (endMs > startedAtMs) return endMs;
  }
}
