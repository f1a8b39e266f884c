import type { Chart } from '@salon/domain/charts/chart';
import { useEffect, useState } from 'react';
import { discardDraft, saveChart, saveDraft } from '../chart-changes';
import { type Draft, drafts } from '../chart-store';

const PAUSE_MS = 300;

export type ChangeChart = (change: (chart: Chart) => Partial<Chart>) => void;

interface DraftActions {
  change: ChangeChart;
  /** Writes the draft now, rather than at the next pause. */
  keep: () => Promise<void>;
  isChanged: () => boolean;
  save: () => Promise<void>;
  discard: () => Promise<void>;
}

function createActions(opened: Draft, show: (chart: Chart) => void): DraftActions {
  let draft = opened;
  let changed = drafts.find(opened.id) !== undefined;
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

  return {
    keep,
    isChanged: () => changed,
    change(change) {
      const patch = change(draft.chart);
      draft = { ...draft, chart: { ...draft.chart, ...patch } };
      changed = true;
      show(draft.chart);
      cancelPause();
      pause = setTimeout(keep, PAUSE_MS);
      // Only a stored draft knows which photo files are its own.
      if (patch.photos) void keep();
    },
    async save() {
      await keep();
      await saveChart({ ...draft, chart: { ...draft.chart, title: draft.chart.title.trim() } });
    },
    discard() {
      cancelPause();
      return discardDraft(draft.id);
    },
  };
}

/** The chart being edited, written to the device at each pause. The actions keep their identity. */
export function useDraft(opened: Draft): DraftActions & { chart: Chart } {
  const [chart, setChart] = useState(opened.chart);
  const [actions] = useState(() => createActions(opened, setChart));
  useEffect(() => () => void actions.keep(), [actions]);
  return { chart, ...actions };
}
