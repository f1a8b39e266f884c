import type { Answer } from '@salon/contract/tickets';
import type { IsoDate } from '@salon/domain/time/calendar';
import { ANSWERS_COUNTED_A_MONTH } from '@salon/domain/visits/satisfaction';
import { scoreTotal } from '@salon/domain/visits/survey';
import { and, between, eq } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import type { Person } from '../accounts/person.ts';
import { operators } from '../operators/schema.ts';
import type { TicketRow } from '../tickets/schema.ts';
import { hasLeftAnswers } from './leavers.ts';
import { answers } from './schema.ts';

/** Whether it counts is settled now, while the person is locked and still known. */
export async function saveAnswer(
  tx: Db,
  person: Person,
  { storeId, childAgeBand }: TicketRow,
  { scores, comment }: Answer,
  { day, nowMs }: { day: IsoDate; nowMs: number },
): Promise<void> {
  const { user, personKey } = person;
  const thisMonth = between(answers.day, `${day.slice(0, 7)}-01`, day);
  const earlier = await tx.$count(
    answers,
    and(eq(answers.personKey, personKey), eq(answers.storeId, storeId), thisMonth),
  );
  const { respondentKey, gender, ageBand, preferredStyle: style } = user;
  await tx.insert(answers).values({
    storeId,
    day,
    respondentKey,
    personKey,
    counted: earlier < ANSWERS_COUNTED_A_MONTH && !(await hasLeftAnswers(tx, person, nowMs)),
    byOperator: (await tx.$count(operators, eq(operators.mailbox, user.mailbox))) > 0,
    scores,
    scoreTotal: scoreTotal(scores),
    comment: comment || null,
    ...(childAgeBand ? { ageBand: childAgeBand } : { gender, ageBand, style }),
  });
}
