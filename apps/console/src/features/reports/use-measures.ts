import type { Grouping, ReportRow } from '@salon/contract/reports';
import type { Measure } from '@salon/domain/reports/figures';
import { formatMeasure, measureStrings, unitStrings } from '@salon/frontend/measures';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';

interface Measures {
  names: Record<Measure, string>;
  shown(measure: Measure, value: number | null): string;
  /** A row's date, hour or store code. */
  labelOf(row: ReportRow, by: Grouping): string;
}

export function useMeasures(): Measures {
  const format = useFormat();
  const units = useStrings(unitStrings);
  return {
    names: useStrings(measureStrings),
    shown: (measure, value) => formatMeasure(measure, value, format, units),
    labelOf: ({ key }, by) => (by === 'day' ? format.day(key) : by === 'hour' ? `${key}:00` : key),
  };
}
