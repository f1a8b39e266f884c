import { createHash, timingSafeEqual } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { Refusal } from '@salon/contract/errors';
import { sql } from 'drizzle-orm';
import type { Hono } from 'hono';
import type { Deps } from '../runtime/deps.ts';
import type { Authenticators } from '../runtime/feature.ts';
import { admit } from './access.ts';
import { API_HEADERS } from './headers.ts';
import { metricsOf } from './metrics.ts';
import type { HttpEnv } from './route.ts';
import { sendJson } from './send-json.ts';

const READY_WITHIN_MS = 3_000;

function sameSecret(one: string, other: string): boolean {
  const digest = (text: string): Buffer => createHash('sha256').update(text).digest();
  return timingSafeEqual(digest(one), digest(other));
}

/** For load balancers and Prometheus, at the paths that they expect. */
export function mountMonitoring(app: Hono<HttpEnv>, deps: Deps, authenticators: Authenticators): void {
  app.get('/healthz', (c) => sendJson(deps, c, 200, { status: 'ok' }));

  // Only the database counts: without any other service, the rest of the product still works.
  app.get('/readyz', async (c) => {
    const answered = deps.db.execute(sql`select 1`).then(Boolean, () => false);
    if (!(await Promise.race([answered, setTimeout(READY_WITHIN_MS, false, { ref: false })])))
      throw new Refusal('unavailable', 'The database does not answer');
    return sendJson(deps, c, 200, { status: 'ready' });
  });

  // A scraper cannot read a mailed code, so it has a token of its own.
  app.get('/metrics', async (c) => {
    const { metricsToken } = deps.config;
    const isScraper =
      metricsToken && sameSecret(c.req.header('authorization') ?? '', `Bearer ${metricsToken}`);
    if (!isScraper) await admit(deps, authenticators, 'admin', c);
    const { registry } = metricsOf(deps);
    const headers = { ...API_HEADERS, 'content-type': registry.contentType, 'cache-control': 'no-store' };
    return c.body(await registry.metrics(), 200, headers);
  });
}
