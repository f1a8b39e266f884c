import { hash } from 'node:crypto';
import { plain, readCode } from '@salon/contract/typed-values';
import { Unreadable } from '@salon/domain/text/unreadable';

const [LONGEST_CODE, LONGEST_AT_GOOGLE, DIGEST_LENGTH] = [32, 64, 8];

/** A barcode has no room for separators in a code. One that is still too long ends in a digest of the whole. */
function barcodeCode(text: string): string {
  const written = plain(text).toUpperCase();
  if (/^\d([.,]\d+)?E\+\d+$/.test(written)) throw new Unreadable('code_rounded', text);
  const code = written.replace(/(?<=^\d+)\.0$/, '').replace(/(?<=\w)[-_ ]+(?=\w)/g, '');
  if (!/^[A-Z0-9]+$/.test(code) || written.length > LONGEST_AT_GOOGLE) return readCode(text);
  if (code.length <= LONGEST_CODE) return code;
  return (
    code.slice(0, LONGEST_CODE - DIGEST_LENGTH) + hash('sha256', code).slice(0, DIGEST_LENGTH).toUpperCase()
  );
}

export const withoutLeadingZeros = (text: string): string => text.replace(/^0+(?=.)/, '');

/** Reads a sheet's codes as ours. One that differs from a known code only by leading zeros is that code: Excel drops them. */
export function codeReader(knownCodes: Iterable<string>): (text: string) => string {
  const lookAlikes = new Map<string, string[]>();
  for (const code of knownCodes) {
    const key = withoutLeadingZeros(code);
    lookAlikes.set(key, [...(lookAlikes.get(key) ?? []), code]);
  }
  return (text) => {
    const code = barcodeCode(text);
    const known = lookAlikes.get(withoutLeadingZeros(code)) ?? [];
    if (known.includes(code)) return code;
    if (known.length > 1) throw new Unreadable('code_ambiguous', text);
    return known[0] ?? code;
  };
}
