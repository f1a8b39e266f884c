import { closeDay, expireHolds } from '@salon/domain/line/line';
import { lineEndsAt } from '@salon/domain/line/line-day';
import { NO_EXPERIENCE } from '@salon/domain/line/wait-estimate';
import type { StoreTimes } from '@salon/domain/stores/opening-hours';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { prepared } from '../../db/raw.ts';
import { noSuchStore, timesOf } from '../stores/find-store.ts';
import type { StoreRow } from '../stores/schema.ts';
import type { StoreLine, StoreTicket } from './store-line.ts';

/** How long a counter is offered Undo on a ticket that has ended. */
const RECENT_MS = 15 * MINUTE_MS;

const value = sql.placeholder;
const epochMs = (column: string): SQL => sql.raw(`(extract(epoch from ${column}) * 1000)::float8`);

/** A `StoreTicket` from a row of `line_tickets t`. */
export const TICKET_JSON = sql`json_build_object(
  'barcode', t.barcode, 'day', t.day, 'number', t.number, 'issuedAtMs', ${epochMs('t.issued_at')}, 'steps', t.steps,
  'promise', case when t.promise_low is not null then json_build_object('low', t.promise_low, 'high', t.promise_high) end,
  'remote', case when t.user_id is not null then json_build_object(
    'checkInId', t.check_in_id, 'userId', t.user_id, 'kind', t.kind, 'childAgeBand', t.child_age_band,
    'travelMinutes', t.travel_minutes, 'toldNext', t.told_next, 'missCounts', t.miss_counts) end)`;

type StoreColumns = Pick<StoreRow, 'id' | 'code' | 'name' | 'active' | 'hours' | 'timeZone'>;

// One statement, so that the line and its tickets come from one moment.
const selectLine = prepared<
  { code: string; since: string; number: number },
  StoreColumns & { line: Omit<StoreLine, 'store'> | null }
>(sql`
  select s.id, s.code, s.name, s.active, s.hours, s.time_zone as "timeZone", (
    select json_build_object(
      'version', l.version, 'day', l.day, 'dayStartedAtMs', ${epochMs('l.day_started_at')}, 'nextNumber', l.next_number,
      'stylists', l.stylists, 'paused', l.paused, 'contactAtMs', ${epochMs('l.contact_at')}, 'experience', l.experience,
      'tickets', (
        select coalesce(json_agg(${TICKET_JSON} order by t.number), '[]') from line_tickets t
        where t.store_id = l.store_id and t.day = l.day
          and (t.ended_at is null or t.ended_at > ${value('since')} or t.number = ${value('number')})))
    from lines l where l.store_id = s.id) as line
  from stores s where s.code = ${value('code')}`);

const NEVER_USED: Omit<StoreLine, 'store'> = {
  version: 0,
  day: 1,
  dayStartedAtMs: null,
  nextNumber: 1,
  stylists: 1,
  paused: false,
  contactAtMs: null,
  experience: NO_EXPERIENCE,
  tickets: [],
};

/** A store's clock, right since before its line's day began. */
export function lineTimes(store: Pick<StoreRow, 'hours' | 'timeZone'>, nowMs: number): StoreTimes {
  return timesOf(store, nowMs - 2 * DAY_MS);
}

/** The line as stored, with its open and recent tickets, and `number` however long ago that ended. */
export async function loadLine(db: Db, code: string, nowMs: number, number = 0): Promise<StoreLine> {
  const [row] = await selectLine(db, { code, since: iso(nowMs - RECENT_MS), number });
  if (!row) throw noSuchStore(code);
  const store = { id: row.id, code, name: row.name, active: row.active, ...lineTimes(row, nowMs) };
  return { ...(row.line ?? NEVER_USED), store };
}

interface Settled {
  line: StoreLine;
  /** The tickets of a day that has ended. */
  retired: readonly StoreTicket[];
}

/** Applies what time alone does to a line, so that no answer depends on when the job last ran. */
export function settle(stored: StoreLine, nowMs: number): Settled {
  const endsAtMs =
    stored.dayStartedAtMs === null ? Infinity : lineEndsAt(stored.store, stored.dayStartedAtMs);
  const line = expireHolds(stored, Math.min(nowMs, endsAtMs));
  if (nowMs < endsAtMs) return { line, retired: [] };
  const closed = closeDay(line, endsAtMs);
  return {
    line: { ...closed, day: line.day + 1, dayStartedAtMs: null, paused: false, tickets: [] },
    retired: closed.tickets,
  };
}

export async function readLine(db: Db, code: string, nowMs: number): Promise<StoreLine> {
  return settle(await loadLine(db, code, nowMs), nowMs).line;
}
