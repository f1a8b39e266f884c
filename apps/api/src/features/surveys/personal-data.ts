import { and, eq, isNotNull, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database.ts';
import type { PersonalData } from '../../http/feature.ts';
import { users } from '../accounts/schema.ts';
import { stores } from '../stores/schema.ts';
import { markLeaver } from './leavers.ts';
import { answers } from './schema.ts';

function givenBy(db: Db, userId: string): SQL | undefined {
  const own = (key: PgColumn): SQLWrapper => db.select({ key }).from(users).where(eq(users.id, userId));
  return and(
    eq(answers.personKey, own(users.personKey)),
    eq(answers.respondentKey, own(users.respondentKey)),
  );
}

export const answersData: PersonalData = {
  async export(db, userId) {
    const { day, scores, comment, gender, ageBand, style } = answers;
    return {
      answers: await db
        .select({ storeCode: stores.code, day, scores, comment, gender, ageBand, style })
        .from(answers)
        .innerJoin(stores, eq(stores.id, answers.storeId))
        .where(givenBy(db, userId))
        .orderBy(day),
    };
  },

  // The scores stay. The respondent key leads nowhere once the user's row is gone.
  async erase(tx, userId, _announce, deps) {
    await markLeaver(tx, deps, userId);
    await tx
      .update(answers)
      .set({ comment: null })
      .where(and(givenBy(tx, userId), isNotNull(answers.comment)));
  },
};
