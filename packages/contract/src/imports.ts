import type { UnreadableCause } from '@salon/domain/text/unreadable';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant } from './fields.ts';

export const MAX_UPLOAD_BYTES = 100_000_000;

export type FileProblem =
  'not_a_table' | 'columns_missing' | 'column_repeated' | 'quote_unclosed' | 'row_too_wide';

/** The `details` of an `import_invalid` refusal. */
export interface ImportProblem {
  reason: FileProblem | UnreadableCause;
  sheet?: string | null;
  row?: number;
  column?: string;
  value?: string;
}

const ProgressId = v.pipe(v.string(), v.regex(/^[\w-]{8,64}$/, '8 to 64 letters, digits and hyphens'));
const ImportQuery = v.object({
  dryRun: v.optional(v.picklist(['true', 'false'])),
  progressId: v.optional(ProgressId),
});

export const StoreImportReport = v.object({
  dryRun: v.boolean(),
  added: v.number(),
  updated: v.number(),
  unchanged: v.number(),
  /** The first 100 stores that are added or updated, with the columns that change. */
  changes: v.array(
    v.object({ code: v.string(), name: v.string(), isNew: v.boolean(), columns: v.array(v.string()) }),
  ),
});
export type StoreImportReport = v.InferOutput<typeof StoreImportReport>;

export const importStores = endpoint({
  method: 'POST',
  path: '/operator/imports/stores',
  summary: 'Add and update stores from a CSV or xlsx file, all or nothing',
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
});
export type WaitImportReport = v.InferOutput<typeof WaitImportReport>;

export const importWaits = endpoint({
  method: 'POST',
  path: '/operator/imports/waits',
  summary: 'Add wait history from a CSV or xlsx file, all or nothing',
  access: 'admin',
  query: ImportQuery,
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
