import * as v from 'valibot';
import { deviceValue } from '../../data/device-value';

export const ORDERS = ['nearest', 'soonest'] as const;

const Choices = v.object({
  /** Null until the customer has chosen. */
  pane: v.nullable(v.picklist(['map', 'list'])),
  order: v.picklist(ORDERS),
  onlyFavourites: v.boolean(),
});

export const finderChoices = deviceValue('store-finder', Choices, {
  pane: null,
  order: 'nearest',
  onlyFavourites: false,
});

export function chooseInFinder(changes: Partial<v.InferOutput<typeof Choices>>): void {
  finderChoices.update((current) => ({ ...current, ...changes })).catch(console.warn);
}
