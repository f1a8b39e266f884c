import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTable } from '../../../data/record-table';
import { ChartGone } from '../ChartGone';
import { charts, drafts } from '../chart-store';
import { ChartEditor } from './ChartEditor';
import { type EditorParams, openDraft } from './open-draft';

function Opened(params: EditorParams): ReactNode {
  const [opened] = useState(() => openDraft(params));
  // With the draft in the address, a reloaded page comes back to it.
  useEffect(() => {
    if (opened && params.draft !== opened.id) router.setParams({ draft: opened.id });
  }, [opened, params.draft]);
  return opened ? <ChartEditor opened={opened} /> : <ChartGone />;
}

export function ChartEditorScreen(): ReactNode {
  const params = useLocalSearchParams<EditorParams>();
  const loaded = [useTable(charts), useTable(drafts)].every((table) => table.loaded);
  return loaded && <Opened key={`${params.id} ${params.from}`} {...params} />;
}
