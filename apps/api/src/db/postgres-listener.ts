import pg from 'pg';

const RETRY_MS = 500;
/** A connection can die without a word, and a listener that sends nothing would never find out. */
const PING_MS = 10_000;

export interface Listener {
  close(): Promise<void>;
}

/** Holds a LISTEN open through restarts of the server. `onGap` fires once it is listening again. */
export async function listenOnPostgres(
  config: pg.ClientConfig,
  channel: string,
  onMessage: (payload: string) => void,
  onGap: () => void,
): Promise<Listener> {
  let client: pg.Client;
  let timer: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    const next = new pg.Client({ ...config, query_timeout: PING_MS });
    client = next;
    next.on('error', () => void next.end());
    next.on('notification', ({ payload }) => onMessage(payload ?? ''));
    try {
      await next.connect();
      await next.query(`listen ${next.escapeIdentifier(channel)}`);
    } catch (error) {
      void next.end();
      throw error;
    }
    const ping = setInterval(() => next.query('select 1').catch(() => next.end()), PING_MS).unref();
    next.once('end', () => {
      clearInterval(ping);
      reconnect();
    });
  }

  function reconnect(): void {
    if (!closed) timer = setTimeout(() => connect().then(onGap, reconnect), RETRY_MS);
  }

  await connect();
  return {
    async close(): Promise<void> {
      closed = true;
      clearTimeout(timer);
      await client.end();
    },
  };
}
