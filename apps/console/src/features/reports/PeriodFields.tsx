import { Button, Group, NativeSelect, TextInput } from '@mantine/core';
import type { Period } from '@salon/contract/reports';
import type { IsoDate } from '@salon/domain/time/calendar';
import type { ReactNode } from 'react';
import { commonStrings } from '../../strings/common.ts';
import { useStrings } from '../../strings/language.ts';
import { reportsStrings } from '../../strings/reports.ts';
import { StorePicker } from '../../ui/StorePicker.tsx';
import { datesOf, PRESETS } from './periods.ts';

interface PeriodFieldsProps {
  period: Period;
  today: IsoDate;
  error: string | undefined;
  onChange: (changes: Partial<Period>) => void;
}

export function PeriodFields({
  period: { from, to, store },
  today,
  error,
  onChange,
}: PeriodFieldsProps): ReactNode {
  const t = useStrings(reportsStrings);
  const common = useStrings(commonStrings);
  const preset = PRESETS.find((each) => datesOf(each, today).from === from && datesOf(each, today).to === to);
  return (
    <Group align="start">
      <NativeSelect
        label={t.period}
        value={preset ?? ''}
        data={[
          ...PRESETS.map((value) => ({ value, label: t[value] })),
          { value: '', label: t.otherDates, disabled: true },
        ]}
        onChange={({ currentTarget }) =>
          onChange(datesOf(PRESETS[currentTarget.selectedIndex] ?? 'last7', today))
        }
      />
      <TextInput
        type="date"
        label={t.from}
        value={from}
        onChange={(event) => onChange({ from: event.currentTarget.value })}
      />
      <TextInput
        type="date"
        label={t.to}
        value={to}
        error={error}
        maw={200}
        onChange={(event) => onChange({ to: event.currentTarget.value })}
      />
      <Group align="end" gap="xs" maw="100%">
        <StorePicker
          label={t.oneStore}
          key={Number(!store)}
          value={store ?? null}
          onChange={(code) => onChange({ store: code })}
        />
        {store && (
          <Button variant="default" onClick={() => onChange({ store: undefined })}>
            {common.allStores}
          </Button>
        )}
      </Group>
    </Group>
  );
}
