import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** The longest real emoji has 15 UTF-16 units; without a bound, one "character" could be any size. */
export const MAX_UNITS_PER_CHARACTER = 16;

/** The length of a text as people count it: a family emoji is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function firstCharacters(text: string, count: number): string {
  if (text.length <= count) return text;
  let kept = '';
  let left = count;
  for (const character of splitGraphemes(text)) {
    if (left-- === 0) break;
    kept += character;
  }
  return kept;
}
