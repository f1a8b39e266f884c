import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { bookingStrings } from '../../strings/booking';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Link } from '../../ui/Link';
import { Screen } from '../../ui/Screen';
import { Slip } from '../../ui/Slip';
import { Loading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { SignInGate } from '../account/SignInGate';
import { useSession } from '../account/session';
import { useStoreNamer } from '../stores/use-stores';
import { JoiningWait } from './JoiningWait';
import { PlanFields } from './PlanFields';
import { lineFailureText, refusalText, useSuspension } from './refusals';
import { useCheckIn } from './use-check-in';
import { useJoinLine } from './use-join-line';
import { useLine } from './use-line';
import { usePlan } from './use-plan';

export function CheckInScreen(): ReactNode {
  const t = useStrings(queueStrings);
  const booking = useStrings(bookingStrings);
  const { code } = useLocalSearchParams<{ code: string }>();
  const signedIn = useSession().status === 'signed-in';
  const nameStore = useStoreNamer();
  const { line, failure } = useLine(code);
  const latest = useCheckIn();
  const suspension = useSuspension(latest);
  const plan = usePlan(code);
  const joining = useJoinLine(code, plan);
  if (latest.live) return <Redirect href="/line" />;

  const blocked = failure ? lineFailureText(failure) : (suspension ?? (line?.closed && t[line.closed]));
  const footer = signedIn && (
    <>
      {joining.error && !blocked && <Callout tone="danger" text={refusalText(joining.error)} />}
      <Button
        label={t.join}
        kind="primary"
        busy={joining.isPending}
        disabled={!line || !plan.loaded || Boolean(blocked)}
        onPress={() => joining.mutate({})}
      />
    </>
  );
  return (
    <Screen title={t.checkIn} back footer={footer}>
      {line ? (
        <Slip>
          <Text variant="strong">{nameStore(line)}</Text>
          <JoiningWait line={line} />
        </Slip>
      ) : (
        !failure && <Loading />
      )}
      {blocked && (
        <Callout tone="warn" text={blocked}>
          {line?.closed && line.closed !== 'no_counter' && !suspension && (
            <Link label={booking.book} onPress={() => router.replace(`/book/${code}`)} />
          )}
        </Callout>
      )}
      <SignInGate reason={t.signInReason}>
        <PlanFields {...plan} />
      </SignInGate>
    </Screen>
  );
}
