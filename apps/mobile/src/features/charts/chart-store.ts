import { type Chart, ChartSchema } from '@salon/domain/charts/chart';
import { InstantMs, RecordId } from '@salon/domain/charts/chart-fields';
import * as v from 'valibot';
import { chartStore } from '../../data/chart-store';
import { deviceStore } from '../../data/device-store';
import { recordTable, useTable } from '../../data/record-table';

const DraftSchema = v.object({
  id: RecordId,
  chart: ChartSchema,
  /** The saved chart's `updatedAtMs` when editing began, or null for a chart that was never saved. */
  basedOnMs: v.nullable(InstantMs),
  /** The fields that were edited. A draft that does not say may have edited any. */
  edited: v.optional(v.array(v.keyof(ChartSchema))),
});

export type Draft = v.InferOutput<typeof DraftSchema>;

/** Drafts are written while a customer edits, which should not rewrite every chart. */
export const draftStore = deviceStore('chartDrafts');

const newestFirst = (a: Chart, b: Chart): number => b.createdAtMs - a.createdAtMs;

export const charts = recordTable(chartStore, 'charts', ChartSchema, newestFirst);
export const drafts = recordTable(draftStore, 'drafts', DraftSchema, (a, b) => newestFirst(a.chart, b.chart));

/** The newest chart of a family member or, for null, of the phone's owner. */
export function useLatestChart(personId: string | null): Chart | undefined {
  return useTable(charts).records.find((chart) => chart.personId === personId);
}
