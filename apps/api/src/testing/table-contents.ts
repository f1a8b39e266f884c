import { createHash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { publicRelations } from '../db/migrate.ts';
import { rows } from '../db/raw.ts';

/** For each table, its number of rows and a hash of them that no order of rows or kind of database changes. */
export async function tableContents(db: Db): Promise<Record<string, string>> {
  const contents: Record<string, string> = {};
  for (const { name } of (await publicRelations(db)).filter(({ isTable }) => isTable)) {
    const all = await rows<{ row: string }>(
      db,
      sql`select to_jsonb(t)::text as row from ${sql.identifier(name)} t`,
    );
    const hash = createHash('sha256').update(
      all
        .map(({ row }) => row)
        .sort()
        .join('\n'),
    );
    contents[name] = `${all.length} rows, ${hash.digest('hex').slice(0, 12)}`;
  }
  return contents;
}
