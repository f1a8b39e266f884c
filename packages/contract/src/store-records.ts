import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import {
  Day,
  Latitude,
  Longitude,
  StoreCode,
  StoreParams,
  text,
  translations,
  wholeNumber,
} from './fields.ts';
import { MAX_LINE_CHARACTERS, OpeningHours, Periods } from './stores.ts';

export const MAX_SEATS = 99;
export const STORES_A_PAGE = 20;

/** One line of text. Line breaks and other control characters become a space. */
function line(minCharacters: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform((value) => value.replace(/\p{Cc}+/gu, ' ')),
    text(MAX_LINE_CHARACTERS, minCharacters),
  );
}

/** What an operator may set, by form or by import. */
export const StoreFields = v.object({
  name: line(1),
  nameTranslations: translations(MAX_LINE_CHARACTERS),
  address: line(1),
  addressLine2: line(0),
  locality: line(0),
  area: line(0),
  postalCode: line(0),
  phone: v.pipe(
    v.string(),
    v.trim(),
    v.regex(/^([^\p{Cc}]{0,39}\d[^\p{Cc}]{0,39})?$/u, 'A phone number has digits'),
  ),
  website: v.pipe(
    v.string(),
    v.maxLength(2_000),
    v.regex(/^(https?:\/\/[^\s/.]+\.\S+)?$/i, 'A website starts with https:// or http://'),
  ),
  /** Both or neither. A store with no position is hidden from customers. */
  lat: v.nullable(Latitude),
  lon: v.nullable(Longitude),
  timeZone: v.pipe(v.string(), v.maxLength(64)),
  seats: v.nullable(wholeNumber(1, MAX_SEATS)),
  hours: OpeningHours,
  active: v.boolean(),
});
export type StoreFields = v.InferOutput<typeof StoreFields>;

export const StoreRecord = v.object({
  code: StoreCode,
  ...StoreFields.entries,
  /** Goes up with each change. An edit names the version that it began from. */
  version: v.number(),
  /** Whether a counter or kiosk is paired. Without one, only a barcode's pattern can be checked. */
  issuesTickets: v.boolean(),
});
export type StoreRecord = v.InferOutput<typeof StoreRecord>;

export const STORE_FILTERS = ['all', 'active', 'inactive', 'unplaced', 'pattern_only'] as const;
export type StoreFilter = (typeof STORE_FILTERS)[number];

export const searchStoreRecords = endpoint({
  method: 'GET',
  path: '/operator/stores',
  summary: 'A page of the stores whose code, name or address holds every word of the search',
  access: 'admin',
  query: v.object({
    search: v.optional(v.pipe(v.string(), v.maxLength(100)), ''),
    show: v.optional(v.picklist(STORE_FILTERS), 'all'),
    page: v.optional(v.pipe(v.string(), v.digits(), v.toNumber(), wholeNumber(1, 1_000_000)), '1'),
  }),
  reply: v.object({ stores: v.array(StoreRecord), total: v.number() }),
});

export const getStoreRecord = endpoint({
  method: 'GET',
  path: '/operator/stores/:code',
  summary: 'One store, active or not',
  access: 'store-operator',
  params: StoreParams,
  reply: StoreRecord,
});

export const addStore = endpoint({
  method: 'POST',
  path: '/operator/stores',
  summary: 'Add a store. A code that was ever used gets 409',
  access: 'admin',
  idempotent: true,
  body: v.object({
    code: StoreCode,
    ...v.partial(StoreFields).entries,
    ...v.pick(StoreFields, ['name', 'address']).entries,
  }),
  reply: StoreRecord,
});

export const editStore = endpoint({
  method: 'PATCH',
  path: '/operator/stores/:code',
  summary: 'Change, deactivate or reactivate a store. If it has changed since `version`, the reply is 409',
  access: 'admin',
  params: StoreParams,
  body: v.object({ version: wholeNumber(1, 2 ** 31 - 1), ...v.partial(StoreFields).entries }),
  reply: StoreRecord,
});

export const MAX_DATES_AT_ONCE = 62;

export const setSpecialHours = endpoint({
  method: 'PATCH',
  path: '/operator/special-hours',
  summary:
    'Set or remove the special hours of some dates at many stores, all or nothing. Staff name their own stores',
  access: 'operator',
  body: v.object({
    /** Null for every active store of the operator's. */
    storeCodes: v.nullable(v.pipe(v.array(StoreCode), v.minLength(1))),
    dates: v.pipe(v.array(Day), v.minLength(1), v.maxLength(MAX_DATES_AT_ONCE)),
    /** No periods means closed, and null the usual hours. */
    periods: v.nullable(Periods),
  }),
  reply: v.object({ changed: v.number() }),
});

export const exportStoresCsv = endpoint({
  method: 'GET',
  path: '/operator/exports/stores.csv',
  summary: 'Every store, in the columns that the import reads',
  access: 'admin',
  produces: 'text/csv',
});

export const exportStoresXlsx = endpoint({
  method: 'GET',
  path: '/operator/exports/stores.xlsx',
  summary: 'The same as a workbook, in which Excel keeps the leading zeros of codes',
  access: 'admin',
  produces: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
});
