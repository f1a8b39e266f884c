import { openDB } from 'idb';
import type { Storage } from './storage';

const STORES = 'stores';
const database = openDB('salon-device', 1, { upgrade: (db) => db.createObjectStore(STORES) });

export function openStorage(name: string): Storage {
  const tabs = new BroadcastChannel(`salon-device:${name}`);
  return {
    read: async () => (await database).get(STORES, name),
    async write(content) {
      await (await database).put(STORES, content, name);
      tabs.postMessage('saved');
    },
    // A page on plain HTTP has no locks.
    exclusively: async (work) => (navigator.locks ? await navigator.locks.request(tabs.name, work) : work()),
    onChangeElsewhere: (listener) => tabs.addEventListener('message', listener),
  };
}
