import { on } from 'node:events';
import { Refusal } from '@salon/contract/errors';
import type { WaitImportReport } from '@salon/contract/imports';
import { iso } from '@salon/domain/time/dates';
import type { Db, Tx } from '../../db/database.ts';
import { transact } from '../../db/transact.ts';
import type { CoreDeps } from '../../runtime/deps.ts';
import { startThread } from '../../runtime/start-thread.ts';
import { audit } from '../audit/audit.ts';
import { stores } from '../stores/schema.ts';
import { SAMPLE_EVERY_MS } from '../waits/sample-waits.ts';
import { HISTORY_TOPIC } from '../waits/topics.ts';
import { IMPORT_LOCK, type ImportOptions, subjectOf } from './import-options.ts';
import type { SampleBatch, SampleSource } from './sample-batches.ts';
import type { FromThread } from './sample-thread.ts';
import { storeRuns } from './store-runs.ts';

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

async function loadSamples(db: Db, tx: Tx | null, nowMs: number, options: ImportOptions): Promise<Loaded> {
  const known = await db.select({ id: stores.id, code: stores.code, timeZone: stores.timeZone }).from(stores);
  const storeCodes = new Set<string>();
  const counts = { rows: 0, added: 0, replaced: 0, future: 0 };
  let [firstMs, lastMs] = [Infinity, -Infinity];

  for await (const { runs, rows, future, progress } of readInThread({
    path: options.path,
    stores: known,
    nowMs,
  })) {
    const { added, replaced } = await storeRuns(db, tx, runs, nowMs - 2 * SAMPLE_EVERY_MS);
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
  };
  return { report, storeCodes };
}

export function importWaits(deps: CoreDeps, options: ImportOptions): Promise<WaitImportReport> {
  return deps.database.exclusive(IMPORT_LOCK, async () => {
    const nowMs = deps.clock.now();
    if (options.dryRun) return (await loadSamples(deps.db, null, nowMs, options)).report;
    return transact(deps, async (tx, announce) => {
      const { report, storeCodes } = await loadSamples(tx, tx, nowMs, options);
      const { added, replaced, unchanged } = report;
      if (added + replaced === 0) return report;
      await audit(tx, {
        actor: options.actor,
        action: 'waits.import',
        subject: subjectOf([...storeCodes]),
        details: { added, replaced, unchanged },
        nowMs,
      });
      for (const code of storeCodes) announce(HISTORY_TOPIC, code);
      return report;
    });
  });
}
