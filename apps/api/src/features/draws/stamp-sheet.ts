import type { StampMonth } from '@salon/contract/stamps';
import { iso } from '@salon/domain/time/dates';
import { revealedAtMs } from '@salon/domain/visits/draw';
import { voucherExpiresAtMs, voucherState } from '@salon/domain/visits/voucher';
import { sql } from 'drizzle-orm';
import { parseInstant } from '../../db/columns.ts';
import type { Db } from '../../db/database.ts';
import { prepared } from '../../db/raw.ts';
import { laterStampAt } from './entries.ts';

interface MonthRow {
  month: string;
  visits: StampMonth['visits'];
  drawnAt: string | null;
  laterStampAt: string | null;
  voucher: { code: string; prize: string; redeemedAt: string | null } | null;
}

const readMonths = prepared<{ userId: string }, MonthRow>(sql`
  select entry.month, draws.drawn_at as "drawnAt",
    ${laterStampAt(sql`entry.user_id`, sql`entry.month`)} as "laterStampAt",
    (select coalesce(json_agg(json_build_object('day', t.day, 'storeName', s.name)
                              order by t.answered_at, t.id), '[]')
     from tickets t join stores s on s.id = t.store_id
     where t.user_id = entry.user_id and t.stamp_month = entry.month) as visits,
    (select json_build_object('code', code, 'prize', prize, 'redeemedAt', redeemed_at)
     from vouchers where user_id = entry.user_id and month = entry.month) as voucher
  from draw_entries entry left join draws using (month)
  where entry.user_id = ${sql.placeholder('userId')}
  order by entry.month desc`);

function present({ month, visits, drawnAt, laterStampAt, voucher }: MonthRow, nowMs: number): StampMonth {
  const sheet = { month, stamps: visits.length, visits, drawn: drawnAt !== null };
  const revealedMs = revealedAtMs(parseInstant(drawnAt), parseInstant(laterStampAt));
  if (revealedMs === null) return { ...sheet, outcome: 'pending' };
  if (!voucher) return { ...sheet, outcome: 'lost', revealedAt: iso(revealedMs) };
  const redeemedMs = parseInstant(voucher.redeemedAt);
  return {
    ...sheet,
    outcome: 'won',
    revealedAt: iso(revealedMs),
    prize: voucher.prize,
    voucher: {
      code: voucher.code,
      state: voucherState(revealedMs, redeemedMs, nowMs),
      expiresAt: iso(voucherExpiresAtMs(revealedMs)),
      redeemedAt: redeemedMs === null ? null : iso(redeemedMs),
    },
  };
}

/** The only way that a result reaches a customer, so that none leaves before its reveal. */
export async function stampMonthsOf(db: Db, userId: string, nowMs: number): Promise<StampMonth[]> {
  return (await readMonths(db, { userId })).map((row) => present(row, nowMs));
}
