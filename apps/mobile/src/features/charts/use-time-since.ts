import { weeksSince } from '@salon/domain/chart-repeat';
import { HOUR_MS } from '@salon/domain/duration';
import { useNow } from '../../data/clock';
import { chartStrings } from '../../strings/charts';
import { useStrings } from '../../strings/translate';

/** "5 weeks ago" */
export function useTimeSince(atMs: number): string {
  const t = useStrings(chartStrings);
  const count = weeksSince(atMs, useNow(HOUR_MS));
  return count === 0 ? t('thisWeek') : t('weeksAgo', { count });
}
