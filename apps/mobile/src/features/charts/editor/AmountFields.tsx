import { say } from '@salon/domain/card-phrases';
import { sayAmount } from '@salon/domain/card-wording';
import { GUARD_NUMBER_BY_MM, LEAVE_MM, TAKE_OFF_MM } from '@salon/domain/cut-amounts';
import { type Amount, type CutRequest, ZONES } from '@salon/domain/cut-request';
import { memo, type ReactNode } from 'react';
import { editorStrings } from '../../../strings/chart-editor';
import { useLanguage } from '../../../strings/language';
import { useStrings } from '../../../strings/translate';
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
    <Disclosure title={t('amounts')} count={ZONES.filter((zone) => amounts[zone]).length}>
      {ZONES.map((zone) => {
        const options = AMOUNTS.map((amount) => {
          const words = sayAmount(amount, zone, language);
          const number = amount.kind === 'leave' && GUARD_NUMBER_BY_MM[amount.mm];
          return { value: keyOf(amount), label: number ? t('guard', { amount: words, number }) : words };
        });
        return (
          <Select<string | null>
            key={zone}
            label={t('amountOf', { zone: say(zone, language) })}
            value={amounts[zone] ? keyOf(amounts[zone]) : null}
            options={[{ value: null, label: t('asSlider') }, ...options]}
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
