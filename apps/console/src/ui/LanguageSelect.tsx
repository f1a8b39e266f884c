import { NativeSelect } from '@mantine/core';
import type { Language } from '@salon/domain/profile';
import type { ReactNode } from 'react';
import { commonStrings } from '../strings/common.ts';
import { setLanguage, useLanguage, useStrings } from '../strings/language.ts';

const OWN_NAMES = [
  { value: 'en', label: 'English' },
  { value: 'ja', label: '日本語' },
];

export function LanguageSelect(): ReactNode {
  return (
    <NativeSelect
      aria-label={useStrings(commonStrings).language}
      data={OWN_NAMES}
      value={useLanguage()}
      onChange={(event) => setLanguage(event.currentTarget.value as Language)}
    />
  );
}
