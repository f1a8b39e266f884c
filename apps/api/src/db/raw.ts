import { Placeholder, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Db } from './database.ts';

// In raw results, instants and dates are text, and a bigint is text on Postgres alone: cast counts with `::int`.

export async function rows<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

const dialect = new PgDialect({ casing: 'snake_case' });
let statementCount = 0;

/**
 * A statement for a hot path: built once here, and planned once on each connection.
 * Name its values with `sql.placeholder`. Call this at the top level of a module.
 */
export function prepared<Values extends object, Row = never>(
  query: SQL,
): (db: Db, values: Values) => Promise<Row[]> {
  const { sql: text, params } = dialect.sqlToQuery(query);
  const name = `salon_${statementCount++}`;
  const keys = params.map((param) =>
    param instanceof Placeholder ? (param.name as keyof Values) : undefined,
  );
  return async (db, values) => {
    const bound = keys.map((key, index) => (key === undefined ? params[index] : values[key]));
    return (await db.runNamed(name, text, bound)).rows as Row[];
  };
}

/** `lockUntilCommit` as an expression, for a name that the same statement reads. */
export function lockNamed(name: SQLWrapper): SQL {
  return sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`;
}

const advisoryLock = prepared<{ name: string }>(sql`select ${lockNamed(sql.placeholder('name'))}`);

/** Makes other transactions that ask for this name wait until this one ends. */
export async function lockUntilCommit(tx: Db, name: string): Promise<void> {
  await advisoryLock(tx, { name });
}

/** Lifts this transaction's time limits, for an import, a draw, a backup or a migration. */
export async function allowLongWork(tx: Db): Promise<void> {
  await tx.execute(sql`set local lock_timeout = 0`);
  await tx.execute(sql`set local statement_timeout = 0`);
  await tx.execute(sql`set local idle_in_transaction_session_timeout = '10min'`);
}
