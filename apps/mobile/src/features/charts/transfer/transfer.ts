import { photoFiles } from '@salon/domain/charts/chart';
import type { ExportProblem } from '@salon/domain/charts/chart-export';
import { importChanges, type Records } from '@salon/domain/charts/chart-merge';
import { chartStore } from '../../../data/chart-store';
import { serverNow } from '../../../data/clock';
import { offerFile, type PickedFile } from '../../../device/files';
import { deviceCalendar } from '../../../device/local-calendar';
import { addPhotos, readPhoto } from '../../../device/photo-files';
import { family } from '../../family/family';
import { charts } from '../chart-store';
import { requestLastingCharts } from '../erasure-risk';
import { releasePhotos } from '../photos/release-photos';
import { loadPacking } from '../use-packing';

const ownRecords = (): Records => ({ charts: charts.contents().records, family: family.contents().records });

/** False when the file would be larger than an import takes. */
export async function exportCharts(): Promise<boolean> {
  const { filesOf, writeExport, MAX_EXPORT_BYTES } = await loadPacking();
  const everything = ownRecords();
  const photos = new Map<string, Uint8Array>();
  for (const file of filesOf(everything.charts)) {
    const bytes = await readPhoto(file);
    if (bytes) photos.set(file, bytes);
  }
  const archive = writeExport({ ...everything, photos });
  if (archive.length > MAX_EXPORT_BYTES) return false;
  await offerFile(`salon-charts-${deviceCalendar.dateAt(serverNow())}.zip`, 'application/zip', archive);
  return true;
}

/** Adds what is new or later than the device's own, in one write, and deletes nothing. */
export async function importCharts(
  file: PickedFile,
): Promise<{ charts: number; people: number } | { problem: ExportProblem }> {
  const { readExport, MAX_EXPORT_BYTES } = await loadPacking();
  if (file.sizeBytes > MAX_EXPORT_BYTES) return { problem: 'tooLarge' };
  const read = readExport(await file.read());
  if ('problem' in read) return read;

  const maybeUnused = read.charts.flatMap(photoFiles);
  let counts = { charts: 0, people: 0 };
  try {
    // Photos go first, so that an interrupted import leaves no chart without them.
    await addPhotos(read.photos);
    await chartStore.change((store) => {
      const own = ownRecords();
      const changes = importChanges(own, read);
      maybeUnused.push(...own.charts.flatMap(photoFiles));
      counts = { charts: changes.charts.length, people: changes.family.length };
      store.transaction(() => {
        for (const chart of changes.charts) charts.put(store, chart);
        for (const member of changes.family) family.put(store, member);
      });
    });
  } finally {
    await releasePhotos(maybeUnused);
  }
  requestLastingCharts().catch(console.warn);
  return counts;
}
