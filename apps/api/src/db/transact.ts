import type { CoreDeps } from './core.ts';
import type { Tx } from './database.ts';
import type { Change } from './events.ts';

/** Says that something under `topic` changed: the one thing named by `key`, or any of them. */
export type Announce = (topic: string, key?: string, value?: unknown) => void;

/**
 * One transaction. What it announces reaches caches and listeners only if it commits: in this process before the
 * promise resolves, and in the others through Postgres.
 */
export async function transact<T>(
  { database, events }: Pick<CoreDeps, 'database' | 'events'>,
  work: (tx: Tx, announce: Announce) => Promise<T>,
): Promise<T> {
  // Stays empty when the work throws.
  let toTell: Change[] = [];
  let changes: Change[] = [];
  try {
    const result = await database.transaction(async (tx) => {
      changes = [];
      const result = await work(tx, (topic, key, value) => changes.push([topic, key ?? null, value]));
      toTell = changes.map(([topic, key]) => [topic, key]);
      await events.tellOthers(tx, toTell);
      return result;
    });
    toTell = changes;
    return result;
  } finally {
    // Also when the reply to COMMIT was lost, though then with no values: a change heard in vain costs one read.
    events.tellSelf(toTell);
  }
}
