import { NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';
import { importStrings } from '../../strings/imports.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';

/** Each with some of the languages that it is used for, since few people know an encoding by its name. */
const ENCODINGS: Record<string, string[]> = {
  'UTF-8': [],
  'UTF-16LE': [],
  Shift_JIS: ['ja'],
  'EUC-JP': ['ja'],
  'Windows-1252': ['en', 'fr', 'de', 'es', 'pt', 'it'],
  'Windows-1250': ['pl', 'cs', 'hu', 'ro'],
  'Windows-1251': ['ru', 'uk', 'bg'],
  'Windows-1254': ['tr'],
  'Windows-1257': ['lt', 'lv', 'et'],
  Macintosh: [],
  Big5: ['zh-Hant'],
  GB18030: ['zh-Hans'],
  'EUC-KR': ['ko'],
};

interface EncodingSelectProps {
  /** The one that the file was last read in. */
  used: string;
  /** Empty to have it detected. */
  value: string;
  disabled: boolean;
  onChange: (encoding: string) => void;
}

export function EncodingSelect({ used, value, disabled, onChange }: EncodingSelectProps): ReactNode {
  const t = useStrings(importStrings);
  const names = new Intl.DisplayNames(useLanguage(), { type: 'language' });
  const options = Object.entries(ENCODINGS).map(([name, languages]) => ({
    value: name,
    label: languages.length > 0 ? `${name} (${languages.map((code) => names.of(code)).join(', ')})` : name,
  }));
  return (
    <NativeSelect
      label={t.encoding}
      data={[{ value: '', label: value ? t.detect : t.detected(used) }, ...options]}
      value={value}
      disabled={disabled}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  );
}
