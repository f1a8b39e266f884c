import type { Translations } from '@salon/domain/text/translations';
import type { Prize } from '@salon/domain/visits/draw';

/** A voucher's prize in each language that its draw had. */
export function prizeOf(
  prize: string,
  drawn: readonly Prize[],
): { prize: string; prizeTranslations?: Translations } {
  return { prize, prizeTranslations: drawn.find(({ name }) => name === prize)?.nameTranslations };
}
