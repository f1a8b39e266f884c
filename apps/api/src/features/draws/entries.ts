import type { IsoMonth } from '@salon/domain/time/calendar';
import { count, eq, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { rows } from '../../db/raw.ts';
import { drawEntries } from './schema.ts';

// A month's entries are frozen by its draw: whatever changes them shares a lock that the draw takes alone.
const lockId = (month: SQLWrapper | IsoMonth): SQL => sql`hashtextextended('draw ' || ${month}::text, 0)`;

export function holdOffDraw(month: SQLWrapper): SQL {
  return sql`pg_advisory_xact_lock_shared(${lockId(month)})`;
}

export async function freezeEntries(tx: Db, month: IsoMonth): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${lockId(month)})`);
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
    .where(eq(drawEntries.month, month));
  return counts ?? { entries: 0, unissuedEntries: 0 };
}

/** When the customer first earned a stamp in a later month than this one. */
export function laterStampAt(userId: SQLWrapper, month: SQLWrapper): SQL<string | null> {
  return sql`(select min(later.first_stamp_at) from draw_entries later
    where later.user_id = ${userId} and later.month > ${month})`;
}

const undrawnOf = (userId: string): SQL =>
  sql`user_id = ${userId} and month not in (select month from draws)`;

export async function holdOffDrawsOf(tx: Db, userId: string): Promise<void> {
  await tx.execute(sql`select ${holdOffDraw(sql`month`)} from draw_entries where ${undrawnOf(userId)}`);
}

/** A deleted account leaves the draws still to come. In past ones its entry stays, under its random key alone. */
export async function withdrawEntries(tx: Db, userId: string): Promise<void> {
  // Again, for a first stamp that came before the user's row was locked.
  await holdOffDrawsOf(tx, userId);
  await tx.execute(sql`delete from draw_entries where ${undrawnOf(userId)}`);
  await tx.execute(
    sql`update draw_entries set user_id = null, first_stamp_at = null where user_id = ${userId}`,
  );
}
