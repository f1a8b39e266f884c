import { getLatestCheckIn } from '@salon/contract/queue';
import { listTickets } from '@salon/contract/tickets';
import { isOutdated, standingOf } from '@salon/domain/line/standing';
import { wasCut } from '@salon/domain/line/states';
import { useEffect } from 'react';
import { useDeviceValue } from '../../data/device-value';
import { refresh } from '../../data/queries';
import { refreshSettings } from '../account/settings';
import { usePushArrives } from '../alerts/push-state';
import { useStoreNamer } from '../stores/use-stores';
import { noteTicketMember } from '../tickets/ticket-members';
import { setLeaveAlarm, tellNext } from './alerts';
import { leaveForBooking } from './booking';
import { partyNotes, useMemberIds } from './party-notes';
import { type LatestCheckIn, useCheckIn } from './use-check-in';

/** Null when nobody is to set out, and undefined while the line has not said. */
function timeToLeave({ checkIn, standing, booked, line, live }: LatestCheckIn): number | null | undefined {
  if (checkIn && booked) return leaveForBooking(checkIn);
  if (!line) return live ? undefined : null;
  if (standing?.is === 'leave_now') return Date.parse(line.asOf);
  return standing?.is === 'leave_at' ? standing.atMs : null;
}

function useAlarms(latest: LatestCheckIn): void {
  const { checkIn, standing, line, live } = latest;
  const pushed = usePushArrives();
  const nameStore = useStoreNamer(checkIn !== undefined);
  const notes = useDeviceValue(partyNotes);

  const leaveAtMs = pushed ? null : timeToLeave(latest);
  // biome-ignore lint/correctness/useExhaustiveDependencies: the notes say whether an alarm is set already
  useEffect(() => {
    if (checkIn && leaveAtMs !== undefined) setLeaveAlarm(checkIn, leaveAtMs, nameStore).catch(console.warn);
  }, [checkIn, leaveAtMs, nameStore, notes]);

  const nextNumber = live && !line ? undefined : !pushed && standing?.is === 'next' ? standing.number : null;
  // biome-ignore lint/correctness/useExhaustiveDependencies: as above
  useEffect(() => {
    if (checkIn && nextNumber !== undefined) tellNext(checkIn, nextNumber, nameStore).catch(console.warn);
  }, [checkIn, nextNumber, nameStore, notes]);
}

/** Keeps a check-in's alarms and consequences in step with the line, whichever screen is showing. */
export function useCheckInWatch(): void {
  const latest = useCheckIn();
  const { checkIn, places, line, nowMs } = latest;
  const memberIds = useMemberIds(checkIn);
  useAlarms(latest);

  // Only the server can give a cut's barcode, or say how a place ended that the line no longer shows.
  const onTheLine =
    line && places.map((place) => isOutdated(place, line) || standingOf(place, line, nowMs).is).join();
  useEffect(() => {
    if (onTheLine) void refresh(getLatestCheckIn);
  }, [onTheLine]);

  useEffect(() => {
    if (!checkIn?.places.some(({ state }) => wasCut(state))) return;
    void refresh(listTickets);
    void refreshSettings();
  }, [checkIn]);

  useEffect(() => {
    checkIn?.places.forEach(({ barcode }, place) => {
      const memberId = memberIds?.[place];
      if (memberId && barcode)
        noteTicketMember(barcode, memberId, Date.parse(checkIn.dueAt)).catch(console.warn);
    });
  }, [checkIn, memberIds]);
}
