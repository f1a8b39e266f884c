import { guardFormula } from '@salon/domain/text/formula';
import { type Options, stringify } from 'csv-stringify/sync';

export type CsvCell = string | number | null;

export const CSV_TYPE = 'text/csv; charset=utf-8';

const OPTIONS: Options = {
  record_delimiter: 'windows',
  // Excel splits on semicolons or tabs in some countries, which would start a new cell inside a text.
  quoted_match: /[;\t\r\n]/,
  cast: { string: guardFormula },
};

/** The library holds each line as many small strings, which are costly to collect once they have lived long. */
const ROWS_AT_ONCE = 100;

/** Lines in which no text runs as a formula. */
export function csvLines(rows: CsvCell[][]): Buffer {
  const parts: Buffer[] = [];
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE)
    parts.push(Buffer.from(stringify(rows.slice(start, start + ROWS_AT_ONCE), OPTIONS)));
  return Buffer.concat(parts);
}

/** With the mark that makes Excel open it as UTF-8. */
export function toCsv(rows: CsvCell[][]): Buffer<ArrayBuffer> {
  return Buffer.concat([Buffer.from('\uFEFF'), csvLines(rows)]);
}

export function download(fileName: string, mediaType: string, body: Uint8Array<ArrayBuffer>): Response {
  return new Response(body, {
    headers: { 'content-type': mediaType, 'content-disposition': `attachment; filename="${fileName}"` },
  });
}

export function csvDownload(fileName: string, rows: CsvCell[][]): Response {
  return download(fileName, CSV_TYPE, toCsv(rows));
}
