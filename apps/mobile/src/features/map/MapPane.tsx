import type { Store } from '@salon/contract/stores';
import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, startTransition, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useService } from '../../data/service';
import { commonStrings } from '../../strings/common';
import { useStrings } from '../../strings/language';
import { mapStrings } from '../../strings/map';
import { IconButton } from '../../ui/Button';
import { Link } from '../../ui/Link';
import { Column, Inline } from '../../ui/layout';
import { goTo } from '../../ui/link-props';
import { Sheet } from '../../ui/Sheet';
import { Rows } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import { askPosition, type Origin, useOrigin } from '../stores/use-origin';
import type { Cluster } from './clusters';
import { frameAround, frameOfAll, startFrame } from './frames';
import type { Layer } from './layer';
import type { Bounds, MapView } from './map-types';
import { StoreMap } from './StoreMap';
import { StoreRow } from './StoreRow';
import { useMarkers } from './use-markers';

interface Props {
  stores: readonly Store[];
  layer: Layer;
  /** The store that a link asked for. */
  selected: Store | undefined;
  onFail: () => void;
}

/** What the map is about. It moves by itself only when this changes, never when a position drifts. */
function subjectOf(selected: Store | undefined, origin: Origin | null): string {
  return selected ? `store ${selected.code}` : origin ? `origin ${origin.station}` : 'all';
}

export function MapPane({ stores, layer, selected, onFail }: Props): ReactNode {
  const t = useStrings(mapStrings);
  const common = useStrings(commonStrings);
  const colors = useColors();
  const { origin } = useOrigin();
  const stationSearch = useService()?.stationSearch;
  const controls = useRef<View>(null);
  const [view, setView] = useState<MapView>();
  const [together, setTogether] = useState<Store[]>();
  const [trouble, setTrouble] = useState<'locationDenied' | 'locationUnavailable'>();

  const subject = subjectOf(selected, origin);
  const frameOfSubject = (): Bounds => (selected ? frameAround(selected) : startFrame(stores, origin));
  const [framed, setFramed] = useState(() => ({ subject, frame: frameOfSubject() }));
  if (framed.subject !== subject) setFramed({ subject, frame: frameOfSubject() });
  const show = (frame: Bounds): void => setFramed({ subject, frame });

  // As a transition, drawing new pins gives way to the next drag.
  const onView = useCallback((moved: MapView) => startTransition(() => setView(moved)), []);

  function openCluster(cluster: Cluster): void {
    if (cluster.splitsOnZoom()) show(frameOfAll(cluster.stores()));
    else setTogether(cluster.stores());
  }

  async function centreOnCustomer(): Promise<void> {
    const located = await askPosition();
    const centre = located.state === 'found' ? located.position : origin;
    if (centre) show(startFrame(stores, centre));
    else setTrouble(located.state === 'unavailable' ? 'locationUnavailable' : 'locationDenied');
  }

  const markers = useMarkers({ stores, view, layer, origin, selected, onCluster: openCluster });

  return (
    <View style={[styles.pane, { borderColor: colors.rule, backgroundColor: colors.paper }]}>
      <View style={styles.map}>
        <StoreMap
          frame={framed.frame}
          markers={markers}
          controls={controls}
          onView={onView}
          onFail={onFail}
        />
        <View ref={controls} style={styles.buttons}>
          <IconButton outlined label={t.locate} icon={LocateFixed} onPress={centreOnCustomer} />
          <IconButton outlined label={t.showAll} icon={Maximize} onPress={() => show(frameOfAll(stores))} />
        </View>
      </View>
      {selected && (
        <Inline gap="none" style={[styles.selected, { borderColor: colors.rule }]}>
          <Column grow>
            <StoreRow store={selected} layer={layer} origin={origin} />
          </Column>
          <IconButton label={common.close} icon={X} onPress={() => router.setParams({ store: undefined })} />
        </Inline>
      )}
      {together && (
        <Sheet title={t.storesHere} onClose={() => setTogether(undefined)}>
          <Rows>
            {together.map((store) => (
              <StoreRow
                key={store.code}
                store={store}
                layer={layer}
                origin={origin}
                onPress={() => {
                  setTogether(undefined);
                  goTo(`/store/${store.code}`);
                }}
              />
            ))}
          </Rows>
        </Sheet>
      )}
      {trouble && !origin && (
        <Sheet title={t.locate} onClose={() => setTrouble(undefined)}>
          <Text>{t[trouble]}</Text>
          {stationSearch && (
            <Link
              label={t.saveStation}
              onPress={() => {
                setTrouble(undefined);
                goTo('/station');
              }}
            />
          )}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flexGrow: 1, borderTopWidth: 1 },
  // Room for its buttons and its credit. With less than that, the screen scrolls.
  map: { flexGrow: 1, minHeight: 136 },
  buttons: { position: 'absolute', top: SPACE.m, right: SPACE.m, gap: SPACE.s },
  selected: { borderTopWidth: 1, paddingRight: SPACE.xs },
});
