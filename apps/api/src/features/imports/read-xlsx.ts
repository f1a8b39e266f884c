import { posix } from 'node:path';
import { Refusal } from '@salon/contract/errors';
import { type NumberFormat, numberFormat } from './cell-text.ts';
import { readSheet, textReader, type Workbook } from './read-worksheet.ts';
import { fileRefusal, megabytes, type OpenedFile, type RowBatch } from './sheet.ts';
import { openParts, type Parts, workbookTooLarge } from './workbook-parts.ts';

/** They alone are held in memory. */
const MAX_SHARED_TEXT_BYTES = 60_000_000;
const MAX_STYLE_BYTES = 20_000_000;

interface Contents {
  sheets: { name: string; path: string; isHidden: boolean }[];
  epochMs: number;
  stringsPath: string;
  stylesPath: string;
}

async function readContents(parts: Parts): Promise<Contents> {
  const paths = new Map<string | undefined, string>();
  await parts.read('xl/_rels/workbook.xml.rels', {
    open(_, { Id, Type = '', Target = '' }): void {
      const path = posix.resolve('/xl', Target).slice(1);
      paths.set(Id, path).set(posix.basename(Type), path);
    },
  });
  const sheets: Contents['sheets'] = [];
  let epochMs = Date.UTC(1899, 11, 30);
  await parts.read('xl/workbook.xml', {
    open(element, attributes): void {
      const { name = '', state = 'visible', date1904 } = attributes;
      if (date1904 === '1' || date1904 === 'true') epochMs = Date.UTC(1904, 0, 1);
      if (element !== 'sheet') return;
      const [, id] = Object.entries(attributes).find(([key]) => key.endsWith(':id')) ?? [];
      const path = paths.get(id) ?? '';
      if (parts.bytesOf(path) === 0 || sheets.some((sheet) => sheet.path === path))
        throw new Error('A sheet is missing');
      sheets.push({ name, path, isHidden: state !== 'visible' });
    },
  });
  if (sheets.length === 0) throw new Error('There are no sheets');
  return {
    sheets,
    epochMs,
    stringsPath: paths.get('sharedStrings') ?? '',
    stylesPath: paths.get('styles') ?? '',
  };
}

async function readStrings(parts: Parts, path: string): Promise<string[]> {
  if (parts.bytesOf(path) > MAX_SHARED_TEXT_BYTES)
    throw workbookTooLarge(`holds over ${megabytes(MAX_SHARED_TEXT_BYTES)} of text`);
  const strings: string[] = [];
  const text = textReader();
  await parts.read(path, {
    open: text.open,
    close: (element, content) =>
      element === 'si' ? strings.push(text.take()) : text.close(element, content),
  });
  return strings;
}

async function readFormats(parts: Parts, { stylesPath, epochMs }: Contents): Promise<NumberFormat[]> {
  if (parts.bytesOf(stylesPath) > MAX_STYLE_BYTES) throw workbookTooLarge('has too many styles');
  const custom = new Map<string, string | undefined>();
  const formats: NumberFormat[] = [];
  let isCellStyle = false;
  await parts.read(stylesPath, {
    open(element, { numFmtId = '0', formatCode }): void {
      if (element === 'cellXfs' || element === 'cellStyleXfs') isCellStyle = element === 'cellXfs';
      if (element === 'numFmt') custom.set(numFmtId, formatCode);
      if (element === 'xf' && isCellStyle)
        formats.push(numberFormat(Number(numFmtId), custom.get(numFmtId), epochMs));
    },
  });
  return formats;
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  return fileRefusal(
    'not_a_table',
    'This file is damaged, or is not an xlsx workbook. Save it as CSV or xlsx.',
  );
}

async function* readRows(parts: Parts, contents: Contents): AsyncGenerator<RowBatch> {
  try {
    const workbook: Workbook = {
      strings: await readStrings(parts, contents.stringsPath),
      formats: await readFormats(parts, contents),
    };
    const visible = contents.sheets.filter(({ isHidden }) => !isHidden);
    const totalBytes = visible.reduce((sum, { path }) => sum + parts.bytesOf(path), 0);
    let done = 0;
    for (const { name, path } of visible) {
      for await (const { units, ...batch } of readSheet(parts, path, workbook)) {
        done += units;
        yield { ...batch, sheet: contents.sheets.length > 1 ? name : null, progress: done / totalBytes };
      }
    }
  } catch (error) {
    throw refusalFor(error);
  } finally {
    parts.close();
  }
}

export async function openXlsx(path: string): Promise<OpenedFile> {
  let parts: Parts | undefined;
  try {
    parts = await openParts(path);
    const contents = await readContents(parts);
    const hiddenSheets = contents.sheets.filter(({ isHidden }) => isHidden).map(({ name }) => name);
    return { encoding: null, delimiter: null, hiddenSheets, batches: readRows(parts, contents) };
  } catch (error) {
    parts?.close();
    throw refusalFor(error);
  }
}
