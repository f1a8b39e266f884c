import { type CheckIn, cancelCheckIn, getLatestCheckIn } from '@salon/contract/queue';
import { wasCut } from '@salon/domain/line/place';
import { HOUR_MS, SECOND_MS } from '@salon/domain/time/duration';
import { ticketUrl } from '@salon/domain/visits/barcode';
import { useMutation } from '@tanstack/react-query';
import Footprints from 'lucide-react-native/icons/footprints';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { api } from '../../data/api';
import { useNow } from '../../data/clock';
import { useDeviceValue } from '../../data/device-value';
import { refresh } from '../../data/queries';
import { useService } from '../../data/service';
import { errorText } from '../../strings/errors';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { confirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/EmptyState';
import { goTo } from '../../ui/link-props';
import { QrCode } from '../../ui/QrCode';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Rows, Slip } from '../../ui/Slip';
import { Pending } from '../../ui/states';
import { Text } from '../../ui/Text';
import { SignInGate } from '../account/SignInGate';
import { useFamily } from '../family/family';
import { leaveTime } from './alerts';
import { PlaceStub } from './PlaceStub';
import { partyNotes } from './party-notes';
import { standingText } from './standing';
import { type PartyPlace, useCheckIn } from './use-check-in';

/** How long a check-in that is over stays on this screen. */
const SHOWN_MS = 12 * HOUR_MS;

function Party({ checkIn, places }: { checkIn: CheckIn; places: PartyPlace[] }): ReactNode {
  const t = useStrings(queueStrings);
  const family = useFamily();
  const notes = useDeviceValue(partyNotes);
  const memberIds = notes?.checkInId === checkIn.id ? notes.memberIds : [];
  return (
    <Rows>
      {places.map((place, index) => (
        <Row
          key={place.number}
          leading={<Text variant="figure">{place.number}</Text>}
          title={family.find(({ id }) => id === memberIds[index])?.name ?? t[place.kind]}
          detail={standingText(place, t)}
        />
      ))}
    </Rows>
  );
}

function GuestTicket({ number, barcode }: { number: number; barcode: string }): ReactNode {
  const t = useStrings(queueStrings);
  const service = useService();
  const label = t.guestTicket(number);
  return (
    <Slip>
      <Text variant="strong" center>
        {label}
      </Text>
      <QrCode value={service ? ticketUrl(service.publicUrl, barcode) : barcode} label={label} />
      <Text variant="small" color="inkSoft" center>
        {t.guestAdvice}
      </Text>
    </Slip>
  );
}

function CancelButton({ id }: { id: string }): ReactNode {
  const t = useStrings(queueStrings);
  const cancelling = useMutation({
    mutationFn: () => api(cancelCheckIn, { params: { id } }),
    onSuccess: () => refresh(getLatestCheckIn),
  });

  async function ask(): Promise<void> {
    const question = { title: t.cancelQuestion, message: t.cancelMessage, destructive: true };
    if (await confirm({ ...question, confirmLabel: t.giveUp, cancelLabel: t.keep })) cancelling.mutate();
  }

  return (
    <>
      {cancelling.error && <Callout tone="danger" text={errorText(cancelling.error)} />}
      <Button label={t.cancelCheckIn} kind="danger" busy={cancelling.isPending} onPress={ask} />
    </>
  );
}

function PlaceInLine(): ReactNode {
  const t = useStrings(queueStrings);
  const formats = useFormats();
  const nowMs = useNow(10 * SECOND_MS);
  const { query, checkIn, places, first, line, failure } = useCheckIn();
  const findStore = <Button label={t.findStore} onPress={() => goTo('/map')} />;
  if (!query.data) return <Pending query={query} />;

  const leading = first ?? places.find(({ state }) => state === 'cutting') ?? places[0];
  if (!checkIn || !leading || (!first && nowMs - Date.parse(checkIn.joinedAt) > SHOWN_MS))
    return (
      <EmptyState icon={Ticket} title={t.notInLine} message={t.notInLineAdvice}>
        {findStore}
      </EmptyState>
    );

  const travelling = first?.state === 'waiting' && checkIn.travelMinutes > 0;
  const leaveAtMs = travelling && line && first.wait && leaveTime(checkIn, first.wait, Date.parse(line.asOf));
  const hasSurvey = places.some(({ kind, state }) => kind !== 'guest' && wasCut(state));
  return (
    <>
      {failure !== undefined && <Callout tone="warn" text={t.lost} />}
      <PlaceStub storeName={checkIn.storeName} numbers={checkIn.numbers} standing={leading} line={line} />
      {typeof leaveAtMs === 'number' &&
        (leaveAtMs > nowMs ? (
          <Callout icon={Footprints} text={t.leaveAt(formats.time(leaveAtMs))} />
        ) : (
          <Callout tone="warn" icon={Footprints} text={t.leaveNow} />
        ))}
      {first && !query.data.reachable && <Callout text={t.keepOpen} />}
      {(places.length > 1 || leading.kind !== 'own') && <Party checkIn={checkIn} places={places} />}
      {places.map(
        ({ number, barcode }) => barcode && <GuestTicket key={number} number={number} barcode={barcode} />,
      )}
      {hasSurvey && <Button label={t.toSurvey} kind="primary" onPress={() => goTo('/survey')} />}
      {first ? <CancelButton id={checkIn.id} /> : !hasSurvey && findStore}
    </>
  );
}

export function PlaceInLineScreen(): ReactNode {
  const t = useStrings(queueStrings);
  return (
    <Screen title={t.place} back>
      <SignInGate reason={t.signInReason}>
        <PlaceInLine />
      </SignInGate>
    </Screen>
  );
}
