// A CSV file does not say what its encoding is, and a wrong guess can look like a name: "Plzeň" in Windows-1250 is
// "Plzeò" in Windows-1252, and "Hébert" in that is "H饕ert" in Shift_JIS.

import { RARE_LETTER } from './garbled.ts';

const CONSONANT = '[b-df-hj-np-tv-xzB-DF-HJ-NP-TV-XZ]';
const START = '(?<!\\p{L})';
const END = '(?!\\p{L})';
/** Within a word in small letters. A capital of DOS or the Mac often has the byte of a small letter here. */
const SMALL = `(?:(?<=\\p{Ll})(?!.\\p{Lu})|(?<=${START}\\p{Lu})(?=.\\p{Ll}))`;

/** Spellings whose bytes are the same letters, or no word at all, in the other Latin code pages. */
const SURELY_WESTERN = [
  `${SMALL}([öüß]|ñ(?=[aeiouáéíóú])|ã(?=o${END})|õ(?=es)|ó(?=n${END})|ø(?=[rldjy]|be))`,
  `${SMALL}(?<=${CONSONANT})(é(?![aou])|á(?![ae])|[íôú])`,
  `${START}[ÉÜ](?=[a-z]{2})|(?<=[A-Z]{2})É|(?<=[A-Z])Ü(?=[A-Z]{2})`,
  `(?<=[a-z][eyk])’(?=s${END})|(?<= )–(?= )|(?<=\\d|[nN]\\.?)[º°ª]|£(?=\\d)`,
].join('|');

/** Spellings that are words in a code page of DOS or the Mac too, which the ones above rule out. */
const ALSO_WESTERN = [
  `${SMALL}([éäåóôúí]|(?<![Aaeo]|ei|[ae]u)á|ç(?=[aouãõó]))`,
  `${START}[ÄÅÖÓÚÁÉÜ]|(?<=[A-Z])[ÄÅÖÓÚÁÔÜÉ]|Ñ(?=[AEIOU])|Ç(?=[AOUÃÕ])|Ã(?=O)`,
  `(?<=${CONSONANT}i?|[qg]u)è(?![ck])(?=${CONSONANT}{1,2}u?e|s${END})|ê(?=t(e|${END}))|â(?=teau)|${START}Î(?=le)|[àÀ]${END}`,
  `(?<=${CONSONANT}|${START})(?<![tpTP])[øØæ](?![bB]|ti)(?=${CONSONANT}|y)|(?<=[ds])ø${END}`,
  `’(?=s${END})|(?<=${START}[dlDLO])’|(?<= )[—•·](?= )|–(?=[A-Z][a-z])`,
  `${START}[‘“](?=\\w\\w)|(?<=\\w\\w)[”®]${END}|€|\\u00A0(?![a-z])`,
].join('|');

const JAPANESE = '[^\\0-~　、。・！-／]';
const OTHER = '[^\\0-~]';
const LATIN = `(?!${RARE_LETTER}|(?<=[A-Z])[à-ÿ][A-Z]|(?<=[A-Z]{2})[à-ÿ])[À-ʼḀ-ṯẠ-ỹ]`;
const ALPHABETS = ['Ά-ώ', 'Ѐ-џҐґ', 'Ա-և', 'א-ת', 'ء-ْٹ-ے', 'ހ-ް'];
/** Characters of three bytes or more that are in everyday use. Hangul is kept apart, as no word mixes it with these. */
const WIDE = '[\\u0900-\\u33FF\\u4E00-\\u9FFF\\uF900-\\u{323AF}]';
const HANGUL = '[가-힣]';
const alone = (character: string): string => `(?<![A-Za-z]|${OTHER})${character}(?![@-~]|${OTHER})`;
const MARK = alone('[¡-¿×]');
const ONE_LETTER_WORD = alone('[àáåèéíóöøÀÁÅÈÉÍÓÖØ]');

/** A word or two in another encoding can be valid UTF-8, as "長畑町" in EUC-JP is "ĹȪĮ". They do not then spell these. */
const SURELY_UTF8 = [
  '^[\\0-~]*$|^\\uFEFF',
  `[A-Za-z]${LATIN}|${LATIN}[A-Za-zẠ-ỹ]`,
  ...ALPHABETS.map((letters) => `${START}[${letters}]{3}`),
  `(?<!${OTHER})(${WIDE}{2}|${HANGUL}{2})|${alone(`(${WIDE}|${HANGUL})`)}|[A-Z][棟館]`,
  // Marks and short words among plain words and numbers.
  `[A-Za-z][ -](${MARK}|${ONE_LETTER_WORD})|(${MARK}|${ONE_LETTER_WORD})[ -][A-Za-z]`,
  `[\\u2000-\\u215F☀-➿🌀-🫶]|[A-Za-z\\d.][\\u00A0-©«-¿](?!${OTHER})|(?<!${OTHER})[\\u00A0-©«-¿×][A-Za-z\\d]|[\\d.M]ª`,
].join('|');

interface Guess {
  /** What the file must have somewhere. */
  sign: RegExp;
  /** What it must not have anywhere. */
  stray?: RegExp;
}

const GUESSES: Record<string, Guess> = {
  'utf-8': { sign: new RegExp(SURELY_UTF8, 'u') },
  'windows-1252': {
    sign: new RegExp(SURELY_WESTERN, 'u'),
    stray: new RegExp(`(?![\\0-~]|${SURELY_WESTERN}|${ALSO_WESTERN})[^]|[À-ÿ]{3}`, 'u'),
  },
  shift_jis: {
    // The words of a store's name or address.
    sign: /[\p{Script=Han}ぁ-ヶー][店都道府県市区町村駅]|(?<![a-z])[ぁ-ヶー]{3}|[ぁ-ヶー]{3}(?![a-z])|店舗|住所|丁目/u,
    // A character or two within a Latin word.
    stray: new RegExp(`[A-Za-z]${JAPANESE}{1,2}[a-z]`),
  },
};

const BEYOND_ASCII = /[^\0-~]/;

/**
 * Matches the cells that may be misread, in a file that starts with `head` in the encoding that was guessed for it.
 * Doubt about one word is doubt about the encoding, and so about every letter beyond ASCII.
 */
export function doubtfulText(head: string, guessedEncoding: string): RegExp | undefined {
  const guess = GUESSES[guessedEncoding.toLowerCase()];
  if (!guess) return undefined;
  return guess.sign.test(head.normalize()) && !guess.stray?.test(head) ? guess.stray : BEYOND_ASCII;
}
