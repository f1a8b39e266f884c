import type { Settings } from '../../base/settings.ts';
import { folderMedia } from './folder.ts';
import type { Media } from './media.ts';
import { s3Media } from './s3.ts';

export function createMedia(settings: Settings, dataDir: string): Media {
  const {
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  if (!bucket || !accessKeyId || !secretAccessKey) return folderMedia(dataDir);
  return s3Media({
    bucket,
    accessKeyId,
    secretAccessKey,
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
  });
}
