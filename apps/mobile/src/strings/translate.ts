import type { Language } from '@salon/domain/profile';
import { createInstance } from 'i18next';
import { useMemo } from 'react';
import { currentLanguage, useLanguage } from './language';

interface Wording {
  /** With `one` and `other`, the value `count` chooses. */
  readonly en: string | { readonly one: string; readonly other: string };
  readonly ja: string;
}

type Table = Readonly<Record<string, Wording>>;

export interface Strings<T extends Table> {
  readonly namespace: string;
  readonly table: T;
}

type Blanks<S> = S extends `${string}{{${infer Name}}}${infer Rest}` ? Name | Blanks<Rest> : never;

type Values<W extends Wording> = [Blanks<W['ja']>] extends [never]
  ? []
  : [values: Record<Blanks<W['ja']>, string | number>];

export type Translate<S extends Strings<Table>> = <K extends keyof S['table'] & string>(
  key: K,
  ...values: Values<S['table'][K]>
) => string;

const i18n = createInstance({
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});
void i18n.init();

/** A feature's strings. They load with the feature, so there is no list of them to keep. */
export function defineStrings<const T extends Table>(namespace: string, table: T): Strings<T> {
  const english: Record<string, string> = {};
  const japanese: Record<string, string> = {};
  for (const [key, { en, ja }] of Object.entries(table)) {
    japanese[key] = ja;
    english[key] = typeof en === 'string' ? en : en.other;
    if (typeof en !== 'string') english[`${key}_one`] = en.one;
  }
  i18n.addResourceBundle('en', namespace, english).addResourceBundle('ja', namespace, japanese);
  return { namespace, table };
}

/** For text outside a screen, such as a notification, or in a language other than the app's. */
export function translator<S extends Strings<Table>>(
  strings: S,
  language: Language = currentLanguage(),
): Translate<S> {
  return (key, ...[values]) => {
    const count = (values as { count?: unknown } | undefined)?.count;
    return i18n.t(key, {
      lng: language,
      ns: strings.namespace,
      replace: values,
      count: typeof count === 'number' ? count : undefined,
    }) as string;
  };
}

export function useStrings<S extends Strings<Table>>(strings: S): Translate<S> {
  const language = useLanguage();
  return useMemo(() => translator(strings, language), [strings, language]);
}
