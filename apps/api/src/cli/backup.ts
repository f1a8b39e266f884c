import { existsSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { backUp, type Totals, type Transfer, writeWhole } from '../backup/back-up.ts';
import { restore as restoreBackup } from '../backup/restore.ts';
import { UserError } from '../base/user-error.ts';
import {
  type DatabaseLocation,
  describeLocation,
  hasEmbeddedData,
  locate,
  markAsMoved,
} from '../db/location.ts';
import { connect } from '../db/open.ts';
import { askRunningServer, TOTALS_HEADER } from './control.ts';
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

async function backUpFrom(location: DatabaseLocation, to: Transfer): Promise<Totals> {
  const reply = await askRunningServer(location, 'backup');
  if (reply) {
    await writeWhole(to.file, (draft) => writeFile(draft, reply, { mode: 0o600, flush: true }));
    return JSON.parse(String(reply.headers[TOTALS_HEADER])) as Totals;
  }
  const database = await connect(location);
  return backUp(database, to).finally(() => database.close());
}

export async function backup(file: string, options: DataOptions): Promise<void> {
  const location = locate(options.data, process.env.DATABASE_URL);
  // An empty file, such as `mktemp` makes, holds nothing to lose.
  const existing = statSync(file, { throwIfNoEntry: false });
  if (existing && !(existing.isFile() && existing.size === 0))
    throw new UserError(`${file} already exists. Give the backup a new name.`);
  if (!existsSync(dirname(file))) throw new UserError(`There is no folder ${dirname(file)}.`);
  if (!location.url && !hasEmbeddedData(options.data))
    throw new UserError(
      `${options.data} holds no database. Name the right folder with --data, or set DATABASE_URL.`,
    );
  const totals = await backUpFrom(location, transfer('Backing up', file, options));
  console.log(`Backed up ${describe(totals)} of ${describeLocation(location)} to ${file}`);
}

export async function restore(file: string, options: DataOptions): Promise<void> {
  const location = { dataDir: options.data, url: process.env.DATABASE_URL || undefined };
  const totals = await restoreBackup(() => connect(location), transfer('Restoring', file, options));
  markAsMoved(location);
  console.log(`Restored ${describe(totals)} from ${file} into ${describeLocation(location)}`);
}
