import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** The ways in which an outside service goes wrong. */
export const FAULTS = ['hang', 'refuse', 'rubbish'] as const;

export type Fault = (typeof FAULTS)[number];

export interface DoubleRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
  // biome-ignore lint/suspicious/noExplicitAny: a double reads whatever it was sent
  body: any;
}

export type DoubleReply = [status: number, json?: unknown] | 'hang';

export interface ServiceDouble {
  url: string;
  fault: Fault | null;
  stop(): Promise<void>;
}

/** A service on loopback that can be made to misbehave. */
export async function startServiceDouble(
  handle: (request: DoubleRequest) => DoubleReply | Promise<DoubleReply>,
): Promise<ServiceDouble> {
  const server = createServer(async (request, response) => {
    if (double.fault === 'hang') return;
    if (double.fault === 'refuse') return void request.socket.destroy();
    if (double.fault === 'rubbish') return void response.end('<html>Under maintenance</html>');
    const bytes = await buffer(request);
    const reply = await handle({
      method: request.method ?? '',
      url: new URL(request.url ?? '', double.url),
      headers: request.headers,
      bytes,
      body: request.headers['content-type']?.includes('json') ? JSON.parse(bytes.toString()) : undefined,
    });
    if (reply === 'hang') return;
    const [status, json] = reply;
    response.writeHead(status, json === undefined ? {} : { 'content-type': 'application/json' });
    response.end(JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const double: ServiceDouble = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    fault: null,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return double;
}
