import { type ErrorDetails, Refusal } from '@salon/contract/errors';
import type { FileProblem } from '@salon/contract/imports';

/** Consecutive rows of one sheet, empty ones included, so that they are numbered as a spreadsheet shows them. */
export interface RowBatch {
  /** The sheet's name, in a workbook that has several. */
  sheet: string | null;
  rows: string[][];
  /** In a workbook, each row's numbers as they are stored, where a format shows them otherwise. */
  values?: (string[] | undefined)[];
  /** How much of the file has been read, from 0 to 1. */
  progress: number;
}

export interface OpenedFile {
  /** Both null for a workbook. */
  encoding: string | null;
  delimiter: string | null;
  /** Matches the text that a guess at the encoding may have misread. */
  doubtful?: RegExp;
  hiddenSheets: string[];
  batches: AsyncIterable<RowBatch>;
}

/** The header is looked for among a sheet's first rows. */
export const HEADER_SEARCH_ROWS = 100;

export function fileRefusal(reason: FileProblem, message: string, details?: ErrorDetails): Refusal {
  return new Refusal('import_invalid', message, { reason, ...details });
}

export function megabytes(bytes: number): string {
  return `${(bytes / 1e6).toLocaleString('en')} MB`;
}
