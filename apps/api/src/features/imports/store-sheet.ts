import { CODE_COLUMN, DAY_COLUMNS, STORE_COLUMN_NAMES } from '@salon/contract/import-columns';
import { MAX_UPLOAD_BYTES } from '@salon/contract/imports';
import type { StoreFields } from '@salon/contract/store-records';
import { OpeningHours } from '@salon/contract/stores';
import {
  plain,
  readDayHours,
  TYPED_FIELDS,
  type TypedField,
  withinLimits,
} from '@salon/contract/typed-values';
import type { Language } from '@salon/domain/people/profile';
import { formatDayHours, formatSpecialHours, parseSpecialHours } from '@salon/domain/stores/hours-text';
import type { DayHours } from '@salon/domain/stores/opening-hours';
import { weekWithLastAdmission } from '@salon/domain/stores/period-text';
import { parseWeekdays, parseWeekHours } from '@salon/domain/stores/week-text';
import { unguardFormula } from '@salon/domain/text/formula';
import { Unreadable } from '@salon/domain/text/unreadable';
import type { CsvCell } from '../../http/csv.ts';
import { zoneNamed } from '../stores/store-fields.ts';
import { withoutLeadingZeros } from './store-codes.ts';
import type { Table } from './table-file.ts';
import type { TableRow } from './table-row.ts';

export const STORE_TABLE: Table = {
  columns: STORE_COLUMN_NAMES,
  required: [CODE_COLUMN],
  maxBytes: MAX_UPLOAD_BYTES,
  maxRows: 100_000,
};

/** One column of the sheet: how a cell changes a store, and how an export writes the store back. */
interface StoreColumn {
  isQuantity?: true;
  apply(text: string, store: StoreFields, row: TableRow): Partial<StoreFields>;
  cell?(store: StoreFields): CsvCell;
}

const YES = /^(yes|y|true|1|はい|○|表示)$/i;
const NO = /^(no|n|false|0|いいえ|×|非表示)$/i;

function textColumn(field: Exclude<TypedField, 'lat' | 'lon' | 'seats'>): StoreColumn {
  return {
    apply(text, store, row): Partial<StoreFields> {
      // Excel drops the zeros before a postal code or a phone number.
      const isAsStored = text !== '' && [store[field], withoutLeadingZeros(store[field])].includes(text);
      return isAsStored ? {} : { [field]: TYPED_FIELDS[field](row.words(text)) };
    },
    cell: (store) => store[field],
  };
}

function nameColumn(language: Language): StoreColumn {
  return {
    apply(text, { nameTranslations: { [language]: _old, ...others } }, row): Partial<StoreFields> {
      return {
        nameTranslations: { ...others, ...(text && { [language]: TYPED_FIELDS.name(row.words(text)) }) },
      };
    },
    cell: ({ nameTranslations }) => nameTranslations[language] ?? '',
  };
}

const FURTHER_LINES = [
  'Address line 2',
  'Address line 3',
  'Address line 4',
  'Address line 5',
  'Sub-locality',
];

/** Google's further lines are joined onto our second. */
const furtherLine: StoreColumn = {
  apply(text, _store, row): Partial<StoreFields> {
    const lines = FURTHER_LINES.map((column) => unguardFormula(row.text(column))).filter(Boolean);
    return row.words(text) ? { addressLine2: TYPED_FIELDS.addressLine2(lines.join(', ')) } : {};
  },
};

/** Google leaves coordinates out, and other systems write 0,0 for none. Neither takes a store off the map. */
function degreesColumn(field: 'lat' | 'lon', otherColumn: string): StoreColumn {
  return {
    isQuantity: true,
    apply(text, _store, row): Partial<StoreFields> {
      const [degrees, other] = [TYPED_FIELDS[field](text), row.value(otherColumn)];
      if (degrees === null && other) throw new Unreadable('position_incomplete', other);
      return degrees === null || (degrees === 0 && /^-?0([.,]0*)?$/.test(other)) ? {} : { [field]: degrees };
    },
    cell: (store) => store[field],
  };
}

function weekColumn(change: (text: string, weekly: DayHours[], row: TableRow) => DayHours[]): StoreColumn {
  return {
    apply: (text, { hours }, row) => ({
      hours: {
        ...hours,
        weekly: withinLimits(OpeningHours.entries.weekly, change(text, hours.weekly, row), text),
      },
    }),
  };
}

/** A column for each end of the day, which is the same all week. */
const endOfDay = weekColumn((_text, weekly, row) => {
  const period = `${row.text('Opening time')}-${row.text('Closing time')}`;
  return period === '-' ? weekly : weekly.map(() => readDayHours(period));
});

function dayColumn(weekday: number): StoreColumn {
  return {
    ...weekColumn((text, weekly, row) =>
      !text && (row.text('Opening hours') || row.text('Opening time'))
        ? weekly
        : weekly.with(weekday, readDayHours(text)),
    ),
    cell: ({ hours }) => formatDayHours(hours.weekly[weekday] ?? null),
  };
}

/** These are zones that never change their clocks, which is not what a store in New York or London means by them. */
const WINTER_TIME = /^(EST|MST|GMT)$/i;

function readTimeZone(text: string): string {
  const timeZone = zoneNamed(plain(text));
  if (!timeZone || WINTER_TIME.test(plain(text))) throw new Unreadable('time_zone_invalid', text);
  return timeZone;
}

function readYesOrNo(text: string): boolean {
  if (!YES.test(plain(text)) && !NO.test(plain(text))) throw new Unreadable('yes_no_invalid', text);
  return YES.test(plain(text));
}

/** In the order in which they are applied and exported. */
export const STORE_COLUMNS: readonly [name: string, column: StoreColumn][] = Object.entries({
  'Business name': textColumn('name'),
  'Address line 1': textColumn('address'),
  'Address line 2': textColumn('addressLine2'),
  ...Object.fromEntries(FURTHER_LINES.slice(1).map((name) => [name, furtherLine])),
  Locality: textColumn('locality'),
  'Administrative area': textColumn('area'),
  'Postal code': textColumn('postalCode'),
  Latitude: degreesColumn('lat', 'Longitude'),
  Longitude: degreesColumn('lon', 'Latitude'),
  'Opening hours': weekColumn(parseWeekHours),
  'Opening time': endOfDay,
  'Closing time': endOfDay,
  ...Object.fromEntries(DAY_COLUMNS.map((name, weekday) => [name, dayColumn(weekday)])),
  'Closed days': weekColumn((text, weekly) => {
    const closed = parseWeekdays(text);
    return weekly.map((hours, day) => (closed.includes(day) ? [] : hours));
  }),
  'Last admission': weekColumn((text, weekly) => (text ? weekWithLastAdmission(weekly, text) : weekly)),
  'Special hours': {
    apply: (text, { hours }) => ({
      hours: { ...hours, special: withinLimits(OpeningHours.entries.special, parseSpecialHours(text), text) },
    }),
    cell: ({ hours }) => formatSpecialHours(hours.special),
  },
  'Time zone': {
    apply: (text, { timeZone }) => (text && text !== timeZone ? { timeZone: readTimeZone(text) } : {}),
    cell: ({ timeZone }) => timeZone,
  },
  Seats: {
    isQuantity: true,
    apply: (text) => ({ seats: TYPED_FIELDS.seats(text) }),
    cell: ({ seats }) => seats,
  },
  'Shown in app': {
    apply: (text) => (text ? { active: readYesOrNo(text) } : {}),
    cell: ({ active }) => (active ? 'yes' : 'no'),
  },
  'Primary phone': textColumn('phone'),
  Website: textColumn('website'),
  'Name in English': nameColumn('en'),
  'Name in Japanese': nameColumn('ja'),
} satisfies Partial<Record<keyof typeof STORE_COLUMN_NAMES, StoreColumn>>);

export const EXPORTED_COLUMNS = STORE_COLUMNS.flatMap(([name, { cell }]) =>
  cell ? [[name, cell] as const] : [],
);

export function changedColumns(before: StoreFields, after: StoreFields): string[] {
  return EXPORTED_COLUMNS.filter(([, cell]) => cell(before) !== cell(after)).map(([name]) => name);
}
