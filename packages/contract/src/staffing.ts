import { USUAL_TARGET } from '@salon/domain/reports/staffing-plan';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Day, QueryNumber, StoreParams } from './fields.ts';

/** So many in a hundred are to wait under so many minutes. */
const TargetQuery = v.object({
  percent: v.optional(v.pipe(QueryNumber, v.minValue(50), v.maxValue(95)), USUAL_TARGET.percent),
  minutes: v.optional(v.pipe(QueryNumber, v.maxValue(120)), USUAL_TARGET.minutes),
});

const Minutes = v.nullable(v.number());

const PlannedHour = v.object({
  /** Past 23 after midnight. */
  hour: v.number(),
  stylists: v.number(),
  /** The mean number of chairs that really worked. */
  worked: v.number(),
  /** The minutes within which the target's share of the hour's arrivals would sit down. */
  wait: Minutes,
  waitWithOneMore: Minutes,
  waitWithOneFewer: Minutes,
});

const StaffingPlan = v.object({
  from: Day,
  to: Day,
  /** Null if the store lists none. */
  seats: v.nullable(v.number()),
  timedCuts: v.number(),
  /** Seven, from Monday. */
  weekdays: v.array(
    v.object({
      state: v.picklist(['ready', 'too_few_seats', 'too_little_history', 'closed']),
      days: v.number(),
      percent: v.nullable(v.number()),
      hours: v.array(PlannedHour),
    }),
  ),
});
export type StaffingPlan = v.InferOutput<typeof StaffingPlan>;

export const getStaffingPlan = endpoint({
  method: 'GET',
  path: '/operator/stores/:code/staffing-plan',
  summary: 'The fewest stylists for each weekday and hour that meet a target, from the last 8 weeks',
  access: 'store-operator',
  params: StoreParams,
  query: TargetQuery,
  reply: StaffingPlan,
});

export const exportStaffingPlan = endpoint({
  method: 'GET',
  path: '/operator/stores/:code/staffing-plan.csv',
  summary: 'The staffing plan, as CSV',
  access: 'store-operator',
  params: StoreParams,
  query: TargetQuery,
  produces: 'text/csv',
});
