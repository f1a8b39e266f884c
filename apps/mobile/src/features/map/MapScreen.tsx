import type { SatisfactionFilters } from '@salon/contract/satisfaction';
import { MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useNow } from '../../data/clock';
import { useService } from '../../data/service';
import { commonStrings } from '../../strings/common';
import { errorText } from '../../strings/errors';
import { useStrings } from '../../strings/language';
import { mapStrings } from '../../strings/map';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { failureOf, LastValueCallout, Pending } from '../../ui/states';
import { SPACE } from '../../ui/theme';
import { CheckInBanner } from '../line/CheckInBanner';
import { NoStores } from '../stores/NoStores';
import { askPosition, useOrigin } from '../stores/use-origin';
import { useRatings } from '../stores/use-ratings';
import { useStore, useStores } from '../stores/use-stores';
import { useWaits } from '../stores/use-waits';
import { FaceFilters } from './FaceFilters';
import { useFinderChoices } from './finder-choices';
import type { Layer } from './layer';
import { MapPane } from './MapPane';
import { StoreList } from './StoreList';

const LAYERS = ['stores', 'satisfaction'] as const;

/** The map is where a position is plainly of use, so the app first asks for it here. */
function useAskPositionOnce(): void {
  const unasked = useOrigin().location === 'unasked';
  const [asked, setAsked] = useState(false);
  useEffect(() => {
    if (!unasked || asked) return;
    setAsked(true);
    void askPosition();
  }, [unasked, asked]);
}

export function MapScreen(): ReactNode {
  const t = useStrings(mapStrings);
  const common = useStrings(commonStrings);
  const focused = useIsFocused();
  const nowMs = useNow(focused ? SECOND_MS : MINUTE_MS);
  const [shows, setShows] = useState<Layer['shows']>('stores');
  const [filters, setFilters] = useState<SatisfactionFilters>({});
  const finder = useFinderChoices();
  // With no style, a browser's map has no streets.
  const hasStreets = Boolean(useService()?.mapStyleUrl) || Platform.OS !== 'web';
  // What this visit shows, whatever is remembered.
  const [paneNow, setPaneNow] = useState<'map' | 'list' | 'failed'>();
  const pane = paneNow ?? finder.pane ?? (hasStreets ? 'map' : 'list');
  const onFail = useCallback(() => setPaneNow('failed'), []);
  const storesQuery = useStores();
  const waits = useWaits();
  const ratings = useRatings(filters, shows === 'satisfaction');
  const selected = useStore(useLocalSearchParams<{ store?: string }>().store);
  useAskPositionOnce();

  const selectedCode = selected?.code;
  useEffect(() => {
    if (!selectedCode) return;
    setShows('stores');
    setPaneNow((current) => (current === 'failed' ? current : 'map'));
  }, [selectedCode]);

  function switchTo(chosen: 'map' | 'list'): void {
    setPaneNow(chosen);
    finder.choose({ pane: chosen });
  }

  const stores = finder.loaded ? storesQuery.data?.stores : undefined;
  if (!stores?.length)
    return <Screen title={common.tabMap}>{stores ? <NoStores /> : <Pending query={storesQuery} />}</Screen>;

  const { query } = shows === 'stores' ? waits : ratings;
  const known = query.data !== undefined;
  const layer: Layer = { shows, known, waits: waits.byStore, ratings: ratings.byStore, nowMs };
  const failure = !known && failureOf(query);
  const onMap = pane === 'map';
  const choices = (
    <Column gap="s" style={{ paddingHorizontal: SPACE.l, paddingBottom: SPACE.m }}>
      <CheckInBanner />
      <Segmented
        label={t.layers}
        value={shows}
        options={LAYERS.map((value) => ({ value, label: t[value] }))}
        onChange={setShows}
      />
      {shows === 'satisfaction' && <FaceFilters filters={filters} onChange={setFilters} />}
      {failure ? <Callout tone="warn" text={errorText(failure)} /> : <LastValueCallout query={query} />}
    </Column>
  );
  return (
    <Screen
      title={common.tabMap}
      scroll={false}
      actions={
        <Button
          compact
          label={onMap ? t.showList : t.showMap}
          icon={onMap ? List : MapIcon}
          onPress={() => switchTo(onMap ? 'list' : 'map')}
        />
      }
    >
      {onMap ? (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
          {choices}
          <MapPane stores={stores} layer={layer} selected={selected} onFail={onFail} />
        </ScrollView>
      ) : (
        <>
          {choices}
          <StoreList
            stores={stores}
            layer={layer}
            selected={selected}
            alert={pane === 'failed' && <Callout text={t.mapFailed} />}
          />
        </>
      )}
    </Screen>
  );
}
