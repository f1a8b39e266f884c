export const FACES = ['big_smile', 'smile', 'neutral', 'frown'] as const;
export type Face = (typeof FACES)[number];

/** `unstated` is not a filter. */
export const FILTER_GENDERS = ['female', 'male', 'other'] as const;

export const SATISFACTION_WINDOW_DAYS = 180;

/** Nothing is shown of a group of answers that came from fewer people than this. */
export const MIN_PEOPLE = 5;

/** Of one person's answers at one store in a calendar month, so that no regular decides its face. */
export const ANSWERS_COUNTED_A_MONTH = 3;

/** A group of answers. `scoreTotal` adds up all five scores of each. */
export interface Tally {
  answers: number;
  people: number;
  scoreTotal: number;
}

export interface Rating {
  face: Face | null;
  goodForYou: boolean;
}

export const NO_RATING: Rating = { face: null, goodForYou: false };

/** Means of 4.2, 3.4, 2.6 and 4.0, compared as whole numbers so that no rounding moves a store across a line. */
export function rate({ answers, people, scoreTotal }: Tally): Rating {
  if (people < MIN_PEOPLE) return NO_RATING;
  const reaches = (totalPerAnswer: number): boolean => scoreTotal >= totalPerAnswer * answers;
  const face = reaches(21) ? 'big_smile' : reaches(17) ? 'smile' : reaches(13) ? 'neutral' : 'frown';
  return { face, goodForYou: reaches(20) };
}
