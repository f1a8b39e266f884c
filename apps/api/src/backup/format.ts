import * as v from 'valibot';
import { UserError } from '../base/user-error.ts';
import { type Entry, readArchive } from './archive.ts';

// A backup is a .tar.gz of, in this order:
//   manifest.json
//   tables/NAME/N    slices of each table, in the text format of Postgres's COPY
//   media/PATH       the files of the data folder's media folder
//   end              empty; without it the backup is incomplete

export const FORMAT = { format: 'salon-backup', version: 1 } as const;
export const MANIFEST_PATH = 'manifest.json';
export const END_PATH = 'end';

/** Whoever read these in a backup could sign in or push as the chain. A server makes new keys, and sessions outlive them. */
export const SECRETS = ['identity_keys', 'challenges', 'web_push_keys', 'web_push_subscriptions'];

const Manifest = v.object({
  format: v.literal(FORMAT.format),
  version: v.literal(FORMAT.version),
  createdAt: v.string(),
  /** Hashes of the migrations that made the tables, oldest first. */
  migrations: v.pipe(v.array(v.string()), v.nonEmpty()),
  /** Each table's columns, in the order of its rows' fields. */
  tables: v.record(v.string(), v.array(v.string())),
  sequences: v.record(v.string(), v.string()),
});
export type Manifest = v.InferOutput<typeof Manifest>;

export type Part = { bytes: Buffer } & ({ table: string } | { mediaPath: string });

export const LATER_VERSION =
  'This backup was made by a later version of salon. Install that version, or a newer one.';

function parseManifest({ path, bytes }: Entry): Manifest {
  if (path !== MANIFEST_PATH) throw new Error('it has no manifest');
  const manifest = JSON.parse(bytes.toString());
  if (manifest.version > FORMAT.version) throw new UserError(LATER_VERSION);
  return v.parse(Manifest, manifest);
}

/** No segment starts with a dot, so no path leads out of the media folder. */
const MEDIA_PATH = /^media((?:\/[\w-][\w.-]*)+)$/;
const SLICE_PATH = /^tables\/(\w+)\/\d+$/;

function partOf({ path, bytes }: Entry): Part {
  const table = SLICE_PATH.exec(path)?.[1];
  if (table) return { table, bytes };
  const mediaPath = MEDIA_PATH.exec(path)?.[1];
  if (mediaPath) return { mediaPath, bytes };
  throw new Error(`${path} does not belong in it`);
}

export async function* readParts(file: string): AsyncGenerator<Part> {
  for await (const entry of readArchive(file))
    if (entry.path !== MANIFEST_PATH && entry.path !== END_PATH) yield partOf(entry);
}

/** Reads the whole file, and refuses it unless every byte is as it was written. */
export async function verifyBackup(file: string): Promise<{ manifest: Manifest; parts: number }> {
  try {
    let manifest: Manifest | undefined;
    let parts = 0;
    let ended = false;
    for await (const entry of readArchive(file)) {
      ended = entry.path === END_PATH;
      if (!manifest) manifest = parseManifest(entry);
      else if (!ended && partOf(entry)) parts++;
    }
    if (!manifest || !ended) throw new Error('it is cut short');
    return { manifest, parts };
  } catch (error) {
    if (error instanceof UserError) throw error;
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT') throw new UserError(`There is no file ${file}.`);
    throw new UserError(`${file} is damaged or is not a salon backup (${message}). Nothing was changed.`);
  }
}
