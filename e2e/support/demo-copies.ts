import { cpSync } from 'node:fs';
import { scratchDatabase, scratchFolder } from '../../apps/api/src/testing/scratch.ts';
import { type DemoData, type DemoOptions, startDemo } from './demo.ts';

/** Demos on Postgres, each copied from one that has had its first start. They start in a quarter of the embedded time. */
export interface DemoCopies {
  copy(options: DemoOptions): Promise<DemoData>;
  remove(): Promise<void>;
}

type OnPostgres = DemoData & { name: string };

async function newData(original?: OnPostgres): Promise<OnPostgres> {
  const { path, remove } = scratchFolder();
  if (original) cpSync(original.path, path, { recursive: true });
  const { name, url, drop } = await scratchDatabase(original?.name);
  return { path, name, url, remove: () => drop().finally(remove) };
}

export function demoCopies(): DemoCopies {
  const originals = new Map<string, OnPostgres>();
  return {
    async copy(options) {
      const key = `${options.empty} ${options.now}`;
      if (!originals.has(key)) {
        const original = await newData();
        originals.set(key, original);
        await (await startDemo(options, original)).stop();
      }
      return newData(originals.get(key));
    },
    async remove() {
      for (const original of originals.values()) await original.remove();
    },
  };
}
