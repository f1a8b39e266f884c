import type { Store } from '@salon/contract/stores';
import { nearestFirst } from '@salon/domain/stores/distance';
import { matching } from '@salon/domain/text/search';
import { MINUTE_MS } from '@salon/domain/time/duration';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useService } from '../../data/service';
import { useStrings } from '../../strings/language';
import { mapStrings } from '../../strings/map';
import { storeStrings } from '../../strings/stores';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Link } from '../../ui/Link';
import { Column, Inline } from '../../ui/layout';
import { Select } from '../../ui/Select';
import { Slip, SlipPiece } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { SPACE } from '../../ui/theme';
import { useFavourites } from '../stores/favourites';
import { type Listed, soonestFirst } from '../stores/prospects';
import { useOrigin } from '../stores/use-origin';
import { useGoodForYou } from '../stores/use-ratings';
import { useSearchTexts } from '../stores/use-stores';
import { ORDERS, useFinderChoices } from './finder-choices';
import type { Layer } from './layer';
import { StoreRow } from './StoreRow';

interface Props {
  stores: readonly Store[];
  layer: Layer;
  /** The store that a link asked for, which stands above the rest. */
  selected: Store | undefined;
  /** Scrolls away with the list's own controls. */
  alert?: ReactNode;
}

export function StoreList({ stores, layer, selected, alert }: Props): ReactNode {
  const t = useStrings(mapStrings);
  const words = useStrings(storeStrings);
  const { origin } = useOrigin();
  const favourites = useFavourites();
  const isGoodForYou = useGoodForYou();
  const [typed, setTyped] = useState('');
  const { order, onlyFavourites, choose } = useFinderChoices();
  const searchTexts = useSearchTexts();
  const stationSearch = useService()?.stationSearch;
  const query = useDeferredValue(typed);
  const minuteMs = layer.nowMs - (layer.nowMs % MINUTE_MS);

  const nearest = useMemo(() => (origin ? nearestFirst(stores, origin) : stores), [stores, origin]);
  const ordered = useMemo<readonly Listed[]>(
    () =>
      order === 'soonest'
        ? soonestFirst(nearest, layer.waits, origin, minuteMs)
        : nearest.map((store) => ({ store })),
    [nearest, order, layer.waits, origin, minuteMs],
  );
  const listed = useMemo(() => {
    const kept = onlyFavourites ? ordered.filter(({ store }) => favourites.includes(store.code)) : ordered;
    return matching(kept, query, ({ store }) => searchTexts.get(store.code) ?? '');
  }, [ordered, onlyFavourites, favourites, query, searchTexts]);

  const controls = (
    <Column gap="s" style={styles.controls}>
      {alert}
      {selected && (
        <Slip bare>
          <StoreRow store={selected} layer={layer} origin={origin} />
        </Slip>
      )}
      <TextField
        label={words.searchStores}
        value={typed}
        onChangeText={setTyped}
        inputMode="search"
        autoCorrect={false}
      />
      <Inline align="flex-end">
        <Select
          label={t.sortBy}
          value={order}
          options={ORDERS.map((value) => ({ value, label: t[value] }))}
          onChange={(chosen) => choose({ order: chosen })}
          style={styles.order}
        />
        <Chip
          label={t.favourites}
          icon={Star}
          selected={onlyFavourites}
          onPress={() => choose({ onlyFavourites: !onlyFavourites })}
        />
      </Inline>
      {origin?.station !== null && (
        <Text variant="caption" color="inkSoft">
          {origin ? t.fromStation(origin.station) : stationSearch ? t.noOrigin : t.noLocation}
        </Text>
      )}
      {!origin && stationSearch && <Link label={t.saveStation} href="/station" />}
    </Column>
  );

  return (
    <FlatList
      data={listed}
      keyExtractor={({ store }) => store.code}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={controls}
      ListEmptyComponent={
        onlyFavourites && !query ? (
          <EmptyState icon={Star} title={t.noFavourites} message={t.noFavouritesAdvice} />
        ) : (
          <EmptyState icon={SearchX} title={t.noMatch} message={t.noMatchAdvice} />
        )
      }
      renderItem={({ item, index }) => (
        <SlipPiece first={index === 0} last={index === listed.length - 1}>
          <StoreRow {...item} layer={layer} origin={origin} goodForYou={isGoodForYou(item.store.code)} />
        </SlipPiece>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.xl },
  controls: { paddingBottom: SPACE.m },
  order: { flex: 1 },
});
