import type { ChildAgeBand } from '@salon/domain/people/profile';
import type { IsoDate } from '@salon/domain/time/calendar';
import { DAILY_TICKET_CAP } from '@salon/domain/visits/ticket';
import { sql } from 'drizzle-orm';
import { prepared } from '../../db/raw.ts';
import { issuesTickets, wasIssued } from '../line/issued-barcodes.ts';

const value = sql.placeholder;

/** One customer's tickets are added one at a time, which is what makes the daily cap hold. */
export const lockCustomer = prepared<{ userId: string }, object>(
  sql`select from users where id = ${value('userId')} for no key update`,
);

export interface IssuingStore {
  id: string;
  name: string;
  timeZone: string;
  issuesTickets: boolean;
  issued: boolean;
}

export const findIssuingStore = prepared<{ storeCode: string; barcode: string }, IssuingStore>(sql`
  select s.id, s.name, s.time_zone as "timeZone", ${issuesTickets(sql`s.id`)} as "issuesTickets",
    ${wasIssued(sql`s.id`, value('barcode'))} as issued
  from stores s where s.code = ${value('storeCode')} and s.active`);

interface NewTicket {
  userId: string;
  storeId: string;
  barcode: string;
  issued: boolean;
  childAgeBand: ChildAgeBand | null;
  now: string;
  day: IsoDate;
}

/** Writes nothing at the cap or for a used barcode. A barcode that is both counts as used. */
export const insertTicket = prepared<NewTicket, { id: string | null; capped: boolean }>(sql`
  with today as (
    select count(*) >= ${DAILY_TICKET_CAP} as capped from tickets
    where user_id = ${value('userId')} and day = ${value('day')}
  ), claim as (
    insert into used_barcodes (barcode) select ${value('barcode')} from today where not capped
    on conflict do nothing returning barcode
  ), ticket as (
    insert into tickets (user_id, store_id, barcode, issued, child_age_band, scanned_at, day, previous_cut_at)
    select ${value('userId')}, ${value('storeId')}, barcode, ${value('issued')}, ${value('childAgeBand')},
      ${value('now')}, ${value('day')}, (select last_cut_at from users where id = ${value('userId')})
    from claim returning id
  )
  select (select id from ticket) as id,
    capped and not exists (select from used_barcodes where barcode = ${value('barcode')}) as capped
  from today`);
