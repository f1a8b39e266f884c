import { cpSync } from 'node:fs';
import { inject } from 'vitest';
import type { DatabaseLocation } from '../db/open.ts';
import { scratchDatabase, scratchFolder } from './scratch.ts';

export interface TestLocation extends DatabaseLocation {
  remove(): Promise<void>;
}

/** A migrated, empty database of the kind that this Vitest project tests, with a data folder. */
export async function testLocation(): Promise<TestLocation> {
  const template = inject('template');
  const folder = scratchFolder();
  if (template.kind === 'embedded') cpSync(template.dataDir, folder.path, { recursive: true });
  const database = template.kind === 'postgres' ? await scratchDatabase(template.name) : undefined;
  return {
    dataDir: folder.path,
    url: database?.url,
    async remove(): Promise<void> {
      folder.remove();
      await database?.drop();
    },
  };
}
