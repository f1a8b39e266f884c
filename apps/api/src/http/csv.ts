import { stringify } from 'csv-stringify/sync';

export type CsvCell = string | number | null;

export const CSV_TYPE = 'text/csv; charset=utf-8';

/** What a spreadsheet would run as a formula, behind any apostrophes that already guard it. */
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

export function guardFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

/** Undoes `guardFormula`, so that an export imports back unchanged. */
export function unguardFormula(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

/** Lines in which no text runs as a formula. */
export function csvLines(rows: CsvCell[][]): string {
  return stringify(rows, {
    record_delimiter: 'windows',
    // Excel splits on semicolons or tabs in some countries, which would start a new cell inside a text.
    quoted_match: /[;\t\r\n]/,
    cast: { string: guardFormula },
  });
}

/** With the mark that makes Excel open it as UTF-8. */
export function toCsv(rows: CsvCell[][]): string {
  return `\uFEFF${csvLines(rows)}`;
}

export function download(
  fileName: string,
  mediaType: string,
  body: string | Uint8Array<ArrayBuffer>,
): Response {
  return new Response(body, {
    headers: { 'content-type': mediaType, 'content-disposition': `attachment; filename="${fileName}"` },
  });
}

export function csvDownload(fileName: string, rows: CsvCell[][]): Response {
  return download(fileName, CSV_TYPE, toCsv(rows));
}
