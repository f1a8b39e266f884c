import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { bookingStrings } from '../../strings/booking';
import { errorText } from '../../strings/errors';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { confirm } from '../../ui/confirm';

interface Props {
  label: string;
  booking?: boolean;
  giveUp: () => Promise<unknown>;
}

/** Gives up a place or a booked time, after a question. */
export function GiveUpButton({ label, booking, giveUp }: Props): ReactNode {
  const t = useStrings(queueStrings);
  const booked = useStrings(bookingStrings);
  const { mutate, error, isPending } = useMutation({ mutationFn: giveUp });

  async function ask(): Promise<void> {
    const question = booking
      ? { title: booked.cancelQuestion, confirmLabel: booked.cancel, cancelLabel: booked.keep }
      : { title: t.cancelQuestion, message: t.cancelMessage, confirmLabel: t.giveUp, cancelLabel: t.keep };
    if (await confirm({ ...question, destructive: true })) mutate();
  }

  return (
    <>
      {error && <Callout tone="danger" text={errorText(error)} />}
      <Button label={label} kind="danger" busy={isPending} onPress={ask} />
    </>
  );
}
