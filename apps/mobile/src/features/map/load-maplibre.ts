import type * as MapLibre from 'maplibre-gl';

/** A browser remembers an address whose import failed, so each new try needs another. */
let failures = 0;

/** The library's own build, which build-web.mjs copies. Bundling it again would take a quarter of the app's build. */
export async function loadMapLibre(): Promise<typeof MapLibre> {
  try {
    const library: typeof MapLibre = await import(/* @metro-ignore */ `/maplibre-gl.mjs#${failures}`);
    library.setWorkerUrl('/maplibre-gl-worker.mjs');
    return library;
  } catch (error) {
    failures++;
    throw error;
  }
}
