import { getStorePrices } from '@salon/contract/prices';
import { formatPrice, wayToPayStrings } from '@salon/frontend/prices';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../data/queries';
import { useLanguage, useStrings, useTranslated } from '../../strings/language';
import { storeDetailStrings } from '../../strings/store-detail';
import { Inline, Section } from '../../ui/layout';
import { Perforation, Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

export function Prices({ storeCode }: { storeCode: string }): ReactNode {
  const t = useStrings(storeDetailStrings);
  const ways = useStrings(wayToPayStrings);
  const language = useLanguage();
  const translated = useTranslated();
  const prices = useApiQuery(getStorePrices, { params: { code: storeCode } }).data?.prices;
  if (!prices) return null;
  const smallPrint = [
    translated(prices.note, prices.noteTranslations),
    prices.waysToPay.length > 0 && t.waysToPay(prices.waysToPay.map((way) => ways[way])),
  ].filter(Boolean);
  return (
    <Section title={t.prices}>
      <Slip style={{ gap: SPACE.s }}>
        {prices.items.map(({ name, nameTranslations, amount }, place) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: a price is known by its place, and names may repeat
          <Inline key={place} justify="space-between" align="flex-start">
            <Text style={{ flex: 1 }}>{translated(name, nameTranslations)}</Text>
            <Text variant="code" bold>
              {formatPrice(amount, prices.currency, language)}
            </Text>
          </Inline>
        ))}
        {prices.items.length > 0 && smallPrint.length > 0 && <Perforation />}
        {smallPrint.length > 0 && (
          <Text variant="small" color="inkSoft">
            {smallPrint.join('\n')}
          </Text>
        )}
      </Slip>
    </Section>
  );
}
