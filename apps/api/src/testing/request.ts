import { type Call, createClient } from '@salon/contract/client';
import { API_PREFIX } from '@salon/contract/endpoint';

export interface RawOptions {
  token?: string;
  /** Text and bytes go as they are, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface RawReply {
  status: number;
  headers: Headers;
  text: string;
  // biome-ignore lint/suspicious/noExplicitAny: tests look into replies of every shape
  json: any;
}

/** The API of a running server. */
export interface Api {
  url: string;
  /** The typed client, as a stranger. It throws refusals. */
  call: Call;
  as(token: string): Call;
  /** Any request below /api/v1, with its status. */
  request(method: string, path: string, options?: RawOptions): Promise<RawReply>;
}

const SLOW_MACHINE_TIMEOUT_MS = 120_000;

export function apiAt(url: string): Api {
  function as(token: string | null): Call {
    const call = createClient({ baseUrl: url, token: () => token }) as (
      endpoint: object,
      input: object,
    ) => unknown;
    return ((endpoint: object, input?: object) =>
      call(endpoint, { timeoutMs: SLOW_MACHINE_TIMEOUT_MS, ...input })) as Call;
  }

  async function request(
    method: string,
    path: string,
    { token, body, headers }: RawOptions = {},
  ): Promise<RawReply> {
    const isJson = body !== undefined && typeof body !== 'string' && !(body instanceof Uint8Array);
    const response = await fetch(url + API_PREFIX + path, {
      method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as string | undefined),
    });
    const text = await response.text();
    const json =
      text && response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined;
    return { status: response.status, headers: response.headers, text, json };
  }

  return { url, call: as(null), as, request };
}
