import type { Grouping, Report } from '@salon/contract/reports';
import { type Figures, MEASURES } from '@salon/domain/reports/figures';
import { measureStrings, unitOf, unitStrings } from '@salon/frontend/measures';
import type { CsvCell } from '../../http/csv.ts';
import type { DayRow } from './read-days.ts';

const KEY_HEADERS: Record<Grouping, string[]> = {
  day: ['Date'],
  hour: ['Hour'],
  store: ['Store code', 'Store'],
};

const headers = MEASURES.map((measure) => {
  const unit = unitOf(measure);
  return measureStrings[measure].en + (unit ? ` (${unitStrings[unit].en.trim()})` : '');
});

function cellsOf(figures: Figures): CsvCell[] {
  return MEASURES.map((measure) => figures[measure]);
}

export function daysSheet(rows: readonly DayRow[]): CsvCell[][] {
  return [
    ['Store code', 'Date', ...headers],
    ...rows.map((row) => [row.storeCode, row.date, ...cellsOf(row)]),
  ];
}

export function reportSheet({ rows, by }: Report): CsvCell[][] {
  return [
    [...KEY_HEADERS[by], ...headers, ...headers.map((header) => `Period before: ${header}`)],
    ...rows.map(({ key, name, figures, before }) => [
      key,
      ...(name === undefined ? [] : [name]),
      ...cellsOf(figures),
      ...cellsOf(before),
    ]),
  ];
}
