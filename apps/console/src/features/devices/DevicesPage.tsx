import { Badge, Checkbox, Group } from '@mantine/core';
import { ISSUING_KINDS, listEquipment } from '@salon/contract/devices';
import type { Reply } from '@salon/contract/endpoint';
import { matching } from '@salon/domain/text/search';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../data/queries.ts';
import { storeLabel } from '../../data/stores.ts';
import { commonStrings } from '../../strings/common.ts';
import { devicesStrings } from '../../strings/devices.ts';
import { deviceKindStrings } from '../../strings/in-store.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { NoStores } from '../../ui/NoStores.tsx';
import { Page, Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { StoreName } from '../../ui/StoreName.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';

type Equipped = Reply<typeof listEquipment>['stores'][number];

function isPatternOnly({ kinds, active }: Equipped): boolean {
  return active && !ISSUING_KINDS.some((kind) => kinds.includes(kind));
}

export default function DevicesPage(): ReactNode {
  const t = useStrings(devicesStrings);
  const common = useStrings(commonStrings);
  const kindNames = useStrings(deviceKindStrings);
  const title = useStrings(menuStrings).devices;
  const query = useRead(listEquipment);
  const [search, setSearch] = useState('');
  const [patternOnly, setPatternOnly] = useState(false);

  const columns: Column<Equipped>[] = [
    {
      header: common.store,
      cell: ({ code, name }) => <StoreName code={code} name={name} to={code} />,
    },
    { header: t.paired, cell: ({ kinds }) => kinds.map((kind) => kindNames[kind]).join(' · ') || t.none },
    {
      header: t.barcodes,
      cell: (store) => {
        if (!store.active) return <Badge color="danger">{t.deactivated}</Badge>;
        return isPatternOnly(store) ? (
          <Badge color="warn">{t.patternOnly}</Badge>
        ) : (
          <Badge color="good">{t.issuedOnly}</Badge>
        );
      },
    },
  ];

  return (
    <Page title={title} description={t.intro}>
      <Slip>
        <Loaded query={query}>
          {({ stores }) => (
            <>
              <Group justify="space-between">
                <SearchField hint={common.storeSearchHint} onSearch={setSearch} />
                <Checkbox
                  label={t.onlyPatternOnly(stores.filter(isPatternOnly).length)}
                  checked={patternOnly}
                  onChange={(event) => setPatternOnly(event.currentTarget.checked)}
                />
              </Group>
              <PagedTable
                key={`${search} ${patternOnly}`}
                label={title}
                columns={columns}
                rows={matching(stores, search, storeLabel).filter(
                  (store) => !patternOnly || isPatternOnly(store),
                )}
                rowKey={({ code }) => code}
                empty={stores.length === 0 ? <NoStores /> : <Empty title={common.noStoreFound} />}
              />
            </>
          )}
        </Loaded>
      </Slip>
    </Page>
  );
}
