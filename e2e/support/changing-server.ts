import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface ChangingServer {
  url: string;
  /** From now on, the console's scripts and styles have other names, and the old ones are gone. */
  upgrade(): void;
  /** Drops every connection, and sends all later requests to another server. */
  replaceWith(url: string): void;
  close(): void;
}

/** One address in front of a running server, behind which that server can be upgraded or replaced. */
export async function startChangingServer(firstUrl: string): Promise<ChangingServer> {
  let serverUrl = firstUrl;
  let upgraded = false;
  const proxy = createServer((incoming, outgoing) => {
    const path = incoming.url ?? '/';
    if (upgraded && /^\/console\/assets\/(?!next\/)/.test(path)) return void outgoing.writeHead(404).end();
    const { 'accept-encoding': _encodings, 'if-none-match': _etag, ...headers } = incoming.headers;
    const forwarded = request(serverUrl + path.replace('/assets/next/', '/assets/'), {
      method: incoming.method,
      headers,
    });
    forwarded.on('error', () => outgoing.destroy());
    forwarded.on('response', async (reply) => {
      const { 'content-length': _length, ...rest } = reply.headers;
      outgoing.writeHead(reply.statusCode ?? 502, rest);
      if (!upgraded || !path.startsWith('/console/')) return void reply.pipe(outgoing);
      const body = await text(reply).catch(() => '');
      outgoing.end(body.replaceAll('assets/', 'assets/next/').replaceAll('revision:"', 'revision:"next'));
    });
    outgoing.on('close', () => forwarded.destroy());
    incoming.pipe(forwarded);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    upgrade() {
      upgraded = true;
    },
    replaceWith(url) {
      serverUrl = url;
      proxy.closeAllConnections();
    },
    close: () => proxy.close().closeAllConnections(),
  };
}
