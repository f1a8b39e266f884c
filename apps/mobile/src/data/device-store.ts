import { oneAtATime } from '@salon/toolkit/one-at-a-time';
import { type Content, createStore, type Store } from 'tinybase/store';
import * as v from 'valibot';
import { openStorage } from '../device/storage';

const Cells = v.record(v.string(), v.union([v.string(), v.number(), v.boolean(), v.null()]));
const StoredContent = v.optional(v.tuple([v.record(v.string(), v.record(v.string(), Cells)), Cells]));

export interface DeviceStore {
  /** For reading and listening. Writes go through `change`. */
  readonly store: Store;
  /** Settles after the first load, even a failed one. */
  readonly loaded: Promise<void>;
  /** Whether the stored content cannot be loaded, or once could not and was set aside. */
  isDamaged: () => boolean;
  /**
   * Edits a copy of what is stored now, whichever tab wrote it. The edit shows in `store` only once it is saved, so a
   * reload cannot undo what was on the screen. A failed save rejects.
   */
  change: (edit: (store: Store) => unknown) => Promise<void>;
}

/** A TinyBase store that is kept on the device. */
export function deviceStore(name: string): DeviceStore {
  const store = createStore();
  const storage = openStorage(name);

  function replaceContent(content: Content = [{}, {}]): void {
    store.transaction(() => store.delTables().delValues().setContent(content));
  }

  let readable = false;
  async function load(): Promise<unknown> {
    const stored = await storage.read();
    readable = v.is(StoredContent, stored);
    replaceContent(readable ? (stored as Content | undefined) : undefined);
    return stored;
  }

  const inTurn = oneAtATime();

  function reload(): Promise<void> {
    return inTurn(name, async () => void (await load())).catch(console.warn);
  }

  async function editAndSave(edit: (store: Store) => unknown): Promise<void> {
    const stored = await load();
    const edited = createStore().setContent(store.getContent());
    // TinyBase drops what it cannot read, and this save would overwrite it.
    if (!readable) {
      const setAsideAs = `${name}:damaged:${Date.now()}`;
      await openStorage(setAsideAs).write(stored);
      edited.setValue('setAsideAs', setAsideAs);
    }
    edit(edited);
    const content = edited.getContent();
    await storage.write(content);
    replaceContent(content);
  }

  storage.onChangeElsewhere(reload);
  return {
    store,
    loaded: reload(),
    isDamaged: () => !readable || store.hasValue('setAsideAs'),
    change: (edit) => inTurn(name, () => storage.exclusively(() => editAndSave(edit))),
  };
}
