import { iso } from '@salon/domain/time/dates';
import { DAY_MS, SECOND_MS } from '@salon/domain/time/duration';
import { format, getFormatDateInfo, isDateFormat } from 'numfmt';

/** Writes a cell's number as text. */
export type NumberFormat = (value: number) => string;

/** As many digits as a spreadsheet shows: it stores 35.7 as 35.700000000000003. */
export const plainNumber: NumberFormat = (value) =>
  String(Number.isInteger(value) ? value : Number(value.toPrecision(15)));

/** The formats that a workbook names only by number (ECMA-376, 18.8.30), where they are dates or times. */
function builtInPattern(id: number): string {
  if ((id >= 18 && id <= 21) || [32, 33, 45, 46, 47].includes(id)) return 'h:mm';
  if ((id >= 14 && id <= 17) || (id >= 27 && id <= 36) || (id >= 50 && id <= 58)) return 'yyyy-mm-dd';
  return id === 22 ? 'yyyy-mm-dd h:mm' : 'General';
}

/** Dates and times are written as ISO 8601 whatever their format, so that the order of day and month is never in doubt. */
export function numberFormat(id: number, custom: string | undefined, epochMs: number): NumberFormat {
  const pattern = custom ?? builtInPattern(id);
  if (/^(general|@)$/i.test(pattern)) return plainNumber;
  if (!isDateFormat(pattern)) return (value) => format(pattern, value, { throws: false, nbsp: false });
  const shows = getFormatDateInfo(pattern);
  return (days) => {
    if (!(days >= 0 && days < 3e6)) return plainNumber(days);
    // 10:30 may be stored as 10:29:59.999.
    const [date = '', time = ''] = iso(epochMs + Math.round((days * DAY_MS) / SECOND_MS) * SECOND_MS)
      .slice(0, 19)
      .split('T');
    if (days < 2) return time;
    return shows.hours || time !== '00:00:00' ? `${date}T${time}` : date;
  };
}
