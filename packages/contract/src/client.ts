import type * as v from 'valibot';
import { API_PREFIX, type Endpoint, type Reply, SERVER_TIME_HEADER } from './endpoint.ts';
import { type ErrorCode, Refusal, Unreachable } from './errors.ts';

const REQUEST_TIMEOUT_MS = 8_000;

const CODE_OF_STATUS: Partial<Record<number, ErrorCode>> = { 413: 'too_large', 429: 'rate_limited' };

type Part<E, K extends string> =
  E extends Record<K, infer S extends v.GenericSchema> ? Record<K, v.InferInput<S>> : unknown;

type FileBytes = NonNullable<RequestInit['body']>;

export interface CallOptions {
  idempotencyKey?: string;
  /** For uploads and long jobs, which need more than the usual 8 seconds. */
  timeoutMs?: number;
}

export type CallInput<E extends Endpoint> = Part<E, 'params'> &
  Part<E, 'body'> &
  Partial<Part<E, 'query'>> &
  (E extends { upload: object } ? { file: FileBytes } : unknown) &
  CallOptions;

export type Call = <E extends Endpoint>(
  endpoint: E,
  ...input: CallOptions extends CallInput<E> ? [input?: CallInput<E>] : [input: CallInput<E>]
) => Promise<Reply<E>>;

export interface ClientOptions {
  /** The server's origin, or '' for the page's own. */
  baseUrl: string;
  /** Asked before each call to a route that is not public. */
  token?: () => Promise<string | null> | string | null;
  /** Asked once after a 401. A token in reply repeats the call with it. */
  renewToken?: () => Promise<string | null>;
  onServerTime?: (nowMs: number) => void;
}

interface AnyInput extends CallOptions {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: FileBytes;
}

/** The path and query string of a call, from the origin on. */
export function pathOf(
  endpoint: Endpoint,
  { params, query }: Pick<AnyInput, 'params' | 'query'> = {},
): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params?.[name])),
  );
  const search = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return `${API_PREFIX}${path}${search && `?${search}`}`;
}

/** A proxy's own error page is no lost connection, and has only its status to go by. */
async function refusalIn(response: Response): Promise<Refusal> {
  const body = await response.json().catch(() => null);
  const error = (body as { error?: Partial<Refusal> } | null)?.error;
  const { status } = response;
  const code = error?.code ?? CODE_OF_STATUS[status] ?? (status > 500 ? 'unavailable' : 'internal');
  return new Refusal(code, error?.message ?? `The server answered ${status}`, error?.details);
}

/** A call resolves to the endpoint's reply, or throws a `Refusal` or `Unreachable`. */
export function createClient(options: ClientOptions): Call {
  async function send(endpoint: Endpoint, input: AnyInput, token: string | null): Promise<unknown> {
    const headers: Record<string, string> = {};
    if (token) headers.authorization = `Bearer ${token}`;
    if (input.idempotencyKey) headers['idempotency-key'] = input.idempotencyKey;
    if (endpoint.body) headers['content-type'] = 'application/json';
    if (endpoint.upload) headers['content-type'] = 'application/octet-stream';

    // Hermes has no AbortSignal.timeout.
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), input.timeoutMs ?? REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(options.baseUrl + pathOf(endpoint, input), {
        method: endpoint.method,
        headers,
        body: endpoint.body ? JSON.stringify(input.body) : input.file,
        signal: abort.signal,
      });
      const serverTime = response.headers.get(SERVER_TIME_HEADER);
      if (serverTime) options.onServerTime?.(Number(serverTime));
      if (response.ok)
        return endpoint.reply ? await response.json() : endpoint.produces ? response : undefined;
      throw await refusalIn(response);
    } catch (error) {
      throw error instanceof Refusal ? error : new Unreachable(error);
    } finally {
      clearTimeout(timer);
    }
  }

  async function call(endpoint: Endpoint, input: AnyInput = {}): Promise<unknown> {
    if (endpoint.access === 'public') return send(endpoint, input, null);
    try {
      return await send(endpoint, input, (await options.token?.()) ?? null);
    } catch (error) {
      const expired = error instanceof Refusal && error.code === 'unauthenticated';
      const renewed = expired ? await options.renewToken?.() : null;
      if (!renewed) throw error;
      return send(endpoint, input, renewed);
    }
  }

  return call as Call;
}
