import { API_PREFIX } from '@salon/contract/endpoint';
import type { JsonSchema } from '@valibot/to-json-schema';
import type { Api } from './request.ts';

/** An operation of the OpenAPI description, as an outside program would read it. */
export interface DescribedRoute {
  method: string;
  /** Below /api/v1, with `{name}` for each parameter. */
  path: string;
  'x-access'?: string | string[];
  parameters: { name: string; in: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema?: JsonSchema }> };
}

export async function describedRoutes(api: Api): Promise<DescribedRoute[]> {
  const paths: Record<string, Record<string, DescribedRoute>> = (await api.request('GET', '/openapi.json'))
    .json.paths;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path: path.slice(API_PREFIX.length),
    })),
  );
}

export interface Probe {
  path: string;
  token?: string;
  body?: string | Uint8Array<ArrayBuffer>;
  headers?: Record<string, string>;
}

/** Sends one request, and hangs up on an event stream once it has opened. */
export async function probe(
  api: Api,
  method: string,
  { path, token, body, headers }: Probe,
): Promise<{ status: number; text: string }> {
  const response = await fetch(api.url + API_PREFIX + path, {
    method,
    body,
    headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
  });
  if (!response.headers.get('content-type')?.includes('event-stream'))
    return { status: response.status, text: await response.text() };
  await response.body?.cancel();
  return { status: response.status, text: '' };
}
