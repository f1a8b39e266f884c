import type { CheckIn } from '@salon/contract/queue';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { readClock } from '@salon/domain/time/zone-clock';
import { deviceCalendar } from '../../device/local-calendar';
import { bookingStrings } from '../../strings/booking';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { standingStrings } from '../../strings/standing';
import { timeAt } from '../stores/store-words';
import { useStore } from '../stores/use-stores';
import type { Message } from './standing';

/** When to set out for a booked time, until the line can say better. Null for someone with no journey. */
export function leaveForBooking({ dueAt, travelMinutes }: CheckIn): number | null {
  return travelMinutes === 0 ? null : Date.parse(dueAt) - travelMinutes * MINUTE_MS;
}

/** A booked time that has not joined the line, in words. Its day and time are on the store's clock. */
export function useBookingWords(checkIn: CheckIn, nowMs: number): Message & { day: string; time: string } {
  const t = useStrings(bookingStrings);
  const queue = useStrings(queueStrings);
  const standings = useStrings(standingStrings);
  const formats = useFormats();
  const store = useStore(checkIn.storeCode);
  const timeOf = (atMs: number): string => (store ? timeAt(store, atMs) : formats.time(atMs));
  const dueAtMs = Date.parse(checkIn.dueAt);
  const day = formats.day(store ? readClock(store.clock, dueAtMs).date : deviceCalendar.dateAt(dueAtMs));

  function message(): Message {
    const { dropped } = checkIn;
    if (dropped === 'gave_up') return { headline: t.gaveUp };
    if (dropped)
      return {
        headline: t.dropped,
        advice: dropped === 'store_closed' ? t.closedThen : queue[dropped],
        urgent: true,
      };
    const leaveAtMs = leaveForBooking(checkIn);
    if (leaveAtMs === null) return { headline: t.isBooked, advice: t.numberFollows };
    const urgent = leaveAtMs <= nowMs;
    return {
      headline: urgent ? standings.leave_now : standings.leaveAt(timeOf(leaveAtMs)),
      advice: t.numberFollows,
      urgent,
    };
  }

  return { ...message(), day, time: timeOf(dueAtMs) };
}
