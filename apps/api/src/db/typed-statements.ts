import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database.ts';
import { prepared } from './raw.ts';

/** A Drizzle query for a hot path, which is built once for each connection rather than for each call. */
export function builtOnce<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    if (!built.has(db)) built.set(db, build(db));
    return built.get(db) as Query;
  };
}

/** Writes whole rows in one statement. It takes its columns from the table, so that none can be left unsaved. */
export function rowWriter<Table extends PgTable>(
  table: Table,
  key: keyof Table['$inferSelect'] & string,
): (db: Db, rows: readonly Table['$inferSelect'][]) => Promise<void> {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => ({
    field,
    column,
    name: toSnakeCase(field),
  }));
  const others = columns
    .filter(({ field }) => field !== key)
    .map(({ name }) => `"${name}" = excluded."${name}"`);
  const upsert = prepared<{ rows: string }>(sql`
    insert into ${table} select * from json_populate_recordset(null::${table}, ${sql.placeholder('rows')}::text::json)
    on conflict (${sql.identifier(toSnakeCase(key))}) do update set ${sql.raw(others.join())}`);

  function asStored(row: Record<string, unknown>): Record<string, unknown> {
    const stored: Record<string, unknown> = {};
    for (const { field, column, name } of columns) {
      const value = row[field];
      stored[name] = value === null || column.dataType === 'json' ? value : column.mapToDriverValue(value);
    }
    return stored;
  }

  return async (db, rows) => {
    if (rows.length > 0) await upsert(db, { rows: JSON.stringify(rows.map(asStored)) });
  };
}
