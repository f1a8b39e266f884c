import { blankChart } from '@salon/domain/charts/chart';
import { RecordId } from '@salon/domain/charts/chart-fields';
import { repeatChart } from '@salon/domain/charts/chart-repeat';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import { serverNow } from '../../../data/clock';
import { useTable } from '../../../data/record-table';
import { currentLanguage } from '../../../strings/language';
import { family } from '../../family/family';
import { ChartGone } from '../ChartGone';
import { charts, type Draft, drafts } from '../chart-store';
import { ChartEditor } from './ChartEditor';

/** `id` is a chart's or `new`. A new chart may be `from` another, or for a `person`. */
type Params = { id: string; draft?: string; from?: string; person?: string };

function openDraft({ id, draft, from, person }: Params): Draft | undefined {
  const draftId = v.is(RecordId, draft) ? draft : uuid();
  const unfinished = drafts.find(draftId);
  if (unfinished) return unfinished;
  if (id !== 'new') {
    const chart = charts.find(id);
    return chart && { id: draftId, chart, basedOnMs: chart.updatedAtMs };
  }
  const last = charts.find(from ?? '');
  const language = charts.contents().records[0]?.stylistLanguage ?? currentLanguage();
  const chart = last
    ? repeatChart(last, uuid(), serverNow())
    : blankChart(uuid(), family.find(person ?? '')?.id ?? null, language, serverNow());
  return { id: draftId, chart, basedOnMs: null };
}

function Opened(params: Params): ReactNode {
  const [opened] = useState(() => openDraft(params));
  // With the draft in the address, a reloaded page comes back to it.
  useEffect(() => {
    if (opened && params.draft !== opened.id) router.setParams({ draft: opened.id });
  }, [opened, params.draft]);
  return opened ? <ChartEditor opened={opened} /> : <ChartGone />;
}

export function ChartEditorScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const loaded = [useTable(charts), useTable(drafts)].every((table) => table.loaded);
  return loaded && <Opened key={`${params.id} ${params.from}`} {...params} />;
}
