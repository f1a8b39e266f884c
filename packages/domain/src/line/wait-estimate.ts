import { MINUTE_MS } from '../time/duration.ts';

/** Whole minutes, both ends included. It is meant to hold four waits in five. */
export interface WaitRange {
  low: number;
  high: number;
}

export interface WaitEstimate extends WaitRange {
  expected: number;
}

export type PromiseOutcome = 'early' | 'kept' | 'late';

/** A range that promises a free chair, rather than a wait. */
export function isNoWait(range: WaitRange): boolean {
  return range.high <= 1;
}

export function promiseOutcome(promise: WaitRange, waitedMs: number): PromiseOutcome {
  const minutes = Math.round(waitedMs / MINUTE_MS);
  if (minutes < promise.low) return 'early';
  return minutes > promise.high ? 'late' : 'kept';
}
