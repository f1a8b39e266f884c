import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { Refusal } from '@salon/contract/errors';
import { fileRefusal, type RowBatch } from './sheet.ts';
import { refuseIfTooLarge, workbookTooLarge } from './workbook-size.ts';

const WORKER_HEAP_MB = 1_024;
const ROWS_A_BATCH = 250;

// The library reads a workbook whole and at once. A thread keeps that off the server's event loop and bounds its memory.
// It halves its slices of XML whenever one takes 7 ms, yet copies all rows so far after each: on a long sheet they shrink
// to nothing, for minutes. With this thread's clock stopped, they double instead.
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { once } = require('node:events');
  Date.now = () => 0;
  require(workerData.library)(workerData.path).then(async (sheets) => {
    const total = sheets.reduce((sum, { data }) => sum + data.length, 0);
    let sent = 0;
    for (const { sheet, data } of sheets)
      for (let start = 0; start < data.length; start += ${ROWS_A_BATCH}) {
        const rows = data.slice(start, start + ${ROWS_A_BATCH});
        sent += rows.length;
        parentPort.postMessage({ sheet: sheets.length > 1 ? sheet : null, rows, progress: sent / total });
        await once(parentPort, 'message');
      }
    parentPort.postMessage(null);
  });
`;

type Cell = string | number | boolean | Date | null;

function cellText(cell: Cell): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  // A date cell is a fraction of a day with no zone, and 10:30 may be stored as 10:29:59.999.
  return new Date(Math.round(cell.getTime() / 1_000) * 1_000).toJSON()?.slice(0, 19) ?? '';
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') return workbookTooLarge();
  return fileRefusal(
    'not_a_table',
    'This file is damaged, or is not an xlsx workbook. Save it as CSV or xlsx.',
  );
}

export async function* readXlsx(path: string): AsyncGenerator<RowBatch> {
  const library = createRequire(import.meta.url).resolve('read-excel-file/node');
  let worker: Worker | undefined;
  try {
    await refuseIfTooLarge(path);
    worker = new Worker(WORKER_SOURCE, {
      eval: true,
      execArgv: [],
      workerData: { library, path },
      resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
    });
    for (;;) {
      const [batch] = (await once(worker, 'message')) as [
        (Omit<RowBatch, 'rows'> & { rows: Cell[][] }) | null,
      ];
      if (!batch) return;
      yield { ...batch, rows: batch.rows.map((row) => row.map(cellText)) };
      worker.postMessage('next');
    }
  } catch (error) {
    throw refusalFor(error);
  } finally {
    await worker?.terminate();
  }
}
