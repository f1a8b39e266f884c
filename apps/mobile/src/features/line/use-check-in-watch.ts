import { getLatestCheckIn } from '@salon/contract/queue';
import { listTickets } from '@salon/contract/tickets';
import { wasCut } from '@salon/domain/line/place';
import { useEffect } from 'react';
import { useDeviceValue } from '../../data/device-value';
import { refresh } from '../../data/queries';
import { refreshSettings } from '../account/settings';
import { recordFamilyCut } from '../family/family';
import { leaveTime, moveLeaving, tellNext, withdrawAlerts } from './alerts';
import { partyNotes } from './party-notes';
import { isOutdated } from './standing';
import { useCheckIn } from './use-check-in';

/** Keeps a check-in's notifications and consequences in step with the line, whichever screen is showing. */
export function useCheckInWatch(): void {
  const { checkIn, line, first, query } = useCheckIn();
  const notes = useDeviceValue(partyNotes);
  const memberIds = notes?.checkInId === checkIn?.id ? notes?.memberIds : undefined;

  useEffect(() => {
    if (line && checkIn?.places.some((place) => isOutdated({ ...place, day: checkIn.day }, line)))
      void refresh(getLatestCheckIn);
  }, [checkIn, line]);

  const leaveAtMs = checkIn && line && first?.wait && leaveTime(checkIn, first.wait, Date.parse(line.asOf));
  useEffect(() => {
    if (checkIn && leaveAtMs) moveLeaving(checkIn, leaveAtMs).catch(console.warn);
  }, [checkIn, leaveAtMs]);

  const outOfLine = checkIn !== undefined && memberIds !== undefined && !first;
  useEffect(() => {
    if (outOfLine) withdrawAlerts().catch(console.warn);
  }, [outOfLine]);

  const isNext = first?.ahead === 0 || first?.state === 'called';
  const nextNumber = isNext && memberIds && query.data?.reachable === false ? first.number : undefined;
  useEffect(() => {
    if (checkIn && nextNumber) tellNext(checkIn, nextNumber).catch(console.warn);
  }, [checkIn, nextNumber]);

  useEffect(() => {
    if (!checkIn?.places.some(({ state }) => wasCut(state))) return;
    void refresh(listTickets);
    refreshSettings().catch(console.warn);
  }, [checkIn]);

  // A start can be undone at the counter, and a family member's last cut never moves back.
  useEffect(() => {
    checkIn?.places.forEach(({ state }, place) => {
      const memberId = memberIds?.[place];
      if (memberId && state === 'done')
        recordFamilyCut(memberId, Date.parse(checkIn.joinedAt)).catch(console.warn);
    });
  }, [checkIn, memberIds]);
}
