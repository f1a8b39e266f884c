import { Button, Group, Stack, Text } from '@mantine/core';
import type { Reply } from '@salon/contract/endpoint';
import { listPrices, type PriceList, removeStorePrices } from '@salon/contract/prices';
import { translated } from '@salon/domain/text/translations';
import { formatPrice, wayToPayStrings } from '@salon/frontend/prices';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '../../data/queries.ts';
import { storeLabel, useMyStores } from '../../data/stores.ts';
import { pricesStrings } from '../../strings/chain.ts';
import { commonStrings } from '../../strings/common.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { Confirm } from '../../ui/Dialog.tsx';
import { Page, Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { StoreName } from '../../ui/StoreName.tsx';
import { StorePicker } from '../../ui/StorePicker.tsx';
import { Loaded } from '../../ui/states.tsx';
import { PricesDialog, type PricesToEdit } from './PricesDialog.tsx';

type AllPrices = Reply<typeof listPrices>;
type OwnPrices = AllPrices['stores'][number];

function Prices({ prices }: { prices: PriceList }): ReactNode {
  const language = useLanguage();
  const ways = useStrings(wayToPayStrings);
  return (
    <Stack gap={4} miw={200} maw={420} style={{ overflowWrap: 'anywhere' }}>
      {prices.items.map(({ name, nameTranslations, amount }, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: two items may have one name
        <Group key={index} justify="space-between" wrap="nowrap">
          <Text>{translated(name, nameTranslations, language)}</Text>
          <Text ff="monospace" fw={700} flex="none">
            {formatPrice(amount, prices.currency, language)}
          </Text>
        </Group>
      ))}
      <Text c="dimmed">{prices.waysToPay.map((way) => ways[way]).join(' · ')}</Text>
      <Text c="dimmed">{translated(prices.note, prices.noteTranslations, language)}</Text>
    </Stack>
  );
}

function Lists({ chain, stores: own }: AllPrices): ReactNode {
  const t = useStrings(pricesStrings);
  const common = useStrings(commonStrings);
  const labels = useStrings(menuStrings);
  const { stores } = useMyStores();
  const [editing, setEditing] = useState<PricesToEdit>();
  const [removing, setRemoving] = useState<OwnPrices>();
  const remove = useWrite(removeStorePrices, {
    refresh: [listPrices],
    onSuccess: () => setRemoving(undefined),
  });

  function editStore(code: string): void {
    const known = own.find(({ storeCode }) => storeCode === code);
    const name = known?.storeName ?? stores?.find((store) => store.code === code)?.name ?? '';
    setEditing({ title: storeLabel({ code, name }), storeCode: code, prices: known?.prices ?? chain });
  }

  const columns: Column<OwnPrices>[] = [
    { header: common.store, cell: (row) => <StoreName code={row.storeCode} name={row.storeName} /> },
    { header: labels.prices, cell: ({ prices }) => <Prices prices={prices} /> },
    {
      header: t.actions,
      cell: (row) => (
        <Group gap="xs">
          <Button
            variant="default"
            aria-label={t.editStore(row.storeCode)}
            onClick={() => editStore(row.storeCode)}
          >
            {common.edit}
          </Button>
          <Button variant="default" onClick={() => setRemoving(row)}>
            {t.backToChain}
          </Button>
        </Group>
      ),
    },
  ];
  const editChain = (
    <Button onClick={() => setEditing({ title: t.chainPrices, storeCode: null, prices: chain })}>
      {chain ? common.edit : t.setPrices}
    </Button>
  );
  return (
    <>
      <Slip title={t.chainPrices} actions={editChain}>
        {chain ? <Prices prices={chain} /> : <Text c="dimmed">{t.none}</Text>}
      </Slip>
      <Slip title={t.ownPrices}>
        <StorePicker label={t.giveOwnPrices} value={null} onChange={editStore} />
        <PagedTable
          label={t.ownPrices}
          columns={columns}
          rows={own}
          rowKey={({ storeCode }) => storeCode}
          empty={<Text c="dimmed">{t.noOwnPrices}</Text>}
        />
      </Slip>
      {editing && <PricesDialog {...editing} onClose={() => setEditing(undefined)} />}
      {removing && (
        <Confirm
          title={t.backToChainTitle(removing.storeName)}
          action={t.backToChain}
          danger
          busy={remove.isPending}
          onConfirm={() => remove.mutate({ params: { code: removing.storeCode } })}
          onClose={() => setRemoving(undefined)}
        >
          {chain ? <Prices prices={chain} /> : t.none}
        </Confirm>
      )}
    </>
  );
}

export default function PricesPage(): ReactNode {
  const t = useStrings(pricesStrings);
  const query = useRead(listPrices);
  return (
    <Page title={useStrings(menuStrings).prices} description={t.intro}>
      <Loaded query={query}>{(prices) => <Lists {...prices} />}</Loaded>
    </Page>
  );
}
