import { randomUUID } from 'node:crypto';
import { scoreTotal } from '@salon/domain/visits/survey';
import type { Db } from '../db/database.ts';
import { answers } from '../features/surveys/schema.ts';

type Answer = Omit<typeof answers.$inferInsert, 'scoreTotal' | 'respondentKey'> & { respondentKey?: string };

/** Past answers, each from an account of its own unless it names one. */
export async function addAnswers(db: Db, given: Answer[]): Promise<void> {
  await db.insert(answers).values(
    given.map((answer) => ({
      respondentKey: randomUUID(),
      scoreTotal: scoreTotal(answer.scores),
      ...answer,
    })),
  );
}
