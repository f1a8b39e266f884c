import { iso } from '@salon/domain/time/dates';

export interface Reading {
  atMs: number;
  waiting: number;
}

/** One store's samples in order of time, one for each instant, written as the database takes them. */
export interface Run {
  store: { id: string; code: string };
  count: number;
  firstMs: number;
  lastMs: number;
  /** Each separated by commas. */
  instants: string;
  waitings: string;
}

/** Of two readings for one instant, the later in the list is kept. There must be at least one. */
export function runOf(store: Run['store'], readings: Reading[]): Run {
  const samples = readings
    .sort((a, b) => a.atMs - b.atMs)
    .filter(({ atMs }, index, sorted) => atMs !== sorted[index + 1]?.atMs) as [Reading, ...Reading[]];
  return {
    store,
    count: samples.length,
    firstMs: samples[0].atMs,
    lastMs: (samples.at(-1) ?? samples[0]).atMs,
    instants: samples.map(({ atMs }) => iso(atMs)).join(),
    waitings: samples.map(({ waiting }) => waiting).join(),
  };
}
