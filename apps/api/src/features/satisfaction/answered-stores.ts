import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { rows } from '../../db/raw.ts';

export async function answeredStoreIds(db: Db): Promise<string[]> {
  // With EXISTS, the planner may read every answer.
  const answered = await rows<{ id: string }>(
    db,
    sql`select id from stores where (select max(day) from answers where store_id = stores.id) is not null`,
  );
  return answered.map(({ id }) => id);
}
