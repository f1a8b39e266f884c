import { EventEmitter } from 'node:events';
import {
  type PgNotification,
  type PgPool,
  type PgPoolClient,
  type PgQueryResult,
  runMigrations,
} from 'bullmq';
import pg from 'pg';
import { type Connection, inTransaction } from './embedded-connection.ts';

async function execute(
  { run }: Connection,
  text: string,
  values: readonly unknown[] = [],
): Promise<PgQueryResult> {
  const { rows, affectedRows } = await run({
    text,
    values: values.length > 0 ? [...values] : undefined,
    // BullMQ expects bigints as text, as node-postgres gives them.
    textTypes: [pg.types.builtins.INT8],
  });
  return { rows, rowCount: affectedRows || rows.length };
}

/** Lends BullMQ the embedded database's only connection, one statement at a time. */
class SharedConnection extends EventEmitter {
  readonly #connection: Connection;
  readonly #passOn = (notification: PgNotification): void => void this.emit('notification', notification);

  constructor(connection: Connection) {
    super();
    this.#connection = connection;
  }

  query(text: string, values?: readonly unknown[]): Promise<PgQueryResult> {
    return inTransaction(this.#connection, async () => {
      await execute(this.#connection, 'set local search_path = bullmq');
      return execute(this.#connection, text, values);
    });
  }

  async connect(): Promise<PgPoolClient> {
    const client = new SharedConnection(this.#connection);
    this.#connection.news.on('notification', client.#passOn);
    return client;
  }

  release(): void {
    this.#connection.news.off('notification', this.#passOn);
  }

  async end(): Promise<void> {}
}

export async function embeddedJobPool(connection: Connection): Promise<PgPool> {
  // BullMQ's migrations send their own BEGIN and COMMIT.
  await connection.inTurn(() =>
    runMigrations({ query: (text, values) => execute(connection, text, values) }),
  );
  return new SharedConnection(connection);
}
