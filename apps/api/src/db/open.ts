import { sql } from 'drizzle-orm';
import { UserError } from '../base/user-error.ts';
import type { Database } from './database.ts';
import { type DatabaseLocation, describeLocation, requireNotMoved } from './location.ts';
import { lockForMigration, migrate, publicRelations } from './migrate.ts';
import { installation } from './schema.ts';

export type { DatabaseLocation };

export type Installation = Pick<typeof installation.$inferSelect, 'kind' | 'timeZone'>;

/** Connects and changes nothing. Each driver loads only when it is used. */
export async function connect({ dataDir, url, poolSize }: DatabaseLocation): Promise<Database> {
  if (url) return (await import('./postgres.ts')).openPostgres(url, poolSize);
  requireNotMoved(dataDir);
  return (await import('./embedded.ts')).openEmbedded(dataDir);
}

export function describeOpened(location: DatabaseLocation, isNew: boolean): string {
  return isNew
    ? `Made a NEW, EMPTY database: ${describeLocation(location)}. If you expected data, check --data and DATABASE_URL.`
    : `Opened ${describeLocation(location)}`;
}

function isSameZone(one: string, other: string): boolean {
  const canonical = (timeZone: string): string =>
    new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  return canonical(one) === canonical(other);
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
    await lockForMigration(tx);
    const names = (await publicRelations(tx)).map(({ name }) => name);
    if (wanted.kind === 'demo' && names.length > 0 && !names.includes('installation'))
      throw new UserError(WRONG_KIND.demo);
    await migrate(tx);

    const [stored] = await tx.select().from(installation);
    const kind = stored?.kind ?? wanted.kind ?? 'real';
    if (wanted.kind && wanted.kind !== kind) throw new UserError(WRONG_KIND[wanted.kind]);
    const timeZone = stored?.timeZone ?? wanted.timeZone ?? null;
    if (wanted.kind && timeZone && wanted.timeZone && !isSameZone(timeZone, wanted.timeZone))
      throw new UserError(
        `This data has been kept in ${timeZone}, but SALON_TIME_ZONE is ${wanted.timeZone}. The zone decides when days ` +
          'and stamp months turn. Correct the setting or, if you mean to change it, run "salon confirm time-zone".',
      );
    await tx
      .insert(installation)
      .values({ kind, timeZone })
      .onConflictDoUpdate({ target: installation.only, set: { timeZone: sql`excluded.time_zone` } });
    return { kind, timeZone, isNew: !stored };
  });
}
