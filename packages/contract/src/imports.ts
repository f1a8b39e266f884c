import { UNREADABLE_CAUSES, type UnreadableCause } from '@salon/domain/text/unreadable';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant } from './fields.ts';
import { StoreFields } from './store-records.ts';

export const MAX_UPLOAD_BYTES = 100_000_000;

/** The most bad rows, and the most stores, that a report lists. Its counts are not limited. */
export const MAX_LISTED = 10_000;

export type FileProblem =
  'not_a_table' | 'file_empty' | 'columns_missing' | 'column_repeated' | 'column_unknown' | 'quote_unclosed';

const BadRow = v.object({
  reason: v.picklist(Object.keys(UNREADABLE_CAUSES) as UnreadableCause[]),
  /** Null in a CSV file, and in a workbook of one sheet. */
  sheet: v.nullable(v.string()),
  row: v.number(),
  column: v.string(),
  value: v.string(),
});
export type BadRow = v.InferOutput<typeof BadRow>;

/** How a file was read. */
const FileReport = v.object({
  /** Null for a workbook. */
  encoding: v.nullable(v.string()),
  /** The file's columns, each with a few of its values and the column of ours that it was read as. */
  columns: v.array(
    v.object({ name: v.string(), samples: v.array(v.string()), ours: v.nullable(v.string()) }),
  ),
  ignoredColumns: v.array(v.string()),
  ignoredSheets: v.array(v.object({ name: v.string(), reason: v.picklist(['hidden', 'no_header']) })),
  /** The rows that were skipped. */
  badRows: v.array(BadRow),
  badRowCount: v.number(),
});
export type FileReport = v.InferOutput<typeof FileReport>;

/** The `details` of an `import_invalid` refusal: its first fault, and how far the file was read. */
export interface ImportProblem extends Partial<FileReport>, Partial<Omit<BadRow, 'reason'>> {
  reason: FileProblem | UnreadableCause;
}

/** By cause, in the order in which the causes first appear. */
export function groupBadRows(badRows: readonly BadRow[]): [BadRow, ...BadRow[]][] {
  const groups = new Map<string, [BadRow, ...BadRow[]]>();
  for (const bad of badRows) {
    const key = JSON.stringify([bad.reason, bad.sheet, bad.column]);
    if (!groups.get(key)?.push(bad)) groups.set(key, [bad]);
  }
  return [...groups.values()];
}

/** Such as `4, 9-12`. */
export function rowRanges(badRows: readonly BadRow[]): string {
  return badRows
    .map(({ row }, index) => {
      if (badRows[index - 1]?.row !== row - 1) return `${index > 0 ? ', ' : ''}${row}`;
      return badRows[index + 1]?.row === row + 1 ? '' : `-${row}`;
    })
    .join('');
}

const Flag = v.optional(v.picklist(['true', 'false']));
const ProgressId = v.pipe(v.string(), v.regex(/^[\w-]{8,64}$/, '8 to 64 letters, digits and hyphens'));
const ImportQuery = v.object({
  dryRun: Flag,
  skipBadRows: Flag,
  encoding: v.optional(v.pipe(v.string(), v.maxLength(40))),
  columns: v.optional(
    v.pipe(
      v.string(),
      v.description(
        'JSON that names their column for each of ours, such as {"Store code":"Filiale"}. "" reads none',
      ),
      v.parseJson(),
      v.record(v.string(), v.string()),
    ),
  ),
  progressId: v.optional(ProgressId),
});

export const StoreImportReport = v.object({
  dryRun: v.boolean(),
  added: v.number(),
  updated: v.number(),
  unchanged: v.number(),
  /** The stores that are added or updated, with the columns that change. */
  changes: v.array(
    v.object({
      code: v.string(),
      name: v.string(),
      isNew: v.boolean(),
      columns: v.array(v.string()),
      before: v.nullable(StoreFields),
      after: StoreFields,
    }),
  ),
  /** Codes that the file writes otherwise than a barcode does. */
  codes: v.array(v.object({ inFile: v.string(), code: v.string() })),
  /** Cells of an export that were not applied, because the store has changed since and they have not. */
  kept: v.array(v.object({ code: v.string(), column: v.string(), inFile: v.string(), stored: v.string() })),
  /** The file's active stores that have no position, and so are hidden from customers. */
  unplaced: v.number(),
  ...FileReport.entries,
});
export type StoreImportReport = v.InferOutput<typeof StoreImportReport>;

export const importStores = endpoint({
  method: 'POST',
  path: '/operator/imports/stores',
  summary: 'Add and update stores from a CSV or xlsx file, by default all or nothing',
  access: 'admin',
  query: ImportQuery,
  upload: { maxBytes: MAX_UPLOAD_BYTES },
  reply: StoreImportReport,
});

export const WaitImportReport = v.object({
  dryRun: v.boolean(),
  rows: v.number(),
  stores: v.number(),
  added: v.number(),
  /** Samples whose instant already had another count. */
  replaced: v.number(),
  unchanged: v.number(),
  /** Rows dated in the future. They are kept, and ignored until then. */
  future: v.number(),
  firstAt: v.nullable(Instant),
  lastAt: v.nullable(Instant),
  ...FileReport.entries,
});
export type WaitImportReport = v.InferOutput<typeof WaitImportReport>;

export const importWaits = endpoint({
  method: 'POST',
  path: '/operator/imports/waits',
  summary: 'Add wait history from a CSV or xlsx file, by default all or nothing',
  access: 'admin',
  query: v.object({
    ...ImportQuery.entries,
    /** For a log with no store column. */
    store: v.optional(v.pipe(v.string(), v.maxLength(64))),
  }),
  upload: { maxBytes: MAX_UPLOAD_BYTES },
  reply: WaitImportReport,
});

export const getImportProgress = endpoint({
  method: 'GET',
  path: '/import-progress/:id',
  summary: 'How far the import that was given this random progressId has come',
  // Checking a role takes a query, and the embedded database answers none during an import.
  access: 'public',
  params: v.object({ id: ProgressId }),
  /** From 0 to 1. Null before the file has arrived, after the import, and on another process. */
  reply: v.object({ share: v.nullable(v.number()) }),
});
