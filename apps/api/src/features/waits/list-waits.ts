import type { LiveWait } from '@salon/contract/waits';
import { iso } from '@salon/domain/time/dates';
import { SECOND_MS } from '@salon/domain/time/duration';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { stores } from '../stores/schema.ts';
import { type LiveWaitRow, liveWaits } from './schema.ts';

function present(
  storeCode: string,
  { waiting, updatedAt, lowMinutes, highMinutes, checkIn }: LiveWaitRow,
): LiveWait {
  return {
    storeCode,
    waiting,
    // Counters' entries are the long ones, and their milliseconds would be a sixth of a compressed poll.
    updatedAt: iso(checkIn === null ? updatedAt : updatedAt - (updatedAt % SECOND_MS)),
    ...(lowMinutes !== null && highMinutes !== null && { minutes: [lowMinutes, highMinutes] }),
    ...(checkIn !== null && { checkIn }),
  };
}

/** The live waits of active stores: all of them, or those with these codes. */
export async function selectWaits(db: Db, codes?: string[]): Promise<LiveWait[]> {
  const found = await db
    .select({ storeCode: stores.code, wait: liveWaits })
    .from(liveWaits)
    .innerJoin(stores, eq(stores.id, liveWaits.storeId))
    .where(and(eq(stores.active, true), codes && inArray(stores.code, codes)))
    .orderBy(stores.code);
  return found.map(({ storeCode, wait }) => present(storeCode, wait));
}
