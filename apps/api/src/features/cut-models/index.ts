import {
  getCutModelImage,
  getCutModels,
  getManagedCutModels,
  updateCutModel,
  uploadCutModel,
} from '@salon/contract/cut-models';
import { readPicture } from '../../adapters/media/pictures.ts';
import type { Feature } from '../../http/feature.ts';
import { publicRead, route } from '../../http/route.ts';
import { addModel } from './add-model.ts';
import { changeModel } from './change-model.ts';
import { sendImage } from './images.ts';
import { LINK_STEP_MS, signingTimeMs } from './links.ts';
import { asManaged, MODELS_TOPIC, managedModels, offeredModels } from './queries.ts';

export const cutModelsFeature: Feature = {
  routes: [
    publicRead(getCutModels, {
      dependsOn: () => [MODELS_TOPIC],
      validUntilMs: (_reply, _input, nowMs) => signingTimeMs(nowMs) + LINK_STEP_MS,
      sharedMaxAgeSeconds: 60,
      read: async ({ deps }) => ({ models: await offeredModels(deps) }),
    }),
    route(getCutModelImage, ({ deps, params, query }) => sendImage(deps, params.id, query)),
    route(getManagedCutModels, async ({ deps }) => ({ models: await managedModels(deps) })),
    route(uploadCutModel, async ({ deps, actor, query, file, idempotencyKey }) =>
      asManaged(
        deps,
        await addModel(deps, actor, query, await readPicture(query.name, file), idempotencyKey),
      ),
    ),
    route(updateCutModel, async ({ deps, actor, params, body }) =>
      asManaged(deps, await changeModel(deps, actor, params.id, body)),
    ),
  ],
};
