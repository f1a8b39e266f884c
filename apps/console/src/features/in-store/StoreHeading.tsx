import type { OwnDevice } from '@salon/contract/devices';
import type { CardLanguage } from '@salon/domain/charts/card-languages';
import type { ReactNode } from 'react';
import { operatorText } from '../../strings/phrases.ts';
import { useChain } from './chain.ts';

/** The chain's logo and name, over the store's. */
export function StoreHeading({ device, language }: { device: OwnDevice; language: CardLanguage }): ReactNode {
  const chain = useChain();
  return (
    <div className="store-heading">
      {chain?.logoUrl && <img src={chain.logoUrl} alt="" />}
      <div>
        {chain && <p>{operatorText(chain.name, chain.nameTranslations, language)}</p>}
        <h1>{operatorText(device.storeName, device.storeNameTranslations, language)}</h1>
      </div>
    </div>
  );
}
