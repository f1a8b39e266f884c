import type { HttpBindings } from '@hono/node-server';
import type { Access, Endpoint, Reply } from '@salon/contract/endpoint';
import type { Context } from 'hono';
import type * as v from 'valibot';
import type { Customer, Device, Operator } from '../runtime/actors.ts';
import type { Dependency } from '../runtime/change-watch.ts';
import type { Deps } from '../runtime/deps.ts';

export interface HttpEnv {
  Bindings: HttpBindings;
  Variables: { requestId: string };
}

type Parsed<E, K extends string> =
  E extends Record<K, infer S extends v.GenericSchema> ? v.InferOutput<S> : undefined;

type ActorOf<A extends Access> = A extends 'public'
  ? Device | undefined
  : A extends 'customer'
    ? Customer
    : A extends 'operator-or-counter'
      ? Operator | Device
      : A extends string
        ? Operator
        : Device;

export interface ReadInput<E extends Endpoint> {
  deps: Deps;
  params: Parsed<E, 'params'>;
  query: Parsed<E, 'query'>;
}

export interface RouteInput<E extends Endpoint> extends ReadInput<E> {
  actor: ActorOf<E['access']>;
  body: Parsed<E, 'body'>;
  /** An upload's bytes as they arrive. Reading past the endpoint's limit throws `too_large`. */
  file: E extends { upload: object } ? AsyncIterable<Buffer> : undefined;
  idempotencyKey: string | undefined;
  /** For cookies, headers and streams. */
  c: Context<HttpEnv>;
}

// biome-ignore lint/suspicious/noConfusingVoidType: an operation that returns Promise<void> answers a 204 route
type Result<E extends Endpoint> = Reply<E> extends undefined ? void : Reply<E>;

export type Handler<E extends Endpoint> = (input: RouteInput<E>) => Result<E> | Promise<Result<E>>;

export type PageHandler = (deps: Deps, c: Context<HttpEnv>) => Response | Promise<Response>;

export interface CachedRead<E extends Endpoint> {
  /** What the reply is made from: `topic` for any change under it, or `[topic, key]` for one thing. */
  dependsOn(input: ReadInput<E>): readonly Dependency[];
  /** When the reply goes out of date with no write, by the server's clock. At most, and by default, ten minutes on. */
  validUntilMs?(reply: Reply<E>, input: ReadInput<E>, nowMs: number): number;
  /** How long a CDN may keep it. Browsers always ask again, with the ETag. */
  sharedMaxAgeSeconds: number;
  read(input: ReadInput<E>): Promise<Reply<E>>;
}

export type Route =
  | { endpoint: Endpoint; handle: (input: object) => unknown }
  | { endpoint: Endpoint; cached: CachedRead<Endpoint> };

/** The handler runs once the caller has passed the endpoint's access rule and the input its schemas. */
export function route<E extends Endpoint>(endpoint: E, handle: Handler<E>): Route {
  return { endpoint, handle: handle as (input: object) => unknown };
}

/** A public read that is serialised, hashed and compressed once for each change, and then served from memory. */
export function publicRead<E extends Endpoint & { method: 'GET'; access: 'public' }>(
  endpoint: E,
  cached: CachedRead<E>,
): Route {
  return { endpoint, cached: cached as unknown as CachedRead<Endpoint> };
}
