// The server counts from 1. Each counter has a series of its own for when it is offline: 1001 on, 2001 on, and so on.

export const SERVER_SERIES = 0;
export const MAX_SERIES = 100;
const SERIES_LENGTH = 1_000;

type LastNumbers = Readonly<Record<string, number>>;

export function seriesOf(number: number): number {
  const series = Math.floor(number / SERIES_LENGTH);
  return series > MAX_SERIES ? SERVER_SERIES : series;
}

/** Null when a counter has used up its series. The server's goes on above those of all counters. */
export function numberAfter(lastNumbers: LastNumbers, series: number): number | null {
  const next = (lastNumbers[series] ?? series * SERIES_LENGTH) + 1;
  if (seriesOf(next) === series && next % SERIES_LENGTH > 0) return next;
  return series === SERVER_SERIES ? Math.max(next, (MAX_SERIES + 1) * SERIES_LENGTH) : null;
}

export function withNumberUsed(lastNumbers: LastNumbers, number: number): LastNumbers {
  const series = seriesOf(number);
  return { ...lastNumbers, [series]: Math.max(number, lastNumbers[series] ?? 0) };
}
