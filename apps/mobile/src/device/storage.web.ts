import { SECOND_MS } from '@salon/domain/time/duration';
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

/** From scripts/read-ahead.mjs. */
const { readAhead = {} } = window as { readAhead?: Record<string, Promise<unknown> | undefined> };

export function openStorage(name: string): Storage {
  const wasReadAhead = readAhead[name] !== undefined;
  return {
    async read() {
      const early = readAhead[name];
      readAhead[name] = undefined;
      const content = early ? await early : null;
      return content === null ? (await database()).get(STORES, name) : content;
    },
    async write(content) {
      await (await database()).put(STORES, content, name);
      tabs.postMessage(name);
    },
    // A page on plain HTTP has no locks.
    exclusively: async (work) =>
      navigator.locks ? await navigator.locks.request(`salon-device:${name}`, work) : work(),
    onChangeElsewhere(listener) {
      tabs.addEventListener('message', ({ data }) => data === name && listener());
      // Another tab may have saved between that read and now, unheard.
      if (wasReadAhead) setTimeout(listener, SECOND_MS);
    },
  };
}
