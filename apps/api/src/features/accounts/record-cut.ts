import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import type { Deps } from '../../runtime/deps.ts';
import { planReminder } from './plan-reminder.ts';
import { type User, users } from './schema.ts';

const updateUser = builtOnce((db, { userId, ...fields }: Partial<User> & { userId: string }) =>
  db.update(users).set(fields).where(eq(users.id, userId)),
);

/** Sets the customer's last cut or store, and moves their reminder with it. `user` is their locked row. */
export async function recordCut(
  tx: Db,
  deps: Deps,
  user: User,
  changes: Partial<Pick<User, 'lastCutAt' | 'lastVisitedStore'>>,
): Promise<void> {
  await updateUser(tx, { userId: user.id, ...changes, ...planReminder(deps, { ...user, ...changes }) });
}
