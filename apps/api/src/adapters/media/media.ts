/** Where images are kept. A call throws when the store cannot be reached or answers with nonsense. */
export interface Media {
  putJpeg(key: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such image. */
  getJpeg(key: string): Promise<Uint8Array | null>;
  /** Null for the data folder, which only the API can read. */
  bucket: {
    origin: string;
    signedUrl(key: string, signedAtMs: number, lifetimeMs: number): Promise<string>;
  } | null;
}

/** For `salon doctor`: throws unless an image can be stored and read back. */
export async function checkMedia(media: Media): Promise<void> {
  const key = 'models/doctor.jpg';
  await media.putJpeg(key, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
  if (!(await media.getJpeg(key))) throw new Error('An image that was stored could not be read back');
}
