import type { Reply } from '@salon/contract/endpoint';
import type { getStamps, StampMonth } from '@salon/contract/stamps';

/** One for each stamp. */
export function visitsThisMonth(sheet: Reply<typeof getStamps> | undefined): StampMonth['visits'] {
  return sheet?.months.find(({ month }) => month === sheet.currentMonth)?.visits ?? [];
}
