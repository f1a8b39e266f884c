import { MINUTE_MS } from '@salon/domain/time/duration';
import { chooseFile } from './choose-file.web';
import type { PickedFile } from './files';

export async function offerFile(name: string, mimeType: string, content: Uint8Array | string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const file = await chooseFile('');
  return file && { sizeBytes: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
}
