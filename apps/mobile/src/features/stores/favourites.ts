import * as v from 'valibot';
import { deviceValue, useDeviceValue } from '../../data/device-value';

const favourites = deviceValue('favourite-stores', v.array(v.string()), []);

/** Store codes. */
export function useFavourites(): readonly string[] {
  return useDeviceValue(favourites);
}

export function setFavourite(storeCode: string, favourite: boolean): Promise<void> {
  return favourites.update((codes) => [
    ...codes.filter((code) => code !== storeCode),
    ...(favourite ? [storeCode] : []),
  ]);
}
