import { SECOND_MS } from '@salon/domain/time/duration';
import { AwsClient } from 'aws4fetch';
import { readBody } from '../read-body.ts';
import type { Media } from './media.ts';

const TIMEOUT_MS = 6 * SECOND_MS;
const MAX_IMAGE_BYTES = 8 * 1024 * 1024;
const JPEG_START = 0xffd8;

export interface S3Settings {
  bucket: string;
  region: string;
  /** For a server other than Amazon's. Phones must reach it by this same address, which links are signed for. */
  endpoint?: string | undefined;
  accessKeyId: string;
  secretAccessKey: string;
}

function bucketUrl({ bucket, region, endpoint }: S3Settings): string {
  if (endpoint) return `${endpoint.replace(/\/$/, '')}/${bucket}`;
  // Amazon's certificate does not cover a host name made from a bucket with a dot.
  return bucket.includes('.')
    ? `https://s3.${region}.amazonaws.com/${bucket}`
    : `https://${bucket}.s3.${region}.amazonaws.com`;
}

export function s3Media(settings: S3Settings, timeoutMs = TIMEOUT_MS): Media {
  const { accessKeyId, secretAccessKey, region } = settings;
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: 2 });
  const base = bucketUrl(settings);
  const send = (key: string, init: RequestInit): Promise<Response> =>
    client.fetch(`${base}/${key}`, { ...init, redirect: 'manual', signal: AbortSignal.timeout(timeoutMs) });

  return {
    async putJpeg(key, bytes): Promise<void> {
      const headers = { 'content-type': 'image/jpeg', 'cache-control': 'max-age=3600, immutable' };
      const response = await send(key, { method: 'PUT', headers, body: Buffer.from(bytes) });
      await response.body?.cancel();
      // Whatever answers 200 with no ETag is not S3, and has stored nothing.
      if (!response.ok || !response.headers.has('etag'))
        throw new Error(`S3 did not store the image (HTTP ${response.status})`);
    },
    async getJpeg(key): Promise<Uint8Array | null> {
      const response = await send(key, { method: 'GET' });
      const bytes = await readBody(response, MAX_IMAGE_BYTES);
      if (response.status === 404) return null;
      if (!response.ok || bytes.length < 2 || bytes.readUInt16BE() !== JPEG_START)
        throw new Error(`S3 did not send the image (HTTP ${response.status})`);
      return bytes;
    },
    bucket: {
      origin: new URL(base).origin,
      async signedUrl(key, signedAtMs, lifetimeMs): Promise<string> {
        const datetime = new Date(signedAtMs).toISOString().replace(/[:-]|\.\d+/g, '');
        const url = `${base}/${key}?X-Amz-Expires=${lifetimeMs / SECOND_MS}`;
        return (await client.sign(url, { aws: { signQuery: true, datetime } })).url;
      },
    },
  };
}
