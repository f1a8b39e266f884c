import { isRefusal } from '@salon/contract/errors';
import { CLOSED_REASONS, MAX_PARTY } from '@salon/domain/line/check-in';
import { travelMinutes as travelFor } from '@salon/domain/line/soonest-chair';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { errorText } from '../../strings/errors';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Screen } from '../../ui/Screen';
import { Select } from '../../ui/Select';
import { Slip } from '../../ui/Slip';
import { Loading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { SignInGate } from '../account/SignInGate';
import { useSession } from '../account/session';
import { useFamily } from '../family/family';
import { JoiningWait } from './JoiningWait';
import { companionsOf } from './party';
import { useCheckIn } from './use-check-in';
import { useJoinLine } from './use-join-line';
import { useLine } from './use-line';

const TRAVEL_CHOICES = [0, 5, 10, 15, 20, 30, 45, 60];
const USUAL_TRAVEL_MINUTES = 10;
const PARTY_SIZES = Array.from({ length: MAX_PARTY }, (_, index) => index + 1);

function suggestedTravel(km: string | undefined): number {
  const minutes = km ? travelFor(Number(km)) : USUAL_TRAVEL_MINUTES;
  return TRAVEL_CHOICES.find((choice) => choice >= minutes) ?? Math.max(...TRAVEL_CHOICES);
}

export function CheckInScreen(): ReactNode {
  const t = useStrings(queueStrings);
  const formats = useFormats();
  const { code, km } = useLocalSearchParams<{ code: string; km?: string }>();
  const signedIn = useSession().status === 'signed-in';
  const { line, failure } = useLine(code);
  const { first, query } = useCheckIn();
  const companions = companionsOf(useFamily(), t);
  const [chosen, setChosen] = useState(['own']);
  const [travelMinutes, setTravelMinutes] = useState(suggestedTravel(km));
  const joining = useJoinLine(code);
  if (first) return <Redirect href="/line" />;

  const party = chosen.flatMap((value) => companions.filter((companion) => companion.value === value));
  const suspendedUntil = query.data?.suspendedUntil;

  function obstacle(): string | undefined {
    if (isRefusal(failure, 'not_found')) return errorText(failure);
    if (failure) return t.offline;
    if (suspendedUntil) return t.suspended(formats.dateTime(Date.parse(suspendedUntil)));
    return line?.closed ? t[line.closed] : undefined;
  }

  function refusalText(error: Error): string {
    const cause = isRefusal(error, 'check_in_closed') && error.details?.reason;
    const reason = CLOSED_REASONS.find((known) => known === cause);
    return reason ? t[reason] : errorText(error);
  }

  const blocked = obstacle();
  const footer = signedIn && (
    <>
      {joining.error && !blocked && <Callout tone="danger" text={refusalText(joining.error)} />}
      <Button
        label={t.join}
        kind="primary"
        busy={joining.isPending}
        disabled={!line || blocked !== undefined}
        onPress={() => joining.mutate({ party, travelMinutes })}
      />
    </>
  );
  return (
    <Screen title={t.checkIn} back footer={footer}>
      <SignInGate reason={t.signInReason}>
        {line ? (
          <Slip>
            <Text variant="strong">{line.storeName}</Text>
            <JoiningWait line={line} />
          </Slip>
        ) : (
          !failure && <Loading />
        )}
        {blocked && <Callout tone="warn" text={blocked} />}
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
        {!blocked && line?.wait && travelMinutes > line.wait.high && <Callout tone="warn" text={t.tooFar} />}
        <Select
          label={t.partySize}
          value={chosen.length}
          onChange={(size) => setChosen(Array.from({ length: size }, (_, place) => chosen[place] ?? 'guest'))}
          options={PARTY_SIZES.map((value) => ({ value, label: t.people(value) }))}
        />
        {PARTY_SIZES.slice(0, chosen.length).map((place) => (
          <Select
            key={place}
            label={chosen.length === 1 ? t.onlyPerson : t.person(place)}
            hint={party[place - 1]?.memberId ? t.namesStay : undefined}
            value={chosen[place - 1] ?? 'guest'}
            onChange={(value) => setChosen(chosen.map((other, at) => (at === place - 1 ? value : other)))}
            options={companions.filter(
              ({ value, unique }) => !unique || value === chosen[place - 1] || !chosen.includes(value),
            )}
          />
        ))}
      </SignInGate>
    </Screen>
  );
}
