import { MODEL_MAX_MEGAPIXELS, type ModelRefusalCause } from '@salon/contract/cut-models';
import { Refusal } from '@salon/contract/errors';
import { oneAtATime } from '@salon/toolkit/one-at-a-time';

const MAX_PIXELS = MODEL_MAX_MEGAPIXELS * 1_000_000;
const LONG_SIDE = 1_200;
/** libvips calls AVIF `heif`. It also reads SVG, which is a program more than a picture. */
const FORMATS = ['jpeg', 'png', 'webp', 'heif'];

/** A large image takes hundreds of megabytes to decode. */
const inTurn = oneAtATime();

function refusal(name: string, cause: Exclude<ModelRefusalCause, 'too_many_bytes'>): Refusal {
  return cause === 'too_many_pixels'
    ? new Refusal('too_large', `${name} has more than ${MODEL_MAX_MEGAPIXELS} megapixels`, { name, cause })
    : new Refusal('invalid_request', `${name} is not a whole JPEG, PNG, WebP or AVIF image`, { name, cause });
}

/** A new JPEG of the picture alone: upright, scaled down, and with none of the file's metadata. */
export async function prepareImage(name: string, file: Uint8Array): Promise<Buffer> {
  // Loaded on first use: most processes never need its memory.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  try {
    const image = sharp(file, { limitInputPixels: false, failOn: 'error' });
    const { format, width, height } = await image.metadata();
    if (!FORMATS.includes(format)) throw refusal(name, 'not_an_image');
    if (width * height > MAX_PIXELS) throw refusal(name, 'too_many_pixels');
    return await inTurn('image', () =>
      image
        .autoOrient()
        .resize(LONG_SIDE, LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 82 })
        .toBuffer(),
    );
  } catch (error) {
    throw error instanceof Refusal ? error : refusal(name, 'not_an_image');
  }
}
