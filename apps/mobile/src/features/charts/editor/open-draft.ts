import { blankChart } from '@salon/domain/charts/chart';
import { RecordId } from '@salon/domain/charts/chart-fields';
import { repeatChart } from '@salon/domain/charts/chart-repeat';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import { chain } from '../../../data/chain';
import { serverNow } from '../../../data/clock';
import { currentLanguage } from '../../../strings/language';
import { family } from '../../family/family';
import { charts, type Draft, drafts } from '../chart-store';

/** `id` is a chart's or `new`. A new chart may be `from` another, or for a `person`. */
export type EditorParams = { id: string; draft?: string; from?: string; person?: string };

/** `overtaken` says that the chart was saved again after the draft was left. */
export type OpenedDraft = Draft & { overtaken?: boolean };

/** A draft's edits, laid over its chart as that is stored now. */
function caughtUp(draft: Draft): OpenedDraft {
  const stored = charts.find(draft.chart.id);
  if (!stored || stored.updatedAtMs === draft.basedOnMs) return draft;
  const edits = draft.edited
    ? Object.fromEntries(draft.edited.map((field) => [field, draft.chart[field]]))
    : draft.chart;
  return { ...draft, chart: { ...stored, ...edits }, basedOnMs: stored.updatedAtMs, overtaken: true };
}

export function openDraft({ id, draft, from, person }: EditorParams): OpenedDraft | undefined {
  const draftId = v.is(RecordId, draft) ? draft : uuid();
  const unfinished = drafts.find(draftId);
  if (unfinished) return caughtUp(unfinished);
  // A new chart takes its draft's id, so that the same address still finds it once it is saved.
  const saved = charts.find(id === 'new' ? draftId : id);
  if (saved) return { id: draftId, chart: saved, basedOnMs: saved.updatedAtMs, edited: [] };
  if (id !== 'new') return undefined;
  const language = chain.get().languages[0] ?? currentLanguage();
  const last = charts.find(from ?? '');
  const chart = last
    ? repeatChart(last, draftId, serverNow())
    : blankChart(draftId, family.find(person ?? '')?.id ?? null, language, serverNow());
  return { id: draftId, chart, basedOnMs: null, edited: [] };
}
