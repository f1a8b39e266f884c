import { type CheckIn, createCheckIn } from '@salon/contract/queue';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { api } from '../../data/api';
import { changeSettings } from '../../data/settings';
import { useRequestKey } from '../../data/use-request-key';
import { requestAlertPermission } from '../alerts/permission';
import { noteCheckIn } from './alerts';
import { type Plan, rememberPlan } from './use-plan';
import { writeCheckIn } from './write-check-in';

/** Joins now, or given a time, books it. */
export function useJoinLine(
  storeCode: string,
  plan: Plan,
): UseMutationResult<CheckIn, Error, { arriveAt?: string }> {
  const keyFor = useRequestKey();
  const { party, travelMinutes } = plan;

  async function join(arriveAt: string | undefined): Promise<CheckIn> {
    const body = {
      partySize: party.length,
      places: party.map(({ place }) => place),
      travelMinutes,
      arriveAt,
    };
    const checkIn = await api(createCheckIn, {
      params: { code: storeCode },
      body,
      idempotencyKey: keyFor(body),
    });
    // The place is taken whatever becomes of these.
    await Promise.allSettled([
      noteCheckIn(
        checkIn,
        party.map(({ memberId }) => memberId),
      ),
      rememberPlan(storeCode, plan),
      changeSettings({ lastVisitedStore: storeCode }),
    ]);
    requestAlertPermission().catch(console.warn);
    return checkIn;
  }

  return useMutation({ mutationFn: ({ arriveAt }) => writeCheckIn(() => join(arriveAt)) });
}
