import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import copyStreams from 'pg-copy-streams';
import { type Chunks, type Database, type Tx, TYPES_KEPT_AS_TEXT } from './database.ts';
import { isDeadlock, requireCommitted } from './errors.ts';
import { type Listener, listenOnPostgres } from './postgres-listener.ts';
import { postgresLocks } from './postgres-locks.ts';

/** With the five that listen, lock and run the job queue, a process stays within a small pooler's 15. */
export const POOL_SIZE = 8;
const CONNECT_TIMEOUT_MS = 5_000;
const DEADLOCK_TRIES = 3;
/** A frozen process loses its locks in 10 seconds, and those who wait for them give their connections back sooner. */
const SESSION_SETTINGS = `set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off;
  set idle_in_transaction_session_timeout = '10s'; set lock_timeout = '4s'`;

/** A dropped connection also fails the query that was using it, which is where it is reported. */
function ignore(): void {}

function txOn(client: pg.PoolClient): Tx {
  return Object.assign(drizzle(client, { casing: 'snake_case' }), {
    runNamed: (name: string, text: string, values: unknown[]) => client.query({ name, text }, values),
    copyIn: (target: string, chunks: Chunks) =>
      pipeline(chunks, client.query(copyStreams.from(`copy ${target} from stdin`))),
    copyOut: (query: string) => buffer(client.query(copyStreams.to(`copy (${query}) to stdout`))),
  });
}

export function openPostgres(url: string, poolSize: number = POOL_SIZE): Database {
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  const types = new pg.TypeOverrides();
  for (const type of TYPES_KEPT_AS_TEXT) types.setTypeParser(type, String);
  const pool = new pg.Pool({
    ...config,
    max: poolSize,
    types,
    onConnect: (client) => client.on('error', ignore).query(SESSION_SETTINGS),
  }).on('error', ignore);
  const txOf = new WeakMap<pg.PoolClient, Tx>();
  const listeners: Listener[] = [];
  const locks = postgresLocks(config);

  async function attempt<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    const tx = txOf.get(client) ?? txOn(client);
    txOf.set(client, tx);
    let broken = false;
    try {
      await client.query('begin');
      const result = await work(tx);
      requireCommitted(await client.query('commit'));
      return result;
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

    async transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
      for (let tries = 1; ; tries++) {
        try {
          return await attempt(work);
        } catch (error) {
          if (!isDeadlock(error) || tries === DEADLOCK_TRIES) throw error;
        }
      }
    },

    exclusive: locks.exclusive,

    async listen(channel, onMessage, onGap): Promise<void> {
      listeners.push(await listenOnPostgres(config, channel, onMessage, onGap));
    },

    jobConnection: async () => ({ connectionString: url, migrate: true, max: 1 }),

    async close(): Promise<void> {
      await Promise.all([...listeners.map((listener) => listener.close()), locks.close(), pool.end()]);
    },
  };
}
