import type { IsoDate } from '@salon/domain/time/calendar';
import { and, between, count, eq, gt, max, ne, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { places } from '../line/schema.ts';
import { stores } from '../stores/schema.ts';
import { answers } from '../surveys/schema.ts';
import { reportDays, reportMarks } from './schema.ts';

export interface ChangedDay {
  storeId: string;
  date: IsoDate;
  /** The highest `changedVersion` among its places, or null if only its answers have changed. */
  lineVersion: number | null;
}

/** Answers are looked for around a store's latest places: a survey can be answered for a week. */
const ANSWER_DAYS = { before: 2, after: 8 };

/** The days of the stores in `scope` whose figures are out of date. Every day is, at a store that has no mark yet. */
export async function changedDays(db: Db, scope: SQL | undefined): Promise<ChangedDay[]> {
  const ofPlaces = db
    .select({ date: places.date, lineVersion: max(places.changedVersion).as('latest_version') })
    .from(places)
    .where(
      and(
        eq(places.storeId, stores.id),
        gt(places.changedVersion, sql`coalesce(${reportMarks.lineVersion}, -1)`),
      ),
    )
    .groupBy(places.date)
    .as('changed');
  const fromMark = (days: number): SQL => sql`${reportMarks.date} + ${days}::int`;
  const ofAnswers = db
    .select({ date: answers.day, answers: count().as('answered') })
    .from(answers)
    .where(
      and(
        eq(answers.storeId, stores.id),
        between(answers.day, fromMark(-ANSWER_DAYS.before), fromMark(ANSWER_DAYS.after)),
      ),
    )
    .groupBy(answers.day)
    .as('counted');

  const [byPlaces, byAnswers] = await Promise.all([
    db
      .select({ storeId: stores.id, date: ofPlaces.date, lineVersion: ofPlaces.lineVersion })
      .from(stores)
      .leftJoin(reportMarks, eq(reportMarks.storeId, stores.id))
      .crossJoinLateral(ofPlaces)
      .where(scope),
    db
      .select({ storeId: stores.id, date: ofAnswers.date, lineVersion: sql<null>`null` })
      .from(stores)
      .innerJoin(reportMarks, eq(reportMarks.storeId, stores.id))
      .crossJoinLateral(ofAnswers)
      .leftJoin(reportDays, and(eq(reportDays.storeId, stores.id), eq(reportDays.date, ofAnswers.date)))
      .where(and(scope, ne(ofAnswers.answers, sql`coalesce((${reportDays.tally} ->> 'answers')::int, 0)`))),
  ]);
  const days = new Map([...byAnswers, ...byPlaces].map((day) => [`${day.storeId} ${day.date}`, day]));
  return [...days.values()];
}
