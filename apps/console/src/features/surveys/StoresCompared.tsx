import {
  COMPARISON_PAGE_SIZE,
  type ComparedStore,
  type ComparisonOrder,
  type ComparisonQuery,
  compareStores,
  exportComparison,
} from '@salon/contract/survey-reports';
import { type ReactNode, useState } from 'react';
import { api } from '../../data/api.ts';
import { useRead } from '../../data/queries.ts';
import { commonStrings } from '../../strings/common.ts';
import { useStrings } from '../../strings/language.ts';
import { surveysStrings } from '../../strings/surveys.ts';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { NoStores } from '../../ui/NoStores.tsx';
import { Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { ScoreBars } from './ScoreBars.tsx';
import { StoreLink, useScoreColumns } from './score-columns.tsx';

export function StoresCompared(): ReactNode {
  const t = useStrings(surveysStrings);
  const common = useStrings(commonStrings);
  const [view, setView] = useState<ComparisonQuery>({
    search: '',
    order: 'overall',
    direction: 'descending',
  });
  const [page, setPage] = useState(1);
  const query = useRead(compareStores, { query: { ...view, page } }, { keepPrevious: true });

  function change(changes: Partial<ComparisonQuery>): void {
    setView((current) => ({ ...current, ...changes }));
    setPage(1);
  }
  function sortBy(order: ComparisonOrder): Column<ComparedStore>['sort'] {
    const direction = view.order === order ? view.direction : undefined;
    const ascending = direction ? direction === 'descending' : order === 'code';
    return { direction, onSort: () => change({ order, direction: ascending ? 'ascending' : 'descending' }) };
  }
  const columns: Column<ComparedStore>[] = [
    { header: common.store, cell: (store) => <StoreLink {...store} />, sort: sortBy('code') },
    ...useScoreColumns<ComparedStore>(({ scores }) => scores).map(({ key, ...column }) => ({
      ...column,
      sort: sortBy(key),
    })),
  ];

  return (
    <Slip
      title={t.compared}
      description={t.comparedHint}
      actions={
        <DownloadButton
          fileName="stores-compared.csv"
          fetchFile={() => api(exportComparison, { query: view })}
        />
      }
    >
      {query.data?.together && <ScoreBars scores={query.data.together} />}
      <SearchField hint={common.storeSearchHint} onSearch={(search) => change({ search })} />
      <Loaded query={query}>
        {({ stores, total }) => (
          <PagedTable
            label={t.compared}
            columns={columns}
            rows={stores}
            rowKey={({ storeCode }) => storeCode}
            empty={view.search ? <Empty title={common.noStoreFound} /> : <NoStores />}
            paging={{ page, pageSize: COMPARISON_PAGE_SIZE, total, onPage: setPage }}
          />
        )}
      </Loaded>
    </Slip>
  );
}
