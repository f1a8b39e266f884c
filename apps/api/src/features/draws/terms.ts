import type { DrawTerms } from '@salon/contract/draws';
import type { IsoMonth } from '@salon/domain/time/calendar';
import { desc, lte } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { transact } from '../../db/transact.ts';
import type { Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { audit } from '../audit/audit.ts';
import { drawTerms } from './schema.ts';

export const DRAW_TERMS_CHANGED = 'draw-terms';

/** A month's own details and prizes, or else the latest earlier ones. */
export async function termsFor(db: Db, month: IsoMonth): Promise<DrawTerms & { termsFrom: IsoMonth | null }> {
  const [terms] = await db
    .select({ termsFrom: drawTerms.month, details: drawTerms.details, prizes: drawTerms.prizes })
    .from(drawTerms)
    .where(lte(drawTerms.month, month))
    .orderBy(desc(drawTerms.month))
    .limit(1);
  return terms ?? { termsFrom: null, details: '', prizes: [] };
}

export async function setTerms(
  deps: Deps,
  operator: Operator,
  month: IsoMonth,
  terms: DrawTerms,
): Promise<void> {
  await transact(deps, async (tx, announce) => {
    await tx
      .insert(drawTerms)
      .values({ month, ...terms })
      .onConflictDoUpdate({ target: drawTerms.month, set: terms });
    await audit(tx, {
      actor: operator,
      action: 'draw.prizes',
      subject: month,
      details: terms,
      nowMs: deps.clock.now(),
    });
    announce(DRAW_TERMS_CHANGED);
  });
}
