import { outcomeOf } from '@salon/domain/line/line';
import { changedAt, hasEnded, stateOf } from '@salon/domain/line/place';
import { iso } from '@salon/domain/time/dates';
import { readClock } from '@salon/domain/time/zone-clock';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { prepared } from '../../db/raw.ts';
import type { StoreLine, StoreTicket } from './store-line.ts';

export interface TicketChange {
  /** Undefined for a new ticket. */
  before: StoreTicket | undefined;
  after: StoreTicket;
}

const value = sql.placeholder;

const save = prepared<object>(sql`
  with tickets as (
    insert into line_tickets
    select * from json_populate_recordset(null::line_tickets, ${value('tickets')}::text::json)
    on conflict (barcode) do update set (steps, state, ended_at, told_next, miss_counts) =
      (excluded.steps, excluded.state, excluded.ended_at, excluded.told_next, excluded.miss_counts)
  ), tallies as (
    insert into promise_tallies as old (store_id, date, early, kept, late)
    select ${value('storeId')}::uuid, ${value('date')}::date, early, kept, late
    from json_to_record(${value('tally')}::text::json) as tally(early int, kept int, late int)
    where (early, kept, late) <> (0, 0, 0)
    on conflict (date, store_id) do update set (early, kept, late) =
      (old.early + excluded.early, old.kept + excluded.kept, old.late + excluded.late)
  )
  update lines set
    version = ${value('version')}, day = ${value('day')}, day_started_at = ${value('dayStartedAt')},
    next_number = ${value('nextNumber')}, stylists = ${value('stylists')}, paused = ${value('paused')},
    contact_at = ${value('contactAt')}, experience = ${value('experience')}::text::jsonb
  where store_id = ${value('storeId')}::uuid`);

function isoOrNull(atMs: number | null): string | null {
  return atMs === null ? null : iso(atMs);
}

function rowOf(storeId: string, ticket: StoreTicket): object {
  const { barcode, day, number, steps, promise, remote } = ticket;
  const state = stateOf(ticket);
  return {
    barcode,
    store_id: storeId,
    day,
    number,
    issued_at: iso(ticket.issuedAtMs),
    steps,
    state,
    ended_at: hasEnded(state) ? iso(changedAt(ticket)) : null,
    promise_low: promise?.low,
    promise_high: promise?.high,
    check_in_id: remote?.checkInId,
    user_id: remote?.userId,
    kind: remote?.kind,
    child_age_band: remote?.childAgeBand,
    travel_minutes: remote?.travelMinutes,
    told_next: remote?.toldNext,
    miss_counts: remote?.missCounts,
  };
}

/** Writes the line, the tickets that changed, and the promises that those changes settled or reopened. */
export function saveLine(
  tx: Db,
  line: StoreLine,
  changes: readonly TicketChange[],
  nowMs: number,
): Promise<unknown> {
  const tally = { early: 0, kept: 0, late: 0 };
  for (const { before, after } of changes) {
    const [was, is] = [before && outcomeOf(before), outcomeOf(after)];
    if (was) tally[was]--;
    if (is) tally[is]++;
  }
  const { store, version, day, nextNumber, stylists, paused } = line;
  return save(tx, {
    storeId: store.id,
    version,
    day,
    nextNumber,
    stylists,
    paused,
    dayStartedAt: isoOrNull(line.dayStartedAtMs),
    contactAt: isoOrNull(line.contactAtMs),
    experience: JSON.stringify(line.experience),
    tickets: JSON.stringify(changes.map(({ after }) => rowOf(store.id, after))),
    date: readClock(store.clock, line.dayStartedAtMs ?? nowMs).date,
    tally: JSON.stringify(tally),
  });
}
