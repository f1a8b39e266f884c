import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { PersonalData } from '../../runtime/feature.ts';
import { stores } from '../stores/schema.ts';
import { answers } from './schema.ts';

function givenBy(userId: string): SQL {
  return eq(answers.respondentKey, sql`(select respondent_key from users where id = ${userId})`);
}

export const answersData: PersonalData = {
  async export(db, userId) {
    const { day, scores, comment, gender, ageBand, style } = answers;
    return {
      answers: await db
        .select({ storeCode: stores.code, day, scores, comment, gender, ageBand, style })
        .from(answers)
        .innerJoin(stores, eq(stores.id, answers.storeId))
        .where(givenBy(userId))
        .orderBy(day),
    };
  },

  // The scores stay. The respondent key leads nowhere once the user's row is gone.
  async erase(tx, userId) {
    await tx
      .update(answers)
      .set({ comment: null })
      .where(and(givenBy(userId), isNotNull(answers.comment)));
  },
};
