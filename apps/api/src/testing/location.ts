import { cpSync } from 'node:fs';
import { inject } from 'vitest';
import type { DatabaseLocation } from '../db/open.ts';
import { scratchFolder, scratchLocation } from './scratch.ts';

export interface TestLocation extends DatabaseLocation {
  remove(): Promise<void>;
}

/** A migrated, empty database of the kind that this Vitest project tests, with a data folder. */
export async function testLocation(): Promise<TestLocation> {
  const template = inject('template');
  if (template.kind === 'postgres') return scratchLocation(template);
  const folder = scratchFolder();
  cpSync(template.dataDir, folder.path, { recursive: true });
  return { dataDir: folder.path, url: undefined, remove: async () => folder.remove() };
}
