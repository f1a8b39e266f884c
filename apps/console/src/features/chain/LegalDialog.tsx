import { Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  LEGAL_TEXT_CHARACTERS,
  type LegalText,
  listLegalTexts,
  publishLegalText,
} from '@salon/contract/legal';
import type { ReactNode } from 'react';
import { useWrite } from '../../data/queries.ts';
import { legalStrings } from '../../strings/chain.ts';
import { commonStrings } from '../../strings/common.ts';
import { useStrings } from '../../strings/language.ts';
import { FormDialog } from '../../ui/Dialog.tsx';
import { Form } from '../../ui/Form.tsx';
import { FormButtons } from '../../ui/FormButtons.tsx';
import { notifyDone } from '../../ui/notify.ts';
import { textProblem } from '../../ui/text-rules.ts';

interface LegalDialogProps {
  title: string;
  legal: LegalText;
  onClose: () => void;
}

export function LegalDialog({
  title,
  legal: { page, language, text },
  onClose,
}: LegalDialogProps): ReactNode {
  const t = useStrings(legalStrings);
  const common = useStrings(commonStrings);
  const form = useForm({
    initialValues: { text },
    validate: { text: (typed) => textProblem(typed, {}, LEGAL_TEXT_CHARACTERS) },
  });
  const publish = useWrite(publishLegalText, {
    refresh: [listLegalTexts],
    onSuccess: () => {
      notifyDone(common.saved);
      onClose();
    },
  });
  return (
    <FormDialog title={title} size="xl" dirty={form.isDirty()} onClose={onClose}>
      {(leave) => (
        <Form onSubmit={form.onSubmit((body) => publish.mutate({ params: { page, language }, body }))}>
          <Textarea
            label={t.text}
            description={t.textHint}
            lang={language}
            styles={{ input: { height: '50dvh' } }}
            {...form.getInputProps('text')}
          />
          <FormButtons action={t.publish} busy={publish.isPending} onCancel={leave} />
        </Form>
      )}
    </FormDialog>
  );
}
