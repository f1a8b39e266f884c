import { type ErrorDetails, Refusal } from '@salon/contract/errors';
import type { FileProblem } from '@salon/contract/imports';

/** Consecutive rows of one sheet, empty ones included, so that they are numbered as a spreadsheet shows them. */
export interface RowBatch {
  /** The sheet's name, in a workbook that has several. */
  sheet: string | null;
  rows: string[][];
  /** How much of the file has been read, from 0 to 1. */
  progress: number;
}

/** The header is looked for among a sheet's first rows. */
export const HEADER_SEARCH_ROWS = 100;

export function fileRefusal(reason: FileProblem, message: string, details?: ErrorDetails): Refusal {
  return new Refusal('import_invalid', message, { reason, ...details });
}

export function megabytes(bytes: number): string {
  return `${(bytes / 1e6).toLocaleString('en')} MB`;
}
