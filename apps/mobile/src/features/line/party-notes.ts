import * as v from 'valibot';
import { deviceValue, useDeviceValue } from '../../data/device-value';

/** What only this device knows about its latest check-in. */
export const partyNotes = deviceValue(
  'check-in',
  v.nullable(
    v.object({
      checkInId: v.string(),
      /** For each place, the family member whose it is. */
      memberIds: v.array(v.nullable(v.string())),
      /** When "Leave now" is, or was, due. */
      leaveAtMs: v.nullable(v.number()),
      toldNext: v.boolean(),
    }),
  ),
  null,
);

/** Undefined for a check-in that was made on another device. */
export function useMemberIds(checkIn: { id: string } | undefined): (string | null)[] | undefined {
  const notes = useDeviceValue(partyNotes);
  return notes?.checkInId === checkIn?.id ? notes?.memberIds : undefined;
}
