import { PLACES_KEPT_DAYS } from '@salon/domain/chain/retention';
import { addDays, utcDate } from '@salon/domain/time/dates';
import { and, eq, isNotNull, lt } from 'drizzle-orm';
import type { CoreDeps } from '../../db/core.ts';
import { places } from '../line/schema.ts';
import { rollUp } from './roll-up.ts';
import { reportDays, reportMarks } from './schema.ts';

/** Deletes old places, a whole day at a time, and only once they are in the figures. */
export async function forgetOldPlaces(deps: CoreDeps): Promise<void> {
  await rollUp(deps);
  const { db, clock } = deps;
  const before = addDays(utcDate(clock.now()), -PLACES_KEPT_DAYS);
  for (const { storeId } of await db.select({ storeId: reportMarks.storeId }).from(reportMarks)) {
    await db.delete(places).where(and(eq(places.storeId, storeId), lt(places.date, before)));
    await db
      .update(reportDays)
      .set({ workload: null })
      .where(
        and(eq(reportDays.storeId, storeId), lt(reportDays.date, before), isNotNull(reportDays.workload)),
      );
  }
}
