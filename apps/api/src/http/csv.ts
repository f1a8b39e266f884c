import { stringify } from 'csv-stringify/sync';

export type CsvCell = string | number | null;

/** What a spreadsheet would run as a formula, behind any apostrophes that already guard it. */
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

export function guardFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

/** Undoes `guardFormula`, so that an export imports back unchanged. */
export function unguardFormula(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

/** CSV that Excel opens as UTF-8, and in which no text runs as a formula. */
export function toCsv(rows: CsvCell[][]): string {
  return stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    // Excel splits on semicolons or tabs in some countries, which would start a new cell inside a text.
    quoted_match: /[;\t\r\n]/,
    cast: { string: guardFormula },
  });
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
  return download(fileName, 'text/csv; charset=utf-8', toCsv(rows));
}
