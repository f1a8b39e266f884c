import { servingOrder, stateOf, wasCut } from '@salon/domain/line/place';
import { MINUTE_MS } from '@salon/domain/time/duration';
import type { Tx } from '../../db/database.ts';
import type { Deps } from '../../runtime/deps.ts';
import { canPushReach, enqueuePush } from '../push/outbox.ts';
import { recordStartedCut, withdrawStartedCut } from '../tickets/record-visit.ts';
import type { TicketChange } from './save-line.ts';
import type { StoreLine, StoreTicket } from './store-line.ts';

/** A push that arrives later than this would only mislead. */
const NEXT_PUSH_LIFETIME_MS = 15 * MINUTE_MS;

/** Sends "You're next", once for a party, to those who were called and to the first who was not. */
export async function tellWhoIsNext(tx: Tx, line: StoreLine, nowMs: number): Promise<StoreLine> {
  const order = servingOrder(line.tickets);
  const called = order.filter((ticket) => stateOf(ticket) === 'called').length;
  // Someone can be marked absent with no call, before they were ever at the front.
  const held = line.tickets.filter((ticket) => stateOf(ticket) === 'held');
  const told = new Set<string>();
  for (const { number, remote } of [...held, ...order.slice(0, called + 1)]) {
    if (!remote || remote.toldNext || told.has(remote.checkInId)) continue;
    told.add(remote.checkInId);
    await enqueuePush(tx, {
      userId: remote.userId,
      wording: {
        en: { title: "You're next", body: `Number ${number} at ${line.store.name}.` },
        ja: { title: '次の番です', body: `${line.store.name}、受付番号${number}番です。` },
      },
      route: '/line',
      sendAt: nowMs,
      urgent: true,
      expiresAt: nowMs + NEXT_PUSH_LIFETIME_MS,
    });
  }
  const tickets = line.tickets.map((ticket) =>
    ticket.remote && told.has(ticket.remote.checkInId)
      ? { ...ticket, remote: { ...ticket.remote, toldNext: true } }
      : ticket,
  );
  return { ...line, tickets };
}

/** What a changed place means for the account that took it. Returns the ticket as it is to be stored. */
export async function affectAccount(
  tx: Tx,
  deps: Deps,
  storeId: string,
  { before, after }: TicketChange,
): Promise<StoreTicket> {
  const { remote, barcode } = after;
  if (!before || !remote) return after;
  const { userId, childAgeBand } = remote;
  const [was, is] = [stateOf(before), stateOf(after)];
  if (is === 'missed' && was !== 'missed')
    return { ...after, remote: { ...remote, missCounts: await canPushReach(tx, deps, userId) } };
  if (remote.kind !== 'guest' && wasCut(was) !== wasCut(is)) {
    if (wasCut(is)) await recordStartedCut(tx, deps, { userId, storeId, barcode, childAgeBand });
    else await withdrawStartedCut(tx, deps, { userId, barcode });
  }
  return after;
}
