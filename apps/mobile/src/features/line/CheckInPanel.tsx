import { listWaits } from '@salon/contract/waits';
import { router, useIsFocused } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useEffect } from 'react';
import { refresh } from '../../data/queries';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { JoiningWait } from './JoiningWait';
import { useCheckIn } from './use-check-in';
import { useLine } from './use-line';

interface Props {
  storeCode: string;
  /** Suggests a travel time. */
  distanceKm?: number | null;
}

/** On Store detail: the wait in minutes, and the way into the line or why there is none. */
export function CheckInPanel({ storeCode, distanceKm }: Props): ReactNode {
  const t = useStrings(queueStrings);
  const { line, failure } = useLine(useIsFocused() ? storeCode : undefined);
  const { checkIn, first } = useCheckIn();

  // The count above this panel is polled, and would otherwise disagree with the wait for up to a minute.
  const count = line?.wait ? line.waiting.length + line.held.length : undefined;
  useEffect(() => {
    if (count !== undefined) void refresh(listWaits);
  }, [count]);

  if (checkIn && first)
    return (
      <Slip>
        <Text>{t.alreadyAt(checkIn.storeName)}</Text>
        <Button label={t.seePlace} kind="primary" icon={Ticket} onPress={() => router.push('/line')} />
      </Slip>
    );
  if (failure) return <Callout tone="warn" text={t.offline} />;
  if (!line) return null;
  if (line.closed) return <Callout text={t[line.closed]} />;
  const search = typeof distanceKm === 'number' ? `?km=${distanceKm.toFixed(1)}` : '';
  return (
    <Slip>
      <JoiningWait line={line} />
      <Button
        label={t.checkIn}
        kind="primary"
        icon={Ticket}
        onPress={() => router.push(`/check-in/${storeCode}${search}`)}
      />
    </Slip>
  );
}
