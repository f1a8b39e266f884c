import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { PACKAGE_ROOT } from '../base/package-root.ts';
import type { Db } from '../db/database.ts';
import { rows } from '../db/raw.ts';

export function quoted(...names: string[]): string {
  return names.map((name) => `"${name.replaceAll('"', '""')}"`).join(', ');
}

/** The hashes of the migrations that this database has had, oldest first. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const [ledger] = await rows(db, sql`select from pg_class where oid = to_regclass('salon_meta.migrations')`);
  if (!ledger) return [];
  const applied = await rows<{ hash: string }>(
    db,
    sql`select hash from salon_meta.migrations order by position`,
  );
  return applied.map(({ hash }) => hash);
}

export type OwnObjects = Record<'tables' | 'sequences' | 'enums', string[]>;

/** What the first `count` migrations create. A database may hold other people's tables beside these. */
export function ownObjects(count: number): OwnObjects {
  const file = `apps/api/migrations/meta/${String(count - 1).padStart(4, '0')}_snapshot.json`;
  const snapshot = JSON.parse(readFileSync(join(PACKAGE_ROOT, file), 'utf8'));
  const names = (kind: keyof OwnObjects): string[] =>
    Object.values<{ name: string }>(snapshot[kind]).map(({ name }) => name);
  return { tables: names('tables'), sequences: names('sequences'), enums: names('enums') };
}

export interface TableShape {
  name: string;
  /** Without generated columns, which cannot be written. */
  columns: string[];
  pages: number;
}

export function describeTables(db: Db, tables: string[]): Promise<TableShape[]> {
  return rows(
    db,
    sql`select relname as name, (pg_relation_size(c.oid) / current_setting('block_size')::int)::int as pages,
          (select json_agg(attname order by attnum) from pg_attribute
           where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns
        from pg_class c where relnamespace = 'public'::regnamespace and relname in ${tables} order by relname`,
  );
}

export async function sequenceValues(db: Db): Promise<Record<string, string>> {
  const used = await rows<{ name: string; value: string }>(
    db,
    sql`select sequencename as name, last_value::text as value from pg_sequences
        where schemaname = 'public' and last_value is not null`,
  );
  return Object.fromEntries(used.map(({ name, value }) => [name, value]));
}

export interface Removable {
  remove: string;
  putBack: string;
}

/** Plain indexes, then foreign keys. Without them, tables load in any order and several times as fast. */
export function indexesAndForeignKeys(db: Db, tables: string[]): Promise<Removable[]> {
  const ours = sql`(select oid from pg_class where relnamespace = 'public'::regnamespace and relname in ${tables})`;
  return rows(
    db,
    sql`select format('drop index %s', indexrelid::regclass) as remove, pg_get_indexdef(indexrelid) as "putBack"
        from pg_index where indrelid in ${ours} and not indisunique and not indisexclusion
        union all
        select format('alter table %s drop constraint %I', conrelid::regclass, conname),
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
        from pg_constraint where contype = 'f' and conrelid in ${ours}`,
  );
}
