import { MAX_PARTY } from '@salon/domain/line/check-in';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Select } from '../../ui/Select';
import { type Plan, TRAVEL_CHOICES } from './use-plan';

const PARTY_SIZES = Array.from({ length: MAX_PARTY }, (_, index) => index + 1);

export function PlanFields({
  companions,
  party,
  travelMinutes,
  setParty,
  setTravelMinutes,
}: Plan): ReactNode {
  const t = useStrings(queueStrings);
  const chosen = party.map(({ value }) => value);
  return (
    <>
      <Select
        label={t.travel}
        hint={t.travelHint}
        value={travelMinutes}
        onChange={setTravelMinutes}
        options={TRAVEL_CHOICES.map((value) => ({
          value,
          label: value === 0 ? t.atStore : t.travelMinutes(value),
        }))}
      />
      <Select
        label={t.partySize}
        value={party.length}
        onChange={(size) => setParty(Array.from({ length: size }, (_, at) => chosen[at] ?? 'guest'))}
        options={PARTY_SIZES.map((value) => ({ value, label: t.people(value) }))}
      />
      {party.map(({ value, memberId }, at) => (
        <Select
          // biome-ignore lint/suspicious/noArrayIndexKey: a place is known by its position, whoever takes it
          key={at}
          label={party.length === 1 ? t.onlyPerson : t.person(at + 1)}
          hint={memberId ? t.namesStay : undefined}
          value={value}
          onChange={(other) => setParty(chosen.map((kept, place) => (place === at ? other : kept)))}
          options={companions.filter(
            (one) => !one.unique || one.value === value || !chosen.includes(one.value),
          )}
        />
      ))}
    </>
  );
}
