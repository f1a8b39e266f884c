import type { Logger } from 'pino';
import type { Database, Db } from './database.ts';

import { type Events, startEvents } from './events.ts';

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

export const systemClock: Clock = { now: () => Date.now() };

export async function startCore(
  database: Database,
  log: Logger,
  clock: Clock = systemClock,
): Promise<CoreDeps> {
  return { database, db: database.db, clock, log, events: await startEvents(database) };
}
