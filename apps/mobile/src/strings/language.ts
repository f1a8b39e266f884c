import { offeredLanguage } from '@salon/domain/chain/chain';
import { LANGUAGES, type Language } from '@salon/domain/people/profile';
import { type Translations, translated } from '@salon/domain/text/translations';
import { type Strings, type StringTable, stringsIn } from '@salon/frontend/strings';
import { getLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { type Chain, chain, useChain } from '../data/chain';
import { settings } from '../data/settings';

const deviceLanguages = getLocales().map(({ languageCode }) => languageCode);

/** Until the server has answered once, the app offers every language that it speaks. */
export function offeredLanguages({ languages }: Chain): readonly Language[] {
  return languages.length > 0 ? languages : LANGUAGES;
}

/** Of the chain's languages: the customer's choice, else the first that the device has, else English. */
export function currentLanguage(): Language {
  const offered = offeredLanguages(chain.get());
  const wanted = [settings.get().language, ...deviceLanguages].find((one) =>
    offered.some((other) => other === one),
  );
  return offeredLanguage(offered, wanted ?? 'en');
}

/** The listener may also be called when the language has stayed the same. */
export function watchLanguage(listener: () => void): () => void {
  const stops = [settings.subscribe(listener), chain.subscribe(listener)];
  return () => {
    for (const stop of stops) stop();
  };
}

export function useLanguage(): Language {
  return useSyncExternalStore(watchLanguage, currentLanguage);
}

/** Chooses among the languages in which an operator wrote a text. */
export function useTranslated(): (text: string, translations: Translations | undefined) => string {
  const language = useLanguage();
  return (text, translations) => translated(text, translations, language);
}

export function useChainName(): string {
  const { name, nameTranslations } = useChain();
  return useTranslated()(name, nameTranslations);
}

/** For text outside a screen, such as a notification. */
export function stringsNow<T extends StringTable>(table: T): Strings<T> {
  return stringsIn(table, currentLanguage());
}

export function useStrings<T extends StringTable>(table: T): Strings<T> {
  return stringsIn(table, useLanguage());
}
