import type { BlockList } from 'node:net';
import type { Logger } from 'pino';
import type { Adapters } from '../adapters/index.ts';
import type { Database, Db } from '../db/database.ts';
import type { Events } from './events.ts';

export interface Clock {
  /** Milliseconds since 1970. Nothing else may tell the time: the demo and the tests move this clock. */
  now(): number;
}

/** What a command needs to call an operation. */
export interface CoreDeps {
  database: Database;
  /** `database.db`, for queries outside a transaction. */
  db: Db;
  clock: Clock;
  events: Events;
  log: Logger;
}

export interface Config {
  /** For apps to show. No rule may depend on it. */
  kind: 'real' | 'demo';
  /** The chain's zone, for the daily cap, stamp months and draws. */
  timeZone: string;
  /** The origin that customers reach, with no trailing slash. */
  publicUrl: string;
  /** Whether the operator named it. If not, it is the address listened on, which others may not be able to reach. */
  publicUrlSet?: boolean;
  dataDir: string;
  mapStyleUrl: string | null;
  /** Other hosts that the map's style loads tiles, fonts or sprites from. */
  mapOrigins?: readonly string[];
  /** The proxies whose X-Forwarded-For is believed. */
  trustedProxies?: BlockList;
  metricsToken?: string;
  /** The chain's own phone apps, which may open its tickets' and cards' links. */
  phoneApps?: { appId?: string; appleTeamId?: string; androidCertificates?: readonly string[] };
  /** The one customer account that signs in with a fixed code, for an app store's reviewers. */
  reviewSignIn?: { email: string; code: string };
}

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
