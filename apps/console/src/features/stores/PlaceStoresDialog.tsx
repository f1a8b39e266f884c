import { Button, Checkbox, Group, Progress, Stack, Text } from '@mantine/core';
import { editStore, type StoreRecord, searchStoreRecords } from '@salon/contract/store-records';
import { fullAddress } from '@salon/domain/stores/address';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, Suspense, useEffect, useMemo, useRef, useState } from 'react';
import { api } from '../../data/api.ts';
import { refresh, useWrite } from '../../data/queries.ts';
import { commonStrings } from '../../strings/common.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { storesStrings } from '../../strings/stores.ts';
import { FormDialog } from '../../ui/Dialog.tsx';
import { notifyDone } from '../../ui/notify.ts';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { Failed, Loading } from '../../ui/states.tsx';
import { type Found, LazyStoreMap, lookUpAddress } from './positions.ts';
import { STORE_READS } from './store-reads.ts';

interface Proposal extends Found {
  store: StoreRecord;
  isTicked: boolean;
}

async function unplacedStores(page = 1): Promise<StoreRecord[]> {
  const { stores } = await api(searchStoreRecords, { query: { show: 'unplaced', page: String(page) } });
  return stores.length === 0 ? [] : [...stores, ...(await unplacedStores(page + 1))];
}

/** Looks up each store that has no position, one at a time. Nothing is saved until the operator has seen the map. */
export function PlaceStoresDialog({ total, onClose }: { total: number; onClose: () => void }): ReactNode {
  const t = useStrings(storesStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const [proposals, setProposals] = useState<Proposal[]>([]);
  const isWanted = useRef(true);
  useEffect(() => () => void Object.assign(isWanted, { current: false }), []);

  const search = useMutation({
    async mutationFn(): Promise<void> {
      isWanted.current = true;
      const done = new Set(proposals.map(({ store }) => store.code));
      for (const store of await unplacedStores()) {
        if (!isWanted.current) return;
        if (done.has(store.code)) continue;
        const found = await lookUpAddress(store, language);
        setProposals((old) => [...old, { store, ...found, isTicked: true }]);
      }
    },
  });
  const pins = useMemo(
    () =>
      proposals.flatMap(({ store: { code, version }, place, isTicked }) =>
        place && isTicked ? { code, version, lat: place.lat, lon: place.lon } : [],
      ),
    [proposals],
  );
  const edit = useWrite(editStore, { onError: () => {} });
  const save = useMutation({
    async mutationFn(): Promise<void> {
      isWanted.current = false;
      for (const { code, ...body } of pins) await edit.mutateAsync({ params: { code }, body });
    },
    onSettled: () => refresh(...STORE_READS),
    onSuccess(): void {
      notifyDone(common.saved);
      onClose();
    },
  });
  const change = (code: string, patch: (proposal: Proposal) => Partial<Proposal>): void =>
    setProposals((old) => old.map((each) => (each.store.code === code ? { ...each, ...patch(each) } : each)));

  const columns: Column<Proposal>[] = [
    {
      header: common.store,
      cell: ({ store, place, isTicked }) => (
        <Checkbox
          label={`${store.code} ${store.name}`}
          description={fullAddress(store)}
          disabled={!place}
          styles={{ label: { color: 'inherit' } }}
          checked={isTicked && Boolean(place)}
          onChange={() => change(store.code, () => ({ isTicked: !isTicked }))}
        />
      ),
    },
    {
      header: t.foundAt,
      cell: ({ place }) => (place ? `${place.name}, ${place.area}` : <Text c="warn">{t.notFound}</Text>),
    },
  ];
  return (
    <FormDialog title={t.lookUpPositions} size="xl" dirty={pins.length > 0} onClose={onClose}>
      {(leave) => (
        <Stack>
          <Text>{proposals.length === 0 ? t.lookUpHint(total) : t.checkPins}</Text>
          {!search.isIdle && (
            <Stack gap={4}>
              <Text role="status">{t.lookedUp(proposals.length, total)}</Text>
              <Progress
                color="ink"
                radius={0}
                value={(100 * proposals.length) / total}
                aria-label={t.lookUpPositions}
              />
            </Stack>
          )}
          {search.error && <Failed error={search.error} onRetry={search.mutate} />}
          {proposals.some(({ place }) => place) && (
            <Suspense fallback={<Loading />}>
              <LazyStoreMap
                pins={pins}
                onMove={({ code, ...to }) =>
                  change(code, ({ place }) => ({ place: place && { ...place, ...to } }))
                }
              />
            </Suspense>
          )}
          <PagedTable
            label={t.lookUpPositions}
            columns={columns}
            rows={proposals}
            rowKey={({ store }) => store.code}
            empty={null}
          />
          <Text c="dimmed" size="xs">
            {proposals[0]?.attribution}
          </Text>
          {save.error && <Failed error={save.error} />}
          <Group justify="end" gap="xs">
            <Button variant="default" onClick={leave}>
              {common.cancel}
            </Button>
            {search.isIdle ? (
              <Button onClick={() => search.mutate()}>{t.startLookUp}</Button>
            ) : (
              <Button disabled={pins.length === 0} loading={save.isPending} onClick={() => save.mutate()}>
                {t.savePositions(pins.length)}
              </Button>
            )}
          </Group>
        </Stack>
      )}
    </FormDialog>
  );
}
