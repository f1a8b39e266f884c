import { eq, isNotNull, max } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { stores } from '../stores/schema.ts';
import { answers } from '../surveys/schema.ts';

export async function answeredStoreIds(db: Db): Promise<string[]> {
  // With EXISTS, the planner may read every answer.
  const lastDay = db
    .select({ day: max(answers.day) })
    .from(answers)
    .where(eq(answers.storeId, stores.id));
  const answered = await db.select({ id: stores.id }).from(stores).where(isNotNull(lastDay));
  return answered.map(({ id }) => id);
}
