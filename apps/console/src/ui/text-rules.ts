import { countCharacters } from '@salon/domain/text/characters';
import type { Translations } from '@salon/domain/text/translations';
import { stringsIn } from '@salon/frontend/strings';
import { commonStrings } from '../strings/common.ts';
import { currentLanguage } from '../strings/language.ts';

/** What is wrong with a text and its translations, for a form's `validate`. */
export function textProblem(
  text: string,
  translations: Translations,
  maxCharacters: number,
  { optional = false } = {},
): string | null {
  const t = stringsIn(commonStrings, currentLanguage());
  const others = Object.values(translations).map((other) => other.trim());
  if (!text.trim() && (!optional || others.some(Boolean))) return t.required;
  const isTooLong = [text.trim(), ...others].some((each) => countCharacters(each) > maxCharacters);
  return isTooLong ? t.tooLong(maxCharacters) : null;
}
