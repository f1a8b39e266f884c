import type { Answer } from '@salon/contract/tickets';
import type { IsoDate } from '@salon/domain/time/calendar';
import { ANSWERS_COUNTED_A_MONTH } from '@salon/domain/visits/satisfaction';
import { scoreTotal } from '@salon/domain/visits/survey';
import { and, between, eq } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import type { Person } from '../accounts/person.ts';
import { operators } from '../operators/schema.ts';
import type { TicketRow } from '../tickets/schema.ts';
import { hasLeftAnswers } from './leavers.ts';
import { answers } from './schema.ts';

const selectEarlier = builtOnce(
  (db, { personKey, storeId, from, to }: Record<'personKey' | 'storeId' | 'from' | 'to', string>) =>
    db
      .select({ day: answers.day })
      .from(answers)
      .where(
        and(eq(answers.personKey, personKey), eq(answers.storeId, storeId), between(answers.day, from, to)),
      ),
);

const selectOperator = builtOnce((db, { mailbox }: { mailbox: string }) =>
  db.select({ mailbox: operators.mailbox }).from(operators).where(eq(operators.mailbox, mailbox)),
);

const insertAnswer = builtOnce((db, row: typeof answers.$inferInsert) => db.insert(answers).values(row));

/** Whether it counts is settled now, while the person is locked and still known. */
export async function saveAnswer(
  tx: Db,
  person: Person,
  { storeId, childAgeBand }: TicketRow,
  { scores, comment }: Answer,
  { day, nowMs }: { day: IsoDate; nowMs: number },
): Promise<void> {
  const { user, personKey } = person;
  const earlier = await selectEarlier(tx, { personKey, storeId, from: `${day.slice(0, 7)}-01`, to: day });
  const { respondentKey, gender, ageBand, preferredStyle: style } = user;
  await insertAnswer(tx, {
    storeId,
    day,
    respondentKey,
    personKey,
    counted: earlier.length < ANSWERS_COUNTED_A_MONTH && !(await hasLeftAnswers(tx, person, nowMs)),
    byOperator: (await selectOperator(tx, { mailbox: user.mailbox })).length > 0,
    scores,
    scoreTotal: scoreTotal(scores),
    comment: comment || null,
    ...(childAgeBand ? { ageBand: childAgeBand } : { gender, ageBand, style }),
  });
}
