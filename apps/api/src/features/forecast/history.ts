import { type WallSample, WINDOW_DAYS } from '@salon/domain/forecast/forecast';
import { type IsoDate, instantAt, localDate } from '@salon/domain/time/calendar';
import { addDays, iso } from '@salon/domain/time/dates';
import { SECOND_MS } from '@salon/domain/time/duration';
import { wallMinuteAt } from '@salon/domain/time/zone-offsets';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { CoreDeps } from '../../db/core.ts';
import type { Db } from '../../db/database.ts';
import { prepared } from '../../db/raw.ts';
import { type Dependency, watchChanges } from '../../runtime/change-watch.ts';
import { perServer } from '../../runtime/deps.ts';
import { STORES_TOPIC } from '../stores/find-store.ts';
import type { StoreRow } from '../stores/schema.ts';
import { HISTORY_TOPIC } from '../waits/topics.ts';

const REMEMBERED_STORES = 10_000;
/** One more than the highest count. */
const COUNT_RANGE = 1_000;

// Up to 16,000 rows travel as one text of `second * 1000 + count`, which is several times quicker than as rows.
const selectWindow = prepared<
  { storeId: string; from: string; until: string },
  { packed: string | null }
>(sql`
  select string_agg((floor(date_part('epoch', at))::bigint * ${sql.raw(String(COUNT_RANGE))} + waiting)::text, ',' order by at) as packed
  from wait_samples
  where store_id = ${sql.placeholder('storeId')} and at >= ${sql.placeholder('from')} and at < ${sql.placeholder('until')}`);

/** A store's samples of the 56 days before its today, in order. */
export async function readWindow(db: Db, { id, timeZone }: StoreRow, today: IsoDate): Promise<WallSample[]> {
  const [window] = await selectWindow(db, {
    storeId: id,
    from: iso(instantAt(addDays(today, -WINDOW_DAYS), 0, timeZone)),
    until: iso(instantAt(today, 0, timeZone)),
  });
  return (JSON.parse(`[${window?.packed ?? ''}]`) as number[]).map((packed) => ({
    wallMinute: wallMinuteAt(Math.floor(packed / COUNT_RANGE) * SECOND_MS, timeZone),
    waiting: packed % COUNT_RANGE,
  }));
}

export function historyDependencies(code: string): Dependency[] {
  return [
    [STORES_TOPIC, code],
    [HISTORY_TOPIC, code],
  ];
}

interface Remembered<T> {
  today: IsoDate;
  timeZone: string;
  isUnchanged(): boolean;
  value: Promise<T>;
}

/** Something worked out from a store's window, kept until its midnight or an import. */
export function fromHistory<T>(
  derive: (samples: WallSample[]) => T,
): (deps: CoreDeps, store: StoreRow, nowMs: number) => Promise<T> {
  const stateOf = perServer((deps: CoreDeps) => ({
    watch: watchChanges(deps.events),
    byCode: new LRUCache<string, Remembered<T>>({ max: REMEMBERED_STORES }),
  }));
  return (deps, store, nowMs) => {
    const { watch, byCode } = stateOf(deps);
    const { code, timeZone } = store;
    const today = localDate(nowMs, timeZone);
    const known = byCode.get(code);
    if (known?.today === today && known.timeZone === timeZone && known.isUnchanged()) return known.value;
    const isUnchanged = watch([[HISTORY_TOPIC, code]]);
    const value = readWindow(deps.db, store, today).then(derive);
    byCode.set(code, { today, timeZone, isUnchanged, value });
    value.catch(() => byCode.delete(code));
    return value;
  };
}
