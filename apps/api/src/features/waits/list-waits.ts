import type { LiveWait } from '@salon/contract/waits';
import { iso } from '@salon/domain/dates';
import { SECOND_MS } from '@salon/domain/duration';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { type CoreDeps, perServer } from '../../runtime/deps.ts';
import { STORES_TOPIC } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { type LiveWaitRow, liveWaits } from './schema.ts';
import { WAITS_TOPIC } from './topics.ts';

/** Past this many changes, reading every row costs no more. */
const MAX_PATCHED = 200;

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

interface KnownWaits {
  byCode: Map<string, LiveWait>;
  /** The stores written since the last read, each with its row if that was announced. Null when any may have been. */
  changed: Map<string, LiveWaitRow | undefined> | null;
}

const knownWaits = perServer<KnownWaits, CoreDeps>(({ events }) => {
  const known: KnownWaits = { byCode: new Map(), changed: null };
  events.on(STORES_TOPIC, () => {
    known.changed = null;
  });
  events.on(WAITS_TOPIC, (code, row) => {
    if (code !== null && known.byCode.has(code)) known.changed?.set(code, row as LiveWaitRow | undefined);
    else known.changed = null;
  });
  return known;
});

/** Announced rows need no query, which on the embedded database would wait for a draw or an import to end. */
async function readChanged(db: Db, changed: Map<string, LiveWaitRow | undefined>): Promise<LiveWait[]> {
  const announced = [...changed].flatMap(([code, row]) => (row ? [present(code, row)] : []));
  return announced.length === changed.size ? announced : selectWaits(db, [...changed.keys()]);
}

/** Reads only the rows that changed, as a chain writes many counts a second. The read cache calls it one at a time. */
export async function listLiveWaits(deps: CoreDeps): Promise<LiveWait[]> {
  const known = knownWaits(deps);
  const { changed } = known;
  const isPatch = changed !== null && changed.size > 0 && changed.size <= MAX_PATCHED;
  known.changed = new Map();
  try {
    const waits = await (isPatch ? readChanged(deps.db, changed) : selectWaits(deps.db));
    if (!isPatch) known.byCode = new Map();
    for (const wait of waits) known.byCode.set(wait.storeCode, wait);
    return [...known.byCode.values()];
  } catch (error) {
    known.changed = null;
    throw error;
  }
}

const knownJson = new WeakMap<LiveWait, string>();

/** A wait that has not changed is the same object in the next list, and so is written once. */
export function jsonOf(wait: LiveWait): string {
  const known = knownJson.get(wait);
  if (known) return known;
  const json = JSON.stringify(wait);
  knownJson.set(wait, json);
  return json;
}
