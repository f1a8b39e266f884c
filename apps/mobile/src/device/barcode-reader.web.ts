const overrides = { locateFile: (file: string): string => `/${file}` };

/** A browser with no reader of its own gets one in WebAssembly: ours, in place of the library's copy on a CDN. */
export function prepareBarcodeReader(): void {
  // expo-camera imports this same module late, so it stays out of the first screen.
  import('barcode-detector').then(
    ({ prepareZXingModule }) => prepareZXingModule({ overrides }),
    console.warn,
  );
}
