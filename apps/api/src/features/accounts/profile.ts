import { Refusal } from '@salon/contract/errors';
import type { Me, MeChanges } from '@salon/contract/me';
import { isTimeZone } from '@salon/domain/time/calendar';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS } from '@salon/domain/time/duration';
import { eq, ne } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { lockUntilCommit } from '../../db/raw.ts';
import type { Deps } from '../../runtime/deps.ts';
import { notSignedIn } from './authenticate.ts';
import { planReminder } from './plan-reminder.ts';
import { dropPushToken } from './push-token.ts';
import { type User, users } from './schema.ts';

const EARLIEST_CUT_MS = Date.UTC(2000, 0);

function toMe(user: User): Me {
  const {
    mailbox,
    personKey,
    respondentKey,
    unsubscribeKey,
    roleEpoch,
    pushTokenAt,
    reminderDueOn,
    lastCutAt,
    remindAt,
    ...shown
  } = user;
  return {
    ...shown,
    lastCutAt: lastCutAt === null ? null : iso(lastCutAt),
    remindAt: remindAt === null ? null : iso(remindAt),
  };
}

function invalid(field: string, cause: string): Refusal {
  return new Refusal('invalid_request', `${field}: ${cause}`, { field });
}

export async function readProfile(db: Db, userId: string): Promise<Me> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw notSignedIn();
  return toMe(user);
}

export async function changeProfile(deps: Deps, userId: string, changes: MeChanges): Promise<Me> {
  const { lastCutAt, ...plain } = changes;
  const edits: Partial<User> = plain;
  if (lastCutAt !== undefined) edits.lastCutAt = lastCutAt === null ? null : Date.parse(lastCutAt);
  if (edits.pushToken) edits.pushTokenAt = deps.clock.now();
  if (edits.favouriteStores) edits.favouriteStores = [...new Set(edits.favouriteStores)];
  if (typeof edits.lastCutAt === 'number' && edits.lastCutAt < EARLIEST_CUT_MS)
    throw invalid('lastCutAt', 'It is before the year 2000');
  // A day's grace lets an app send any time of today.
  if (edits.lastCutAt && edits.lastCutAt > deps.clock.now() + DAY_MS)
    throw invalid('lastCutAt', 'It is in the future');
  if (typeof edits.timeZone === 'string' && !isTimeZone(edits.timeZone))
    throw invalid('timeZone', 'A zone is written like Asia/Tokyo');

  return deps.database.transaction(async (tx) => {
    if (edits.pushToken) {
      // A phone gets one account's pushes, also when the last one never managed to sign out.
      await lockUntilCommit(tx, `push token ${edits.pushToken}`);
      await dropPushToken(tx, eq(users.pushToken, edits.pushToken), ne(users.id, userId));
    }
    const [before] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (!before) throw notSignedIn();
    // A device that is behind must not have a result played again.
    if (edits.lastOpenedResult && edits.lastOpenedResult < (before.lastOpenedResult ?? ''))
      edits.lastOpenedResult = before.lastOpenedResult;
    const after = { ...before, ...edits };
    if ((after.stationLat === null) !== (after.stationLon === null))
      throw invalid('stationLat', 'A station needs both stationLat and stationLon');

    const plan = planReminder(deps, after, after.timeZone !== before.timeZone);
    await tx
      .update(users)
      .set({ ...edits, ...plan })
      .where(eq(users.id, userId));
    return toMe({ ...after, ...plan });
  });
}
