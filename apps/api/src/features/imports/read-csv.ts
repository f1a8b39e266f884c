import { createReadStream } from 'node:fs';
import { setImmediate as yieldToReads } from 'node:timers/promises';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import jschardet from 'jschardet';
import { fileRefusal, HEADER_SEARCH_ROWS, type RowBatch } from './sheet.ts';

const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'SHIFT_JIS', 'windows-1252'];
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

/**
 * A few kanji, whose first bytes are 0x81 to 0x9F, also pass for Western punctuation (0x92 is the common apostrophe).
 * A file that fits both is read as UTF-8, so that a cell which holds them is refused rather than stored garbled.
 */
function encodingOf(head: Buffer): string {
  const encoding = jschardet.detect(head, { detectEncodings: ENCODINGS }).encoding ?? 'UTF-8';
  const ambiguous =
    encoding.toLowerCase() === 'windows-1252' &&
    head.some((byte) => byte > 0x80 && byte < 0xa0 && byte !== 0x92) &&
    !iconv.getDecoder('SHIFT_JIS').write(head).includes('\uFFFD');
  return ambiguous ? 'UTF-8' : encoding;
}

/** The separator under which some row looks most like the header. */
function delimiterOf(head: string, headerScore: (row: string[]) => number): string {
  const scores = DELIMITERS.map((delimiter) => {
    const rows = parseAll(head, {
      ...LENIENT,
      delimiter,
      to: HEADER_SEARCH_ROWS,
      skip_records_with_error: true,
    });
    return Math.max(0, ...rows.map(headerScore));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export async function* readCsv(
  file: { path: string; bytes: number; head: Buffer },
  headerScore: (row: string[]) => number,
): AsyncGenerator<RowBatch> {
  const encoding = encodingOf(file.head);
  const delimiter = delimiterOf(iconv.decode(file.head, encoding), headerScore);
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
