import { MAX_WAITING } from '@salon/domain/forecast/live-wait';
import type { Db } from '../../db/database.ts';
import type { Announce } from '../../db/transact.ts';
import { rowWriter } from '../../db/typed-statements.ts';
import { type LiveWaitRow, liveWaits } from './schema.ts';
import { WAITS_TOPIC } from './topics.ts';

export interface Count {
  storeId: string;
  /** Without it, every store's cached replies are made again. */
  storeCode?: string;
  waiting: number;
  /** When the count was last known to be right. */
  atMs: number;
  minutes?: readonly [low: number, high: number];
  checkIn?: boolean;
}

const MAX_SMALLINT = 32_767;
const writeWaits = rowWriter({ liveWaits });

export function liveWaitRowOf({ storeId, waiting, atMs, minutes, checkIn }: Count): LiveWaitRow {
  const [lowMinutes = null, highMinutes = null] = minutes?.map((end) => Math.min(end, MAX_SMALLINT)) ?? [];
  return {
    storeId,
    waiting: Math.min(waiting, MAX_WAITING),
    updatedAt: atMs,
    lowMinutes,
    highMinutes,
    checkIn: checkIn ?? null,
  };
}

export async function setLiveWait(tx: Db, announce: Announce, count: Count): Promise<void> {
  await writeWaits(tx, { liveWaits: [liveWaitRowOf(count)] });
  announce(WAITS_TOPIC, count.storeCode);
}
