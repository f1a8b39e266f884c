import { MAX_LISTED, type StoreImportReport } from '@salon/contract/imports';
import type { CoreDeps } from '../../db/core.ts';
import { allowLongWork } from '../../db/raw.ts';
import { transact } from '../../db/transact.ts';
import { lockStores, writeStores } from '../store-records/write-stores.ts';
import { IMPORT_LOCK, type ImportOptions } from './import-options.ts';
import { readStores } from './read-stores.ts';
import { changedColumns } from './store-sheet.ts';

/** `chainTimeZone` is null for a command run before the server's first start, without SALON_TIME_ZONE. */
export function importStores(
  deps: CoreDeps,
  options: ImportOptions,
  chainTimeZone: string | null,
): Promise<StoreImportReport> {
  const { dryRun, actor } = options;
  return deps.database.exclusive(IMPORT_LOCK, () =>
    transact(deps, async (tx, announce) => {
      await allowLongWork(tx);
      const known = new Map((await lockStores(tx)).map(({ code, fields }) => [code, fields]));
      const { inFile, file } = await readStores(options, known, chainTimeZone ?? '');
      const read = [...inFile];

      const changes = read.flatMap(([code, { fields: after }]) => {
        const before = known.get(code) ?? null;
        const columns = before ? changedColumns(before, after) : [];
        return before && columns.length === 0
          ? []
          : { code, name: after.name, isNew: !before, columns, before, after };
      });
      const added = changes.filter(({ isNew }) => isNew).length;
      const counts = { added, updated: changes.length - added, unchanged: read.length - changes.length };
      if (!dryRun) {
        const details = { ...counts, skipped: file.badRowCount };
        await writeStores(tx, announce, changes, {
          actor,
          action: 'stores.import',
          details,
          nowMs: deps.clock.now(),
        });
      }
      return {
        dryRun,
        ...counts,
        changes: changes.slice(0, MAX_LISTED),
        codes: read
          .flatMap(([code, { codeInFile }]) =>
            codeInFile.toUpperCase() === code ? [] : { inFile: codeInFile, code },
          )
          .slice(0, MAX_LISTED),
        kept: read.flatMap(([, { kept }]) => kept).slice(0, MAX_LISTED),
        unplaced: read.filter(([, { fields }]) => fields.active && fields.lat === null).length,
        ...file,
      };
    }),
  );
}
