import type { recomputeDraw as endpoint } from '@salon/contract/draws';
import type { Reply } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';
import type { IsoMonth } from '@salon/domain/time/calendar';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { rows } from '../../db/raw.ts';
import { entriesOf } from './entries.ts';
import { winnersOf } from './ranking.ts';
import { drawEntries, draws } from './schema.ts';

export async function recomputeDraw(db: Db, month: IsoMonth): Promise<Reply<typeof endpoint>> {
  const [draw] = await db.select().from(draws).where(eq(draws.month, month));
  if (!draw) throw new Refusal('not_found', 'This month has not been drawn');
  const entries = await db.$count(drawEntries, entriesOf(month));
  const [{ winners, differences } = { winners: 0, differences: 0 }] = await rows<{
    winners: number;
    differences: number;
  }>(
    db,
    sql`
      select count(again.place)::int as winners,
        count(*) filter (where (again.entry_key, again.prize) is distinct from (kept.entry_key, kept.prize))::int as differences
      from (${winnersOf(month, draw.seed, draw.prizes)}) again
      full join (select * from draw_winners where month = ${month}) kept using (place)`,
  );
  return { matches: differences === 0 && entries === draw.entries, entries, winners, differences };
}
