import type { Store } from '@salon/contract/stores';
import { waitDisplay } from '@salon/domain/forecast/live-wait';
import { useMemo } from 'react';
import { useStrings } from '../../strings/language';
import { mapStrings } from '../../strings/map';
import { storeStrings } from '../../strings/stores';
import { goTo } from '../../ui/link-props';
import { faceLevel, waitText } from '../stores/store-words';
import type { Origin } from '../stores/use-origin';
import { type Cluster, chainPrefix, clusterStores } from './clusters';
import type { Layer } from './layer';
import type { MapMarker, MapView } from './map-types';
import { ClusterPin, FacePin, OriginPin, WaitPin } from './pins';

interface Options {
  stores: readonly Store[];
  view: MapView | undefined;
  layer: Layer;
  origin: Origin | null;
  selected: Store | undefined;
  onCluster: (cluster: Cluster) => void;
}

/** The markers in view: the origin, clusters, and a pin or a face for each store that stands alone. */
export function useMarkers({ stores, view, layer, origin, selected, onCluster }: Options): MapMarker[] {
  const t = useStrings(mapStrings);
  const words = useStrings(storeStrings);
  const clusterer = useMemo(() => clusterStores(stores), [stores]);
  const prefix = useMemo(() => chainPrefix(stores), [stores]);
  const places = useMemo(() => (view ? clusterer(view) : []), [clusterer, view]);

  function storeLook(store: Store): Pick<MapMarker, 'label' | 'drawing'> {
    const name = store.name.slice(prefix.length);
    if (!layer.known) return { label: store.name, drawing: <WaitPin name={name} shown="…" /> };
    if (layer.shows === 'satisfaction') {
      const face = layer.ratings.get(store.code)?.face ?? null;
      return {
        label: `${store.name}, ${words[face ?? 'noFace']}`,
        drawing: <FacePin name={name} level={faceLevel(face)} />,
      };
    }
    const wait = waitDisplay(store, layer.waits.get(store.code), layer.nowMs);
    const text = waitText(wait, words);
    const counted = wait.state === 'count';
    return {
      label: `${store.name}, ${text}`,
      drawing: (
        <WaitPin
          name={name}
          shown={counted ? wait.waiting : text}
          stale={counted && !wait.fresh}
          selected={store.code === selected?.code}
        />
      ),
    };
  }

  const markers = places.map((place): MapMarker => {
    const { lat, lon } = place;
    if ('code' in place)
      return { key: place.code, lat, lon, ...storeLook(place), onPress: () => goTo(`/store/${place.code}`) };
    return {
      // A cluster's id changes with the zoom, while the cluster often stays.
      key: `${place.count} at ${lat} ${lon}`,
      lat,
      lon,
      label: t.cluster(place.count),
      drawing: <ClusterPin count={place.count} unit={t.clusterUnit} />,
      onPress: () => onCluster(place),
    };
  });
  if (!origin) return markers;
  const drawing = <OriginPin isStation={origin.station !== null} />;
  return [
    { key: 'origin', lat: origin.lat, lon: origin.lon, label: origin.station || t.youAreHere, drawing },
    ...markers,
  ];
}
