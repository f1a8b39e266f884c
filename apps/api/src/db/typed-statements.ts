import { getTableColumns, type SQL, sql } from 'drizzle-orm';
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

type RowsOf<Tables extends Record<string, PgTable>> = {
  [Name in keyof Tables]: readonly Tables[Name]['$inferSelect'][];
};

function upsertInto(
  name: string,
  table: PgTable,
): { statement: SQL; toJson(rows: readonly object[]): string } {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => ({
    field,
    column,
    name: toSnakeCase(field),
  }));
  const key = columns.filter(({ column }) => column.primary).map(({ name }) => `"${name}"`);
  const others = columns
    .filter(({ column }) => !column.primary)
    .map(({ name }) => `"${name}" = excluded."${name}"`);

  function asStored(row: object): Record<string, unknown> {
    const stored: Record<string, unknown> = {};
    for (const { field, column, name } of columns) {
      const value = row[field as keyof object];
      stored[name] = value === null || column.dataType === 'json' ? value : column.mapToDriverValue(value);
    }
    return stored;
  }

  return {
    statement: sql`${sql.identifier(`${name}_written`)} as (
      insert into ${table} select * from json_populate_recordset(null::${table}, ${sql.placeholder(name)}::text::json)
      on conflict (${sql.raw(key.join())}) do update set ${sql.raw(others.join())})`,
    toJson: (rows) => JSON.stringify(rows.map(asStored)),
  };
}

/** Writes whole rows of these tables in one statement. It takes the columns from each table, so that none can be left unsaved. */
export function rowWriter<Tables extends Record<string, PgTable>>(
  tables: Tables,
): (db: Db, rows: RowsOf<Tables>) => Promise<unknown> {
  const upserts = Object.entries(tables).map(([name, table]) => ({ name, ...upsertInto(name, table) }));
  const write = prepared(
    sql`with ${sql.join(
      upserts.map(({ statement }) => statement),
      sql`, `,
    )} select 1`,
  );
  return (db, rows) =>
    write(db, Object.fromEntries(upserts.map(({ name, toJson }) => [name, toJson(rows[name] ?? [])])));
}
