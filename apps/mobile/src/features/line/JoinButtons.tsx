import type { ReactNode } from 'react';
import { bookingStrings } from '../../strings/booking';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Button } from '../../ui/Button';
import { Split } from '../../ui/layout';
import { goTo } from '../../ui/link-props';

/** The two ways into the line of a store that has a counter. A time can be booked while check-in is closed. */
export function JoinButtons({ storeCode, open }: { storeCode: string; open: boolean }): ReactNode {
  const t = useStrings(queueStrings);
  const booking = useStrings(bookingStrings);
  const book = (
    <Button
      label={booking.book}
      kind={open ? 'secondary' : 'primary'}
      onPress={() => goTo(`/book/${storeCode}`)}
    />
  );
  if (!open) return book;
  return (
    <Split>
      <Button label={t.checkIn} kind="primary" onPress={() => goTo(`/check-in/${storeCode}`)} />
      {book}
    </Split>
  );
}
