import type { Language } from '../people/profile.ts';

/** An operator's text in other languages. It stands beside the text itself, which serves for any language it lacks. */
export type Translations = Partial<Record<Language, string>>;

export function translated(text: string, translations: Translations | undefined, language: Language): string {
  return translations?.[language] || text;
}
