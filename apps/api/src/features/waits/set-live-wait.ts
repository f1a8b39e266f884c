import { MAX_WAITING } from '@salon/domain/forecast/live-wait';
import { iso } from '@salon/domain/time/dates';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { prepared } from '../../db/raw.ts';
import type { Announce } from '../../db/transact.ts';
import type { LiveWaitRow } from './schema.ts';
import { WAITS_TOPIC } from './topics.ts';

export interface Count {
  storeId: string;
  waiting: number;
  /** When the count was last known to be right. */
  atMs: number;
  minutes?: readonly [low: number, high: number];
  checkIn?: boolean;
}

const MAX_SMALLINT = 32_767;
const value = sql.placeholder;

const upsert = prepared<object, { code: string }>(sql`
  insert into live_waits (store_id, waiting, updated_at, low_minutes, high_minutes, check_in)
  values (${value('storeId')}, ${value('waiting')}, ${value('updatedAt')}, ${value('lowMinutes')},
    ${value('highMinutes')}, ${value('checkIn')})
  on conflict (store_id) do update set
    (waiting, updated_at, low_minutes, high_minutes, check_in) =
    (excluded.waiting, excluded.updated_at, excluded.low_minutes, excluded.high_minutes, excluded.check_in)
  returning (select code from stores where id = store_id) as code`);

export async function setLiveWait(tx: Db, announce: Announce, count: Count): Promise<void> {
  const [lowMinutes = null, highMinutes = null] =
    count.minutes?.map((minutes) => Math.min(minutes, MAX_SMALLINT)) ?? [];
  const row: LiveWaitRow = {
    storeId: count.storeId,
    waiting: Math.min(count.waiting, MAX_WAITING),
    updatedAt: count.atMs,
    lowMinutes,
    highMinutes,
    checkIn: count.checkIn ?? null,
  };
  const [store] = await upsert(tx, { ...row, updatedAt: iso(row.updatedAt) });
  announce(WAITS_TOPIC, store?.code);
}
