import type { CheckIn } from '@salon/contract/queue';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { storeStrings } from '../../strings/stores';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { minutesText } from '../stores/store-words';
import { useStoreNamer } from '../stores/use-stores';
import { useBookingWords } from './booking';
import { type Message, useMessages } from './standing';
import type { LatestCheckIn } from './use-check-in';

interface Props extends Message {
  checkIn: CheckIn;
  figure: string;
  facts: string[];
}

function Summary({ checkIn, figure, facts, headline, urgent }: Props): ReactNode {
  return (
    <Row
      href="/line"
      leading={<Text variant={figure.length > 3 ? 'figure' : 'number'}>{figure}</Text>}
      title={headline}
      color={urgent ? 'accent' : undefined}
      detail={useStoreNamer()(checkIn)}
    >
      {facts.length > 0 && <Text variant="small">{facts.join(' · ')}</Text>}
    </Row>
  );
}

function Booked({ checkIn, nowMs }: { checkIn: CheckIn; nowMs: number }): ReactNode {
  const { day, time, ...message } = useBookingWords(checkIn, nowMs);
  return <Summary {...message} checkIn={checkIn} figure={time} facts={[day]} />;
}

/** A check-in's number or time and its one message, as a link to the whole. */
export function CheckInRow({ checkIn, standing, nowMs }: LatestCheckIn): ReactNode {
  const t = useStrings(queueStrings);
  const words = useStrings(storeStrings);
  const messageOf = useMessages();
  if (!checkIn) return null;
  if (!standing) return <Booked checkIn={checkIn} nowMs={nowMs} />;
  const message = messageOf(standing);
  const facts =
    'ahead' in standing
      ? [standing.wait && minutesText(standing.wait, words), standing.ahead && t.ahead(standing.ahead)]
      : [standing.is === 'called' && message.advice];
  return (
    <Summary
      {...message}
      checkIn={checkIn}
      figure={String(standing.number)}
      facts={facts.filter((fact) => typeof fact === 'string')}
    />
  );
}
