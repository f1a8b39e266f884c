import type { Store } from '@salon/contract/stores';
import { waitDisplay } from '@salon/domain/forecast/live-wait';
import { SECOND_MS } from '@salon/domain/time/duration';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useNow } from '../../data/clock';
import { homeStrings } from '../../strings/home';
import { useStrings } from '../../strings/language';
import { storeStrings } from '../../strings/stores';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Perforation } from '../../ui/Slip';
import { LastValueCallout } from '../../ui/states';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { ChainMark } from '../chain/ChainMark';
import { JoinButtons } from '../line/JoinButtons';
import { Doors } from '../stores/Doors';
import { prospectAt, soonerNearby } from '../stores/prospects';
import { minutesText, waitText } from '../stores/store-words';
import { useOrigin } from '../stores/use-origin';
import { useStores } from '../stores/use-stores';
import { useWaits } from '../stores/use-waits';

/** The customer's usual store: its wait, and the ways into its line. */
export function MyStore({ store }: { store: Store }): ReactNode {
  const t = useStrings(homeStrings);
  const words = useStrings(storeStrings);
  const nowMs = useNow(10 * SECOND_MS);
  const { origin } = useOrigin();
  const stores = useStores().data?.stores ?? [];
  const { query, byStore } = useWaits();
  const live = byStore.get(store.code);
  const prospect = prospectAt(store, live, nowMs);
  const sooner = soonerNearby(store, stores, byStore, origin, nowMs);
  return (
    <>
      <Column style={{ paddingHorizontal: SPACE.l, paddingTop: SPACE.m, marginBottom: -SPACE.s }}>
        <ChainMark />
      </Column>
      <Row href={`/store/${store.code}`} title={store.name}>
        {query.data !== undefined && (
          <Text variant={prospect ? 'figure' : 'small'}>
            {prospect?.range
              ? minutesText(prospect.range, words)
              : waitText(waitDisplay(store, live, nowMs), words)}
          </Text>
        )}
        <Column style={{ marginTop: SPACE.xs }}>
          <Doors store={store} nowMs={nowMs} />
        </Column>
      </Row>
      <Column
        gap="s"
        style={{ paddingHorizontal: SPACE.l, paddingBottom: live?.checkIn === undefined ? 0 : SPACE.l }}
      >
        <LastValueCallout query={query} />
        {live?.checkIn !== undefined && (
          <JoinButtons storeCode={store.code} open={prospect?.takesCheckIn === true} />
        )}
      </Column>
      {sooner && (
        <>
          <Perforation />
          <Row
            icon={Zap}
            href={`/store/${sooner.store.code}`}
            title={
              sooner.minutesSaved === null
                ? t.openNearby(sooner.store.name)
                : t.sooner(sooner.store.name, sooner.minutesSaved)
            }
          />
        </>
      )}
    </>
  );
}
