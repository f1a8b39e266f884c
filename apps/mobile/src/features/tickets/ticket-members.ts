import { oneAtATime } from '@salon/toolkit/one-at-a-time';
import * as v from 'valibot';
import { deviceValue } from '../../data/device-value';
import { family, recordFamilyCut, updateFamilyMember } from '../family/family';

const KEPT = 50;

const Note = v.object({
  barcode: v.string(),
  /** Null once the customer has said that it was nobody's in the family. */
  memberId: v.nullable(v.string()),
  cutAtMs: v.number(),
  /** Their last cut before this one, for when the ticket turns out to be someone else's. */
  cutBeforeMs: v.nullable(v.number()),
});
type Note = v.InferOutput<typeof Note>;

/** The family member whose cut each ticket was. Only this device knows. */
export const ticketMembers = deviceValue('ticket-members', v.array(Note), []);

const turns = oneAtATime();

function withNote(barcode: string, work: (note: Note | undefined) => Promise<void>): Promise<void> {
  return turns('notes', async () => {
    await ticketMembers.loaded;
    await work(ticketMembers.get().find((note) => note.barcode === barcode));
  });
}

async function give(barcode: string, memberId: string | null, cutAtMs: number): Promise<void> {
  const cutBeforeMs = (memberId && family.find(memberId)?.lastCutAtMs) || null;
  const note = { barcode, memberId, cutAtMs, cutBeforeMs };
  await ticketMembers.update((all) =>
    [...all.filter((other) => other.barcode !== barcode), note].slice(-KEPT),
  );
  if (memberId) await recordFamilyCut(memberId, cutAtMs);
}

/** The customer's own word: moves the cut to this member, or to nobody. */
export function giveTicketTo(barcode: string, memberId: string | null, cutAtMs: number): Promise<void> {
  return withNote(barcode, async (before) => {
    if ((before?.memberId ?? null) === memberId) return;
    if (before?.memberId)
      await updateFamilyMember(before.memberId, ({ lastCutAtMs }) =>
        lastCutAtMs === before.cutAtMs ? { lastCutAtMs: before.cutBeforeMs } : {},
      );
    await give(barcode, memberId, cutAtMs);
  });
}

/** From a check-in's party, which never overrules a correction. */
export function noteTicketMember(barcode: string, memberId: string, cutAtMs: number): Promise<void> {
  return withNote(barcode, async (before) => (before ? undefined : give(barcode, memberId, cutAtMs)));
}
