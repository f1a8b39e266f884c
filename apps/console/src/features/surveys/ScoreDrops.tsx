import { Text } from '@mantine/core';
import { type DroppedStore, exportScoreDrops, listScoreDrops } from '@salon/contract/survey-reports';
import type { ReactNode } from 'react';
import { api } from '../../data/api.ts';
import { useRead } from '../../data/queries.ts';
import { commonStrings } from '../../strings/common.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { questionStrings, surveysStrings } from '../../strings/surveys.ts';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { Loaded } from '../../ui/states.tsx';
import { StoreLink } from './score-columns.tsx';

export function ScoreDrops(): ReactNode {
  const t = useStrings(surveysStrings);
  const common = useStrings(commonStrings);
  const names = useStrings(questionStrings);
  const format = useFormat();
  const query = useRead(listScoreDrops);
  const columns: Column<DroppedStore>[] = [
    { header: common.store, cell: (store) => <StoreLink {...store} /> },
    { header: t.since, cell: ({ since }) => format.shortDay(since) },
    { header: t.fellMost, cell: ({ question }) => names[question] },
    { header: t.before, numeric: true, cell: ({ before }) => format.number(before, 2) },
    { header: t.after, numeric: true, cell: ({ after }) => format.number(after, 2) },
    {
      header: t.change,
      numeric: true,
      cell: ({ before, after }) => (
        <Text span inherit c="danger" fw={700}>
          {format.number(after - before, 2)}
        </Text>
      ),
    },
  ];
  return (
    <Slip
      title={t.drops}
      description={t.dropsHint}
      actions={
        !!query.data?.stores.length && (
          <DownloadButton fileName="score-drops.csv" fetchFile={() => api(exportScoreDrops)} />
        )
      }
    >
      <Loaded query={query}>
        {({ stores }) => (
          <PagedTable
            label={t.drops}
            columns={columns}
            rows={stores}
            rowKey={({ storeCode }) => storeCode}
            empty={<Text>{t.noDrops}</Text>}
          />
        )}
      </Loaded>
    </Slip>
  );
}
