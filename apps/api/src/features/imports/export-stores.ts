import { exportStoresXlsx } from '@salon/contract/store-records';
import type { Db } from '../../db/database.ts';
import { type CsvCell, csvDownload, download, guardFormula } from '../../http/csv.ts';
import { stores } from '../stores/schema.ts';
import { CODE_COLUMN, STORE_COLUMNS } from './store-sheet.ts';

async function storeRows(db: Db): Promise<CsvCell[][]> {
  const all = await db.select().from(stores).orderBy(stores.code);
  return [
    [CODE_COLUMN, ...STORE_COLUMNS.map(({ names }) => names[0])],
    ...all.map((store) => [store.code, ...STORE_COLUMNS.map(({ cell }) => cell(store))]),
  ];
}

export async function storesAsCsv(db: Db): Promise<Response> {
  return csvDownload('stores.csv', await storeRows(db));
}

export async function storesAsXlsx(db: Db): Promise<Response> {
  const { default: writeXlsx } = await import('write-excel-file/node');
  // Guarded here too: Excel runs a text as a formula once someone edits its cell.
  const rows = (await storeRows(db)).map((row) =>
    row.map((cell) => (typeof cell === 'string' ? guardFormula(cell) : cell)),
  );
  return download('stores.xlsx', exportStoresXlsx.produces, new Uint8Array(await writeXlsx(rows).toBuffer()));
}
