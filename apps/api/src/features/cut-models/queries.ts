import type { ManagedCutModel, OfferedCutModel } from '@salon/contract/cut-models';
import { desc, eq } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';
import { apiLink, imageLink } from './links.ts';
import { type CutModelRow, cutModels } from './schema.ts';

export const MODELS_TOPIC = 'cut-models';

const NEWEST_FIRST = [desc(cutModels.createdAt), cutModels.name, cutModels.id];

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
