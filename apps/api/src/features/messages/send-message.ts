import { Refusal } from '@salon/contract/errors';
import { MESSAGES_A_DAY } from '@salon/contract/messages';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS } from '@salon/domain/time/duration';
import { idempotent } from '../../db/idempotent.ts';
import { type RateLimit, spend } from '../../db/rate-limit.ts';
import { transact } from '../../db/transact.ts';
import type { Deps } from '../../runtime/deps.ts';
import { lockPerson } from '../accounts/person.ts';
import { requireActiveStore } from '../stores/find-store.ts';
import { mailStaff } from './mail-staff.ts';
import { messages } from './schema.ts';

/** By mailbox, so that neither a `+tag` nor a new account starts the count again. */
const LIMIT: RateLimit = { name: 'messages', hits: MESSAGES_A_DAY, windowMs: DAY_MS };

export function addMessage(
  deps: Deps,
  userId: string,
  request: { storeCode: string; text: string },
  key?: string,
): Promise<{ id: string; sentAt: string }> {
  const nowMs = deps.clock.now();
  return transact(deps, async (tx) => {
    const user = (await lockPerson(tx, userId))?.user;
    if (!user) throw new Refusal('unauthenticated', 'This account no longer exists');
    return idempotent(tx, { key, caller: { userId }, request: ['message', request], nowMs }, async () => {
      const store = await requireActiveStore(tx, request.storeCode);
      await spend(tx, LIMIT, user.mailbox, nowMs);
      const message = {
        id: crypto.randomUUID(),
        userId,
        storeId: store.id,
        text: request.text,
        sentAt: nowMs,
      };
      await tx.insert(messages).values(message);
      await mailStaff(tx, deps, store, user, request.text);
      return { id: message.id, sentAt: iso(nowMs) };
    });
  });
}
