import CRC32 from 'crc-32';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';
import { CARD_LANGUAGES } from './card-languages.ts';
import { CutRequestSchema } from './cut-request.ts';

const LINK_VERSION = 1;

/** Above the longest card that the editor can make. */
export const MAX_FRAGMENT_LENGTH = 16_000;
const MAX_CARD_BYTES = 24_000;

const CardSchema = v.object({ ...CutRequestSchema.entries, customerLanguage: v.picklist(CARD_LANGUAGES) });

/** What is handed over: no photo, title, name, date or id. */
export type Card = v.InferOutput<typeof CardSchema>;
export type CardLinkProblem = 'empty' | 'damaged' | 'tooLarge' | 'newerVersion';

function checksum(text: string): string {
  return (CRC32.bstr(text) >>> 0).toString(16).padStart(8, '0');
}

/** `VERSION.CARD.CHECKSUM`, for the part of a URL after `#`, which browsers never send. */
export function encodeCard(card: Card): string {
  const packed = deflateSync(strToU8(JSON.stringify(v.parse(CardSchema, card))), { level: 9 });
  const base64url = btoa(strFromU8(packed, true)).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
  const body = `${LINK_VERSION}.${base64url}`;
  return `${body}.${checksum(body)}`;
}

export function decodeCard(fragment: string): { card: Card } | { problem: CardLinkProblem } {
  if (fragment === '') return { problem: 'empty' };
  if (fragment.length > MAX_FRAGMENT_LENGTH) return { problem: 'tooLarge' };
  const [, version, base64url = '', sum] = /^(\d+)\.([\w-]+)\.([0-9a-f]{8})$/.exec(fragment) ?? [];
  if (sum !== checksum(`${version}.${base64url}`)) return { problem: 'damaged' };
  if (Number(version) > LINK_VERSION) return { problem: 'newerVersion' };
  try {
    const packed = strToU8(atob(base64url.replace(/-/g, '+').replace(/_/g, '/')), true);
    // A fixed buffer bounds what a small link can unpack to.
    const bytes = inflateSync(packed, { out: new Uint8Array(MAX_CARD_BYTES + 1) });
    if (bytes.length > MAX_CARD_BYTES) return { problem: 'tooLarge' };
    return { card: v.parse(CardSchema, JSON.parse(strFromU8(bytes))) };
  } catch {
    return { problem: 'damaged' };
  }
}
