import type { Chain } from '@salon/contract/chain';
import { FREE_MAP_STYLE_URL } from '@salon/domain/chain/chain';
import type { Config } from '../../base/config.ts';

export function mapStyleOf(config: Config, { freeMap }: Chain): string | null {
  return config.mapStyleUrl ?? (freeMap ? FREE_MAP_STYLE_URL : null);
}
