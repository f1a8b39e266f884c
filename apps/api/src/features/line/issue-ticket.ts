import type { PrintedTicket } from '@salon/contract/counter';
import { Refusal } from '@salon/contract/errors';
import { liveCount, MAX_IN_LINE } from '@salon/domain/line/line';
import { servingOrder } from '@salon/domain/line/place';
import { iso } from '@salon/domain/time/dates';
import { ticketUrl } from '@salon/domain/visits/barcode';
import { idempotent } from '../../db/idempotent.ts';
import { transact } from '../../db/transact.ts';
import type { Device } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { changeLine } from './change-line.ts';
import { addTickets, type StoreLine, type StoreTicket, withContact } from './store-line.ts';

function admit(line: StoreLine, device: Device, nowMs: number): StoreLine {
  const byStaff = device.kind === 'counter';
  if (line.paused && !byStaff)
    throw new Refusal('check_in_closed', 'Admissions are paused', { reason: 'paused' });
  if (liveCount(line) >= MAX_IN_LINE)
    throw new Refusal('check_in_closed', 'The line is full', { reason: 'line_full' });
  return addTickets(byStaff ? withContact(line, nowMs) : line, [null], nowMs);
}

export function issueLineTicket(deps: Deps, device: Device, key: string | undefined): Promise<PrintedTicket> {
  const attempt = { key, caller: device, request: 'issue ticket', nowMs: deps.clock.now() };
  return transact(deps, (tx, announce) =>
    idempotent(tx, attempt, async () => {
      const { tickets } = await changeLine({ deps, tx, announce }, device.storeCode, (line, nowMs) =>
        admit(line, device, nowMs),
      );
      const { number, barcode, issuedAtMs, promise } = tickets.at(-1) as StoreTicket;
      return {
        number,
        barcode,
        url: ticketUrl(deps.config.publicUrl, barcode),
        issuedAt: iso(issuedAtMs),
        ahead: servingOrder(tickets).length - 1,
        wait: promise,
      };
    }),
  );
}
