import type { Occupant } from '@salon/contract/queue';
import type { FamilyMember } from '@salon/domain/charts/family';
import type { Strings } from '@salon/frontend/strings';
import type { queueStrings } from '../../strings/queue';

/** Someone who can take a place. Only `place` is ever sent. */
export interface Companion {
  value: string;
  label: string;
  place: Occupant;
  memberId: string | null;
  /** A particular person, who cannot take two places. */
  unique: boolean;
}

export function companionsOf(family: readonly FamilyMember[], t: Strings<typeof queueStrings>): Companion[] {
  const anyone = { memberId: null, unique: false };
  return [
    { value: 'own', label: t.own, place: { kind: 'own' }, memberId: null, unique: true },
    ...family.map(
      ({ id, name, ageBand }): Companion => ({
        value: id,
        label: name,
        place: ageBand ? { kind: 'child', childAgeBand: ageBand } : { kind: 'guest' },
        memberId: id,
        unique: true,
      }),
    ),
    { value: 'guest', label: t.guest, place: { kind: 'guest' }, ...anyone },
    { value: 'child', label: t.youngChild, place: { kind: 'child', childAgeBand: 'child' }, ...anyone },
    { value: '10s', label: t.teenager, place: { kind: 'child', childAgeBand: '10s' }, ...anyone },
  ];
}
