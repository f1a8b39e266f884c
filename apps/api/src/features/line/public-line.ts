// @ts-nocheck
import { Refusal } from '@salon/contract/errors';
import type { IssuedTicket, PublicLine } from '@salon/contract/queue';
import { floorOf } from '@salon/domain/line/line';
import { changedAt, HOLD_MS, servingOrder, stateOf } from '@salon/domain/line/place';
import { estimateWaits, paceOf } from '@salon/domain/line/wait-estimate';
import { iso } from '@salon/domain/time/dates';
import { parseBarcode } from '@salon/domain/visits/barcode';
import { eq } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';
import { stores } from '../stores/schema.ts';
import { readLine } from './load-line.ts';
import { lineTickets } from './schema.ts';
import { isTended, whyClosed } from './store-line.ts';

/** Numbers and waits, and nothing about who holds them. */
export async function readPublicLine({ db, clock }: Deps, code: string): Promise<PublicLine> {
  const nowMs = clock.now();
  const line = await readLine(db, code, nowMs);
  const order = servingOrder(line.tickets);
  const places = isTended(line, nowMs) ? order.length + 1 : 0;
  const waits = estimateWaits(places, floorOf(line, nowMs), paceOf(line.experience)).map(({ low, high }) => ({
    low,
    high,
  }));
  return {
    storeCode: code,
    storeName: line.store.name,
    wait: waits.at(-1) ?? null,
    closed: whyClosed(line, 1, nowMs),
    version: line.version,
    day: line.day,
    asOf: iso(nowMs),
    paused: line.paused,
    stylists: line.stylists,
    cutting: line.tickets.filter((ticket) => stateOf(ticket) === 'cutting').map(({ number }) => number),
    waiting: order.map((ticket, place) => ({
      number: ticket.number,
      called: stateOf(ticket) === 'called',
      wait: waits[place] ?? null,
    })),
    held: line.tickets
      .filter((ticket) => stateOf(ticket) === 'held')
      .map((ticket) => ({ number: ticket.number, until: iso(changedAt(ticket) + HOLD_MS) })),
  };
}

export async function findIssuedTicket({ db }: Deps, scanned: string): Promise<IssuedTicket> {
  const { day, number, state } = lineTickets;
  const [ticket] = await db
    .select({ storeCode: stores.code, storeName: stores.name, day, number, state })
    .from(lineTickets)
    .innerJoin(stores, eq(stores.id, lineTickets.storeId))
    .where(eq(lineTickets.barcode, parseBarcode(scanned)?.text ?? ''));
  if (!ticket) throw new Refusal('not_found', 'No store issued this ticket');
  return ticket;
}
