import type { DrawTerms } from '@salon/contract/draws';
import { Refusal } from '@salon/contract/errors';
import type { IsoMonth } from '@salon/domain/time/calendar';
import { desc, lte } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { idempotent } from '../../db/idempotent.ts';
import { transact } from '../../db/transact.ts';
import type { Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { audit } from '../audit/audit.ts';
import { isStillUndrawn } from './entries.ts';
import { drawTerms } from './schema.ts';

export const DRAW_TERMS_CHANGED = 'draw-terms';

export const NO_TERMS: DrawTerms = { details: '', prizes: [] };

/** A month's own details and prizes, or else the latest earlier ones. */
export async function termsFor(db: Db, month: IsoMonth): Promise<DrawTerms & { termsFrom: IsoMonth | null }> {
  const [found] = await db
    .select()
    .from(drawTerms)
    .where(lte(drawTerms.month, month))
    .orderBy(desc(drawTerms.month))
    .limit(1);
  if (!found) return { termsFrom: null, ...NO_TERMS };
  const { details, detailsTranslations, prizes } = found;
  return { termsFrom: found.month, details, detailsTranslations: detailsTranslations ?? undefined, prizes };
}

export function setTerms(
  deps: Deps,
  operator: Operator,
  { month, ifDrawn }: { month: IsoMonth; ifDrawn: 'later-months' | 'refuse' },
  terms: DrawTerms,
  key: string | undefined,
): Promise<void> {
  const nowMs = deps.clock.now();
  return transact(deps, (tx, announce) =>
    idempotent(tx, { key, caller: operator, request: ['prizes', month, terms], nowMs }, async () => {
      if (!(await isStillUndrawn(tx, month)) && ifDrawn === 'refuse')
        throw new Refusal('conflict', 'This month is already drawn, and keeps its prizes', {
          reason: 'already_drawn',
        });
      const { termsFrom, ...before } = await termsFor(tx, month);
      const stored = { ...terms, detailsTranslations: terms.detailsTranslations ?? null };
      await tx
        .insert(drawTerms)
        .values({ month, ...stored })
        .onConflictDoUpdate({ target: drawTerms.month, set: stored });
      await audit(tx, {
        actor: operator,
        action: 'draw.prizes',
        subject: month,
        before,
        after: terms,
        nowMs,
      });
      announce(DRAW_TERMS_CHANGED);
    }),
  );
}
