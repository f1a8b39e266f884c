import type { Place } from '@salon/contract/queue';
import type { FamilyMember } from '@salon/domain/family';
import type { queueStrings } from '../../strings/queue';
import type { Translate } from '../../strings/translate';

/** Someone who can take a place. Only `place` is ever sent. */
export interface Companion {
  value: string;
  label: string;
  place: Place;
  memberId: string | null;
  /** A particular person, who cannot take two places. */
  unique: boolean;
}

export function companionsOf(
  family: readonly FamilyMember[],
  t: Translate<typeof queueStrings>,
): Companion[] {
  const anyone = { memberId: null, unique: false };
  return [
    { value: 'own', label: t('own'), place: { kind: 'own' }, memberId: null, unique: true },
    ...family.map(
      ({ id, name, ageBand }): Companion => ({
        value: id,
        label: name,
        place: ageBand ? { kind: 'child', childAgeBand: ageBand } : { kind: 'guest' },
        memberId: id,
        unique: true,
      }),
    ),
    { value: 'guest', label: t('guest'), place: { kind: 'guest' }, ...anyone },
    { value: 'child', label: t('youngChild'), place: { kind: 'child', childAgeBand: 'child' }, ...anyone },
    { value: '10s', label: t('teenager'), place: { kind: 'child', childAgeBand: '10s' }, ...anyone },
  ];
}
