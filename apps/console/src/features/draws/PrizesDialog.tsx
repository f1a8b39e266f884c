import { ActionIcon, Alert, Box, Button, Group, NumberInput, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  DETAILS_CHARACTERS,
  type DrawSummary,
  type DrawTerms,
  listDraws,
  MAX_PRIZE_KINDS,
  PRIZE_CHARACTERS,
  Prize,
  setDrawTerms,
} from '@salon/contract/draws';
import { isRefusal } from '@salon/contract/errors';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { refresh, useWrite } from '../../data/queries.ts';
import { commonStrings } from '../../strings/common.ts';
import { drawsStrings } from '../../strings/draws.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { FormDialog } from '../../ui/Dialog.tsx';
import { Form } from '../../ui/Form.tsx';
import { FormButtons } from '../../ui/FormButtons.tsx';
import { notifyDone, notifyError } from '../../ui/notify.ts';
import { TranslatedInput } from '../../ui/TranslatedInput.tsx';
import { textProblem } from '../../ui/text-rules.ts';

const BLANK_PRIZE = { name: '', count: 1 };

export function PrizesDialog({ draw, onClose }: { draw: DrawSummary; onClose: () => void }): ReactNode {
  const t = useStrings(drawsStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const form = useForm<DrawTerms>({
    initialValues: {
      details: draw.details,
      detailsTranslations: draw.detailsTranslations,
      prizes: draw.prizes.length > 0 ? draw.prizes : [BLANK_PRIZE],
    },
    validate: {
      details: (details, { detailsTranslations = {} }) =>
        textProblem(details, detailsTranslations, DETAILS_CHARACTERS, { optional: true }),
      prizes: {
        name: (name, { prizes }, path) =>
          textProblem(name, prizes[Number(path.split('.')[1])]?.nameTranslations ?? {}, PRIZE_CHARACTERS),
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
    onError: (error) => (isRefusal(error, 'conflict') ? void refresh(listDraws) : notifyError(error)),
  });

  return (
    <FormDialog
      title={t.editTitle(format.month(draw.month))}
      size="lg"
      dirty={form.isDirty()}
      onClose={onClose}
    >
      {(leave) => (
        <Form
          onSubmit={form.onSubmit((body) =>
            save.mutate({ params: { month: draw.month }, query: { ifDrawn: 'refuse' }, body }),
          )}
        >
          <TranslatedInput
            label={t.details}
            description={t.detailsHint}
            multiline
            autoFocus
            text={form.values.details}
            translations={form.values.detailsTranslations ?? {}}
            error={form.errors.details}
            onChange={(details, detailsTranslations) => form.setValues({ details, detailsTranslations })}
          />
          {form.values.prizes.map((prize, index) => (
            // biome-ignore lint/suspicious/noArrayIndexKey: the form names a prize's fields by its place
            <Group key={index} gap="xs" align="start">
              <Box flex="1 1 240px">
                <TranslatedInput
                  label={t.prizeName(index + 1)}
                  text={prize.name}
                  translations={prize.nameTranslations ?? {}}
                  error={form.errors[`prizes.${index}.name`]}
                  onChange={(name, translations) => {
                    form.setFieldValue(`prizes.${index}.name`, name);
                    form.setFieldValue(`prizes.${index}.nameTranslations`, translations);
                  }}
                />
              </Box>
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
          {form.values.prizes.length === 0 && <Text c="dimmed">{t.noDraw}</Text>}
          <Button
            variant="default"
            mr="auto"
            leftSection={<Plus size={16} />}
            disabled={form.values.prizes.length >= MAX_PRIZE_KINDS}
            onClick={() => form.insertListItem('prizes', { ...BLANK_PRIZE })}
          >
            {t.addPrize}
          </Button>
          {isRefusal(save.error, 'conflict') && <Alert color="danger">{t.drawnMeanwhile}</Alert>}
          <FormButtons busy={save.isPending} onCancel={leave} />
        </Form>
      )}
    </FormDialog>
  );
}
