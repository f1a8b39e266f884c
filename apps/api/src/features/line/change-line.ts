import { whyCheckInClosed } from '@salon/domain/line/admission';
import { type LineWaits, waitsOf } from '@salon/domain/line/line-waits';
import { stateOf } from '@salon/domain/line/progress';
import { isTended, liveCount } from '@salon/domain/line/store-line';
import { oneAtATime } from '@salon/toolkit/one-at-a-time';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Tx } from '../../db/database.ts';
import { type Announce, transact } from '../../db/transact.ts';
import { rowWriter } from '../../db/typed-statements.ts';
import { type Deps, perServer } from '../../runtime/deps.ts';
import { type LiveWaitRow, liveWaits } from '../waits/schema.ts';
import { liveWaitRowOf } from '../waits/set-live-wait.ts';
import { WAITS_TOPIC } from '../waits/topics.ts';
import { lineNow, lockLine, recentPlaces } from './load-line.ts';
import { presentLine } from './public-line.ts';
import { lineRowOf, placeFrom, placeRowOf } from './rows.ts';
import { lines, type PlaceRow, places } from './schema.ts';
import { LINES_TOPIC, type StoreLine } from './store-line.ts';
import { tellHolders } from './tell-holders.ts';
import { followWithVisits } from './visits.ts';

export interface Writing {
  deps: Deps;
  tx: Tx;
  announce: Announce;
}

const turnsOf = perServer(oneAtATime);

/** One transaction. Those under one name, a store's code, wait here: a stuck store must not use up the pool. */
export function write<T>(deps: Deps, name: string, work: (writing: Writing) => Promise<T>): Promise<T> {
  return turnsOf(deps)(name, () => transact(deps, (tx, announce) => work({ deps, tx, announce })));
}

/** Given the open and lately ended places, picks any others that a change needs. */
export type OlderPlaces = (recent: readonly PlaceRow[]) => SQL | undefined;

export function withBarcodes(barcodes: readonly string[]): OlderPlaces {
  return (recent) => {
    const loaded = new Set(recent.map(({ barcode }) => barcode));
    const missing = barcodes.filter((barcode) => !loaded.has(barcode));
    return missing.length > 0 ? inArray(places.barcode, missing) : undefined;
  };
}

const writeRows = rowWriter({ lines, places, liveWaits });

async function loadPlaces(
  tx: Tx,
  line: StoreLine,
  nowMs: number,
  older?: OlderPlaces,
): Promise<{ rows: Map<string, PlaceRow>; withOlder: boolean }> {
  const rows = await recentPlaces(tx, line, nowMs);
  const wanted = older?.(rows);
  if (wanted)
    rows.push(
      ...(await tx
        .select()
        .from(places)
        .where(and(eq(places.storeId, line.store.id), wanted))),
    );
  return { rows: new Map(rows.map((row) => [row.barcode, row])), withOlder: wanted !== undefined };
}

/** None for a store with no counter, which types its count. */
function liveWaitsOf(line: StoreLine, waits: LineWaits, nowMs: number): LiveWaitRow[] {
  if (line.contactAtMs === null) return [];
  const [wait] = isTended(line, nowMs) ? waits.joining : [];
  const row = liveWaitRowOf({
    storeId: line.store.id,
    waiting: liveCount(line, nowMs),
    // While its counter is silent, nobody leaves a store's line, and its count must not look fresh.
    atMs: wait ? nowMs : line.contactAtMs,
    minutes: wait && [wait.low, wait.high],
    checkIn: whyCheckInClosed(line, { partySize: 1, waitMinutes: wait?.expected }, nowMs) === null,
  });
  return [row];
}

/**
 * Every change to a line passes through here: it is locked, brought up to the present, changed by a pure function,
 * and stored with all that follows from the change.
 */
export async function changeLine(
  writing: Writing,
  code: string,
  change: (line: StoreLine, nowMs: number) => StoreLine,
  older?: OlderPlaces,
): Promise<StoreLine> {
  const { deps, tx, announce } = writing;
  const stored = await lockLine(tx, code, deps.clock.now());
  // Read now that the lock is held, so that a line's changes are in order of time.
  const nowMs = deps.clock.now();
  const { rows, withOlder } = await loadPlaces(tx, stored, nowMs, older);
  const loaded = new Set([...rows.values()].map(placeFrom));
  const changed = change(lineNow(stored, [...loaded], nowMs), nowMs);
  const waits = waitsOf(changed, 1, nowMs);
  const told = await tellHolders(tx, changed, { waits, rows }, nowMs);
  const line = { ...told, version: stored.version + 1, changedAtMs: nowMs };

  const saved = line.places
    .filter((place) => !loaded.has(place) || rows.get(place.barcode)?.state !== stateOf(place, nowMs))
    .map((place) => placeRowOf(line, place, nowMs));
  const counts = liveWaitsOf(line, waits, nowMs);
  await writeRows(tx, { lines: [lineRowOf(line)], places: saved, liveWaits: counts });
  await followWithVisits(tx, deps, saved, rows);
  if (counts.length > 0) announce(WAITS_TOPIC, code);
  // With older places in it, it is not the line that a read would give.
  announce(LINES_TOPIC, code, withOlder ? undefined : () => presentLine(line, waits, nowMs));
  return line;
}
