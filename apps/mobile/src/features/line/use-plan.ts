import type { Store } from '@salon/contract/stores';
import { travelMinutes as travelFor } from '@salon/domain/line/soonest-chair';
import { distanceMetres } from '@salon/domain/stores/distance';
import { useState } from 'react';
import * as v from 'valibot';
import { deviceValue, useDeviceValue, useIsLoaded } from '../../data/device-value';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { useFamily, useFamilyLoaded } from '../family/family';
import { useOrigin } from '../stores/use-origin';
import { useStore } from '../stores/use-stores';
import { type Companion, companionsOf } from './party';

export const TRAVEL_CHOICES = [0, 5, 10, 15, 20, 30, 45, 60];
const USUAL_TRAVEL_MINUTES = 10;

const Usual = v.object({ companions: v.array(v.string()), travelMinutes: v.record(v.string(), v.number()) });

/** The last party, and the last journey to each store. */
const usual = deviceValue('usual-visit', Usual, { companions: ['own'], travelMinutes: {} });

/** Who is coming and how far, as the customer is filling it in. */
export interface Plan {
  loaded: boolean;
  /** Everyone who could take a place. */
  companions: Companion[];
  party: Companion[];
  travelMinutes: number;
  setParty: (values: string[]) => void;
  setTravelMinutes: (minutes: number) => void;
}

export function rememberPlan(storeCode: string, { party, travelMinutes }: Plan): Promise<void> {
  return usual.update((last) => ({
    companions: party.map(({ value }) => value),
    // "I am at the store" says nothing of the next visit's journey.
    travelMinutes: { ...last.travelMinutes, ...(travelMinutes > 0 && { [storeCode]: travelMinutes }) },
  }));
}

function useSuggestedTravel(store: Store | undefined): number {
  const { origin } = useOrigin();
  const minutes = origin && store ? travelFor(distanceMetres(origin, store) / 1_000) : USUAL_TRAVEL_MINUTES;
  return TRAVEL_CHOICES.find((choice) => choice >= minutes) ?? Math.max(...TRAVEL_CHOICES);
}

/** It starts as the last visit's, less anyone who has left the family. */
export function usePlan(storeCode: string): Plan {
  const companions = companionsOf(useFamily(), useStrings(queueStrings));
  const last = useDeviceValue(usual);
  const loaded = [useIsLoaded(usual), useFamilyLoaded()].every(Boolean);
  const suggested = useSuggestedTravel(useStore(storeCode));
  const [chosen, setParty] = useState<string[]>();
  const [minutes, setTravelMinutes] = useState<number>();
  const party = (chosen ?? last.companions).flatMap((value) =>
    companions.filter((one) => one.value === value),
  );
  return {
    loaded,
    companions,
    party: party.length > 0 ? party : companions.slice(0, 1),
    travelMinutes: minutes ?? last.travelMinutes[storeCode] ?? suggested,
    setParty,
    setTravelMinutes,
  };
}
