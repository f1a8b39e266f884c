import type { StampMonth } from '@salon/contract/stamps';
import { iso } from '@salon/domain/time/dates';
import { revealedAtMs } from '@salon/domain/visits/draw';
import { voucherExpiresAtMs, voucherState } from '@salon/domain/visits/voucher';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { stores } from '../stores/schema.ts';
import { tickets } from '../tickets/schema.ts';
import { laterStampAt } from './entries.ts';
import { prizeOf } from './prize-of.ts';
import { type Draw, drawEntries, draws, vouchers } from './schema.ts';

interface Entry {
  draw: Pick<Draw, 'drawnAt' | 'prizes'> | null;
  laterStampAt: number | null;
  voucher: typeof vouchers.$inferSelect | null;
}

type Result = Omit<StampMonth, 'month' | 'stamps' | 'visits' | 'drawn'>;

function resultOf({ draw, laterStampAt, voucher }: Entry, nowMs: number): Result {
  const revealedMs = revealedAtMs(draw?.drawnAt ?? null, laterStampAt);
  if (!draw || revealedMs === null) return { outcome: 'pending' };
  if (!voucher) return { outcome: 'lost', revealedAt: iso(revealedMs) };
  const { code, prize, redeemedAt } = voucher;
  return {
    outcome: 'won',
    revealedAt: iso(revealedMs),
    ...prizeOf(prize, draw.prizes),
    voucher: {
      code,
      state: voucherState(revealedMs, redeemedAt, nowMs),
      expiresAt: iso(voucherExpiresAtMs(revealedMs)),
      redeemedAt: redeemedAt === null ? null : iso(redeemedAt),
    },
  };
}

/** The only way that a result reaches a customer, so that none leaves before its reveal. */
export async function stampMonthsOf(db: Db, userId: string, nowMs: number): Promise<StampMonth[]> {
  const entries = await db
    .select({
      month: drawEntries.month,
      draw: { drawnAt: draws.drawnAt, prizes: draws.prizes },
      laterStampAt: laterStampAt(db, drawEntries.userId, drawEntries.month),
      voucher: vouchers,
    })
    .from(drawEntries)
    .leftJoin(draws, eq(draws.month, drawEntries.month))
    .leftJoin(vouchers, and(eq(vouchers.userId, userId), eq(vouchers.month, drawEntries.month)))
    .where(eq(drawEntries.userId, userId))
    .orderBy(desc(drawEntries.month));
  const stamps = await db
    .select({
      month: tickets.stampMonth,
      visit: { day: tickets.day, storeCode: stores.code, storeName: stores.name },
    })
    .from(tickets)
    .innerJoin(stores, eq(stores.id, tickets.storeId))
    .where(and(eq(tickets.userId, userId), isNotNull(tickets.stampMonth)))
    .orderBy(tickets.answeredAt, tickets.id);
  return entries.map(({ month, ...entry }) => {
    const visits = stamps.filter((stamp) => stamp.month === month).map(({ visit }) => visit);
    return { month, stamps: visits.length, visits, drawn: entry.draw !== null, ...resultOf(entry, nowMs) };
  });
}
