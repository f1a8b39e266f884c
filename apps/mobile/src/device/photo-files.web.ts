import { openDB } from 'idb';
import { useEffect, useState } from 'react';
import { inStore } from './indexed-db';

const PHOTOS = 'photos';
const database = openDB('salon-photos', 1, { upgrade: (db) => db.createObjectStore(PHOTOS) });

// Bytes rather than Blobs, which Safari cannot store in private browsing.
export async function addPhotos(photos: ReadonlyMap<string, Uint8Array>): Promise<void> {
  const kept = new Set(await inStore(await database, PHOTOS, 'readonly', (store) => store.getAllKeys()));
  const added = [...photos].filter(([name]) => !kept.has(name));
  await inStore(await database, PHOTOS, 'readwrite', (store) =>
    Promise.all(added.map(([name, bytes]) => store.put(bytes, name))),
  );
}

export async function readPhoto(name: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  return inStore(await database, PHOTOS, 'readonly', (store) => store.get(name));
}

export async function deletePhoto(name: string): Promise<void> {
  await inStore(await database, PHOTOS, 'readwrite', (store) => store.delete(name));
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
