import { CHART_FORMAT_VERSION } from '@salon/domain/charts/chart-fields';
import { createListeners } from '@salon/toolkit/listeners';
import { useSyncExternalStore } from 'react';
import type { Store } from 'tinybase/store';
import * as v from 'valibot';
import type { DeviceStore } from './device-store';

export interface TableContents<T> {
  loaded: boolean;
  records: T[];
  /** Rows that are damaged or come from a later release. They stay stored, untouched. */
  unreadable: number;
}

export interface RecordTable<T> {
  contents: () => TableContents<T>;
  find: (id: string) => T | undefined;
  subscribe: (listener: () => void) => () => void;
  /** These two are for use inside the store's `change`. */
  put: (store: Store, record: T) => void;
  remove: (store: Store, id: string) => void;
  /** Every row as it is stored, unreadable ones included. */
  storedText: () => string;
}

/** A TinyBase table of versioned JSON records, each checked once. */
export function recordTable<T extends { id: string }>(
  kept: DeviceStore,
  table: string,
  schema: v.GenericSchema<unknown, T>,
  order: (a: T, b: T) => number,
): RecordTable<T> {
  const stored = v.pipe(v.string(), v.parseJson(), schema);
  const { subscribe, notify } = createListeners();
  let byJson = new Map<unknown, T>();
  let contents: TableContents<T> = { loaded: false, records: [], unreadable: 0 };

  function parse(json: unknown): T | undefined {
    const parsed = v.safeParse(stored, json);
    return parsed.success ? parsed.output : undefined;
  }

  function read(): void {
    const rows = Object.values(kept.store.getTable(table));
    const known = byJson;
    byJson = new Map();
    for (const { version, json } of rows) {
      const record = version === CHART_FORMAT_VERSION && (known.get(json) ?? parse(json));
      if (record) byJson.set(json, record);
    }
    contents = {
      loaded: true,
      records: [...byJson.values()].sort(order),
      unreadable: rows.length - byJson.size,
    };
    notify();
  }

  void kept.loaded.then(() => {
    kept.store.addTableListener(table, read);
    read();
  });

  return {
    contents: () => contents,
    find: (id) => byJson.get(kept.store.getCell(table, id, 'json')),
    subscribe,
    put(store, record) {
      const json = JSON.stringify(v.parse(schema, record));
      store.setRow(table, record.id, { version: CHART_FORMAT_VERSION, json });
    },
    remove: (store, id) => void store.delRow(table, id),
    storedText: () => JSON.stringify(kept.store.getTable(table)),
  };
}

export function useTable<T>(table: RecordTable<T>): TableContents<T> {
  return useSyncExternalStore(table.subscribe, table.contents);
}
