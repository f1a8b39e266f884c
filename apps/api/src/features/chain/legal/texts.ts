import type { LegalText } from '@salon/contract/legal';
import { LEGAL_PAGES, type LegalPage } from '@salon/domain/chain/legal-pages';
import type { Language } from '@salon/domain/people/profile';
import { iso } from '@salon/domain/time/dates';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../../db/database.ts';
import { lockUntilCommit } from '../../../db/raw.ts';
import { transact } from '../../../db/transact.ts';
import type { Deps } from '../../../runtime/deps.ts';
import { type AuditActor, auditChange } from '../../audit/audit.ts';
import { CHAIN_TOPIC, currentChain, readChain } from '../read-chain.ts';
import { legalTexts } from '../schema.ts';
import { draftOf } from './drafts.ts';

/** Whether the chain has published its own privacy notice and terms, in each of its languages. */
export async function hasReviewedLegal(db: Db): Promise<boolean> {
  const { languages } = await readChain(db);
  const needed: LegalPage[] = ['privacy', 'terms'];
  const published = and(inArray(legalTexts.page, needed), inArray(legalTexts.language, languages));
  return (await db.$count(legalTexts, published)) === needed.length * languages.length;
}

/** Each page in each of the chain's languages: what it has published, or else the draft. */
export async function allLegalTexts(deps: Deps): Promise<LegalText[]> {
  const chain = await currentChain(deps);
  const published = await deps.db.select().from(legalTexts);
  return LEGAL_PAGES.flatMap((page) =>
    chain.languages.map((language) => {
      const own = published.find((each) => each.page === page && each.language === language);
      return own
        ? { ...own, reviewedAt: iso(own.reviewedAt) }
        : { page, language, text: draftOf(page, language, chain, deps), reviewedAt: null };
    }),
  );
}

/** A null text goes back to the draft. */
export function setLegalText(
  deps: Deps,
  actor: AuditActor,
  { page, language }: { page: LegalPage; language: Language },
  text: string | null,
): Promise<void> {
  return transact(deps, async (tx, announce) => {
    const nowMs = deps.clock.now();
    await lockUntilCommit(tx, 'legal texts');
    const [old] = await tx
      .delete(legalTexts)
      .where(and(eq(legalTexts.page, page), eq(legalTexts.language, language)))
      .returning();
    if (text) await tx.insert(legalTexts).values({ page, language, text, reviewedAt: nowMs });
    await auditChange(tx, {
      actor,
      action: text ? 'legal.publish' : 'legal.reset',
      subject: `${page} (${language})`,
      before: { text: old?.text },
      after: { text },
      nowMs,
    });
    announce(CHAIN_TOPIC);
  });
}
