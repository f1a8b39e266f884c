import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { SERVER_TIME_HEADER } from '@salon/contract/endpoint';
import type { Context } from 'hono';
import type { Deps } from '../runtime/deps.ts';
import { API_HEADERS, JSON_TYPE } from './headers.ts';
import type { HttpEnv } from './route.ts';

const HEADERS = Object.entries({
  ...API_HEADERS,
  'content-type': JSON_TYPE,
  'cache-control': 'no-store',
}).flat();

/**
 * A reply for this caller alone. An undefined value sends no body. It goes straight to the socket, which spares a
 * `Response` and its `Headers`, so set any other header on `c.env.outgoing`.
 */
export function sendJson({ clock }: Deps, c: Context<HttpEnv>, status: number, value: unknown): Response {
  const body = JSON.stringify(value);
  const headers = [...HEADERS, SERVER_TIME_HEADER, String(clock.now())];
  if (body) headers.push('content-length', String(Buffer.byteLength(body)));
  c.env.outgoing.writeHead(status, headers).end(body);
  return RESPONSE_ALREADY_SENT;
}
