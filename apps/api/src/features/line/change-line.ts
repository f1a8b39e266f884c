import { joiningWaits, liveCount } from '@salon/domain/line/line';
import { sql } from 'drizzle-orm';
import type { Tx } from '../../db/database.ts';
import { prepared } from '../../db/raw.ts';
import type { Announce } from '../../db/transact.ts';
import type { Deps } from '../../runtime/deps.ts';
import { setLiveWait } from '../waits/set-live-wait.ts';
import { loadLine, settle } from './load-line.ts';
import { affectAccount, tellWhoIsNext } from './remote-effects.ts';
import { saveLine, type TicketChange } from './save-line.ts';
import { isTended, LINES_TOPIC, type StoreLine, whyClosed } from './store-line.ts';

export interface Writing {
  deps: Deps;
  tx: Tx;
  announce: Announce;
}

export const lockLine = prepared<{ code: string }>(sql`
  select from lines where store_id = (select id from stores where code = ${sql.placeholder('code')})
  for no key update`);

async function publishCount({ tx, announce }: Writing, line: StoreLine, nowMs: number): Promise<void> {
  if (line.contactAtMs === null) return;
  const [wait] = isTended(line, nowMs) ? joiningWaits(line, 1, nowMs) : [];
  await setLiveWait(tx, announce, {
    storeId: line.store.id,
    waiting: liveCount(line),
    // While its counter is silent, nobody leaves a store's line, and its count must not look fresh.
    atMs: wait ? nowMs : line.contactAtMs,
    minutes: wait && [wait.low, wait.high],
    checkIn: whyClosed(line, 1, nowMs) === null,
  });
}

/**
 * Every change to a line passes through here: it is locked, brought up to the present, changed by a pure function,
 * and stored with all that follows from the change. `number` names a ticket that `change` needs even if it has ended.
 */
export async function changeLine(
  writing: Writing,
  code: string,
  change: (line: StoreLine, nowMs: number) => StoreLine,
  number?: number,
): Promise<StoreLine> {
  const { deps, tx, announce } = writing;
  await lockLine(tx, { code });
  const stored = await loadLine(tx, code, deps.clock.now(), number);
  // Read again, now that the lock is held, so that a line's changes are in order of time.
  const nowMs = deps.clock.now();
  const { line: current, retired } = settle(stored, nowMs);
  const line = await tellWhoIsNext(tx, { ...change(current, nowMs), version: stored.version + 1 }, nowMs);

  const storedTickets = new Map(stored.tickets.map((ticket) => [ticket.barcode, ticket]));
  const changes: TicketChange[] = [];
  for (const after of [...retired, ...line.tickets]) {
    const before = storedTickets.get(after.barcode);
    if (before !== after)
      changes.push({ before, after: await affectAccount(tx, deps, line.store.id, { before, after }) });
  }
  await saveLine(tx, line, changes, nowMs);
  await publishCount(writing, line, nowMs);
  announce(LINES_TOPIC, code);
  return line;
}
