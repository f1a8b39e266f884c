import type { Store } from '@salon/contract/stores';
import { useSettings } from '../../data/settings';
import { useFavourites } from './favourites';
import { useStores } from './use-stores';

/** Codes, the likeliest first: a favourite (the last visited, if it is one), else the last visited. */
function useMyStoreCodes(): string[] {
  const { lastVisitedStore } = useSettings();
  const starred = [...useFavourites()].reverse();
  const visited = lastVisitedStore ? [lastVisitedStore] : [];
  return [...visited.filter((code) => starred.includes(code)), ...starred, ...visited];
}

export function useMyStore(): Store | undefined {
  const codes = useMyStoreCodes();
  // A newcomer's first screen does without a large chain's list.
  const stores = useStores(codes.length > 0).data?.stores ?? [];
  return codes.flatMap((code) => stores.filter((store) => store.code === code))[0];
}
