import { readAuditLog } from '@salon/contract/audit';
import { iso } from '@salon/domain/time/dates';
import { and, desc, lt, sql } from 'drizzle-orm';
import { route } from '../../http/route.ts';
import type { Feature } from '../../runtime/feature.ts';
import { auditLog } from './schema.ts';

const PAGE_SIZE = 20;
const searchedText = sql`lower(${auditLog.actor} || ' ' || ${auditLog.action} || ' ' || ${auditLog.subject})`;

export const auditFeature: Feature = {
  routes: [
    route(readAuditLog, async ({ deps, query: { search, before } }) => {
      const found = await deps.db
        .select()
        .from(auditLog)
        .where(
          and(
            before ? lt(auditLog.id, before) : undefined,
            search ? sql`strpos(${searchedText}, lower(${search})) > 0` : undefined,
          ),
        )
        .orderBy(desc(auditLog.id))
        .limit(PAGE_SIZE + 1);
      const entries = found.slice(0, PAGE_SIZE).map((entry) => ({ ...entry, at: iso(entry.at) }));
      return { entries, older: found.length > PAGE_SIZE ? (entries.at(-1)?.id ?? null) : null };
    }),
  ],
};
