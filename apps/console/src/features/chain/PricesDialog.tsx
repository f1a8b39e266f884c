import { ActionIcon, Button, Checkbox, Group, NativeSelect, NumberInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  listPrices,
  MAX_AMOUNT,
  MAX_PRICES,
  PRICE_NAME_CHARACTERS,
  PRICE_NOTE_CHARACTERS,
  type PriceList,
  setChainPrices,
  setStorePrices,
} from '@salon/contract/prices';
import { WAYS_TO_PAY } from '@salon/domain/chain/prices';
import { wayToPayStrings } from '@salon/frontend/prices';
import { Plus, Trash2 } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';
import { useService, useWrite } from '../../data/queries.ts';
import { pricesStrings } from '../../strings/chain.ts';
import { commonStrings } from '../../strings/common.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { FormDialog } from '../../ui/Dialog.tsx';
import { Form } from '../../ui/Form.tsx';
import { FormButtons } from '../../ui/FormButtons.tsx';
import { notifyDone } from '../../ui/notify.ts';
import { TranslatedInput } from '../../ui/TranslatedInput.tsx';
import { textProblem } from '../../ui/text-rules.ts';

/** An amount is text while it is empty or half typed. */
type Item = Omit<PriceList['items'][number], 'amount'> & { amount: number | string };

const BLANK_ITEM: Item = { name: '', nameTranslations: {}, amount: '' };

export interface PricesToEdit {
  title: string;
  /** Null for the chain's list. */
  storeCode: string | null;
  prices: PriceList | null;
}

/** A typed comma is a decimal point only where the currency has decimals: ¥1,400, but €14,50. */
function decimalsOf(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency: currency || 'USD' });
  return format.resolvedOptions().maximumFractionDigits ?? 0;
}

function useCurrencies(): { value: string; label: string }[] {
  const language = useLanguage();
  return useMemo(() => {
    const names = new Intl.DisplayNames(language, { type: 'currency' });
    const known = Intl.supportedValuesOf('currency').map((value) => ({
      value,
      label: `${value} ${names.of(value)}`,
    }));
    return [{ value: '', label: '' }, ...known];
  }, [language]);
}

export function PricesDialog({
  title,
  storeCode,
  prices,
  onClose,
}: PricesToEdit & { onClose: () => void }): ReactNode {
  const t = useStrings(pricesStrings);
  const common = useStrings(commonStrings);
  const ways = useStrings(wayToPayStrings);
  const currencies = useCurrencies();
  const currency = useService()?.timeZone === 'Asia/Tokyo' ? 'JPY' : '';
  const form = useForm<Omit<PriceList, 'items'> & { items: Item[] }>({
    initialValues: prices ?? { currency, items: [BLANK_ITEM], waysToPay: [], note: '', noteTranslations: {} },
    validate: ({ currency, items, note, noteTranslations }) => ({
      currency: currency ? null : t.noCurrency,
      note: textProblem(note, noteTranslations, PRICE_NOTE_CHARACTERS, { optional: true }),
      ...Object.fromEntries(
        items.flatMap(({ name, nameTranslations, amount }, index) => [
          [`items.${index}.name`, textProblem(name, nameTranslations, PRICE_NAME_CHARACTERS)],
          [`items.${index}.amount`, amount !== '' && Number(amount) <= MAX_AMOUNT ? null : t.badAmount],
        ]),
      ),
    }),
  });
  const decimals = decimalsOf(form.values.currency);
  const options = {
    refresh: [listPrices],
    onSuccess(): void {
      notifyDone(common.saved);
      onClose();
    },
  };
  const saveChain = useWrite(setChainPrices, options);
  const saveStore = useWrite(setStorePrices, options);
  const submit = form.onSubmit((values) => {
    const body = { ...values, items: values.items.map((item) => ({ ...item, amount: Number(item.amount) })) };
    if (storeCode) saveStore.mutate({ params: { code: storeCode }, body });
    else saveChain.mutate({ body });
  });

  return (
    <FormDialog title={title} size="lg" dirty={form.isDirty()} onClose={onClose}>
      {(leave) => (
        <Form onSubmit={submit}>
          <NativeSelect label={t.currency} data={currencies} {...form.getInputProps('currency')} />
          {form.values.items.map((item, index) => (
            // biome-ignore lint/suspicious/noArrayIndexKey: the form names an item's fields by its place
            <Group key={index} gap="xs" align="start" wrap="nowrap">
              <TranslatedInput
                label={t.item(index + 1)}
                text={item.name}
                translations={item.nameTranslations}
                error={form.errors[`items.${index}.name`]}
                onChange={(name, nameTranslations) => {
                  form.setFieldValue(`items.${index}.name`, name);
                  form.setFieldValue(`items.${index}.nameTranslations`, nameTranslations);
                }}
              />
              <NumberInput
                w={96}
                flex="none"
                label={t.amount(index + 1)}
                allowNegative={false}
                allowDecimal={decimals > 0}
                decimalScale={decimals}
                hideControls
                {...form.getInputProps(`items.${index}.amount`)}
              />
              <ActionIcon
                variant="default"
                size="input-sm"
                mt={23}
                aria-label={t.removeItem(index + 1)}
                onClick={() => form.removeListItem('items', index)}
              >
                <Trash2 size={16} />
              </ActionIcon>
            </Group>
          ))}
          <Button
            variant="default"
            mr="auto"
            leftSection={<Plus size={16} />}
            disabled={form.values.items.length >= MAX_PRICES}
            onClick={() => form.insertListItem('items', { ...BLANK_ITEM })}
          >
            {t.addItem}
          </Button>
          <Checkbox.Group label={t.waysToPay} {...form.getInputProps('waysToPay')}>
            <Group mt="xs">
              {WAYS_TO_PAY.map((way) => (
                <Checkbox key={way} value={way} label={ways[way]} />
              ))}
            </Group>
          </Checkbox.Group>
          <TranslatedInput
            label={t.note}
            text={form.values.note}
            translations={form.values.noteTranslations}
            error={form.errors.note}
            onChange={(note, noteTranslations) => form.setValues({ note, noteTranslations })}
          />
          <FormButtons busy={saveChain.isPending || saveStore.isPending} onCancel={leave} />
        </Form>
      )}
    </FormDialog>
  );
}
