import { DAY_MS, HOUR_MS } from '@salon/domain/time/duration';
import type { Db } from '../db/database.ts';
import { clockWatch } from './schema.ts';

export type ClockState = Omit<typeof clockWatch.$inferSelect, 'only'>;

const LEAP_MS = DAY_MS;
const HOLD_MS = HOUR_MS;

/** What is known of the clock after one more reading. A clock that goes back is believed: it can destroy nothing. */
export function afterReading(known: ClockState | undefined, nowMs: number): ClockState {
  const trusted = { trustedAt: nowMs, leapAt: null };
  if (!known || nowMs <= known.trustedAt + LEAP_MS) return trusted;
  const heldMs = nowMs - (known.leapAt ?? Number.POSITIVE_INFINITY);
  if (heldMs < 0 || heldMs > LEAP_MS) return { trustedAt: known.trustedAt, leapAt: nowMs };
  return heldMs >= HOLD_MS ? trusted : known;
}

export async function readClock(db: Db, nowMs: number): Promise<ClockState> {
  const [known] = await db.select().from(clockWatch);
  return afterReading(known, nowMs);
}

export async function saveClock(db: Db, state: ClockState): Promise<void> {
  await db.insert(clockWatch).values(state).onConflictDoUpdate({ target: clockWatch.only, set: state });
}
