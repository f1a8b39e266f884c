import { openDatabaseSync } from 'expo-sqlite';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';
import type { Store } from 'tinybase/store';

/** Where one TinyBase store is kept. Failures go to `onError`, as TinyBase's persisters never reject. */
export interface Storage {
  load: () => Promise<unknown>;
  save: () => Promise<unknown>;
  /** Runs `work` while no other browser tab does. */
  exclusively: (work: () => Promise<void>) => Promise<void>;
  onChangeElsewhere: (listener: () => void) => void;
}

const database = openDatabaseSync('device.db');

export function openStorage(name: string, store: Store, onError: (error: unknown) => void): Storage {
  const persister = createExpoSqlitePersister(store, database, name, undefined, onError);
  return {
    load: () => persister.load(),
    save: () => persister.save(),
    exclusively: (work) => work(),
    onChangeElsewhere: () => {},
  };
}
