import { prepareZXingModule } from 'barcode-detector/ponyfill';

const overrides = { locateFile: (file: string): string => `/${file}` };

/** A browser with no reader of its own gets one in WebAssembly: ours, in place of the library's copy on a CDN. */
export function prepareBarcodeReader(): void {
  prepareZXingModule({ overrides });
}
