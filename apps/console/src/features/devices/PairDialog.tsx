import { Button, Group, NativeSelect, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  DEVICE_KINDS,
  listDevices,
  listEquipment,
  MAX_DEVICE_NAME,
  pairDevice,
} from '@salon/contract/devices';
import type { DeviceKind, Reply } from '@salon/contract/endpoint';
import type { ReactNode } from 'react';
import { publicOrigin } from '../../data/public-origin.ts';
import { useService, useWrite } from '../../data/queries.ts';
import { commonStrings } from '../../strings/common.ts';
import { devicesStrings } from '../../strings/devices.ts';
import { deviceKindStrings, inStoreStrings } from '../../strings/in-store.ts';
import { useStrings } from '../../strings/language.ts';
import { CodeImage } from '../../ui/CodeImage.tsx';
import { FormDialog } from '../../ui/Dialog.tsx';
import { Form } from '../../ui/Form.tsx';

function NewKey({ paired, onClose }: { paired: Reply<typeof pairDevice>; onClose: () => void }): ReactNode {
  const t = useStrings(devicesStrings);
  const { pathname, hash } = new URL(paired.url);
  const url = publicOrigin(useService()) + pathname + hash;
  return (
    <Stack>
      <Text>{t.scan}</Text>
      <CodeImage format="qr" text={url} label={t.qr} width={220} />
      <TextInput
        label={useStrings(inStoreStrings).deviceKey}
        value={paired.deviceKey}
        readOnly
        onFocus={(event) => event.currentTarget.select()}
      />
      <Group justify="end" gap="xs">
        <Button variant="default" component="a" href={pathname + hash} target="_blank">
          {t.openHere}
        </Button>
        <Button onClick={onClose}>{t.done}</Button>
      </Group>
    </Stack>
  );
}

export function PairDialog({ storeCode, onClose }: { storeCode: string; onClose: () => void }): ReactNode {
  const t = useStrings(devicesStrings);
  const common = useStrings(commonStrings);
  const kindNames = useStrings(deviceKindStrings);
  const form = useForm<{ name: string; kind: DeviceKind }>({
    initialValues: { name: '', kind: 'counter' },
    validate: { name: (name) => (name.trim() ? null : t.needsName) },
  });
  const pair = useWrite(pairDevice, { refresh: [listDevices, listEquipment] });

  return (
    <FormDialog title={t.pairTitle} dirty={!pair.data && form.isDirty('name')} onClose={onClose}>
      {(leave) =>
        pair.data ? (
          <NewKey paired={pair.data} onClose={onClose} />
        ) : (
          <Form onSubmit={form.onSubmit((body) => pair.mutate({ params: { code: storeCode }, body }))}>
            <TextInput
              label={t.name}
              description={t.nameHint}
              maxLength={MAX_DEVICE_NAME}
              data-autofocus
              {...form.getInputProps('name')}
            />
            <NativeSelect
              label={t.kind}
              description={t[`${form.values.kind}Job`]}
              data={DEVICE_KINDS.map((value) => ({ value, label: kindNames[value] }))}
              {...form.getInputProps('kind')}
            />
            <Group justify="end" gap="xs">
              <Button variant="default" onClick={leave}>
                {common.cancel}
              </Button>
              <Button type="submit" loading={pair.isPending}>
                {t.pair}
              </Button>
            </Group>
          </Form>
        )
      }
    </FormDialog>
  );
}
