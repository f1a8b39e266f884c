import { bestCardLanguage, type CardLanguage } from '@salon/domain/charts/card-languages';
import { getLocales } from 'expo-localization';
import { useSettings } from '../../../data/settings';

/** The app's language if one was chosen, else the device's: a card speaks more languages than the app does. */
export function useCustomerLanguage(): CardLanguage {
  return useSettings().language ?? bestCardLanguage(getLocales().map((locale) => locale.languageTag)) ?? 'en';
}
