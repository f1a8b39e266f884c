import { hash, randomUUID } from 'node:crypto';
import type { ModelGender, ModelLength } from '@salon/contract/cut-models';
import { redraw } from '../../adapters/media/pictures.ts';
import { sha256 } from '../../base/sha256.ts';
import { transact } from '../../db/transact.ts';
import type { Deps } from '../../runtime/deps.ts';
import { type AuditActor, audit } from '../audit/audit.ts';
import { mediaFailed } from './images.ts';
import { MODELS_TOPIC, requireModel } from './queries.ts';
import { type CutModelRow, cutModelCopies, cutModels } from './schema.ts';

const LONG_SIDE = 1_200;

export interface NewModel {
  name: string;
  gender: ModelGender;
  length: ModelLength;
}

/** A repeated upload gets the same id, and so leaves neither a second model nor a second file. */
function idFrom(request: string): string {
  return hash('sha256', request).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export async function addModel(
  deps: Deps,
  actor: AuditActor,
  { name, gender, length }: NewModel,
  file: Uint8Array,
  key?: string,
): Promise<CutModelRow> {
  const { media } = deps.adapters;
  const image = await redraw(name, file, LONG_SIDE, (pixels) =>
    pixels.flatten({ background: 'white' }).jpeg({ quality: 82 }),
  );
  const id = key ? idFrom(JSON.stringify([key, name, gender, length, sha256(image)])) : randomUUID();
  const imageKey = `models/${id}.jpg`;
  // The image goes first: a crash then leaves a file that nothing names, never a model with no picture.
  await media.putJpeg(imageKey, image).catch(mediaFailed(deps));
  return transact(deps, async (tx, announce) => {
    const nowMs = deps.clock.now();
    const [model] = await tx
      .insert(cutModels)
      .values({ id, name, imageKey, gender, length, createdAt: nowMs })
      .onConflictDoNothing()
      .returning();
    if (!model) return requireModel(tx, id);
    if (!media.bucket && deps.database.kind === 'postgres')
      await tx.insert(cutModelCopies).values({ modelId: id, image });
    const after = { gender, length };
    await audit(tx, { actor, action: 'cut_model.upload', subject: name, after, details: { id }, nowMs });
    announce(MODELS_TOPIC);
    return model;
  });
}
