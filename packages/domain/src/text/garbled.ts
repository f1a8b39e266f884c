// Text that was decoded with the wrong encoding, here or by whatever made the file.

/** Symbols of the Latin code pages that a name never has against an accented letter or another symbol, or inside a word. */
const RARE = '[¢-¥§¦¨ª¬¯±-³µ¶¸¹¼-¾÷†‡ˆ‰‹›˜ƒ‚ˇ˘˙˛˝]';
const ACCENTED = '[À-ÖØ-öø-ž]';
/** Where Shift_JIS has the first byte of a kanji, Windows-1252 has one of these. */
const FIRST_BYTE = '[ƒ„…†‡ˆ‰‹Œ‘’“”•–—˜™›œŸ]';
/** Phonetic signs, and letters that no widely written alphabet has. */
export const RARE_LETTER = '(?![ƏəƠơƯưȘ-țʻʼ])[\\u0180-\\u02FF]';

const SIGNS = [
  '[\\uFFFD\\u0080-\\u009F\\p{Surrogate}]|^\\p{M}',
  `${RARE}(${RARE}|´|${ACCENTED})|${ACCENTED}(?!ª)${RARE}|[A-Za-z](?!ª)${RARE}[a-z]|[À-ÿ]{5}`,
  // UTF-8 read as Windows-1252, then as Shift_JIS.
  '[ÃÂ][¡-¿]|â€|[ã-é][¡-¿ŒœŠšŽž‘-•][¡-¿]|[縺繧繝][ｦ-ﾟ]',
  // Shift_JIS read as Windows-1252, but not a letter between marks, as in "Cut–n–Go".
  `(?!\\p{P}[a-zA-Z]\\p{P})(${FIRST_BYTE}[@-~¡-ÿŒ-™]){2}`,
  // Other encodings' bytes that happen to be valid UTF-8.
  '[À-˿][\\u0370-\\u07FF]|[\\u0370-\\u07FF][À-˿]|[\\u03E2-\\u03FF]',
  `^(?=[\\0-@¡-\\u036F]*$).*(${RARE_LETTER}[¡-\\u036F]|[¡-\\u036F]${RARE_LETTER})`,
  // The shifts and escapes of ISO 2022, whose other bytes are all ASCII, and a converter's stand-in for a letter.
  '[\\x0E\\x0F\\x1A\\x1B]',
  // What a spreadsheet saves for letters that its encoding lacks.
  '\\?{3}|^\\?+$',
];
const GARBLED = new RegExp(SIGNS.join('|'), 'u');

export function isGarbled(text: string): boolean {
  return GARBLED.test(text);
}
