import type { PgPool, PgPoolConfig } from 'bullmq';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The pool or a transaction: what a query takes when either will do. */
export type Db = Omit<PgDatabase<PgQueryResultHKT>, 'transaction'> & {
  /** Straight to the driver, for `prepared`. */
  runNamed(name: string, text: string, values: unknown[]): Promise<{ rows: unknown[] }>;
};

/** date, timestamp, timestamptz and interval. Drivers would read some of them in the machine's zone. */
export const TYPES_KEPT_AS_TEXT = [1082, 1114, 1184, 1186];

export type Chunks = AsyncIterable<string | Uint8Array> | Iterable<string | Uint8Array>;

export type Tx = Db & {
  /** Runs `COPY target FROM STDIN` on rows in COPY's text format. Each chunk must end at the end of a row. */
  copyIn(target: string, chunks: Chunks): Promise<void>;
  /** A query's rows in COPY's text format, all in memory. */
  copyOut(query: string): Promise<Buffer>;
};

/** What differs between the embedded database and a Postgres server. */
export interface Database {
  readonly kind: 'embedded' | 'postgres';
  readonly db: Db;
  /**
   * Inside `work`, use `tx` alone: the embedded database has one connection, and `db` would wait for ever.
   * `work` runs again if Postgres rolls it back to break a deadlock.
   */
  transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /** Runs `work` while no other caller, in any process, runs work under this name. Holds no transaction. */
  exclusive<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Hears other processes' notifications. `onGap` says that some may have been missed. */
  listen(channel: string, onMessage: (payload: string) => void, onGap: () => void): Promise<void>;
  jobConnection(): Promise<PgPool | PgPoolConfig>;
  close(): Promise<void>;
}
