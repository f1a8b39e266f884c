import { stat } from 'node:fs/promises';
import { Refusal } from '@salon/contract/errors';
import type { StoreImportReport, WaitImportReport } from '@salon/contract/imports';
import { importStores } from '../features/imports/import-stores.ts';
import { importWaits } from '../features/imports/import-waits.ts';
import { UserError } from '../runtime/user-error.ts';
import type { DataOptions } from './options.ts';
import { withData } from './with-data.ts';

export interface ImportCommandOptions extends DataOptions {
  dryRun?: boolean;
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

function count(value: number): string {
  return value.toLocaleString('en');
}

function describeStores({ added, updated, unchanged, changes }: StoreImportReport): string[] {
  const updates = changes.filter(({ isNew }) => !isNew);
  return [
    `Stores: ${count(added)} added, ${count(updated)} updated, ${count(unchanged)} unchanged.`,
    ...updates.map(({ code, columns }) => `  ${code}: ${columns.join(', ')}`),
    ...(updates.length < updated ? [`  and ${count(updated - updates.length)} more`] : []),
  ];
}

function describeWaits(report: WaitImportReport): string[] {
  const { added, replaced, unchanged, future, stores, firstAt, lastAt } = report;
  return [
    `Samples: ${count(added)} added, ${count(replaced)} replaced, ${count(unchanged)} unchanged.`,
    ...(firstAt ? [`Stores: ${count(stores)}, from ${firstAt} to ${lastAt}.`] : []),
    ...(future > 0 ? [`Dated in the future, and ignored until then: ${count(future)}.`] : []),
  ];
}

export async function importFile(
  kind: 'stores' | 'waits',
  path: string,
  options: ImportCommandOptions,
): Promise<void> {
  const file = await stat(path).catch(() => undefined);
  if (!file?.isFile()) throw new UserError(`There is no file at ${path}`);
  const dryRun = options.dryRun ?? false;
  const lines = await withData(options, async (deps, { timeZone }) => {
    const run = { path, dryRun, actor: 'command line', onProgress: progressPrinter() } as const;
    return kind === 'stores'
      ? describeStores(await importStores(deps, run, timeZone))
      : describeWaits(await importWaits(deps, run));
  }).catch((error: unknown) => {
    throw error instanceof Refusal ? new UserError(`${error.message}\nNothing was stored.`) : error;
  });
  console.log([...lines, ...(dryRun ? ['This was a dry run: nothing was stored.'] : [])].join('\n'));
}
