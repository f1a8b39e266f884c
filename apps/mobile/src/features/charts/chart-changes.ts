import { type Chart, type CutResult, photoFiles } from '@salon/domain/charts/chart';
import { v4 as uuid } from 'uuid';
import { chartStore } from '../../data/chart-store';
import { serverNow } from '../../data/clock';
import type { DeviceStore } from '../../data/device-store';
import { charts, type Draft, draftStore, drafts } from './chart-store';
import { requestLastingCharts } from './erasure-risk';
import { releasePhotos } from './photos/release-photos';
import { showChartsOf } from './shown-person';

/** `edit` returns the chart that it replaced or removed, whose photos may then be unused. */
async function changeAndRelease(
  kept: DeviceStore,
  edit: (store: DeviceStore['store']) => Chart | undefined,
): Promise<void> {
  let replaced: Chart | undefined;
  await kept.change((store) => {
    replaced = edit(store);
  });
  if (replaced) await releasePhotos(photoFiles(replaced));
}

export function saveDraft(draft: Draft): Promise<void> {
  return changeAndRelease(draftStore, (store) => {
    const before = drafts.find(draft.id);
    drafts.put(store, draft);
    return String(before && photoFiles(before.chart)) === String(photoFiles(draft.chart))
      ? undefined
      : before?.chart;
  });
}

export function discardDraft(id: string): Promise<void> {
  return changeAndRelease(draftStore, (store) => {
    const before = drafts.find(id);
    drafts.remove(store, id);
    return before?.chart;
  });
}

/** Gives the chart as it is stored. If another tab has edited it meanwhile, both versions are kept. */
export async function saveChart({ chart, basedOnMs }: Draft): Promise<Chart> {
  let saved = chart;
  await changeAndRelease(chartStore, (store) => {
    const stored = charts.find(chart.id);
    // An import keeps the later version, so an edit must count as later even if the clock went back.
    const updatedAtMs = Math.max(serverNow(), (stored?.updatedAtMs ?? 0) + 1);
    saved =
      stored && stored.updatedAtMs !== basedOnMs
        ? { ...chart, id: uuid(), updatedAtMs }
        : { ...chart, result: stored?.result ?? chart.result, updatedAtMs };
    charts.put(store, saved);
    return stored;
  });
  showChartsOf(chart.personId);
  requestLastingCharts().catch(console.warn);
  return saved;
}

export function saveResult(
  chartId: string,
  change: (chart: Chart) => Omit<CutResult, 'updatedAtMs'>,
): Promise<void> {
  return changeAndRelease(chartStore, (store) => {
    const stored = charts.find(chartId);
    if (stored) charts.put(store, { ...stored, result: { ...change(stored), updatedAtMs: serverNow() } });
    return stored;
  });
}

export async function deleteChart(id: string): Promise<void> {
  await changeAndRelease(chartStore, (store) => {
    const stored = charts.find(id);
    charts.remove(store, id);
    return stored;
  });
  for (const draft of drafts.contents().records) {
    if (draft.chart.id === id) await discardDraft(draft.id).catch(console.warn);
  }
}
