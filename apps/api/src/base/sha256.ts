import { hash } from 'node:crypto';

/** In base64url. Stored keys are made with it, so changing it would orphan them. */
export function sha256(data: string | Uint8Array): string {
  return hash('sha256', data, 'base64url');
}
