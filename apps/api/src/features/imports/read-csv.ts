import { createReadStream } from 'node:fs';
import { setImmediate as yieldToReads } from 'node:timers/promises';
import { Refusal } from '@salon/contract/errors';
import { doubtfulText } from '@salon/domain/text/doubtful';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import iconv, { type Encoding } from 'iconv-lite';
import jschardet from 'jschardet';
import { fileRefusal, HEADER_SEARCH_ROWS, type OpenedFile, type RowBatch } from './sheet.ts';

/** A list of names is too little to tell one Latin code page from another, so the others have to be named. */
const ENCODINGS = ['ascii', 'UTF-8', 'UTF-16LE', 'UTF-16BE', 'SHIFT_JIS', 'Windows-1252'];
const DELIMITERS = [',', ';', '\t', '|'];
/** About a millisecond of work, which is how long a request may have to wait behind it. */
const CHUNK_BYTES = 8_192;
const MAX_ROW_BYTES = 100_000;

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** The separator under which some row looks most like the header. */
function delimiterOf(head: string, headerScore: (row: string[]) => number): string {
  const scores = DELIMITERS.map((delimiter) => {
    const rows = parseAll(head, {
      ...LENIENT,
      bom: true,
      delimiter,
      to: HEADER_SEARCH_ROWS,
      skip_records_with_error: true,
    });
    return Math.max(0, ...rows.map(headerScore));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

interface CsvFile {
  path: string;
  bytes: number;
  head: Buffer;
  encoding: string | undefined;
}

async function* readRows(file: CsvFile, encoding: Encoding, delimiter: string): AsyncGenerator<RowBatch> {
  const decoder = iconv.getDecoder(encoding);
  const parser = parse({ ...LENIENT, delimiter, max_record_size: MAX_ROW_BYTES });
  let rows: string[][] = [];
  let rowsRead = 0;
  parser.on('data', (row: string[]) => {
    rows.push(row);
    rowsRead++;
  });
  // A failure is reported through `errored`, after the rows before it.
  parser.on('error', () => {});

  async function* parsed(progress: number): AsyncGenerator<RowBatch> {
    await yieldToReads();
    const batch = rows;
    rows = [];
    yield { sheet: null, rows: batch, progress };
    if (!(parser.errored instanceof CsvError)) return;
    const row = rowsRead + 1;
    throw fileRefusal(
      'quote_unclosed',
      `Row ${row} opens a quotation mark that never closes, or is too long.`,
      {
        row,
      },
    );
  }

  let bytesRead = 0;
  for await (const chunk of createReadStream(file.path) as AsyncIterable<Buffer>) {
    for (let start = 0; start < chunk.length; start += CHUNK_BYTES) {
      parser.write(decoder.write(chunk.subarray(start, start + CHUNK_BYTES)));
      yield* parsed((bytesRead + start) / file.bytes);
    }
    bytesRead += chunk.length;
  }
  parser.end(decoder.end() ?? '');
  yield* parsed(1);
}

export function openCsv(file: CsvFile, headerScore: (row: string[]) => number): OpenedFile {
  const encoding =
    file.encoding ??
    jschardet.detect(file.head, { detectEncodings: ENCODINGS }).encoding?.replace('ascii', 'utf-8') ??
    'utf-8';
  if (!iconv.encodingExists(encoding))
    throw new Refusal(
      'invalid_request',
      `There is no encoding "${encoding}". Try UTF-8, Shift_JIS or Windows-1252.`,
    );
  const head = iconv.decode(file.head, encoding, { stripBOM: false });
  const delimiter = delimiterOf(head, headerScore);
  const doubtful = file.encoding ? undefined : doubtfulText(head, encoding);
  return { encoding, delimiter, doubtful, hiddenSheets: [], batches: readRows(file, encoding, delimiter) };
}
