import { isRefusal } from '@salon/contract/errors';
import { getIssuedTicket, type IssuedTicket } from '@salon/contract/queue';
import { isInLine } from '@salon/domain/line/place';
import { router, useLocalSearchParams } from 'expo-router';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { type ReactNode, useEffect } from 'react';
import { refresh, useApiQuery } from '../../data/queries';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Pending } from '../../ui/states';
import { PlaceStub } from './PlaceStub';
import { isOutdated, standingOf } from './standing';
import { useLine } from './use-line';

function LiveTicket({ ticket, barcode }: { ticket: IssuedTicket; barcode: string }): ReactNode {
  const t = useStrings(queueStrings);
  // It stays on after the ticket has ended, since the counter can undo that.
  const { line, failure } = useLine(ticket.storeCode);
  useEffect(() => {
    if (line && isOutdated(ticket, line)) void refresh(getIssuedTicket);
  }, [ticket, line]);

  const found = standingOf(ticket, line);
  // With no counter, nobody tells the line who has been served.
  const standing = line?.closed === 'no_counter' ? { state: found.state } : found;
  return (
    <>
      {failure !== undefined && isInLine(standing.state) && <Callout tone="warn" text={t.lost} />}
      <PlaceStub storeName={ticket.storeName} numbers={[ticket.number]} standing={standing} line={line} />
      <Button
        label={t.earnStamp}
        kind={isInLine(standing.state) ? 'secondary' : 'primary'}
        onPress={() => router.push({ pathname: '/survey/scan', params: { barcode } })}
      />
    </>
  );
}

/** What a printed ticket's QR code opens. It needs no account. */
export function IssuedTicketScreen(): ReactNode {
  const t = useStrings(queueStrings);
  const { barcode } = useLocalSearchParams<{ barcode: string }>();
  const query = useApiQuery(getIssuedTicket, { params: { barcode } }, { keep: false });

  function content(): ReactNode {
    if (query.data) return <LiveTicket ticket={query.data} barcode={barcode} />;
    if (isRefusal(query.error, 'not_found'))
      return <EmptyState icon={TicketX} title={t.noTicket} message={t.noTicketAdvice} />;
    return <Pending query={query} />;
  }

  return (
    <Screen title={t.ticket} back>
      {content()}
    </Screen>
  );
}
