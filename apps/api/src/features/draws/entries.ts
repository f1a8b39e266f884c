import { addMonths, type IsoMonth } from '@salon/domain/time/calendar';
import {
  and,
  count,
  desc,
  eq,
  gt,
  inArray,
  min,
  ne,
  not,
  notInArray,
  type SQL,
  type SQLWrapper,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database.ts';
import { rows } from '../../db/raw.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import { lockPerson, type Person } from '../accounts/person.ts';
import { drawEntries, draws } from './schema.ts';

const other = alias(drawEntries, 'other');

// A month's entries are frozen by its draw: whatever changes them shares a lock that the draw takes alone.
const lockId = (month: SQLWrapper | IsoMonth): SQL => sql`hashtextextended('draw ' || ${month}::text, 0)`;
const holdOffDraw = (month: SQLWrapper | IsoMonth): SQL =>
  sql`pg_advisory_xact_lock_shared(${lockId(month)})`;

export async function freezeEntries(tx: Db, month: IsoMonth): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${lockId(month)})`);
}

const selectDraw = builtOnce((db, { month }: { month: IsoMonth }) =>
  db.select({ month: draws.month }).from(draws).where(eq(draws.month, month)),
);

/** Keeps the month from being drawn until the transaction ends, unless it is drawn already. */
export async function isStillUndrawn(tx: Db, month: IsoMonth): Promise<boolean> {
  await tx.execute(sql`select ${holdOffDraw(month)}`);
  return (await selectDraw(tx, { month })).length === 0;
}

/** A condition on `draw_entries`: those that take part in the month's draw. */
export function entriesOf(month: IsoMonth): SQL | undefined {
  return and(eq(drawEntries.month, month), not(drawEntries.duplicate));
}

/** Leaves a person one entry, whatever number of accounts they have: one with an issued ticket, if there is any. */
async function markDuplicates(tx: Db, userIds: string[], month: IsoMonth): Promise<void> {
  const kept = tx
    .select({ key: other.key })
    .from(other)
    .where(and(eq(other.month, month), inArray(other.userId, userIds)))
    .orderBy(desc(other.issued), other.firstStampAt, other.key)
    .limit(1);
  await tx
    .update(drawEntries)
    .set({ duplicate: ne(drawEntries.key, kept) })
    .where(and(eq(drawEntries.month, month), inArray(drawEntries.userId, userIds)));
}

const upsertEntry = builtOnce((db, entry: typeof drawEntries.$inferInsert) =>
  db
    .insert(drawEntries)
    .values(entry)
    .onConflictDoUpdate({
      target: [drawEntries.userId, drawEntries.month],
      set: { issued: entry.issued },
      setWhere: not(drawEntries.issued),
    }),
);

/** Resolves to the stamp's month. One from a month's last instant that loses the race with its draw goes to the next. */
export async function enterDraw(
  tx: Db,
  { user, userIds }: Person,
  stamp: { month: IsoMonth; issued: boolean; firstStampAt: number },
): Promise<IsoMonth> {
  const month = (await isStillUndrawn(tx, stamp.month)) ? stamp.month : addMonths(stamp.month, 1);
  await upsertEntry(tx, { ...stamp, month, userId: user.id });
  if (userIds.length > 1) await markDuplicates(tx, userIds, month);
  return month;
}

/** Oldest first. Hops along the index from month to month, and so reads one entry of each. */
export async function undrawnMonths(db: Db): Promise<IsoMonth[]> {
  const found = await rows<{ month: IsoMonth }>(
    db,
    sql`
      with recursive entered(month) as (
        select min(month) from draw_entries
        union all
        select (select min(month) from draw_entries where month > entered.month) from entered where month is not null
      )
      select month from entered where month is not null and month not in (select month from draws) order by month`,
  );
  return found.map(({ month }) => month);
}

export async function countEntries(
  db: Db,
  month: IsoMonth,
): Promise<{ entries: number; unissuedEntries: number }> {
  const [counts] = await db
    .select({ entries: count(), unissuedEntries: sql<number>`(count(*) filter (where not issued))::int` })
    .from(drawEntries)
    .where(entriesOf(month));
  return counts ?? { entries: 0, unissuedEntries: 0 };
}

/** When the customer first earned a stamp in a later month than this one. */
export function laterStampAt(db: Db, userId: SQLWrapper, month: SQLWrapper): SQL<number | null> {
  const later = db
    .select({ at: min(other.firstStampAt) })
    .from(other)
    .where(and(eq(other.userId, userId), gt(other.month, month)));
  return sql`${later}`.mapWith(drawEntries.firstStampAt);
}

function undrawnOf(db: Db, userId: string): SQL | undefined {
  return and(
    eq(drawEntries.userId, userId),
    notInArray(drawEntries.month, db.select({ month: draws.month }).from(draws)),
  );
}

export async function holdOffDrawsOf(tx: Db, userId: string): Promise<void> {
  await tx
    .select({ held: holdOffDraw(drawEntries.month) })
    .from(drawEntries)
    .where(undrawnOf(tx, userId));
}

/** A deleted account leaves the draws still to come. In past ones its entry stays, under its random key alone. */
export async function withdrawEntries(tx: Db, userId: string): Promise<void> {
  const person = await lockPerson(tx, userId);
  // Again, for a first stamp that came before the user's row was locked.
  await holdOffDrawsOf(tx, userId);
  const withdrawn = await tx.delete(drawEntries).where(undrawnOf(tx, userId)).returning();
  for (const { month } of withdrawn) await markDuplicates(tx, person?.userIds ?? [], month);
  await tx
    .update(drawEntries)
    .set({ userId: null, firstStampAt: null })
    .where(eq(drawEntries.userId, userId));
}
