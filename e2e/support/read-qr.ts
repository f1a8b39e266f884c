import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Locator } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

/** The texts of the QR codes in a picture of this element, as a camera would find them. */
export async function readQrCodes(element: Locator): Promise<string[]> {
  // Left to itself, the library would fetch this file from a CDN.
  const wasm = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });
  const found = await readBarcodes(await element.screenshot(), { formats: ['QRCode'] });
  return found.map(({ text }) => text);
}
