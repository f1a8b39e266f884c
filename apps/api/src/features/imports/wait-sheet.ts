import { Refusal } from '@salon/contract/errors';
import { WAIT_COLUMN_NAMES } from '@salon/contract/import-columns';
import { plain, readCount } from '@salon/contract/typed-values';
import { causeOf, explainCause, Unreadable } from '@salon/domain/text/unreadable';
import { type DayOrder, dayOrderOf, parseWrittenTime } from '@salon/domain/text/written-time';
import { DAY_MS } from '@salon/domain/time/duration';
import { instantsShowing } from '@salon/domain/time/zone-offsets';
import type { TableSource } from './import-options.ts';
import type { Reading } from './sample-run.ts';
import { codeReader } from './store-codes.ts';
import { TableFile } from './table-file.ts';
import type { TableRow } from './table-row.ts';

export function openWaitSheet(source: TableSource): Promise<TableFile> {
  return TableFile.open(source, {
    columns: WAIT_COLUMN_NAMES,
    required: source.store ? ['at', 'waiting'] : ['store', 'at', 'waiting'],
    // A year of 5-minute samples from 600 stores that never close is 63 million rows, and 2.2 GB.
    maxBytes: 10_000_000_000,
    maxRows: 100_000_000,
  });
}

export interface KnownStore {
  id: string;
  code: string;
  timeZone: string;
}

export interface Sample extends Reading {
  store: KnownStore;
}

const YEAR_NOT_FIRST = /^(?!\d{4}).*[-/／]/;
const TIME_OF_DAY = /\d[:：時]/;
/** `10:00-10:30` reads as a time with an offset too. */
const TIME_SLOT = / \d\d?:\d\d-\d\d?:\d\d$/;
const MIDNIGHT = /[T ](0?0:00(:00(\.0+)?)?(Z|[+-]\d\d(:?\d\d)?)?|12:00(:00)? ?AM)$/i;

/** The one order that the file's dates prove, if they prove one. */
async function findDayOrder(source: TableSource): Promise<DayOrder | null> {
  const orders = new Set<DayOrder | null>();
  for await (const { rows } of (await openWaitSheet(source)).batches()) {
    for (const row of rows) orders.add(dayOrderOf(row.text('at')));
  }
  orders.delete(null);
  return orders.size === 1 ? ([...orders][0] ?? null) : null;
}

/** The date and the time, from one column or two. Databases write a bare date as its midnight. */
function writtenTimeOf(row: TableRow): string {
  const at = row.text('at');
  if (!at || !row.has('time')) return at;
  const [date, time] = [at.replace(MIDNIGHT, ''), row.text('time')];
  if (TIME_OF_DAY.test(date) || (date !== at && MIDNIGHT.test(` ${time}`))) return at;
  return /\d{4}[-/.年]|[-/.]\d{4} /.test(time) ? time : `${date} ${time}`.trim();
}

function storeReader(stores: readonly KnownStore[]): (text: string) => KnownStore {
  const byText = new Map(stores.map((store) => [store.code, store]));
  const readCode = codeReader([...byText.keys()]);
  return (text) => {
    let store = byText.get(text);
    if (store) return store;
    store = byText.get(readCode(text));
    if (!store) throw new Unreadable('store_unknown', plain(text));
    if (byText.size < 2 * stores.length) byText.set(text, store);
    return store;
  };
}

function instantReader(): (text: string, store: KnownStore, order: DayOrder | null) => number {
  const repeatedTimes = new Set<string>();
  return (text, store, order) => {
    if (!text) throw new Unreadable('empty', text);
    const { wallMs, offsetMs } = parseWrittenTime(text, order);
    if (offsetMs !== null) {
      const isSlot = offsetMs < 0 && -offsetMs > wallMs % DAY_MS && TIME_SLOT.test(text);
      if (isSlot && !instantsShowing(wallMs, store.timeZone).includes(wallMs - offsetMs))
        throw new Unreadable('date_invalid', text);
      return wallMs - offsetMs;
    }
    const [firstMs, secondMs] = instantsShowing(wallMs, store.timeZone);
    if (firstMs === undefined) throw new Unreadable('time_skipped', text);
    if (secondMs === undefined) return firstMs;
    // When clocks go back, an hour shows twice: a time's second row is its second showing.
    const key = `${store.code} ${wallMs}`;
    const seen = repeatedTimes.has(key);
    repeatedTimes.add(key);
    return seen ? secondMs : firstMs;
  };
}

export async function* readSamples(
  file: TableFile,
  stores: readonly KnownStore[],
): AsyncGenerator<{ samples: Sample[]; progress: number }> {
  const [readStore, readInstant] = [storeReader(stores), instantReader()];
  const { store: given = '' } = file.source;
  let order: DayOrder | null | undefined;

  function readSample(row: TableRow): Sample {
    const store = row.read('store', readStore, row.has('store') ? row.text('store') : given);
    return {
      store,
      atMs: row.read('at', (text) => readInstant(text, store, order ?? null), writtenTimeOf(row)),
      waiting: row.read('waiting', readCount, row.value('waiting')),
    };
  }

  for await (const { rows, progress } of file.batches()) {
    const cause = given && causeOf(() => readStore(given));
    if (cause)
      throw new Refusal('import_invalid', explainCause(cause, given), { reason: cause, value: given });
    if (order === undefined && rows.some((row) => YEAR_NOT_FIRST.test(row.text('at'))))
      order = await findDayOrder(file.source);
    yield { samples: file.readEach(rows, readSample), progress };
  }
}
