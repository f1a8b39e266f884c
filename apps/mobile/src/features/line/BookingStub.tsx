import type { CheckIn } from '@salon/contract/queue';
import type { ReactNode } from 'react';
import { bookingStrings } from '../../strings/booking';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Column } from '../../ui/layout';
import { Stub } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { useStoreNamer } from '../stores/use-stores';
import { useBookingWords } from './booking';

/** A booked time that has no number yet, or never got one. */
export function BookingStub({ checkIn, nowMs }: { checkIn: CheckIn; nowMs: number }): ReactNode {
  const t = useStrings(bookingStrings);
  const queue = useStrings(queueStrings);
  const { day, time, headline, advice, urgent } = useBookingWords(checkIn, nowMs);
  return (
    <Stub
      tear={
        <>
          <Text variant="heading" center role="status" aria-live="polite" color={urgent ? 'accent' : 'ink'}>
            {headline}
          </Text>
          {advice && <Text center>{advice}</Text>}
        </>
      }
    >
      <Text variant="strong" center>
        {useStoreNamer()(checkIn)}
      </Text>
      <Column gap="xs" align="center">
        <Text variant="label" color="inkSoft">
          {t.booked}
        </Text>
        <Text variant="display" color={checkIn.dropped ? 'inkSoft' : 'ink'}>
          {time}
        </Text>
        <Text>{`${day} · ${queue.people(checkIn.partySize)}`}</Text>
      </Column>
    </Stub>
  );
}
