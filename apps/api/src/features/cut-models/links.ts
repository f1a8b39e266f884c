import { createHmac, timingSafeEqual } from 'node:crypto';
import { pathOf } from '@salon/contract/client';
import { getCutModelImage } from '@salon/contract/cut-models';
import { HOUR_MS, MINUTE_MS } from '@salon/domain/time/duration';
import type { Deps } from '../../runtime/deps.ts';
import type { CutModelRow } from './schema.ts';

const LINK_LIFETIME_MS = HOUR_MS;

/** Caches key on the link, so all links made within one step are signed as of its start, and are the same. */
export const LINK_STEP_MS = 30 * MINUTE_MS;

export function signingTimeMs(nowMs: number): number {
  return nowMs - (nowMs % LINK_STEP_MS);
}

function signatureOf({ linkSecret }: CutModelRow, expires: string): string {
  return createHmac('sha256', linkSecret).update(expires).digest('base64url');
}

export function apiLink(model: CutModelRow, nowMs: number): string {
  const expires = String(signingTimeMs(nowMs) + LINK_LIFETIME_MS);
  return pathOf(getCutModelImage, {
    params: { id: model.id },
    query: { expires, signature: signatureOf(model, expires) },
  });
}

/** Straight to the bucket, where there is one. */
export async function imageLink({ adapters, clock }: Deps, model: CutModelRow): Promise<string> {
  const nowMs = clock.now();
  return (
    adapters.media.bucket?.signedUrl(model.imageKey, signingTimeMs(nowMs), LINK_LIFETIME_MS) ??
    apiLink(model, nowMs)
  );
}

export function isValidLink(
  model: CutModelRow,
  link: { expires: string; signature: string },
  nowMs: number,
): boolean {
  const [given, expected] = [Buffer.from(link.signature), Buffer.from(signatureOf(model, link.expires))];
  return nowMs < Number(link.expires) && given.length === expected.length && timingSafeEqual(given, expected);
}
