import type { Language } from '../people/profile.ts';

export const DEFAULT_CHAIN_NAME = 'Salon';
export const DEFAULT_ACCENT = '#C2085E';

/** OpenFreeMap needs no key or account. Its tiles, fonts and sprites are on the style's own host. */
export const FREE_MAP_STYLE_URL = 'https://tiles.openfreemap.org/styles/liberty';

/** The first is the chain's own: its stylists read it, and so does a customer whose language it lacks. */
export function defaultLanguages(timeZone: string | null): Language[] {
  return timeZone === 'Asia/Tokyo' ? ['ja', 'en'] : ['en', 'ja'];
}

/** The language that someone wants if the chain uses it, and otherwise the chain's own. */
export function offeredLanguage(languages: readonly Language[], wanted: string | null | undefined): Language {
  return languages.find((language) => language === wanted) ?? languages[0] ?? 'en';
}
