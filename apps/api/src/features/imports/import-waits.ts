import type { WaitImportReport } from '@salon/contract/imports';
import { iso } from '@salon/domain/dates';
import type { Db, Tx } from '../../db/database.ts';
import { transact } from '../../db/transact.ts';
import type { CoreDeps } from '../../runtime/deps.ts';
import { audit } from '../audit/audit.ts';
import { stores } from '../stores/schema.ts';
import { SAMPLE_EVERY_MS } from '../waits/sample-waits.ts';
import { HISTORY_TOPIC } from '../waits/topics.ts';
import { IMPORT_LOCK, type ImportOptions, subjectOf } from './import-options.ts';
import { addToBatch, type SampleBatch, storeBatch } from './sample-batch.ts';
import { readSamples } from './wait-sheet.ts';

const ROWS_A_BATCH = 5_000;

interface Loaded {
  report: WaitImportReport;
  storeCodes: Set<string>;
}

/** The database stores one batch while the next is being read. */
async function loadSamples(db: Db, tx: Tx | null, nowMs: number, options: ImportOptions): Promise<Loaded> {
  const known = await db.select({ id: stores.id, code: stores.code, timeZone: stores.timeZone }).from(stores);
  const storeCodes = new Set<string>();
  const counts = { rows: 0, added: 0, replaced: 0, future: 0 };
  let [firstMs, lastMs] = [Infinity, -Infinity];
  let batch: SampleBatch = new Map();
  let storing = Promise.resolve();

  async function sendBatch(): Promise<void> {
    await storing;
    storing = storeBatch(db, tx, batch, nowMs - 2 * SAMPLE_EVERY_MS).then(({ added, replaced }) => {
      counts.added += added;
      counts.replaced += replaced;
    });
    // Its failure is met at the next `await storing`.
    storing.catch(() => {});
    batch = new Map();
  }

  try {
    for await (const { samples, progress } of readSamples(
      options.path,
      new Map(known.map((store) => [store.code, store])),
    )) {
      for (const { store, atMs, waiting } of samples) {
        addToBatch(batch, store.id, atMs, waiting);
        storeCodes.add(store.code);
        firstMs = Math.min(firstMs, atMs);
        lastMs = Math.max(lastMs, atMs);
        if (atMs > nowMs) counts.future++;
        if (++counts.rows % ROWS_A_BATCH === 0) await sendBatch();
      }
      options.onProgress?.(progress);
    }
    await sendBatch();
  } finally {
    // Also after a bad row: a statement still under way would otherwise run outside the rolled-back transaction.
    await storing;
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
