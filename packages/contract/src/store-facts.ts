import { fullAddress } from '@salon/domain/stores/address';
import { formatDayHours, formatSpecialHours } from '@salon/domain/stores/hours-text';
import { WEEKDAY_NAMES } from '@salon/domain/time/dates';
import type { StoreFields } from './store-records.ts';

export interface FactWords {
  weekday(index: number): string;
  closed: string;
  yes: string;
  no: string;
}

const ENGLISH: FactWords = {
  weekday: (index) => WEEKDAY_NAMES[index]?.slice(0, 3) ?? '',
  closed: 'closed',
  yes: 'yes',
  no: 'no',
};

/** Such as `Mon-Fri 10:00-20:00; Sun closed`. Days whose hours are not listed are left out. */
function weekOf({ hours }: StoreFields, words: FactWords): string {
  const days = hours.weekly.map((day) => formatDayHours(day).replace('X', words.closed));
  let first = 0;
  return days
    .flatMap((text, day) => {
      if (text !== days[day - 1]) first = day;
      if (!text || text === days[day + 1]) return [];
      return `${first < day ? `${words.weekday(first)}-` : ''}${words.weekday(day)} ${text}`;
    })
    .join('; ');
}

const FACTS = {
  name: ({ name }) => name,
  otherNames: ({ nameTranslations }) =>
    Object.entries(nameTranslations)
      .sort()
      .map((pair) => pair.join(': '))
      .join(', '),
  address: fullAddress,
  position: ({ lat, lon }) => (lat === null ? '' : `${lat}, ${lon}`),
  phone: ({ phone }) => phone,
  website: ({ website }) => website,
  hours: weekOf,
  specialHours: ({ hours }, words) => formatSpecialHours(hours.special).replaceAll('X', words.closed),
  timeZone: ({ timeZone }) => timeZone,
  seats: ({ seats }) => String(seats ?? ''),
  active: ({ active }, words) => (active ? words.yes : words.no),
} satisfies Record<string, (store: StoreFields, words: FactWords) => string>;

export type Fact = keyof typeof FACTS;

/** A store as customers see it, for an import's report and the audit log. */
export function factsOf(store: StoreFields, words = ENGLISH): Record<Fact, string> {
  const facts = Object.entries(FACTS).map(([fact, describe]) => [fact, describe(store, words)]);
  return Object.fromEntries(facts);
}

export function changedFacts(
  { before, after }: { before: StoreFields | null; after: StoreFields },
  words = ENGLISH,
): [fact: Fact, old: string, now: string][] {
  const [old, now] = [before && factsOf(before, words), factsOf(after, words)];
  return (Object.keys(FACTS) as Fact[])
    .map((fact): [Fact, string, string] => [fact, old?.[fact] ?? '', now[fact]])
    .filter(([, was, is]) => was !== is);
}
