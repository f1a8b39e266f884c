import { type IDBPDatabase, openDB } from 'idb';
import { inStore } from './indexed-db';
import type { Storage } from './storage';

const STORES = 'stores';

let opened: Promise<IDBPDatabase> | undefined;

function database(): Promise<IDBPDatabase> {
  opened ??= openDB('salon-device', 1, { upgrade: (db) => db.createObjectStore(STORES) });
  return opened;
}

/** Carries the name of each store that a tab saves. */
const tabs = new BroadcastChannel('salon-device');

export function openStorage(name: string): Storage {
  return {
    read: async () => inStore(await database(), STORES, 'readonly', (store) => store.get(name)),
    async write(content) {
      await inStore(await database(), STORES, 'readwrite', (store) => store.put(content, name));
      tabs.postMessage(name);
    },
    // A page on plain HTTP has no locks.
    exclusively: async (work) =>
      navigator.locks ? await navigator.locks.request(`salon-device:${name}`, work) : work(),
    onChangeElsewhere: (listener) =>
      tabs.addEventListener('message', ({ data }) => data === name && listener()),
  };
}
