import { isFresh } from '@salon/domain/forecast/live-wait';
import { isOpenAt } from '@salon/domain/stores/opening-hours';
import { iso } from '@salon/domain/time/dates';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { eq, sql } from 'drizzle-orm';
import type { CoreDeps } from '../../runtime/deps.ts';
import { timesOf } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { liveWaits } from './schema.ts';

export const SAMPLE_EVERY_MS = 5 * MINUTE_MS;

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
  await db.execute(sql`
    insert into wait_samples (store_id, at, waiting)
    select store_id, ${iso(nowMs - (nowMs % SAMPLE_EVERY_MS))}, waiting
    from unnest(
      ${sql.param(due.map(({ storeId }) => storeId))}::uuid[],
      ${sql.param(due.map(({ waiting }) => waiting))}::smallint[]
    ) as due (store_id, waiting)
    on conflict do nothing`);
}
