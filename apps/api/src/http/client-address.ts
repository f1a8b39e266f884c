import { isIP, isIPv6 } from 'node:net';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';
import { familyOf } from '../base/address-list.ts';
import type { Deps } from '../runtime/deps.ts';
import type { HttpEnv } from './route.ts';

/**
 * Whom a limit per address counts. X-Forwarded-For is read from its end, and only while the hop that wrote the
 * entry is a trusted proxy: whatever stands before that, the client wrote itself.
 */
export function clientAddress({ config }: Pick<Deps, 'config'>, c: Context<HttpEnv>): string {
  const hops = (c.req.header('x-forwarded-for') ?? '').split(',');
  let address = c.env.incoming.socket.remoteAddress ?? '';
  while (config.trustedProxies?.check(address, familyOf(address))) {
    const earlier = hops.pop()?.trim() ?? '';
    if (!isIP(earlier)) break;
    address = earlier;
  }
  address = address.replace(/^::ffff:(?=.*\.)/i, '');
  // One IPv6 subscriber has a whole /64 to choose from.
  return isIPv6(address) ? `${expandIPv6(address).slice(0, 19).toLowerCase()}::/64` : address;
}
