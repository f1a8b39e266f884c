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
