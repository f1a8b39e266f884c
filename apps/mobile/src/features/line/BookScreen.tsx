import { moveBooking } from '@salon/contract/bookings';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { api } from '../../data/api';
import { bookingStrings } from '../../strings/booking';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Stub } from '../../ui/Slip';
import { Pending } from '../../ui/states';
import { Text } from '../../ui/Text';
import { SignInGate } from '../account/SignInGate';
import { useSession } from '../account/session';
import { Notices } from '../chain/Notices';
import { useStore } from '../stores/use-stores';
import { forgetLeaving } from './alerts';
import { PlanFields } from './PlanFields';
import { refusalText, useSuspension } from './refusals';
import { chooseTime, TimeFields, type WantedTime } from './TimeFields';
import { type BookableTime, useBookableTimes } from './use-bookable-times';
import { useCheckIn } from './use-check-in';
import { useJoinLine } from './use-join-line';
import { usePlan } from './use-plan';
import { writeCheckIn } from './write-check-in';

async function move(id: string, arriveAt: string): Promise<void> {
  await writeCheckIn(() => api(moveBooking, { params: { id }, body: { arriveAt } }));
  await forgetLeaving().catch(console.warn);
}

/** Books a time, or moves the one that the customer has at this store. */
export function BookScreen(): ReactNode {
  const t = useStrings(bookingStrings);
  const queue = useStrings(queueStrings);
  const { code, ...wanted } = useLocalSearchParams<WantedTime & { code: string }>();
  const signedIn = useSession().status === 'signed-in';
  const store = useStore(code);
  const query = useBookableTimes(code);
  const latest = useCheckIn();
  const suspension = useSuspension(latest);
  const plan = usePlan(code);
  const booking = useJoinLine(code, plan);
  const own =
    latest.booked && latest.checkIn?.storeCode === code && booking.isIdle ? latest.checkIn : undefined;
  const moving = useMutation({
    mutationFn: (at: string) => move(String(own?.id), at),
    onSuccess: () => router.dismissTo('/line'),
  });
  if (latest.live && !own) return <Redirect href="/line" />;

  const times = query.data?.times ?? [];
  const partySize = own?.partySize ?? plan.party.length;
  const current = times.find(({ at }) => at === own?.arriveAt);
  const chosen = chooseTime(
    times,
    { date: wanted.date ?? current?.date, time: wanted.time ?? current?.time },
    partySize,
  );
  const isFull = (time: BookableTime): boolean => time.room < partySize && time !== current;
  const obstacle = suspension ?? (chosen && isFull(chosen) ? queue.time_full : undefined);
  const error = booking.error ?? moving.error;

  const footer = signedIn && chosen && (
    <>
      {error && !obstacle && <Callout tone="danger" text={refusalText(error)} />}
      <Button
        kind="primary"
        label={own ? t.moveTo(chosen.time) : t.bookAt(chosen.time)}
        busy={booking.isPending || moving.isPending}
        disabled={!plan.loaded || obstacle !== undefined || chosen === current}
        onPress={() => (own ? moving.mutate(chosen.at) : booking.mutate({ arriveAt: chosen.at }))}
      />
    </>
  );
  return (
    <Screen title={own ? t.move : t.book} back footer={footer}>
      {!query.data ? (
        <Pending query={query} />
      ) : !chosen ? (
        <EmptyState icon={CalendarOff} title={t.none} message={t.noneAdvice} />
      ) : (
        <>
          <Stub
            tear={
              <Text variant="small" color="inkSoft">
                {t.promise}
              </Text>
            }
          >
            <Text variant="strong">{store?.name ?? code}</Text>
            <TimeFields times={times} chosen={chosen} isFull={isFull} />
          </Stub>
          {obstacle && <Callout tone="warn" text={obstacle} />}
          <Notices storeCode={code} />
          <SignInGate reason={queue.signInReason}>{!own && <PlanFields {...plan} />}</SignInGate>
        </>
      )}
    </Screen>
  );
}
