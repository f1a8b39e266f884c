import { once } from 'node:events';
import { CHECK_COLUMN, CODE_COLUMN } from '@salon/contract/import-columns';
import { exportStoresXlsx } from '@salon/contract/store-records';
import { oneAtATime } from '@salon/toolkit/one-at-a-time';
import { gt } from 'drizzle-orm';
import { startThread } from '../../base/start-thread.ts';
import type { Db } from '../../db/database.ts';
import { CSV_TYPE, type CsvCell, csvLines, download, toCsv } from '../../http/csv.ts';
import { stores } from '../stores/schema.ts';
import { exportCheck } from './export-check.ts';
import { EXPORTED_COLUMNS } from './store-sheet.ts';

const HEADER = [CODE_COLUMN, ...EXPORTED_COLUMNS.map(([name]) => name), CHECK_COLUMN];

/** Other requests get their turn between batches. */
export const EXPORT_BATCH = 200;

async function* storeRows(db: Db): AsyncGenerator<CsvCell[][]> {
  for (let after: string | undefined = ''; after !== undefined; ) {
    const batch = await db
      .select()
      .from(stores)
      .where(gt(stores.code, after))
      .orderBy(stores.code)
      .limit(EXPORT_BATCH);
    yield batch.map((store) => {
      const cells = EXPORTED_COLUMNS.map(([name, cell]) => [name, cell(store)] as const);
      return [store.code, ...cells.map(([, value]) => value), exportCheck(store.code, cells)];
    });
    after = batch[EXPORT_BATCH - 1]?.code;
  }
}

export async function storesAsCsv(db: Db): Promise<Response> {
  const parts: Buffer[] = [toCsv([HEADER])];
  for await (const rows of storeRows(db)) parts.push(csvLines(rows));
  return download('stores.csv', CSV_TYPE, Buffer.concat(parts));
}

async function writeWorkbook(db: Db): Promise<Uint8Array<ArrayBuffer>> {
  const sheet: CsvCell[][] = [HEADER];
  for await (const rows of storeRows(db)) sheet.push(...rows);
  const thread = startThread(new URL('workbook-thread', import.meta.url), { workerData: sheet });
  const [bytes] = await once(thread, 'message');
  return bytes;
}

const inTurn = oneAtATime();

export async function storesAsXlsx(db: Db): Promise<Response> {
  return download('stores.xlsx', exportStoresXlsx.produces, await inTurn('xlsx', () => writeWorkbook(db)));
}
