import type { Store } from '@salon/contract/stores';
import { useIsLoaded } from '../../data/device-value';
import { useSettings } from '../../data/settings';
import { failureOf } from '../../ui/states';
import { favourites, useFavourites } from './favourites';
import { useStores } from './use-stores';

/** Codes, the likeliest first: a favourite (the last visited, if it is one), else the last visited. */
function useMyStoreCodes(): string[] {
  const { lastVisitedStore } = useSettings();
  const starred = [...useFavourites()].reverse();
  const visited = lastVisitedStore ? [lastVisitedStore] : [];
  return [...visited.filter((code) => starred.includes(code)), ...starred, ...visited];
}

/** `loading` while it is too early to say that they have none. */
export function useMyStore(): { store: Store | undefined; loading: boolean } {
  const codes = useMyStoreCodes();
  const starsLoaded = useIsLoaded(favourites);
  // A newcomer's first screen does without a large chain's list.
  const query = useStores(codes.length > 0);
  const [store] = codes.flatMap((code) => query.data?.stores.filter((one) => one.code === code) ?? []);
  return { store, loading: !starsLoaded || (codes.length > 0 && !query.data && !failureOf(query)) };
}
