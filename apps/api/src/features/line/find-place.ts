import { and, eq } from 'drizzle-orm';
import { stores } from '../stores/schema.ts';
import type { FindPlace } from '../tickets/find-place.ts';
import { issuesTickets } from './issued-barcodes.ts';
import { lines, lineTickets } from './schema.ts';

export const findPlace: FindPlace = async (tx, storeId, barcode) => {
  const [line] = await tx
    .select({ day: lines.day })
    .from(lines)
    .where(eq(lines.storeId, storeId))
    .for('share');
  const [place] = await tx
    .select({ day: lineTickets.day, state: lineTickets.state })
    .from(lineTickets)
    .where(and(eq(lineTickets.barcode, barcode), eq(lineTickets.storeId, storeId)));
  return {
    storeIssues: (await tx.$count(stores, and(eq(stores.id, storeId), issuesTickets(stores.id)))) > 0,
    place: place
      ? {
          unserved: place.state === 'cancelled' || place.state === 'missed',
          dayEnded: place.day !== line?.day,
        }
      : null,
  };
};
