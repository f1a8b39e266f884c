/** In the order that they are asked, which is the order of an answer's scores. */
export const QUESTIONS = ['cut', 'speed', 'manner', 'cleanliness', 'return'] as const;
export type Question = (typeof QUESTIONS)[number];

export const SCORES = [1, 2, 3, 4, 5] as const;
export type Score = (typeof SCORES)[number];

export const MAX_COMMENT_CHARACTERS = 1_000;

export function scoreTotal(scores: readonly number[]): number {
  return scores.reduce((total, score) => total + score, 0);
}
