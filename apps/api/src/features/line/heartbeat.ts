import { isTended } from '@salon/domain/line/store-line';
import { SECOND_MS } from '@salon/domain/time/duration';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Device } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { changeLine, write } from './change-line.ts';
import { readLine } from './load-line.ts';
import { lines } from './schema.ts';
import { type StoreLine, withContact } from './store-line.ts';

/** A counter reads after each announcement, so its reads may cause one no more often than this. */
const PUBLISH_EVERY_MS = 50 * SECOND_MS;
const NOTE_EVERY_MS = 5 * SECOND_MS;

/** The line, for a counter, whose every read is contact and keeps a quiet store's count fresh. */
export async function readAsCounter(deps: Deps, { storeCode, storeId }: Device): Promise<StoreLine> {
  const nowMs = deps.clock.now();
  const line = await readLine(deps.db, storeCode, nowMs);
  if (!isTended(line, nowMs) || Math.abs(nowMs - line.changedAtMs) >= PUBLISH_EVERY_MS)
    return write(deps, storeCode, (writing) => changeLine(writing, storeCode, withContact));
  if (nowMs - (line.contactAtMs ?? nowMs) >= NOTE_EVERY_MS)
    await deps.db
      .update(lines)
      .set({ contactAt: nowMs })
      .where(and(eq(lines.storeId, storeId), isNotNull(lines.contactAt)));
  return line;
}
