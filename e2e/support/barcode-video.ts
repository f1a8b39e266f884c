import bwip from 'bwip-js/node';
import sharp from 'sharp';

export type BarcodeFormat = 'qrcode' | 'code128' | 'code39';

const FRAME = { width: 640, height: 480 };

/** A one-frame MJPEG film of a ticket's barcode, for Chromium's fake camera. */
export async function barcodeVideo(text: string, format: BarcodeFormat): Promise<Buffer> {
  const barcode = await bwip.toBuffer({
    bcid: format,
    text,
    scale: format === 'qrcode' ? 4 : 2,
    backgroundcolor: 'ffffff',
  });
  // A long Code 39 needs a wider picture than the usual one.
  const width = Math.max(FRAME.width, (await sharp(barcode).metadata()).width * 2);
  return sharp({ create: { width, height: FRAME.height, channels: 3, background: 'white' } })
    .composite([{ input: barcode }])
    .jpeg({ quality: 95 })
    .toBuffer();
}
