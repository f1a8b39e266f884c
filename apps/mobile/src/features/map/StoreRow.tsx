import type { Store } from '@salon/contract/stores';
import { waitDisplay } from '@salon/domain/forecast/live-wait';
import type { Position } from '@salon/domain/stores/distance';
import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language';
import { mapStrings } from '../../strings/map';
import { storeStrings } from '../../strings/stores';
import { Badge } from '../../ui/Chip';
import { Face } from '../../ui/Face';
import { Column, Inline } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useFavourites } from '../stores/favourites';
import { prospectAt } from '../stores/prospects';
import { faceLevel, minutesText, waitText, whereText } from '../stores/store-words';
import type { Layer } from './layer';

interface Props {
  store: Store;
  layer: Layer;
  origin: Position | null;
  goodForYou?: boolean;
  /** Until the chair. */
  minutes?: number | null;
  /** In place of the link to the store. */
  onPress?: () => void;
}

export function StoreRow({ store, layer, origin, goodForYou, minutes, onPress }: Props): ReactNode {
  const t = useStrings(mapStrings);
  const words = useStrings(storeStrings);
  const favourite = useFavourites().includes(store.code);
  const wait = waitDisplay(store, layer.waits.get(store.code), layer.nowMs);
  const face = layer.ratings.get(store.code)?.face ?? null;
  const showsFace = layer.shows === 'satisfaction';
  const stale = !showsFace && wait.state === 'count' && !wait.fresh;

  const prospect = showsFace ? null : prospectAt(store, layer.waits.get(store.code), layer.nowMs);
  const takesCheckIn = prospect?.takesCheckIn === true;

  const figure = showsFace ? (
    <Face level={faceLevel(face)} size={44} label={words[face ?? 'noFace']} />
  ) : prospect?.range ? (
    <Column gap="none" align="flex-end">
      <Text variant="code" bold>
        {minutesText(prospect.range, words)}
      </Text>
      <Text variant="caption" color="inkSoft">
        {words.waiting(prospect.waiting)}
      </Text>
    </Column>
  ) : wait.state === 'count' ? (
    <Column gap="none" align="center">
      <Text variant="figure" color={stale ? 'warn' : 'ink'}>
        {wait.waiting}
      </Text>
      <Text variant="caption" color="inkSoft">
        {words.waitingUnit}
      </Text>
    </Column>
  ) : (
    <Text variant="caption" color="inkSoft" bold>
      {waitText(wait, words)}
    </Text>
  );

  return (
    <Row
      title={store.name}
      detail={whereText(store, origin)}
      trailing={layer.known ? figure : undefined}
      {...(onPress ? { onPress } : { href: `/store/${store.code}` })}
    >
      {typeof minutes === 'number' && (
        <Text variant="small" bold>
          {origin ? t.inChair(minutes) : t.waitOnly(minutes)}
        </Text>
      )}
      {(takesCheckIn || goodForYou || favourite || stale) && (
        <Inline gap="xs" wrap style={{ marginTop: 2 }}>
          {takesCheckIn && <Badge color="good" icon={Ticket} label={words.takesCheckIn} />}
          {goodForYou && <Badge color="good" icon={ThumbsUp} label={words.goodForYou} />}
          {favourite && <Badge icon={Star} label={words.favourite} />}
          {stale && <Badge color="warn" icon={Clock} label={words.stale} />}
        </Inline>
      )}
    </Row>
  );
}
