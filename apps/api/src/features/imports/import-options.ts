import type { AuditActor } from '../audit/audit.ts';

export interface ImportOptions {
  path: string;
  /** Reports what would change, and stores nothing. */
  dryRun: boolean;
  actor: AuditActor;
  /** Called with the share of the file that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Imports run one at a time, in all processes. */
export const IMPORT_LOCK = 'import';

const NAMED_STORES = 5;

/** The stores that an import changed, for the audit log. */
export function subjectOf(codes: readonly string[]): string {
  const more = codes.length - NAMED_STORES;
  return codes.slice(0, NAMED_STORES).join(' ') + (more > 0 ? ` +${more}` : '');
}
