import { Alert, Badge, Button, Group, NativeSelect, Text } from '@mantine/core';
import {
  exportStoresCsv,
  exportStoresXlsx,
  STORE_FILTERS,
  STORES_A_PAGE,
  type StoreFilter,
  type StoreRecord,
  searchStoreRecords,
} from '@salon/contract/store-records';
import { fullAddress } from '@salon/domain/stores/address';
import { MapPinOff, Plus, Upload } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { api } from '../../data/api.ts';
import { useRead, useService } from '../../data/queries.ts';
import { commonStrings } from '../../strings/common.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { storesStrings } from '../../strings/stores.ts';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { Page, Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { ImportDialog } from './ImportDialog.tsx';
import { PlaceStoresDialog } from './PlaceStoresDialog.tsx';
import { StoreActions } from './StoreActions.tsx';
import { StoreDialog } from './StoreDialog.tsx';

export default function StoresPage(): ReactNode {
  const t = useStrings(storesStrings);
  const common = useStrings(commonStrings);
  const title = useStrings(menuStrings).stores;
  const service = useService();
  const chainTimeZone = service?.timeZone;
  const [view, setView] = useState({ search: '', show: 'all' as StoreFilter, page: 1 });
  const [editing, setEditing] = useState<StoreRecord | 'new'>();
  const [importing, setImporting] = useState(false);
  const [placing, setPlacing] = useState(0);
  const unplaced = useRead(searchStoreRecords, { query: { show: 'unplaced' } }).data?.total ?? 0;
  const query = useRead(
    searchStoreRecords,
    { query: { ...view, page: String(view.page) } },
    { keepPrevious: true },
  );
  // A change can empty the last page.
  if (query.data?.stores.length === 0 && !query.isPlaceholderData && view.page > 1)
    setView({ ...view, page: 1 });

  const columns: Column<StoreRecord>[] = [
    { header: t.code, cell: ({ code }) => <Text ff="monospace">{code}</Text> },
    {
      header: common.store,
      cell: (store) => (
        <>
          <Group gap="xs">
            <Text fw={700}>{store.name}</Text>
            {!store.active && (
              <Badge color="ink" miw="max-content">
                {t.inactive}
              </Badge>
            )}
            {store.lat === null && (
              <Badge color="warn" miw="max-content">
                {t.unplaced}
              </Badge>
            )}
          </Group>
          <Text c="dimmed" size="xs">
            {fullAddress(store)}
          </Text>
        </>
      ),
    },
    { header: t.seats, numeric: true, cell: ({ seats }) => seats ?? '–' },
    {
      header: t.barcodeCheck,
      cell: ({ issuesTickets }) => (issuesTickets ? t.issuedOnly : <Text c="warn">{t.pattern_only}</Text>),
    },
    { header: t.actions, cell: (store) => <StoreActions store={store} onEdit={() => setEditing(store)} /> },
  ];
  const isNarrowed = view.search !== '' || view.show !== 'all';

  return (
    <Page
      title={title}
      actions={
        <>
          <DownloadButton fileName="stores.csv" fetchFile={() => api(exportStoresCsv)} />
          <DownloadButton
            fileName="stores.xlsx"
            label={t.exportExcel}
            fetchFile={() => api(exportStoresXlsx)}
          />
          <Button variant="default" leftSection={<Upload size={16} />} onClick={() => setImporting(true)}>
            {t.import}
          </Button>
          <Button leftSection={<Plus size={16} />} onClick={() => setEditing('new')}>
            {t.add}
          </Button>
        </>
      }
    >
      {unplaced > 0 && (
        <Alert color="warn" icon={<MapPinOff />} title={t.hidden(unplaced)}>
          <Text mb="xs">{t.hiddenHint}</Text>
          <Group gap="xs">
            {service?.stationSearch && (
              <Button onClick={() => setPlacing(unplaced)}>{t.lookUpPositions}</Button>
            )}
            <Button variant="default" onClick={() => setView({ ...view, show: 'unplaced', page: 1 })}>
              {t.listThem}
            </Button>
          </Group>
        </Alert>
      )}
      <Slip>
        <Group>
          <SearchField
            hint={t.searchHint}
            onSearch={(search) => setView((old) => ({ ...old, search, page: 1 }))}
          />
          <NativeSelect
            aria-label={t.show}
            data={STORE_FILTERS.map((value) => ({ value, label: t[value] }))}
            value={view.show}
            onChange={(event) =>
              setView({ ...view, show: event.currentTarget.value as StoreFilter, page: 1 })
            }
          />
        </Group>
        <Loaded query={query}>
          {({ stores, total }) => (
            <PagedTable
              label={title}
              columns={columns}
              rows={stores}
              rowKey={({ code }) => code}
              paging={{
                page: view.page,
                pageSize: STORES_A_PAGE,
                total,
                onPage: (page) => setView({ ...view, page }),
              }}
              empty={
                isNarrowed ? (
                  <Empty title={common.noStoreFound} />
                ) : (
                  <Empty title={t.noStores} hint={t.noStoresHint} />
                )
              }
            />
          )}
        </Loaded>
        {query.data?.stores.some(({ issuesTickets }) => !issuesTickets) && (
          <Text c="dimmed" size="xs">
            {t.patternOnlyNote}
          </Text>
        )}
      </Slip>
      {editing && chainTimeZone && (
        <StoreDialog
          store={editing === 'new' ? undefined : editing}
          chainTimeZone={chainTimeZone}
          onClose={() => setEditing(undefined)}
        />
      )}
      {placing > 0 && <PlaceStoresDialog total={placing} onClose={() => setPlacing(0)} />}
      {importing && <ImportDialog onClose={() => setImporting(false)} />}
    </Page>
  );
}
