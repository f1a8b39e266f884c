import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { rows } from '../../db/raw.ts';

/** The ids of the stores that have answers. It yields between them, since the embedded database blocks the event loop. */
export async function* eachAnsweredStore(db: Db): AsyncGenerator<string> {
  // With EXISTS, the planner may read every answer.
  const answered = await rows<{ id: string }>(
    db,
    sql`select id from stores where (select max(day) from answers where store_id = stores.id) is not null`,
  );
  for (const { id } of answered) {
    yield id;
    await setImmediate();
  }
}
