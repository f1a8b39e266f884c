export const PHOTO_LONG_SIDE_PX = 1280;
export const THUMBNAIL_LONG_SIDE_PX = 320;
export const JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** Scales down, never up. */
export function fitWithin({ width, height }: Size, longSidePx: number): Size {
  const scale = Math.min(1, longSidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
