import type { Ticket } from '@salon/contract/tickets';
import { useDeviceValue } from '../../data/device-value';
import { useStrings } from '../../strings/language';
import { ageBandStrings } from '../../strings/profile';
import { ticketStrings } from '../../strings/tickets';
import { useFamily } from '../family/family';
import { ticketMembers } from './ticket-members';

/** Says whose cut a ticket was: by name where this device knows it. */
export function useWhose(): (ticket: Ticket) => string {
  const t = useStrings(ticketStrings);
  const bands = useStrings(ageBandStrings);
  const family = useFamily();
  const notes = useDeviceValue(ticketMembers);
  return ({ barcode, childAgeBand }) => {
    if (!childAgeBand) return t.forMe;
    const memberId = notes.find((note) => note.barcode === barcode)?.memberId;
    const name = family.find(({ id }) => id === memberId)?.name;
    return name ? t.forName(name) : `${t.forChild} · ${bands[childAgeBand]}`;
  };
}
