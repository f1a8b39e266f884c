import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import { PACKAGE_ROOT } from '../base/package-root.ts';
import { UserError } from '../base/user-error.ts';
import type { Db, Tx } from './database.ts';
import { allowLongWork, lockUntilCommit, rows } from './raw.ts';

export function knownMigrations(): MigrationMeta[] {
  return readMigrationFiles({ migrationsFolder: join(PACKAGE_ROOT, 'apps/api/migrations') });
}

export interface Relation {
  name: string;
  isTable: boolean;
}

export function publicRelations(db: Db): Promise<Relation[]> {
  return rows<Relation>(
    db,
    sql`select relname as name, relkind in ('r', 'p') as "isTable" from pg_class
        where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm', 'S')`,
  );
}

/** Supabase grants each new table to the roles of its public Data API. Ours are for this server alone. */
async function closeToOthers(tx: Tx, relations: Relation[]): Promise<void> {
  const roles = await rows<{ name: string }>(
    tx,
    sql`select rolname as name from pg_roles where rolname in ('anon', 'authenticated')`,
  );
  const grantees = sql.raw(['public', ...roles.map((role) => role.name)].join(', '));
  for (const { name, isTable } of relations) {
    await tx.execute(sql`revoke all on ${sql.identifier(name)} from ${grantees}`);
    if (isTable) await tx.execute(sql`alter table ${sql.identifier(name)} enable row level security`);
  }
}

export async function lockForMigration(tx: Tx): Promise<void> {
  await allowLongWork(tx);
  await lockUntilCommit(tx, 'migrate');
}

/**
 * Applies those of `migrations` that the database lacks, all or none. Unlike Drizzle's own migrator, this takes a
 * lock against other processes, refuses a database from a later version, and runs in the caller's transaction.
 */
export async function migrate(tx: Tx, migrations: MigrationMeta[] = knownMigrations()): Promise<void> {
  await lockForMigration(tx);
  await tx.execute(sql`create schema if not exists salon_meta`);
  await tx.execute(
    sql`create table if not exists salon_meta.migrations (position int primary key, hash text not null)`,
  );
  const applied = await rows<{ hash: string }>(
    tx,
    sql`select hash from salon_meta.migrations order by position`,
  );
  if (applied.some(({ hash }, position) => hash !== migrations[position]?.hash)) {
    throw new UserError(
      'This database was made by a later version of salon. Install that version, or a newer one.',
    );
  }
  if (applied.length === migrations.length) return;

  const before = new Set((await publicRelations(tx)).map(({ name }) => name));
  for (const [position, migration] of [...migrations.entries()].slice(applied.length)) {
    for (const statement of migration.sql) await tx.execute(sql.raw(statement));
    await tx.execute(sql`insert into salon_meta.migrations values (${position}, ${migration.hash})`);
  }
  await closeToOthers(
    tx,
    (await publicRelations(tx)).filter(({ name }) => !before.has(name)),
  );
}
