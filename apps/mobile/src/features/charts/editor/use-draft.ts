import type { CardLanguage } from '@salon/domain/charts/card-languages';
import type { Chart } from '@salon/domain/charts/chart';
import { oneAtATime } from '@salon/toolkit/one-at-a-time';
import { useEffect, useState } from 'react';
import { useChain } from '../../../data/chain';
import { discardDraft, saveChart, saveDraft } from '../chart-changes';
import type { Draft } from '../chart-store';

const PAUSE_MS = 300;

const inTurn = oneAtATime();

export type ChangeChart = (change: (chart: Chart) => Partial<Chart>) => void;

interface DraftActions {
  change: ChangeChart;
  /** For a blank chart that was opened before the chain's language was known. It is no edit. */
  startIn: (language: CardLanguage) => void;
  /** Writes the draft now, rather than at the next pause. */
  keep: () => Promise<void>;
  /** Editing can go on afterwards. A saved chart with no edit is left as it is. */
  save: () => Promise<void>;
  discard: () => Promise<void>;
}

const isEdited = ({ edited }: Draft): boolean => edited?.length !== 0;

function createActions(opened: Draft, show: (draft: Draft) => void): DraftActions {
  let draft = opened;
  let pause: ReturnType<typeof setTimeout> | undefined;

  function cancelPause(): void {
    clearTimeout(pause);
    pause = undefined;
  }

  async function keep(): Promise<void> {
    if (pause === undefined) return;
    cancelPause();
    // The edit is still on the screen, and Save reports a device that cannot write.
    await saveDraft(draft).catch(console.warn);
  }

  async function save(): Promise<void> {
    if (draft.basedOnMs !== null && !isEdited(draft)) return;
    await keep();
    const saving = draft;
    const chart = await saveChart({
      ...saving,
      chart: { ...saving.chart, title: saving.chart.title.trim() },
    });
    const editedMeanwhile = draft !== saving;
    draft = editedMeanwhile
      ? { ...draft, chart: { ...draft.chart, id: chart.id }, basedOnMs: chart.updatedAtMs }
      : { id: draft.id, chart, basedOnMs: chart.updatedAtMs, edited: [] };
    show(draft);
    await (editedMeanwhile ? saveDraft(draft) : discardDraft(draft.id)).catch(console.warn);
  }

  return {
    keep,
    change(change) {
      const patch = change(draft.chart);
      const edited = draft.edited && [
        ...new Set([...draft.edited, ...(Object.keys(patch) as (keyof Chart)[])]),
      ];
      draft = { ...draft, chart: { ...draft.chart, ...patch }, edited };
      show(draft);
      cancelPause();
      pause = setTimeout(keep, PAUSE_MS);
      // Only a stored draft knows which photo files are its own.
      if (patch.photos) void keep();
    },
    startIn(stylistLanguage) {
      const isBlank = draft.basedOnMs === null && draft.chart.previousCutAtMs === null;
      if (!isBlank || (draft.edited?.includes('stylistLanguage') ?? true)) return;
      draft = { ...draft, chart: { ...draft.chart, stylistLanguage } };
      show(draft);
    },
    save: () => inTurn(opened.id, save),
    discard() {
      cancelPause();
      return discardDraft(draft.id);
    },
  };
}

/** The chart being edited, written to the device at each pause. The actions keep their identity. */
export function useDraft(
  opened: Draft,
): DraftActions & { chart: Chart; isSaved: boolean; isChanged: boolean } {
  const [draft, setDraft] = useState(opened);
  const [actions] = useState(() => createActions(opened, setDraft));
  const [chainLanguage] = useChain().languages;
  useEffect(() => chainLanguage && actions.startIn(chainLanguage), [actions, chainLanguage]);
  useEffect(() => () => void actions.keep(), [actions]);
  return { chart: draft.chart, isSaved: draft.basedOnMs !== null, isChanged: isEdited(draft), ...actions };
}
