import { UNKNOWN_NUMBER } from '@salon/domain/line/taps';
import { MINUTE_MS } from '@salon/domain/time/duration';

/** A ticket that was scanned before its own tablet was heard has no number here yet. */
export function numberText(number: number): string {
  return number === UNKNOWN_NUMBER ? '?' : String(number);
}

export function minutesSince(atMs: number, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - atMs) / MINUTE_MS));
}
