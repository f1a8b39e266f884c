import type { Grouping, Period, Report, ReportQuery, ReportRow } from '@salon/contract/reports';
import { figuresOf } from '@salon/domain/reports/figures';
import {
  addHours,
  addTally,
  emptyTally,
  type HourTallies,
  sumTallies,
  type Tally,
} from '@salon/domain/reports/tally';
import type { IsoDate } from '@salon/domain/time/calendar';
import { addDays, daysBetween } from '@salon/domain/time/dates';
import { groupBy } from '@salon/toolkit/group-by';
import { and, between, eq, inArray, type SQL } from 'drizzle-orm';
import type { CoreDeps } from '../../db/core.ts';
import type { Db } from '../../db/database.ts';
import { type Operator, requireStore } from '../../runtime/actors.ts';
import { requireKnownStore } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { rollUp } from './roll-up.ts';
import { tallyBefore } from './save-days.ts';
import { reportChainDays, reportDays } from './schema.ts';

type Dates = Pick<Period, 'from' | 'to'>;

/** A condition on `stores`, or undefined for the whole chain. A deactivated store keeps its past. */
export async function scopeOf(db: Db, operator: Operator, code?: string): Promise<SQL | undefined> {
  if (!code) return operator.role === 'admin' ? undefined : inArray(stores.code, [...operator.storeCodes]);
  requireStore(operator, code);
  return eq(stores.id, (await requireKnownStore(db, code)).id);
}

/** One column of the days in scope, by date. The whole chain's are summed already. */
async function byDate<Column extends 'tally' | 'hours'>(
  db: Db,
  scope: SQL | undefined,
  { from, to }: Dates,
  column: Column,
): Promise<{ date: IsoDate; value: (typeof reportChainDays.$inferSelect)[Column] }[]> {
  const table = scope ? reportDays : reportChainDays;
  const days = db.select({ date: table.date, value: table[column] }).from(table);
  const inPeriod = between(table.date, from, to);
  return scope
    ? days.innerJoin(stores, eq(stores.id, reportDays.storeId)).where(and(inPeriod, scope))
    : days.where(inPeriod);
}

export interface StoreTallies {
  code: string;
  name: string;
  tally: Tally;
  before: Tally;
}

function periodBefore({ from, to }: Dates): Dates {
  return { from: addDays(from, -daysBetween(from, to) - 1), to: addDays(from, -1) };
}

/** Three rows a store, however long the period. Stores with no customer in either period are left out. */
export async function talliesByStore(db: Db, scope: SQL | undefined, period: Dates): Promise<StoreTallies[]> {
  const found = await db
    .select({
      code: stores.code,
      name: stores.name,
      first: tallyBefore(db, periodBefore(period).from),
      middle: tallyBefore(db, period.from),
      last: tallyBefore(db, addDays(period.to, 1)),
    })
    .from(stores)
    .where(scope)
    .orderBy(stores.code);
  const difference = (later: Tally | null, earlier: Tally | null): Tally =>
    addTally(later ?? emptyTally(), earlier ?? undefined, -1);
  return found
    .map(({ first, middle, last, ...store }) => ({
      ...store,
      tally: difference(last, middle),
      before: difference(middle, first),
    }))
    .filter(({ tally, before }) => tally.issued + before.issued > 0);
}

function compared(tally = emptyTally(), before = emptyTally()): Report['total'] {
  return { figures: figuresOf(tally), before: figuresOf(before) };
}

/** The figures of the stores in `scope`, as they stand. */
export async function reportOf(db: Db, scope: SQL | undefined, period: Dates, by: Grouping): Promise<Report> {
  const earlier = periodBefore(period);
  const both = { from: earlier.from, to: period.to };
  const days = groupBy(await byDate(db, scope, both, 'tally'), ({ date }) => date);
  const length = daysBetween(period.from, period.to) + 1;
  const daily = Array.from({ length: 2 * length }, (_, day) =>
    sumTallies((days.get(addDays(both.from, day)) ?? []).map(({ value }) => value)),
  );
  const [before, own] = [daily.slice(0, length), daily.slice(length)];

  const rows: Record<Grouping, () => Promise<ReportRow[]>> = {
    day: async () =>
      own.map((tally, day) => ({ key: addDays(period.from, day), ...compared(tally, before[day]) })),
    store: async () =>
      (await talliesByStore(db, scope, period)).map(({ code, name, tally, before }) => ({
        key: code,
        name,
        ...compared(tally, before),
      })),
    async hour() {
      const [hours, hoursBefore]: [HourTallies, HourTallies] = [{}, {}];
      for (const { date, value } of await byDate(db, scope, both, 'hours'))
        addHours(date < period.from ? hoursBefore : hours, value);
      return Object.keys({ ...hours, ...hoursBefore }).map((hour) => {
        const row = compared(hours[Number(hour)], hoursBefore[Number(hour)]);
        // An answer keeps no time of day.
        for (const figures of Object.values(row)) figures.surveyPercent = null;
        return { key: hour.padStart(2, '0'), ...row };
      });
    },
  };
  return {
    from: period.from,
    to: period.to,
    by,
    periodBefore: earlier,
    total: compared(sumTallies(own), sumTallies(before)),
    rows: await rows[by](),
  };
}

export async function readReport(deps: CoreDeps, operator: Operator, query: ReportQuery): Promise<Report> {
  const scope = await scopeOf(deps.db, operator, query.store);
  await rollUp(deps, scope);
  return reportOf(deps.db, scope, query, query.by);
}
