import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database.ts';
import { prepared } from './raw.ts';

interface Built<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

let builtCount = 0;

/**
 * A Drizzle query for a hot path, where building it costs more than running it. It is built once for each connection and
 * pattern of null values, from placeholders: so `build` may not compute with them, and a condition takes an instant as ISO text.
 */
export function builtOnce<Values extends object, Result>(
  build: (db: Db, values: Values) => { prepare(name: string): Built<Result> },
): (db: Db, values: Values) => Promise<Result> {
  const shapes = new Map<string, { name: string; on: WeakMap<Db, Built<Result>> }>();
  return (db, values) => {
    const fields = Object.entries(values);
    const key = fields.map(([field, value]) => (value == null ? `${field}=${value}` : field)).join();
    const shape = shapes.get(key) ?? { name: `typed_${builtCount++}`, on: new WeakMap() };
    shapes.set(key, shape);
    if (!shape.on.has(db)) {
      const blanks = fields.map(([field, value]) => [field, value == null ? value : sql.placeholder(field)]);
      shape.on.set(db, build(db, Object.fromEntries(blanks)).prepare(shape.name));
    }
    return (shape.on.get(db) as Built<Result>).execute(values as Record<string, unknown>);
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

  // An object that is given this many fields one by one becomes slow to fill and to write.
  const blank = Object.fromEntries(columns.map(({ name }) => [name, null]));

  function asStored(row: object): Record<string, unknown> {
    const stored: Record<string, unknown> = { ...blank };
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
