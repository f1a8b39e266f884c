import type { Chart, CutResult } from './chart.ts';

function earlierFirst<T extends { updatedAtMs: number }>(own: T, other: T): [T, T] {
  return other.updatedAtMs > own.updatedAtMs ? [own, other] : [other, own];
}

function mergeResults(own: CutResult | null, other: CutResult | null): CutResult | null {
  if (!own || !other) return own ?? other;
  const [earlier, later] = earlierFirst(own, other);
  return {
    ...later,
    verdicts: { ...earlier.verdicts, ...later.verdicts },
    photos: { ...earlier.photos, ...later.photos },
  };
}

/** One chart from two devices: the later request, with the feedback and result photos of both. */
export function mergeCharts(own: Chart, other: Chart): Chart {
  const [, later] = earlierFirst(own, other);
  return { ...later, result: mergeResults(own.result, other.result) };
}
