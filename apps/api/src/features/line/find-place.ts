import { progressOf } from '@salon/domain/line/progress';
import { isUnserved } from '@salon/domain/line/states';
import { and, eq } from 'drizzle-orm';
import type { FindPlace } from '../tickets/find-place.ts';
import { placeFrom } from './rows.ts';
import { lines, places } from './schema.ts';

/** It holds the line, so that a removal cannot slip past a scan. */
export const findPlace: FindPlace = async (tx, storeId, barcode, nowMs) => {
  const [line] = await tx
    .select({ issuing: lines.issuing })
    .from(lines)
    .where(eq(lines.storeId, storeId))
    .for('share');
  const [row] = line
    ? await tx
        .select()
        .from(places)
        .where(and(eq(places.barcode, barcode), eq(places.storeId, storeId)))
    : [];
  return {
    storeIssues: line?.issuing ?? false,
    place: row
      ? { unserved: isUnserved(progressOf(placeFrom(row), nowMs)), dayEnded: nowMs >= row.dayEndsAt }
      : null,
  };
};
