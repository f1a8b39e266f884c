import { Alert } from '@mantine/core';
import { useForm } from '@mantine/form';
import { isRefusal } from '@salon/contract/errors';
import { addStore, editStore, getStoreRecord, type StoreRecord } from '@salon/contract/store-records';
import { readCode } from '@salon/contract/typed-values';
import { TriangleAlert } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { api } from '../../data/api.ts';
import { useWrite } from '../../data/queries.ts';
import { causeStrings } from '../../strings/causes.ts';
import { commonStrings } from '../../strings/common.ts';
import { useStrings } from '../../strings/language.ts';
import { storesStrings } from '../../strings/stores.ts';
import { FormDialog } from '../../ui/Dialog.tsx';
import { Form } from '../../ui/Form.tsx';
import { FormButtons } from '../../ui/FormButtons.tsx';
import { notifyDone, notifyError } from '../../ui/notify.ts';
import { LineWarning } from './LineWarning.tsx';
import { PositionFields } from './PositionFields.tsx';
import { DetailFields, SpecialHoursFields, WeeklyHoursFields } from './StoreFormFields.tsx';
import {
  draftOf,
  fieldsOf,
  type Merged,
  mergeDrafts,
  problemsOf,
  type StoreDraft,
  timesOf,
} from './store-draft.ts';
import { STORE_READS } from './store-reads.ts';

interface StoreDialogProps {
  /** Without one, the dialog adds a store. */
  store?: StoreRecord;
  chainTimeZone: string;
  onClose: () => void;
}

function bringIntoView(notice: HTMLElement | null): void {
  notice?.scrollIntoView({ block: 'center' });
}

function ConflictNotice(): ReactNode {
  const t = useStrings(storesStrings);
  return (
    <Alert ref={bringIntoView} color="warn" icon={<TriangleAlert />} title={t.conflictTitle}>
      {t.conflictMerged}
    </Alert>
  );
}

export function StoreDialog({ store, chainTimeZone, onClose }: StoreDialogProps): ReactNode {
  const t = useStrings(storesStrings);
  const common = useStrings(commonStrings);
  const problems = { ...useStrings(causeStrings), dateInvalid: t.dateInvalid, dateRepeated: t.dateRepeated };
  const [base, setBase] = useState(store);
  const [clashes, setClashes] = useState<Merged['clashes']>();
  const form = useForm<StoreDraft>({
    initialValues: draftOf(store ?? { timeZone: chainTimeZone }),
    validate: (draft) =>
      Object.fromEntries(problemsOf(draft).map(([path, problem]) => [path, problems[problem]])),
  });

  async function takeInTheirChanges(from: StoreRecord): Promise<void> {
    const latest = await api(getStoreRecord, { params: { code: from.code } });
    const merged = mergeDrafts(draftOf(from), form.getValues(), draftOf(latest));
    form.setValues(merged.draft);
    setClashes(merged.clashes);
    setBase(latest);
  }

  const options = {
    refresh: STORE_READS,
    onSuccess(): void {
      notifyDone(common.saved);
      onClose();
    },
    onError(error: Error): void {
      if (!isRefusal(error, 'conflict')) notifyError(error);
      else if (base) takeInTheirChanges(base).catch(notifyError);
      else showError('code', t.codeTaken);
    },
  };
  const add = useWrite(addStore, options);
  const edit = useWrite(editStore, options);

  function showError(path: string, message: ReactNode): void {
    form.setFieldError(path, message);
    form.getInputNode(path)?.focus();
  }

  const submit = form.onSubmit(
    (draft) => {
      if (base)
        edit.mutate({ params: { code: base.code }, body: { version: base.version, ...fieldsOf(draft) } });
      else add.mutate({ body: { code: readCode(draft.code), ...fieldsOf(draft) } });
    },
    (errors) => form.getInputNode(Object.keys(errors)[0] ?? '')?.focus(),
  );
  const fields = { form, clashes: clashes ?? {} };

  return (
    <FormDialog
      title={store ? t.editOne(store.name) : t.add}
      size="xl"
      dirty={form.isDirty()}
      onClose={onClose}
    >
      {(leave) => (
        <Form onSubmit={submit}>
          {clashes && <ConflictNotice key={base?.version} />}
          <DetailFields {...fields} isNew={!store} />
          <PositionFields {...fields} />
          <WeeklyHoursFields {...fields} />
          <SpecialHoursFields {...fields} />
          {base && timesOf(form.values) !== timesOf(draftOf(base)) && <LineWarning codes={[base.code]} />}
          <FormButtons busy={add.isPending || edit.isPending} onCancel={leave} />
        </Form>
      )}
    </FormDialog>
  );
}
