import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Media } from './media.ts';

export function folderMedia(dataDir: string): Media {
  const pathOf = (key: string): string => join(dataDir, 'media', key);
  return {
    bucket: null,
    async putJpeg(key, bytes): Promise<void> {
      await mkdir(dirname(pathOf(key)), { recursive: true });
      await writeFile(pathOf(key), bytes, { flush: true });
    },
    getJpeg: (key) =>
      readFile(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
  };
}
