import type * as v from 'valibot';

export type DeviceKind = 'counter' | 'kiosk' | 'board';

/**
 * Who may call a route. The server enforces it before the handler runs.
 * `operator` is any admin or staff member; `store-operator` is an admin, or staff of the store in `:code`.
 * `operator-or-counter` also takes a paired counter's key.
 * A list of device kinds takes the key of a paired device of one of those kinds.
 */
export type Access =
  | 'public'
  | 'customer'
  | 'operator'
  | 'store-operator'
  | 'operator-or-counter'
  | 'admin'
  | readonly DeviceKind[];

/** One route of the API. The server's handler, the client's call and the OpenAPI description all derive from it. */
export interface Endpoint {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api/v1`, with `:name` for each key of `params`. */
  readonly path: string;
  readonly summary: string;
  readonly access: Access;
  readonly params?: v.GenericSchema;
  readonly query?: v.GenericSchema;
  /** A JSON body. */
  readonly body?: v.GenericSchema;
  /** A body that is a file's bytes. */
  readonly upload?: { readonly maxBytes: number };
  /** A JSON reply. With neither this nor `produces`, success is 204. */
  readonly reply?: v.GenericSchema;
  /** The media type of a reply that is not JSON. */
  readonly produces?: string;
  /** Whether the route honours `Idempotency-Key`. */
  readonly idempotent?: boolean;
}

export function endpoint<const E extends Endpoint>(description: E): E {
  return description;
}

export const API_PREFIX = '/api/v1';

/** Replies that no cache may keep carry the server's clock in this header, as milliseconds since 1970. */
export const SERVER_TIME_HEADER = 'x-server-time';

export type Reply<E extends Endpoint> = E extends { reply: infer S extends v.GenericSchema }
  ? v.InferOutput<S>
  : E extends { produces: string }
    ? Response
    : undefined;
