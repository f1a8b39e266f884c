import {
  getCutModelImage,
  getCutModels,
  getManagedCutModels,
  updateCutModel,
  uploadCutModel,
} from '@salon/contract/cut-models';
import { publicRead, route } from '../../http/route.ts';
import type { Feature } from '../../runtime/feature.ts';
import { addModel, readUpload } from './add-model.ts';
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
    route(uploadCutModel, async ({ deps, actor, query, file }) =>
      asManaged(deps, await addModel(deps, actor, query, await readUpload(query.name, file))),
    ),
    route(updateCutModel, async ({ deps, actor, params, body }) =>
      asManaged(deps, await changeModel(deps, actor, params.id, body)),
    ),
  ],
};
