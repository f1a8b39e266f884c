import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  sizeBytes: number;
  read: () => Promise<Uint8Array>;
}

/** Hands a file to the customer: the share sheet on a phone, a download in a browser. */
export async function offerFile(name: string, mimeType: string, content: Uint8Array | string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export async function pickFile(): Promise<PickedFile | undefined> {
  // Mail and chat apps label files in many ways, so no type is ruled out.
  const uri = (await getDocumentAsync()).assets?.[0]?.uri;
  if (!uri) return undefined;
  const file = new File(uri);
  return { sizeBytes: file.size, read: () => file.bytes() };
}
