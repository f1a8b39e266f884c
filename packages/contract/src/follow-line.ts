import { supersedes } from '@salon/domain/line/versions';
import { createParser } from 'eventsource-parser';
import { type Call, pathOf } from './client.ts';
import { getLine, type PublicLine, STREAM_PING_MS, streamLine } from './queue.ts';

const POLL_MS = 5_000;
const RECONNECT_MS = 15_000;
/** A proxy that holds a stream back lets it open, and then passes nothing on. */
const FIRST_EVENT_MS = 4_000;

/** The part of `fetch` that a stream needs. React Native's own cannot stream, so a phone passes Expo's. */
export type StreamingFetch = (
  url: string,
  init: { signal: AbortSignal; headers: Record<string, string> },
) => Promise<{ ok: boolean; body: ReadableStream<Uint8Array> | null }>;

export interface FollowOptions {
  api: Call;
  baseUrl: string;
  fetch: StreamingFetch;
  storeCode: string;
  /** A paired device's stream is outside the limits on phones. */
  deviceKey?: string;
  /** Polls only. Over HTTP/1.1 a browser has six connections for all its tabs, and streams would use them up. */
  inBackground?: boolean;
  onLine: (line: PublicLine) => void;
  /** A poll failed, so the last line may be out of date. The next `onLine` ends that. */
  onLost: (error: unknown) => void;
}

/** Follows a store's line by server-sent events, and polls whenever they do not flow. Returns the way to stop. */
export function followLine(options: FollowOptions): () => void {
  const params = { code: options.storeCode };
  let stopped = false;
  let shown: PublicLine | undefined;
  let connection: AbortController | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let streamTimer: ReturnType<typeof setTimeout> | undefined;

  function deliver(line: PublicLine): void {
    if (stopped || !supersedes(line, shown)) return;
    shown = line;
    options.onLine(line);
  }

  function poll(): void {
    options.api(getLine, { params }).then(deliver, (error: unknown) => {
      if (!stopped && pollTimer) options.onLost(error);
    });
  }

  function stopPolling(): void {
    clearInterval(pollTimer);
    pollTimer = undefined;
  }

  function after(ms: number, action: () => void): void {
    clearTimeout(streamTimer);
    streamTimer = setTimeout(action, ms);
  }

  async function readStream(): Promise<void> {
    const own = new AbortController();
    connection = own;
    after(FIRST_EVENT_MS, () => own.abort());
    const url = options.baseUrl + pathOf(streamLine, { params });
    const headers: Record<string, string> = options.deviceKey
      ? { authorization: `Bearer ${options.deviceKey}` }
      : {};
    const { ok, body } = await options.fetch(url, { signal: own.signal, headers });
    if (!ok || !body) return;
    const parser = createParser({
      onEvent: ({ data }) => {
        stopPolling();
        deliver(JSON.parse(data) as PublicLine);
      },
    });
    const reader = body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done && !stopped; chunk = await reader.read()) {
      after(2 * STREAM_PING_MS, () => own.abort());
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  function fallBack(): void {
    connection?.abort();
    if (stopped) return;
    if (!pollTimer) {
      pollTimer = setInterval(poll, POLL_MS);
      poll();
    }
    // Spread out, so that a restart does not bring every phone back in the same instant.
    if (!options.inBackground) after(Math.random() * RECONNECT_MS, connect);
  }

  function connect(): void {
    readStream().then(fallBack, fallBack);
  }

  if (options.inBackground) fallBack();
  else connect();
  return () => {
    stopped = true;
    stopPolling();
    clearTimeout(streamTimer);
    connection?.abort();
  };
}
