import { cancelCheckIn } from '@salon/contract/queue';
import { wasCut } from '@salon/domain/line/states';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Navigation from 'lucide-react-native/icons/navigation';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { api } from '../../data/api';
import { bookingStrings } from '../../strings/booking';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { storeStrings } from '../../strings/stores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { goTo } from '../../ui/link-props';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Rows } from '../../ui/Slip';
import { failureOf, Pending } from '../../ui/states';
import { SignInGate } from '../account/SignInGate';
import { Notices } from '../chain/Notices';
import { directionsUrl } from '../stores/store-words';
import { useStore, useStoreNamer } from '../stores/use-stores';
import { BookingStub } from './BookingStub';
import { GiveUpButton } from './GiveUpButton';
import { HereButton } from './HereButton';
import { LostCallout } from './LostCallout';
import { PartyPlaces } from './PartyPlaces';
import { PlaceStub } from './PlaceStub';
import { ReachCallouts } from './ReachCallouts';
import { isAway } from './standing';
import { type LatestCheckIn, useCheckIn } from './use-check-in';
import { writeCheckIn } from './write-check-in';

function PlaceInLine(latest: LatestCheckIn): ReactNode {
  const t = useStrings(queueStrings);
  const booking = useStrings(bookingStrings);
  const words = useStrings(storeStrings);
  const { query, checkIn, places, standing, booked, live, line, failure, nowMs } = latest;
  const store = useStore(checkIn?.storeCode);
  const nameStore = useStoreNamer();
  const findStore = <Button label={words.findStore} onPress={() => goTo('/map')} />;
  if (!query.data) return <Pending query={query} />;
  if (!checkIn)
    return (
      <EmptyState icon={Ticket} title={t.notInLine} message={t.notInLineAdvice}>
        {findStore}
      </EmptyState>
    );

  const { id, storeCode, numbers, travelMinutes, dropped } = checkIn;
  const away = booked || (standing !== undefined && isAway(standing));
  const hasSurvey = places.some(({ kind, state }) => kind !== 'guest' && wasCut(state));
  return (
    <>
      {live && <LostCallout failure={booked ? failureOf(query) : failure} />}
      {standing ? (
        <PlaceStub storeName={nameStore(checkIn)} numbers={numbers} standing={standing} line={line} />
      ) : (
        <BookingStub checkIn={checkIn} nowMs={nowMs} />
      )}
      <HereButton {...latest} />
      {away && store && (
        <Rows>
          {booked && <Row icon={CalendarClock} title={booking.move} href={`/book/${storeCode}`} />}
          <Row
            icon={Navigation}
            title={words.directions}
            detail={store.address}
            href={directionsUrl(store)}
          />
        </Rows>
      )}
      <Notices storeCode={storeCode} />
      {live && <ReachCallouts booked={booked} travelling={away && travelMinutes > 0} />}
      <PartyPlaces {...latest} />
      {hasSurvey && <Button label={t.toSurvey} kind="primary" onPress={() => goTo('/survey')} />}
      {dropped && (
        <Button
          label={booking.bookAgain}
          kind="primary"
          onPress={() => router.replace(`/book/${storeCode}`)}
        />
      )}
      {live ? (
        <GiveUpButton
          label={booked ? booking.cancel : t.cancelCheckIn}
          booking={booked}
          giveUp={() => writeCheckIn(() => api(cancelCheckIn, { params: { id } }))}
        />
      ) : (
        !hasSurvey && findStore
      )}
    </>
  );
}

export function PlaceInLineScreen(): ReactNode {
  const t = useStrings(queueStrings);
  const booking = useStrings(bookingStrings);
  const latest = useCheckIn();
  return (
    <Screen title={latest.checkIn && !latest.standing ? booking.yours : t.place} back>
      <SignInGate reason={t.signInReason}>
        <PlaceInLine {...latest} />
      </SignInGate>
    </Screen>
  );
}
