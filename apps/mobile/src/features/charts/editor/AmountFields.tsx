import { say } from '@salon/domain/charts/card-phrases';
import { sayAmount } from '@salon/domain/charts/card-wording';
import { GUARD_NUMBER_BY_MM, LEAVE_MM, TAKE_OFF_MM } from '@salon/domain/charts/cut-amounts';
import { type Amount, type CutRequest, ZONES } from '@salon/domain/charts/cut-request';
import { memo, type ReactNode } from 'react';
import { editorStrings } from '../../../strings/chart-editor';
import { useLanguage, useStrings } from '../../../strings/language';
import { Select } from '../../../ui/Select';
import { Disclosure } from './Disclosure';
import type { ChangeChart } from './use-draft';

const AMOUNTS: Amount[] = [
  { kind: 'keep' },
  ...TAKE_OFF_MM.map((mm) => ({ kind: 'take', mm }) as const),
  ...LEAVE_MM.map((mm) => ({ kind: 'leave', mm }) as const),
];

const keyOf = (amount: Amount): string => (amount.kind === 'keep' ? 'keep' : `${amount.kind}-${amount.mm}`);

export const AmountFields = memo(function AmountFields({
  amounts,
  change,
}: {
  amounts: CutRequest['amounts'];
  change: ChangeChart;
}): ReactNode {
  const t = useStrings(editorStrings);
  const language = useLanguage();
  return (
    <Disclosure title={t.amounts} count={ZONES.filter((zone) => amounts[zone]).length}>
      {ZONES.map((zone) => {
        const options = AMOUNTS.map((amount) => {
          const words = sayAmount(amount, zone, language);
          const number = amount.kind === 'leave' && GUARD_NUMBER_BY_MM[amount.mm];
          return { value: keyOf(amount), label: number ? t.guard(words, number) : words };
        });
        return (
          <Select<string | null>
            key={zone}
            label={t.amountOf(say(zone, language))}
            value={amounts[zone] ? keyOf(amounts[zone]) : null}
            options={[{ value: null, label: t.asSlider }, ...options]}
            onChange={(key) =>
              change((chart) => ({
                amounts: { ...chart.amounts, [zone]: AMOUNTS.find((amount) => keyOf(amount) === key) },
                versusLastTime: { ...chart.versusLastTime, [zone]: undefined },
              }))
            }
          />
        );
      })}
    </Disclosure>
  );
});
