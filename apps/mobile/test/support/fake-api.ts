import { API_PREFIX } from '@salon/contract/endpoint';
import { ERROR_STATUS, Refusal } from '@salon/contract/errors';
import { getService } from '@salon/contract/service';
import * as v from 'valibot';

let routes = [];
let calls = [];
let reachable = true;
let silent = false;

const respond = (status, body) => ({
  ok: status < 400,
  status,
  headers: new Map(),
  json: async () => JSON.parse(JSON.stringify(body)),
});

async function fakeFetch(
  address,
  { method = 'GET', headers = {}, body = undefined, signal = undefined } = {},
) {
  if (!reachable) throw new TypeError('Network request failed');
  if (silent)
    return new Promise((_, reject) => signal?.addEventListener('abort', () => reject(new Error('Aborted'))));
  const [path, search] = address.slice(address.indexOf(API_PREFIX) + API_PREFIX.length).split('?');
  try {
    const route = routes.find((each) => each.endpoint.method === method && each.pattern.test(path));
    if (!route) throw new Refusal('not_found', `No fake for ${method} ${path}`);
    const { endpoint, pattern, reply } = route;
    const request = {
      params: { ...pattern.exec(path).groups },
      query: Object.fromEntries(new URLSearchParams(search)),
      body: endpoint.body ? JSON.parse(body) : body,
      headers,
    };
    calls.push({ endpoint, request });
    if (endpoint.body && !v.is(endpoint.body, request.body)) throw new Refusal('invalid_request', 'Bad body');
    return respond(200, typeof reply === 'function' ? await reply(request) : reply);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { code, message, details } = error;
    return respond(ERROR_STATUS[code], { error: { code, message, details } });
  }
}

/** The server, as the app's `fetch` meets it. */
export const fakeApi = {
  /** `reply` is the JSON, or a function of `{params, query, body, headers}` that may throw a Refusal. */
  on(endpoint, reply) {
    const pattern = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    routes.unshift({ endpoint, pattern, reply });
  },
  callsTo: (endpoint) => calls.filter((call) => call.endpoint === endpoint).map((call) => call.request),
  setReachable(value) {
    reachable = value;
  },
  /** From now on a request gets no reply, and ends only when the app gives up. */
  fallSilent() {
    silent = true;
  },
  /** Changes fields of `GET /service`. */
  service(fields = {}) {
    fakeApi.on(getService, () => ({
      now: new Date().toISOString(),
      timeZone: 'Asia/Tokyo',
      publicUrl: 'http://salon.test',
      demo: false,
      signIn: true,
      push: false,
      stationSearch: true,
      mapStyleUrl: null,
      ...fields,
    }));
  },
  reset() {
    routes = [];
    calls = [];
    reachable = true;
    silent = false;
    globalThis.fetch = fakeFetch;
    fakeApi.service();
  },
};
