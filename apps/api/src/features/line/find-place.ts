import { progressOf } from '@salon/domain/line/progress';
import { isUnserved } from '@salon/domain/line/states';
import { and, eq } from 'drizzle-orm';
import { builtOnce } from '../../db/typed-statements.ts';
import type { FindPlace } from '../tickets/find-place.ts';
import { placeFrom } from './rows.ts';
import { lines, places } from './schema.ts';

const holdLine = builtOnce((db, { storeId }: { storeId: string }) =>
  db.select({ issuing: lines.issuing }).from(lines).where(eq(lines.storeId, storeId)).for('share'),
);

const selectPlace = builtOnce((db, { storeId, barcode }: { storeId: string; barcode: string }) =>
  db
    .select()
    .from(places)
    .where(and(eq(places.barcode, barcode), eq(places.storeId, storeId))),
);

/** It holds the line, so that a removal cannot slip past a scan. */
export const findPlace: FindPlace = async (tx, storeId, barcode, nowMs) => {
  const [line] = await holdLine(tx, { storeId });
  const [row] = line ? await selectPlace(tx, { storeId, barcode }) : [];
  return {
    storeIssues: line?.issuing ?? false,
    place: row
      ? { unserved: isUnserved(progressOf(placeFrom(row), nowMs)), dayEnded: nowMs >= row.dayEndsAt }
      : null,
  };
};
