export interface Position {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_METRES = 6_371_009;
const RADIANS = Math.PI / 180;

/** The great-circle distance. */
export function distanceMetres(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Places at one distance keep their order. */
export function nearestFirst<T extends Position>(places: readonly T[], from: Position): T[] {
  return places
    .map((place) => ({ place, metres: distanceMetres(from, place) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ place }) => place);
}
