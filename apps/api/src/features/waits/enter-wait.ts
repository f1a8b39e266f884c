import type { LiveWait } from '@salon/contract/waits';
import { iso } from '@salon/domain/time/dates';
import { eq } from 'drizzle-orm';
import type { CoreDeps } from '../../db/core.ts';
import { transact } from '../../db/transact.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import type { Operator } from '../../runtime/actors.ts';
import { audit } from '../audit/audit.ts';
import { requireActiveStore } from '../stores/find-store.ts';
import { liveWaits } from './schema.ts';
import { setLiveWait } from './set-live-wait.ts';

const selectCount = builtOnce((db, { storeId }: { storeId: string }) =>
  db.select({ waiting: liveWaits.waiting }).from(liveWaits).where(eq(liveWaits.storeId, storeId)),
);

export function enterCount(
  deps: CoreDeps,
  actor: Operator,
  code: string,
  waiting: number,
): Promise<LiveWait> {
  return transact(deps, async (tx, announce) => {
    const store = await requireActiveStore(tx, code);
    const atMs = deps.clock.now();
    const [before = null] = await selectCount(tx, { storeId: store.id });
    await setLiveWait(tx, announce, { storeId: store.id, storeCode: code, waiting, atMs });
    await audit(tx, {
      actor,
      action: 'wait.enter',
      subject: code,
      storeCodes: [code],
      before,
      after: { waiting },
      nowMs: atMs,
    });
    return { storeCode: code, waiting, updatedAt: iso(atMs) };
  });
}
