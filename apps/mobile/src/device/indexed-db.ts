import type { IDBPDatabase, IDBPObjectStore } from 'idb';

/**
 * One transaction, committed at once. Otherwise a page that Safari keeps frozen for Back would hold the store against
 * the next page: a write against its reads, and a read against its writes.
 */
export async function inStore<Mode extends 'readonly' | 'readwrite', T>(
  database: IDBPDatabase,
  name: string,
  mode: Mode,
  ask: (store: IDBPObjectStore<unknown, [string], string, Mode>) => Promise<T>,
): Promise<T> {
  const transaction = database.transaction(name, mode);
  const answer = ask(transaction.store);
  transaction.commit();
  return (await Promise.all([answer, transaction.done]))[0];
}
