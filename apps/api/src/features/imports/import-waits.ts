import { on } from 'node:events';
import { Refusal } from '@salon/contract/errors';
import type { FileReport, WaitImportReport } from '@salon/contract/imports';
import { iso } from '@salon/domain/time/dates';
import { startThread } from '../../base/start-thread.ts';
import type { CoreDeps } from '../../db/core.ts';
import type { Tx } from '../../db/database.ts';
import { allowLongWork } from '../../db/raw.ts';
import { transact } from '../../db/transact.ts';
import { audit } from '../audit/audit.ts';
import { aboutStores } from '../store-records/write-stores.ts';
import { stores } from '../stores/schema.ts';
import { SAMPLE_EVERY_MS } from '../waits/sample-waits.ts';
import { HISTORY_TOPIC } from '../waits/topics.ts';
import { IMPORT_LOCK, type ImportOptions } from './import-options.ts';
import type { SampleBatch, SampleSource } from './sample-batches.ts';
import type { FromThread } from './sample-thread.ts';
import { startDryRun, storeRuns } from './store-runs.ts';

/** Far above the few megabytes that are alive at once. Without limits, V8 lets garbage pile up first. */
const THREAD_LIMITS = { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 256 };

interface Loaded {
  report: WaitImportReport;
  storeCodes: Set<string>;
}

/** The thread reads one batch ahead, while the database stores the one before. */
async function* readInThread(source: SampleSource): AsyncGenerator<SampleBatch> {
  const thread = startThread(new URL('sample-thread', import.meta.url), {
    workerData: source,
    resourceLimits: THREAD_LIMITS,
  });
  try {
    for await (const [message] of on(thread, 'message') as AsyncIterable<[FromThread]>) {
      if ('refusal' in message)
        throw new Refusal(message.refusal.code, message.refusal.message, message.refusal.details);
      if (!message.batch) return;
      thread.postMessage('received');
      yield message.batch;
    }
  } finally {
    await thread.terminate();
  }
}

async function loadSamples(tx: Tx, nowMs: number, options: ImportOptions): Promise<Loaded> {
  const known = await tx.select({ id: stores.id, code: stores.code, timeZone: stores.timeZone }).from(stores);
  const target = options.dryRun ? await startDryRun(tx) : 'wait_samples';
  let file: FileReport | undefined;
  const storeCodes = new Set<string>();
  const counts = { rows: 0, added: 0, replaced: 0, future: 0 };
  let [firstMs, lastMs] = [Infinity, -Infinity];

  for await (const { runs, rows, future, progress, ...last } of readInThread({
    source: options.source,
    stores: known,
    nowMs,
  })) {
    const { added, replaced } = await storeRuns(tx, target, runs, nowMs - 2 * SAMPLE_EVERY_MS);
    file = last.file;
    counts.rows += rows;
    counts.future += future;
    counts.added += added;
    counts.replaced += replaced;
    for (const run of runs) {
      storeCodes.add(run.store.code);
      firstMs = Math.min(firstMs, run.firstMs);
      lastMs = Math.max(lastMs, run.lastMs);
    }
    options.onProgress?.(progress);
  }

  const report = {
    dryRun: options.dryRun,
    ...counts,
    stores: storeCodes.size,
    unchanged: counts.rows - counts.added - counts.replaced,
    firstAt: counts.rows > 0 ? iso(firstMs) : null,
    lastAt: counts.rows > 0 ? iso(lastMs) : null,
    ...(file as FileReport),
  };
  return { report, storeCodes };
}

export function importWaits(deps: CoreDeps, options: ImportOptions): Promise<WaitImportReport> {
  return deps.database.exclusive(IMPORT_LOCK, () =>
    transact(deps, async (tx, announce) => {
      await allowLongWork(tx);
      const nowMs = deps.clock.now();
      const { report, storeCodes } = await loadSamples(tx, nowMs, options);
      const { added, replaced, unchanged, badRowCount: skipped } = report;
      if (options.dryRun || added + replaced === 0) return report;
      await audit(tx, {
        actor: options.actor,
        action: 'waits.import',
        ...aboutStores([...storeCodes]),
        details: { added, replaced, unchanged, skipped },
        nowMs,
      });
      for (const code of storeCodes) announce(HISTORY_TOPIC, code);
      return report;
    }),
  );
}
