import { CARD_LANGUAGES, type CardLanguage } from '@salon/domain/charts/cut-request';
import { getLocales } from 'expo-localization';
import { useSettings } from '../../../data/settings';

function asCardLanguage(tag: string): CardLanguage[] {
  if (/^zh\b/.test(tag))
    return [/-(Hant|TW|HK|MO)\b/.test(tag) && !tag.includes('Hans') ? 'zh-Hant' : 'zh-Hans'];
  return CARD_LANGUAGES.filter((language) => language === tag.split('-')[0]);
}

/** The app's language if one was chosen, else the device's: a card speaks more languages than the app does. */
export function useCustomerLanguage(): CardLanguage {
  return (
    useSettings().language ?? getLocales().flatMap((locale) => asCardLanguage(locale.languageTag))[0] ?? 'en'
  );
}
