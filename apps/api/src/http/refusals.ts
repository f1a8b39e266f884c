import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { ERROR_STATUS, Refusal } from '@salon/contract/errors';
import type { Context } from 'hono';
import { isForDeletedUser, isOutage } from '../db/errors.ts';
import type { Deps } from '../runtime/deps.ts';
import type { HttpEnv } from './route.ts';
import { sendJson } from './send-json.ts';

function asRefusal({ log }: Deps, err: unknown, requestId: string): Refusal {
  if (err instanceof Refusal) return err;
  if (isForDeletedUser(err)) return new Refusal('unauthenticated', 'This account no longer exists');
  if (isOutage(err)) {
    log.warn({ err, requestId }, 'request met an outage');
    return new Refusal('unavailable', 'The service is unavailable. Try again shortly');
  }
  log.error({ err, requestId }, 'request failed');
  return new Refusal('internal', `Something went wrong on our side (request ${requestId})`);
}

/** The one place where an error becomes a reply. */
export function sendRefusal(deps: Deps, c: Context<HttpEnv>, error: unknown): Response {
  const { code, message, details } = asRefusal(deps, error, c.get('requestId'));
  const { outgoing } = c.env;
  if (outgoing.headersSent) return RESPONSE_ALREADY_SENT;
  if (details?.retryAfterSeconds) outgoing.setHeader('retry-after', String(details.retryAfterSeconds));
  if (code === 'unauthenticated') outgoing.setHeader('www-authenticate', 'Bearer');
  return sendJson(deps, c, ERROR_STATUS[code], { error: { code, message, details } });
}
