import { isRefusal } from '@salon/contract/errors';
import { type CheckIn, createCheckIn, getLatestCheckIn } from '@salon/contract/queue';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { api } from '../../data/api';
import { refresh } from '../../data/queries';
import { changeSettings } from '../../data/settings';
import { requestAlertPermission } from '../alerts/permission';
import { noteCheckIn } from './alerts';
import type { Companion } from './party';

interface Request {
  party: Companion[];
  travelMinutes: number;
}

export function useJoinLine(storeCode: string): UseMutationResult<CheckIn, Error, Request> {
  // The same request keeps its key, so that trying again after a lost reply takes no second place.
  const attempt = useRef({ body: '', key: '' });
  return useMutation({
    async mutationFn({ party, travelMinutes }) {
      const body = { partySize: party.length, places: party.map(({ place }) => place), travelMinutes };
      const text = JSON.stringify(body);
      if (attempt.current.body !== text) attempt.current = { body: text, key: uuid() };
      return api(createCheckIn, { params: { code: storeCode }, body, idempotencyKey: attempt.current.key });
    },
    async onSuccess(checkIn, { party }) {
      const memberIds = party.map(({ memberId }) => memberId);
      // The place is taken whatever becomes of the notifications, so nothing waits for the system's question.
      requestAlertPermission()
        .finally(() => noteCheckIn(checkIn, memberIds))
        .catch(console.warn);
      changeSettings({ lastVisitedStore: storeCode }).catch(console.warn);
      await refresh(getLatestCheckIn);
    },
    onError(error) {
      if (isRefusal(error, 'already_checked_in')) void refresh(getLatestCheckIn);
    },
  });
}
