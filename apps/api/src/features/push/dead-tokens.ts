import { Id } from '@salon/contract/fields';
import { HOUR_MS } from '@salon/domain/time/duration';
import { eq, isNull, lte, or } from 'drizzle-orm';
import * as v from 'valibot';
import type { Deps } from '../../runtime/deps.ts';
import { dropPushToken } from '../accounts/push-token.ts';
import { users } from '../accounts/schema.ts';

/** Two runs' worth, since Expo learns of a failure late. A token that is missed is found after its next push. */
const LOOK_BACK_MS = 2 * HOUR_MS;

/** Apple and Google may block a sender who goes on pushing to phones that no longer have the app. */
export async function dropDeadTokens({ db, clock, adapters, log }: Deps): Promise<void> {
  const failed = await adapters.push?.unregisteredSince(clock.now() - LOOK_BACK_MS).catch((err: unknown) => {
    log.warn({ err }, 'dead push tokens not read');
  });
  // The chain's Courier workspace may also send to people who are not ours.
  for (const { userId, sentAtMs } of failed ?? [])
    if (v.is(Id, userId))
      await dropPushToken(
        db,
        eq(users.id, userId),
        or(isNull(users.pushTokenAt), lte(users.pushTokenAt, sentAtMs)),
      );
}
