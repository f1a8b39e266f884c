import type { Db, Tx } from '../db/database.ts';
import type { Announce } from '../db/transact.ts';
import type { Job } from '../jobs/job.ts';
import type { Customer, Device, Operator } from '../runtime/actors.ts';
import type { Deps, Stop } from '../runtime/deps.ts';
import type { PageHandler, Route } from './route.ts';

/** Each turns a bearer token into its holder, or throws `unauthenticated`, `forbidden` or `unavailable`. */
export interface Authenticators {
  customer(deps: Deps, token: string): Promise<Customer>;
  operator(deps: Deps, token: string): Promise<Operator>;
  device(deps: Deps, token: string): Promise<Device>;
}

/** A feature's share of "download my data" and of account deletion. */
export interface PersonalData {
  export(db: Db, userId: string, nowMs: number): Promise<Record<string, unknown>>;
  /** Takes the locks that the feature's writes hold when they reach for the user's row. Taken after it, they would deadlock. */
  lockFirst?(tx: Tx, userId: string, nowMs: number): Promise<void>;
  /** Runs in the deletion's transaction, before the user's row goes and takes its dependants with it. */
  erase?(tx: Tx, userId: string, announce: Announce, deps: Deps): Promise<void>;
}

export interface Feature {
  routes?: readonly Route[];
  /** GET addresses outside the API, in Hono's patterns. They come before the app's own pages. */
  pages?: Readonly<Record<string, PageHandler>>;
  jobs?: readonly Job[];
  authenticators?: Partial<Authenticators>;
  personalData?: PersonalData;
  /** Background work and open streams. The returned function is called as soon as shutdown begins. */
  start?(deps: Deps): Stop | Promise<Stop>;
}
