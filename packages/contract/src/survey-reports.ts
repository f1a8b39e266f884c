import { QUESTIONS } from '@salon/domain/visits/survey';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Day, QueryNumber, StoreParams, text } from './fields.ts';

const CSV = 'text/csv';
export const COMPARISON_PAGE_SIZE = 20;
const COMPARISON_ORDERS = ['code', 'answers', 'overall', ...QUESTIONS] as const;
export type ComparisonOrder = (typeof COMPARISON_ORDERS)[number];

const Scores = v.object({
  answers: v.number(),
  overall: v.number(),
  /** The mean of each question, in the order that they are asked. */
  means: v.array(v.number()),
});
export type Scores = v.InferOutput<typeof Scores>;

const store = { storeCode: v.string(), name: v.string() };

const ComparedStore = v.object({ ...store, scores: v.nullable(Scores) });
export type ComparedStore = v.InferOutput<typeof ComparedStore>;

const ComparisonQuery = v.object({
  search: v.optional(text(100), ''),
  order: v.optional(v.picklist(COMPARISON_ORDERS), 'overall'),
  direction: v.optional(v.picklist(['ascending', 'descending']), 'descending'),
});
export type ComparisonQuery = v.InferOutput<typeof ComparisonQuery>;

export const compareStores = endpoint({
  method: 'GET',
  path: '/operator/surveys/stores',
  summary: "The operator's stores, with their scores in the periods that ended in the last 4 finished weeks",
  access: 'operator',
  query: v.object({ ...ComparisonQuery.entries, page: v.optional(QueryNumber, 1) }),
  reply: v.object({
    total: v.number(),
    stores: v.array(ComparedStore),
    /** Of all the operator's stores together, whatever the search. */
    together: v.nullable(Scores),
  }),
});

export const exportComparison = endpoint({
  method: 'GET',
  path: '/operator/surveys/stores.csv',
  summary: 'Every row of the comparison of stores',
  access: 'operator',
  query: ComparisonQuery,
  produces: CSV,
});

const DroppedStore = v.object({
  ...store,
  since: Day,
  before: v.number(),
  after: v.number(),
  question: v.picklist(QUESTIONS),
});
export type DroppedStore = v.InferOutput<typeof DroppedStore>;

export const listScoreDrops = endpoint({
  method: 'GET',
  path: '/operator/surveys/drops',
  summary: "The operator's stores whose score has dropped by more than chance explains, surest first",
  access: 'operator',
  reply: v.object({ stores: v.array(DroppedStore) }),
});

export const exportScoreDrops = endpoint({
  method: 'GET',
  path: '/operator/surveys/drops.csv',
  summary: 'The stores whose score has dropped',
  access: 'operator',
  produces: CSV,
});

const ScoredPeriod = v.object({ firstDay: Day, lastDay: Day, ...Scores.entries });
export type ScoredPeriod = v.InferOutput<typeof ScoredPeriod>;

export const getSurveyTrend = endpoint({
  method: 'GET',
  path: '/operator/stores/:code/surveys',
  summary:
    "A store's last 52 finished periods, oldest first. Each is whole weeks in which 5 or more accounts answered",
  access: 'store-operator',
  params: StoreParams,
  reply: v.object({ name: v.string(), periods: v.array(ScoredPeriod) }),
});

export const exportSurveyTrend = endpoint({
  method: 'GET',
  path: '/operator/stores/:code/surveys.csv',
  summary: "A store's scores, period by period",
  access: 'store-operator',
  params: StoreParams,
  produces: CSV,
});

const PeriodParams = v.object({ ...StoreParams.entries, lastDay: Day });

export const listComments = endpoint({
  method: 'GET',
  path: '/operator/stores/:code/surveys/:lastDay/comments',
  summary: 'The comments of the finished period that ended on this day, shuffled',
  access: 'store-operator',
  params: PeriodParams,
  reply: v.object({ comments: v.array(v.string()) }),
});

export const exportComments = endpoint({
  method: 'GET',
  path: '/operator/stores/:code/surveys/:lastDay/comments.csv',
  summary: 'The comments of a finished period, shuffled',
  access: 'store-operator',
  params: PeriodParams,
  produces: CSV,
});

export const exportWaitHeatMap = endpoint({
  method: 'GET',
  path: '/operator/stores/:code/heat-map.csv',
  summary: 'The mean number waiting, with a row for each weekday and a column for each hour',
  access: 'store-operator',
  params: StoreParams,
  produces: CSV,
});
