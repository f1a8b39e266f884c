import { createHash, timingSafeEqual } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { Refusal } from '@salon/contract/errors';
import type { Health } from '@salon/contract/health';
import type { Hono } from 'hono';
import { readHealth } from '../jobs/health.ts';
import type { Deps } from '../runtime/deps.ts';
import { metricsOf } from '../runtime/metrics.ts';
import { admit } from './access.ts';
import type { Authenticators } from './feature.ts';
import { API_HEADERS } from './headers.ts';
import type { HttpEnv } from './route.ts';
import { sendJson } from './send-json.ts';

const READY_WITHIN_MS = 3_000;

function sameSecret(one: string, other: string): boolean {
  const digest = (text: string): Buffer => createHash('sha256').update(text).digest();
  return timingSafeEqual(digest(one), digest(other));
}

function healthInTime({ db }: Deps): Promise<Health | undefined> {
  const late = setTimeout(READY_WITHIN_MS, undefined, { ref: false });
  return Promise.race([readHealth(db).catch(() => undefined), late]);
}

function faultsOf(health: Health | undefined): Record<string, number> {
  return {
    database_down: health ? 0 : 1,
    database_read_only: health?.readOnly ? 1 : 0,
    jobs_overdue: health?.overdueJobs.length ?? 0,
    jobs_failing: health?.failingJobs.length ?? 0,
    clock_leap: health?.clockLeap ? 1 : 0,
  };
}

/** For load balancers and Prometheus, at the paths that they expect. */
export function mountMonitoring(app: Hono<HttpEnv>, deps: Deps, authenticators: Authenticators): void {
  app.get('/healthz', (c) => sendJson(deps, c, 200, { status: 'ok' }));

  // A late job is reported with a 200: taking every process from the load balancer would only add an outage to it.
  app.get('/readyz', async (c) => {
    const health = await healthInTime(deps);
    if (!health) throw new Refusal('unavailable', 'The database does not answer');
    if (health.readOnly) throw new Refusal('unavailable', 'The database is read-only', health);
    if (!Object.values(faultsOf(health)).some(Boolean)) return sendJson(deps, c, 200, { status: 'ready' });
    return sendJson(deps, c, 200, { status: 'degraded', ...health });
  });

  // A scraper cannot read a mailed code, so it has a token of its own.
  app.get('/metrics', async (c) => {
    const { metricsToken } = deps.config;
    const isScraper =
      metricsToken && sameSecret(c.req.header('authorization') ?? '', `Bearer ${metricsToken}`);
    if (!isScraper) await admit(deps, authenticators, 'admin', c);
    const { registry, faults } = metricsOf(deps);
    for (const [kind, count] of Object.entries(faultsOf(await healthInTime(deps))))
      faults.set({ kind }, count);
    const headers = { ...API_HEADERS, 'content-type': registry.contentType, 'cache-control': 'no-store' };
    return c.body(await registry.metrics(), 200, headers);
  });
}
