// The entry of the thread that writes a workbook. The library works in one piece, which would hold up every request.
import { parentPort, workerData } from 'node:worker_threads';
import { guardFormula } from '@salon/domain/text/formula';
import writeXlsx from 'write-excel-file/node';
import type { CsvCell } from '../../http/csv.ts';

// Guarded as in CSV: Excel runs a text as a formula once someone edits its cell.
const rows = (workerData as CsvCell[][]).map((row) =>
  row.map((cell) => (typeof cell === 'string' ? guardFormula(cell) : cell)),
);
parentPort?.postMessage(await writeXlsx(rows).toBuffer());
