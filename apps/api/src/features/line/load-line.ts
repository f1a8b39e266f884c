import { NO_EXPERIENCE } from '@salon/domain/line/experience';
import { CLOCK_SLACK_MS, setBack } from '@salon/domain/line/set-back';
import { emptyLine, lineAt } from '@salon/domain/line/store-line';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import { noSuchStore } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { lineFrom, lineRowOf, placeFrom, STORE_COLUMNS, storeFrom } from './rows.ts';
import { lines, type PlaceRow, places } from './schema.ts';
import type { StoreLine, StorePlace } from './store-line.ts';

/** How long a counter is offered Undo on a place that has ended. */
const RECENT_MS = 15 * MINUTE_MS;
/** No line's day began longer ago. */
const WHOLE_DAY_MS = 2 * DAY_MS;

const storeAndLine = { store: STORE_COLUMNS, line: lines };
const ofStore = eq(lines.storeId, stores.id);

const selectLine = builtOnce((db, { code }: { code: string }) =>
  db.select(storeAndLine).from(stores).leftJoin(lines, ofStore).where(eq(stores.code, code)),
);

const selectLineLocked = builtOnce((db, { code }: { code: string }) =>
  db
    .select(storeAndLine)
    .from(stores)
    .innerJoin(lines, ofStore)
    .where(eq(stores.code, code))
    .for('no key update', { of: lines }),
);

const selectRecent = builtOnce((db, { storeId, since }: { storeId: string; since: string }) =>
  db
    .select()
    .from(places)
    .where(and(eq(places.storeId, storeId), or(isNull(places.endedAt), gt(places.endedAt, sql`${since}`)))),
);

function wasSetBack({ changedAtMs }: StoreLine, nowMs: number): boolean {
  return changedAtMs > nowMs + CLOCK_SLACK_MS;
}

/** The store's open and lately ended places. */
export function recentPlaces(db: Db, line: StoreLine, nowMs: number): Promise<PlaceRow[]> {
  const sinceMs = nowMs - (wasSetBack(line, nowMs) ? WHOLE_DAY_MS : RECENT_MS);
  return selectRecent(db, { storeId: line.store.id, since: iso(sinceMs) });
}

/** A stored line with its places, brought to the present. */
export function lineNow(stored: StoreLine, loaded: readonly StorePlace[], nowMs: number): StoreLine {
  const line = { ...stored, places: loaded };
  return lineAt(wasSetBack(line, nowMs) ? setBack(line, nowMs) : line, nowMs);
}

async function readBareLine(db: Db, code: string, nowMs: number): Promise<StoreLine> {
  const [found] = await selectLine(db, { code });
  if (!found) throw noSuchStore(code);
  const store = storeFrom(found.store, nowMs);
  if (found.line) return lineFrom(found.line, store, []);
  return {
    ...emptyLine(store, NO_EXPERIENCE, nowMs),
    store,
    version: 0,
    changedAtMs: 0,
    issuing: false,
    series: [],
  };
}

/** The line as stored, with no places, and held until the transaction ends. A store's first change makes its line. */
export async function lockLine(tx: Db, code: string, nowMs: number): Promise<StoreLine> {
  const [found] = await selectLineLocked(tx, { code });
  if (found) return lineFrom(found.line, storeFrom(found.store, nowMs), []);
  await tx
    .insert(lines)
    .values(lineRowOf(await readBareLine(tx, code, nowMs)))
    .onConflictDoNothing();
  return lockLine(tx, code, nowMs);
}

/** The line as it is now, whenever it was last written. Its places are never older than its version. */
export async function readLine(db: Db, code: string, nowMs: number): Promise<StoreLine> {
  const line = await readBareLine(db, code, nowMs);
  return lineNow(line, (await recentPlaces(db, line, nowMs)).map(placeFrom), nowMs);
}
