import { Refusal } from '@salon/contract/errors';
import { PICTURE_MAX_MEGAPIXELS, type PictureRefusalCause } from '@salon/contract/pictures';
import type { Language } from '@salon/domain/people/profile';
import { defineStrings, stringsIn } from '@salon/frontend/strings';
import { describeError } from './refusals.ts';

export const PICTURE_TYPES = 'image/jpeg,image/png,image/webp,image/avif';

export const pictureStrings = defineStrings({
  not_an_image: {
    en: 'Not a whole JPEG, PNG, WebP or AVIF image.',
    ja: 'JPEG・PNG・WebP・AVIFの画像ではないか、壊れています。',
  },
  too_many_pixels: {
    en: `More than ${PICTURE_MAX_MEGAPIXELS} megapixels.`,
    ja: `${PICTURE_MAX_MEGAPIXELS * 100}万画素を超えています。`,
  },
  too_many_bytes: {
    en: (megabytes: number) => `Larger than ${megabytes} MB.`,
    ja: (megabytes: number) => `${megabytes}MBを超えています。`,
  },
});

export function describePictureError(error: unknown, language: Language, maxMegabytes: number): string {
  const t = stringsIn(pictureStrings, language);
  if (!(error instanceof Refusal)) return describeError(error, language);
  const cause = error.details?.cause as PictureRefusalCause | undefined;
  if (cause === 'not_an_image' || cause === 'too_many_pixels') return t[cause];
  return error.code === 'too_large' ? t.too_many_bytes(maxMegabytes) : describeError(error, language);
}
