import { weeksSince } from '@salon/domain/charts/chart-repeat';
import { HOUR_MS } from '@salon/domain/time/duration';
import { useNow } from '../../data/clock';
import { chartStrings } from '../../strings/charts';
import { useStrings } from '../../strings/language';

/** "5 weeks ago" */
export function useTimeSince(atMs: number): string {
  const t = useStrings(chartStrings);
  const count = weeksSince(atMs, useNow(HOUR_MS));
  return count === 0 ? t.thisWeek : t.weeksAgo(count);
}
