import type { CounterQueue } from '@salon/contract/counter';
import { Refusal } from '@salon/contract/errors';
import { changeTickets } from '@salon/domain/line/line';
import { type CounterStep, servingOrder, stateOf, takeStep, undoStep } from '@salon/domain/line/place';
import { iso } from '@salon/domain/time/dates';
import { MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { sql } from 'drizzle-orm';
import { parseInstant } from '../../db/columns.ts';
import { idempotent } from '../../db/idempotent.ts';
import { prepared } from '../../db/raw.ts';
import { transact } from '../../db/transact.ts';
import type { Device } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { changeLine } from './change-line.ts';
import { readLine } from './load-line.ts';
import { type StoreLine, withContact } from './store-line.ts';

/** A counter reads after each announcement, so its reads may cause one no more often than this. */
const HEARTBEAT_MS = 50 * SECOND_MS;
/** How far a counter's reckoning of the server's clock may trail it. */
const CLOCK_SLACK_MS = MINUTE_MS;

const noteContact = prepared<{ storeId: string; now: string }, { publishedAt: string | null }>(sql`
  update lines set contact_at = greatest(contact_at, ${sql.placeholder('now')})
  where store_id = ${sql.placeholder('storeId')} and contact_at is not null
  returning (select updated_at from live_waits where store_id = lines.store_id and check_in is not null) as "publishedAt"`);

function present({ version, stylists, paused, tickets }: StoreLine): CounterQueue {
  const held = tickets.filter((ticket) => stateOf(ticket) === 'held');
  const partyOf = (checkInId: string): number[] =>
    tickets.filter(({ remote }) => remote?.checkInId === checkInId).map(({ number }) => number);
  return {
    version,
    stylists,
    paused,
    waiting: [...servingOrder(tickets), ...held].map(({ number }) => ({ number })),
    tickets: tickets.map(({ number, issuedAtMs, steps, remote }) => ({
      number,
      issuedAt: iso(issuedAtMs),
      steps: steps.map(({ step, atMs }) => ({ step, at: iso(atMs) })),
      checkIn: remote && {
        kind: remote.kind,
        party: partyOf(remote.checkInId),
        travelMinutes: remote.travelMinutes,
      },
    })),
  };
}

export async function readCounterQueue(deps: Deps, device: Device): Promise<CounterQueue> {
  const nowMs = deps.clock.now();
  const line = await readLine(deps.db, device.storeCode, nowMs);
  if (device.kind !== 'counter') return { ...present(line), tickets: [] };
  const [noted] = await noteContact(deps.db, { storeId: device.storeId, now: iso(nowMs) });
  const publishedAtMs = parseInstant(noted?.publishedAt ?? null) ?? 0;
  return nowMs - publishedAtMs < HEARTBEAT_MS ? present(line) : changeSettings(deps, device, {});
}

export function changeSettings(
  deps: Deps,
  device: Device,
  { stylists, paused }: { stylists?: number; paused?: boolean },
): Promise<CounterQueue> {
  return transact(deps, async (tx, announce) =>
    present(
      await changeLine({ deps, tx, announce }, device.storeCode, (line, nowMs) => ({
        ...withContact(line, nowMs),
        stylists: stylists ?? line.stylists,
        paused: paused ?? line.paused,
        // A pause ends with the day, so it has to begin one.
        dayStartedAtMs: line.dayStartedAtMs ?? (paused ? nowMs : null),
      })),
    ),
  );
}

export interface Tap {
  number: number;
  step: CounterStep;
  undo: boolean;
  at: string | undefined;
}

function applyTap(line: StoreLine, { number, step, undo, at }: Tap, nowMs: number): StoreLine {
  const atMs = at ? Math.min(Date.parse(at), nowMs) : nowMs;
  const ticket = line.tickets.find((candidate) => candidate.number === number);
  // A tap from before the ticket existed was meant for an earlier day's holder of that number.
  if (!ticket || atMs < ticket.issuedAtMs - CLOCK_SLACK_MS)
    throw new Refusal('not_found', `There is no ticket ${number} in today's line`);
  const changed = undo ? undoStep(ticket, step) : takeStep(ticket, step, atMs);
  if (!changed)
    throw new Refusal('conflict', `Ticket ${number} is ${stateOf(ticket)}`, { state: stateOf(ticket) });
  return changeTickets(withContact(line, nowMs), (other) => (other === ticket ? changed : other));
}

/** With a key, a tap is taken once even if its repeat arrives after another counter's Undo. */
export function takeTap(
  deps: Deps,
  device: Device,
  tap: Tap,
  key: string | undefined,
): Promise<CounterQueue> {
  const attempt = { key, caller: device, request: tap, nowMs: deps.clock.now() };
  return transact(deps, async (tx, announce) => {
    let changed: StoreLine | undefined;
    await idempotent(tx, attempt, async () => {
      const change = (line: StoreLine, nowMs: number): StoreLine => applyTap(line, tap, nowMs);
      changed = await changeLine({ deps, tx, announce }, device.storeCode, change, tap.number);
    });
    return present(changed ?? (await readLine(tx, device.storeCode, attempt.nowMs)));
  });
}
