import { NativeSelect, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { isRefusal } from '@salon/contract/errors';
import { Email } from '@salon/contract/fields';
import {
  getOperatorMe,
  inviteOperator,
  listOperators,
  type Operator,
  ROLES,
  updateOperator,
} from '@salon/contract/operators';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useWrite } from '../../data/queries.ts';
import { commonStrings } from '../../strings/common.ts';
import { frameStrings } from '../../strings/frame.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { operatorsStrings } from '../../strings/operators.ts';
import { signInStrings } from '../../strings/sign-in.ts';
import { FormDialog } from '../../ui/Dialog.tsx';
import { Form } from '../../ui/Form.tsx';
import { FormButtons } from '../../ui/FormButtons.tsx';
import { notifyDone, notifyError, notifyWarning } from '../../ui/notify.ts';
import { StoresPicker } from '../../ui/StorePicker.tsx';

/** Invites an operator, or changes the one given. */
export function OperatorDialog({
  operator,
  onClose,
}: {
  operator?: Operator;
  onClose: () => void;
}): ReactNode {
  const t = useStrings(operatorsStrings);
  const common = useStrings(commonStrings);
  const signIn = useStrings(signInStrings);
  const roles = useStrings(frameStrings);
  const language = useLanguage();
  const form = useForm<Pick<Operator, 'email' | 'role' | 'storeCodes'>>({
    initialValues: operator ?? { email: '', role: 'staff', storeCodes: [] },
    validate: {
      email: (email) => (v.is(Email, email) ? null : signIn.badEmail),
      storeCodes: (codes, { role }) => (role === 'staff' && codes.length === 0 ? t.needsStore : null),
    },
  });
  const conflictAt =
    (field: string, message: string) =>
    (error: Error): void =>
      isRefusal(error, 'conflict') ? form.setFieldError(field, message) : notifyError(error);
  const invite = useWrite(inviteOperator, {
    refresh: [listOperators],
    onSuccess: ({ email, mailed }) => {
      if (mailed) notifyDone(t.invited(email));
      else notifyWarning(t.invitedWithoutMail(email));
      onClose();
    },
    onError: conflictAt('email', t.alreadyOperator),
  });
  const update = useWrite(updateOperator, {
    refresh: [listOperators, getOperatorMe],
    onSuccess: () => {
      notifyDone(common.saved);
      onClose();
    },
    onError: conflictAt('role', t.lastAdmin),
  });
  const submit = form.onSubmit(({ email, role, storeCodes }) => {
    const grant = { role, storeCodes: role === 'staff' ? storeCodes : [] };
    if (operator) update.mutate({ params: { id: operator.id }, body: grant });
    else invite.mutate({ body: { email, language, ...grant } });
  });

  return (
    <FormDialog
      title={operator ? t.editOne(operator.email) : t.inviteTitle}
      dirty={form.isDirty()}
      onClose={onClose}
    >
      {(leave) => (
        <Form onSubmit={submit}>
          {!operator && (
            <TextInput label={signIn.email} type="email" data-autofocus {...form.getInputProps('email')} />
          )}
          <NativeSelect
            label={t.role}
            data={ROLES.map((value) => ({ value, label: roles[value] }))}
            {...form.getInputProps('role')}
          />
          {form.values.role === 'staff' && (
            <StoresPicker
              label={t.stores}
              value={form.values.storeCodes}
              onChange={(codes) => form.setFieldValue('storeCodes', codes)}
              error={form.errors.storeCodes}
            />
          )}
          <FormButtons
            action={operator ? undefined : t.invite}
            busy={invite.isPending || update.isPending}
            onCancel={leave}
          />
        </Form>
      )}
    </FormDialog>
  );
}
