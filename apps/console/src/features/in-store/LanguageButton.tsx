import type { ReactNode } from 'react';
import { inStoreStrings } from '../../strings/in-store.ts';
import { setLanguage, useLanguage, useStrings } from '../../strings/language.ts';

export function LanguageButton(): ReactNode {
  const other = useLanguage() === 'en' ? 'ja' : 'en';
  return (
    <button type="button" className="quiet" lang={other} onClick={() => setLanguage(other)}>
      {useStrings(inStoreStrings).otherLanguage}
    </button>
  );
}
