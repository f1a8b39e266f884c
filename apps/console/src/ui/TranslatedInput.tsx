import { Stack, Textarea, TextInput } from '@mantine/core';
import { LANGUAGE_OPTIONS, LANGUAGES, type Language } from '@salon/domain/people/profile';
import type { Translations } from '@salon/domain/text/translations';
import type { ReactNode } from 'react';
import { useService } from '../data/queries.ts';
import { commonStrings } from '../strings/common.ts';
import { useLanguage, useStrings } from '../strings/language.ts';

const JAPANESE = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;

interface TranslatedInputProps {
  label: string;
  description?: string;
  text: string;
  translations: Translations;
  onChange: (text: string, translations: Translations) => void;
  error?: ReactNode;
  multiline?: boolean;
  autoFocus?: boolean;
}

export function languageName(language: Language): string {
  return LANGUAGE_OPTIONS.find(({ value }) => value === language)?.label ?? language;
}

/** A text for customers, and below it a field for each of the chain's languages but the one that it seems to be in. */
export function TranslatedInput({
  label,
  description,
  text,
  translations,
  onChange,
  error,
  multiline,
  autoFocus,
}: TranslatedInputProps): ReactNode {
  const t = useStrings(commonStrings);
  const offered = useService()?.languages ?? [];
  // A translation outlives its language's removal, and must stay within reach.
  const languages = LANGUAGES.filter((language) => offered.includes(language) || language in translations);
  const operatorLanguage = useLanguage();
  const seemsIn = text ? (JAPANESE.test(text) ? 'ja' : 'en') : operatorLanguage;
  const untranslated = languages.filter((language) => !(language in translations));
  const textLanguage = untranslated.find((language) => language === seemsIn) ?? untranslated[0];
  const others = languages.filter((language) => language !== textLanguage);
  const Input = multiline ? Textarea : TextInput;
  const shape = multiline ? { autosize: true, minRows: 2 } : {};
  return (
    <Stack gap={4} w="100%" miw={0}>
      <Input
        {...shape}
        label={label}
        description={description}
        value={text}
        error={error}
        data-autofocus={autoFocus || undefined}
        onChange={(event) => onChange(event.currentTarget.value, translations)}
      />
      {others.map((language) => (
        <Input
          {...shape}
          key={language}
          lang={language}
          label={t.inLanguage(label, languageName(language))}
          labelProps={{ c: 'dimmed', fz: 'xs' }}
          placeholder={t.sameAsAbove}
          value={translations[language] ?? ''}
          onChange={(event) => onChange(text, { ...translations, [language]: event.currentTarget.value })}
        />
      ))}
    </Stack>
  );
}
