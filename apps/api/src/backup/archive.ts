import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { Header, Parser } from 'tar';

export interface Entry {
  path: string;
  bytes: Buffer;
}

const BLOCK_BYTES = 512;
const CHUNK_BYTES = 256 * 1024;
/** Entries are read whole. Real ones are a few megabytes: a slice of a table, or a picture. */
const MAX_ENTRY_BYTES = 256 * 1024 * 1024;

async function* asTar(entries: AsyncIterable<Entry>): AsyncGenerator<Buffer> {
  for await (const { path, bytes } of entries) {
    const header = Buffer.alloc(BLOCK_BYTES);
    new Header({ path, size: bytes.length, type: 'File', mode: 0o600, mtime: new Date() }).encode(header);
    yield* [header, bytes, Buffer.alloc(-bytes.length & (BLOCK_BYTES - 1))];
  }
  yield Buffer.alloc(2 * BLOCK_BYTES);
}

/** Writes a .tar.gz that only its owner can read, and syncs it to disk. */
export async function writeArchive(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  await pipeline(
    asTar(entries),
    createGzip({ level: constants.Z_BEST_SPEED, chunkSize: CHUNK_BYTES }),
    createWriteStream(file, { mode: 0o600, flush: true }),
  );
}

/** The entries of a .tar.gz. Gzip's checksum comes last, so only reading to the end proves them sound. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const ready: Entry[] = [];
  let failure: unknown;
  const parser = new Parser({
    strict: true,
    onReadEntry(entry): void {
      if (entry.size > MAX_ENTRY_BYTES) failure = new Error(`${entry.path} is too large`);
      const chunks: Buffer[] = [];
      entry.on('end', () => ready.push({ path: entry.path, bytes: Buffer.concat(chunks) }));
      entry.on('data', (chunk: Buffer) => chunks.push(chunk));
    },
  }).on('error', (error: unknown) => {
    failure = error;
  });
  const unzipped = createGunzip({ chunkSize: CHUNK_BYTES });
  // A failure of either stream reaches the loop below.
  pipeline(createReadStream(file), unzipped).catch(() => {});
  for await (const chunk of unzipped) {
    parser.write(chunk);
    if (failure) throw failure;
    yield* ready.splice(0);
  }
}
