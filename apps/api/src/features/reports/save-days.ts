import { addHours, addTally, emptyTally, sumTallies, type Tally } from '@salon/domain/reports/tally';
import type { IsoDate } from '@salon/domain/time/calendar';
import { groupBy } from '@salon/toolkit/group-by';
import { and, desc, eq, gte, inArray, lt, type SQL, sql } from 'drizzle-orm';
import type { Db, Tx } from '../../db/database.ts';
import { lockUntilCommit } from '../../db/raw.ts';
import { stores } from '../stores/schema.ts';
import { reportChainDays, reportDays } from './schema.ts';

export type StoreDayTally = Omit<typeof reportDays.$inferSelect, 'tallySoFar'>;

/** Keeps a statement's parameters within Postgres's limit. */
const ROWS_AT_ONCE = 2_000;

/** Every store's days add into the chain's, so one transaction at a time writes them. */
export function lockReports(tx: Tx): Promise<void> {
  return lockUntilCommit(tx, 'reports');
}

/** For a select from `stores`: the sum of all of a store's days before a date. */
export function tallyBefore(db: Db, date: IsoDate): SQL<Tally | null> {
  const latest = db
    .select({ tally: reportDays.tallySoFar })
    .from(reportDays)
    .where(and(eq(reportDays.storeId, sql`stores.id`), lt(reportDays.date, date)))
    .orderBy(desc(reportDays.date))
    .limit(1);
  return sql`(${latest})`;
}

async function changeChainDays(
  tx: Tx,
  added: readonly StoreDayTally[],
  replaced: readonly StoreDayTally[],
): Promise<void> {
  const dates = [...new Set(added.map(({ date }) => date))];
  const known = await tx.select().from(reportChainDays).where(inArray(reportChainDays.date, dates));
  const removed = groupBy(replaced, ({ date }) => date);
  const sums = [...groupBy([...known, ...added], ({ date }) => date)].map(([date, days]) => {
    const sum = { date, tally: emptyTally(), hours: {} };
    for (const [sign, each] of [
      [1, days],
      [-1, removed.get(date) ?? []],
    ] as const)
      for (const { tally, hours } of each) {
        addTally(sum.tally, tally, sign);
        addHours(sum.hours, hours, sign);
      }
    return sum;
  });
  await tx
    .insert(reportChainDays)
    .values(sums)
    .onConflictDoUpdate({
      target: reportChainDays.date,
      set: { tally: sql`excluded.tally`, hours: sql`excluded.hours` },
    });
}

/** Stores these days in place of any earlier figures for them, with the sums that follow. Call `lockReports` first. */
export async function saveDays(tx: Tx, days: readonly StoreDayTally[]): Promise<void> {
  const [from] = days.map(({ date }) => date).sort();
  if (!from) return;
  const byStore = groupBy(days, ({ storeId }) => storeId);
  const ids = [...byStore.keys()];
  const fromThen = and(inArray(reportDays.storeId, ids), gte(reportDays.date, from));
  const stored = groupBy(await tx.delete(reportDays).where(fromThen).returning(), ({ storeId }) => storeId);
  const starts = await tx
    .select({ storeId: stores.id, tally: tallyBefore(tx, from) })
    .from(stores)
    .where(inArray(stores.id, ids));

  const rows: (typeof reportDays.$inferInsert)[] = [];
  const replaced: StoreDayTally[] = [];
  for (const start of starts) {
    const fresh = byStore.get(start.storeId) ?? [];
    const dates = new Set(fresh.map(({ date }) => date));
    const old = groupBy(stored.get(start.storeId) ?? [], ({ date }) => dates.has(date));
    replaced.push(...(old.get(true) ?? []));
    let tallySoFar = start.tally ?? emptyTally();
    for (const day of [...fresh, ...(old.get(false) ?? [])].sort((a, b) => a.date.localeCompare(b.date))) {
      tallySoFar = sumTallies([tallySoFar, day.tally]);
      rows.push({ ...day, tallySoFar });
    }
  }
  for (let first = 0; first < rows.length; first += ROWS_AT_ONCE)
    await tx.insert(reportDays).values(rows.slice(first, first + ROWS_AT_ONCE));
  await changeChainDays(tx, days, replaced);
}
