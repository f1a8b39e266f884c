import { buffer } from 'node:stream/consumers';
import { isRefusal, Refusal } from '@salon/contract/errors';
import { PICTURE_MAX_MEGAPIXELS, type PictureRefusalCause } from '@salon/contract/pictures';
import { oneAtATime } from '@salon/toolkit/one-at-a-time';
import type { Sharp } from 'sharp';

const MAX_PIXELS = PICTURE_MAX_MEGAPIXELS * 1_000_000;
/** libvips calls AVIF `heif`. It also reads SVG, which is a program more than a picture. */
const FORMATS = ['jpeg', 'png', 'webp', 'heif'];

/** A large image takes hundreds of megabytes to decode. */
const inTurn = oneAtATime();

function refusal(name: string, cause: PictureRefusalCause, problem: string): Refusal {
  const code = cause === 'not_an_image' ? 'invalid_request' : 'too_large';
  return new Refusal(code, `${name} ${problem}`, { name, cause });
}

/** Loaded on first use: most processes never need its memory. */
export async function loadSharp(): Promise<typeof import('sharp').default> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp;
}

export async function readPicture(name: string, file: AsyncIterable<Buffer>): Promise<Buffer> {
  try {
    return await buffer(file);
  } catch (error) {
    if (!isRefusal(error, 'too_large')) throw error;
    throw refusal(name, 'too_many_bytes', `is larger than ${Number(error.details?.maxBytes) / 2 ** 20} MB`);
  }
}

/** A new file of an upload's pixels alone: upright, within `longSide`, and with none of its metadata. */
export async function redraw(
  name: string,
  file: Uint8Array,
  longSide: number,
  encode: (image: Sharp) => Sharp,
): Promise<Buffer> {
  const sharp = await loadSharp();
  const notAnImage = refusal(name, 'not_an_image', 'is not a whole JPEG, PNG, WebP or AVIF image');
  try {
    const image = sharp(file, { limitInputPixels: false, failOn: 'error' });
    const { format, width, height } = await image.metadata();
    if (!FORMATS.includes(format)) throw notAnImage;
    if (width * height > MAX_PIXELS)
      throw refusal(name, 'too_many_pixels', `has more than ${PICTURE_MAX_MEGAPIXELS} megapixels`);
    image.autoOrient().resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true });
    return await inTurn('image', () => encode(image).toBuffer());
  } catch (error) {
    throw error instanceof Refusal ? error : notAnImage;
  }
}
