import { Directory, File, Paths } from 'expo-file-system';
import { useMemo } from 'react';

/** Worked out on each use, since iOS moves the app's folder with every update. */
function photoFile(name: string): File {
  return new File(Paths.document, 'photos', name);
}

/** Takes bytes by file name. A file that is there already stays as it is. */
export async function addPhotos(photos: ReadonlyMap<string, Uint8Array>): Promise<void> {
  new Directory(Paths.document, 'photos').create({ idempotent: true });
  for (const [name, bytes] of photos) {
    const file = photoFile(name);
    if (!file.exists) file.write(bytes);
  }
}

export async function readPhoto(name: string): Promise<Uint8Array | undefined> {
  const file = photoFile(name);
  return file.exists ? file.bytes() : undefined;
}

export async function deletePhoto(name: string): Promise<void> {
  const file = photoFile(name);
  if (file.exists) file.delete();
}

/** An address for an Image: undefined while it is looked up, and null when the file is gone. */
export function usePhotoUri(name: string): string | null | undefined {
  return useMemo(() => {
    const file = photoFile(name);
    return file.exists ? file.uri : null;
  }, [name]);
}
