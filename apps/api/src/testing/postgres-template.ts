import type { TestProject } from 'vitest/node';
import { migrate } from '../db/migrate.ts';
import { openPostgres } from '../db/postgres.ts';
import { scratchDatabase } from './scratch.ts';

export default async function setUp(project: TestProject): Promise<() => Promise<void>> {
  const { name, url, drop } = await scratchDatabase();
  const database = openPostgres(url);
  await database.transaction(migrate);
  await database.close();
  project.provide('template', { kind: 'postgres', name });
  return drop;
}
