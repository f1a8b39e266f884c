import { MINUTE_MS } from '../time/duration.ts';

interface Versioned {
  version: number;
  asOf: string;
}

/** Requests and caches give up long before this. */
const LATEST_REPLY_MS = 2 * MINUTE_MS;

/**
 * Whether a reading of a line replaces the one shown. Only a late reply does not, which is lower and a little older.
 * A restored backup is lower too, but newer, or much older if the clock went back with it.
 */
export function supersedes(next: Versioned, shown: Versioned | undefined): boolean {
  if (!shown || next.version >= shown.version) return true;
  const olderByMs = Date.parse(shown.asOf) - Date.parse(next.asOf);
  return olderByMs < 0 || olderByMs > LATEST_REPLY_MS;
}
