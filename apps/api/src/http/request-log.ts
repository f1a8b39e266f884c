import { randomUUID } from 'node:crypto';
import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Deps } from '../runtime/deps.ts';
import { metricsOf } from '../runtime/metrics.ts';
import type { HttpEnv } from './route.ts';

/** One line a request. It names the route's pattern, since a real path may hold a voucher code or a barcode. */
export function requestLog(deps: Deps): MiddlewareHandler<HttpEnv> {
  const { requests } = metricsOf(deps);
  return async (c, next) => {
    const requestId = randomUUID();
    const startedMs = performance.now();
    c.set('requestId', requestId);
    c.env.outgoing.setHeader('x-request-id', requestId);
    await next();
    const status = c.env.outgoing.headersSent ? c.env.outgoing.statusCode : c.res.status;
    const ms = performance.now() - startedMs;
    const labels = { method: c.req.method, route: routePath(c), status };
    requests.observe(labels, ms / 1000);
    deps.log.info({ requestId, ...labels, ms: Math.round(ms) }, 'request');
  };
}
