import { getStamps } from '@salon/contract/stamps';
import { listTickets, type Ticket } from '@salon/contract/tickets';
import { SECOND_MS } from '@salon/domain/time/duration';
import { type TicketState, ticketState } from '@salon/domain/visits/ticket';
import { useFocusEffect } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useCallback } from 'react';
import { useNow } from '../../data/clock';
import { refresh } from '../../data/queries';
import { commonStrings } from '../../strings/common';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { ticketStrings } from '../../strings/tickets';
import { Button } from '../../ui/Button';
import { Badge } from '../../ui/Chip';
import { Section } from '../../ui/layout';
import { goTo } from '../../ui/link-props';
import { loadMotion } from '../../ui/Motion';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Rows } from '../../ui/Slip';
import { QueryState } from '../../ui/states';
import { SignInGate } from '../account/SignInGate';
import { useSession } from '../account/session';
import { CheckInBanner } from '../line/CheckInBanner';
import { DrawDetails } from '../stamps/DrawDetails';
import { StampSheetLink } from '../stamps/StampSheetLink';
import { useStoreNamer } from '../stores/use-stores';
import { TicketCard } from '../tickets/TicketCard';
import { timesOf } from '../tickets/ticket-times';
import { UnsentCallouts } from '../tickets/UnsentCallouts';
import { useTickets } from '../tickets/use-tickets';
import { HowItWorks } from './HowItWorks';

const EARLIER_SHOWN = 5;

function EarlierVisits({ tickets }: { tickets: Ticket[] }): ReactNode {
  const t = useStrings(ticketStrings);
  const formats = useFormats();
  const nameStore = useStoreNamer();
  if (tickets.length === 0) return null;
  return (
    <Section title={t.earlier}>
      <Rows>
        {tickets.slice(0, EARLIER_SHOWN).map(({ id, scannedAt, state, ...visit }) => (
          <Row
            key={id}
            title={nameStore(visit)}
            detail={formats.date(Date.parse(scannedAt))}
            trailing={<Badge label={t[state]} color={state === 'answered' ? 'good' : 'inkSoft'} />}
          />
        ))}
      </Rows>
    </Section>
  );
}

export function SurveyHomeScreen({ extra }: { extra?: ReactNode }): ReactNode {
  const t = useStrings(ticketStrings);
  const signedIn = useSession().status === 'signed-in';
  const query = useTickets();
  const nowMs = useNow(10 * SECOND_MS);

  // A tab stays mounted, and a started cut brings a ticket without a scan.
  useFocusEffect(
    useCallback(() => {
      void refresh(listTickets, getStamps);
      if (signedIn) loadMotion().catch(console.warn);
    }, [signedIn]),
  );

  const tickets = (signedIn ? (query.data?.tickets ?? []) : []).map((ticket) => ({
    ...ticket,
    state: ticketState(timesOf(ticket), nowMs),
  }));
  const inState = (...states: TicketState[]): Ticket[] =>
    tickets.filter(({ state }) => states.includes(state));
  const active = [...inState('open'), ...inState('waiting')];

  return (
    <Screen
      title={useStrings(commonStrings).tabSurvey}
      footer={
        <Button
          kind={signedIn && inState('open').length === 0 ? 'primary' : 'secondary'}
          icon={ScanLine}
          label={t.scan}
          onPress={() => goTo('/survey/scan')}
        />
      }
    >
      {active.length === 0 && <HowItWorks />}
      <SignInGate reason={t.signInReason}>
        <CheckInBanner />
        <UnsentCallouts />
        <QueryState query={query}>
          {() => active.map((ticket) => <TicketCard key={ticket.id} ticket={ticket} />)}
        </QueryState>
        <StampSheetLink />
      </SignInGate>
      {extra}
      <DrawDetails />
      <EarlierVisits tickets={inState('answered', 'expired')} />
    </Screen>
  );
}
