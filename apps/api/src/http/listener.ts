import type { RequestListener } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Refusal } from '@salon/contract/errors';
import { Hono } from 'hono';
import type { Deps } from '../runtime/deps.ts';
import { metricsOf } from '../runtime/metrics.ts';
import { authenticatorsOf, knownCallers } from './access.ts';
import { mountApi } from './api.ts';
import type { Feature } from './feature.ts';
import { watchHalfSent } from './half-sent.ts';
import { mountMonitoring } from './monitoring.ts';
import { mountPages } from './pages.ts';
import { type PrebuiltReply, sendPrebuilt } from './prebuilt-reply.ts';
import { createReadCache } from './read-cache.ts';
import { sendRefusal } from './refusals.ts';
import { requestLog } from './request-log.ts';
import type { HttpEnv } from './route.ts';

export function createListener(deps: Deps, features: readonly Feature[]): RequestListener {
  const cache = createReadCache(deps);
  const metrics = metricsOf(deps);
  const known = knownCallers(deps);
  const watch = watchHalfSent();
  const app = new Hono<HttpEnv>();
  app.use(requestLog(deps));
  mountApi(app, deps, features, cache);
  mountMonitoring(app, deps, authenticatorsOf(features));
  for (const [path, handle] of features.flatMap(({ pages = {} }) => Object.entries(pages)))
    app.get(path, (c) => handle(deps, c));
  mountPages(app, deps);
  app.notFound((c) => sendRefusal(deps, c, new Refusal('not_found', 'There is nothing at this address')));
  app.onError((error, c) => sendRefusal(deps, c, error));
  const throughHono = getRequestListener(async (request, env) => {
    const response = await app.fetch(request, env);
    // For a HEAD request Hono makes a reply of its own, even when the route has written to the socket itself.
    return env.outgoing.headersSent ? RESPONSE_ALREADY_SENT : response;
  });

  const routed: RequestListener = (request, response) => {
    if (known.peek(request.headers.authorization ?? '') !== 'chain') watch(request);
    void throughHono(request, response);
  };

  // A cached public read needs no routing, parsing or log line, and those would halve its speed.
  return (request, response) => {
    const url = (request.method === 'GET' && request.url) || '';
    const send = (reply: PrebuiltReply): void => {
      metrics.cachedReads++;
      sendPrebuilt(reply, request, response);
    };
    const ready = cache.peek(url);
    if (ready) return send(ready);
    const next = cache.renew(url);
    if (next) next.then(send, () => routed(request, response));
    else routed(request, response);
  };
}
