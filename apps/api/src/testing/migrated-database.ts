import { migrate } from '../db/migrate.ts';
import { openPostgres } from '../db/postgres.ts';
import { type ScratchDatabase, scratchDatabase } from './scratch.ts';

/** A Postgres database with our tables and no rows, for tests to copy. */
export async function migratedDatabase(): Promise<ScratchDatabase> {
  const made = await scratchDatabase();
  const database = openPostgres(made.url);
  await database.transaction(migrate);
  await database.close();
  return made;
}
