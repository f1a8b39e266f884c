import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { chartStrings } from '../../strings/charts';
import { commonStrings } from '../../strings/common';
import { useStrings } from '../../strings/language';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { goTo } from '../../ui/link-props';
import { Screen } from '../../ui/Screen';

/** For an address whose chart was deleted, or lives on another device. */
export function ChartGone(): ReactNode {
  const t = useStrings(chartStrings);
  const common = useStrings(commonStrings);
  return (
    <Screen title={t.title} back>
      <EmptyState icon={Scissors} title={t.gone}>
        <Button kind="primary" label={common.toStart} onPress={() => goTo('/')} />
      </EmptyState>
    </Screen>
  );
}
