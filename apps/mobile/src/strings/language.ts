import { LANGUAGES, type Language } from '@salon/domain/people/profile';
import { type Strings, type StringTable, stringsIn } from '@salon/frontend/strings';
import { getLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { settings } from '../data/settings';

const deviceLanguage: Language =
  getLocales().flatMap((locale) => LANGUAGES.filter((language) => language === locale.languageCode))[0] ??
  'en';

/** The customer's choice, else the first of the device's languages that the app speaks. */
export function currentLanguage(): Language {
  return settings.get().language ?? deviceLanguage;
}

export function useLanguage(): Language {
  return useSyncExternalStore(settings.subscribe, currentLanguage);
}

/** For text outside a screen, such as a notification. */
export function stringsNow<T extends StringTable>(table: T): Strings<T> {
  return stringsIn(table, currentLanguage());
}

export function useStrings<T extends StringTable>(table: T): Strings<T> {
  return stringsIn(table, useLanguage());
}
