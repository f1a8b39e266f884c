import { Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  listNotices,
  NOTICE_CHARACTERS,
  type Notice,
  postNotice,
  updateNotice,
} from '@salon/contract/notices';
import { instantAt, wallClock } from '@salon/domain/time/calendar';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS } from '@salon/domain/time/duration';
import type { ReactNode } from 'react';
import { serverNow } from '../../data/clock.ts';
import { useWrite } from '../../data/queries.ts';
import { useOperator } from '../../data/session.ts';
import { commonStrings } from '../../strings/common.ts';
import { useStrings } from '../../strings/language.ts';
import { noticesStrings } from '../../strings/notices.ts';
import { FormDialog } from '../../ui/Dialog.tsx';
import { Form } from '../../ui/Form.tsx';
import { FormButtons } from '../../ui/FormButtons.tsx';
import { notifyDone } from '../../ui/notify.ts';
import { StoresPicker } from '../../ui/StorePicker.tsx';
import { TranslatedInput } from '../../ui/TranslatedInput.tsx';
import { textProblem } from '../../ui/text-rules.ts';

const USUAL_LENGTH_MS = 7 * DAY_MS;
/** What a `datetime-local` field holds, in a year that the server takes. */
const LOCAL_TIME = /^2\d{3}-\d\d-\d\dT\d\d:\d\d$/;

function toLocal(atMs: number, timeZone: string): string {
  const { date, minuteOfDay } = wallClock(atMs, timeZone);
  return `${date}T${iso(minuteOfDay * 60_000).slice(11, 16)}`;
}

function fromLocal(local: string, timeZone: string): string {
  const minuteOfDay = Number(local.slice(11, 13)) * 60 + Number(local.slice(14, 16));
  return iso(instantAt(local.slice(0, 10), minuteOfDay, timeZone));
}

interface NoticeDialogProps {
  notice: Notice | null;
  timeZone: string;
  onClose: () => void;
}

export function NoticeDialog({ notice, timeZone, onClose }: NoticeDialogProps): ReactNode {
  const t = useStrings(noticesStrings);
  const common = useStrings(commonStrings);
  const { role, storeCodes: ownStores } = useOperator();
  const form = useForm({
    initialValues: {
      text: notice?.text ?? '',
      textTranslations: notice?.textTranslations ?? {},
      where: notice?.storeCodes === null ? 'all' : 'some',
      storeCodes: notice?.storeCodes ?? (ownStores.length === 1 ? ownStores : []),
      starts: toLocal(notice ? Date.parse(notice.startsAt) : serverNow(), timeZone),
      ends: toLocal(notice ? Date.parse(notice.endsAt) : serverNow() + USUAL_LENGTH_MS, timeZone),
    },
    validate: {
      text: (text, { textTranslations }) => textProblem(text, textTranslations, NOTICE_CHARACTERS),
      storeCodes: (codes, { where }) => (where === 'some' && codes.length === 0 ? t.noStore : null),
      starts: (starts) => (LOCAL_TIME.test(starts) ? null : t.badTime),
      ends: (ends, { starts }) =>
        LOCAL_TIME.test(ends) ? (ends > starts ? null : t.endsTooSoon) : t.badTime,
    },
  });
  const options = {
    refresh: [listNotices],
    onSuccess(): void {
      notifyDone(notice ? common.saved : t.posted);
      onClose();
    },
  };
  const post = useWrite(postNotice, options);
  const update = useWrite(updateNotice, options);
  const submit = form.onSubmit(({ where, storeCodes, starts, ends, ...texts }) => {
    const body = {
      ...texts,
      storeCodes: where === 'all' ? null : storeCodes,
      startsAt: fromLocal(starts, timeZone),
      endsAt: fromLocal(ends, timeZone),
    };
    if (notice) update.mutate({ params: { id: notice.id }, body });
    else post.mutate({ body });
  });

  return (
    <FormDialog
      title={notice ? t.editNotice : t.newNotice}
      size="lg"
      dirty={form.isDirty()}
      onClose={onClose}
    >
      {(leave) => (
        <Form onSubmit={submit}>
          <TranslatedInput
            label={t.text}
            multiline
            autoFocus
            text={form.values.text}
            translations={form.values.textTranslations}
            error={form.errors.text}
            onChange={(text, textTranslations) => form.setValues({ text, textTranslations })}
          />
          {role === 'admin' && (
            <NativeSelect
              label={t.where}
              data={[
                { value: 'some', label: t.someStores },
                { value: 'all', label: common.allStores },
              ]}
              {...form.getInputProps('where')}
            />
          )}
          {form.values.where === 'some' && (
            <StoresPicker
              label={t.stores}
              value={form.values.storeCodes}
              error={form.errors.storeCodes}
              onChange={(codes) => form.setFieldValue('storeCodes', codes)}
            />
          )}
          <Group gap="xs" align="start">
            <TextInput
              type="datetime-local"
              flex="1 1 14rem"
              label={t.starts}
              {...form.getInputProps('starts')}
            />
            <TextInput
              type="datetime-local"
              flex="1 1 14rem"
              label={t.ends}
              {...form.getInputProps('ends')}
            />
          </Group>
          <Text size="xs" c="dimmed">
            {t.inZone(timeZone)}
          </Text>
          <FormButtons
            action={notice ? undefined : t.post}
            busy={post.isPending || update.isPending}
            onCancel={leave}
          />
        </Form>
      )}
    </FormDialog>
  );
}
