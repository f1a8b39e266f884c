import { createFormats, type Formats } from '@salon/frontend/formats';
import { useMemo } from 'react';
import { useService } from '../data/queries.ts';
import { useLanguage } from './language.ts';

/** Instants are shown in the chain's zone, unless another is given. */
export function useFormat(): Formats {
  const language = useLanguage();
  const chainZone = useService()?.timeZone;
  return useMemo(() => createFormats(language, chainZone), [language, chainZone]);
}
