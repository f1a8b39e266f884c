import { MAX_UPLOAD_BYTES } from '@salon/contract/imports';
import type { StoreFields } from '@salon/contract/store-records';
import { OpeningHours } from '@salon/contract/stores';
import {
  plain,
  readDayHours,
  readLatitude,
  readLine,
  readLongitude,
  readSeats,
  type TextField,
  withinLimits,
} from '@salon/contract/typed-values';
import { formatDayHours, formatSpecialHours, parseSpecialHours } from '@salon/domain/stores/hours-text';
import { Unreadable } from '@salon/domain/text/unreadable';
import { WEEKDAY_NAMES } from '@salon/domain/time/dates';
import { type CsvCell, unguardFormula } from '../../http/csv.ts';
import { zoneNamed } from '../stores/store-fields.ts';
import type { Column } from './header.ts';
import type { Table } from './read-table.ts';

/** One column of the sheet: how a cell changes a store, and how the store is written back. */
export interface StoreColumn extends Column {
  apply(text: string, store: StoreFields): Partial<StoreFields>;
  cell(store: StoreFields): CsvCell;
}

const YES = /^(yes|y|true|1)$/i;
const NO = /^(no|n|false|0)$/i;

function textColumn(field: TextField, column: Column): StoreColumn {
  return {
    ...column,
    apply(text): Partial<StoreFields> {
      if (/[\uFFFD\p{Surrogate}]/u.test(text)) throw new Unreadable('text_damaged', text);
      return { [field]: readLine(field, unguardFormula(text)) };
    },
    cell: (store) => store[field],
  };
}

function weekdayColumn(name: string, weekday: number): StoreColumn {
  return {
    names: [`${name} hours`],
    apply: (text, { hours }) => ({
      hours: {
        ...hours,
        weekly: hours.weekly.with(weekday, readDayHours(text)),
      },
    }),
    cell: ({ hours }) => formatDayHours(hours.weekly[weekday] ?? null),
  };
}

function readTimeZone(text: string): string {
  const timeZone = zoneNamed(plain(text));
  if (!timeZone) throw new Unreadable('time_zone_invalid', text);
  return timeZone;
}

function readYesOrNo(text: string): boolean {
  if (!YES.test(plain(text)) && !NO.test(plain(text))) throw new Unreadable('yes_no_invalid', text);
  return YES.test(plain(text));
}

export const CODE_COLUMN = 'Store code';

/** Google Business Profile's bulk sheet, and three columns of our own. */
export const STORE_COLUMNS: readonly StoreColumn[] = [
  textColumn('name', { names: ['Business name', 'name'], required: true }),
  textColumn('address', { names: ['Address line 1', 'address'], required: true }),
  textColumn('addressLine2', { names: ['Address line 2'] }),
  textColumn('locality', { names: ['Locality'] }),
  textColumn('area', { names: ['Administrative area'] }),
  textColumn('postalCode', { names: ['Postal code'] }),
  {
    names: ['Latitude', 'lat'],
    required: true,
    apply: (text) => ({ lat: readLatitude(text) }),
    cell: ({ lat }) => lat,
  },
  {
    names: ['Longitude', 'lon'],
    required: true,
    apply: (text) => ({ lon: readLongitude(text) }),
    cell: ({ lon }) => lon,
  },
  ...WEEKDAY_NAMES.map(weekdayColumn),
  {
    names: ['Special hours'],
    apply: (text, { hours }) => ({
      hours: { ...hours, special: withinLimits(OpeningHours.entries.special, parseSpecialHours(text), text) },
    }),
    cell: ({ hours }) => formatSpecialHours(hours.special),
  },
  {
    names: ['Time zone'],
    apply: (text) => (text ? { timeZone: readTimeZone(text) } : {}),
    cell: ({ timeZone }) => timeZone,
  },
  {
    names: ['Seats'],
    apply: (text) => ({ seats: readSeats(text) }),
    cell: ({ seats }) => seats,
  },
  {
    names: ['Shown in app'],
    apply: (text) => (text ? { active: readYesOrNo(text) } : {}),
    cell: ({ active }) => (active ? 'yes' : 'no'),
  },
];

export const STORE_TABLE: Table<string> = {
  columns: {
    [CODE_COLUMN]: { names: [CODE_COLUMN, 'code'], required: true },
    ...Object.fromEntries(STORE_COLUMNS.map((column) => [column.names[0], column])),
  },
  maxBytes: MAX_UPLOAD_BYTES,
  maxRows: 100_000,
};
