import { LANGUAGES, type Language } from '@salon/domain/people/profile';
import { type Strings, type StringTable, stringsIn } from '@salon/frontend/strings';
import * as v from 'valibot';
import { currentLanguage } from '../../strings/language';

const Words = v.object({ title: v.string(), body: v.string() });
type Words = v.InferOutput<typeof Words>;

export const Alert = v.object({
  /** Scheduling an id again replaces it. Ids that start with `account.` are cancelled at sign-out. */
  id: v.string(),
  /** By the server's clock. When it has passed, the alert shows at once. */
  atMs: v.number(),
  ...Words.entries,
  /** The customer may change language before the alert is due. */
  translations: v.optional(v.record(v.string(), Words)),
  /** The screen that a tap opens. */
  route: v.string(),
});

export type Alert = v.InferOutput<typeof Alert>;

/** What a tapped notification carries. Only a path of the app is followed. */
export const Tapped = v.object({ route: v.pipe(v.string(), v.regex(/^\/(?!\/)/)) });

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

/** Alerts about a place in line, which must wake a sleeping phone. */
export const LINE_ALERTS = 'account.queue.';

/** An alert's words, in every language. */
export function worded<T extends StringTable>(
  table: T,
  word: (t: Strings<T>, language: Language) => Words,
): Pick<Alert, 'title' | 'body' | 'translations'> {
  const inLanguage = (language: Language): Words => word(stringsIn(table, language), language);
  const translations = Object.fromEntries(LANGUAGES.map((language) => [language, inLanguage(language)]));
  return { ...inLanguage(currentLanguage()), translations };
}

export function wordsOf(alert: Alert, language: Language): Words {
  return alert.translations?.[language] ?? alert;
}
