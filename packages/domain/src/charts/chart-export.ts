import CRC32 from 'crc-32';
import { strFromU8, strToU8, unzipSync, type Zippable, zipSync } from 'fflate';
import * as v from 'valibot';
import { type Chart, ChartSchema, photoFiles, thumbnailOf } from './chart.ts';
import { CHART_FORMAT_VERSION } from './chart-fields.ts';
import { type FamilyMember, FamilyMemberSchema } from './family.ts';

export const MAX_EXPORT_BYTES = 1_000_000_000;
const MAX_ENTRY_BYTES = 32_000_000;

const FORMAT = 'haircut-charts';
const CONTENTS = 'charts.json';
// The ZIP reader does not check the archive's own checksums.
const CHECKSUMS = 'checksums.json';
const PHOTO_FOLDER = 'photos/';

export interface ChartExport {
  charts: Chart[];
  family: FamilyMember[];
  /** JPEG bytes by file name. A photo that was missing on the device is missing here. */
  photos: Map<string, Uint8Array>;
}

export type ExportProblem = 'notAnExport' | 'damaged' | 'tooLarge' | 'newerVersion';

const Checksums = v.record(v.string(), v.number());
const Header = v.object({ format: v.literal(FORMAT), version: v.pipe(v.number(), v.minValue(1)) });
const Contents = v.object({ charts: v.array(ChartSchema), family: v.array(FamilyMemberSchema) });

/** Every photo and thumbnail that these charts use, once each. */
export function filesOf(charts: Chart[]): string[] {
  return [...new Set(charts.flatMap(photoFiles))].flatMap((file) => [file, thumbnailOf(file)]);
}

export function writeExport({ charts, family, photos }: ChartExport): Uint8Array {
  const contents = strToU8(JSON.stringify({ format: FORMAT, version: CHART_FORMAT_VERSION, charts, family }));
  const entries: Zippable = { [CONTENTS]: contents };
  const checksums: Record<string, number> = { [CONTENTS]: CRC32.buf(contents) };
  for (const [file, bytes] of photos) {
    entries[PHOTO_FOLDER + file] = [bytes, { level: 0 }];
    checksums[PHOTO_FOLDER + file] = CRC32.buf(bytes);
  }
  entries[CHECKSUMS] = strToU8(JSON.stringify(checksums));
  return zipSync(entries);
}

class TooLarge extends Error {}

/** Safari unzips a download, and zipping that folder again puts its name before each path. */
function ownPath(name: string): string | undefined {
  return /(?:^|\/)(charts\.json|checksums\.json|photos\/[^/]+)$/.exec(name)?.[1];
}

function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  let totalBytes = 0;
  const entries = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!ownPath(name)) return false;
      const entryBytes = Math.max(size, originalSize);
      if (size > bytes.length) throw new RangeError('An entry is longer than the file');
      totalBytes += entryBytes;
      if (entryBytes > MAX_ENTRY_BYTES || totalBytes > MAX_EXPORT_BYTES) throw new TooLarge();
      return true;
    },
  });
  return Object.fromEntries(Object.entries(entries).map(([name, entry]) => [ownPath(name), entry]));
}

/** The whole export or a problem, never a part. */
export function readExport(bytes: Uint8Array): ChartExport | { problem: ExportProblem } {
  if (bytes.length > MAX_EXPORT_BYTES) return { problem: 'tooLarge' };
  if (strFromU8(bytes.subarray(0, 2), true) !== 'PK') return { problem: 'notAnExport' };
  try {
    const entries = unpack(bytes);
    const { [CONTENTS]: contents, [CHECKSUMS]: sums } = entries;
    if (!contents || !sums) return { problem: contents || sums ? 'damaged' : 'notAnExport' };

    const checksums = v.parse(Checksums, JSON.parse(strFromU8(sums)));
    const intact = Object.entries(checksums).every(([path, sum]) => {
      const entry = entries[path];
      return entry !== undefined && CRC32.buf(entry) === sum;
    });
    if (!intact || !(CONTENTS in checksums)) return { problem: 'damaged' };

    const json: unknown = JSON.parse(strFromU8(contents));
    if (v.parse(Header, json).version > CHART_FORMAT_VERSION) return { problem: 'newerVersion' };
    const { charts, family } = v.parse(Contents, json);
    const photos = new Map<string, Uint8Array>();
    for (const file of filesOf(charts)) {
      const entry = entries[PHOTO_FOLDER + file];
      if (entry && !(PHOTO_FOLDER + file in checksums)) return { problem: 'damaged' };
      if (entry) photos.set(file, entry);
    }
    return { charts, family, photos };
  } catch (error) {
    return { problem: error instanceof TooLarge ? 'tooLarge' : 'damaged' };
  }
}
