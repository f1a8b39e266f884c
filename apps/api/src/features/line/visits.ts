import { isUnserved, wasCut } from '@salon/domain/line/states';
import type { Tx } from '../../db/database.ts';
import type { Deps } from '../../runtime/deps.ts';
import { recordStartedCut, withdrawStartedCut } from '../tickets/record-visit.ts';
import { restoreTickets, withdrawTickets } from '../tickets/withdraw.ts';
import type { PlaceRow } from './schema.ts';

type Outcome = Pick<PlaceRow, 'state' | 'ending'>;

const JUST_ISSUED: Outcome = { state: 'waiting', ending: null };

/** Keeps customers' survey tickets true to the places that they stand for. */
export async function followWithVisits(
  tx: Tx,
  deps: Deps,
  saved: readonly PlaceRow[],
  before: ReadonlyMap<string, PlaceRow>,
): Promise<void> {
  const flipped = (test: (place: Outcome) => boolean, to: boolean): PlaceRow[] =>
    saved.filter((row) => test(row) === to && test(before.get(row.barcode) ?? JUST_ISSUED) !== to);
  const hadCut = ({ state }: Outcome): boolean => wasCut(state);
  const barcodesOf = (rows: PlaceRow[]): string[] => rows.map(({ barcode }) => barcode);

  const restored = flipped(isUnserved, false);
  if (restored.length > 0) await restoreTickets(tx, deps, barcodesOf(restored));
  for (const { userId, kind, barcode } of flipped(hadCut, false))
    if (userId && kind !== 'guest') await withdrawStartedCut(tx, deps, { userId, barcode });
  for (const { userId, kind, storeId, barcode, childAgeBand, startedAt, finishedAt } of flipped(
    hadCut,
    true,
  )) {
    const cutAtMs = Math.min(startedAt ?? finishedAt ?? Infinity, deps.clock.now());
    if (userId && kind !== 'guest')
      await recordStartedCut(tx, deps, { userId, storeId, barcode, childAgeBand }, cutAtMs);
  }
  const unserved = flipped(isUnserved, true);
  if (unserved.length > 0) await withdrawTickets(tx, deps, barcodesOf(unserved));
}
