import { arriveAtStore } from '@salon/contract/queue';
import { HOUR_MS } from '@salon/domain/time/duration';
import { useMutation } from '@tanstack/react-query';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { api } from '../../data/api';
import { bookingStrings } from '../../strings/booking';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { confirm } from '../../ui/confirm';
import { refusalText } from './refusals';
import { isAway } from './standing';
import type { LatestCheckIn } from './use-check-in';
import { writeCheckIn } from './write-check-in';

/** Further ahead than this, someone who says so has more likely slipped than come early. */
const EARLY_MS = HOUR_MS;

/** "I'm here", for as long as that tells the store anything. A booked time then joins the line. */
export function HereButton({
  checkIn,
  standing,
  booked,
  nowMs,
  compact,
}: LatestCheckIn & { compact?: boolean }): ReactNode {
  const t = useStrings(queueStrings);
  const booking = useStrings(bookingStrings);
  const { mutate, error, isPending } = useMutation({
    mutationFn: (id: string) => writeCheckIn(() => api(arriveAtStore, { params: { id } })),
  });
  if (!checkIn || !(booked || (standing && isAway(standing)))) return null;
  const { id, dueAt } = checkIn;
  const early = booked && Date.parse(dueAt) - nowMs > EARLY_MS;

  async function arrive(): Promise<void> {
    const question = {
      title: booking.earlyQuestion,
      message: booking.earlyMessage,
      confirmLabel: t.join,
      cancelLabel: booking.keep,
    };
    if (!early || (await confirm(question))) mutate(id);
  }

  return (
    <>
      {error && <Callout tone="danger" text={refusalText(error)} />}
      <Button
        compact={compact}
        kind={early ? 'secondary' : 'primary'}
        icon={MapPinCheck}
        label={t.here}
        busy={isPending}
        onPress={arrive}
      />
    </>
  );
}
