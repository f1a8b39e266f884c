import { Unreachable } from '@salon/contract/errors';
import { MINUTE_MS } from '@salon/domain/time/duration';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { toServerTime, useNow } from '../data/clock';
import { commonStrings } from '../strings/common';
import { errorText } from '../strings/errors';
import { useFormats } from '../strings/format';
import { useStrings } from '../strings/language';
import { Button } from './Button';
import { Callout } from './Callout';
import { EmptyState } from './EmptyState';
import { SPACE, useColors } from './theme';

export function Loading(): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <ActivityIndicator aria-label={t.loading} size="large" color={useColors().inkSoft} style={styles.state} />
  );
}

/** Offline or refused, with nothing saved to show instead. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const t = useStrings(commonStrings);
  const offline = error instanceof Unreachable;
  return (
    <EmptyState
      icon={offline ? WifiOff : CircleAlert}
      title={offline ? t.offline : t.failed}
      message={errorText(error)}
    >
      <Button label={t.retry} onPress={onRetry} />
    </EmptyState>
  );
}

/** Why the latest try failed. A query has no `error` until its last retry. */
export function failureOf(query: UseQueryResult<unknown>): Error | null {
  return query.failureReason ?? query.error;
}

/** Says how old the shown value is, when a newer one could not be had. */
export function LastValueCallout({ query }: { query: UseQueryResult<unknown> }): ReactNode {
  const t = useStrings(commonStrings);
  const formats = useFormats();
  const nowMs = useNow(MINUTE_MS);
  const failure = failureOf(query);
  if (!failure || query.data === undefined) return null;
  const when = formats.ago(toServerTime(query.dataUpdatedAt), nowMs);
  if (failure instanceof Unreachable)
    return <Callout tone="warn" icon={WifiOff} text={t.lastValueOffline(when)} />;
  return <Callout tone="warn" text={t.lastValueFailed(when)} />;
}

/** What stands in for a query that has no value yet. */
export function Pending({ query }: { query: UseQueryResult<unknown> }): ReactNode {
  const failure = failureOf(query);
  return failure ? <ErrorState error={failure} onRetry={() => void query.refetch()} /> : <Loading />;
}

/** A query's loading, offline and error states, and its last value with its age. */
export function QueryState<T>({
  query,
  children,
}: {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  if (query.data === undefined) return <Pending query={query} />;
  return (
    <>
      <LastValueCallout query={query} />
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.l },
});
