import { openDB } from 'idb';
import { useEffect, useState } from 'react';

const PHOTOS = 'photos';
const database = openDB('salon-photos', 1, { upgrade: (db) => db.createObjectStore(PHOTOS) });

// Bytes rather than Blobs, which Safari cannot store in private browsing.
export async function addPhotos(photos: ReadonlyMap<string, Uint8Array>): Promise<void> {
  const { store, done } = (await database).transaction(PHOTOS, 'readwrite');
  const adding = [...photos].map(
    async ([name, bytes]) => (await store.getKey(name)) ?? store.put(bytes, name),
  );
  await Promise.all([...adding, done]);
}

export async function readPhoto(name: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  return (await database).get(PHOTOS, name);
}

export async function deletePhoto(name: string): Promise<void> {
  await (await database).delete(PHOTOS, name);
}

export function usePhotoUri(name: string): string | null | undefined {
  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    const opening = readPhoto(name)
      .catch(() => undefined)
      .then((bytes) => {
        const uri = bytes ? URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })) : null;
        if (wanted) setFound({ name, uri });
        return uri;
      });
    return () => {
      wanted = false;
      void opening.then((uri) => uri && URL.revokeObjectURL(uri));
    };
  }, [name]);
  return found?.name === name ? found.uri : undefined;
}
