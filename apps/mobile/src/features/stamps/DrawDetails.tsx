import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useFormats } from '../../strings/format';
import { useStrings, useTranslated } from '../../strings/language';
import { stampStrings } from '../../strings/stamps';
import { Icon } from '../../ui/Icon';
import { Inline, Section } from '../../ui/layout';
import { Perforation, Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { LegalLinks } from '../chain/LegalLinks';
import { useDraw } from './use-draw';

/** This month's prizes, and the rules. */
export function DrawDetails(): ReactNode {
  const t = useStrings(stampStrings);
  const formats = useFormats();
  const draw = useDraw();
  const translated = useTranslated();
  if (!draw) return null;
  return (
    <Section title={t.drawOf(formats.month(draw.month))}>
      <Slip>
        {draw.details ? (
          <Text variant="small">{translated(draw.details, draw.detailsTranslations)}</Text>
        ) : null}
        {draw.prizes.map(({ name, nameTranslations, count }, place) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: a prize is known by its place, and names may repeat
          <Inline key={place}>
            <Icon icon={Gift} />
            <Text variant="strong" style={{ flex: 1 }}>
              {translated(name, nameTranslations)}
            </Text>
            <Text variant="label" color="inkSoft">
              {t.winners(count)}
            </Text>
          </Inline>
        ))}
        <Perforation />
        <Text variant="small" color="inkSoft">
          {t.rules}
        </Text>
        <LegalLinks pages={['draw-rules', 'privacy', 'terms', 'support']} />
      </Slip>
    </Section>
  );
}
