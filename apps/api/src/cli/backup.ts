import { existsSync, statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { backUp, type Totals, type Transfer } from '../backup/back-up.ts';
import { restore as restoreBackup } from '../backup/restore.ts';
import { connect, locate } from '../db/open.ts';
import { UserError } from '../runtime/user-error.ts';
import type { DataOptions } from './options.ts';

const PROGRESS_EVERY_MS = 2_000;

function transfer(doing: string, file: string, { data }: DataOptions): Transfer {
  let shownAtMs = performance.now();
  return {
    file: resolve(file),
    mediaDir: join(data, 'media'),
    onProgress(share): void {
      if (performance.now() - shownAtMs < PROGRESS_EVERY_MS) return;
      shownAtMs = performance.now();
      console.error(`${doing}: ${Math.floor(share * 100)}%`);
    },
  };
}

function describe({ rows, mediaFiles }: Totals): string {
  return `${rows.toLocaleString('en-US')} rows and ${mediaFiles.toLocaleString('en-US')} media files`;
}

export async function backup(file: string, options: DataOptions): Promise<void> {
  const location = locate(options.data, process.env.DATABASE_URL);
  // An empty file, such as `mktemp` makes, holds nothing to lose.
  const existing = statSync(file, { throwIfNoEntry: false });
  if (existing && !(existing.isFile() && existing.size === 0))
    throw new UserError(`${file} already exists. Give the backup a new name.`);
  if (!existsSync(dirname(file))) throw new UserError(`There is no folder ${dirname(file)}.`);
  if (!location.url && !existsSync(join(options.data, 'database')))
    throw new UserError(
      `${options.data} holds no database. Name the right folder with --data, or set DATABASE_URL.`,
    );
  const database = await connect(location);
  try {
    console.log(
      `Backed up ${describe(await backUp(database, transfer('Backing up', file, options)))} to ${file}`,
    );
  } finally {
    await database.close();
  }
}

export async function restore(file: string, options: DataOptions): Promise<void> {
  const totals = await restoreBackup(
    () => connect({ dataDir: options.data, url: process.env.DATABASE_URL || undefined }),
    transfer('Restoring', file, options),
  );
  console.log(`Restored ${describe(totals)} from ${file}`);
}
