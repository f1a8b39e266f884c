import type { Chart } from '@salon/domain/charts/chart';
import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useTable } from '../../../data/record-table';
import { chartStrings } from '../../../strings/charts';
import { useStrings } from '../../../strings/language';
import { Button, IconButton } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { Column, Inline } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { SlipPiece } from '../../../ui/Slip';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/theme';
import { useFamily } from '../../family/family';
import { charts } from '../chart-store';
import { HEAD_ASPECT } from '../head/drawing';
import { Head } from '../head/Head';
import { showChartsOf, useShownPerson } from '../shown-person';
import { ChartRow } from './ChartRow';
import { LastCard } from './LastCard';
import { DamageCallout, DraftCallouts, ErasureCallout, SafariCallout } from './ListCallouts';

const SAMPLE_CUT = { fringe: 35, sides: 60, top: 25, back: 70, amounts: {}, details: {} };

/** Stands for everyone who was removed from the family. */
const OTHERS = 'others';

const EarlierChart = memo(function EarlierChart(props: {
  chart: Chart;
  first: boolean;
  last: boolean;
}): ReactNode {
  return (
    <SlipPiece first={props.first} last={props.last}>
      <ChartRow chart={props.chart} />
    </SlipPiece>
  );
});

export function ChartListScreen({ above }: { above?: ReactNode }): ReactNode {
  const t = useStrings(chartStrings);
  const { loaded, records } = useTable(charts);
  const family = useFamily();
  const chosenId = useShownPerson();
  const personOf = (id: string | null): string | null =>
    id === null || family.some((member) => member.id === id) ? id : OTHERS;
  const withCharts = new Set(records.map((chart) => personOf(chart.personId)));
  const people = [
    { id: null, name: t.me },
    ...family,
    ...(withCharts.has(OTHERS) ? [{ id: OTHERS, name: t.others }] : []),
  ];
  const chosen = people.find(({ id }) => chosenId !== undefined && id === personOf(chosenId));
  const personId = (chosen ?? people.find(({ id }) => id !== OTHERS && withCharts.has(id)))?.id ?? null;
  const [latest, ...earlier] = records.filter((chart) => personOf(chart.personId) === personId);

  const newChart = (): void => router.navigate(personId ? `/chart/new?person=${personId}` : '/chart/new');

  const header = (
    <Column gap="l">
      {above}
      {people.length > 1 && (
        <Inline wrap>
          {people.map(({ id, name }) => (
            <Chip key={id ?? 'me'} label={name} selected={id === personId} onPress={() => showChartsOf(id)} />
          ))}
        </Inline>
      )}
      <DamageCallout />
      <DraftCallouts />
      {latest ? (
        <>
          <LastCard chart={latest} />
          <ErasureCallout />
        </>
      ) : (
        <EmptyState
          title={t.empty}
          message={t.emptyAdvice}
          picture={
            <Inline gap="l">
              <Head request={SAMPLE_CUT} view="front" decorative style={styles.head} />
              <Head request={SAMPLE_CUT} view="side" decorative style={styles.head} />
            </Inline>
          }
        >
          <Button label={t.new} icon={Plus} kind="primary" onPress={newChart} style={styles.firstChart} />
        </EmptyState>
      )}
      {records.length === 0 && <SafariCallout />}
      {earlier.length > 0 && (
        <Text variant="label" color="inkSoft" level={2} style={styles.earlier}>
          {t.earlier}
        </Text>
      )}
    </Column>
  );

  return (
    <Screen
      title={t.title}
      scroll={false}
      actions={
        <>
          <IconButton label={t.family} icon={Users} onPress={() => router.navigate('/family')} />
          <IconButton label={t.transfer} icon={ArrowDownUp} onPress={() => router.navigate('/transfer')} />
          {latest && <Button label={t.new} icon={Plus} compact onPress={newChart} />}
        </>
      }
    >
      {loaded && (
        <FlatList
          testID="chart-list"
          data={earlier}
          ListHeaderComponent={header}
          renderItem={({ item, index }) => (
            <EarlierChart chart={item} first={index === 0} last={index === earlier.length - 1} />
          )}
          initialNumToRender={5}
          maxToRenderPerBatch={6}
          windowSize={5}
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.l, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  head: { height: 160, aspectRatio: HEAD_ASPECT },
  firstChart: { minWidth: 200, marginTop: SPACE.s },
  earlier: { marginBottom: SPACE.s },
});
