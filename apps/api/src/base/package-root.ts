import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

function findRoot(folder: string): string {
  if (existsSync(join(folder, 'apps/api/migrations'))) return folder;
  if (dirname(folder) === folder)
    throw new Error('The package is incomplete: apps/api/migrations is missing');
  return findRoot(dirname(folder));
}

/** The checkout or the installed package. The source and the bundle sit at different depths below it. */
export const PACKAGE_ROOT: string = findRoot(dirname(fileURLToPath(import.meta.url)));
