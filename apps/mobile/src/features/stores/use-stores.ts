import type { Reply } from '@salon/contract/endpoint';
import { listStores, type Store } from '@salon/contract/stores';
import type { Language } from '@salon/domain/people/profile';
import { translated } from '@salon/domain/text/translations';
import { MINUTE_MS } from '@salon/domain/time/duration';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { type ApiQueryOptions, useApiQuery } from '../../data/queries';
import { useLanguage } from '../../strings/language';

type Stores = Reply<typeof listStores>;

function useStoreList(options?: ApiQueryOptions<typeof listStores>): UseQueryResult<Stores> {
  return useApiQuery(listStores, undefined, { staleTime: MINUTE_MS, ...options });
}

/** Each store has its name in the customer's language. */
export function useStores(enabled = true): UseQueryResult<Stores> {
  const language = useLanguage();
  const select = useCallback(
    ({ stores }: Stores) => ({
      stores: stores.map((store) => ({
        ...store,
        name: translated(store.name, store.nameTranslations, language),
      })),
    }),
    [language],
  );
  return useStoreList({ select, enabled });
}

export function useStore(code: string | null | undefined): Store | undefined {
  const { data } = useStores(Boolean(code));
  const wanted = code?.toUpperCase();
  return wanted ? data?.stores.find((store) => store.code === wanted) : undefined;
}

/** A ticket, a check-in or a stamp. Its own `storeName` serves once the store is no longer listed. */
export type StoreNamer = (of: { storeCode: string; storeName: string }, language?: Language) => string;

export function useStoreNamer(enabled = true): StoreNamer {
  const usual = useLanguage();
  const { data } = useStoreList({ enabled });
  return useCallback(
    ({ storeCode, storeName }, language = usual) =>
      translated(storeName, data?.stores.find(({ code }) => code === storeCode)?.nameTranslations, language),
    [data, usual],
  );
}

/** By store code: its address and every name that it has, whichever the customer types. */
export function useSearchTexts(): ReadonlyMap<string, string> {
  const { data } = useStoreList();
  return useMemo(
    () =>
      new Map(
        data?.stores.map(({ code, name, nameTranslations = {}, address }) => [
          code,
          [name, ...Object.values(nameTranslations), address].join(' '),
        ]),
      ),
    [data],
  );
}
