import { type Run, runOf } from './sample-run.ts';
import { type KnownStore, readSamples, type Sample } from './wait-sheet.ts';

const ROWS_A_BATCH = 5_000;

export interface SampleBatch {
  runs: Run[];
  /** Repeats of an instant included. */
  rows: number;
  future: number;
  progress: number;
}

export interface SampleSource {
  path: string;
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

export async function* sampleBatches({ path, stores, nowMs }: SampleSource): AsyncGenerator<SampleBatch> {
  const pending: Sample[] = [];
  for await (const { samples, progress } of readSamples(
    path,
    new Map(stores.map((store) => [store.code, store])),
  )) {
    pending.push(...samples);
    while (pending.length >= ROWS_A_BATCH) yield batchOf(pending.splice(0, ROWS_A_BATCH), nowMs, progress);
  }
  yield batchOf(pending, nowMs, 1);
}
