import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { type Permission, type PermissionSource, usePermission } from './permission';
import { fitWithin, JPEG_QUALITY } from './photo-size';

const library: PermissionSource = {
  isDenied: async () => !(await getMediaLibraryPermissionsAsync()).granted,
  // Android's photo picker hands over the one photo with no permission, and the app declares none.
  request: async () => Platform.OS === 'android' || (await requestMediaLibraryPermissionsAsync()).granted,
};

export function useLibraryPermission(): Permission {
  return usePermission(library);
}

/** The address of a photo that the customer chose, or undefined if they chose none. */
export async function pickLibraryPhoto(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', exif: false });
  return assets?.[0]?.uri;
}

/** One JPEG for each size: upright and with no EXIF. The app's temporary copy at `uri` is removed. */
export async function shrinkPhoto(uri: string, longSidesPx: number[]): Promise<Uint8Array[]> {
  const source = /^https?:/.test(uri)
    ? await File.downloadFileAsync(uri, new File(Paths.cache, 'cut-model.jpg'), { idempotent: true })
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
