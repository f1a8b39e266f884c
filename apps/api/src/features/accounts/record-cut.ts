import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import type { Deps } from '../../runtime/deps.ts';
import { planReminder } from './plan-reminder.ts';
import { type User, users } from './schema.ts';

/** Sets the customer's last cut or store, and moves their reminder with it. `user` is their locked row. */
export async function recordCut(
  tx: Db,
  deps: Deps,
  user: User,
  changes: Partial<Pick<User, 'lastCutAt' | 'lastVisitedStore'>>,
): Promise<void> {
  await tx
    .update(users)
    .set({ ...changes, ...planReminder(deps, { ...user, ...changes }) })
    .where(eq(users.id, user.id));
}
