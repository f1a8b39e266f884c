import { standingOf } from '@salon/domain/line/standing';
import { ticketUrl } from '@salon/domain/visits/barcode';
import type { ReactNode } from 'react';
import { useService } from '../../data/service';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { QrCode } from '../../ui/QrCode';
import { Row } from '../../ui/Row';
import { Rows, Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { useFamily } from '../family/family';
import { useMemberIds } from './party-notes';
import { useMessages } from './standing';
import type { LatestCheckIn } from './use-check-in';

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

/** Who has which number, and the guests' own tickets. */
export function PartyPlaces({ checkIn, places, line, nowMs }: LatestCheckIn): ReactNode {
  const t = useStrings(queueStrings);
  const family = useFamily();
  const memberIds = useMemberIds(checkIn);
  const messageOf = useMessages();
  if (places.every(({ kind }) => kind === 'own')) return null;
  return (
    <>
      <Rows>
        {places.map((place, index) => (
          <Row
            key={place.number}
            leading={<Text variant="figure">{place.number}</Text>}
            title={family.find(({ id }) => id === memberIds?.[index])?.name ?? t[place.kind]}
            detail={messageOf(standingOf(place, line, nowMs)).headline}
          />
        ))}
      </Rows>
      {places.map(
        ({ number, kind, barcode }) =>
          kind === 'guest' && barcode && <GuestTicket key={number} number={number} barcode={barcode} />,
      )}
    </>
  );
}
