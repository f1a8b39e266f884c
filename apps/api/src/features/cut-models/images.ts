import { Refusal } from '@salon/contract/errors';
import { SECOND_MS } from '@salon/domain/time/duration';
import { eq } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';
import { isValidLink } from './links.ts';
import { cutModelCopies, cutModels } from './schema.ts';

export function mediaFailed({ log }: Deps): (err: unknown) => never {
  return (err) => {
    log.warn({ err }, 'media storage failed');
    throw new Refusal('unavailable', 'Image storage is unavailable. Try again later');
  };
}

export async function sendImage(
  deps: Deps,
  id: string,
  link: { expires: string; signature: string },
): Promise<Response> {
  const nowMs = deps.clock.now();
  const [found] = await deps.db
    .select({ model: cutModels, copy: cutModelCopies.image })
    .from(cutModels)
    .leftJoin(cutModelCopies, eq(cutModelCopies.modelId, cutModels.id))
    .where(eq(cutModels.id, id));
  if (!found || !isValidLink(found.model, link, nowMs))
    throw new Refusal('forbidden', 'This link is wrong or has expired');
  const image =
    found.copy ?? (await deps.adapters.media.getJpeg(found.model.imageKey).catch(mediaFailed(deps)));
  if (!image) throw new Refusal('not_found', 'The image is missing from storage');
  const maxAge = Math.floor((Number(link.expires) - nowMs) / SECOND_MS);
  return new Response(Buffer.from(image), {
    headers: { 'content-type': 'image/jpeg', 'cache-control': `public, max-age=${maxAge}, immutable` },
  });
}
