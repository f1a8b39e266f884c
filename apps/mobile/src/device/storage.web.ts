import { openDB } from 'idb';
import type { Content, Store } from 'tinybase/store';
import type { Storage } from './storage';

const STORES = 'stores';
const database = openDB('salon-device', 1, { upgrade: (db) => db.createObjectStore(STORES) });

export function openStorage(name: string, store: Store, onError: (error: unknown) => void): Storage {
  const tabs = new BroadcastChannel(`salon-device:${name}`);

  async function load(): Promise<void> {
    const [tables, values]: Content = (await (await database).get(STORES, name)) ?? [{}, {}];
    store.transaction(() => store.delTables().delValues().setContent([tables, values]));
  }

  async function save(): Promise<void> {
    await (await database).put(STORES, store.getContent(), name);
    tabs.postMessage('saved');
  }

  return {
    load: () => load().catch(onError),
    save: () => save().catch(onError),
    // A page on plain HTTP has no locks.
    exclusively: async (work) => (navigator.locks ? await navigator.locks.request(tabs.name, work) : work()),
    onChangeElsewhere: (listener) => tabs.addEventListener('message', listener),
  };
}
