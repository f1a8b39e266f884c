import { LANGUAGE_NAMES } from '@salon/domain/charts/card-languages';
import { LANGUAGES } from '@salon/domain/people/profile';
import type { ReactNode } from 'react';
import { setLanguage, useLanguage } from '../../strings/language.ts';
import { useChain } from './chain.ts';

/** Switches to the chain's other language, if it has one. */
export function LanguageButton(): ReactNode {
  const current = useLanguage();
  const other = (useChain()?.languages ?? LANGUAGES).find((language) => language !== current);
  if (!other) return null;
  return (
    <button type="button" className="quiet" lang={other} onClick={() => setLanguage(other)}>
      {LANGUAGE_NAMES[other]}
    </button>
  );
}
