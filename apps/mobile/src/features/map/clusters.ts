import type { Store } from '@salon/contract/stores';
import type { Position } from '@salon/domain/stores/distance';
import Supercluster from 'supercluster';
import type { MapView } from './map-types';

/** Stores that are still together at this zoom share a building, and are offered as a list instead. */
const MAX_ZOOM = 16;
/** A pin with its name, in points. */
const RADIUS = 72;
/** Pins this far outside the view, as a share of its size, are there before a drag reveals them. */
const MARGIN = 0.25;

export interface Cluster extends Position {
  count: number;
  stores: () => Store[];
  splitsOnZoom: () => boolean;
}

export type Clusterer = (view: MapView) => (Store | Cluster)[];

export function clusterStores(stores: readonly Store[]): Clusterer {
  const index = new Supercluster<{ store: Store }>({ radius: RADIUS, maxZoom: MAX_ZOOM }).load(
    stores.map((store) => ({
      type: 'Feature',
      properties: { store },
      geometry: { type: 'Point', coordinates: [store.lon, store.lat] },
    })),
  );
  return ({ bounds: [west, south, east, north], zoom }) => {
    const [across, down] = [(east - west) * MARGIN, (north - south) * MARGIN];
    const features = index.getClusters(
      [west - across, south - down, east + across, north + down],
      Math.min(Math.round(zoom), MAX_ZOOM),
    );
    return features.map(({ properties, geometry }) => {
      if (!('cluster_id' in properties)) return properties.store;
      const [lon = 0, lat = 0] = geometry.coordinates;
      const id = properties.cluster_id;
      return {
        lat,
        lon,
        count: properties.point_count,
        stores: () => index.getLeaves(id, Number.POSITIVE_INFINITY).map((leaf) => leaf.properties.store),
        splitsOnZoom: () => index.getClusterExpansionZoom(id) <= MAX_ZOOM,
      };
    });
  };
}

/** The words that start every store's name, which a pin has no room to repeat. */
export function chainPrefix(stores: readonly Store[]): string {
  const words = stores[0]?.name.match(/\S+\s+/g) ?? [];
  while (words.length > 0 && !stores.every(({ name }) => name.startsWith(words.join('')))) words.pop();
  return words.join('');
}
