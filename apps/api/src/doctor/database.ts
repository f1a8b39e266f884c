import type { Health } from '@salon/contract/health';
import { sql } from 'drizzle-orm';
import { appliedMigrations } from '../backup/catalog.ts';
import type { Database } from '../db/database.ts';
import { type DatabaseLocation, describeLocation, hasEmbeddedData } from '../db/location.ts';
import { knownMigrations } from '../db/migrate.ts';
import { connect } from '../db/open.ts';
import { rows } from '../db/raw.ts';
import { installation } from '../db/schema.ts';
import { readHealth } from '../jobs/health.ts';
import { examine, type Finding, within } from './finding.ts';

const OLDEST_POSTGRES = 15;
const NOTIFY_MS = 5_000;

async function requireUsableServer(database: Database): Promise<string> {
  const [server] = await rows<{ major: number; encoding: string; durable: boolean; mayCreate: boolean }>(
    database.db,
    sql`select current_setting('server_version_num')::int / 10000 as major, current_setting('server_encoding') as encoding,
          current_setting('synchronous_commit') <> 'off' as durable,
          has_database_privilege(current_database(), 'create') and has_schema_privilege('public', 'create') as "mayCreate"`,
  );
  if (!server || server.major < OLDEST_POSTGRES)
    throw new Error(`PostgreSQL ${OLDEST_POSTGRES} or later is needed`);
  if (server.encoding !== 'UTF8')
    throw new Error(`The database's encoding must be UTF8, not ${server.encoding}`);
  if (!server.mayCreate) throw new Error('This user cannot create tables: make it the owner of the database');
  if (!server.durable) throw new Error('synchronous_commit is off, so a crash can lose acknowledged writes');

  const heard = new Promise((resolve, reject) => {
    database
      .listen('salon_doctor', resolve, () => {})
      .then(() => database.db.execute(sql`notify salon_doctor`))
      .catch(reject);
  });
  const noNotify =
    'LISTEN/NOTIFY does not work, as behind a transaction pooler: use a direct or session connection';
  await within(NOTIFY_MS, noNotify, heard);
  return `, version ${server.major}`;
}

/** Looks, and changes nothing. */
export async function examineDatabase(
  location: DatabaseLocation,
): Promise<Finding & { isDemo: boolean; health?: Health }> {
  let health: Health | undefined;
  let isDemo = false;
  const finding = await examine('Database', location.url ? 'Check DATABASE_URL.' : '', async () => {
    if (!location.url && !hasEmbeddedData(location.dataDir))
      return `none yet; the first start makes ${describeLocation(location)}`;
    const database = await connect(location);
    try {
      const engine = describeLocation(location) + (location.url ? await requireUsableServer(database) : '');
      const known = knownMigrations();
      const applied = await appliedMigrations(database.db);
      if (applied.length === 0) return `${engine}; empty`;
      if (applied.some((hash, position) => hash !== known[position]?.hash))
        throw new Error('It was made by a later version of salon: install that version, or a newer one');
      const [stored] = await database.db.select({ kind: installation.kind }).from(installation);
      isDemo = stored?.kind === 'demo';
      if (applied.length === known.length) health = await readHealth(database.db);
      const state = applied.length < known.length ? 'the next start migrates it' : 'up to date';
      return `${engine}; ${state}${isDemo ? "; a demo's data, which only `salon demo` serves" : ''}`;
    } finally {
      await database.close();
    }
  });
  return { ...finding, isDemo, health };
}
