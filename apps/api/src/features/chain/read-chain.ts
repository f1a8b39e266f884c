import { type Chain, getLogo } from '@salon/contract/chain';
import { pathOf } from '@salon/contract/client';
import { DEFAULT_ACCENT, DEFAULT_CHAIN_NAME, defaultLanguages } from '@salon/domain/chain/chain';
import type { CoreDeps } from '../../db/core.ts';
import type { Db } from '../../db/database.ts';
import { installation } from '../../db/schema.ts';
import { perServer } from '../../runtime/deps.ts';
import { chain } from './schema.ts';

/** Announced when the chain's settings or logo change. */
export const CHAIN_TOPIC = 'chain';

/** The chain's settings, with defaults for what it has not set. */
export async function readChain(db: Db): Promise<Chain> {
  const [row] = await db.select({ settings: chain.settings, logoHash: chain.logoHash }).from(chain);
  const [place] = await db.select({ timeZone: installation.timeZone }).from(installation);
  return {
    name: DEFAULT_CHAIN_NAME,
    nameTranslations: {},
    accent: DEFAULT_ACCENT,
    languages: defaultLanguages(place?.timeZone ?? null),
    company: '',
    supportEmail: null,
    supportPhone: '',
    freeMap: false,
    ...row?.settings,
    logoUrl: row?.logoHash ? pathOf(getLogo, { query: { v: row.logoHash } }) : null,
  };
}

/** Keeps what `make` gives for each key in memory, until the chain's settings or logo change. */
export function untilChainChanges<D extends CoreDeps, K, T>(
  make: (deps: D, key: K) => Promise<T>,
): (deps: D, key: K) => Promise<T> {
  const memory = perServer(({ events }: D) => {
    const kept = new Map<K, Promise<T>>();
    events.on(CHAIN_TOPIC, () => kept.clear());
    return kept;
  });
  return (deps, key) => {
    const kept = memory(deps);
    const known = kept.get(key);
    if (known) return known;
    const value = make(deps, key);
    kept.set(key, value);
    value.catch(() => kept.delete(key));
    return value;
  };
}

/** `readChain` from memory. Not for use inside a transaction. */
export const currentChain: (deps: CoreDeps) => Promise<Chain> = untilChainChanges<CoreDeps, void, Chain>(
  ({ db }) => readChain(db),
);
