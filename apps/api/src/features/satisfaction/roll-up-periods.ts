import { type IsoDate, localDate } from '@salon/domain/time/calendar';
import { addDays, weekdayOf } from '@salon/domain/time/dates';
import { MIN_PEOPLE } from '@salon/domain/visits/satisfaction';
import { BASELINE_PERIODS, findDrop, RECENT_WEEKS } from '@salon/domain/visits/score-drop';
import { addUp, closePeriods, type Period, type Week } from '@salon/domain/visits/survey-periods';
import { desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { prepared } from '../../db/raw.ts';
import type { Deps } from '../../runtime/deps.ts';
import { answeredStoreIds } from './answered-stores.ts';
import { surveyPeriods, surveyStandings } from './schema.ts';

const storeId = sql.placeholder('storeId');

const openWeeks = prepared<{ storeId: string; thisMonday: IsoDate }, Week>(sql`
  select (day - extract(isodow from day)::int + 1)::text as monday, count(*)::int as answers,
    array[sum(scores[1]), sum(scores[2]), sum(scores[3]), sum(scores[4]), sum(scores[5])]::int[] as totals,
    sum(score_total * score_total)::float8 as squares,
    coalesce((array_agg(distinct person_key) filter (where not by_operator))[1 : ${MIN_PEOPLE}], '{}')::text[] as people
  from answers
  where counted and store_id = ${storeId} and day < ${sql.placeholder('thisMonday')}
    and day > (select coalesce(max(last_day), '-infinity') from survey_periods where store_id = ${storeId})
  group by 1 order by 1`);

/** Oldest first. */
export async function latestPeriods(db: Db, storeId: string, count: number): Promise<Period[]> {
  const periods = await db
    .select()
    .from(surveyPeriods)
    .where(eq(surveyPeriods.storeId, storeId))
    .orderBy(desc(surveyPeriods.lastDay))
    .limit(count);
  return periods.reverse();
}

/** Closes the periods that have finished, and works out where each store now stands. */
export async function rollUpPeriods({ db, database, clock, config }: Deps): Promise<void> {
  const today = localDate(clock.now(), config.timeZone);
  const thisMonday = addDays(today, -weekdayOf(today));
  const recentFrom = addDays(thisMonday, -7 * RECENT_WEEKS);
  const standings: (typeof surveyStandings.$inferInsert)[] = [];
  for (const storeId of await answeredStoreIds(database.db)) {
    const closed = closePeriods(await openWeeks(db, { storeId, thisMonday }));
    if (closed.length > 0)
      await db.insert(surveyPeriods).values(closed.map((period) => ({ storeId, ...period })));
    const periods = await latestPeriods(db, storeId, RECENT_WEEKS + BASELINE_PERIODS);
    const { answers, totals } = addUp(periods.filter(({ lastDay }) => lastDay >= recentFrom));
    if (answers > 0) standings.push({ storeId, answers, totals, drop: findDrop(periods, recentFrom) });
  }
  await database.transaction(async (tx) => {
    await tx.delete(surveyStandings);
    if (standings.length > 0) await tx.insert(surveyStandings).values(standings);
  });
}
