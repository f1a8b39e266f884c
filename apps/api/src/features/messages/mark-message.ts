import { Refusal } from '@salon/contract/errors';
import { and, eq } from 'drizzle-orm';
import { transact } from '../../db/transact.ts';
import type { Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { audit } from '../audit/audit.ts';
import { stores } from '../stores/schema.ts';
import { toStoresOf } from './queries.ts';
import { messages } from './schema.ts';

export function setDealtWith(deps: Deps, actor: Operator, id: string, dealtWith: boolean): Promise<void> {
  return transact(deps, async (tx) => {
    const [found] = await tx
      .select({ code: stores.code, dealtWithAt: messages.dealtWithAt })
      .from(messages)
      .innerJoin(stores, eq(stores.id, messages.storeId))
      .where(and(eq(messages.id, id), toStoresOf(actor)))
      .for('update', { of: messages });
    if (!found) throw new Refusal('not_found', 'There is no such message');
    if (dealtWith === (found.dealtWithAt !== null)) return;
    const nowMs = deps.clock.now();
    await tx
      .update(messages)
      .set({ dealtWithAt: dealtWith ? nowMs : null, dealtWithBy: dealtWith ? actor.email : null })
      .where(eq(messages.id, id));
    await audit(tx, {
      actor,
      action: dealtWith ? 'message.close' : 'message.reopen',
      subject: found.code,
      storeCodes: [found.code],
      before: { dealtWith: !dealtWith },
      after: { dealtWith },
      nowMs,
    });
  });
}
