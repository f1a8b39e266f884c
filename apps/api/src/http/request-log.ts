import { randomUUID } from 'node:crypto';
import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Deps } from '../runtime/deps.ts';
import type { HttpEnv } from './route.ts';

/** One line a request. It names the route's pattern, since a real path may hold a voucher code or a barcode. */
export function requestLog({ log }: Deps): MiddlewareHandler<HttpEnv> {
  return async (c, next) => {
    const requestId = randomUUID();
    const startedMs = performance.now();
    c.set('requestId', requestId);
    c.env.outgoing.setHeader('x-request-id', requestId);
    await next();
    const status = c.env.outgoing.headersSent ? c.env.outgoing.statusCode : c.res.status;
    const ms = Math.round(performance.now() - startedMs);
    log.info({ requestId, method: c.req.method, route: routePath(c), status, ms }, 'request');
  };
}
