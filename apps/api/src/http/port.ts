import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener, type ServerResponse } from 'node:http';
import { type AddressInfo, isIPv6, type Socket } from 'node:net';
import { UserError } from '../base/user-error.ts';

const DRAIN_MS = 25_000;
const IDLE_CHECK_MS = 50;
const LIMITS = {
  // Above the 60 seconds for which load balancers reuse a connection.
  keepAliveTimeout: 65_000,
  headersTimeout: 20_000,
  connectionsCheckingInterval: 5_000,
};

export interface Address {
  host: string;
  port: number;
}

export interface Port {
  url: string;
  /** Requests that came before this call have been waiting, and are answered now. */
  answerWith(listener: RequestListener): void;
  /** Takes no more requests, and resolves when those under way are done. */
  close(): Promise<void>;
}

/** Opened before the slow part of a start, so that a taken port is reported at once and port 0 has its number. */
export async function openPort({ host, port }: Address): Promise<Port> {
  const early: [IncomingMessage, ServerResponse][] = [];
  const server = createServer(LIMITS, (...exchange) => early.push(exchange));
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
  await once(server.listen({ port, host, backlog: 4_096 }), 'listening').catch((error: Error) => {
    throw new UserError(
      `Cannot listen on ${host}:${port} (${error.message}). Choose another --port or --host.`,
    );
  });
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    answerWith(listener): void {
      server.removeAllListeners('request').on('request', listener);
      for (const exchange of early.splice(0)) listener(...exchange);
    },
    async close(): Promise<void> {
      for (const [request] of early) request.destroy();
      server.prependListener('request', (_, response) => response.setHeader('connection', 'close'));
      const idle = setInterval(() => {
        server.closeIdleConnections();
        // Node counts a connection that has yet to send a request, as a browser opens ahead, as busy.
        for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
      }, IDLE_CHECK_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await once(server.close(), 'close');
      clearInterval(idle);
      clearTimeout(deadline);
    },
  };
}
