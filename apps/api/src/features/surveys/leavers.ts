// A mailbox that signs up again gets a new person key, so one person could pass for five. Instead, its new answers
// count for nothing while the old ones are in a face. The mark that says so names no store, answer or key.
import { localDate } from '@salon/domain/time/calendar';
import { addDays } from '@salon/domain/time/dates';
import { DAY_MS } from '@salon/domain/time/duration';
import { SATISFACTION_WINDOW_DAYS } from '@salon/domain/visits/satisfaction';
import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { addToMark, type Mark, readMark } from '../../db/rate-limit.ts';
import type { Deps } from '../../runtime/deps.ts';
import { lockPerson, type Person } from '../accounts/person.ts';
import { answers } from './schema.ts';

function leftAnswers({ user }: Person): Mark {
  return { name: 'left answers behind', subject: user.mailbox };
}

/** For an account that is being deleted. While its mailbox has another, the person key lives on in that. */
export async function markLeaver(tx: Db, { clock, config }: Deps, userId: string): Promise<void> {
  const person = await lockPerson(tx, userId);
  if (person?.userIds.length !== 1) return;
  const afterDay = addDays(localDate(clock.now(), config.timeZone), -SATISFACTION_WINDOW_DAYS);
  const inFaces = and(eq(answers.personKey, person.personKey), answers.counted, gt(answers.day, afterDay));
  if ((await tx.$count(answers, inFaces)) > 0)
    await addToMark(tx, leftAnswers(person), 1, clock.now() + SATISFACTION_WINDOW_DAYS * DAY_MS);
}

export async function hasLeftAnswers(tx: Db, person: Person, nowMs: number): Promise<boolean> {
  return (await readMark(tx, leftAnswers(person), nowMs)) > 0;
}
