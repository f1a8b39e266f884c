// An export's last column holds a short digest of each of the row's cells. By it, an import tells a cell that was edited
// from one that has merely gone out of date.
import { hash } from 'node:crypto';
import { CHECK_COLUMN, DAY_COLUMNS } from '@salon/contract/import-columns';
import type { CsvCell } from '../../http/csv.ts';
import type { TableRow } from './table-row.ts';

function digest(code: string, column: string, value: CsvCell): string {
  return Number.parseInt(hash('sha256', JSON.stringify([code, column, value])).slice(0, 6), 16).toString(36);
}

export function exportCheck(
  code: string,
  cells: readonly (readonly [column: string, value: CsvCell])[],
): string {
  return cells.map(([column, value]) => digest(code, column, value)).join('.');
}

/** An export of 0.1.0 has no check, and is known by these columns. */
const UNCHECKED_EXPORT = [
  'Administrative area',
  ...DAY_COLUMNS,
  'Special hours',
  'Time zone',
  'Seats',
  'Shown in app',
];

/** Whether the row is an export's, and nobody has edited this cell. With no check, only a `yes` is taken for unedited. */
export function isAsExported(row: TableRow, code: string, column: string, value: CsvCell): boolean {
  if (row.has(CHECK_COLUMN))
    return row
      .text(CHECK_COLUMN)
      .split('.')
      .includes(digest(code, column, value));
  return column === 'Shown in app' && value === 'yes' && UNCHECKED_EXPORT.every((name) => row.has(name));
}
