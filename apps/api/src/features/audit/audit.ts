import type { actionStrings } from '@salon/frontend/audit-words';
import type { Db } from '../../db/database.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import type { Device, Operator } from '../../runtime/actors.ts';
import { changesBetween } from './changes.ts';
import { auditLog } from './schema.ts';

export type AuditActor = Operator | Device | 'command line' | 'scheduled job';

export interface AuditEntry {
  actor: AuditActor;
  /** `thing.verb`, such as `store.update`. A new one needs its words in `actionStrings` first. */
  action: keyof typeof actionStrings;
  /** A store's code, a month, an operator's address. Never anything of a customer's. */
  subject: string;
  /** Every store that the change touched. */
  storeCodes?: readonly string[];
  /** The same fields of the thing, before and after; only those that differ are kept. For many stores, by code. */
  before?: object | null;
  after?: object | null;
  /** Facts that are no field's old or new value, such as counts. */
  details?: Record<string, unknown>;
  nowMs: number;
}

const insertEntry = builtOnce((db, row: typeof auditLog.$inferInsert) => db.insert(auditLog).values(row));

function nameOf(actor: AuditActor): string {
  if (typeof actor === 'string') return actor;
  return 'email' in actor ? actor.email : `${actor.name} (${actor.storeCode} ${actor.kind})`;
}

/** Call it in the transaction of the change, so that neither exists without the other. */
export async function audit(
  tx: Db,
  { actor, nowMs, storeCodes = [], before, after, ...entry }: AuditEntry,
): Promise<void> {
  await insertEntry(tx, {
    ...entry,
    actor: nameOf(actor),
    at: nowMs,
    storeCodes: [...storeCodes],
    changes: changesBetween(before, after),
  });
}

/** For a write that may be repeated: one that changes nothing leaves no entry. */
export async function auditChange(tx: Db, entry: AuditEntry): Promise<void> {
  if (changesBetween(entry.before, entry.after).length > 0) await audit(tx, entry);
}
