import { existsSync } from 'node:fs';
import { readdir, readFile, rename, rm } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { sql } from 'drizzle-orm';
import { UserError } from '../base/user-error.ts';
import type { Database, Tx } from '../db/database.ts';
import { knownMigrations } from '../db/migrate.ts';
import { allowLongWork } from '../db/raw.ts';
import { type Entry, writeArchive } from './archive.ts';
import { appliedMigrations, describeTables, ownObjects, quoted, sequenceValues } from './catalog.ts';
import { END_PATH, FORMAT, MANIFEST_PATH, type Manifest, SECRETS } from './format.ts';

export interface Transfer {
  file: string;
  mediaDir: string;
  /** `share` runs from 0 to 1. */
  onProgress(share: number): void;
}

export interface Totals {
  rows: number;
  mediaFiles: number;
}

/** 4 MB of a table. Slicing by page bounds the memory, on the embedded database too, and measures progress. */
const SLICE_PAGES = 512;

/** COPY's text format escapes every line break but the one that ends a row. */
export function countRows(slice: Buffer): number {
  let count = 0;
  for (let at = slice.indexOf(10); at >= 0; at = slice.indexOf(10, at + 1)) count++;
  return count;
}

async function* mediaEntries(mediaDir: string): AsyncGenerator<Entry> {
  if (!existsSync(mediaDir)) return;
  for (const entry of await readdir(mediaDir, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile() || entry.name.startsWith('.')) continue;
    const path = join(entry.parentPath, entry.name);
    yield { path: `media/${relative(mediaDir, path).replaceAll(sep, '/')}`, bytes: await readFile(path) };
  }
}

async function* entries(
  tx: Tx,
  migrations: string[],
  transfer: Transfer,
  totals: Totals,
): AsyncGenerator<Entry> {
  const names = ownObjects(migrations.length).tables;
  // One snapshot for every table, while the service goes on writing. The lock only keeps migrations out.
  await tx.execute(sql`set transaction isolation level repeatable read, read only`);
  await allowLongWork(tx);
  // Fails, where a role that does not own the tables would otherwise see them empty.
  await tx.execute(sql`set local row_security = off`);
  await tx.execute(sql.raw(`lock ${quoted(...names)} in access share mode`));

  const tables = await describeTables(tx, names);
  const manifest: Manifest = {
    ...FORMAT,
    createdAt: new Date().toISOString(),
    migrations,
    tables: Object.fromEntries(tables.map(({ name, columns }) => [name, columns])),
    sequences: await sequenceValues(tx),
  };
  yield { path: MANIFEST_PATH, bytes: Buffer.from(JSON.stringify(manifest, null, 2)) };

  const allPages = tables.reduce((sum, { pages }) => sum + pages, 0);
  let pagesDone = 0;
  for (const { name, columns, pages } of tables) {
    if (SECRETS.includes(name)) continue;
    for (let page = 0; page < pages; page += SLICE_PAGES) {
      const bytes = await tx.copyOut(
        `select ${quoted(...columns)} from ${quoted(name)}
         where ctid >= '(${page},0)' and ctid < '(${page + SLICE_PAGES},0)'`,
      );
      totals.rows += countRows(bytes);
      transfer.onProgress((pagesDone + page) / allPages);
      if (bytes.length > 0) yield { path: `tables/${name}/${page / SLICE_PAGES}`, bytes };
    }
    pagesDone += pages;
  }
  for await (const entry of mediaEntries(transfer.mediaDir)) {
    totals.mediaFiles++;
    yield entry;
  }
  yield { path: END_PATH, bytes: Buffer.alloc(0) };
}

/** The file appears only once it is whole. */
export async function writeWhole(file: string, write: (draft: string) => Promise<void>): Promise<void> {
  const draft = `${file}.partial`;
  try {
    await write(draft);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Writes the database as it stands at one instant, and the local media. */
export async function backUp(database: Database, transfer: Transfer): Promise<Totals> {
  const migrations = await appliedMigrations(database.db);
  if (migrations.length === 0)
    throw new UserError('This database holds no salon data. Check DATABASE_URL and --data.');
  if (migrations.length > knownMigrations().length)
    throw new UserError('This database was made by a later version of salon. Back it up with that version.');

  const totals = { rows: 0, mediaFiles: 0 };
  await writeWhole(transfer.file, (draft) =>
    database.transaction((tx) => writeArchive(draft, entries(tx, migrations, transfer, totals))),
  );
  return totals;
}
