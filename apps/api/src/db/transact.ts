import type { Deps } from '../runtime/deps.ts';
import type { Change } from '../runtime/events.ts';
import type { TransactionOptions, Tx } from './database.ts';

/** Says that something under `topic` changed: the one thing named by `key`, or any of them. `value` is that thing as written. */
export type Announce = (topic: string, key?: string, value?: unknown) => void;

/**
 * One transaction. What it announces reaches caches and listeners only if it commits: in this process before the
 * promise resolves, and in the others through Postgres.
 */
export async function transact<T>(
  { database, events }: Pick<Deps, 'database' | 'events'>,
  work: (tx: Tx, announce: Announce) => Promise<T>,
  options?: TransactionOptions,
): Promise<T> {
  let changes: Change[] = [];
  // Stays empty when the work throws, and carries no values.
  let sentToCommit: Change[] = [];
  let certain = false;
  try {
    const result = await database.transaction(async (tx) => {
      changes = [];
      const result = await work(tx, (topic, key, value) => changes.push([topic, key ?? null, value]));
      sentToCommit = changes.map(([topic, key]) => [topic, key]);
      tx.unawaited(events.tellOthers(tx, sentToCommit));
      return result;
    }, options);
    // Only with one connection are commits heard in their order, so that the last value heard is the one stored.
    certain = database.kind === 'embedded';
    return result;
  } finally {
    // Also when the reply to COMMIT was lost: the write may stand, and a change heard in vain costs one read.
    events.tellSelf(certain ? changes : sentToCommit);
  }
}
