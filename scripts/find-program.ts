import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { TOOLS } from './paths.ts';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

function subfolders(folder: string, below: string): string[] {
  return existsSync(folder) ? readdirSync(folder).map((name) => join(folder, name, below)) : [];
}

/** The first of these programs on PATH, among those that the tests installed, or where Debian keeps Postgres. */
export function findProgram(...names: string[]): string | undefined {
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...subfolders(join(TOOLS, 'programs'), 'bin'),
    ...subfolders(DEBIAN_POSTGRES, 'bin').reverse(),
  ];
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** Chromium without its windows. `CHROMIUM_PATH` is for every test, so it rules this out. */
export function findHeadlessShell(): string | undefined {
  return process.env.CHROMIUM_PATH ?? findProgram('chromium-headless-shell');
}

export function findChromium(): string | undefined {
  const onMac = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';
  return (
    process.env.CHROMIUM_PATH ??
    findProgram('chromium', 'chromium-browser', 'google-chrome') ??
    [onMac].find(existsSync)
  );
}
