import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../paths.ts';

/** Tests, and whatever a build or a tool writes among the sources. */
const NOT_AN_INPUT =
  /(^|\/)(node_modules|dist|testing|test|\.[^/]+|expo-env\.d\.ts)$|\.test\.tsx?$|^apps\/mobile\/(ios|android)$/;

function filesUnder(path: string): string[] {
  const absolute = join(ROOT, path);
  if (NOT_AN_INPUT.test(path) || !existsSync(absolute)) return [];
  if (!statSync(absolute).isDirectory()) return [path];
  return readdirSync(absolute)
    .sort()
    .flatMap((name) => filesUnder(`${path}/${name}`));
}

/** A hash of the names and contents of these files and folders. Dates play no part, as git rewrites them. */
export function fingerprint(paths: readonly string[]): string {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesUnder))
    hash.update(`${file}\0`).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex').slice(0, 16);
}
