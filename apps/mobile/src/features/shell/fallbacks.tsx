import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { commonStrings } from '../../strings/common';
import { useChainName, useStrings } from '../../strings/language';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { goTo } from '../../ui/link-props';
import { Screen } from '../../ui/Screen';
import { useColors } from '../../ui/theme';

export function NotFoundScreen(): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Screen title={useChainName()} back>
      <EmptyState icon={CircleAlert} title={t.notFound}>
        <Button kind="primary" label={t.toStart} onPress={() => goTo('/')} />
      </EmptyState>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useStrings(commonStrings);
  // On the web the usual cause is a screen's script that did not arrive, and only a reload asks for it again.
  const again = Platform.OS === 'web' ? () => location.reload() : retry;
  return (
    <Column grow justify="center" style={{ backgroundColor: useColors().ground }}>
      <EmptyState icon={CircleAlert} title={t.crashed} message={t.crashedAdvice}>
        <Button kind="primary" label={t.retry} onPress={again} />
      </EmptyState>
    </Column>
  );
}
