import type { DrawSummary } from '@salon/contract/draws';
import { addMonths, type IsoMonth, localMonth } from '@salon/domain/time/calendar';
import { iso } from '@salon/domain/time/dates';
import { winnerCount } from '@salon/domain/visits/draw';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';
import { countEntries, undrawnMonths } from './entries.ts';
import { draws, drawTerms, vouchers } from './schema.ts';
import { termsFor } from './terms.ts';

export async function listDraws({ db, clock, config }: Deps): Promise<DrawSummary[]> {
  const current = localMonth(clock.now(), config.timeZone);
  const [held, entered, withTerms] = await Promise.all([
    db.select().from(draws),
    undrawnMonths(db),
    db.select({ month: drawTerms.month }).from(drawTerms),
  ]);

  async function summarise(month: IsoMonth): Promise<DrawSummary> {
    const draw = held.find((candidate) => candidate.month === month);
    if (!draw) {
      const status = month < current ? 'due' : month === current ? 'open' : 'upcoming';
      const [terms, counts] = await Promise.all([termsFor(db, month), countEntries(db, month)]);
      return { month, status, ...terms, ...counts, result: null };
    }
    const { drawnAt, seed, detailsTranslations, ...frozen } = draw;
    const redeemed = await db.$count(
      vouchers,
      and(eq(vouchers.month, month), isNotNull(vouchers.redeemedAt)),
    );
    const winners = winnerCount(draw);
    return {
      ...frozen,
      detailsTranslations: detailsTranslations ?? undefined,
      status: 'drawn',
      result: { drawnAt: iso(drawnAt), seed, winners, redeemed },
    };
  }

  const months = new Set([
    current,
    addMonths(current, 1),
    ...entered,
    ...[...held, ...withTerms].map(({ month }) => month),
  ]);
  return Promise.all([...months].sort().reverse().map(summarise));
}
