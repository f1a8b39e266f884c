import { isRefusal } from '@salon/contract/errors';
import { getIssuedTicket, giveUpPlace, type IssuedTicket } from '@salon/contract/queue';
import { isOutdated, standingOf } from '@salon/domain/line/standing';
import { SECOND_MS } from '@salon/domain/time/duration';
import { router, useLocalSearchParams } from 'expo-router';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { type ReactNode, useEffect } from 'react';
import { api } from '../../data/api';
import { askTwice } from '../../data/ask-twice';
import { useNow } from '../../data/clock';
import { refresh, useApiQuery } from '../../data/queries';
import { useStrings, useTranslated } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Pending } from '../../ui/states';
import { GiveUpButton } from './GiveUpButton';
import { LostCallout } from './LostCallout';
import { PlaceStub } from './PlaceStub';
import { isWaiting } from './standing';
import { useLine } from './use-line';

function LiveTicket({ ticket, barcode }: { ticket: IssuedTicket; barcode: string }): ReactNode {
  const t = useStrings(queueStrings);
  const translated = useTranslated();
  const nowMs = useNow(10 * SECOND_MS);
  // It stays on after the ticket has ended, since the counter can undo that.
  const { line, failure } = useLine(ticket.storeCode);
  useEffect(() => {
    if (line && isOutdated(ticket, line)) void refresh(getIssuedTicket);
  }, [ticket, line]);

  // With no counter, nobody tells the line who has been served.
  const standing = standingOf(ticket, line?.closed === 'no_counter' ? undefined : line, nowMs);
  const waiting = isWaiting(standing);

  async function giveUp(): Promise<void> {
    await askTwice(() => api(giveUpPlace, { params: { barcode } }));
    await refresh(getIssuedTicket);
  }

  return (
    <>
      {waiting && <LostCallout failure={failure} />}
      <PlaceStub
        storeName={translated(ticket.storeName, ticket.storeNameTranslations)}
        numbers={[ticket.number]}
        standing={standing}
        line={line}
      />
      {standing.is !== 'missed' && standing.is !== 'cancelled' && (
        <Button
          label={t.earnStamp}
          kind={waiting ? 'secondary' : 'primary'}
          onPress={() => router.push({ pathname: '/survey/scan', params: { barcode } })}
        />
      )}
      {waiting && <GiveUpButton label={t.giveUp} giveUp={giveUp} />}
    </>
  );
}

/** What a printed ticket's QR code opens on a phone that has the app. It needs no account. */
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
