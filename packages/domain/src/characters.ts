import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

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
