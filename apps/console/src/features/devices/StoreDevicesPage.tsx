import { Button, Text } from '@mantine/core';
import { listDevices, listEquipment, type PairedDevice, revokeDevice } from '@salon/contract/devices';
import { ArrowLeft, Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link, useParams } from 'react-router';
import { useRead, useWrite } from '../../data/queries.ts';
import { devicesStrings } from '../../strings/devices.ts';
import { useFormat } from '../../strings/format.ts';
import { deviceKindStrings } from '../../strings/in-store.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { Confirm } from '../../ui/Dialog.tsx';
import { Page, Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { PairDialog } from './PairDialog.tsx';

export default function StoreDevicesPage(): ReactNode {
  const t = useStrings(devicesStrings);
  const kindNames = useStrings(deviceKindStrings);
  const title = useStrings(menuStrings).devices;
  const format = useFormat();
  const { code = '' } = useParams();
  const query = useRead(listDevices, { params: { code } });
  const [pairing, setPairing] = useState(false);
  const [revoking, setRevoking] = useState<PairedDevice>();
  const revoke = useWrite(revokeDevice, {
    refresh: [listDevices, listEquipment],
    onSuccess: () => setRevoking(undefined),
  });

  const columns: Column<PairedDevice>[] = [
    { header: t.name, cell: ({ name }) => name },
    { header: t.kind, cell: ({ kind }) => kindNames[kind] },
    { header: t.pairedAt, cell: ({ pairedAt }) => format.fullDateTime(pairedAt) },
    { header: t.pairedBy, cell: ({ pairedBy }) => pairedBy },
    { header: t.seenAt, cell: ({ seenAt }) => (seenAt ? format.fullDateTime(seenAt) : t.never) },
    {
      header: t.actions,
      cell: (device) => (
        <Button
          variant="subtle"
          color="danger"
          size="xs"
          aria-label={t.revokeOne(device.name)}
          onClick={() => setRevoking(device)}
        >
          {t.revoke}
        </Button>
      ),
    },
  ];

  return (
    <Page
      title={`${title}: ${query.data?.storeName ?? code}`}
      description={query.data?.storeActive === false ? t.deactivatedIntro : t.storeIntro}
      actions={
        <>
          <Button variant="default" component={Link} to="/devices" leftSection={<ArrowLeft size={16} />}>
            {t.allStores}
          </Button>
          <Button
            leftSection={<Plus size={16} />}
            disabled={query.data?.storeActive === false}
            onClick={() => setPairing(true)}
          >
            {t.pairTitle}
          </Button>
        </>
      }
    >
      <Slip>
        <Loaded query={query}>
          {({ devices }) => (
            <PagedTable
              label={title}
              columns={columns}
              rows={devices}
              rowKey={({ id }) => id}
              empty={<Empty title={t.noDevices} hint={t.noDevicesHint} />}
            />
          )}
        </Loaded>
      </Slip>
      {pairing && <PairDialog storeCode={code} onClose={() => setPairing(false)} />}
      {revoking && (
        <Confirm
          title={t.revokeOne(revoking.name)}
          action={t.revoke}
          danger
          busy={revoke.isPending}
          onConfirm={() => revoke.mutate({ params: { code, id: revoking.id } })}
          onClose={() => setRevoking(undefined)}
        >
          <Text>{t.revokeWarning}</Text>
        </Confirm>
      )}
    </Page>
  );
}
