import { Refusal } from '@salon/contract/errors';
import type { Forecast } from '@salon/contract/forecast';
import { forecastDates, forecastDay, usualWeek } from '@salon/domain/forecast/forecast';
import { openPeriodsOn } from '@salon/domain/stores/opening-hours';
import { type IsoDate, localDate } from '@salon/domain/time/calendar';
import type { CoreDeps } from '../../runtime/deps.ts';
import { requireActiveStore } from '../stores/find-store.ts';
import { fromHistory } from './history.ts';

const usualWeekOf = fromHistory(usualWeek);

export async function readForecast(deps: CoreDeps, code: string, chosenDate?: IsoDate): Promise<Forecast> {
  const nowMs = deps.clock.now();
  const store = await requireActiveStore(deps.db, code);
  const today = localDate(nowMs, store.timeZone);
  const dates = forecastDates(today);
  const date = chosenDate ?? today;
  if (!dates.includes(date)) {
    throw new Refusal(
      'invalid_request',
      `date: This store's forecast runs from ${today} to ${dates.at(-1)}`,
      {
        field: 'date',
      },
    );
  }
  return {
    date,
    dates: dates.map((day) => ({ date: day, closed: openPeriodsOn(store.hours, day).length === 0 })),
    ...forecastDay(await usualWeekOf(deps, store, nowMs), store.hours, date),
  };
}
