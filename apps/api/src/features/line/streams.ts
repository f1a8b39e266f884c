import type { ServerResponse } from 'node:http';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Refusal } from '@salon/contract/errors';
import { type PublicLine, STREAM_PING_MS, streamLine } from '@salon/contract/queue';
import { driverError } from '../../db/errors.ts';
import { clientAddress } from '../../http/client-address.ts';
import { API_HEADERS } from '../../http/headers.ts';
import { type Route, route } from '../../http/route.ts';
import { type Deps, perServer } from '../../runtime/deps.ts';
import { STORES_TOPIC } from '../stores/find-store.ts';
import { readPublicLine } from './public-line.ts';
import { LINES_TOPIC } from './store-line.ts';

/** For each process. A phone that is turned away polls instead. Paired devices are outside the first two. */
export const MAX_STREAMS = { phones: 5_000, fromOneAddress: 500, forOneDevice: 8 };
/** Every event holds the whole line, so a client this far behind loses nothing by connecting again. */
const MAX_UNSENT_BYTES = 64 * 1024;

const HEADERS = {
  ...API_HEADERS,
  'content-type': 'text/event-stream; charset=utf-8',
  'cache-control': 'no-store, no-transform',
  'x-accel-buffering': 'no',
};

/** Everyone who watches one store in this process. They share each read, and its bytes. */
interface Audience {
  members: Set<ServerResponse>;
  /** The latest event, or the read that is making it. */
  event: Promise<Buffer>;
  /** Of the line in the latest event. */
  version?: number;
  reading: boolean;
  /** The line changed after the read under way began. */
  outdated: boolean;
  ping: NodeJS.Timeout;
}

type Watcher = { deviceId: string } | { address: string };

export interface LineStreams {
  /** Resolves once the first event is written. The response then stays open. */
  open(code: string, response: ServerResponse, watcher?: Watcher): Promise<void>;
  close(): void;
}

function send(response: ServerResponse, event: Buffer): void {
  if (response.writableLength > MAX_UNSENT_BYTES) response.destroy();
  else if (!response.writableEnded) response.write(event);
}

export function createLineStreams(deps: Deps, limits: typeof MAX_STREAMS = MAX_STREAMS): LineStreams {
  const audiences = new Map<string, Audience>();
  const heldBy = new Map<string, Set<ServerResponse>>();
  let phones = 0;
  let closed = false;

  async function eventOf(code: string, written?: PublicLine): Promise<Buffer> {
    const line = written ?? (await readPublicLine(deps, code));
    const audience = audiences.get(code);
    if (audience) audience.version = line.version;
    return Buffer.from(`data: ${JSON.stringify(line)}\n\n`);
  }

  async function broadcast(code: string, audience: Audience): Promise<void> {
    try {
      const event = await audience.event;
      for (const member of audience.members) if (member.headersSent) send(member, event);
    } catch (error) {
      if (!(error instanceof Refusal)) deps.log.warn({ err: driverError(error) }, 'A line could not be read');
      // Their polls will tell them what is wrong; an open, silent stream would pass for a quiet line.
      for (const member of audience.members) if (member.headersSent) member.end();
    }
    audience.reading = false;
    if (audience.outdated) refresh(code);
  }

  function refresh(code: string, present?: () => PublicLine): void {
    const audience = audiences.get(code);
    if (!audience || closed) return;
    audience.outdated = audience.reading;
    if (audience.reading) return;
    audience.reading = true;
    audience.ping.refresh();
    const written = present?.();
    // What this process wrote needs no read, unless a change by another came between.
    audience.event = eventOf(code, written && written.version - 1 === audience.version ? written : undefined);
    void broadcast(code, audience);
  }

  function audienceOf(code: string): Audience {
    const known = audiences.get(code);
    if (known) return known;
    // Waits shrink and doors close with no event, so a ping is the line read afresh.
    const ping = setInterval(refresh, STREAM_PING_MS, code);
    const audience: Audience = {
      members: new Set(),
      event: eventOf(code),
      reading: true,
      outdated: false,
      ping,
    };
    audiences.set(code, audience);
    void broadcast(code, audience);
    return audience;
  }

  function takeSeat(watcher: Watcher, response: ServerResponse): void {
    const [key, asPhone] = 'address' in watcher ? [watcher.address, 1] : [watcher.deviceId, 0];
    const held = heldBy.get(key) ?? new Set();
    if (closed || (asPhone && (phones >= limits.phones || held.size >= limits.fromOneAddress))) {
      // Or thousands of refused connections could stay open in place of streams.
      response.setHeader('connection', 'close');
      throw new Refusal('unavailable', 'No stream is free. Poll the line instead');
    }
    // A tablet whose network dropped leaves streams behind that have yet to be found dead.
    const [oldest] = held;
    if (!asPhone && held.size >= limits.forOneDevice) oldest?.destroy();
    heldBy.set(key, held.add(response));
    phones += asPhone;
    response.once('close', () => {
      phones -= asPhone;
      held.delete(response);
      if (held.size === 0) heldBy.delete(key);
    });
  }

  const listening = [LINES_TOPIC, STORES_TOPIC].map((topic) =>
    deps.events.on(topic, (code, written) => {
      for (const changed of code === null ? audiences.keys() : [code])
        refresh(changed, written as (() => PublicLine) | undefined);
    }),
  );

  return {
    async open(code, response, watcher = { address: '' }): Promise<void> {
      if (response.closed) return;
      takeSeat(watcher, response);
      const audience = audienceOf(code);
      audience.members.add(response);
      response.once('close', () => {
        audience.members.delete(response);
        if (audience.members.size > 0) return;
        clearInterval(audience.ping);
        audiences.delete(code);
      });
      const event = await audience.event;
      response.writeHead(200, HEADERS).write(event);
      if (closed || response.req.method === 'HEAD') response.end();
    },
    close(): void {
      closed = true;
      for (const stop of listening) stop();
      for (const { members } of audiences.values())
        for (const member of members) if (member.headersSent) member.end();
    },
  };
}

export const lineStreams = perServer((deps) => createLineStreams(deps));

export const streamRoute: Route = route(streamLine, async ({ deps, actor, params, c }) => {
  await lineStreams(deps).open(params.code, c.env.outgoing, actor ?? { address: clientAddress(deps, c) });
  return RESPONSE_ALREADY_SENT;
});
