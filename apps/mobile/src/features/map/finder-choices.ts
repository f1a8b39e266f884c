import { useState } from 'react';
import * as v from 'valibot';
import { deviceValue, useDeviceValue, useIsLoaded } from '../../data/device-value';

export const ORDERS = ['nearest', 'soonest'] as const;

const Choices = v.object({
  /** Null until the customer has chosen. */
  pane: v.nullable(v.picklist(['map', 'list'])),
  order: v.picklist(ORDERS),
  onlyFavourites: v.boolean(),
});

type Choices = v.InferOutput<typeof Choices>;

const kept = deviceValue('store-finder', Choices, { pane: null, order: 'nearest', onlyFavourites: false });

/** How the customer likes to look for a store. A choice shows at once, and is remembered if it can be. */
export function useFinderChoices(): Choices & {
  loaded: boolean;
  choose: (changes: Partial<Choices>) => void;
} {
  const [latest, setLatest] = useState<Partial<Choices>>({});
  return {
    ...useDeviceValue(kept),
    ...latest,
    loaded: useIsLoaded(kept),
    choose(changes) {
      setLatest({ ...latest, ...changes });
      kept.update((current) => ({ ...current, ...changes })).catch(console.warn);
    },
  };
}
