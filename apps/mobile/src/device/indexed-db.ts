import type { IDBPDatabase, IDBPObjectStore } from 'idb';

type Writable = IDBPObjectStore<unknown, [string], string, 'readwrite'>;

/** Commits at once. Otherwise a page that Safari keeps frozen for Back would hold the store against the next page. */
export async function writeTo(
  database: IDBPDatabase,
  name: string,
  write: (store: Writable) => Promise<unknown>[],
): Promise<void> {
  const transaction = database.transaction(name, 'readwrite');
  const requests = write(transaction.store);
  transaction.commit();
  await Promise.all([...requests, transaction.done]);
}
