import type { Ticket } from '@salon/contract/tickets';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { expiresAtMs, opensAtMs, SURVEY_DELAY_MS } from '@salon/domain/visits/ticket';
import type { Strings } from '@salon/frontend/strings';
import { useMachine } from '@xstate/react';
import UserPen from 'lucide-react-native/icons/user-pen';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../strings/language';
import { ticketStrings } from '../../strings/tickets';
import { Button, IconButton } from '../../ui/Button';
import { Badge } from '../../ui/Chip';
import { Column, Inline } from '../../ui/layout';
import { goTo } from '../../ui/link-props';
import { Stub } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import { useStoreNamer } from '../stores/use-stores';
import { CorrectionSheet } from './CorrectionSheet';
import { ticketMachine } from './ticket-machine';
import { timesOf } from './ticket-times';
import { useKeptAnswers } from './unsent';
import { useWhose } from './whose';

const TEETH = Array.from({ length: 30 }, (_, tooth) => tooth);

/** A comb, whose teeth fill with ink as the hour passes. */
function Comb({ share }: { share: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.comb, { borderColor: colors.ink }]}>
      {TEETH.map((tooth) => (
        <View
          key={tooth}
          style={[
            styles.tooth,
            { backgroundColor: tooth <= share * TEETH.length ? colors.accent : colors.rule },
          ]}
        />
      ))}
    </View>
  );
}

function Countdown({ leftMs }: { leftMs: number }): ReactNode {
  const t = useStrings(ticketStrings);
  const seconds = Math.ceil(leftMs / SECOND_MS);
  const clock = [Math.floor(seconds / 60), seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return (
    <Column gap="s" role="timer" accessible aria-label={t.opensInSpoken(Math.ceil(leftMs / MINUTE_MS))}>
      <Inline justify="space-between" wrap>
        <Text variant="label" color="inkSoft">
          {t.opensIn}
        </Text>
        <Text variant="number">{clock}</Text>
      </Inline>
      <Comb share={1 - leftMs / SURVEY_DELAY_MS} />
    </Column>
  );
}

function timeLeft(t: Strings<typeof ticketStrings>, leftMs: number): string {
  if (leftMs >= DAY_MS) return t.daysLeft(Math.floor(leftMs / DAY_MS));
  return leftMs >= HOUR_MS ? t.hoursLeft(Math.floor(leftMs / HOUR_MS)) : t.lastHour;
}

export function TicketCard({ ticket }: { ticket: Ticket }): ReactNode {
  const answerKept = useKeptAnswers().includes(ticket.id);
  const whose = useWhose()(ticket);
  const storeName = useStoreNamer()(ticket);
  const [changing, setChanging] = useState(false);
  const t = useStrings(ticketStrings);
  const [{ value: state, context }] = useMachine(ticketMachine, { input: timesOf(ticket) });
  const { nowMs, times } = context;

  function tear(): ReactNode {
    // The app's clock may lag the server's by a moment.
    const leftMs = Math.min(SURVEY_DELAY_MS, opensAtMs(times.scannedAtMs) - nowMs);
    if (state === 'waiting') return <Countdown leftMs={leftMs} />;
    if (answerKept || state !== 'open')
      return <Text variant="small">{answerKept ? t.answerKept : t[state]}</Text>;
    return (
      <>
        <Button kind="primary" label={t.start} onPress={() => goTo(`/survey/${ticket.id}`)} />
        <Text variant="caption" color="inkSoft" center>
          {timeLeft(t, expiresAtMs(times.scannedAtMs) - nowMs)}
        </Text>
      </>
    );
  }

  return (
    <Stub role="group" aria-label={ticket.barcode} tear={tear()}>
      <Column gap="xs">
        <Inline justify="space-between" wrap>
          <Text variant="strong" style={{ flexShrink: 1 }}>
            {whose}
          </Text>
          <Badge label={t[state]} color={state === 'open' ? 'good' : 'inkSoft'} />
        </Inline>
        <Text variant="heading">{storeName}</Text>
        <Inline justify="space-between">
          <Text variant="label" color="inkSoft" style={{ flexShrink: 1 }}>
            {ticket.barcode}
          </Text>
          {!answerKept && (
            <IconButton
              label={t.change}
              icon={UserPen}
              onPress={() => setChanging(true)}
              style={{ margin: -SPACE.m }}
            />
          )}
        </Inline>
      </Column>
      {changing && <CorrectionSheet ticketId={ticket.id} onClose={() => setChanging(false)} />}
    </Stub>
  );
}

const styles = StyleSheet.create({
  comb: { flexDirection: 'row', justifyContent: 'space-between', borderTopWidth: 4 },
  tooth: { width: 4, height: 16, borderBottomLeftRadius: 2, borderBottomRightRadius: 2 },
});
