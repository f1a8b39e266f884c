import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Day, StoreParams } from './fields.ts';

export const Forecast = v.object({
  date: Day,
  /** The store's today and the 13 days after it. `hasData` is whether any open slot of that date has a value. */
  dates: v.array(v.object({ date: Day, closed: v.boolean(), hasData: v.boolean() })),
  state: v.picklist(['ready', 'closed', 'not_enough_data']),
  slots: v.array(
    v.object({
      time: v.string(),
      waiting: v.nullable(v.number()),
      thin: v.boolean(),
      /** Nobody can join the line as the slot begins. */
      shut: v.optional(v.literal(true)),
    }),
  ),
});
export type Forecast = v.InferOutput<typeof Forecast>;

export const getForecast = endpoint({
  method: 'GET',
  path: '/stores/:code/forecast',
  summary:
    "The usual number waiting in each open half hour of one of the store's next 14 dates (today by default)",
  access: 'public',
  params: StoreParams,
  query: v.object({ date: v.optional(Day) }),
  reply: Forecast,
});

export const Outlook = v.object({
  /** For 30 and 60 minutes from now. `waiting` is null if the store is closed then, or there is nothing to go on. */
  outlook: v.array(v.object({ minutes: v.number(), waiting: v.nullable(v.number()), closed: v.boolean() })),
});
export type Outlook = v.InferOutput<typeof Outlook>;

export const getOutlook = endpoint({
  method: 'GET',
  path: '/stores/:code/outlook',
  summary: "What the store's count is likely to be in 30 and 60 minutes",
  access: 'public',
  params: StoreParams,
  reply: Outlook,
});

export const WaitHeatMap = v.object({
  from: Day,
  to: Day,
  /** Seven rows from Monday, of 24 hours each: the mean number waiting, or null under 3 samples. */
  weekdays: v.array(v.array(v.nullable(v.number()))),
});
export type WaitHeatMap = v.InferOutput<typeof WaitHeatMap>;

export const getWaitHeatMap = endpoint({
  method: 'GET',
  path: '/operator/stores/:code/heat-map',
  summary: 'The mean number waiting by weekday and hour over the last 8 weeks',
  access: 'store-operator',
  params: StoreParams,
  reply: WaitHeatMap,
});
