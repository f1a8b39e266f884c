import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const DIST = join(ROOT, 'dist');
/** The built `salon` program. */
export const PROGRAM = join(DIST, 'server/salon.js');
/** Ignored by git: programs installed for the tests, logs and prepared data. */
export const TOOLS = join(ROOT, '.tools');
