import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { oneAtATime } from '@salon/domain/one-at-a-time';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import copyStreams from 'pg-copy-streams';
import { type Committer, committer } from './commit.ts';
import {
  type Chunks,
  type Database,
  type Db,
  type TransactionOptions,
  type Tx,
  TYPES_KEPT_AS_TEXT,
} from './database.ts';
import { isDeadlock } from './errors.ts';
import { type Listener, listenOnPostgres } from './postgres-listener.ts';

const POOL_SIZE = 10;
const COPYING_POOL_SIZE = 2;
const CONNECT_TIMEOUT_MS = 5_000;
const DEADLOCK_TRIES = 3;

/** A dropped connection also fails the query that was using it, which is where it is reported. */
function ignore(): void {}

/** Given a config object, node-postgres would first copy it, property descriptors and all. */
function runNamedOn(client: pg.PoolClient): Db['runNamed'] {
  return (name, text, values) =>
    new Promise((resolve, reject) => {
      // Statements sent in one turn go out in one write.
      const { stream } = client.connection;
      stream.cork();
      process.nextTick(() => stream.uncork());
      const query = new pg.Query(text, values, (error, result) => (error ? reject(error) : resolve(result)));
      client.query(Object.assign(query, { name }));
    });
}

interface Session extends Pick<Committer, 'commitAfter'> {
  tx: Tx;
}

function sessionOn(client: pg.PoolClient): Session {
  const { unawaited, commitAfter } = committer(() => client.query('commit'));
  const tx = Object.assign(drizzle(client, { casing: 'snake_case' }), {
    unawaited,
    runNamed: runNamedOn(client),
    copyIn: (target: string, chunks: Chunks) =>
      pipeline(chunks, client.query(copyStreams.from(`copy ${target} from stdin`))),
    copyOut: (query: string) => buffer(client.query(copyStreams.to(`copy (${query}) to stdout`))),
  });
  return { tx, commitAfter };
}

export function openPostgres(url: string): Database {
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  const types = new pg.TypeOverrides();
  for (const type of TYPES_KEPT_AS_TEXT) types.setTypeParser(type, String);
  const openPool = (own: pg.PoolConfig): pg.Pool =>
    new pg.Pool({
      ...config,
      ...own,
      types,
      onConnect: (client) =>
        client.on('error', ignore).query("set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off"),
    }).on('error', ignore);
  const pool = openPool({ max: POOL_SIZE, pipeline: true });
  const copyingPool = openPool({ max: COPYING_POOL_SIZE });
  const sessions = new WeakMap<pg.PoolClient, Session>();
  const listeners: Listener[] = [];
  const inTurn = oneAtATime();

  async function attempt<T>(from: pg.Pool, work: (tx: Tx) => Promise<T>): Promise<T> {
    const client = await from.connect();
    const session = sessions.get(client) ?? sessionOn(client);
    sessions.set(client, session);
    let broken = false;
    try {
      await client.query('begin');
      return await session.commitAfter(() => work(session.tx));
    } catch (error) {
      await client.query('rollback').catch(() => {
        broken = true;
      });
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    kind: 'postgres',
    db: Object.assign(drizzle(pool, { casing: 'snake_case' }), {
      runNamed: (name: string, text: string, values: unknown[]) => pool.query({ name, text }, values),
    }),

    async transaction<T>(work: (tx: Tx) => Promise<T>, { copies }: TransactionOptions = {}): Promise<T> {
      for (let tries = 1; ; tries++) {
        try {
          return await attempt(copies ? copyingPool : pool, work);
        } catch (error) {
          if (!isDeadlock(error) || tries === DEADLOCK_TRIES) throw error;
        }
      }
    },

    exclusive: <T>(name: string, work: () => Promise<T>): Promise<T> =>
      inTurn(name, async () => {
        // A connection of its own, so that waiting for the lock takes nothing from the pool.
        const client = new pg.Client(config).on('error', ignore);
        await client.connect();
        try {
          await client.query('select pg_advisory_lock(hashtextextended($1, 1))', [name]);
          return await work();
        } finally {
          await client.end();
        }
      }),

    async listen(channel, onMessage, onGap): Promise<void> {
      listeners.push(await listenOnPostgres(config, channel, onMessage, onGap));
    },

    jobConnection: async () => ({ connectionString: url, migrate: true, max: 2 }),

    async close(): Promise<void> {
      await Promise.all([...listeners.map((listener) => listener.close()), pool.end(), copyingPool.end()]);
    },
  };
}
