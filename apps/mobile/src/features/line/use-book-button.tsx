import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { bookingStrings } from '../../strings/booking';
import { useStrings } from '../../strings/language';
import { Button } from '../../ui/Button';
import { goTo } from '../../ui/link-props';
import type { WantedTime } from './TimeFields';
import { useBookableTimes } from './use-bookable-times';

/** Leads to booking this time, or another where this one cannot be had. Null at a store that takes no bookings. */
export function useBookButton(storeCode: string, { date, time }: WantedTime): ReactNode {
  const t = useStrings(bookingStrings);
  const free = useBookableTimes(storeCode).data?.times.filter(({ room }) => room > 0) ?? [];
  if (free.length === 0) return null;
  const exact = free.find((one) => one.date === date && one.time === time);
  return (
    <Button
      kind="primary"
      icon={CalendarClock}
      label={exact ? t.bookAt(exact.time) : t.book}
      onPress={() => goTo(`/book/${storeCode}?date=${date}${exact ? `&time=${exact.time}` : ''}`)}
    />
  );
}
