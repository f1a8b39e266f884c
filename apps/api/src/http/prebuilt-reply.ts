import type { IncomingMessage, ServerResponse } from 'node:http';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { sha256 } from '../base/sha256.ts';
import { API_HEADERS, JSON_TYPE } from './headers.ts';

const MIN_COMPRESSED_BYTES = 1_024;
const SHORT_BYTES = 4_096;
/** Readers wait for this after each write. It takes a quarter less time than the defaults, for 4% more bytes. */
const GZIP = { level: 5, chunkSize: 128 * 1_024 };

interface Variant {
  /** Names and values in turn: the form that Node writes fastest. */
  headers: string[];
  /** Short ones are Latin-1 text, which Node sends in one piece with the headers. */
  body: Buffer | string;
}

/** Everything that a reply needs, so that sending it is two calls. */
export interface PrebuiltReply {
  etag: string;
  notModified: string[];
  plain: Variant;
  gzipped: Variant | undefined;
}

export async function prebuild(json: string, sharedMaxAgeSeconds: number): Promise<PrebuiltReply> {
  const body = Buffer.from(json);
  const compressing = body.length < MIN_COMPRESSED_BYTES ? undefined : promisify(gzip)(body, GZIP);
  const etag = `"${sha256(body).slice(0, 22)}"`;
  const notModified = Object.entries({
    // Weak, because the plain and the compressed bytes share it.
    etag: `W/${etag}`,
    'cache-control': `public, max-age=0, s-maxage=${sharedMaxAgeSeconds}`,
    vary: 'Accept-Encoding',
  }).flat();
  const variant = (bytes: Buffer, ...extra: string[]): Variant => ({
    headers: [
      ...notModified,
      ...Object.entries({
        ...API_HEADERS,
        'content-type': JSON_TYPE,
        'content-length': String(bytes.length),
      }).flat(),
      ...extra,
    ],
    // Either way a copy: zlib's result would keep its whole chunk alive.
    body: bytes.length < SHORT_BYTES ? bytes.toString('latin1') : Buffer.from(bytes),
  });
  const compressed = await compressing;
  return {
    etag,
    notModified,
    plain: variant(body),
    gzipped: compressed && variant(compressed, 'content-encoding', 'gzip'),
  };
}

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

export function sendPrebuilt(
  reply: PrebuiltReply,
  { headers }: IncomingMessage,
  response: ServerResponse,
): void {
  if (headers['if-none-match']?.includes(reply.etag)) {
    response.writeHead(304, reply.notModified).end();
    return;
  }
  const variant =
    reply.gzipped && ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '') ? reply.gzipped : reply.plain;
  response.writeHead(200, variant.headers).end(variant.body, 'latin1');
}
