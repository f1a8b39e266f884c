import { type NumberFormat, plainNumber } from './cell-text.ts';
import type { RowBatch } from './sheet.ts';
import { type Attributes, type Parts, workbookTooLarge, type XmlReader } from './workbook-parts.ts';

export interface Workbook {
  strings: string[];
  /** By a cell's style. */
  formats: NumberFormat[];
}

const MAX_ROWS = 1_048_576;
const MAX_COLUMNS = 1_000;
const MAX_MERGED_CELLS = 2_000_000;
const MERGE = /<(?:\w+:)?mergeCell ref="([A-Z]{1,3})(\d+):([A-Z]{1,3})(\d+)"/g;

/** Joins the runs of a text, without the reading that Japanese Excel keeps beside it. */
export function textReader(): Required<XmlReader> & { take(): string } {
  let [text, isReading] = ['', false];
  return {
    open(element): void {
      if (element === 'rPh') isReading = true;
    },
    close(element, content): void {
      if (element === 'rPh') isReading = false;
      else if (element === 't' && !isReading) text += content;
    },
    take(): string {
      const whole = text.replace(/_x([\dA-F]{4})_/g, (_, hex: string) =>
        String.fromCharCode(Number.parseInt(hex, 16)),
      );
      text = '';
      return whole;
    },
  };
}

/** From 0, for a reference such as `C12`. */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at++) column = column * 26 + reference.charCodeAt(at) - 64;
  return column - 1;
}

interface Merge {
  left: number;
  right: number;
  /** Known once its first row has been read. */
  text?: string;
  value?: string | undefined;
}

/** The merged ranges that cross each row. They stand after the rows, so they take a pass of their own. */
async function readMerges(parts: Parts, path: string): Promise<Map<number, Merge[]>> {
  const merges = new Map<number, Merge[]>();
  let [rest, cells] = ['', 0];
  for await (const chunk of parts.chunks(path)) {
    const text = rest + chunk;
    const end = Math.max(text.lastIndexOf('>') + 1, text.length - 100);
    rest = text.slice(end);
    if (!text.includes('mergeCell ')) continue;
    for (const [, first = '', top, last = '', bottom] of text.slice(0, end).matchAll(MERGE)) {
      const merge = { left: columnOf(first), right: Math.min(columnOf(last), MAX_COLUMNS - 1) };
      for (let row = Number(top); row <= Number(bottom); row++) {
        cells += Math.max(1, merge.right - merge.left + 1);
        if (cells > MAX_MERGED_CELLS) throw workbookTooLarge('has too many merged cells');
        if (!merges.get(row)?.push(merge)) merges.set(row, [merge]);
      }
    }
  }
  return merges;
}

function fillMerged(cells: string[], values: string[], merges: Merge[]): void {
  // A heading that is merged across an otherwise empty row is one cell.
  if (merges.length === 1 && merges[0]?.text === undefined && cells.filter(Boolean).length === 1) {
    if (merges[0]?.left === 0 && merges[0].right > 0) return;
  }
  for (const merge of merges) {
    merge.value ??= merge.text === undefined ? values[merge.left] : undefined;
    merge.text ??= cells[merge.left] ?? '';
    for (let column = merge.left; column <= merge.right; column++) {
      cells[column] = merge.text;
      if (merge.value !== undefined) values[column] = merge.value;
    }
  }
}

/** A sheet's rows as its cells show them, with how much of its XML each batch took. */
export async function* readSheet(
  parts: Parts,
  path: string,
  { strings, formats }: Workbook,
): AsyncGenerator<Pick<RowBatch, 'rows' | 'values'> & { units: number }> {
  const merges = await readMerges(parts, path);
  const inline = textReader();
  let batch: Required<Pick<RowBatch, 'rows' | 'values'>> = { rows: [], values: [] };
  let [cells, values]: [string[], string[]] = [[], []];
  let [rowNumber, column] = [0, -1];
  let cell: Attributes = {};
  let stored = '';
  let isFormula = false;

  function cellText(): string {
    const { t: type = 'n', s: style } = cell;
    if (type === 'inlineStr') return inline.take();
    // A formula that no spreadsheet has worked out yet has no value, which is not the same as an empty one.
    if (stored === '') return isFormula && type !== 'str' ? '#VALUE!' : '';
    if (type === 's') return strings[Number(stored)] ?? '';
    if (type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
    if (type !== 'n') return stored;
    const format = formats[Number(style ?? 0)] ?? plainNumber;
    if (format !== plainNumber) values[column] = plainNumber(Number(stored));
    return format(Number(stored));
  }

  const reader: XmlReader = {
    open(element, attributes): void {
      if (element === 'c') {
        [cell, stored, isFormula] = [attributes, '', false];
        column = attributes.r ? columnOf(attributes.r) : column + 1;
      } else if (element === 'row') {
        const number = Number(attributes.r ?? rowNumber + 1);
        if (!(number > rowNumber && number <= MAX_ROWS)) throw new Error('The rows are out of order');
        while (++rowNumber < number) batch.values[batch.rows.push([]) - 1] = undefined;
        [cells, values, column] = [[], [], -1];
      } else if (element === 'f') isFormula = true;
      else inline.open(element, attributes);
    },
    close(element, content): void {
      if (element === 'v') stored = content;
      else if (element === 'c') {
        const text = cellText();
        if (text && column >= MAX_COLUMNS)
          throw workbookTooLarge(`has over ${MAX_COLUMNS.toLocaleString('en')} columns`);
        if (text) cells[column] = text;
      } else if (element === 'row') {
        const crossing = merges.get(rowNumber);
        if (crossing) fillMerged(cells, values, crossing);
        batch.rows.push(Array.from(cells, (text) => text ?? ''));
        batch.values.push(values);
      } else inline.close(element, content);
    },
  };
  for await (const units of parts.scan(path, reader)) {
    yield { ...batch, units };
    batch = { rows: [], values: [] };
  }
}
