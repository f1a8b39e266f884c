import type { LiveWait } from '@salon/contract/waits';
import { iso } from '@salon/domain/time/dates';
import { SECOND_MS } from '@salon/domain/time/duration';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { stores } from '../stores/schema.ts';
import { type LiveWaitRow, liveWaits } from './schema.ts';

const { storeId: _, ...COUNT } = getTableColumns(liveWaits);

type Found = Omit<LiveWaitRow, 'storeId'> & { storeCode: string };

function present({ storeCode, waiting, updatedAt, lowMinutes, highMinutes, checkIn }: Found): LiveWait {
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
    .select({ storeCode: stores.code, ...COUNT })
    .from(liveWaits)
    .innerJoin(stores, eq(stores.id, liveWaits.storeId))
    .where(and(eq(stores.active, true), codes && inArray(stores.code, codes)))
    .orderBy(stores.code);
  return found.map(present);
}
