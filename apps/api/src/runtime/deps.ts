import type { Adapters } from '../adapters/index.ts';
import type { Config } from '../base/config.ts';
import type { CoreDeps } from '../db/core.ts';
import type { Events } from '../db/events.ts';

export type Stop = () => void | Promise<void>;

/** What the server's features run on. */
export interface Deps extends CoreDeps {
  config: Config;
  adapters: Adapters;
}

/** State that a feature keeps in memory, such as a cache: made on first use, once for each running server. */
export function perServer<T, D extends CoreDeps = Deps>(create: (deps: D) => T): (deps: D) => T {
  const states = new WeakMap<Events, T>();
  return (deps) => {
    if (!states.has(deps.events)) states.set(deps.events, create(deps));
    return states.get(deps.events) as T;
  };
}
