import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.ts';

// These follow the machine's clock, as the job queue does, and not a demo's.

export const jobRuns = pgTable('job_runs', {
  name: text().primaryKey(),
  /** The first tick after its last whole run. */
  dueAt: instant().notNull(),
  failed: boolean().notNull().default(false),
});

/** One row. */
export const clockWatch = pgTable('clock_watch', {
  only: boolean().primaryKey().default(true),
  /** The last reading that was believed. */
  trustedAt: instant().notNull(),
  /** The first reading since then that lay over a day ahead of it. */
  leapAt: instant(),
});
