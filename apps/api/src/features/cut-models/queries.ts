import type { ManagedCutModel, OfferedCutModel } from '@salon/contract/cut-models';
import { Refusal } from '@salon/contract/errors';
import { desc, eq } from 'drizzle-orm';
import type { Tx } from '../../db/database.ts';
import type { Deps } from '../../runtime/deps.ts';
import { apiLink, imageLink } from './links.ts';
import { type CutModelRow, cutModels } from './schema.ts';

export const MODELS_TOPIC = 'cut-models';

const NEWEST_FIRST = [desc(cutModels.createdAt), cutModels.name, cutModels.id];

/** Locked until the transaction ends. */
export async function requireModel(tx: Tx, id: string): Promise<CutModelRow> {
  const [model] = await tx.select().from(cutModels).where(eq(cutModels.id, id)).for('no key update');
  if (!model) throw new Refusal('not_found', 'There is no such cut model');
  return model;
}

export async function asManaged(deps: Deps, model: CutModelRow): Promise<ManagedCutModel> {
  const { id, gender, length, name, active } = model;
  return { id, gender, length, name, active, imageUrl: await imageLink(deps, model) };
}

export async function managedModels(deps: Deps): Promise<ManagedCutModel[]> {
  const models = await deps.db
    .select()
    .from(cutModels)
    .orderBy(...NEWEST_FIRST);
  return Promise.all(models.map((model) => asManaged(deps, model)));
}

export async function offeredModels(deps: Deps): Promise<OfferedCutModel[]> {
  const models = await deps.db
    .select()
    .from(cutModels)
    .where(eq(cutModels.active, true))
    .orderBy(...NEWEST_FIRST);
  return Promise.all(
    models.map(async (model) => {
      const { id, gender, length } = model;
      return {
        id,
        gender,
        length,
        imageUrl: await imageLink(deps, model),
        copyUrl: apiLink(model, deps.clock.now()),
      };
    }),
  );
}
