import type { Access } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';
import type { Context } from 'hono';
import { LRUCache } from 'lru-cache';
import {
  type Customer,
  DEVICE_KEY_PREFIX,
  type Device,
  type Operator,
  requireStore,
} from '../runtime/actors.ts';
import type { Deps } from '../runtime/deps.ts';
import { perServer } from '../runtime/deps.ts';
import type { Authenticators, Feature } from './feature.ts';
import type { HttpEnv } from './route.ts';

/** `Authorization` headers that were accepted before. They earn a request priority, never access. */
export const knownCallers = perServer(() => new LRUCache<string, 'customer' | 'chain'>({ max: 10_000 }));

export function authenticatorsOf(features: readonly Feature[]): Authenticators {
  return Object.assign({}, ...features.map((feature) => feature.authenticators));
}

/** The caller, if the rule lets them in. A public route lets anyone in, and knows only a paired device. */
export async function admit(
  deps: Deps,
  authenticators: Authenticators,
  access: Access,
  c: Context<HttpEnv>,
): Promise<Customer | Operator | Device | undefined> {
  const token = /^Bearer +(\S+)$/i.exec(c.env.incoming.headers.authorization ?? '')?.[1];
  if (access === 'public')
    return token?.startsWith(DEVICE_KEY_PREFIX)
      ? authenticators.device(deps, token).catch(() => undefined)
      : undefined;
  if (!token) throw new Refusal('unauthenticated', 'Send a token as "Authorization: Bearer TOKEN"');
  if (access === 'customer') return authenticators.customer(deps, token);

  if (access === 'operator-or-counter' && token.startsWith(DEVICE_KEY_PREFIX))
    return admit(deps, authenticators, ['counter'], c);

  if (typeof access !== 'string') {
    const device = await authenticators.device(deps, token);
    if (!access.includes(device.kind)) throw new Refusal('forbidden', `A ${device.kind} may not do this`);
    return device;
  }

  const operator = await authenticators.operator(deps, token);
  if (access === 'admin' && operator.role !== 'admin')
    throw new Refusal('forbidden', 'Only an admin may do this');
  if (access === 'store-operator') requireStore(operator, (c.req.param('code') ?? '').toUpperCase());
  return operator;
}
