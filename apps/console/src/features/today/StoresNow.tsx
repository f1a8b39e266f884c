import { Group, SimpleGrid, Text } from '@mantine/core';
import type { StoreToday } from '@salon/contract/today';
import { isNoWait } from '@salon/domain/line/wait-estimate';
import { CONCERNS } from '@salon/domain/reports/concerns';
import { matching } from '@salon/domain/text/search';
import { type ReactNode, useState } from 'react';
import { storeLabel } from '../../data/stores.ts';
import { commonStrings } from '../../strings/common.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { todayStrings } from '../../strings/today.ts';
import { Figure } from '../../ui/Figure.tsx';
import { Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { StoreName } from '../../ui/StoreName.tsx';
import { Empty } from '../../ui/states.tsx';
import { ConcernBadge } from './Concerns.tsx';

function rank({ concerns: [first], open }: StoreToday): number {
  return first ? CONCERNS.indexOf(first) : CONCERNS.length + Number(!open);
}

export function StoresNow({ stores }: { stores: StoreToday[] }): ReactNode {
  const t = useStrings(todayStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const [search, setSearch] = useState('');
  const shown = (value: number | null | undefined): string =>
    typeof value === 'number' ? format.number(value) : '–';
  const total = (of: (store: StoreToday) => number | null | undefined): string =>
    shown(stores.reduce((sum, store) => sum + (of(store) ?? 0), 0));

  function minutes({ wait }: StoreToday): string {
    if (!wait?.minutes) return '–';
    return isNoWait(wait.minutes) ? t.noWait : t.minutes(wait.minutes.low, wait.minutes.high);
  }
  const columns: Column<StoreToday>[] = [
    {
      header: common.store,
      cell: ({ code, name }) => <StoreName code={code} name={name} to={`/reports?store=${code}`} />,
    },
    {
      header: t.status,
      cell: ({ concerns, open }) => (
        <Group gap={4} miw="max-content">
          {concerns.map((concern) => (
            <ConcernBadge key={concern} concern={concern} />
          ))}
          {concerns.length === 0 && <Text c={open ? 'good' : 'dimmed'}>{open ? t.open : t.closed}</Text>}
        </Group>
      ),
    },
    { header: t.waiting, numeric: true, cell: ({ wait }) => shown(wait?.waiting) },
    {
      header: t.wait,
      numeric: true,
      cell: (store) => <span style={{ whiteSpace: 'nowrap' }}>{minutes(store)}</span>,
    },
    { header: t.cuts, numeric: true, cell: ({ cuts }) => shown(cuts) },
    { header: t.chairs, numeric: true, cell: ({ chairs }) => shown(chairs) },
  ];

  return (
    <Slip>
      <SimpleGrid cols={{ base: 2, sm: 4 }}>
        <Figure label={t.storesOpen} value={`${total(({ open }) => Number(open))}/${shown(stores.length)}`} />
        <Figure label={t.waiting} value={total(({ wait }) => wait?.waiting)} />
        <Figure label={t.cuts} value={total(({ cuts }) => cuts)} />
        <Figure label={t.chairs} value={total(({ chairs }) => chairs)} />
      </SimpleGrid>
      {stores.length > 1 && <SearchField hint={common.storeSearchHint} onSearch={setSearch} />}
      <PagedTable
        key={search}
        label={useStrings(menuStrings).stores}
        columns={columns}
        rows={matching(stores, search, storeLabel).toSorted((a, b) => rank(a) - rank(b))}
        rowKey={({ code }) => code}
        empty={<Empty title={common.noStoreFound} />}
      />
    </Slip>
  );
}
