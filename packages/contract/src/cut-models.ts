import { MINUTE_MS } from '@salon/domain/time/duration';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Id, text } from './fields.ts';
import { PICTURE_MAX_MEGAPIXELS } from './pictures.ts';

export const MODEL_GENDERS = ['female', 'male', 'other'] as const;
export const MODEL_LENGTHS = ['short', 'medium', 'long'] as const;
export type ModelGender = (typeof MODEL_GENDERS)[number];
export type ModelLength = (typeof MODEL_LENGTHS)[number];

export const MODEL_MAX_MEGABYTES = 20;

/** A listed link has at least half an hour left. */
export const RENEW_LINKS_MS = 20 * MINUTE_MS;

const traits = { gender: v.picklist(MODEL_GENDERS), length: v.picklist(MODEL_LENGTHS) };

const CutModel = v.object({
  id: Id,
  ...traits,
  /** A signed link that lasts up to an hour. One that starts with `/` is on the API's own origin. */
  imageUrl: v.string(),
});
export type CutModel = v.InferOutput<typeof CutModel>;

const OfferedCutModel = v.object({
  ...CutModel.entries,
  /** The same image through the API, for a web page, which cannot read a bucket's bytes without CORS. */
  copyUrl: v.string(),
});
export type OfferedCutModel = v.InferOutput<typeof OfferedCutModel>;

const ManagedCutModel = v.object({ ...CutModel.entries, name: v.string(), active: v.boolean() });
export type ManagedCutModel = v.InferOutput<typeof ManagedCutModel>;

const ModelParams = v.object({ id: Id });

export const getCutModels = endpoint({
  method: 'GET',
  path: '/cut-models',
  summary: 'The cut models on offer, newest first',
  access: 'public',
  reply: v.object({ models: v.array(OfferedCutModel) }),
});

export const getCutModelImage = endpoint({
  method: 'GET',
  path: '/cut-models/:id/image',
  summary: "A cut model's image, by a signed link from a list of models",
  access: 'public',
  params: ModelParams,
  query: v.object({ expires: v.pipe(v.string(), v.digits()), signature: v.string() }),
  produces: 'image/jpeg',
});

export const getManagedCutModels = endpoint({
  method: 'GET',
  path: '/operator/cut-models',
  summary: 'Every cut model, retired ones too',
  access: 'admin',
  reply: v.object({ models: v.array(ManagedCutModel) }),
});

export const uploadCutModel = endpoint({
  method: 'POST',
  path: '/operator/cut-models',
  summary: `Add a cut model from a JPEG, PNG, WebP or AVIF of up to ${PICTURE_MAX_MEGAPIXELS} megapixels`,
  access: 'admin',
  idempotent: true,
  query: v.object({ name: text(255, 1), ...traits }),
  upload: { maxBytes: MODEL_MAX_MEGABYTES * 1024 * 1024 },
  reply: ManagedCutModel,
});

export const updateCutModel = endpoint({
  method: 'PATCH',
  path: '/operator/cut-models/:id',
  summary: "Change a cut model's gender or length, retire it or bring it back",
  access: 'admin',
  params: ModelParams,
  body: v.partial(v.object({ ...traits, active: v.boolean() })),
  reply: ManagedCutModel,
});
