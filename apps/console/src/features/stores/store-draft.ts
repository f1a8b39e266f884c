import type { StoreFields, StoreRecord } from '@salon/contract/store-records';
import {
  readCode,
  readDayHours,
  readLatitude,
  readLine,
  readLongitude,
  readSeats,
} from '@salon/contract/typed-values';
import { formatDayHours } from '@salon/domain/stores/hours-text';
import { causeOf, type UnreadableCause } from '@salon/domain/text/unreadable';
import { isIsoDate } from '@salon/domain/time/dates';

const LINES = ['name', 'address', 'addressLine2', 'locality', 'area', 'postalCode'] as const;
export const DAYS = ['day0', 'day1', 'day2', 'day3', 'day4', 'day5', 'day6'] as const;
const TEXTS = ['code', ...LINES, 'lat', 'lon', 'timeZone', 'seats', ...DAYS] as const;

export type DraftText = (typeof TEXTS)[number];

export interface SpecialDate {
  key: string;
  date: string;
  hours: string;
}

/** A store as the form holds it: all text, as typed. */
export type StoreDraft = Record<DraftText, string> & { special: SpecialDate[] };

export function blankDraft(timeZone: string): StoreDraft {
  const texts = Object.fromEntries(TEXTS.map((field) => [field, ''])) as Record<DraftText, string>;
  return { ...texts, timeZone, special: [] };
}

export function draftOf(store: StoreRecord): StoreDraft {
  const draft = blankDraft(store.timeZone);
  for (const field of ['code', ...LINES, 'lat', 'lon', 'seats'] as const)
    draft[field] = String(store[field] ?? '');
  for (const [weekday, day] of DAYS.entries())
    draft[day] = formatDayHours(store.hours.weekly[weekday] ?? null);
  draft.special = Object.entries(store.hours.special).map(([date, periods]) => ({
    key: date,
    date,
    hours: formatDayHours(periods),
  }));
  return draft;
}

export type Problem = UnreadableCause | 'dateInvalid' | 'dateRepeated';

/** What is wrong with a draft, by the path of each field. */
export function problemsOf(draft: StoreDraft): [path: string, problem: Problem][] {
  const checks: [string, Problem | null][] = [
    ['code', causeOf(() => readCode(draft.code))],
    ['lat', causeOf(() => readLatitude(draft.lat))],
    ['lon', causeOf(() => readLongitude(draft.lon))],
    ['seats', causeOf(() => readSeats(draft.seats))],
  ];
  for (const field of LINES) checks.push([field, causeOf(() => readLine(field, draft[field]))]);
  for (const day of DAYS) checks.push([day, causeOf(() => readDayHours(draft[day]))]);
  for (const [index, { date, hours }] of draft.special.entries()) {
    const isRepeat = draft.special.findIndex((other) => other.date === date) < index;
    checks.push(
      [`special.${index}.date`, isIsoDate(date) ? (isRepeat ? 'dateRepeated' : null) : 'dateInvalid'],
      [`special.${index}.hours`, hours.trim() ? causeOf(() => readDayHours(hours)) : 'hours_invalid'],
    );
  }
  return checks.filter((check): check is [string, Problem] => check[1] !== null);
}

/** For a draft with no problems. */
export function fieldsOf(
  draft: StoreDraft,
): Omit<StoreFields, 'active' | 'phone' | 'website' | 'nameTranslations'> {
  const { name, address, addressLine2, locality, area, postalCode, timeZone } = draft;
  return {
    ...{ name, address, addressLine2, locality, area, postalCode, timeZone },
    lat: readLatitude(draft.lat),
    lon: readLongitude(draft.lon),
    seats: readSeats(draft.seats),
    hours: {
      weekly: DAYS.map((day) => readDayHours(draft[day])),
      special: Object.fromEntries(draft.special.map(({ date, hours }) => [date, readDayHours(hours) ?? []])),
    },
  };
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
  for (const field of TEXTS) draft[field] = choose(field, (each) => each[field]);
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
