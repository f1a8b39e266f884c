import { type ScratchLocation, scratchLocation } from '../../apps/api/src/testing/scratch.ts';
import { type DemoData, type DemoOptions, startDemo } from './demo.ts';

/** Demos on Postgres, each copied from one that has had its first start. */
export interface DemoCopies {
  copy(options: DemoOptions): Promise<DemoData>;
  remove(): Promise<void>;
}

export function demoCopies(): DemoCopies {
  const originals = new Map<string, ScratchLocation>();
  return {
    async copy(options) {
      const key = `${options.empty} ${options.now}`;
      if (!originals.has(key)) {
        const original = await scratchLocation();
        originals.set(key, original);
        await (await startDemo(options, original)).stop();
      }
      return scratchLocation(originals.get(key));
    },
    async remove() {
      for (const original of originals.values()) await original.remove();
    },
  };
}
