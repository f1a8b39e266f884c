import type { AgeBand, ChildAgeBand, Gender, Style } from '@salon/domain/people/profile';
import type { IsoDate, IsoMonth } from '@salon/domain/time/calendar';
import { sql } from 'drizzle-orm';
import { prepared } from '../../db/raw.ts';
import { holdOffDraw } from '../draws/entries.ts';

const value = sql.placeholder;

export interface Target {
  userId: string;
  ticketId: string;
  month: IsoMonth;
}

interface Respondent {
  storeId: string;
  issued: boolean;
  respondentKey: string;
  gender: Gender | null;
  ageBand: AgeBand | null;
  style: Style | null;
}

export interface LockedTicket extends Respondent {
  childAgeBand: ChildAgeBand | null;
  scannedAt: string;
  answeredAt: string | null;
}

/** The customer is locked before the ticket, in the order that account deletion takes them. */
export const lockTicket = prepared<Target, LockedTicket>(sql`
  select t.store_id as "storeId", t.issued, t.child_age_band as "childAgeBand", t.scanned_at as "scannedAt",
    t.answered_at as "answeredAt", u.respondent_key as "respondentKey", u.gender, u.age_band as "ageBand",
    u.preferred_style as style, ${holdOffDraw(value('month'))}
  from users u join tickets t on t.user_id = u.id
  where u.id = ${value('userId')} and t.id = ${value('ticketId')}
  for no key update of u, t`);

interface NewAnswer extends Target, Respondent {
  scores: string;
  scoreTotal: number;
  comment: string | null;
  now: string;
  day: IsoDate;
  nextMonth: IsoMonth;
}

/** An answer from a month's last instant that loses the race with its draw counts for the next month. */
export const saveAnswer = prepared<NewAnswer, { month: IsoMonth }>(sql`
  with stamp as (
    update tickets set answered_at = ${value('now')}, stamp_month = case
      when exists (select from draws where month = ${value('month')}) then ${value('nextMonth')} else ${value('month')} end
    where id = ${value('ticketId')}
    returning stamp_month as month
  ), answer as (
    insert into answers (store_id, day, respondent_key, scores, score_total, gender, age_band, style, comment)
    values (${value('storeId')}, ${value('day')}, ${value('respondentKey')}, ${value('scores')}::text::smallint[],
      ${value('scoreTotal')}, ${value('gender')}, ${value('ageBand')}, ${value('style')}, ${value('comment')})
  ), entry as (
    insert into draw_entries as old (month, user_id, first_stamp_at, issued)
    select month, ${value('userId')}, ${value('now')}, ${value('issued')} from stamp
    on conflict (user_id, month) do update set issued = true where excluded.issued and not old.issued
  )
  select month from stamp`);
