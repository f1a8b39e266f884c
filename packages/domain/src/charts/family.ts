import * as v from 'valibot';
import { CHILD_AGE_BANDS } from '../people/profile.ts';
import { CUT_INTERVAL_DAYS } from '../people/reminder.ts';
import { InstantMs, RecordId, storedText } from './chart-fields.ts';

export const NAME_CHARACTERS = 30;

/** Someone whose cuts the phone's owner looks after. The record never leaves the device. */
export const FamilyMemberSchema = v.object({
  id: RecordId,
  name: v.pipe(storedText(NAME_CHARACTERS), v.nonEmpty()),
  /** Null for an adult. */
  ageBand: v.nullable(v.picklist(CHILD_AGE_BANDS)),
  lastCutAtMs: v.nullable(InstantMs),
  cutIntervalDays: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(CUT_INTERVAL_DAYS.min),
    v.maxValue(CUT_INTERVAL_DAYS.max),
  ),
  reminderOn: v.boolean(),
  updatedAtMs: InstantMs,
});

export type FamilyMember = v.InferOutput<typeof FamilyMemberSchema>;

/** Whether two names would look alike on a chip or a ticket. */
export function isSameName(a: string, b: string): boolean {
  const plain = (name: string): string => name.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
  return plain(a) === plain(b);
}
