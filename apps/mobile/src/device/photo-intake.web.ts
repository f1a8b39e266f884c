import { chooseFile } from './choose-file.web';
import { toJpeg } from './jpeg.web';
import { JPEG_QUALITY } from './photo-size';

export async function pickLibraryPhoto(): Promise<string | undefined> {
  const file = await chooseFile('image/*');
  return file && URL.createObjectURL(file);
}

export async function shrinkPhoto(uri: string, longSidesPx: number[]): Promise<Uint8Array[]> {
  try {
    // An <img> may have cached a cut model without the CORS headers that this request needs.
    const original = await (await fetch(uri, { cache: 'no-store' })).blob();
    const upright = await createImageBitmap(original, { imageOrientation: 'from-image' });
    const copies = await Promise.all(
      longSidesPx.map((longSidePx) => toJpeg(upright, longSidePx, JPEG_QUALITY)),
    );
    upright.close();
    return Promise.all(copies.map(async (copy) => new Uint8Array(await copy.arrayBuffer())));
  } finally {
    URL.revokeObjectURL(uri);
  }
}
