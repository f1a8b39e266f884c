import { distanceMetres, nearestFirst, type Position } from '@salon/domain/stores/distance';
import type { Bounds } from './map-types';

const METRES_PER_DEGREE = 111_195;
/** About 100 m: a frame around one point must still have a size. */
const MIN_SPAN_DEGREES = 0.001;
const MAX_LATITUDE = 85;
const STORES_IN_FIRST_VIEW = 3;
const NEIGHBOURHOOD_METRES = { least: 1_200, most: 40_000 };

export function frameAround({ lat, lon }: Position, metres: number = NEIGHBOURHOOD_METRES.least): Bounds {
  const height = metres / METRES_PER_DEGREE;
  const width = height / Math.cos((Math.min(Math.abs(lat), MAX_LATITUDE) * Math.PI) / 180);
  return [lon - width, Math.max(lat - height, -90), lon + width, Math.min(lat + height, 90)];
}

export function frameOfAll(places: readonly Position[]): Bounds {
  const [west, south, east, north] = places.reduce<Bounds>(
    (box, { lat, lon }) => [
      Math.min(box[0], lon),
      Math.min(box[1], lat),
      Math.max(box[2], lon),
      Math.max(box[3], lat),
    ],
    [180, MAX_LATITUDE, -180, -MAX_LATITUDE],
  );
  return [west, south, Math.max(east, west + MIN_SPAN_DEGREES), Math.max(north, south + MIN_SPAN_DEGREES)];
}

/** Centred on the origin, and wide enough for its nearest stores. With no origin, all stores. */
export function startFrame(stores: readonly Position[], origin: Position | null): Bounds {
  if (!origin) return frameOfAll(stores);
  const furthest = nearestFirst(stores, origin).slice(0, STORES_IN_FIRST_VIEW).at(-1) ?? origin;
  const { least, most } = NEIGHBOURHOOD_METRES;
  return frameAround(origin, Math.min(Math.max(distanceMetres(origin, furthest), least), most));
}
