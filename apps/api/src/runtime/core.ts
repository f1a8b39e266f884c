import type { Logger } from 'pino';
import type { Database } from '../db/database.ts';
import type { Clock, CoreDeps } from './deps.ts';
import { startEvents } from './events.ts';

export const systemClock: Clock = { now: () => Date.now() };

export async function startCore(
  database: Database,
  log: Logger,
  clock: Clock = systemClock,
): Promise<CoreDeps> {
  return { database, db: database.db, clock, log, events: await startEvents(database) };
}
