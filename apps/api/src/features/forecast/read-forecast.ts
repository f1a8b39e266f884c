import { Refusal } from '@salon/contract/errors';
import type { Forecast } from '@salon/contract/forecast';
import { forecastDates, forecastDay, usualWeek } from '@salon/domain/forecast/forecast';
import { type IsoDate, localDate } from '@salon/domain/time/calendar';
import type { CoreDeps } from '../../db/core.ts';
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
  const week = await usualWeekOf(deps, store, nowMs);
  return {
    date,
    dates: dates.map((day) => {
      const { state } = forecastDay(week, store.hours, day);
      return { date: day, closed: state === 'closed', hasData: state === 'ready' };
    }),
    ...forecastDay(week, store.hours, date),
  };
}
