import type { Store } from '@salon/contract/stores';
import { useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Globe from 'lucide-react-native/icons/globe';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Star from 'lucide-react-native/icons/star';
import StoreIcon from 'lucide-react-native/icons/store';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { type ReactNode, useState } from 'react';
import { useNow } from '../../data/clock';
import { commonStrings } from '../../strings/common';
import { useStrings } from '../../strings/language';
import { storeDetailStrings } from '../../strings/store-detail';
import { storeStrings } from '../../strings/stores';
import { Button, IconButton } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Badge } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Face } from '../../ui/Face';
import { Column } from '../../ui/layout';
import { goTo } from '../../ui/link-props';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Rows } from '../../ui/Slip';
import { Pending } from '../../ui/states';
import { Text } from '../../ui/Text';
import { Notices } from '../chain/Notices';
import { ReplyRow } from '../messages/ReplyRow';
import { Doors } from '../stores/Doors';
import { setFavourite, useFavourites } from '../stores/favourites';
import { directionsUrl, distanceText, faceLevel } from '../stores/store-words';
import { useOrigin } from '../stores/use-origin';
import { useGoodForYou, useRatings } from '../stores/use-ratings';
import { useStore, useStores } from '../stores/use-stores';
import { LiveWaitSlip } from './LiveWaitSlip';
import { OpeningHours } from './OpeningHours';
import { Prices } from './Prices';

function StoreDetail({ store }: { store: Store }): ReactNode {
  const t = useStrings(storeDetailStrings);
  const words = useStrings(storeStrings);
  const common = useStrings(commonStrings);
  const nowMs = useNow();
  const { origin } = useOrigin();
  const rating = useRatings().byStore.get(store.code);
  const goodForYou = useGoodForYou()(store.code);
  const favourite = useFavourites().includes(store.code);
  const [saveFailed, setSaveFailed] = useState(false);

  function toggleFavourite(): void {
    setSaveFailed(false);
    setFavourite(store.code, !favourite).catch(() => setSaveFailed(true));
  }

  return (
    <Screen
      title={store.name}
      back
      actions={
        <IconButton
          label={favourite ? t.removeFavourite : t.addFavourite}
          icon={Star}
          color={favourite ? 'accent' : 'ink'}
          filled={favourite}
          onPress={toggleFavourite}
        />
      }
    >
      {saveFailed && <Callout tone="danger" text={common.notSaved} />}
      <Column gap="s">
        <Text variant="small" color="inkSoft" selectable>
          {store.address}
        </Text>
        <Doors store={store} nowMs={nowMs} />
      </Column>
      <Notices storeCode={store.code} />
      <LiveWaitSlip store={store} nowMs={nowMs} />
      <Rows>
        {rating && (
          <Row
            title={words[rating.face ?? 'noFace']}
            detail={t.satisfactionNote}
            trailing={rating.face && <Face level={faceLevel(rating.face)} size={44} />}
          >
            {goodForYou && <Badge color="good" icon={ThumbsUp} label={words.goodForYou} />}
          </Row>
        )}
        <Row
          icon={ChartColumn}
          title={t.forecast}
          detail={t.forecastNote}
          href={`/forecast?store=${store.code}`}
        />
        <Row
          icon={Navigation}
          title={words.directions}
          detail={origin ? distanceText(origin, store) : undefined}
          href={directionsUrl(store)}
        />
      </Rows>
      <Prices storeCode={store.code} />
      <OpeningHours store={store} nowMs={nowMs} />
      <Rows>
        {store.phone && (
          <Row
            icon={Phone}
            title={t.phone}
            detail={store.phone}
            href={`tel:${store.phone.normalize('NFKC').replace(/[^\d+]/g, '')}`}
          />
        )}
        {store.website && <Row icon={Globe} title={t.website} href={store.website} />}
        <ReplyRow storeCode={store.code} />
      </Rows>
    </Screen>
  );
}

export function StoreDetailScreen(): ReactNode {
  const t = useStrings(storeDetailStrings);
  const words = useStrings(storeStrings);
  const stores = useStores();
  const store = useStore(useLocalSearchParams<{ code: string }>().code);
  if (store) return <StoreDetail store={store} />;
  return (
    <Screen title={words.store} back>
      {stores.data && !stores.isFetching ? (
        <EmptyState icon={StoreIcon} title={t.gone} message={t.goneAdvice}>
          <Button kind="primary" label={t.findAnother} onPress={() => goTo('/map')} />
        </EmptyState>
      ) : (
        <Pending query={stores} />
      )}
    </Screen>
  );
}
