import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Database, Db } from './database.ts';
import { prepared } from './raw.ts';

export type Change = readonly [topic: string, key: string | null, value?: unknown];

/**
 * `value` comes only from this process, with a change that is certain to have committed. A null key means that anything under the topic may have changed, as after a lost connection to the database.
 */
export type ChangeListener = (key: string | null, value?: unknown) => void;

/** News of committed changes, among all the processes on one database. */
export interface Events {
  on(topic: string, listener: ChangeListener): () => void;
  tellOthers(tx: Db, changes: readonly Change[]): Promise<void>;
  tellSelf(changes: readonly Change[]): void;
}

const CHANNEL = 'salon_changes';
/** Postgres refuses a payload of 8,000 bytes. */
const MAX_PAYLOAD_BYTES = 7_900;

const notify = prepared<{ payload: string }>(
  sql`select pg_notify(${CHANNEL}, ${sql.placeholder('payload')})`,
);

export async function startEvents(database: Database): Promise<Events> {
  const sender = randomUUID();
  const listeners = new Map<string, Set<ChangeListener>>();

  function tellSelf(changes: readonly Change[]): void {
    for (const [topic, key, value] of changes)
      for (const listener of listeners.get(topic) ?? []) listener(key, value);
  }

  function encode(changes: readonly Change[]): string {
    const payload = JSON.stringify({ sender, changes });
    if (Buffer.byteLength(payload) <= MAX_PAYLOAD_BYTES) return payload;
    return JSON.stringify({ sender, changes: wholeTopics(changes.map(([topic]) => topic)) });
  }

  await database.listen(
    CHANNEL,
    (payload) => {
      const message = JSON.parse(payload) as { sender: string; changes: Change[] };
      if (message.sender !== sender) tellSelf(message.changes);
    },
    () => tellSelf(wholeTopics(listeners.keys())),
  );

  return {
    on(topic, listener): () => void {
      const set = listeners.get(topic) ?? new Set();
      listeners.set(topic, set.add(listener));
      return () => set.delete(listener);
    },
    async tellOthers(tx, changes): Promise<void> {
      if (changes.length > 0 && database.kind === 'postgres') await notify(tx, { payload: encode(changes) });
    },
    tellSelf,
  };
}

function wholeTopics(topics: Iterable<string>): Change[] {
  return [...new Set(topics)].map((topic) => [topic, null]);
}
