import type { Call } from '@salon/contract/client';
import { getStorePrices } from '@salon/contract/prices';
import type { CardLanguage } from '@salon/domain/charts/card-languages';
import { formatPrice, wayToPayStrings } from '@salon/frontend/prices';
import { stringsIn } from '@salon/frontend/strings';
import type { ReactNode } from 'react';
import { KIOSK_PHRASES } from '../../../strings/kiosk-phrases.ts';
import { nearestLanguage, operatorText, sayIn } from '../../../strings/phrases.ts';
import { useKeptRead } from '../use-kept-read.ts';

interface Props {
  api: Call;
  storeCode: string;
  language: CardLanguage;
}

export function Prices({ api, storeCode, language }: Props): ReactNode {
  const prices = useKeptRead(`prices-${storeCode}`, () =>
    api(getStorePrices, { params: { code: storeCode } }),
  )?.prices;
  if (!prices) return null;
  const title = sayIn(KIOSK_PHRASES, language)('prices');
  const written = nearestLanguage(language);
  const ways = stringsIn(wayToPayStrings, written);
  return (
    <section aria-label={title} className="prices">
      <h2 className="label">{title}</h2>
      <dl>
        {prices.items.map(({ name, nameTranslations, amount }) => (
          <div key={`${name} ${amount}`}>
            <dt>{operatorText(name, nameTranslations, language)}</dt>
            <dd>{formatPrice(amount, prices.currency, written)}</dd>
          </div>
        ))}
      </dl>
      <p>{prices.waysToPay.map((way) => ways[way]).join(' · ')}</p>
      <p>{operatorText(prices.note, prices.noteTranslations, language)}</p>
    </section>
  );
}
