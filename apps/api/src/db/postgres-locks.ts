import { setTimeout } from 'node:timers/promises';
import { oneAtATime } from '@salon/toolkit/one-at-a-time';
import pg from 'pg';
import type { Database } from './database.ts';

const RETRY_MS = 100;
const PING_MS = 10_000;

export interface Locks extends Pick<Database, 'exclusive'> {
  close(): Promise<void>;
}

/** Named locks, all on one connection outside the pool. A process that freezes stops pinging, and so loses its own. */
export function postgresLocks(config: pg.ClientConfig): Locks {
  const inTurn = oneAtATime();
  const onConnection = oneAtATime();
  let client: pg.Client | undefined;

  async function connect(): Promise<pg.Client> {
    const next = new pg.Client({ ...config, query_timeout: PING_MS });
    const drop = (): void => {
      if (client === next) client = undefined;
      void next.end();
    };
    await next.on('error', drop).connect();
    const ping = setInterval(
      () => onConnection('', () => next.query('select 1')).catch(drop),
      PING_MS,
    ).unref();
    await next.once('end', () => clearInterval(ping)).query(`set idle_session_timeout = ${3 * PING_MS}`);
    return next;
  }

  function call(action: 'pg_try_advisory_lock' | 'pg_advisory_unlock', name: string): Promise<boolean> {
    return onConnection('', async () => {
      client ??= await connect();
      const { rows } = await client.query(`select ${action}(hashtextextended($1, 1)) as done`, [name]);
      return rows[0].done;
    });
  }

  return {
    exclusive: (name, work) =>
      inTurn(name, async () => {
        while (!(await call('pg_try_advisory_lock', name))) await setTimeout(RETRY_MS);
        // If the connection was lost, the lock went with it.
        return work().finally(() => call('pg_advisory_unlock', name).catch(() => {}));
      }),
    close: async () => client?.end(),
  };
}
