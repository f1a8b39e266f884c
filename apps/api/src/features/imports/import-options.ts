import type { AuditActor } from '../audit/audit.ts';

/** A file, and how to read it. */
export interface TableSource {
  path: string;
  /** Detected when left out. */
  encoding?: string | undefined;
  /** Their column's name for any of ours. An empty name reads none. */
  columns?: Record<string, string> | undefined;
  skipBadRows?: boolean | undefined;
  /** The store of a log that names none. */
  store?: string | undefined;
}

export interface ImportOptions {
  source: TableSource;
  /** Reports what would change, and stores nothing. */
  dryRun: boolean;
  actor: AuditActor;
  /** Called with the share of the file that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Imports run one at a time, in all processes. */
export const IMPORT_LOCK = 'import';
