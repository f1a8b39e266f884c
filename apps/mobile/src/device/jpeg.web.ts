import { fitWithin } from './photo-size';

/** Drawing on a canvas leaves every tag of the original behind. */
export function toJpeg(image: ImageBitmap, longSidePx: number, quality: number): Promise<Blob> {
  const canvas = Object.assign(document.createElement('canvas'), fitWithin(image, longSidePx));
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  // JPEG would turn a transparent ground black.
  context.fillStyle = '#fff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new Promise((resolve, reject) =>
    canvas.toBlob(
      (blob) => (blob ? resolve(blob) : reject(new Error('No JPEG was made'))),
      'image/jpeg',
      quality,
    ),
  );
}
