import { getForecast, getOutlook, getWaitHeatMap } from '@salon/contract/forecast';
import { MINUTE_MS } from '@salon/domain/time/duration';
import type { Feature } from '../../http/feature.ts';
import { publicRead, route } from '../../http/route.ts';
import { WAITS_TOPIC } from '../waits/topics.ts';
import { historyDependencies } from './history.ts';
import { readForecast } from './read-forecast.ts';
import { readHeatMap } from './read-heat-map.ts';
import { readOutlook } from './read-outlook.ts';

function nextMultiple(nowMs: number, stepMs: number): number {
  return nowMs - (nowMs % stepMs) + stepMs;
}

export const forecastFeature: Feature = {
  routes: [
    publicRead(getForecast, {
      dependsOn: ({ params }) => historyDependencies(params.code),
      // Every zone's midnight falls on a quarter of an hour.
      validUntilMs: (_reply, _input, nowMs) => nextMultiple(nowMs, 15 * MINUTE_MS),
      sharedMaxAgeSeconds: 60,
      read: ({ deps, params, query }) => readForecast(deps, params.code, query.date),
    }),
    publicRead(getOutlook, {
      dependsOn: ({ params }) => [...historyDependencies(params.code), [WAITS_TOPIC, params.code]],
      validUntilMs: (_reply, _input, nowMs) => nextMultiple(nowMs, MINUTE_MS),
      sharedMaxAgeSeconds: 30,
      read: ({ deps, params }) => readOutlook(deps, params.code),
    }),
    route(getWaitHeatMap, ({ deps, params }) => readHeatMap(deps, params.code)),
  ],
};
