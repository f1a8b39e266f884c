import type { Outlook } from '@salon/contract/forecast';
import { usualWeek } from '@salon/domain/forecast/forecast';
import { isFresh } from '@salon/domain/forecast/live-wait';
import { learnBlend, OUTLOOK_MINUTES, outlookAt } from '@salon/domain/forecast/outlook';
import { isOpenAt } from '@salon/domain/stores/opening-hours';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { wallMinuteAt } from '@salon/domain/time/zone-offsets';
import type { CoreDeps } from '../../db/core.ts';
import { requireActiveStore, timesOf } from '../stores/find-store.ts';
import { selectWaits } from '../waits/list-waits.ts';
import { fromHistory } from './history.ts';

const learnedFor = fromHistory((samples) => {
  const week = usualWeek(samples);
  return {
    week,
    horizons: OUTLOOK_MINUTES.map((minutes) => ({ minutes, blend: learnBlend(samples, week, minutes) })),
  };
});

export async function readOutlook(deps: CoreDeps, code: string): Promise<Outlook> {
  const nowMs = deps.clock.now();
  const [store, [wait]] = await Promise.all([requireActiveStore(deps.db, code), selectWaits(deps.db, code)]);
  const { week, horizons } = await learnedFor(deps, store, nowMs);
  const times = timesOf(store, nowMs);
  const isLive = wait && isFresh(Date.parse(wait.updatedAt), nowMs) && isOpenAt(times, nowMs);
  const now = { wallMinute: wallMinuteAt(nowMs, store.timeZone), live: isLive ? wait.waiting : null };
  return {
    outlook: horizons.map(({ minutes, blend }) => {
      const closed = !isOpenAt(times, nowMs + minutes * MINUTE_MS);
      return { minutes, waiting: closed ? null : outlookAt(week, blend, now, minutes), closed };
    }),
  };
}
