import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface ScratchFolder {
  path: string;
  remove(): void;
}

export function scratchFolder(): ScratchFolder {
  const path = mkdtempSync(join(tmpdir(), 'salon-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function queryOnce<Row extends object>(url: string, statement: string): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}

/** A new database on the server in TEST_DATABASE_URL: empty, or a copy of another. */
export async function scratchDatabase(template = 'template0'): Promise<ScratchDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl)
    throw new Error('Set TEST_DATABASE_URL to a Postgres server, or run `npm test`, which starts one');
  const name = `salon_${randomUUID().replaceAll('-', '')}`;
  await queryOnce(serverUrl, `create database ${name} template ${template}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return {
    name,
    url,
    drop: async () => void (await queryOnce(serverUrl, `drop database if exists ${name} with (force)`)),
  };
}

export interface ScratchLocation {
  dataDir: string;
  name: string;
  url: string;
  remove(): Promise<void>;
}

/** A new Postgres database with a data folder: empty, or a copy of the original's. */
export async function scratchLocation(original?: {
  name: string;
  dataDir?: string;
}): Promise<ScratchLocation> {
  const folder = scratchFolder();
  if (original?.dataDir) cpSync(original.dataDir, folder.path, { recursive: true });
  const { name, url, drop } = await scratchDatabase(original?.name);
  return { dataDir: folder.path, name, url, remove: () => drop().finally(folder.remove) };
}
