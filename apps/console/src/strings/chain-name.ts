import { translated } from '@salon/domain/text/translations';
import { useService } from '../data/queries.ts';
import { useLanguage } from './language.ts';

/** Empty until it has loaded. */
export function useChainName(): string {
  const service = useService();
  return translated(service?.name ?? '', service?.nameTranslations, useLanguage());
}
