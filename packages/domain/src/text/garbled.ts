// Text that was decoded with the wrong encoding, here or by whatever made the file.

/** Symbols of the Latin code pages that a name never has against an accented letter or another symbol, or inside a word. */
const RARE = '[¢-¥§¦¨ª¬¯±-³µ¶¸¹¼-¾÷†‡ˆ‰‹›˜ƒ‚ˇ˘˙˛˝]';
const ACCENTED = '[À-ÖØ-öø-İĲ-ž]';
/** Where Shift_JIS has the first byte of a kanji, they have one of these. */
const FIRST_BYTE = '[ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸŚśŤťŹź]';
const SECOND_BYTE = '[@-~¡-™]';

const SIGNS = [
  '[\\uFFFD\\u0080-\\u009F\\p{Surrogate}]',
  `${RARE}(${RARE}|´|${ACCENTED})|${ACCENTED}(?!ª)${RARE}|[A-Za-z](?!ª)${RARE}[a-z]`,
  `[À-ÿ]{4}|${ACCENTED}{5}|(?=${ACCENTED}{2})\\p{Ll}\\p{Lu}`,
  `${ACCENTED}[´©®«»]${ACCENTED}|[©®]${RARE}|»${ACCENTED}{2}|((?=${ACCENTED})\\p{Lu}){4}`,
  // UTF-8 read as Windows-1252, then as Shift_JIS.
  '[ÃÂ][¡-¿]|â€|[ã-é][¡-¿ŒœŠšŽž‘-•][¡-¿]|[縺繧繝][ｦ-ﾟ]',
  `(?![‘’]n’|\\p{L}{4})(${FIRST_BYTE}${SECOND_BYTE}){2}`,
  // Short words of other scripts in a Latin code page.
  `(?<!\\p{L})[À-ÖØ-öø-ÿ]{3}(?!\\p{L})|${RARE}[@-z]${RARE}`,
  // Windows-1252 read as Windows-1250, and Excel for Mac's own encoding read as either.
  'ń[aeiou]|ăo|(?<!\\p{L})Ĺ|\\p{Ll}[ŽŸŐÕ]|\\p{L}[ŽŸŐÕ]\\p{Ll}|ƒ\\p{L}',
  // What a spreadsheet saves for letters that its encoding lacks.
  '\\?{3}|^\\?+$',
];
const GARBLED = new RegExp(SIGNS.join('|'), 'u');

export function isGarbled(text: string): boolean {
  return GARBLED.test(text);
}
