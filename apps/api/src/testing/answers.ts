import { randomUUID } from 'node:crypto';
import { scoreTotal } from '@salon/domain/visits/survey';
import type { Db } from '../db/database.ts';
import { answers } from '../features/surveys/schema.ts';

type Answer = Omit<typeof answers.$inferInsert, 'scoreTotal' | 'respondentKey' | 'personKey'> & {
  respondentKey?: string;
};

/** Past answers, each from a person of its own unless it names one. */
export async function addAnswers(db: Db, given: Answer[]): Promise<void> {
  await db.insert(answers).values(
    given.map(({ respondentKey = randomUUID(), ...answer }) => ({
      ...answer,
      respondentKey,
      personKey: respondentKey,
      scoreTotal: scoreTotal(answer.scores),
    })),
  );
}
