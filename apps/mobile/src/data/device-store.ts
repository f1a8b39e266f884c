import { type Content, createStore, type Store } from 'tinybase/store';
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
  const storage = openStorage(name);

  function replaceContent(content: Content = [{}, {}]): void {
    store.transaction(() => store.delTables().delValues().setContent(content));
  }

  let queue = Promise.resolve();
  function inTurn(work: () => Promise<void>): Promise<void> {
    const done = queue.then(work);
    queue = done.catch(() => {});
    return done;
  }

  function reload(): Promise<void> {
    return inTurn(async () => replaceContent(await storage.read())).catch(console.warn);
  }

  async function editAndSave(edit: (store: Store) => unknown): Promise<void> {
    const before = await storage.read();
    replaceContent(before);
    try {
      edit(store);
      await storage.write(store.getContent());
    } catch (error) {
      replaceContent(before);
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
