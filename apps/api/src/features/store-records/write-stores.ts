import { isDeepStrictEqual } from 'node:util';
import { factsOf } from '@salon/contract/store-facts';
import type { StoreFields } from '@salon/contract/store-records';
import { getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Tx } from '../../db/database.ts';
import type { Announce } from '../../db/transact.ts';
import { type AuditEntry, audit } from '../audit/audit.ts';
import { STORES_TOPIC } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';

const STORES_A_STATEMENT = 500;
const NAMED_STORES = 5;

const {
  id: _id,
  code: _code,
  version: _version,
  timesEditedAt: _at,
  ...FIELD_COLUMNS
} = getTableColumns(stores);

export { FIELD_COLUMNS };

export interface StoreChange {
  code: string;
  before: StoreFields | null;
  after: StoreFields;
}

/** All stores, or those with these codes. An edit made meanwhile waits, and then meets a new version. */
export function lockStores(
  tx: Tx,
  codes?: string[],
): Promise<{ code: string; version: number; fields: StoreFields }[]> {
  return tx
    .select({ code: stores.code, version: stores.version, fields: FIELD_COLUMNS })
    .from(stores)
    .where(codes && inArray(stores.code, codes))
    .orderBy(stores.code)
    .for('no key update');
}

export function aboutStores(storeCodes: string[]): Pick<AuditEntry, 'subject' | 'storeCodes'> {
  const more = storeCodes.length - NAMED_STORES;
  return { subject: storeCodes.slice(0, NAMED_STORES).join(' ') + (more > 0 ? ` +${more}` : ''), storeCodes };
}

function hasNewTimes({ before, after }: StoreChange): boolean {
  const times = ({ hours, timeZone, active }: StoreFields): unknown => [hours, timeZone, active];
  return before !== null && !isDeepStrictEqual(times(before), times(after));
}

const incoming = (field: string): ReturnType<typeof sql> =>
  sql`excluded.${sql.identifier(toSnakeCase(field))}`;
const UPDATE = {
  ...Object.fromEntries(Object.keys(FIELD_COLUMNS).map((field) => [field, incoming(field)])),
  version: sql`${stores.version} + 1`,
  timesEditedAt: sql`coalesce(${incoming('timesEditedAt')}, ${stores.timesEditedAt})`,
};

/** Audits and announces changes that have been written. */
export async function recordChanges(
  tx: Tx,
  announce: Announce,
  changes: readonly StoreChange[],
  entry: Pick<AuditEntry, 'actor' | 'action' | 'details' | 'nowMs'>,
): Promise<void> {
  function facts(side: 'before' | 'after'): object | null {
    const byCode = changes.map((change) => [change.code, change[side] && factsOf(change[side])] as const);
    return entry.action.startsWith('stores.') ? Object.fromEntries(byCode) : (byCode[0]?.[1] ?? null);
  }
  const codes = changes.map(({ code }) => code);
  await audit(tx, { ...entry, ...aboutStores(codes), before: facts('before'), after: facts('after') });
  for (const code of codes) announce(STORES_TOPIC, code);
}

/** The one way in which a store changes, by form, import or holiday. Lock the stores first. */
export async function writeStores(
  ...[tx, announce, changes, entry]: Parameters<typeof recordChanges>
): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map((change) => ({
    ...change.after,
    code: change.code,
    timesEditedAt: hasNewTimes(change) ? entry.nowMs : null,
  }));
  for (let start = 0; start < rows.length; start += STORES_A_STATEMENT) {
    await tx
      .insert(stores)
      .values(rows.slice(start, start + STORES_A_STATEMENT))
      .onConflictDoUpdate({ target: stores.code, set: UPDATE });
  }
  await recordChanges(tx, announce, changes, entry);
}
