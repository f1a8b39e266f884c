import type { Language } from '@salon/domain/people/profile';
import { createFormats, type Formats } from '@salon/frontend/formats';
import { useLanguage } from './language';

export const FORMATS: Readonly<Record<Language, Formats>> = {
  en: createFormats('en'),
  ja: createFormats('ja'),
};

export function useFormats(): Formats {
  return FORMATS[useLanguage()];
}
