import type { Reply } from '@salon/contract/endpoint';
import type { getNotices, Notice } from '@salon/contract/notices';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS } from '@salon/domain/time/duration';
import { desc, gt } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import type { Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { type NoticeRow, notices } from './schema.ts';

export const NOTICES_TOPIC = 'notices';

/** How long an ended notice stays in the console, to be posted again. */
export const KEEP_ENDED_MS = 30 * DAY_MS;

export function asNotice(row: NoticeRow): Notice {
  return { ...row, startsAt: iso(row.startsAt), endsAt: iso(row.endsAt) };
}

export function mayEdit(operator: Operator, { storeCodes }: Pick<Notice, 'storeCodes'>): boolean {
  return (
    operator.role === 'admin' || (storeCodes?.every((code) => operator.storeCodes.includes(code)) ?? false)
  );
}

function endingAfter(db: Db, atMs: number): Promise<NoticeRow[]> {
  return db
    .select()
    .from(notices)
    .where(gt(notices.endsAt, atMs))
    .orderBy(desc(notices.startsAt), notices.id);
}

export async function currentNotices({ db, clock }: Deps): Promise<Reply<typeof getNotices>> {
  const nowMs = clock.now();
  const rows = await endingAfter(db, nowMs);
  const edges = rows.map(({ startsAt, endsAt }) => (startsAt > nowMs ? startsAt : endsAt));
  return {
    notices: rows.filter(({ startsAt }) => startsAt <= nowMs).map(asNotice),
    ...(edges.length > 0 && { changesAt: iso(Math.min(...edges)) }),
  };
}

export async function noticesOf(
  { db, clock }: Deps,
  operator: Operator,
): Promise<(Notice & { editable: boolean })[]> {
  const rows = await endingAfter(db, clock.now() - KEEP_ENDED_MS);
  return rows
    .filter(
      ({ storeCodes }) =>
        operator.role === 'admin' || (storeCodes?.some((code) => operator.storeCodes.includes(code)) ?? true),
    )
    .map((row) => ({ ...asNotice(row), editable: mayEdit(operator, row) }));
}
