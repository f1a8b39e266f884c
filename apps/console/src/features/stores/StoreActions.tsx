import { Button, Group } from '@mantine/core';
import { editStore, type StoreRecord } from '@salon/contract/store-records';
import { type ReactNode, useState } from 'react';
import { refresh, useWrite } from '../../data/queries.ts';
import { useStrings } from '../../strings/language.ts';
import { storesStrings } from '../../strings/stores.ts';
import { Confirm } from '../../ui/Dialog.tsx';
import { notifyError } from '../../ui/notify.ts';
import { LineWarning } from './LineWarning.tsx';
import { STORE_READS } from './store-reads.ts';

export function StoreActions({ store, onEdit }: { store: StoreRecord; onEdit: () => void }): ReactNode {
  const t = useStrings(storesStrings);
  const [asking, setAsking] = useState(false);
  const { code, name, version, active } = store;
  const write = useWrite(editStore, {
    refresh: STORE_READS,
    onSuccess: () => setAsking(false),
    onError(error): void {
      notifyError(error);
      void refresh(...STORE_READS);
    },
  });
  const toggle = (): void => write.mutate({ params: { code }, body: { version, active: !active } });

  return (
    <Group gap="xs" wrap="nowrap">
      <Button variant="default" size="xs" aria-label={t.editOne(name)} onClick={onEdit}>
        {t.edit}
      </Button>
      <Button
        variant="subtle"
        color={active ? 'danger' : 'good'}
        size="xs"
        aria-label={active ? t.deactivateOne(name) : t.reactivateOne(name)}
        onClick={active ? () => setAsking(true) : toggle}
      >
        {active ? t.deactivate : t.reactivate}
      </Button>
      {asking && (
        <Confirm
          title={t.deactivateOne(name)}
          action={t.deactivate}
          danger
          busy={write.isPending}
          onConfirm={toggle}
          onClose={() => setAsking(false)}
        >
          {t.deactivateWarning}
          <LineWarning codes={[code]} />
        </Confirm>
      )}
    </Group>
  );
}
