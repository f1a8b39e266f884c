import { NativeSelect } from '@mantine/core';
import { LANGUAGE_OPTIONS, type Language } from '@salon/domain/people/profile';
import type { ReactNode } from 'react';
import { commonStrings } from '../strings/common.ts';
import { setLanguage, useLanguage, useStrings } from '../strings/language.ts';

export function LanguageSelect(): ReactNode {
  return (
    <NativeSelect
      aria-label={useStrings(commonStrings).language}
      data={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={(event) => setLanguage(event.currentTarget.value as Language)}
    />
  );
}
