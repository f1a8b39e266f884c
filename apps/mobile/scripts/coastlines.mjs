import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { feature } from 'topojson-client';
import { resolve } from './expo.mjs';

/** @typedef {GeoJSON.FeatureCollection<GeoJSON.MultiPolygon>} Land */

const MAX_ZOOM = 4;
const EXTENT = 8192;

/**
 * world-atlas lets a ring jump across the date line, which a flat map would draw as a stripe.
 * @param {GeoJSON.Position[]} ring
 * @returns {void}
 */
function unwrap(ring) {
  let lastLon = ring[0]?.[0] ?? 0;
  for (const point of ring) {
    const [lon = 0] = point;
    lastLon = lon - 360 * Math.round((lon - lastLon) / 360);
    point[0] = lastLon;
  }
}

/**
 * Natural Earth's 1:10m land as vector tiles, so that a map fetches only the coast in view.
 * @param {string} folder
 * @returns {void}
 */
export function writeCoastlines(folder) {
  const atlas = JSON.parse(readFileSync(resolve('world-atlas/land-10m.json'), 'utf8'));
  const land = /** @type {Land} */ (/** @type {unknown} */ (feature(atlas, atlas.objects.land)));
  for (const { geometry } of land.features) geometry.coordinates.flat().forEach(unwrap);
  const tiles = new GeoJSONVT(land, { maxZoom: MAX_ZOOM, extent: EXTENT, tolerance: 8, buffer: 128 });
  for (let z = 0; z <= MAX_ZOOM; z++)
    for (let x = 0; x < 2 ** z; x++) {
      mkdirSync(join(folder, `${z}/${x}`), { recursive: true });
      for (let y = 0; y < 2 ** z; y++) {
        const tile = tiles.getTile(z, x, y) ?? { features: [] };
        writeFileSync(
          join(folder, `${z}/${x}/${y}.pbf`),
          fromGeojsonVt({ land: tile }, { version: 2, extent: EXTENT }),
        );
      }
    }
}
