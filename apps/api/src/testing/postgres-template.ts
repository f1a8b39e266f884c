import type { TestProject } from 'vitest/node';
import { migratedDatabase } from './migrated-database.ts';

export default async function setUp(project: TestProject): Promise<() => Promise<void>> {
  const { name, drop } = await migratedDatabase();
  project.provide('template', { kind: 'postgres', name });
  return drop;
}
