import { openDatabaseSync } from 'expo-sqlite';

/**
 * Where one TinyBase store is kept. TinyBase's own persisters are not used: they swallow a failed save,
 * and the one for SQLite reports an empty database as it does a damaged one.
 */
export interface Storage {
  read: () => Promise<unknown>;
  write: (content: unknown) => Promise<void>;
  /** Runs `work` while no other browser tab does. */
  exclusively: (work: () => Promise<void>) => Promise<void>;
  onChangeElsewhere: (listener: () => void) => void;
}

const database = openDatabaseSync('device.db');
const created = database.execAsync(
  'CREATE TABLE IF NOT EXISTS stores (name TEXT PRIMARY KEY, content TEXT NOT NULL)',
);

export function openStorage(name: string): Storage {
  return {
    async read() {
      await created;
      const [row] = await database.getAllAsync<{ content: string }>(
        'SELECT content FROM stores WHERE name = ?',
        name,
      );
      try {
        return row && JSON.parse(row.content);
      } catch {
        return row?.content;
      }
    },
    async write(content) {
      await database.runAsync('INSERT OR REPLACE INTO stores VALUES (?, ?)', name, JSON.stringify(content));
    },
    exclusively: (work) => work(),
    onChangeElsewhere: () => {},
  };
}
