import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { Refusal } from '@salon/contract/errors';
import type { TableSource } from './import-options.ts';
import { openCsv } from './read-csv.ts';
import { openXlsx } from './read-xlsx.ts';
import { fileRefusal, megabytes, type OpenedFile } from './sheet.ts';

const HEAD_BYTES = 200_000;
const ZIP_SIGNATURE = '504b0304';
/** An .xls workbook, or an xlsx that is locked with a password. */
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';

export async function openFile(
  { path, encoding }: TableSource,
  maxBytes: number,
  headerScore: (row: string[]) => number,
): Promise<OpenedFile> {
  const { size: bytes } = await stat(path);
  if (bytes > maxBytes)
    throw new Refusal('too_large', `This file is over the limit of ${megabytes(maxBytes)}. Split it.`);
  const head = await buffer(createReadStream(path, { end: HEAD_BYTES - 1 }));
  const signature = head.toString('hex', 0, 4);
  if (signature === OLD_EXCEL_SIGNATURE)
    throw fileRefusal(
      'not_a_table',
      'This workbook is in the old .xls format or has a password. Save it as CSV or xlsx.',
    );
  return signature === ZIP_SIGNATURE ? openXlsx(path) : openCsv({ path, bytes, head, encoding }, headerScore);
}
