import { StoreCode } from '@salon/contract/fields';
import { Unreadable, type UnreadableCause } from '@salon/domain/unreadable';
import * as v from 'valibot';

/** Full-width digits and letters, and the typographic minus, as their plain forms. */
export function plain(text: string): string {
  return text.normalize('NFKC').replace('−', '-').trim();
}

export function readCode(text: string): string {
  const code = v.safeParse(StoreCode, plain(text));
  if (!code.success) throw new Unreadable(text ? 'code_invalid' : 'empty', text);
  return code.output;
}

/** NaN unless it is a plain decimal, with a point or a comma. */
function decimalOf(text: string): number {
  const decimal = plain(text).replace(',', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(decimal) ? Number(decimal) + 0 : Number.NaN;
}

/** Takes `3`, `3.0` and `3,00`, but not `3.000`, which is three thousand in some countries. */
export function readWholeNumber(text: string, min: number, max: number, cause: UnreadableCause): number {
  const value = /^\d+$/.test(text) ? Number(text) : decimalOf(text);
  const inRange = Number.isInteger(value) && value >= min && value <= max;
  if (!inRange || /^[1-9]\d{0,2}[.,]000$/.test(text)) throw new Unreadable(text ? cause : 'empty', text);
  return value;
}

export function readDegrees(text: string, limit: number, cause: UnreadableCause): number {
  const degrees = decimalOf(text.replace(/°$/, ''));
  if (!(Math.abs(degrees) <= limit)) throw new Unreadable(text ? cause : 'empty', text);
  return degrees;
}
