import type { StyleSpecification } from 'maplibre-gl';
import type { Colors } from './palette.ts';

export const DOTS = 'dots';

/** The map without MAP_STYLE_URL: Natural Earth's coastlines, which the build cuts into tiles. */
export function coastlineStyle(colors: Colors): StyleSpecification {
  const land = { source: 'coast', 'source-layer': 'land' };
  return {
    version: 8,
    sources: {
      coast: {
        type: 'vector',
        tiles: [`${location.origin}/coast/{z}/{x}/{y}.pbf`],
        maxzoom: 4,
        attribution: 'Natural Earth',
      },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': colors.rule } },
      { id: 'land', type: 'fill', ...land, paint: { 'fill-color': colors.paper } },
      // With no streets, the dots are what shows that the map moves.
      { id: 'dots', type: 'fill', ...land, paint: { 'fill-pattern': DOTS } },
      {
        id: 'coast',
        type: 'line',
        ...land,
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.edge, 'line-width': 1.5 },
      },
    ],
  };
}

/** One grey dot in a clear square, as RGBA. */
export function dotImage(): { width: number; height: number; data: Uint8Array } {
  const side = 32;
  const data = new Uint8Array(side * side * 4);
  for (const pixel of [0, 1, side, side + 1]) data.set([128, 130, 140, 110], pixel * 4);
  return { width: side, height: side, data };
}
