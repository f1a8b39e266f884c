import type { LiveWait } from '@salon/contract/waits';
import { iso } from '@salon/domain/time/dates';
import { SECOND_MS } from '@salon/domain/time/duration';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { builtOnce } from '../../db/typed-statements.ts';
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

const selectCounts = builtOnce((db, { code }: { code: string | undefined }) =>
  db
    .select({ storeCode: stores.code, ...COUNT })
    .from(liveWaits)
    .innerJoin(stores, eq(stores.id, liveWaits.storeId))
    .where(and(eq(stores.active, true), code ? eq(stores.code, code) : undefined))
    .orderBy(stores.code),
);

/** The live waits of active stores: all of them, or that of one. */
export async function selectWaits(db: Db, code?: string): Promise<LiveWait[]> {
  return (await selectCounts(db, { code })).map(present);
}
