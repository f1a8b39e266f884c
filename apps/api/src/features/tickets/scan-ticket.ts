import { ERROR_STATUS, Refusal } from '@salon/contract/errors';
import type { Scan, Ticket } from '@salon/contract/tickets';
import { localDate } from '@salon/domain/time/calendar';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { parseBarcode } from '@salon/domain/visits/barcode';
import { DAILY_TICKET_CAP } from '@salon/domain/visits/ticket';
import type { Tx } from '../../db/database.ts';
import { idempotent } from '../../db/idempotent.ts';
import { countFailure, type RateLimit, requireFewFailures } from '../../db/rate-limit.ts';
import type { Deps } from '../../runtime/deps.ts';
import { findStore } from '../stores/find-store.ts';
import { childAgeBandOf } from './correct-ticket.ts';
import type { FindPlace } from './find-place.ts';
import { presentTicket } from './present.ts';
import { recordVisit } from './record-visit.ts';

const REFUSED_SCANS: RateLimit = { name: 'refused scans', hits: 10, windowMs: 10 * MINUTE_MS };

const MESSAGES = {
  barcode_invalid: 'A barcode is written storeCode-yyyymmdd-number',
  store_unknown: 'No store has this code',
  ticket_wrong_day: 'A ticket must be scanned on the day it is dated',
  ticket_not_issued: 'The store did not issue this ticket',
  ticket_not_served: 'This ticket had no cut',
  ticket_already_used: 'Ticket already used',
  daily_limit_reached: `A person takes ${DAILY_TICKET_CAP} tickets a day at most`,
  unauthenticated: 'This account no longer exists',
} as const;

function refuse(code: keyof typeof MESSAGES): never {
  throw new Refusal(code, MESSAGES[code]);
}

interface Scanned {
  userId: string;
  scan: Scan;
  nowMs: number;
}

async function accept(
  tx: Tx,
  deps: Deps,
  findPlace: FindPlace,
  { userId, scan, nowMs }: Scanned,
): Promise<Ticket> {
  await requireFewFailures(tx, REFUSED_SCANS, userId, nowMs);
  const { text: barcode, storeCode, date } = parseBarcode(scan.barcode) ?? refuse('barcode_invalid');
  const store = await findStore(tx, storeCode);
  if (!store?.active) refuse('store_unknown');
  const { storeIssues, place } = await findPlace(tx, store.id, barcode, nowMs);
  if (date !== localDate(nowMs, store.timeZone) && (!place || place.dayEnded)) refuse('ticket_wrong_day');
  if (storeIssues && !place) refuse('ticket_not_issued');
  if (place?.unserved) refuse('ticket_not_served');

  const visit = { userId, storeId: store.id, barcode, childAgeBand: childAgeBandOf(scan) };
  const ticket = await recordVisit(tx, deps, { ...visit, issued: place !== null, fromCheckIn: false }, nowMs);
  return typeof ticket === 'string' ? refuse(ticket) : presentTicket(ticket, store, nowMs);
}

export async function scanTicket(
  deps: Deps,
  findPlace: FindPlace,
  userId: string,
  scan: Scan,
  key: string | undefined,
): Promise<Ticket> {
  const nowMs = deps.clock.now();
  try {
    return await deps.database.transaction((tx) =>
      idempotent(tx, { key, caller: { userId }, request: ['scan', scan], nowMs }, () =>
        accept(tx, deps, findPlace, { userId, scan, nowMs }),
      ),
    );
  } catch (error) {
    if (error instanceof Refusal && [400, 409].includes(ERROR_STATUS[error.code]))
      await deps.database.transaction((tx) => countFailure(tx, REFUSED_SCANS, userId, nowMs));
    throw error;
  }
}
