import type { TestProject } from 'vitest/node';
import { migrate } from '../db/migrate.ts';
import { connect } from '../db/open.ts';
import { scratchFolder } from './scratch.ts';

export default async function setUp(project: TestProject): Promise<() => void> {
  const folder = scratchFolder();
  const database = await connect({ dataDir: folder.path, url: undefined });
  await database.transaction(migrate);
  await database.close();
  project.provide('template', { kind: 'embedded', dataDir: folder.path });
  return folder.remove;
}
