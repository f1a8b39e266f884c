import { ActionIcon, Button, Group, NumberInput, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  type DrawSummary,
  DrawTerms,
  listDraws,
  MAX_PRIZE_KINDS,
  Prize,
  setDrawTerms,
} from '@salon/contract/draws';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useWrite } from '../../data/queries.ts';
import { commonStrings } from '../../strings/common.ts';
import { drawsStrings } from '../../strings/draws.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { FormDialog } from '../../ui/Dialog.tsx';
import { Form } from '../../ui/Form.tsx';
import { notifyDone } from '../../ui/notify.ts';

const BLANK_PRIZE = { name: '', count: 1 };

export function PrizesDialog({ draw, onClose }: { draw: DrawSummary; onClose: () => void }): ReactNode {
  const t = useStrings(drawsStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const form = useForm<DrawTerms>({
    initialValues: { details: draw.details, prizes: draw.prizes.length > 0 ? draw.prizes : [BLANK_PRIZE] },
    validate: {
      details: (details) => (v.is(DrawTerms.entries.details, details) ? null : t.badDetails),
      prizes: {
        name: (name) => (v.is(Prize.entries.name, name) ? null : t.badName),
        count: (count) => (v.is(Prize.entries.count, count) ? null : t.badCount),
      },
    },
  });
  const save = useWrite(setDrawTerms, {
    refresh: [listDraws],
    onSuccess: () => {
      notifyDone(common.saved);
      onClose();
    },
  });

  return (
    <FormDialog
      title={t.editTitle(format.month(draw.month))}
      size="lg"
      dirty={form.isDirty()}
      onClose={onClose}
    >
      {(leave) => (
        <Form onSubmit={form.onSubmit((body) => save.mutate({ params: { month: draw.month }, body }))}>
          <Textarea
            label={t.details}
            description={t.detailsHint}
            rows={3}
            data-autofocus
            {...form.getInputProps('details')}
          />
          {form.values.prizes.map((_, index) => (
            // biome-ignore lint/suspicious/noArrayIndexKey: the form names a prize's fields by its place
            <Group key={index} gap="xs" align="start" wrap="nowrap">
              <TextInput
                flex={1}
                label={t.prizeName(index + 1)}
                {...form.getInputProps(`prizes.${index}.name`)}
              />
              <NumberInput
                w={160}
                label={t.prizeCount(index + 1)}
                allowDecimal={false}
                allowNegative={false}
                hideControls
                {...form.getInputProps(`prizes.${index}.count`)}
              />
              <ActionIcon
                variant="default"
                size="input-sm"
                mt={23}
                aria-label={t.removePrize(index + 1)}
                onClick={() => form.removeListItem('prizes', index)}
              >
                <Trash2 size={16} />
              </ActionIcon>
            </Group>
          ))}
          <Group gap="xs">
            <Button
              variant="default"
              mr="auto"
              leftSection={<Plus size={16} />}
              disabled={form.values.prizes.length >= MAX_PRIZE_KINDS}
              onClick={() => form.insertListItem('prizes', { ...BLANK_PRIZE })}
            >
              {t.addPrize}
            </Button>
            <Button variant="default" onClick={leave}>
              {common.cancel}
            </Button>
            <Button type="submit" loading={save.isPending}>
              {common.save}
            </Button>
          </Group>
        </Form>
      )}
    </FormDialog>
  );
}
