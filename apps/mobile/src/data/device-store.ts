import { createStore, type Store } from 'tinybase/store';
import { openStorage } from '../device/storage';

export interface DeviceStore {
  /** For reading and listening. Writes go through `change`. */
  readonly store: Store;
  /** Settles after the first load, even a failed one. */
  readonly loaded: Promise<void>;
  /** Edits what is stored now, whichever tab wrote it. A failed save rejects, and the edit is undone. */
  change: (edit: (store: Store) => unknown) => Promise<void>;
}

/** A TinyBase store that is kept on the device. */
export function deviceStore(name: string): DeviceStore {
  const store = createStore();
  let failure: unknown;
  const storage = openStorage(name, store, (error) => {
    failure = error;
  });

  async function attempt(step: () => Promise<unknown>): Promise<void> {
    failure = undefined;
    await step();
    if (failure) throw new Error(`The device could not keep "${name}"`, { cause: failure });
  }

  let queue = Promise.resolve();
  function inTurn(work: () => Promise<void>): Promise<void> {
    const done = queue.then(work);
    queue = done.catch(() => {});
    return done;
  }

  function reload(): Promise<void> {
    return inTurn(() => attempt(storage.load)).catch(console.warn);
  }

  async function editAndSave(edit: (store: Store) => unknown): Promise<void> {
    await attempt(storage.load);
    const [tables, values] = store.getContent();
    try {
      store.transaction(() => edit(store));
      await attempt(storage.save);
    } catch (error) {
      store.transaction(() => store.delTables().delValues().setContent([tables, values]));
      throw error;
    }
  }

  storage.onChangeElsewhere(reload);
  return {
    store,
    loaded: reload(),
    change: (edit) => inTurn(() => storage.exclusively(() => editAndSave(edit))),
  };
}
