import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getImportProgress, importStores, importWaits } from '@salon/contract/imports';
import { exportStoresCsv, exportStoresXlsx } from '@salon/contract/store-records';
import type { Feature } from '../../http/feature.ts';
import { type RouteInput, route } from '../../http/route.ts';
import { perServer } from '../../runtime/deps.ts';
import type { ImportOptions } from './import-options.ts';

const sharesDone = perServer(() => new Map<string | undefined, number>());

/** The upload goes to disk first, so that a slow sender holds no transaction open. */
async function withUpload<T>(
  { deps, file, actor, query }: RouteInput<typeof importStores | typeof importWaits>,
  work: (options: ImportOptions) => Promise<T>,
): Promise<T> {
  const folder = await mkdtemp(join(tmpdir(), 'salon-import-'));
  try {
    const path = join(folder, 'upload');
    await writeFile(path, file);
    const onProgress = (share: number): void => void sharesDone(deps).set(query.progressId, share);
    const { dryRun, skipBadRows, progressId: _id, ...reading } = query;
    const source = { ...reading, path, skipBadRows: skipBadRows === 'true' };
    return await work({ source, actor, dryRun: dryRun === 'true', onProgress });
  } finally {
    sharesDone(deps).delete(query.progressId);
    await rm(folder, { recursive: true, force: true });
  }
}

// The readers load on first use: their encoding tables would cost every server start time and memory.
export const importsFeature: Feature = {
  routes: [
    route(importStores, (input) =>
      withUpload(input, async (options) =>
        (await import('./import-stores.ts')).importStores(input.deps, options, input.deps.config.timeZone),
      ),
    ),
    route(importWaits, (input) =>
      withUpload(input, async (options) =>
        (await import('./import-waits.ts')).importWaits(input.deps, options),
      ),
    ),
    route(getImportProgress, ({ deps, params }) => ({ share: sharesDone(deps).get(params.id) ?? null })),
    route(exportStoresCsv, async ({ deps }) => (await import('./export-stores.ts')).storesAsCsv(deps.db)),
    route(exportStoresXlsx, async ({ deps }) => (await import('./export-stores.ts')).storesAsXlsx(deps.db)),
  ],
};
