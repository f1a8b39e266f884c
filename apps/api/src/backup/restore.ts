import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { MigrationMeta } from 'drizzle-orm/migrator';
import { UserError } from '../base/user-error.ts';
import type { Database, Tx } from '../db/database.ts';
import { knownMigrations, lockForMigration, migrate } from '../db/migrate.ts';
import { rows } from '../db/raw.ts';
import { countRows, type Totals, type Transfer } from './back-up.ts';
import { appliedMigrations, indexesAndForeignKeys, ownObjects, quoted } from './catalog.ts';
import { LATER_VERSION, type Manifest, readParts, SECRETS, verifyBackup } from './format.ts';

/** A server fills these by merely running, so their rows are nobody's data. */
const BOOKKEEPING = ['installation', 'rate_limits', 'job_runs', 'clock_watch', ...SECRETS];

/** Clears away the empty tables of a database that a server has only started on, and refuses any other. */
async function requireUnused(tx: Tx, known: MigrationMeta[]): Promise<void> {
  const applied = (await appliedMigrations(tx)).length;
  if (applied === 0) return;
  const inUse = new UserError(
    'This database already holds data, and restore never overwrites any. Restore into a new --data folder or an empty database.',
  );
  if (applied > known.length) throw inUse;
  const { tables, sequences, enums } = ownObjects(applied);
  const requireEmpty = async (): Promise<void> => {
    for (const table of tables.filter((name) => !BOOKKEEPING.includes(name)))
      if ((await rows(tx, sql.raw(`select from ${quoted(table)} limit 1`))).length > 0) throw inUse;
  };
  // First without the lock, which would stall a live service that was named by mistake.
  await requireEmpty();
  await tx.execute(sql.raw(`lock ${quoted(...tables)}`));
  await requireEmpty();
  for (const [kind, names] of Object.entries({ table: tables, sequence: sequences, type: enums }))
    if (names.length > 0) await tx.execute(sql.raw(`drop ${kind} ${quoted(...names)}`));
  await tx.execute(sql`delete from salon_meta.migrations`);
}

/** A file that is already there stays: its name is its picture's id, as when a chain moves to Postgres in place. */
async function addFile(path: string, bytes: Buffer, added: string[]): Promise<void> {
  if (existsSync(path)) return;
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  const draft = join(dirname(path), '.restoring');
  await writeFile(draft, bytes, { flush: true });
  await rename(draft, path);
  added.push(path);
}

async function load(
  tx: Tx,
  manifest: Manifest,
  parts: number,
  transfer: Transfer,
  added: string[],
): Promise<Totals> {
  const { tables } = ownObjects(manifest.migrations.length);
  const removed = await indexesAndForeignKeys(tx, tables);
  for (const { remove } of removed) await tx.execute(sql.raw(remove));

  const totals = { rows: 0, mediaFiles: 0 };
  let partsDone = 0;
  for await (const part of readParts(transfer.file)) {
    if ('table' in part) {
      const columns = tables.includes(part.table) && manifest.tables[part.table];
      if (!columns)
        throw new UserError(`${transfer.file} holds an unknown table, ${part.table}. Nothing was changed.`);
      // An earlier version's backup holds them, and anyone may have read it since.
      if (SECRETS.includes(part.table)) continue;
      await tx.copyIn(`${quoted(part.table)} (${quoted(...columns)})`, [part.bytes]);
      totals.rows += countRows(part.bytes);
    } else {
      await addFile(join(transfer.mediaDir, part.mediaPath), part.bytes, added);
      totals.mediaFiles++;
    }
    transfer.onProgress((0.7 * ++partsDone) / parts);
  }

  for (const [index, { putBack }] of removed.entries()) {
    await tx.execute(sql.raw(putBack));
    transfer.onProgress(0.7 + (0.3 * index) / removed.length);
  }
  for (const [name, value] of Object.entries(manifest.sequences))
    await tx.execute(sql`select setval(to_regclass(${quoted(name)}), ${value}::bigint)`);
  await tx.execute(sql.raw(`analyze ${quoted(...tables)}`));
  return totals;
}

/**
 * Restores all of a backup or none of it. The tables are made as they were when it was written, filled, and then
 * migrated, so that an old backup opens just as an old database would.
 */
export async function restore(
  connect: () => Promise<Database>,
  transfer: Transfer,
  known: MigrationMeta[] = knownMigrations(),
): Promise<Totals> {
  const { manifest, parts } = await verifyBackup(transfer.file);
  if (manifest.migrations.some((hash, position) => hash !== known[position]?.hash))
    throw new UserError(LATER_VERSION);

  const database = await connect();
  const added: string[] = [];
  try {
    return await database.transaction(async (tx) => {
      try {
        await lockForMigration(tx);
        await requireUnused(tx, known);
        await migrate(tx, known.slice(0, manifest.migrations.length));
        const totals = await load(tx, manifest, parts, transfer, added);
        await migrate(tx, known);
        return totals;
      } catch (error) {
        for (const path of added) await rm(path);
        throw error;
      }
    });
  } finally {
    await database.close();
  }
}
