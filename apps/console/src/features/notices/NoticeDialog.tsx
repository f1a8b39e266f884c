import { NativeSelect, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  listNotices,
  NOTICE_CHARACTERS,
  type Notice,
  postNotice,
  updateNotice,
} from '@salon/contract/notices';
import { instantAt, wallClock } from '@salon/domain/time/calendar';
import { addDays, iso } from '@salon/domain/time/dates';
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
import { LAST_MINUTE, type LocalTime, MomentSelects } from './MomentSelects.tsx';

const USUAL_DAYS = 7;

function toLocal(atMs: number, timeZone: string): LocalTime {
  const { date, minuteOfDay } = wallClock(atMs, timeZone);
  return { date, minuteOfDay };
}

function fromLocal({ date, minuteOfDay }: LocalTime, timeZone: string): number {
  return instantAt(date, minuteOfDay, timeZone);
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
  const now = toLocal(serverNow(), timeZone);
  const form = useForm({
    initialValues: {
      text: notice?.text ?? '',
      textTranslations: notice?.textTranslations ?? {},
      where: notice?.storeCodes === null ? 'all' : 'some',
      storeCodes: notice?.storeCodes ?? (ownStores.length === 1 ? ownStores : []),
      starts: notice ? toLocal(Date.parse(notice.startsAt), timeZone) : now,
      ends: notice
        ? toLocal(Date.parse(notice.endsAt), timeZone)
        : { date: addDays(now.date, USUAL_DAYS), minuteOfDay: LAST_MINUTE },
    },
    validate: {
      text: (text, { textTranslations }) => textProblem(text, textTranslations, NOTICE_CHARACTERS),
      storeCodes: (codes, { where }) => (where === 'some' && codes.length === 0 ? t.noStore : null),
      ends: (ends, { starts }) =>
        fromLocal(ends, timeZone) > fromLocal(starts, timeZone) ? null : t.endsTooSoon,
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
      startsAt: iso(fromLocal(starts, timeZone)),
      endsAt: iso(fromLocal(ends, timeZone)),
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
          <MomentSelects
            labels={[t.starts, t.startTime]}
            today={now.date}
            value={form.values.starts}
            onChange={(starts) => form.setFieldValue('starts', starts)}
          />
          <MomentSelects
            labels={[t.ends, t.endTime]}
            today={now.date}
            value={form.values.ends}
            error={form.errors.ends}
            onChange={(ends) => form.setFieldValue('ends', ends)}
          />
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
