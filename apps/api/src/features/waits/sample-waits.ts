import { isFresh } from '@salon/domain/forecast/live-wait';
import { isOpenAt } from '@salon/domain/stores/opening-hours';

import { MINUTE_MS } from '@salon/domain/time/duration';
import { eq } from 'drizzle-orm';
import type { CoreDeps } from '../../db/core.ts';
import { timesOf } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { liveWaits, waitSamples } from './schema.ts';

export const SAMPLE_EVERY_MS = 5 * MINUTE_MS;
/** A statement takes 65,535 values at most. */
const ROWS_AT_ONCE = 5_000;

/** Records the count of each store that is open and whose count is fresh. */
export async function sampleWaits({ db, clock }: CoreDeps): Promise<void> {
  const nowMs = clock.now();
  const counts = await db
    .select({ hours: stores.hours, timeZone: stores.timeZone, wait: liveWaits })
    .from(liveWaits)
    .innerJoin(stores, eq(stores.id, liveWaits.storeId))
    .where(eq(stores.active, true));
  const due = counts
    .filter((store) => isFresh(store.wait.updatedAt, nowMs) && isOpenAt(timesOf(store, nowMs), nowMs))
    .map(({ wait }) => wait);
  // Dated at the 5-minute mark, so that a second run in the same five minutes adds nothing.
  const at = nowMs - (nowMs % SAMPLE_EVERY_MS);
  const samples = due.map(({ storeId, waiting }) => ({ storeId, at, waiting }));
  for (let from = 0; from < samples.length; from += ROWS_AT_ONCE)
    await db
      .insert(waitSamples)
      .values(samples.slice(from, from + ROWS_AT_ONCE))
      .onConflictDoNothing();
}
