import Navigation from 'lucide-react-native/icons/navigation';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { storeStrings } from '../../strings/stores';
import { Link } from '../../ui/Link';
import { Column, Inline } from '../../ui/layout';
import { SPACE } from '../../ui/theme';
import { ShowCardButton } from '../charts/card/ShowCardButton';
import { useLatestChart } from '../charts/chart-store';
import { CheckInRow } from '../line/CheckInRow';
import { HereButton } from '../line/HereButton';
import { LostCallout } from '../line/LostCallout';
import { useMemberIds } from '../line/party-notes';
import { isAway } from '../line/standing';
import type { LatestCheckIn } from '../line/use-check-in';
import { directionsUrl } from '../stores/store-words';
import { useStore } from '../stores/use-stores';

/** A place or a booked time, with what is needed on the way and in the chair. */
export function MyPlace(latest: LatestCheckIn): ReactNode {
  const t = useStrings(queueStrings);
  const words = useStrings(storeStrings);
  const { checkIn, places, standing, failure } = latest;
  const store = useStore(checkIn?.storeCode);
  // The card of whoever the message is about. A guest has none here.
  const turn = Math.max(
    0,
    places.findIndex(({ number }) => number === standing?.number),
  );
  const memberId = useMemberIds(checkIn)?.[turn] ?? null;
  const chart = useLatestChart(memberId);
  const hasCard = memberId !== null || (places[turn]?.kind ?? 'own') === 'own';
  return (
    <>
      <CheckInRow {...latest} />
      <Column gap="s" style={{ paddingHorizontal: SPACE.l, paddingBottom: SPACE.m }}>
        <LostCallout failure={failure} />
        <HereButton {...latest} compact />
        <Inline gap="l" wrap>
          {store && (!standing || isAway(standing)) && (
            <Link icon={Navigation} label={words.directions} href={directionsUrl(store)} />
          )}
          {chart && hasCard && (
            <ShowCardButton compact icon={Scissors} chart={chart} label={t.cutCard} style={{ flexGrow: 1 }} />
          )}
        </Inline>
      </Column>
    </>
  );
}
