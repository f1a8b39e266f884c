import { WAYS_TO_PAY } from '@salon/domain/chain/prices';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { StoreParams, text, translations } from './fields.ts';

export const MAX_PRICES = 20;
export const MAX_AMOUNT = 100_000_000;
export const PRICE_NAME_CHARACTERS = 60;
export const PRICE_NOTE_CHARACTERS = 200;

const Price = v.object({
  name: text(PRICE_NAME_CHARACTERS, 1),
  nameTranslations: v.optional(translations(PRICE_NAME_CHARACTERS), {}),
  /** In the currency's main unit: 14.5 is £14.50. */
  amount: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_AMOUNT)),
});

const PriceList = v.object({
  currency: v.pipe(v.string(), v.toUpperCase(), v.regex(/^[A-Z]{3}$/, 'A currency is written like JPY')),
  items: v.pipe(v.array(Price), v.maxLength(MAX_PRICES)),
  waysToPay: v.optional(v.pipe(v.array(v.picklist(WAYS_TO_PAY)), v.maxLength(WAYS_TO_PAY.length)), []),
  note: v.optional(text(PRICE_NOTE_CHARACTERS), ''),
  noteTranslations: v.optional(translations(PRICE_NOTE_CHARACTERS), {}),
});
export type PriceList = v.InferOutput<typeof PriceList>;

export const getStorePrices = endpoint({
  method: 'GET',
  path: '/stores/:code/prices',
  summary: "A store's prices and ways to pay: its own, or else the chain's. Null if there are none",
  access: 'public',
  params: StoreParams,
  reply: v.object({ prices: v.nullable(PriceList) }),
});

export const listPrices = endpoint({
  method: 'GET',
  path: '/operator/prices',
  summary: "The chain's price list, and those of the stores that have their own",
  access: 'admin',
  reply: v.object({
    chain: v.nullable(PriceList),
    stores: v.array(v.object({ storeCode: v.string(), storeName: v.string(), prices: PriceList })),
  }),
});

export const setChainPrices = endpoint({
  method: 'PUT',
  path: '/operator/prices',
  summary: "Set the chain's price list",
  access: 'admin',
  body: PriceList,
});

export const setStorePrices = endpoint({
  method: 'PUT',
  path: '/operator/stores/:code/prices',
  summary: "Give a store its own price list, in place of the chain's",
  access: 'admin',
  params: StoreParams,
  body: PriceList,
});

export const removeStorePrices = endpoint({
  method: 'DELETE',
  path: '/operator/stores/:code/prices',
  summary: "Put a store back on the chain's price list",
  access: 'admin',
  params: StoreParams,
});
