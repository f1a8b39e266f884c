import { Group, Stack, Tabs, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import type { MyStore } from '@salon/contract/stores';
import { type LiveWait, listWaits } from '@salon/contract/waits';
import { type WaitDisplay, waitDisplay } from '@salon/domain/forecast/live-wait';
import { matching } from '@salon/domain/text/search';
import { DAY_MS, SECOND_MS } from '@salon/domain/time/duration';
import { type ReactNode, useState } from 'react';
import { useNow } from '../../data/clock.ts';
import { useRead } from '../../data/queries.ts';
import { storeLabel, useMyStores } from '../../data/stores.ts';
import { commonStrings } from '../../strings/common.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { liveWaitStrings } from '../../strings/live-wait.ts';
import { menuStrings } from '../../strings/menu.ts';
import { NoStores } from '../../ui/NoStores.tsx';
import { Page, Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Empty, Failed, Loaded, Loading } from '../../ui/states.tsx';
import { CloseNow } from './CloseNow.tsx';
import { CountButtons } from './CountButtons.tsx';

const REFRESH_MS = 15 * SECOND_MS;

interface Row {
  store: MyStore;
  display: WaitDisplay;
  hasCounter: boolean;
  /** The store is open, and customers see no fresh count. */
  isStale: boolean;
}

function rowsOf(stores: MyStore[], waits: LiveWait[], nowMs: number): Row[] {
  const byCode = new Map(waits.map((wait) => [wait.storeCode, wait]));
  return stores.map((store) => {
    const wait = byCode.get(store.code);
    const display = waitDisplay(store, wait, nowMs);
    const isStale = display.state === 'no_count' || (display.state === 'count' && !display.fresh);
    return { store, display, isStale, hasCounter: wait?.checkIn !== undefined };
  });
}

function StoreCell({
  row: { store, display, hasCounter, isStale },
  nowMs,
}: {
  row: Row;
  nowMs: number;
}): ReactNode {
  const t = useStrings(liveWaitStrings);
  const format = useFormat();
  const updatedAtMs = display.state === 'count' ? display.updatedAtMs : undefined;
  const formatAt = updatedAtMs && nowMs - updatedAtMs > DAY_MS / 2 ? format.fullDateTime : format.time;
  const staleNote = display.state === 'no_count' ? t.noCount : hasCounter ? t.counterSilent : t.outOfDate;
  return (
    <>
      <Text fw={700}>{store.name}</Text>
      <Text c="dimmed" size="xs" ff="monospace">
        {store.code}
        {updatedAtMs && ` · ${formatAt(updatedAtMs, store.timeZone)}`}
        {display.state === 'closed' && ` · ${t.closed}`}
      </Text>
      {isStale && (
        <Text c="warn" size="xs" fw={700}>
          {staleNote}
        </Text>
      )}
    </>
  );
}

function Counts({ stores, waits }: { stores: MyStore[]; waits: LiveWait[] }): ReactNode {
  const t = useStrings(liveWaitStrings);
  const common = useStrings(commonStrings);
  const nowMs = useNow(REFRESH_MS);
  const [search, setSearch] = useState('');
  // Those that were out of date when that tab was opened stay in it, so that no row moves under a finger.
  const [kept, setKept] = useState<Set<string>>();
  const narrow = useMediaQuery('(width < 48em)', false, { getInitialValueInEffect: false });
  if (stores.length === 0) return <NoStores />;

  const all = rowsOf(stores, waits, nowMs);
  const stale = all.filter(({ isStale }) => isStale);
  const tab = kept ? 'stale' : 'all';
  const rows = all.filter(
    ({ store, isStale }) => !kept || isStale || (stale.length > 0 && kept.has(store.code)),
  );
  const columns: [Column<Row>, Column<Row>, Column<Row>] = [
    { header: common.store, cell: (row) => <StoreCell row={row} nowMs={nowMs} /> },
    {
      header: t.waitingNow,
      numeric: true,
      cell: ({ display }) => (
        <Text fz={28} lh={1} fw={800} ff="monospace">
          {display.state === 'count' ? display.waiting : '–'}
        </Text>
      ),
    },
    {
      header: t.enter,
      cell: ({ store, display, hasCounter, isStale }) => (
        <Group justify="space-between" gap="xs">
          {hasCounter && !isStale ? (
            <Text c="dimmed">{t.byCounter}</Text>
          ) : (
            <CountButtons store={store} current={display.state === 'count' ? display.waiting : undefined} />
          )}
          {hasCounter && display.state !== 'closed' && <CloseNow store={store} />}
        </Group>
      ),
    },
  ];

  const [name, count, buttons] = columns;
  const stacked: Column<Row> = {
    header: common.store,
    cell: (row) => (
      <Stack gap="xs">
        <Group justify="space-between" wrap="nowrap">
          <div>{name.cell(row)}</div>
          {count.cell(row)}
        </Group>
        {buttons.cell(row)}
      </Stack>
    ),
  };

  return (
    <Tabs
      value={tab}
      onChange={(value) =>
        setKept(value === 'stale' ? new Set(stale.map(({ store }) => store.code)) : undefined)
      }
    >
      <Stack>
        <Group justify="space-between">
          <Tabs.List>
            <Tabs.Tab value="all">{t.all(all.length)}</Tabs.Tab>
            <Tabs.Tab value="stale">{t.stale(stale.length)}</Tabs.Tab>
          </Tabs.List>
          {stores.length > 1 && <SearchField hint={common.storeSearchHint} onSearch={setSearch} />}
        </Group>
        <Tabs.Panel value={tab}>
          <PagedTable
            key={`${tab} ${search}`}
            label={t.waitingNow}
            columns={narrow ? [stacked] : columns}
            rows={matching(rows, search, ({ store }) => storeLabel(store))}
            rowKey={({ store }) => store.code}
            empty={
              search ? (
                <Empty title={common.noStoreFound} />
              ) : (
                <Empty title={t.noneStale} hint={t.noneStaleHint} />
              )
            }
          />
        </Tabs.Panel>
      </Stack>
    </Tabs>
  );
}

export default function LiveWaitPage(): ReactNode {
  const t = useStrings(liveWaitStrings);
  const { stores, error } = useMyStores();
  const waits = useRead(listWaits, {}, { refetchInterval: REFRESH_MS });
  return (
    <Page title={useStrings(menuStrings).liveWait} description={t.intro}>
      <Slip>
        {!stores && (error ? <Failed error={error} /> : <Loading />)}
        {stores && <Loaded query={waits}>{(reply) => <Counts stores={stores} waits={reply.waits} />}</Loaded>}
      </Slip>
    </Page>
  );
}
