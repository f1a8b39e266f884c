import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { v4 as uuid } from 'uuid';
import { fitWithin, JPEG_QUALITY } from './photo-size';

/** The address of a photo that the customer chose, or undefined if they chose none. The system's picker needs no permission. */
export async function pickLibraryPhoto(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', exif: false });
  return assets?.[0]?.uri;
}

/** One JPEG for each size: upright and with no EXIF. The app's temporary copy at `uri` is removed. */
export async function shrinkPhoto(uri: string, longSidesPx: number[]): Promise<Uint8Array[]> {
  const source = /^https?:/.test(uri)
    ? await File.downloadFileAsync(uri, new File(Paths.cache, `${uuid()}.jpg`))
    : new File(uri);
  const upright = await ImageManipulator.manipulate(source.uri).renderAsync();
  const copies: Uint8Array[] = [];
  for (const longSidePx of longSidesPx) {
    const scaled = await ImageManipulator.manipulate(upright)
      .resize(fitWithin(upright, longSidePx))
      .renderAsync();
    const saved = new File((await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri);
    copies.push(await saved.bytes());
    saved.delete();
  }
  if (source.uri.startsWith(Paths.cache.uri)) source.delete();
  return copies;
}
