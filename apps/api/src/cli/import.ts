import { stat } from 'node:fs/promises';
import { Refusal } from '@salon/contract/errors';
import { UserError } from '../base/user-error.ts';
import { describeRefusal, describeStores, describeWaits } from '../features/imports/describe-report.ts';
import type { TableSource } from '../features/imports/import-options.ts';
import { importStores } from '../features/imports/import-stores.ts';
import { importWaits } from '../features/imports/import-waits.ts';
import type { DataOptions } from './options.ts';
import { withData } from './with-data.ts';

export interface ImportCommandOptions
  extends DataOptions,
    Pick<TableSource, 'encoding' | 'store' | 'skipBadRows'> {
  dryRun?: boolean;
  column?: TableSource['columns'];
}

const PROGRESS_EVERY_MS = 2_000;

function progressPrinter(): (share: number) => void {
  let printedAtMs = performance.now();
  return (share) => {
    if (performance.now() - printedAtMs < PROGRESS_EVERY_MS) return;
    printedAtMs = performance.now();
    console.error(`${Math.floor(share * 100)}% read`);
  };
}

export async function importFile(
  kind: 'stores' | 'waits',
  path: string,
  options: ImportCommandOptions,
): Promise<void> {
  const file = await stat(path).catch(() => undefined);
  if (!file?.isFile()) throw new UserError(`There is no file at ${path}`);
  const { dryRun = false, column: columns, encoding, store, skipBadRows } = options;
  const source = { path, columns, encoding, store, skipBadRows };
  const lines = await withData(options, async (deps, { timeZone }) => {
    const run = { source, dryRun, actor: 'command line', onProgress: progressPrinter() } as const;
    return kind === 'stores'
      ? describeStores(await importStores(deps, run, timeZone))
      : describeWaits(await importWaits(deps, run));
  }).catch((error: unknown) => {
    throw error instanceof Refusal ? new UserError(describeRefusal(error).join('\n')) : error;
  });
  console.log([...lines, ...(dryRun ? ['This was a dry run: nothing was stored.'] : [])].join('\n'));
}
