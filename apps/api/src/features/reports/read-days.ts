import type { Reply } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';
import { type listReportDays, MAX_DAY_ROWS, type Period } from '@salon/contract/reports';
import { figuresOf } from '@salon/domain/reports/figures';
import { addDays, daysBetween } from '@salon/domain/time/dates';
import { and, between, count, eq } from 'drizzle-orm';
import type { CoreDeps } from '../../db/core.ts';
import type { Operator } from '../../runtime/actors.ts';
import { stores } from '../stores/schema.ts';
import { scopeOf } from './read-report.ts';
import { rollUp } from './roll-up.ts';
import { reportDays } from './schema.ts';

export type DayRow = Reply<typeof listReportDays>['rows'][number];

/** A tally is many times the size of its figures, so only this many are held at once. */
const ROWS_AT_ONCE = 5_000;

/** By date, then by store. */
export async function readDays(
  deps: CoreDeps,
  operator: Operator,
  { from, to, store }: Period,
): Promise<DayRow[]> {
  const { db } = deps;
  const scope = await scopeOf(db, operator, store);
  await rollUp(deps, scope);
  const atItsStore = eq(stores.id, reportDays.storeId);
  const wanted = and(scope, between(reportDays.date, from, to));
  const [size] = await db
    .select({ rows: count() })
    .from(reportDays)
    .innerJoin(stores, atItsStore)
    .where(wanted);
  if ((size?.rows ?? 0) > MAX_DAY_ROWS)
    throw new Refusal(
      'too_large',
      `That is over ${MAX_DAY_ROWS} rows. Ask for fewer dates, or for one store`,
    );

  const step = Math.ceil(ROWS_AT_ONCE / Math.max(1, await db.$count(stores, scope)));
  const rows: DayRow[] = [];
  for (let day = 0; day <= daysBetween(from, to); day += step) {
    const days = await db
      .select({ storeCode: stores.code, date: reportDays.date, tally: reportDays.tally })
      .from(reportDays)
      .innerJoin(stores, atItsStore)
      .where(and(wanted, between(reportDays.date, addDays(from, day), addDays(from, day + step - 1))))
      .orderBy(reportDays.date, stores.code);
    for (const { tally, ...row } of days) rows.push({ ...row, ...figuresOf(tally) });
  }
  return rows;
}
