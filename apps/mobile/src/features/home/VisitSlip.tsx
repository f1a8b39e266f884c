import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { homeStrings } from '../../strings/home';
import { useStrings } from '../../strings/language';
import { Row } from '../../ui/Row';
import { Perforation, Slip } from '../../ui/Slip';
import { Loading } from '../../ui/states';
import { Notices } from '../chain/Notices';
import { CheckInRow } from '../line/CheckInRow';
import { type LatestCheckIn, useCheckIn } from '../line/use-check-in';
import { useMyStore } from '../stores/use-my-store';
import { useOpenTickets } from '../tickets/use-tickets';
import { MyPlace } from './MyPlace';
import { MyStore } from './MyStore';
import { Newcomer } from './Newcomer';

/** It ended with no cut, and not by the customer's own wish, so they may not know. */
function endedUnasked({ checkIn, standing }: LatestCheckIn): boolean {
  if (!standing) return Boolean(checkIn?.dropped && checkIn.dropped !== 'gave_up');
  return standing.is === 'missed' || (standing.is === 'cancelled' && standing.ending !== 'gave_up');
}

/** The head of the first screen: the visit that is under way, or else the way to the next. */
export function VisitSlip(): ReactNode {
  const t = useStrings(homeStrings);
  const latest = useCheckIn();
  const { store: mine, loading } = useMyStore();
  const surveys = useOpenTickets();
  const underWay = latest.live || latest.standing?.is === 'in_chair';
  return (
    <>
      <Slip bare role="group" aria-label={t.myStore}>
        {underWay ? (
          <MyPlace {...latest} />
        ) : mine ? (
          <MyStore store={mine} />
        ) : loading ? (
          <Loading />
        ) : (
          <Newcomer />
        )}
        {!underWay && endedUnasked(latest) && (
          <>
            <Perforation />
            <CheckInRow {...latest} />
          </>
        )}
        {surveys[0] && (
          <>
            <Perforation />
            <Row icon={Stamp} title={t.surveys(surveys.length)} href={`/survey/${surveys[0].id}`} />
          </>
        )}
      </Slip>
      <Notices storeCode={underWay ? latest.checkIn?.storeCode : mine?.code} />
    </>
  );
}
