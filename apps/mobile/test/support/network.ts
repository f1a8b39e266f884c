import { API_PREFIX } from '@salon/contract/endpoint';
import { ERROR_STATUS } from '@salon/contract/errors';
import { ask, onServerChange } from './server';

let state = null;
let streamCount = 0;

const failure = () => new TypeError('Network request failed');
const pathIn = (address) => address.slice(address.indexOf(API_PREFIX));

function match({ method, path }, request) {
  const pattern = new RegExp(`^${API_PREFIX}${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  return method === request.method && pattern.exec(request.path.split('?')[0]);
}

async function phoneFetch(
  address,
  { method = 'GET', headers = {}, body = undefined, signal = undefined } = {},
) {
  if (!state.reachable) throw failure();
  if (state.silent)
    return new Promise((_, reject) => signal?.addEventListener('abort', () => reject(new Error('Aborted'))));
  const request = { path: pathIn(address), method, headers, body };
  state.requests.push(request);
  const [, fault] = [...state.faults].find(([endpoint]) => match(endpoint, request)) ?? [];
  const reply = fault?.code
    ? { status: ERROR_STATUS[fault.code], text: JSON.stringify({ error: { ...fault, message: 'Refused' } }) }
    : ask('request', request.path, { method, headers, body });
  if (fault === 'lost') throw failure();
  return {
    ok: reply.status < 400,
    status: reply.status,
    headers: new Map(reply.headers),
    text: async () => reply.text,
    json: async () => JSON.parse(reply.text),
  };
}

/** What Expo's fetch gives on a phone: a body whose reader waits for the next chunk. */
export async function streamingFetch(address, { signal }) {
  const id = streamCount++;
  if (!state.reachable || state.silent) throw failure();
  if (!state.streaming || !ask('openStream', id, pathIn(address))) return { ok: false };
  const { streams } = state;
  const chunks = [];
  let wake = () => {};
  const stream = {
    receive() {
      const text = ask('readStream', id);
      // Split, as a network may deliver it.
      if (text) chunks.push(text.slice(0, 30), text.slice(30));
      wake();
    },
    close() {
      if (streams.delete(stream) && streams === state.streams) ask('closeStream', id);
      wake();
    },
  };
  streams.add(stream);
  signal.addEventListener('abort', stream.close);
  stream.receive();
  async function read() {
    while (chunks.length === 0 && streams.has(stream))
      await new Promise((resolve) => {
        wake = resolve;
      });
    return chunks.length > 0
      ? { done: false, value: new TextEncoder().encode(chunks.shift()) }
      : { done: true };
  }
  return { ok: true, body: { getReader: () => ({ read }) } };
}

onServerChange(() => {
  for (const stream of state.streams) stream.receive();
});

/** What lies between the app and the server. */
export const network = {
  /** The app's requests to this route, oldest first. */
  callsTo: (endpoint) =>
    state.requests
      .filter((request) => match(endpoint, request))
      .map((request) => ({
        params: { ...match(endpoint, request).groups },
        query: Object.fromEntries(new URLSearchParams(request.path.split('?')[1])),
        body: endpoint.body ? JSON.parse(request.body) : request.body,
        headers: request.headers,
      })),
  setReachable(reachable) {
    state.reachable = reachable;
    if (!reachable) for (const stream of state.streams) stream.close();
  },
  /** From now on a request gets no reply, and ends only when the app gives up. */
  fallSilent() {
    state.silent = true;
  },
  /** As a proxy does that passes no events. */
  blockStreams() {
    state.streaming = false;
  },
  /** Until `mend`, this route is refused before it reaches the server, as in an outage. */
  refuse: (endpoint, code, details) => void state.faults.set(endpoint, { code, details }),
  /** Until `mend`, this route does its work and its reply is lost. */
  loseReplies: (endpoint) => void state.faults.set(endpoint, 'lost'),
  mend: () => state.faults.clear(),
  reset() {
    state = {
      reachable: true,
      silent: false,
      streaming: true,
      requests: [],
      faults: new Map(),
      streams: new Set(),
    };
    globalThis.fetch = phoneFetch;
  },
};

network.reset();
