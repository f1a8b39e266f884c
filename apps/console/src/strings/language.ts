import { LANGUAGES, type Language } from '@salon/domain/people/profile';
import { type Strings, type StringTable, stringsIn } from '@salon/frontend/strings';
import { createListeners } from '@salon/toolkit/listeners';
import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'salon-console-language';
const { subscribe, notify } = createListeners();

let language: Language =
  [localStorage.getItem(STORAGE_KEY), ...navigator.languages]
    .map((tag) => LANGUAGES.find((known) => known === tag?.split('-')[0]))
    .find(Boolean) ?? 'en';
document.documentElement.lang = language;

export function currentLanguage(): Language {
  return language;
}

export function setLanguage(chosen: Language): void {
  language = chosen;
  document.documentElement.lang = chosen;
  localStorage.setItem(STORAGE_KEY, chosen);
  notify();
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribe, currentLanguage);
}

export function useStrings<T extends StringTable>(table: T): Strings<T> {
  return stringsIn(table, useLanguage());
}
