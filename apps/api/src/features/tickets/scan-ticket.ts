import { ERROR_STATUS, Refusal } from '@salon/contract/errors';
import type { Scan, Ticket } from '@salon/contract/tickets';
import { localDate } from '@salon/domain/time/calendar';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { type Barcode, parseBarcode } from '@salon/domain/visits/barcode';
import { DAILY_TICKET_CAP } from '@salon/domain/visits/ticket';
import type { Tx } from '../../db/database.ts';
import { idempotent } from '../../db/idempotent.ts';
import { countFailure, type RateLimit, requireFewFailures } from '../../db/rate-limit.ts';
import type { Deps } from '../../runtime/deps.ts';
import { presentTicket } from './present.ts';
import { findIssuingStore } from './queries.ts';
import { recordVisit } from './record-visit.ts';

const REFUSED_SCANS: RateLimit = { name: 'refused scans', hits: 10, windowMs: 10 * MINUTE_MS };

const MESSAGES = {
  barcode_invalid: 'A barcode is written storeCode-yyyymmdd-number',
  store_unknown: 'No store has this code',
  ticket_wrong_day: 'A ticket must be scanned on the day it is dated',
  ticket_not_issued: 'The store did not issue this ticket',
  ticket_already_used: 'Ticket already used',
  daily_limit_reached: `An account takes ${DAILY_TICKET_CAP} tickets a day at most`,
  unauthenticated: 'This account no longer exists',
} as const;

function refuse(code: keyof typeof MESSAGES): never {
  throw new Refusal(code, MESSAGES[code]);
}

interface Scanned {
  userId: string;
  scan: Scan;
  parsed: Barcode | null;
  nowMs: number;
}

async function accept(tx: Tx, deps: Deps, { userId, scan, parsed, nowMs }: Scanned): Promise<Ticket> {
  await requireFewFailures(tx, REFUSED_SCANS, userId, nowMs);
  const { text: barcode, storeCode, date } = parsed ?? refuse('barcode_invalid');
  const [store] = await findIssuingStore(tx, { storeCode, barcode });
  if (!store) refuse('store_unknown');
  if (date !== localDate(nowMs, store.timeZone)) refuse('ticket_wrong_day');
  if (store.issuesTickets && !store.issued) refuse('ticket_not_issued');

  const childAgeBand = (scan.forChild && scan.childAgeBand) || null;
  const visit = await recordVisit(
    tx,
    deps,
    { userId, storeId: store.id, barcode, childAgeBand, issued: store.issued },
    nowMs,
  );
  if ('refused' in visit) refuse(visit.refused);
  return presentTicket(
    {
      id: visit.ticketId,
      barcode,
      storeCode,
      storeName: store.name,
      childAgeBand,
      scannedAtMs: nowMs,
      answeredAtMs: null,
    },
    nowMs,
  );
}

export async function scanTicket(
  deps: Deps,
  userId: string,
  scan: Scan,
  key: string | undefined,
): Promise<Ticket> {
  const nowMs = deps.clock.now();
  const parsed = parseBarcode(scan.barcode);
  try {
    return await deps.database.transaction((tx) =>
      idempotent(tx, { key, caller: { userId }, request: ['scan', scan], nowMs }, () =>
        accept(tx, deps, { userId, scan, parsed, nowMs }),
      ),
    );
  } catch (error) {
    if (error instanceof Refusal && [400, 409].includes(ERROR_STATUS[error.code]))
      await deps.database.transaction((tx) => countFailure(tx, REFUSED_SCANS, userId, nowMs));
    throw error;
  }
}
