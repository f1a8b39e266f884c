// An export's last column holds a short digest of each of the row's cells. By it, an import tells a cell that was edited
// from one that has merely gone out of date.
import { hash } from 'node:crypto';
import type { CsvCell } from '../../http/csv.ts';

function digest(code: string, column: string, value: CsvCell): string {
  return Number.parseInt(hash('sha256', JSON.stringify([code, column, value])).slice(0, 6), 16).toString(36);
}

export function exportCheck(
  code: string,
  cells: readonly (readonly [column: string, value: CsvCell])[],
): string {
  return cells.map(([column, value]) => digest(code, column, value)).join('.');
}

export function isAsExported(check: string, code: string, column: string, value: CsvCell): boolean {
  return check.split('.').includes(digest(code, column, value));
}
