import { Group, Progress, Text } from '@mantine/core';
import { getPromiseAccuracy, PROMISE_REPORT_DAYS } from '@salon/contract/devices';
import type { Reply } from '@salon/contract/endpoint';
import { PROMISE_OUTCOMES, type PromiseOutcome } from '@salon/domain/line/wait-estimate';
import { matching } from '@salon/domain/text/search';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../data/queries.ts';
import { storeLabel } from '../../data/stores.ts';
import { commonStrings } from '../../strings/common.ts';
import { promisesStrings } from '../../strings/devices.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { Page, Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { StoreName } from '../../ui/StoreName.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';

type Tally = Reply<typeof getPromiseAccuracy>['stores'][number];

const COLORS: Record<PromiseOutcome, string> = { early: 'ink', kept: 'good', late: 'danger' };

const turnsOf = ({ early, kept, late }: Tally): number => early + kept + late;
const percent = (store: Tally, outcome: PromiseOutcome): number => (100 * store[outcome]) / turnsOf(store);

function Accuracy({ stores }: { stores: Tally[] }): ReactNode {
  const t = useStrings(promisesStrings);
  const common = useStrings(commonStrings);
  const title = useStrings(menuStrings).promises;
  const format = useFormat();
  const [search, setSearch] = useState('');
  const [worst, setWorst] = useState<PromiseOutcome>('kept');
  const turns = stores.reduce((sum, store) => sum + turnsOf(store), 0);
  const kept = stores.reduce((sum, store) => sum + store.kept, 0);
  const sign = worst === 'kept' ? 1 : -1;

  const columns: Column<Tally>[] = [
    { header: common.store, cell: ({ code, name }) => <StoreName code={code} name={name} /> },
    { header: t.turns, numeric: true, cell: (store) => format.number(turnsOf(store)) },
    ...PROMISE_OUTCOMES.map(
      (outcome): Column<Tally> => ({
        header: t[outcome],
        numeric: true,
        cell: (store) => `${format.number(percent(store, outcome))}%`,
        sort: {
          direction: outcome !== worst ? undefined : sign > 0 ? 'ascending' : 'descending',
          onSort: () => setWorst(outcome),
        },
      }),
    ),
    {
      header: PROMISE_OUTCOMES.map((outcome) => t[outcome]).join(' / '),
      cell: (store) => (
        <Progress.Root size="lg" radius={0} aria-hidden>
          {PROMISE_OUTCOMES.map((outcome) => (
            <Progress.Section key={outcome} value={percent(store, outcome)} color={COLORS[outcome]} />
          ))}
        </Progress.Root>
      ),
    },
  ];

  return (
    <>
      <Group justify="space-between">
        <Group align="baseline" gap="xs">
          <Text ff="monospace" fz={40} fw={700}>
            {format.number((100 * kept) / turns)}%
          </Text>
          <Text c="dimmed">{t.overall(turns)}</Text>
        </Group>
        <SearchField hint={common.storeSearchHint} onSearch={setSearch} />
      </Group>
      <PagedTable
        key={`${search} ${worst}`}
        label={title}
        columns={columns}
        rows={matching(stores, search, storeLabel).toSorted(
          (a, b) => sign * (percent(a, worst) - percent(b, worst)),
        )}
        rowKey={({ code }) => code}
        empty={<Empty title={common.noStoreFound} />}
      />
    </>
  );
}

export default function PromisesPage(): ReactNode {
  const t = useStrings(promisesStrings);
  const query = useRead(getPromiseAccuracy);
  return (
    <Page title={useStrings(menuStrings).promises} description={t.intro(PROMISE_REPORT_DAYS)}>
      <Slip>
        <Loaded query={query}>
          {({ stores }) =>
            stores.length > 0 ? <Accuracy stores={stores} /> : <Empty title={t.none} hint={t.noneHint} />
          }
        </Loaded>
      </Slip>
    </Page>
  );
}
