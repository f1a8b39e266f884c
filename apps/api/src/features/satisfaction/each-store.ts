import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { rows } from '../../db/raw.ts';
import { giveWay } from '../../jobs/give-way.ts';

/** The ids of the stores that have answers, at a pace that leaves room for requests. */
export async function* eachAnsweredStore({ db, kind }: Database): AsyncGenerator<string> {
  // With EXISTS, the planner may read every answer.
  const answered = await rows<{ id: string }>(
    db,
    sql`select id from stores where (select max(day) from answers where store_id = stores.id) is not null`,
  );
  for (const { id } of answered) {
    const startedAt = performance.now();
    yield id;
    if (kind === 'embedded') await giveWay(performance.now() - startedAt);
  }
}
