import { Checkbox, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { MAX_DATES_AT_ONCE, setSpecialHours } from '@salon/contract/store-records';
import type { MyStore } from '@salon/contract/stores';
import { readDayHours } from '@salon/contract/typed-values';
import { causeOf } from '@salon/domain/text/unreadable';
import { addDays, daysBetween, isIsoDate } from '@salon/domain/time/dates';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { readClock } from '@salon/domain/time/zone-clock';
import type { ReactNode } from 'react';
import { useNow } from '../../data/clock.ts';
import { useWrite } from '../../data/queries.ts';
import { causeStrings } from '../../strings/causes.ts';
import { commonStrings } from '../../strings/common.ts';
import { useStrings } from '../../strings/language.ts';
import { specialHoursStrings } from '../../strings/stores-special-hours.ts';
import { FormDialog } from '../../ui/Dialog.tsx';
import { Form } from '../../ui/Form.tsx';
import { FormButtons } from '../../ui/FormButtons.tsx';
import { notifyDone } from '../../ui/notify.ts';
import { StoresPicker } from '../../ui/StorePicker.tsx';
import { LineWarning } from './LineWarning.tsx';
import { STORE_READS } from './store-reads.ts';

/** The stores for which one of these dates is today. */
export function codesOnDates(stores: readonly MyStore[], dates: readonly string[], nowMs: number): string[] {
  return stores.filter(({ clock }) => dates.includes(readClock(clock, nowMs).date)).map(({ code }) => code);
}

/** None unless both are dates, in order. */
function datesFrom(first: string, last: string): string[] {
  const count = isIsoDate(first) && isIsoDate(last) ? daysBetween(first, last) + 1 : 0;
  return count > MAX_DATES_AT_ONCE ? [] : Array.from({ length: count }, (_, day) => addDays(first, day));
}

export function SpecialHoursDialog({
  stores,
  onClose,
}: {
  stores: MyStore[];
  onClose: () => void;
}): ReactNode {
  const t = useStrings(specialHoursStrings);
  const common = useStrings(commonStrings);
  const causes = useStrings(causeStrings);
  const nowMs = useNow(MINUTE_MS);
  const only = stores.length === 1 ? stores.map(({ code }) => code) : [];
  const form = useForm({
    initialValues: { isAll: false, codes: only, first: '', last: '', isClosed: true, hours: '' },
    validate: {
      codes: (codes, { isAll }) => (isAll || codes.length > 0 ? null : t.chooseStores),
      first: (first) => (isIsoDate(first) ? null : t.chooseDate),
      last: (last, { first }) =>
        !last || datesFrom(first, last).length > 0 ? null : t.lastInvalid(MAX_DATES_AT_ONCE),
      hours(hours, { isClosed }): string | null {
        const cause = hours.trim() ? causeOf(() => readDayHours(hours)) : 'hours_invalid';
        return isClosed || !cause ? null : causes[cause];
      },
    },
  });
  const write = useWrite(setSpecialHours, {
    refresh: STORE_READS,
    onSuccess(): void {
      notifyDone(common.saved);
      onClose();
    },
  });
  const { isAll, codes, first, last, isClosed, hours } = form.values;
  const dates = datesFrom(first, last || first);
  const submit = form.onSubmit(() =>
    write.mutate({
      body: { storeCodes: isAll ? null : codes, dates, periods: isClosed ? [] : readDayHours(hours) },
    }),
  );

  return (
    <FormDialog title={t.add} dirty={form.isDirty()} onClose={onClose}>
      {(leave) => (
        <Form onSubmit={submit}>
          {stores.length > 1 && (
            <Checkbox label={common.allStores} {...form.getInputProps('isAll', { type: 'checkbox' })} />
          )}
          {!isAll && (
            <StoresPicker
              value={codes}
              error={form.errors.codes}
              onChange={(chosen) => form.setFieldValue('codes', chosen)}
            />
          )}
          <SimpleGrid cols={{ base: 1, xs: 2 }}>
            <TextInput type="date" label={t.date} {...form.getInputProps('first')} />
            <TextInput type="date" label={t.last} {...form.getInputProps('last')} />
          </SimpleGrid>
          <Checkbox label={t.closedAllDay} {...form.getInputProps('isClosed', { type: 'checkbox' })} />
          {!isClosed && (
            <TextInput label={t.hours} placeholder="10:00-17:00" {...form.getInputProps('hours')} />
          )}
          <Text c="dimmed" size="xs">
            {t.bookingsTold}
          </Text>
          <LineWarning
            codes={codesOnDates(
              stores.filter(({ code }) => isAll || codes.includes(code)),
              dates,
              nowMs,
            )}
          />
          <FormButtons busy={write.isPending} onCancel={leave} />
        </Form>
      )}
    </FormDialog>
  );
}
