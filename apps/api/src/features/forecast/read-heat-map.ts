import type { WaitHeatMap } from '@salon/contract/forecast';
import { hourlyMeans, WINDOW_DAYS } from '@salon/domain/forecast/forecast';
import { localDate } from '@salon/domain/time/calendar';
import { addDays } from '@salon/domain/time/dates';
import type { CoreDeps } from '../../db/core.ts';
import { requireKnownStore } from '../stores/find-store.ts';
import { readWindow } from './history.ts';

export async function readHeatMap({ db, clock }: CoreDeps, code: string): Promise<WaitHeatMap> {
  const store = await requireKnownStore(db, code);
  const today = localDate(clock.now(), store.timeZone);
  return {
    from: addDays(today, -WINDOW_DAYS),
    to: addDays(today, -1),
    weekdays: hourlyMeans(await readWindow(db, store, today)),
  };
}
