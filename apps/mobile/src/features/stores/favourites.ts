import * as v from 'valibot';
import { deviceValue, useDeviceValue } from '../../data/device-value';

const Favourites = v.object({
  codes: v.array(v.string()),
  /** Stars given or taken here that the account has yet to hear of. */
  unsent: v.record(v.string(), v.boolean()),
});
type Favourites = v.InferOutput<typeof Favourites>;

const NONE: Favourites = { codes: [], unsent: {} };

export const favourites = deviceValue('favourite-stores', Favourites, NONE, [
  (codes: string[]) => ({ codes, unsent: Object.fromEntries(codes.map((code) => [code, true])) }),
]);

/** Store codes, the latest to be starred last. */
export function useFavourites(): readonly string[] {
  return useDeviceValue(favourites).codes;
}

export function withStars(codes: readonly string[], stars: Favourites['unsent']): string[] {
  return [...codes.filter((code) => !(code in stars)), ...Object.keys(stars).filter((code) => stars[code])];
}

export function setFavourite(storeCode: string, favourite: boolean): Promise<void> {
  const star = { [storeCode]: favourite };
  return favourites.update(({ codes, unsent }) => ({
    codes: withStars(codes, star),
    unsent: { ...unsent, ...star },
  }));
}

/** Takes the account's list, which has heard of `sent`. */
export function takeFavourites(codes: readonly string[], sent: Favourites['unsent']): Promise<void> {
  return favourites.update((current) => {
    const unsent = Object.fromEntries(
      Object.entries(current.unsent).filter(([code, star]) => sent[code] !== star),
    );
    return { codes: withStars(codes, unsent), unsent };
  });
}

export function forgetFavourites(): Promise<void> {
  return favourites.update(() => NONE);
}
