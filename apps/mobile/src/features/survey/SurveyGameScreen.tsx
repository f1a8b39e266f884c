import type { Ticket } from '@salon/contract/tickets';
import { ticketState } from '@salon/domain/visits/ticket';
import { useLocalSearchParams } from 'expo-router';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { useNow } from '../../data/clock';
import { useIsLoaded } from '../../data/device-value';
import { commonStrings } from '../../strings/common';
import { errorStrings } from '../../strings/errors';
import { useStrings } from '../../strings/language';
import { surveyStrings } from '../../strings/survey';
import { ticketStrings } from '../../strings/tickets';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Loading, Pending } from '../../ui/states';
import { SignInGate } from '../account/SignInGate';
import { useSession } from '../account/session';
import { backToSurvey } from '../tickets/back-to-survey';
import { timesOf } from '../tickets/ticket-times';
import { useKeptAnswers } from '../tickets/unsent';
import { useTickets } from '../tickets/use-tickets';
import { surveyDrafts } from './draft';
import { SurveyGame } from './SurveyGame';

/** An open ticket is closed to the game only when its answer waits on the device. */
const WHY_CLOSED = {
  waiting: 'survey_not_open',
  expired: 'ticket_expired',
  answered: 'already_answered',
  open: 'already_answered',
} as const;

export function SurveyGameScreen(): ReactNode {
  const t = useStrings(surveyStrings);
  const common = useStrings(commonStrings);
  const errors = useStrings(errorStrings);
  const tickets = useStrings(ticketStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const signedIn = useSession().status === 'signed-in';
  const query = useTickets();
  const nowMs = useNow();
  const draftLoaded = useIsLoaded(surveyDrafts);
  const kept = useKeptAnswers().includes(id);
  const ticket = query.data?.tickets.find((each) => each.id === id);
  const state = ticket && ticketState(timesOf(ticket), nowMs);

  // Once begun, the game stays on screen whatever becomes of its ticket, so that nothing typed vanishes.
  const [playing, setPlaying] = useState<Ticket>();
  if (playing?.id !== id && state === 'open' && !kept && draftLoaded) setPlaying(ticket);
  if (signedIn && playing && playing.id === id) return <SurveyGame key={id} ticket={playing} />;

  return (
    <Screen back={backToSurvey} title={common.tabSurvey}>
      <SignInGate reason={tickets.signInReason}>
        {!query.data ? (
          <Pending query={query} />
        ) : !draftLoaded || (!ticket && query.isFetching) ? (
          <Loading />
        ) : (
          <EmptyState
            icon={TicketIcon}
            title={state ? errors[WHY_CLOSED[state]] : errors.not_found}
            message={kept ? tickets.answerKept : undefined}
          >
            <Button label={t.toTickets} onPress={backToSurvey} />
          </EmptyState>
        )}
      </SignInGate>
    </Screen>
  );
}
