import type { Reply } from '@salon/contract/endpoint';
import { getStamps } from '@salon/contract/stamps';
import { SECOND_MS } from '@salon/domain/time/duration';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, Suspense, useCallback, useState } from 'react';
import { useApiQuery } from '../../data/queries';
import { useStrings } from '../../strings/language';
import { stampStrings } from '../../strings/stamps';
import { ticketStrings } from '../../strings/tickets';
import { goTo } from '../../ui/link-props';
import { Screen } from '../../ui/Screen';
import { Rows } from '../../ui/Slip';
import { Loading, QueryState } from '../../ui/states';
import { SignInGate } from '../account/SignInGate';
import { ReplyRow } from '../messages/ReplyRow';
import { DrawDetails } from './DrawDetails';
import { noteOpened, unopenedResult, useLastOpenedMonth } from './opened-results';
import { PastMonths } from './PastMonths';
import { Reveal } from './Reveal';
import { LANDS_MS, StampGrid } from './StampGrid';
import { visitsThisMonth } from './this-month';

/** Often enough for a voucher to turn "redeemed" while the customer is still at the counter. */
const VOUCHER_POLL_MS = 10 * SECOND_MS;

function StampSheet({
  sheet,
  lastOpened,
}: {
  sheet: Reply<typeof getStamps>;
  lastOpened: string;
}): ReactNode {
  const { currentMonth, months } = sheet;
  const visits = visitsThisMonth(sheet);
  // The survey game says how many stamps there were before its own, and which store it was about.
  const { had, store } = useLocalSearchParams<{ had?: string; store?: string }>();
  const lands = visits.length > Number(had);
  const [openedHere, setOpenedHere] = useState<string>();
  const unopened = unopenedResult(months, lastOpened);
  const revealing = unopened ?? months.find(({ month }) => month === openedHere);
  const revealingMonth = revealing?.month;
  const opened = revealingMonth === openedHere;

  const open = useCallback(() => {
    setOpenedHere(revealingMonth);
    if (revealingMonth) noteOpened(revealingMonth);
  }, [revealingMonth]);

  return (
    <>
      <StampGrid month={currentMonth} visits={visits} lands={lands} />
      {revealing && (
        <Reveal
          key={revealing.month}
          result={revealing}
          delayMs={lands ? LANDS_MS + 200 : 0}
          opened={opened}
          onOpened={open}
        />
      )}
      <PastMonths
        months={months.filter(({ month }) => month < currentMonth && (opened || month !== revealingMonth))}
      />
      {store && (
        <Rows>
          <ReplyRow storeCode={store} />
        </Rows>
      )}
      {months.length === 0 && <DrawDetails />}
    </>
  );
}

function SignedInSheet(): ReactNode {
  const query = useApiQuery(getStamps, undefined, {
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.months.some(({ voucher }) => voucher?.state === 'valid') === true && VOUCHER_POLL_MS,
  });
  const lastOpened = useLastOpenedMonth();
  if (lastOpened === undefined) return <Loading />;
  return (
    <Suspense fallback={<Loading />}>
      <QueryState query={query}>{(sheet) => <StampSheet sheet={sheet} lastOpened={lastOpened} />}</QueryState>
    </Suspense>
  );
}

export function StampSheetScreen(): ReactNode {
  return (
    <Screen back={() => goTo('/survey')} title={useStrings(stampStrings).sheet}>
      <SignInGate reason={useStrings(ticketStrings).signInReason}>
        <SignedInSheet />
      </SignInGate>
    </Screen>
  );
}
