import { iso } from '@salon/domain/time/dates';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { prepared } from '../../db/raw.ts';
import type { Deps } from '../../runtime/deps.ts';
import { users } from '../accounts/schema.ts';
import { planReminder } from './plan-reminder.ts';

const value = sql.placeholder;

const setLastCut = prepared<{ userId: string; at: string | null }, { reminderOn: boolean }>(sql`
  update users set last_cut_at = ${value('at')}
  where id = ${value('userId')} returning reminder_on as "reminderOn"`);

/** Sets the customer's last cut, and moves their reminder with it. */
export async function recordCut(tx: Db, deps: Deps, userId: string, atMs: number | null): Promise<void> {
  const [changed] = await setLastCut(tx, { userId, at: atMs === null ? null : iso(atMs) });
  if (!changed?.reminderOn) return;
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  if (user) await tx.update(users).set(planReminder(deps, user)).where(eq(users.id, userId));
}
