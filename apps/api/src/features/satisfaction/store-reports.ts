import { Refusal } from '@salon/contract/errors';
import type { ScoredPeriod } from '@salon/contract/survey-reports';
import type { IsoDate } from '@salon/domain/time/calendar';
import { and, between, eq, ne, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { stores } from '../stores/schema.ts';
import { answers } from '../surveys/schema.ts';
import { latestPeriods } from './roll-up-periods.ts';
import { surveyPeriods } from './schema.ts';
import { scoresOf } from './scores.ts';

const TREND_PERIODS = 52;

export async function surveyTrend(db: Db, code: string): Promise<{ name: string; periods: ScoredPeriod[] }> {
  const [store] = await db
    .select({ id: stores.id, name: stores.name })
    .from(stores)
    .where(eq(stores.code, code));
  if (!store) throw new Refusal('not_found', 'There is no such store');
  const periods = await latestPeriods(db, store.id, TREND_PERIODS);
  return {
    name: store.name,
    periods: periods.map((period) => ({
      firstDay: period.firstDay,
      lastDay: period.lastDay,
      ...scoresOf(period),
    })),
  };
}

export async function periodComments(db: Db, code: string, lastDay: IsoDate): Promise<string[]> {
  const [period] = await db
    .select({ storeId: surveyPeriods.storeId, firstDay: surveyPeriods.firstDay })
    .from(surveyPeriods)
    .innerJoin(stores, eq(stores.id, surveyPeriods.storeId))
    .where(and(eq(stores.code, code), eq(surveyPeriods.lastDay, lastDay)));
  if (!period) throw new Refusal('not_found', 'No finished period of this store ends on that day');
  const found = await db
    .select({ comment: sql<string>`${answers.comment}` })
    .from(answers)
    .where(
      and(
        eq(answers.storeId, period.storeId),
        between(answers.day, period.firstDay, lastDay),
        ne(answers.comment, ''),
      ),
    )
    // An order that says nothing of time or writer, and is the same at each reading.
    .orderBy(sql`sha256(uuid_send(${answers.id}))`);
  return found.map(({ comment }) => comment);
}
