import { getCurrentDraw } from '@salon/contract/draws';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../data/queries';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { stampStrings } from '../../strings/stamps';
import { Icon } from '../../ui/Icon';
import { Inline, Section } from '../../ui/layout';
import { Perforation, Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';

/** This month's prizes, and the rules. The rules show even when the prizes cannot be had. */
export function DrawDetails(): ReactNode {
  const t = useStrings(stampStrings);
  const formats = useFormats();
  const draw = useApiQuery(getCurrentDraw).data;
  return (
    <Section title={draw ? t.drawOf(formats.month(draw.month)) : t.monthlyDraw}>
      <Slip>
        {draw?.details ? <Text variant="small">{draw.details}</Text> : null}
        {draw?.prizes.length === 0 && <Text variant="small">{t.noPrizes}</Text>}
        {draw?.prizes.map(({ name, count }, place) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: a prize is known by its place, and names may repeat
          <Inline key={place}>
            <Icon icon={Gift} />
            <Text variant="strong" style={{ flex: 1 }}>
              {name}
            </Text>
            <Text variant="label" color="inkSoft">
              {t.winners(count)}
            </Text>
          </Inline>
        ))}
        {draw && <Perforation />}
        <Text variant="small" color="inkSoft">
          {t.rules}
        </Text>
      </Slip>
    </Section>
  );
}
