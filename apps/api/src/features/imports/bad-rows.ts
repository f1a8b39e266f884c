import { type BadRow, type FileReport, groupBadRows, rowRanges } from '@salon/contract/imports';
import { explainCause } from '@salon/domain/text/unreadable';

export function placeOf({ sheet, row }: Pick<BadRow, 'sheet' | 'row'>): string {
  return sheet === null ? `Row ${row}` : `Sheet "${sheet}", row ${row}`;
}

/** A line for each cause: its first row in full, and then the others that have it. */
export function describeBadRows({ badRows, badRowCount }: FileReport): string[] {
  const lines = groupBadRows(badRows).map(([first, ...others]) => {
    const also =
      others.length > 0 ? ` Likewise ${others.length > 1 ? 'rows' : 'row'} ${rowRanges(others)}.` : '';
    return `${placeOf(first)}, column "${first.column}": ${explainCause(first.reason, first.value)}${also}`;
  });
  const unlisted = badRowCount - badRows.length;
  return unlisted > 0 ? [...lines, `And ${unlisted.toLocaleString('en')} more bad rows.`] : lines;
}
