import { thumbnailOf } from '@salon/domain/charts/chart';
import { v4 as uuid } from 'uuid';
import { addPhotos } from '../../../device/photo-files';
import { shrinkPhoto } from '../../../device/photo-intake';
import { PHOTO_LONG_SIDE_PX, THUMBNAIL_LONG_SIDE_PX } from '../../../device/photo-size';

/** Copies a photo from any source into the app's storage, and gives its file name. */
export async function keepPhoto(uri: string): Promise<string> {
  const file = `${uuid()}.jpg`;
  const copies = await shrinkPhoto(uri, [PHOTO_LONG_SIDE_PX, THUMBNAIL_LONG_SIDE_PX]);
  await addPhotos(new Map(copies.map((bytes, index) => [index === 0 ? file : thumbnailOf(file), bytes])));
  return file;
}
