import { getService } from '@salon/contract/service';
import { Platform } from 'react-native';
import * as v from 'valibot';
import brand from '../../assets/brand.json';
import { deviceValue, useDeviceValue } from './device-value';

const Chain = v.pick(getService.reply, ['name', 'nameTranslations', 'accent', 'languages', 'logoUrl']);
export type Chain = v.InferOutput<typeof Chain>;

/** A phone build is made for its chain. The web build is the same for every chain. */
const AT_FIRST = v.parse(Chain, { ...brand, logoUrl: null, ...(Platform.OS === 'web' && { languages: [] }) });

/** What the server last said of the chain. It is read before the first screen, which then has its look, offline too. */
export const chain = deviceValue('chain', Chain, AT_FIRST);

export function useChain(): Chain {
  return useDeviceValue(chain);
}

export async function keepChain(service: Chain): Promise<void> {
  const latest = v.parse(Chain, service);
  if (JSON.stringify(latest) !== JSON.stringify(chain.get())) await chain.update(() => latest);
}
