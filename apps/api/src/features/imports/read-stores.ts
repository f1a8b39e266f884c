import { CHECK_COLUMN, CODE_COLUMN } from '@salon/contract/import-columns';
import type { FileReport, StoreImportReport } from '@salon/contract/imports';
import type { StoreFields } from '@salon/contract/store-records';
import { plain } from '@salon/contract/typed-values';
import { Unreadable } from '@salon/domain/text/unreadable';
import { defaultFields } from '../stores/store-fields.ts';
import { isAsExported } from './export-check.ts';
import type { ImportOptions } from './import-options.ts';
import { codeReader } from './store-codes.ts';
import { changedColumns, STORE_COLUMNS, STORE_TABLE } from './store-sheet.ts';
import { TableFile } from './table-file.ts';
import type { TableRow } from './table-row.ts';

type Kept = StoreImportReport['kept'];

export interface ReadStore {
  fields: StoreFields;
  codeInFile: string;
  kept: Kept;
}

function applyRow(
  row: TableRow,
  code: string,
  start: StoreFields,
  keepsChanges: boolean,
): Omit<ReadStore, 'codeInFile'> {
  let fields = start;
  const kept: Kept = [];
  for (const [column, { apply, cell, isQuantity }] of STORE_COLUMNS) {
    if (!row.has(column)) continue;
    const text = isQuantity ? row.value(column) : row.text(column);
    const next = { ...fields, ...row.read(column, () => apply(text, fields, row), text) };
    if (keepsChanges && cell && cell(next) !== cell(fields) && isAsExported(row, code, column, cell(next)))
      kept.push({ code, column, inFile: String(cell(next) ?? ''), stored: String(cell(fields) ?? '') });
    else fields = next;
  }
  return { fields, kept };
}

function requireWhole(row: TableRow, { name, address, lat, lon, timeZone }: StoreFields): void {
  const fault = (column: string, ...cause: ConstructorParameters<typeof Unreadable>): Error =>
    row.fault(column, new Unreadable(...cause));
  const codeInFile = row.text(CODE_COLUMN);
  if (!name || !address) throw fault(CODE_COLUMN, 'store_incomplete', codeInFile);
  if ((lat === null) !== (lon === null))
    throw fault(lat === null ? 'Longitude' : 'Latitude', 'position_incomplete', String(lat ?? lon));
  if (!timeZone) throw fault(CODE_COLUMN, 'time_zone_missing', codeInFile);
}

/** Each store of the file as the import would leave it, by code. */
export async function readStores(
  { source, onProgress }: ImportOptions,
  known: ReadonlyMap<string, StoreFields>,
  chainTimeZone: string,
): Promise<{ inFile: Map<string, ReadStore>; file: FileReport }> {
  const blank = { name: '', address: '', ...defaultFields(chainTimeZone) };
  const readCode = codeReader(known.keys());
  const inFile = new Map<string, ReadStore>();

  function readRow(row: TableRow): void {
    const code = row.read(CODE_COLUMN, readCode);
    const [earlier, stored] = [inFile.get(code), known.get(code)];
    const total = !stored && /^(GRAND|SUB)?TOTALS?$/.test(code) && row.totalLabel();
    if (total) throw total;
    const store = applyRow(
      row,
      code,
      earlier?.fields ?? stored ?? blank,
      stored !== undefined && !file.isLeftOut(CHECK_COLUMN),
    );
    requireWhole(row, store.fields);
    const codeInFile = plain(row.text(CODE_COLUMN));
    if (!earlier) inFile.set(code, { ...store, codeInFile });
    else if (changedColumns(earlier.fields, store.fields).length > 0)
      throw row.fault(CODE_COLUMN, new Unreadable('code_repeated', codeInFile));
  }

  const file = await TableFile.open(source, STORE_TABLE);
  for await (const { rows, progress } of file.batches()) {
    file.readEach(rows, readRow);
    onProgress?.(progress);
  }
  return { inFile, file: file.finish() };
}
