import { Button, Text } from '@mantine/core';
import { setSpecialHours } from '@salon/contract/store-records';
import type { MyStore } from '@salon/contract/stores';
import { formatDayHours } from '@salon/domain/stores/hours-text';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { readClock } from '@salon/domain/time/zone-clock';
import { type ReactNode, useState } from 'react';
import { useNow } from '../../data/clock.ts';
import { useWrite } from '../../data/queries.ts';
import { storeLabel, useMyStores } from '../../data/stores.ts';
import { commonStrings } from '../../strings/common.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { specialHoursStrings } from '../../strings/stores-special-hours.ts';
import { Confirm } from '../../ui/Dialog.tsx';
import { NoStores } from '../../ui/NoStores.tsx';
import { Page, Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { Empty, Failed, Loading } from '../../ui/states.tsx';
import { LineWarning } from './LineWarning.tsx';
import { codesOnDates, SpecialHoursDialog } from './SpecialHoursDialog.tsx';
import { STORE_READS } from './store-reads.ts';

const NAMED_STORES = 3;

/** The stores that have the same hours on one date. */
interface SpecialDay {
  date: string;
  hours: string;
  stores: MyStore[];
}

function comingDays(stores: readonly MyStore[], nowMs: number): SpecialDay[] {
  const days = new Map<string, SpecialDay>();
  for (const store of stores) {
    for (const [date, periods] of Object.entries(store.hours.special)) {
      if (date < readClock(store.clock, nowMs).date) continue;
      const hours = formatDayHours(periods);
      if (!days.get(date + hours)?.stores.push(store))
        days.set(date + hours, { date, hours, stores: [store] });
    }
  }
  return [...days.values()].sort((a, b) => a.date.localeCompare(b.date));
}

export default function SpecialHoursPage(): ReactNode {
  const t = useStrings(specialHoursStrings);
  const common = useStrings(commonStrings);
  const title = useStrings(menuStrings).specialHours;
  const format = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const { stores, error } = useMyStores();
  const [adding, setAdding] = useState(false);
  const [removing, setRemoving] = useState<SpecialDay>();
  const remove = useWrite(setSpecialHours, { refresh: STORE_READS, onSuccess: () => setRemoving(undefined) });

  function namesOf({ stores: own }: SpecialDay): string {
    if (own.length > 1 && own.length === stores?.length) return common.allStores;
    const named = own.slice(0, NAMED_STORES).map(storeLabel).join(', ');
    return own.length > NAMED_STORES ? t.andMore(named, own.length - NAMED_STORES) : named;
  }
  const columns: Column<SpecialDay>[] = [
    { header: t.date, cell: ({ date }) => format.day(date) },
    {
      header: t.hours,
      cell: ({ hours }) => (hours === 'X' ? t.closed : <Text ff="monospace">{hours}</Text>),
    },
    { header: common.store, cell: namesOf },
    {
      header: t.remove,
      cell: (day) => (
        <Button
          variant="subtle"
          color="danger"
          size="xs"
          aria-label={t.removeOne(format.day(day.date))}
          onClick={() => setRemoving(day)}
        >
          {t.remove}
        </Button>
      ),
    },
  ];

  return (
    <Page
      title={title}
      description={t.description}
      actions={
        <Button disabled={!stores?.length} onClick={() => setAdding(true)}>
          {t.add}
        </Button>
      }
    >
      <Slip>
        {error && <Failed error={error} />}
        {!stores && !error && <Loading />}
        {stores?.length === 0 && <NoStores />}
        {stores && stores.length > 0 && (
          <PagedTable
            label={title}
            columns={columns}
            rows={comingDays(stores, nowMs)}
            rowKey={({ date, hours }) => date + hours}
            empty={<Empty title={t.none} hint={t.noneHint} />}
          />
        )}
      </Slip>
      {adding && stores && <SpecialHoursDialog stores={stores} onClose={() => setAdding(false)} />}
      {removing && (
        <Confirm
          title={t.removeOne(format.day(removing.date))}
          action={t.remove}
          danger
          busy={remove.isPending}
          onClose={() => setRemoving(undefined)}
          onConfirm={() =>
            remove.mutate({
              body: {
                storeCodes: removing.stores.map(({ code }) => code),
                dates: [removing.date],
                periods: null,
              },
            })
          }
        >
          {t.backToUsual(namesOf(removing))}
          <LineWarning codes={codesOnDates(removing.stores, [removing.date], nowMs)} />
        </Confirm>
      )}
    </Page>
  );
}
