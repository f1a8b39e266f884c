import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { UserError } from '../runtime/user-error.ts';
import type { Database } from './database.ts';
import { migrate, publicRelations } from './migrate.ts';
import { lockUntilCommit } from './raw.ts';
import { installation } from './schema.ts';

export interface DatabaseLocation {
  dataDir: string;
  /** Without one, the database is the embedded one in `dataDir`. */
  url: string | undefined;
}

export type Installation = Pick<typeof installation.$inferSelect, 'kind' | 'timeZone'>;

const DEMO_MARK = 'database/DEMO';

/** Lets a demo's embedded database be told without opening it. */
export function markAsDemo(dataDir: string): void {
  writeFileSync(join(dataDir, DEMO_MARK), '');
}

/** What a command works on. One that names a demo's folder never reaches the real database in DATABASE_URL. */
export function locate(dataDir: string, url: string | undefined): DatabaseLocation {
  return { dataDir, url: url && !existsSync(join(dataDir, DEMO_MARK)) ? url : undefined };
}

/** Connects and changes nothing. Each driver loads only when it is used. */
export async function connect({ dataDir, url }: DatabaseLocation): Promise<Database> {
  return url
    ? (await import('./postgres.ts')).openPostgres(url)
    : (await import('./embedded.ts')).openEmbedded(dataDir);
}

const WRONG_KIND = {
  demo: 'This database holds real data, and the demo never opens that. Give the demo its own --data folder or an empty --database.',
  real: "This database holds a demo's made-up data. Give the real service its own --data folder or DATABASE_URL.",
} as const;

/**
 * Brings the tables up to date, and marks a new database as a demo's or as real, so that the two never mix.
 * With no `kind`, either will do, and a new database is real. A refusal changes nothing.
 */
export function claim(
  database: Database,
  wanted: Partial<Installation>,
): Promise<Installation & { isNew: boolean }> {
  return database.transaction(async (tx) => {
    await lockUntilCommit(tx, 'migrate');
    const names = (await publicRelations(tx)).map(({ name }) => name);
    if (wanted.kind === 'demo' && names.length > 0 && !names.includes('installation'))
      throw new UserError(WRONG_KIND.demo);
    await migrate(tx);

    const [stored] = await tx.select().from(installation);
    const kind = stored?.kind ?? wanted.kind ?? 'real';
    if (wanted.kind && wanted.kind !== kind) throw new UserError(WRONG_KIND[wanted.kind]);
    // Only the server changes the chain's zone; other commands supply one only where there is none.
    const timeZone =
      (wanted.kind ? wanted.timeZone : undefined) ?? stored?.timeZone ?? wanted.timeZone ?? null;
    await tx
      .insert(installation)
      .values({ kind, timeZone })
      .onConflictDoUpdate({ target: installation.only, set: { timeZone: sql`excluded.time_zone` } });
    return { kind, timeZone, isNew: !stored };
  });
}
