import { Alert, Checkbox, Text } from '@mantine/core';
import { isRefusal } from '@salon/contract/errors';
import { getOperatorMe, listOperators, type Operator, removeOperator } from '@salon/contract/operators';
import { type ReactNode, useState } from 'react';
import { useWrite } from '../../data/queries.ts';
import { useStrings } from '../../strings/language.ts';
import { operatorsStrings } from '../../strings/operators.ts';
import { Confirm } from '../../ui/Dialog.tsx';
import { notifyDone, notifyError } from '../../ui/notify.ts';

export function RemoveOperator({
  operator,
  onClose,
}: {
  operator: Operator;
  onClose: () => void;
}): ReactNode {
  const t = useStrings(operatorsStrings);
  const [revoke, setRevoke] = useState(true);
  const remove = useWrite(removeOperator, {
    refresh: [listOperators, getOperatorMe],
    onSuccess: () => {
      notifyDone(t.removed(operator.email));
      onClose();
    },
    onError: (error) => isRefusal(error, 'conflict') || notifyError(error),
  });
  return (
    <Confirm
      title={t.removeOne(operator.email)}
      action={t.remove}
      danger
      busy={remove.isPending}
      onConfirm={() =>
        remove.mutate({ params: { id: operator.id }, query: { devices: revoke ? 'revoke' : 'keep' } })
      }
      onClose={onClose}
    >
      <Text>{t.removeWarning}</Text>
      <Checkbox
        label={t.revokeDevices}
        description={t.revokeDevicesHint}
        checked={revoke}
        onChange={(event) => setRevoke(event.currentTarget.checked)}
      />
      {isRefusal(remove.error, 'conflict') && <Alert color="danger">{t.lastAdmin}</Alert>}
    </Confirm>
  );
}
