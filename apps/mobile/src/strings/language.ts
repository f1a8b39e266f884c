import { LANGUAGES, type Language } from '@salon/domain/profile';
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
