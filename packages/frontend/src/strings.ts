import type { Language } from '@salon/domain/people/profile';

/** A text, or a function that words one from values. */
type Wording = string | ((...values: never[]) => string);

export type StringTable = Record<string, Record<Language, Wording>>;

export type Strings<T extends StringTable> = {
  [K in keyof T]: T[K]['en'] extends string ? string : T[K]['en'];
};

/** A feature's texts, each in every language. */
export function defineStrings<T extends StringTable>(
  table: T & { [K in keyof T]: { ja: Strings<T>[K] } },
): T {
  return table;
}

const chosen: Record<Language, WeakMap<StringTable, unknown>> = { en: new WeakMap(), ja: new WeakMap() };

/** The same object each time, so that React can compare it. */
export function stringsIn<T extends StringTable>(table: T, language: Language): Strings<T> {
  const known = chosen[language];
  if (!known.has(table))
    known.set(table, Object.fromEntries(Object.entries(table).map(([key, text]) => [key, text[language]])));
  return known.get(table) as Strings<T>;
}

/** `counted(1, 'store')` is "1 store", and `counted(1200, 'store')` is "1,200 stores". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}
