import { createReadStream } from 'node:fs';
import { Refusal } from '@salon/contract/errors';
import { Unzip, UnzipInflate } from 'fflate';
import { megabytes } from './sheet.ts';

export const MAX_UNPACKED_BYTES = 200_000_000;
/** Rows times columns: the library makes every cell up to the farthest filled one, however few are filled. */
const MAX_CELLS = 20_000_000;
const FILLED_CELL = /<c r="([A-Z]{1,3})(\d+)"[^/>]{0,100}>/g;

export function workbookTooLarge(): Refusal {
  return new Refusal(
    'too_large',
    `This workbook unpacks to over ${megabytes(MAX_UNPACKED_BYTES)}, or a sheet spans over ${MAX_CELLS.toLocaleString('en')} cells. Save it as CSV instead.`,
  );
}

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Counts what really comes out, because a zip's stated sizes may be false. */
export async function refuseIfTooLarge(path: string): Promise<void> {
  let [statedBytes, unpackedBytes, cells] = [0, 0, 0];
  const unzip = new Unzip((entry) => {
    let [columns, rows] = [0, 0];
    statedBytes += entry.originalSize ?? 0;
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      for (const [, letters = '', row] of Buffer.from(chunk).toString('latin1').matchAll(FILLED_CELL)) {
        columns = Math.max(columns, columnNumber(letters));
        rows = Math.max(rows, Number(row));
      }
      cells = Math.max(cells, columns * rows);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for await (const chunk of createReadStream(path, { highWaterMark: 4_096 })) {
    unzip.push(chunk);
    if (Math.max(unpackedBytes, statedBytes) > MAX_UNPACKED_BYTES || cells > MAX_CELLS)
      throw workbookTooLarge();
  }
}
