import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { API_PREFIX } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';
import { getOpenApi } from '@salon/contract/service';
import type { Context, Hono } from 'hono';
import type { Deps } from '../runtime/deps.ts';
import { admit, authenticatorsOf, knownCallers } from './access.ts';
import { clientAddress } from './client-address.ts';
import { fairGate } from './fair-gate.ts';
import type { Feature } from './feature.ts';
import { bodyBytes, parse, parseIdempotencyKey, readJson } from './input.ts';
import { sendPrebuilt } from './prebuilt-reply.ts';
import type { ReadCache } from './read-cache.ts';
import { type HttpEnv, publicRead, type ReadInput, type Route } from './route.ts';
import { sendJson } from './send-json.ts';

/** An empty parameter, as in `?gender=&style=short`, is one that was left out. */
function queryOf(c: Context<HttpEnv>): Record<string, string> {
  return Object.fromEntries(Object.entries(c.req.query()).filter(([, value]) => value !== ''));
}

/** Every route passes through here: access first, then input, then its handler. */
export function mountApi(
  app: Hono<HttpEnv>,
  deps: Deps,
  features: readonly Feature[],
  cache: ReadCache,
): void {
  const authenticators = authenticatorsOf(features);
  const known = knownCallers(deps);
  const gate = fairGate();
  const routes: Route[] = [
    ...features.flatMap((feature) => feature.routes ?? []),
    publicRead(getOpenApi, {
      dependsOn: () => [],
      sharedMaxAgeSeconds: 300,
      read: async () => (await import('./openapi.ts')).describeApi(routes.map(({ endpoint }) => endpoint)),
    }),
  ];

  async function answer(route: Route, c: Context<HttpEnv>): Promise<Response> {
    const { endpoint } = route;
    const { incoming, outgoing } = c.env;
    const actor = await admit(deps, authenticators, endpoint.access, c);
    if (actor)
      known.set(incoming.headers.authorization ?? '', endpoint.access === 'customer' ? 'customer' : 'chain');
    const params = endpoint.params && parse(endpoint.params, c.req.param(), 'path');
    const query = endpoint.query && parse(endpoint.query, queryOf(c), 'query');

    if ('cached' in route) {
      const input = { deps, params, query } as ReadInput<typeof endpoint>;
      const reply = await cache.load(incoming.url ?? '', { endpoint, read: route.cached, input });
      sendPrebuilt(reply, incoming, outgoing);
      return RESPONSE_ALREADY_SENT;
    }

    const idempotencyKey = endpoint.idempotent ? parseIdempotencyKey(incoming) : undefined;
    const body = endpoint.body && parse(endpoint.body, await readJson(incoming), 'body');
    const file = endpoint.upload && bodyBytes(incoming, endpoint.upload.maxBytes);
    const result = await route.handle({ deps, actor, params, query, body, file, idempotencyKey, c });
    if (endpoint.produces) return result as Response;
    return endpoint.reply ? sendJson(deps, c, 200, result) : sendJson(deps, c, 204, undefined);
  }

  /** Strangers take turns. A cached read with no parameter in its path is shared among all who wait, so it needs none. */
  async function answerInTurn(route: Route, c: Context<HttpEnv>): Promise<Response> {
    const { headers, socket } = c.env.incoming;
    if (known.get(headers.authorization ?? '') || ('cached' in route && !route.endpoint.params))
      return answer(route, c);
    const endTurn = await gate(clientAddress(deps, c));
    try {
      if (socket.destroyed) throw new Refusal('invalid_request', 'The request was given up');
      return await answer(route, c);
    } finally {
      endTurn();
    }
  }

  for (const route of routes)
    app.on(route.endpoint.method, API_PREFIX + route.endpoint.path, (c) => answerInTurn(route, c));
  app.all('/api/*', () => {
    throw new Refusal('not_found', 'There is no such route');
  });
}
