export const PICTURE_MAX_MEGAPIXELS = 52;

/** `details.cause` of a refused upload; `details.name` is the file's name. */
export type PictureRefusalCause = 'not_an_image' | 'too_many_pixels' | 'too_many_bytes';
