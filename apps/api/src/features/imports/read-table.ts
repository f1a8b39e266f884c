import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { Refusal } from '@salon/contract/errors';
import { type Columns, type Header, missingFrom, readHeader } from './header.ts';
import { readCsv } from './read-csv.ts';
import { readXlsx } from './read-xlsx.ts';
import { fileRefusal, HEADER_SEARCH_ROWS, megabytes, type RowBatch } from './sheet.ts';
import { TableRow } from './table-row.ts';

export interface Table<K extends string> {
  columns: Columns<K>;
  maxBytes: number;
  maxRows: number;
}

export interface TableBatch<K extends string> {
  rows: TableRow<K>[];
  /** From 0 to 1. */
  progress: number;
}

const HEAD_BYTES = 200_000;
const ZIP_SIGNATURE = '504b0304';
/** An .xls workbook, or an xlsx that is locked with a password. */
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';

async function* readRows<K extends string>(path: string, table: Table<K>): AsyncGenerator<RowBatch> {
  const { size: bytes } = await stat(path);
  if (bytes > table.maxBytes)
    throw new Refusal('too_large', `This file is over the limit of ${megabytes(table.maxBytes)}. Split it.`);
  const head = await buffer(createReadStream(path, { end: HEAD_BYTES - 1 }));
  const signature = head.toString('hex', 0, 4);
  if (signature === OLD_EXCEL_SIGNATURE)
    throw fileRefusal(
      'not_a_table',
      'This workbook is in the old .xls format or has a password. Save it as CSV or xlsx.',
    );
  if (signature === ZIP_SIGNATURE) return yield* readXlsx(path);
  const columnCount = Object.keys(table.columns).length;
  yield* readCsv({ path, bytes, head }, (row) => columnCount - missingFrom(row, table.columns).length);
}

/**
 * Streams the rows below the header of a CSV file, or of every sheet of a workbook that has the header.
 * Titles above it, empty rows and repeats of the header are passed over.
 */
export async function* readTable<K extends string>(
  path: string,
  table: Table<K>,
): AsyncGenerator<TableBatch<K>> {
  let nearest = { row: 1, missing: missingFrom([], table.columns) };
  let header: Header<K> | undefined;
  let currentSheet: string | null = null;
  let rowNumber = 0;
  let rowsLeft = table.maxRows;

  for await (const { sheet, rows: batch, progress } of readRows(path, table)) {
    if (sheet !== currentSheet) [currentSheet, header, rowNumber] = [sheet, undefined, 0];
    const rows: TableRow<K>[] = [];
    for (const cells of batch) {
      rowNumber++;
      if (cells.every((cell) => !cell.trim())) continue;
      if (header) {
        if (header.cells.every((name, index) => name === cells[index]?.trim())) continue;
        const row = new TableRow(header, cells, sheet, rowNumber);
        row.refuseIfTooWide();
        rows.push(row);
      } else if (rowNumber <= HEADER_SEARCH_ROWS) {
        const missing = missingFrom(cells, table.columns);
        if (missing.length < nearest.missing.length) nearest = { row: rowNumber, missing };
        if (missing.length === 0) header = readHeader(cells, rowNumber, table.columns);
      }
    }
    if (!header && sheet === null && rowNumber > HEADER_SEARCH_ROWS) break;
    rowsLeft -= rows.length;
    if (rowsLeft < 0)
      throw new Refusal(
        'too_large',
        `This file has over ${table.maxRows.toLocaleString('en')} rows. Split it.`,
      );
    yield { rows, progress };
  }

  if (nearest.missing.length === 0) return;
  const column = nearest.missing.map((name) => `"${name}"`).join(', ');
  throw fileRefusal(
    'columns_missing',
    `Row ${nearest.row} should be the header, but has no column ${column}.`,
    {
      row: nearest.row,
      column,
    },
  );
}
