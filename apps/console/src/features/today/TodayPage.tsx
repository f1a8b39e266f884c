import { GO_LIVE_STEPS, getToday, type Today } from '@salon/contract/today';
import { SECOND_MS } from '@salon/domain/time/duration';
import type { ReactNode } from 'react';
import { useRead } from '../../data/queries.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { NoStores } from '../../ui/NoStores.tsx';
import { Page, Slip } from '../../ui/Page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { Concerns } from './Concerns.tsx';
import { GoLiveSteps } from './GoLiveSteps.tsx';
import { HealthCallouts } from './HealthCallouts.tsx';
import { StoresNow } from './StoresNow.tsx';

const REFRESH_MS = 30 * SECOND_MS;

function Overview({ stores, installation }: Today): ReactNode {
  const done = installation?.stepsDone;
  const steps = done && done.length < GO_LIVE_STEPS.length && <GoLiveSteps done={done} />;
  const isLive = !done || stores.some(({ wait }) => wait) || done.includes('customer');
  return (
    <>
      {installation && <HealthCallouts health={installation} />}
      {!isLive && steps}
      {isLive && <Concerns stores={stores} />}
      {stores.length > 0 && <StoresNow stores={stores} />}
      {stores.length === 0 && isLive && (
        <Slip>
          <NoStores />
        </Slip>
      )}
      {isLive && steps}
    </>
  );
}

export default function TodayPage(): ReactNode {
  const query = useRead(getToday, {}, { refetchInterval: REFRESH_MS });
  return (
    <Page title={useStrings(menuStrings).today}>
      <Loaded query={query}>{(today) => <Overview {...today} />}</Loaded>
    </Page>
  );
}
