import { getService } from '@salon/contract/service';
import { DEFAULT_ACCENT, DEFAULT_CHAIN_NAME } from '@salon/domain/chain/chain';
import * as v from 'valibot';
import { deviceValue, useDeviceValue } from './device-value';

const Chain = v.pick(getService.reply, ['name', 'nameTranslations', 'accent', 'languages', 'logoUrl']);
export type Chain = v.InferOutput<typeof Chain>;

/** What the server last said of the chain. It is read before the first screen, which then has its look, offline too. */
export const chain = deviceValue('chain', Chain, {
  name: DEFAULT_CHAIN_NAME,
  nameTranslations: {},
  accent: DEFAULT_ACCENT,
  languages: [],
  logoUrl: null,
});

export function useChain(): Chain {
  return useDeviceValue(chain);
}

export async function keepChain(service: Chain): Promise<void> {
  const latest = v.parse(Chain, service);
  if (JSON.stringify(latest) !== JSON.stringify(chain.get())) await chain.update(() => latest);
}
