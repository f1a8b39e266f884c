// A store's ratings under all 216 combinations of filters are one short string, so that the hourly rollup writes
// a row for each store and a map reads a letter from each.
import type { SatisfactionFilters } from '@salon/contract/satisfaction';
import { AGE_BANDS, STYLES } from '@salon/domain/people/profile';
import { FILTER_GENDERS, NO_RATING, type Rating } from '@salon/domain/visits/satisfaction';

const RATINGS: Readonly<Record<string, Rating>> = {
  '-': NO_RATING,
  f: { face: 'frown', goodForYou: false },
  n: { face: 'neutral', goodForYou: false },
  s: { face: 'smile', goodForYou: false },
  S: { face: 'smile', goodForYou: true },
  B: { face: 'big_smile', goodForYou: true },
};

/** Null is no filter. */
export type Group = Partial<Record<keyof SatisfactionFilters, string | null>>;

function keyOf({ gender, ageBand, style }: Group): string {
  return [gender, ageBand, style].join();
}

const KEYS = [null, ...FILTER_GENDERS].flatMap((gender) =>
  [null, ...AGE_BANDS].flatMap((ageBand) =>
    [null, ...STYLES].map((style) => keyOf({ gender, ageBand, style })),
  ),
);

const LETTERS = Object.entries(RATINGS);

/** Groups that no filter selects are left out. */
export function toLetters(groups: readonly (Group & Rating)[]): string {
  const byKey = new Map(groups.map((group) => [keyOf(group), group]));
  return KEYS.map((key) => {
    const { face, goodForYou } = byKey.get(key) ?? NO_RATING;
    return LETTERS.find(([, rating]) => rating.face === face && rating.goodForYou === goodForYou)?.[0];
  }).join('');
}

/** From 1, as SQL counts. */
export function letterPosition(filters: SatisfactionFilters): number {
  return KEYS.indexOf(keyOf(filters)) + 1;
}

export function fromLetter(letter: string | null): Rating {
  return RATINGS[letter ?? '-'] ?? NO_RATING;
}
