// A CSV file does not say what its encoding is, and a wrong guess can look like a name: "Plzeň" in Windows-1250 is
// "Plzeò" in Windows-1252, and "Hébert" in that is "H饕ert" in Shift_JIS.

const CONSONANT = '[b-df-hj-np-tv-xzB-DF-HJ-NP-TV-XZ]';
const START = '(?<!\\p{L})';
const END = '(?!\\p{L})';

/** Spellings whose bytes are the same letters, or no word at all, in the other Latin code pages. */
const WESTERN = [
  '[\\0-~\\u00A0éÉäÄöÖüÜóÓúÚåÅôÔÁ]|(?<=\\p{L})í|(?<=\\p{L})(?<![Aaeo]|ei|[ae]u)á|(?<=\\p{Ll})ß',
  '[ñÑ](?=[aeiouáéíóúAEIOU])|[çÇ](?=[aouãõóAOUÃÕ])|[ãÃ](?=[oO])|õ(?=es)',
  `(?<=${CONSONANT}i?|[qg]u)è(?=${CONSONANT}{1,2}u?e|s${END})|ê(?=t(e|${END}))|â(?=teau)|${START}Î(?=le)|[àÀ]${END}`,
  `(?<=${CONSONANT}|${START})(?<![tp])[øØæ](?=${CONSONANT}|y)|(?<=[bds])ø${END}`,
  `’(?=s${END})|(?<=${START}[dlDLO])’|(?<= )[–—•·](?= )|–(?=[A-Z][a-z])|(?<=^| )[‘“«](?=\\w\\w)|(?<=\\w\\w)[”»®]${END}`,
  '(?<=\\d|[nN]\\.?)[º°ª]|[€£](?=\\d)',
];

const JAPANESE = '[^\\0-~　、。・！-／]';
/** A character or two within a Latin word, or a half-width kana on its own. */
const STRAY = [
  `[a-z]${JAPANESE}(?!${JAPANESE})|(?<!${JAPANESE})${JAPANESE}[a-z]`,
  `[A-Za-z]${JAPANESE}{2}[a-z]|(?<![｡-ﾟ])[ｦ-ﾝ](?<!ｰ)(?![｡-ﾟ])`,
];

/** What may be a misreading, in each encoding that cannot vouch for itself as Unicode does. */
const DOUBTS: Record<string, RegExp> = {
  'Windows-1252': new RegExp(`(?!${WESTERN.join('|')})[^]|[À-ÿ]{3}`, 'u'),
  SHIFT_JIS: new RegExp(STRAY.join('|')),
};

export function isDoubtful(text: string, guessedEncoding: string): boolean {
  return DOUBTS[guessedEncoding]?.test(text) ?? false;
}
