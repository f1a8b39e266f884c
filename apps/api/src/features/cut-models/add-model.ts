import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { MODEL_MAX_MEGABYTES, type ModelGender, type ModelLength } from '@salon/contract/cut-models';
import { isRefusal, Refusal } from '@salon/contract/errors';
import { transact } from '../../db/transact.ts';
import type { Deps } from '../../runtime/deps.ts';
import { type AuditActor, audit } from '../audit/audit.ts';
import { mediaFailed } from './images.ts';
import { prepareImage } from './prepare-image.ts';
import { MODELS_TOPIC } from './queries.ts';
import { type CutModelRow, cutModelCopies, cutModels } from './schema.ts';

export interface NewModel {
  name: string;
  gender: ModelGender;
  length: ModelLength;
}

export async function readUpload(name: string, file: AsyncIterable<Buffer>): Promise<Buffer> {
  try {
    return await buffer(file);
  } catch (error) {
    if (!isRefusal(error, 'too_large')) throw error;
    throw new Refusal('too_large', `${name} is larger than ${MODEL_MAX_MEGABYTES} MB`, {
      name,
      cause: 'too_many_bytes',
    });
  }
}

export async function addModel(
  deps: Deps,
  actor: AuditActor,
  { name, gender, length }: NewModel,
  file: Uint8Array,
): Promise<CutModelRow> {
  const { media } = deps.adapters;
  const image = await prepareImage(name, file);
  const id = randomUUID();
  const imageKey = `models/${id}.jpg`;
  // The image goes first: a crash then leaves a file that nothing names, never a model with no picture.
  await media.putJpeg(imageKey, image).catch(mediaFailed(deps));
  return transact(deps, async (tx, announce) => {
    const nowMs = deps.clock.now();
    const [model] = await tx
      .insert(cutModels)
      .values({ id, name, imageKey, gender, length, createdAt: nowMs })
      .returning();
    if (!media.bucket && deps.database.kind === 'postgres')
      await tx.insert(cutModelCopies).values({ modelId: id, image });
    await audit(tx, {
      actor,
      action: 'cut_model.upload',
      subject: name,
      details: { id, gender, length },
      nowMs,
    });
    announce(MODELS_TOPIC);
    return model as CutModelRow;
  });
}
