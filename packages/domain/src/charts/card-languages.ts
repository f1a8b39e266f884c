// Small pages use this, so it imports nothing.
export const CARD_LANGUAGES = ['en', 'ja', 'zh-Hans', 'zh-Hant', 'ko', 'es'] as const;

export type CardLanguage = (typeof CARD_LANGUAGES)[number];

/** Each in its own script. */
export const LANGUAGE_NAMES: Record<CardLanguage, string> = {
  en: 'English',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ko: '한국어',
  es: 'Español',
};

function asCardLanguage(tag: string): CardLanguage[] {
  if (/^zh\b/i.test(tag))
    return [/-(Hant|TW|HK|MO)\b/i.test(tag) && !/-Hans\b/i.test(tag) ? 'zh-Hant' : 'zh-Hans'];
  return CARD_LANGUAGES.filter((language) => language === tag.toLowerCase().split('-')[0]);
}

/** The first of a device's language tags, such as `ko-KR`, that a card speaks. */
export function bestCardLanguage(tags: readonly string[]): CardLanguage | undefined {
  return tags.flatMap(asCardLanguage)[0];
}
