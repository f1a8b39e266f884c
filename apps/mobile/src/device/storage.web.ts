import { type IDBPDatabase, openDB } from 'idb';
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
    read: async () => (await database()).get(STORES, name),
    async write(content) {
      const saving = (await database()).transaction(STORES, 'readwrite');
      const put = saving.store.put(content, name);
      // Otherwise a page that Safari keeps frozen for Back would hold the store, and the next page could not start.
      saving.commit();
      await Promise.all([put, saving.done]);
      tabs.postMessage(name);
    },
    // A page on plain HTTP has no locks.
    exclusively: async (work) =>
      navigator.locks ? await navigator.locks.request(`salon-device:${name}`, work) : work(),
    onChangeElsewhere: (listener) =>
      tabs.addEventListener('message', ({ data }) => data === name && listener()),
  };
}
