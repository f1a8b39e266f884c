import { thumbnailOf } from '@salon/domain/charts/chart';
import { deletePhoto } from '../../../device/photo-files';
import { charts, drafts } from '../chart-store';

/** Deletes those of the files that no chart or draft uses. "Use again" makes charts share a photo. */
export async function releasePhotos(files: string[]): Promise<void> {
  if (files.length === 0) return;
  const used = new Set((charts.storedText() + drafts.storedText()).match(/[\w-]{36}\.jpg/g));
  const unused = files.filter((file) => !used.has(file));
  await Promise.allSettled(unused.flatMap((file) => [deletePhoto(file), deletePhoto(thumbnailOf(file))]));
}
