import { type AuditEntry, getAuditEntry, readAuditLog } from '@salon/contract/audit';
import { Refusal } from '@salon/contract/errors';
import { iso } from '@salon/domain/time/dates';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Feature } from '../../http/feature.ts';
import { route } from '../../http/route.ts';
import { auditLog } from './schema.ts';
import { searchCondition } from './search.ts';

const PAGE_SIZE = 20;
/** An import may have changed thousands of values. */
const LISTED_CHANGES = 10;

function asEntry(row: typeof auditLog.$inferSelect, maxChanges?: number): AuditEntry {
  return {
    ...row,
    at: iso(row.at),
    changes: row.changes.slice(0, maxChanges),
    changeCount: row.changes.length,
  };
}

export const auditFeature: Feature = {
  routes: [
    route(readAuditLog, async ({ deps: { db }, query: { search, before } }) => {
      const found = await db
        .select()
        .from(auditLog)
        .where(and(before ? lt(auditLog.id, before) : undefined, await searchCondition(db, search)))
        .orderBy(desc(auditLog.id))
        .limit(PAGE_SIZE + 1);
      const entries = found.slice(0, PAGE_SIZE).map((row) => asEntry(row, LISTED_CHANGES));
      return { entries, older: found.length > PAGE_SIZE ? (entries.at(-1)?.id ?? null) : null };
    }),
    route(getAuditEntry, async ({ deps: { db }, params }) => {
      const [row] = await db.select().from(auditLog).where(eq(auditLog.id, params.number));
      if (!row) throw new Refusal('not_found', 'There is no such entry');
      return asEntry(row);
    }),
  ],
};
