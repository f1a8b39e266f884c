import type { StoreImportReport } from '@salon/contract/imports';
import type { StoreFields } from '@salon/contract/store-records';
import { readCode } from '@salon/contract/typed-values';
import { Unreadable } from '@salon/domain/text/unreadable';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Tx } from '../../db/database.ts';
import { transact } from '../../db/transact.ts';
import type { CoreDeps } from '../../runtime/deps.ts';
import { audit } from '../audit/audit.ts';
import { STORES_TOPIC } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { defaultFields } from '../stores/store-fields.ts';
import { IMPORT_LOCK, type ImportOptions, subjectOf } from './import-options.ts';
import { readTable } from './read-table.ts';
import { CODE_COLUMN, STORE_COLUMNS, STORE_TABLE } from './store-sheet.ts';
import type { TableRow } from './table-row.ts';

const LISTED_CHANGES = 100;
const STORES_A_STATEMENT = 500;

type Store = StoreFields & { code: string };

function applyRow(row: TableRow<string>, before: Store): Store {
  const store = { ...before };
  for (const { names, apply } of STORE_COLUMNS) {
    if (row.has(names[0]))
      Object.assign(
        store,
        row.read(names[0], (text) => apply(text, store)),
      );
  }
  return store;
}

function changedColumns(before: Store, after: Store): string[] {
  return STORE_COLUMNS.filter(({ cell }) => cell(before) !== cell(after)).map(({ names }) => names[0]);
}

async function readStores(options: ImportOptions, startFrom: (code: string) => Store): Promise<Store[]> {
  const read = new Map<string, Store>();
  for await (const { rows, progress } of readTable(options.path, STORE_TABLE)) {
    for (const row of rows) {
      const code = row.read(CODE_COLUMN, readCode);
      const earlier = read.get(code);
      const store = applyRow(row, earlier ?? startFrom(code));
      if (earlier && changedColumns(earlier, store).length > 0) {
        throw row.refusal(CODE_COLUMN, new Unreadable('code_repeated', code));
      }
      if (!store.timeZone) throw row.refusal(CODE_COLUMN, new Unreadable('time_zone_missing', code));
      read.set(code, store);
    }
    options.onProgress?.(progress);
  }
  return [...read.values()];
}

async function writeStores(tx: Tx, changed: Store[]): Promise<void> {
  const { id: _id, code: _code, version: _version, timesEditedAt: _at, ...fields } = getTableColumns(stores);
  const set = Object.fromEntries(
    Object.keys(fields).map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
  for (let start = 0; start < changed.length; start += STORES_A_STATEMENT) {
    await tx
      .insert(stores)
      .values(changed.slice(start, start + STORES_A_STATEMENT))
      .onConflictDoUpdate({ target: stores.code, set: { ...set, version: sql`${stores.version} + 1` } });
  }
}

/** `chainTimeZone` is null for a command run before the server's first start, without SALON_TIME_ZONE. */
export function importStores(
  deps: CoreDeps,
  options: ImportOptions,
  chainTimeZone: string | null,
): Promise<StoreImportReport> {
  const { dryRun, actor } = options;
  const blank = { name: '', address: '', ...defaultFields(chainTimeZone ?? '') };
  return deps.database.exclusive(IMPORT_LOCK, () =>
    transact(deps, async (tx, announce) => {
      // Locked, so that an edit made meanwhile waits and then meets a new version.
      const stored = await tx.select().from(stores).for('no key update');
      const byCode = new Map<string, Store>(stored.map((store) => [store.code, store]));
      const inFile = await readStores(options, (code) => byCode.get(code) ?? { ...blank, code });

      const changes = inFile.flatMap((store) => {
        const before = byCode.get(store.code);
        const columns = before ? changedColumns(before, store) : [];
        return before && columns.length === 0 ? [] : [{ store, isNew: !before, columns }];
      });
      const added = changes.filter(({ isNew }) => isNew).length;
      const counts = { added, updated: changes.length - added, unchanged: inFile.length - changes.length };
      if (!dryRun && changes.length > 0) {
        await writeStores(
          tx,
          changes.map(({ store }) => store),
        );
        await audit(tx, {
          actor,
          action: 'stores.import',
          subject: subjectOf(changes.map(({ store }) => store.code)),
          details: counts,
          nowMs: deps.clock.now(),
        });
        for (const { store } of changes) announce(STORES_TOPIC, store.code);
      }
      const listed = changes.slice(0, LISTED_CHANGES);
      return {
        dryRun,
        ...counts,
        changes: listed.map(({ store: { code, name }, ...change }) => ({ code, name, ...change })),
      };
    }),
  );
}
