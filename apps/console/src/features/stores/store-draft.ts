import type { StoreFields, StoreRecord } from '@salon/contract/store-records';
import { readCode, readDayHours, TYPED_FIELDS, type TypedField } from '@salon/contract/typed-values';
import { LANGUAGES } from '@salon/domain/people/profile';
import { formatDayHours } from '@salon/domain/stores/hours-text';
import type { Translations } from '@salon/domain/text/translations';
import { causeOf, type UnreadableCause } from '@salon/domain/text/unreadable';
import { isIsoDate } from '@salon/domain/time/dates';

const FIELDS = Object.keys(TYPED_FIELDS) as TypedField[];
export const DAYS = ['day0', 'day1', 'day2', 'day3', 'day4', 'day5', 'day6'] as const;

export type DraftText = 'code' | 'timeZone' | TypedField | (typeof DAYS)[number] | (typeof LANGUAGES)[number];

export interface SpecialDate {
  key: string;
  date: string;
  hours: string;
}

/** A store as the form holds it: all text, as typed. A language's code holds the name in that language. */
export type StoreDraft = Record<DraftText, string> & { special: SpecialDate[] };

interface DraftField {
  name: DraftText;
  of(store: Partial<StoreRecord>): string | number | null | undefined;
  /** Throws `Unreadable`. */
  check?(text: string): unknown;
}

const TEXTS: DraftField[] = [
  { name: 'code', of: (store) => store.code, check: readCode },
  ...FIELDS.map((name): DraftField => ({ name, of: (store) => store[name], check: TYPED_FIELDS[name] })),
  ...LANGUAGES.map(
    (name): DraftField => ({
      name,
      of: (store) => store.nameTranslations?.[name],
      check: TYPED_FIELDS.addressLine2,
    }),
  ),
  { name: 'timeZone', of: (store) => store.timeZone },
  ...DAYS.map(
    (name, day): DraftField => ({
      name,
      of: ({ hours }) => formatDayHours(hours?.weekly[day] ?? null),
      check: readDayHours,
    }),
  ),
];

export function draftOf(store: Partial<StoreRecord>): StoreDraft {
  const texts = Object.fromEntries(TEXTS.map(({ name, of }) => [name, String(of(store) ?? '')]));
  const special = Object.entries(store.hours?.special ?? {}).map(([date, periods]) => ({
    key: date,
    date,
    hours: formatDayHours(periods),
  }));
  return { ...(texts as Record<DraftText, string>), special };
}

export type Problem = UnreadableCause | 'dateInvalid' | 'dateRepeated';

/** What is wrong with a draft, by the path of each field. */
export function problemsOf(draft: StoreDraft): [path: string, problem: Problem][] {
  const checks = TEXTS.map(({ name, check }): [string, Problem | null] => [
    name,
    causeOf(() => check?.(draft[name])),
  ]);
  if (!draft.lat.trim() !== !draft.lon.trim())
    checks.push([draft.lat.trim() ? 'lon' : 'lat', 'position_incomplete']);
  for (const [index, { date, hours }] of draft.special.entries()) {
    const isRepeat = draft.special.findIndex((other) => other.date === date) < index;
    checks.push(
      [`special.${index}.date`, isIsoDate(date) ? (isRepeat ? 'dateRepeated' : null) : 'dateInvalid'],
      [`special.${index}.hours`, hours.trim() ? causeOf(() => readDayHours(hours)) : 'hours_invalid'],
    );
  }
  return checks.filter((check): check is [string, Problem] => check[1] !== null);
}

export function translationsOf(draft: StoreDraft): Translations {
  return Object.fromEntries(
    LANGUAGES.filter((language) => draft[language]).map((language) => [language, draft[language]]),
  );
}

/** For a draft with no problems. */
export function fieldsOf(draft: StoreDraft): Omit<StoreFields, 'active'> {
  const typed = Object.fromEntries(FIELDS.map((name) => [name, TYPED_FIELDS[name](draft[name])]));
  return {
    ...(typed as Pick<StoreFields, TypedField>),
    nameTranslations: translationsOf(draft),
    timeZone: draft.timeZone,
    hours: {
      weekly: DAYS.map((day) => readDayHours(draft[day])),
      special: Object.fromEntries(draft.special.map(({ date, hours }) => [date, readDayHours(hours) ?? []])),
    },
  };
}

/** What decides when the store is open, for comparing two drafts. */
export function timesOf(draft: StoreDraft): string {
  return JSON.stringify([draft.timeZone, DAYS.map((day) => draft[day]), draft.special]);
}

export interface Merged {
  draft: StoreDraft;
  /** The other person's value, for each field and special date that both changed differently. */
  clashes: Record<string, string>;
}

/** Lays my changes over someone else's, both made from `base`. Where both changed a thing, mine is kept and flagged. */
export function mergeDrafts(base: StoreDraft, mine: StoreDraft, theirs: StoreDraft): Merged {
  const clashes: Merged['clashes'] = {};
  function choose(name: string, read: (draft: StoreDraft) => string): string {
    const [before, my, their] = [read(base), read(mine), read(theirs)];
    if (my === before) return their;
    if (their !== before && their !== my) clashes[name] = their;
    return my;
  }

  const draft = { ...mine };
  for (const { name } of TEXTS) draft[name] = choose(name, (each) => each[name]);
  const dates = new Set([...mine.special, ...theirs.special].map(({ date }) => date));
  draft.special = [...dates]
    .sort()
    .map((date) => ({
      key: date,
      date,
      hours: choose(date, ({ special }) => special.find((each) => each.date === date)?.hours ?? ''),
    }))
    // A date that I removed and they changed stays, with their hours.
    .map((special) => ({ ...special, hours: special.hours || (clashes[special.date] ?? '') }))
    .filter(({ hours }) => hours);
  return { draft, clashes };
}
