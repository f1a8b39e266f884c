import { Refusal } from '@salon/contract/errors';
import { eq } from 'drizzle-orm';
import { transact } from '../../db/transact.ts';
import type { Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { auditChange } from '../audit/audit.ts';
import { MODELS_TOPIC, requireModel } from './queries.ts';
import { type CutModelRow, cutModels } from './schema.ts';

type Changes = Partial<Pick<CutModelRow, 'gender' | 'length' | 'active'>>;

export async function changeModel(
  deps: Deps,
  actor: Operator,
  id: string,
  changes: Changes,
): Promise<CutModelRow> {
  if (Object.keys(changes).length === 0)
    throw new Refusal('invalid_request', 'Give a gender, a length or active');
  return transact(deps, async (tx, announce) => {
    const before = await requireModel(tx, id);
    const after = { ...before, ...changes };
    await tx.update(cutModels).set(changes).where(eq(cutModels.id, id));
    await auditChange(tx, {
      actor,
      action: changes.active === false ? 'cut_model.retire' : 'cut_model.update',
      subject: before.name,
      before,
      after,
      details: { id },
      nowMs: deps.clock.now(),
    });
    announce(MODELS_TOPIC);
    return after;
  });
}
