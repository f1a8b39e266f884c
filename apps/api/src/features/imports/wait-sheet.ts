import { Refusal } from '@salon/contract/errors';
import { plain, readCode, readCount } from '@salon/contract/typed-values';
import { Unreadable } from '@salon/domain/text/unreadable';
import { type DayOrder, dayOrderOf, parseWrittenTime } from '@salon/domain/text/written-time';
import { instantsShowing } from '@salon/domain/time/zone-offsets';
import { readTable, type Table } from './read-table.ts';
import type { Reading } from './sample-run.ts';
import type { TableRow } from './table-row.ts';

type WaitColumn = 'store' | 'at' | 'waiting';

/** A year of 5-minute samples from 600 stores that never close is 63 million rows, and 2.2 GB. */
const WAIT_TABLE: Table<WaitColumn> = {
  columns: {
    store: { names: ['store', 'Store code', 'code'], required: true },
    at: { names: ['at'], required: true },
    waiting: { names: ['waiting'], required: true },
  },
  maxBytes: 10_000_000_000,
  maxRows: 100_000_000,
};

export interface KnownStore {
  id: string;
  code: string;
  timeZone: string;
}

export interface Sample extends Reading {
  store: KnownStore;
}

/** The one order that the file's dates prove, if they prove one. */
async function findDayOrder(path: string): Promise<DayOrder | null> {
  const orders = new Set<DayOrder | null>();
  for await (const { rows } of readTable(path, WAIT_TABLE)) {
    for (const row of rows) orders.add(dayOrderOf(row.text('at')));
  }
  orders.delete(null);
  return orders.size === 1 ? ([...orders][0] ?? null) : null;
}

function sampleReader(
  stores: ReadonlyMap<string, KnownStore>,
): (row: TableRow<WaitColumn>, order: DayOrder | null) => Sample {
  const repeatedTimes = new Set<string>();

  function readStore(text: string): KnownStore {
    const store = stores.get(text) ?? stores.get(readCode(text));
    if (!store) throw new Unreadable('store_unknown', plain(text));
    return store;
  }

  function readInstant(text: string, store: KnownStore, order: DayOrder | null): number {
    if (!text) throw new Unreadable('empty', text);
    const { wallMs, offsetMs } = parseWrittenTime(text, order);
    if (offsetMs !== null) return wallMs - offsetMs;
    const [firstMs, secondMs] = instantsShowing(wallMs, store.timeZone);
    if (firstMs === undefined) throw new Unreadable('time_skipped', text);
    if (secondMs === undefined) return firstMs;
    // When clocks go back, an hour shows twice: a time's second row is its second showing.
    const key = `${store.code} ${wallMs}`;
    const seen = repeatedTimes.has(key);
    repeatedTimes.add(key);
    return seen ? secondMs : firstMs;
  }

  return (row, order) => {
    const store = row.read('store', readStore);
    return {
      store,
      atMs: row.read('at', (text) => readInstant(text, store, order)),
      waiting: row.read('waiting', readCount),
    };
  };
}

function isAmbiguousDate(error: unknown): boolean {
  return error instanceof Refusal && error.details?.reason === 'date_ambiguous';
}

export async function* readSamples(
  path: string,
  stores: ReadonlyMap<string, KnownStore>,
): AsyncGenerator<{ samples: Sample[]; progress: number }> {
  const readSample = sampleReader(stores);
  let order: DayOrder | null = null;
  for await (const { rows, progress } of readTable(path, WAIT_TABLE)) {
    const samples: Sample[] = [];
    for (const row of rows) {
      try {
        samples.push(readSample(row, order));
      } catch (error) {
        if (order || !isAmbiguousDate(error)) throw error;
        order = await findDayOrder(path);
        samples.push(readSample(row, order));
      }
    }
    yield { samples, progress };
  }
}
