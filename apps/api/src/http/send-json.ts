import { SERVER_TIME_HEADER } from '@salon/contract/endpoint';
import type { Context } from 'hono';
import type { StatusCode } from 'hono/utils/http-status';
import type { Deps } from '../runtime/deps.ts';
import { API_HEADERS, JSON_TYPE } from './headers.ts';
import type { HttpEnv } from './route.ts';

/** A reply for this caller alone. An undefined value sends no body. */
export function sendJson({ clock }: Deps, c: Context<HttpEnv>, status: StatusCode, value: unknown): Response {
  return c.newResponse(value === undefined ? null : JSON.stringify(value), status, {
    ...API_HEADERS,
    'content-type': JSON_TYPE,
    'cache-control': 'no-store',
    [SERVER_TIME_HEADER]: String(clock.now()),
  });
}
