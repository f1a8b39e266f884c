import { and, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { users } from './schema.ts';

/** A phone that gets no pushes shows no reminder of its own either, so the server takes that back. */
export async function dropPushToken(db: Db, ...where: [SQL, ...(SQL | undefined)[]]): Promise<void> {
  await db
    .update(users)
    .set({ pushToken: null, reminderScheduledFor: null })
    .where(and(...where));
}
