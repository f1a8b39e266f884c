import type { FileReport } from '@salon/contract/imports';
import type { TableSource } from './import-options.ts';
import { type Run, runOf } from './sample-run.ts';
import { type KnownStore, openWaitSheet, readSamples, type Sample } from './wait-sheet.ts';

const ROWS_A_BATCH = 5_000;

export interface SampleBatch {
  runs: Run[];
  /** Repeats of an instant included. */
  rows: number;
  future: number;
  progress: number;
  /** With the last batch. */
  file?: FileReport;
}

export interface SampleSource {
  source: TableSource;
  stores: KnownStore[];
  nowMs: number;
}

function batchOf(samples: readonly Sample[], nowMs: number, progress: number): SampleBatch {
  const byStore = new Map<KnownStore, Sample[]>();
  for (const sample of samples) {
    const known = byStore.get(sample.store);
    if (known) known.push(sample);
    else byStore.set(sample.store, [sample]);
  }
  return {
    runs: [...byStore].map(([store, own]) => runOf(store, own)),
    rows: samples.length,
    future: samples.filter(({ atMs }) => atMs > nowMs).length,
    progress,
  };
}

export async function* sampleBatches({ source, stores, nowMs }: SampleSource): AsyncGenerator<SampleBatch> {
  const file = await openWaitSheet(source);
  const pending: Sample[] = [];
  for await (const { samples, progress } of readSamples(file, stores)) {
    // A file that will be refused is read on only to list its bad rows.
    if (!file.isRefused) pending.push(...samples);
    while (pending.length >= ROWS_A_BATCH) yield batchOf(pending.splice(0, ROWS_A_BATCH), nowMs, progress);
  }
  yield { file: file.finish(), ...batchOf(pending, nowMs, 1) };
}
