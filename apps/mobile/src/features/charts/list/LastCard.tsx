import type { Chart } from '@salon/domain/charts/chart';
import { cutAtMs } from '@salon/domain/charts/chart-repeat';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { chartStrings } from '../../../strings/charts';
import { useStrings } from '../../../strings/language';
import { Button } from '../../../ui/Button';
import { Link } from '../../../ui/Link';
import { Inline, Section } from '../../../ui/layout';
import { Stub } from '../../../ui/Slip';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/theme';
import { ShowCardButton } from '../card/ShowCardButton';
import { useTimeSince } from '../use-time-since';
import { ChartRow } from './ChartRow';

/** The newest chart, one tap from its card. */
export function LastCard({ chart }: { chart: Chart }): ReactNode {
  const t = useStrings(chartStrings);
  const since = useTimeSince(cutAtMs(chart));
  return (
    <Section title={t.latest}>
      <Stub
        tear={
          <>
            <Inline wrap>
              <ShowCardButton chart={chart} label={t.showCard} kind="primary" compact style={styles.action} />
              <Button
                label={t.useAgain}
                icon={Repeat}
                compact
                onPress={() => router.navigate(`/chart/new?from=${chart.id}`)}
                style={styles.action}
              />
            </Inline>
            <Inline justify="center" style={styles.afterCut}>
              <Link label={t.afterCut} icon={Smile} href={`/chart/${chart.id}?step=after-cut`} />
            </Inline>
          </>
        }
      >
        <ChartRow chart={chart} large>
          <Text variant="label" color="inkSoft">
            {since}
          </Text>
        </ChartRow>
      </Stub>
    </Section>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  afterCut: { marginTop: -SPACE.s, marginBottom: -SPACE.m },
});
