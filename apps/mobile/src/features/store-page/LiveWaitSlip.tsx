import { getOutlook } from '@salon/contract/forecast';
import type { Store } from '@salon/contract/stores';
import { waitDisplay } from '@salon/domain/forecast/live-wait';
import { useIsFocused } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../data/queries';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { storeDetailStrings } from '../../strings/store-detail';
import { storeStrings } from '../../strings/stores';
import { Badge } from '../../ui/Chip';
import { Column, Inline } from '../../ui/layout';
import { Perforation, Slip } from '../../ui/Slip';
import { LastValueCallout, Pending } from '../../ui/states';
import { Text } from '../../ui/Text';
import { CheckInBanner } from '../line/CheckInBanner';
import { JoinButtons } from '../line/JoinButtons';
import { JoiningWait } from '../line/JoiningWait';
import { lineFailureText } from '../line/refusals';
import { useCheckIn } from '../line/use-check-in';
import { useLine } from '../line/use-line';
import { timeAt, waitText } from '../stores/store-words';
import { POLL_MS, useWaits } from '../stores/use-waits';

interface Props {
  store: Store;
  nowMs: number;
}

function Outlook({ store }: { store: Store }): ReactNode {
  const t = useStrings(storeDetailStrings);
  // An old outlook is about a time that has passed, so none is kept.
  const { data, failureCount } = useApiQuery(
    getOutlook,
    { params: { code: store.code } },
    { refetchInterval: POLL_MS, subscribed: useIsFocused(), keep: false, gcTime: POLL_MS },
  );
  const ahead =
    data?.outlook.flatMap(({ minutes, waiting }) => (waiting ? [{ minutes, waiting }] : [])) ?? [];
  if (failureCount > 0 || ahead.length === 0) return null;
  return (
    <>
      <Perforation />
      <Inline align="flex-start">
        {ahead.map(({ minutes, waiting }) => (
          <Column key={minutes} gap="none" grow accessible>
            <Text variant="label" color="inkSoft">
              {t.inMinutes(minutes)}
            </Text>
            <Text variant="strong">{t.about(waiting)}</Text>
          </Column>
        ))}
      </Inline>
    </>
  );
}

/** The wait now, what it is likely to be in 30 and 60 minutes, and the ways into the line. */
export function LiveWaitSlip({ store, nowMs }: Props): ReactNode {
  const t = useStrings(storeDetailStrings);
  const words = useStrings(storeStrings);
  const formats = useFormats();
  const { query, byStore } = useWaits();
  const queue = useStrings(queueStrings);
  const live = byStore.get(store.code);
  const wait = waitDisplay(store, live, nowMs);
  const { line, failure } = useLine(useIsFocused() ? store.code : undefined);
  const checkedIn = useCheckIn().live;
  const hasCounter = line ? line.closed !== 'no_counter' : live?.checkIn !== undefined;
  const joining = line?.wait && !failure && wait.state !== 'closed' && line;
  const obstacle = failure ? hasCounter && lineFailureText(failure) : line?.closed && queue[line.closed];
  return (
    <>
      <CheckInBanner />
      <LastValueCallout query={query} />
      <Slip>
        {!joining && (
          <Text variant="label" color="inkSoft" level={2}>
            {t.liveWait}
          </Text>
        )}
        {joining ? (
          <JoiningWait line={joining} />
        ) : wait.state === 'count' ? (
          <Column gap="xs">
            <Text variant="display" color={wait.fresh ? 'ink' : 'inkSoft'}>
              {wait.waiting}
              <Text variant="strong"> {words.waitingUnit}</Text>
            </Text>
            <Text variant="small" color="inkSoft">
              {t.updated(timeAt(store, wait.updatedAtMs), formats.ago(wait.updatedAtMs, nowMs))}
            </Text>
            {!wait.fresh && <Badge color="warn" icon={Clock} label={t.staleCount} />}
          </Column>
        ) : wait.state === 'no_count' && query.data === undefined ? (
          <Pending query={query} />
        ) : (
          <Column gap="xs">
            <Text variant="title">{waitText(wait, words)}</Text>
            <Text variant="small" color="inkSoft">
              {t.noCountAdvice}
            </Text>
          </Column>
        )}
        {obstacle && <Text variant="small">{obstacle}</Text>}
        {hasCounter && !checkedIn && !failure && (
          <JoinButtons storeCode={store.code} open={line ? !line.closed : live?.checkIn === true} />
        )}
        <Outlook store={store} />
      </Slip>
    </>
  );
}
