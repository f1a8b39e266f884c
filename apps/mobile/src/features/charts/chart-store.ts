import { type Chart, ChartSchema } from '@salon/domain/charts/chart';
import { InstantMs, RecordId } from '@salon/domain/charts/chart-fields';
import { FamilyMemberSchema } from '@salon/domain/charts/family';
import * as v from 'valibot';
import { deviceStore } from '../../data/device-store';
import { recordTable } from './record-table';

const DraftSchema = v.object({
  id: RecordId,
  chart: ChartSchema,
  /** The saved chart's `updatedAtMs` when editing began, or null for a chart that was never saved. */
  basedOnMs: v.nullable(InstantMs),
});

export type Draft = v.InferOutput<typeof DraftSchema>;

/** Charts and family share a store, so that an import is one write. Signing out leaves it alone. */
export const chartStore = deviceStore('charts');

/** Drafts are written while a customer edits, which should not rewrite every chart. */
export const draftStore = deviceStore('chartDrafts');

const newestFirst = (a: Chart, b: Chart): number => b.createdAtMs - a.createdAtMs;

export const charts = recordTable(chartStore, 'charts', ChartSchema, newestFirst);
export const family = recordTable(chartStore, 'family', FamilyMemberSchema, (a, b) =>
  a.name.localeCompare(b.name),
);
export const drafts = recordTable(draftStore, 'drafts', DraftSchema, (a, b) => newestFirst(a.chart, b.chart));
