import { LANGUAGES } from '@salon/domain/people/profile';
import { COUNTED, MINUTES, PERCENTS } from '@salon/domain/reports/figures';
import { daysBetween } from '@salon/domain/time/dates';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Day, StoreCode } from './fields.ts';

/** Five years. */
const MAX_REPORT_DAYS = 1_827;
export const MAX_DAY_ROWS = 250_000;
export const PROMISE_REPORT_DAYS = 30;

const FIGURES = {
  ...v.entriesFromList(COUNTED, v.number()),
  ...v.entriesFromList([...MINUTES, ...PERCENTS], v.nullable(v.number())),
};
const Figures = v.object(FIGURES);

/** Both dates are included. With no `store`, it is all of the caller's. */
const PERIOD = { from: Day, to: v.pipe(Day, v.maxValue('2999-12-31')), store: v.optional(StoreCode) };
export type Period = v.InferOutput<v.ObjectSchema<typeof PERIOD, undefined>>;

function inOrder<T extends Period>(): v.CheckAction<T, string> {
  return v.check(
    ({ from, to }) => from <= to && daysBetween(from, to) < MAX_REPORT_DAYS,
    '`to` must be on or after `from`, and within five years of it',
  );
}

const PeriodQuery = v.pipe(v.object(PERIOD), inOrder());

export const listReportDays = endpoint({
  method: 'GET',
  path: '/operator/reports/days',
  summary: 'The figures of each store on each day that had customers or answers, today included',
  access: 'operator',
  query: PeriodQuery,
  reply: v.object({ rows: v.array(v.object({ storeCode: StoreCode, date: Day, ...FIGURES })) }),
});

export const exportReportDays = endpoint({
  method: 'GET',
  path: '/operator/reports/days.csv',
  summary: 'The figures of each store on each day, as CSV',
  access: 'operator',
  query: PeriodQuery,
  produces: 'text/csv',
});

export const GROUPINGS = ['day', 'hour', 'store'] as const;
export type Grouping = (typeof GROUPINGS)[number];

const ReportQuery = v.pipe(v.object({ ...PERIOD, by: v.optional(v.picklist(GROUPINGS), 'day') }), inOrder());
export type ReportQuery = v.InferOutput<typeof ReportQuery>;

const COMPARED = { figures: Figures, before: Figures };

const Report = v.object({
  from: Day,
  to: Day,
  by: v.picklist(GROUPINGS),
  /** The period of the same length that ends the day before. */
  periodBefore: v.object({ from: Day, to: Day }),
  total: v.object(COMPARED),
  /** `key` is a date, an hour from "00" to "23", or a store's code, which comes with its `name`. */
  rows: v.array(v.object({ key: v.string(), name: v.optional(v.string()), ...COMPARED })),
});
export type Report = v.InferOutput<typeof Report>;
export type ReportRow = Report['rows'][number];

export const getReport = endpoint({
  method: 'GET',
  path: '/operator/reports',
  summary: 'The figures of a period by day, hour or store, beside those of the period before',
  access: 'operator',
  query: ReportQuery,
  reply: Report,
});

export const exportReport = endpoint({
  method: 'GET',
  path: '/operator/reports.csv',
  summary: 'The figures of a period by day, hour or store, as CSV',
  access: 'operator',
  query: ReportQuery,
  produces: 'text/csv',
});

export const getPromiseAccuracy = endpoint({
  method: 'GET',
  path: '/operator/promises',
  summary: 'How many turns came before, within and after the promised range in the last 30 days',
  access: 'operator',
  reply: v.object({
    stores: v.array(
      v.object({ code: StoreCode, name: v.string(), early: v.number(), kept: v.number(), late: v.number() }),
    ),
  }),
});

/** The language in which the caller gets last week's summary on Monday, or null if they do not. */
const WeeklyMail = v.object({ language: v.nullable(v.picklist(LANGUAGES)) });

export const getWeeklyMail = endpoint({
  method: 'GET',
  path: '/operator/reports/weekly-mail',
  summary: "Whether the caller gets last week's summary by mail",
  access: 'admin',
  reply: WeeklyMail,
});

export const setWeeklyMail = endpoint({
  method: 'PUT',
  path: '/operator/reports/weekly-mail',
  summary: "Starts or stops the caller's Monday mail",
  access: 'admin',
  body: WeeklyMail,
});
