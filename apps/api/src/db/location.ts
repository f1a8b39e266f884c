import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { UserError } from '../base/user-error.ts';
import { isFolderInUse } from './folder-lock.ts';

export interface DatabaseLocation {
  dataDir: string;
  /** Without one, the database is the embedded one in `dataDir`. */
  url: string | undefined;
  poolSize?: number;
}

const DEMO_MARK = 'database/DEMO';
const MOVED_MARK = 'MOVED';

/** Lets a demo's embedded database be told without opening it. */
export function markAsDemo(dataDir: string): void {
  writeFileSync(join(dataDir, DEMO_MARK), '');
}

export function isDemoFolder(dataDir: string): boolean {
  return existsSync(join(dataDir, DEMO_MARK));
}

export function hasEmbeddedData(dataDir: string): boolean {
  return existsSync(join(dataDir, 'database'));
}

/** What a command works on. One that names a demo's folder never reaches the real database in DATABASE_URL. */
export function locate(dataDir: string, url: string | undefined): DatabaseLocation {
  return { dataDir, url: url && !isDemoFolder(dataDir) ? url : undefined };
}

/** With no user name or password. */
export function describeLocation({ dataDir, url }: DatabaseLocation): string {
  if (!url) return `the embedded database in ${dataDir}`;
  const { host, pathname } = new URL(url);
  return `the PostgreSQL database ${pathname.slice(1)} on ${host}`;
}

/** Notes that the folder's embedded data has been left behind for Postgres, unless a server is still running on it. */
export function markAsMoved(location: DatabaseLocation): void {
  const { dataDir, url } = location;
  if (url && hasEmbeddedData(dataDir) && !isDemoFolder(dataDir) && !isFolderInUse(dataDir))
    writeFileSync(join(dataDir, MOVED_MARK), describeLocation(location), { flush: true });
}

export function requireNotMoved(dataDir: string): void {
  const mark = join(dataDir, MOVED_MARK);
  if (!existsSync(mark)) return;
  throw new UserError(
    `The data of ${dataDir} has moved to ${readFileSync(mark, 'utf8')}. Set DATABASE_URL to reach it. ` +
      `To go back to the folder's own copy, which lacks every change made there, delete ${mark}.`,
  );
}
