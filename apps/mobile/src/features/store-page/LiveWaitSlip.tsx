import { getOutlook } from '@salon/contract/forecast';
import type { Store } from '@salon/contract/stores';
import { waitDisplay } from '@salon/domain/forecast/live-wait';
import { openStateAt } from '@salon/domain/stores/opening-hours';
import { DAY_MS } from '@salon/domain/time/duration';
import { formatMinuteOfDay, readClock } from '@salon/domain/time/zone-clock';
import { useIsFocused } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../data/queries';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { storeDetailStrings } from '../../strings/store-detail';
import { storeStrings } from '../../strings/stores';
import { Badge } from '../../ui/Chip';
import { Column, Inline } from '../../ui/layout';
import { Perforation, Slip } from '../../ui/Slip';
import { LastValueCallout, Pending } from '../../ui/states';
import { Text } from '../../ui/Text';
import { waitText } from '../stores/store-words';
import { POLL_MS, useWaits } from '../stores/use-waits';

interface Props {
  store: Store;
  nowMs: number;
}

function timeAt(store: Store, atMs: number): string {
  return formatMinuteOfDay(readClock(store.clock, atMs).minuteOfDay);
}

function Doors({ store, nowMs }: Props): ReactNode {
  const t = useStrings(storeDetailStrings);
  const formats = useFormats();
  const doors = openStateAt(store, nowMs);
  if (doors.state === 'unlisted') return null;
  if (doors.state === 'open') {
    const { closesAtMs } = doors;
    const soon = closesAtMs !== null && closesAtMs - nowMs < DAY_MS;
    return <Badge color="good" label={soon ? t.openUntil(timeAt(store, closesAtMs)) : t.open} />;
  }
  if (doors.opensAtMs === null) return null;
  const day = formats.day(readClock(store.clock, doors.opensAtMs).date);
  return <Badge label={t.opens(day, timeAt(store, doors.opensAtMs))} />;
}

function Outlook({ store }: { store: Store }): ReactNode {
  const t = useStrings(storeDetailStrings);
  const words = useStrings(storeStrings);
  // An old outlook is about a time that has passed, so none is kept.
  const { data, failureCount } = useApiQuery(
    getOutlook,
    { params: { code: store.code } },
    { refetchInterval: POLL_MS, subscribed: useIsFocused(), keep: false, gcTime: POLL_MS },
  );
  if (failureCount > 0 || !data?.outlook.some(({ waiting }) => waiting !== null)) return null;
  return (
    <>
      <Perforation />
      <Inline align="flex-start">
        {data.outlook.map(({ minutes, waiting, closed }) => (
          <Column key={minutes} gap="none" grow accessible>
            <Text variant="label" color="inkSoft">
              {t.inMinutes(minutes)}
            </Text>
            <Text variant="figure">
              {waiting === null ? (closed ? words.closed : words.noCount) : t.about(waiting)}
            </Text>
          </Column>
        ))}
      </Inline>
    </>
  );
}

/** The count now, how old it is, and what it is likely to be in 30 and 60 minutes. */
export function LiveWaitSlip({ store, nowMs }: Props): ReactNode {
  const t = useStrings(storeDetailStrings);
  const words = useStrings(storeStrings);
  const formats = useFormats();
  const { query, byStore } = useWaits();
  const wait = waitDisplay(store, byStore.get(store.code), nowMs);
  return (
    <>
      <LastValueCallout query={query} />
      <Slip>
        <Inline justify="space-between" wrap>
          <Text variant="label" color="inkSoft" level={2}>
            {t.liveWait}
          </Text>
          <Doors store={store} nowMs={nowMs} />
        </Inline>
        {wait.state === 'count' ? (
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
        <Outlook store={store} />
      </Slip>
    </>
  );
}
