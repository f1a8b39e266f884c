import { say } from '@salon/domain/charts/card-phrases';
import { type Chart, listPhotos } from '@salon/domain/charts/chart';
import { bandOf } from '@salon/domain/charts/cut-request';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../../strings/format';
import { useLanguage } from '../../../strings/language';
import { Icon } from '../../../ui/Icon';
import { useIsCramped } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { RADIUS, SPACE, useColors } from '../../../ui/theme';
import { Head } from '../head/Head';
import { StoredPhoto } from '../photos/StoredPhoto';

interface Props {
  chart: Chart;
  large?: boolean;
  /** Shown under the date. */
  children?: ReactNode;
}

/** A chart's thumbnail, title and date, leading to its editor. With no title, the date names it. */
export function ChartRow({ chart, large, children }: Props): ReactNode {
  const language = useLanguage();
  const colors = useColors();
  const date = useFormats().date(chart.createdAtMs);
  const [photo] = [...listPhotos(chart.result?.photos ?? {}), ...listPhotos(chart.photos)];
  const cramped = useIsCramped();
  const size = large && !cramped ? styles.large : styles.small;
  return (
    <Touchable
      role="button"
      onPress={() => router.navigate(`/chart/${chart.id}`)}
      style={[styles.row, !large && styles.padded]}
    >
      {photo ? (
        <StoredPhoto file={photo.file} thumbnail style={size} />
      ) : (
        <Head
          request={chart}
          view="front"
          decorative
          style={[size, { backgroundColor: colors.ground, borderRadius: RADIUS }]}
        />
      )}
      <View style={styles.words}>
        <Text variant={large ? 'heading' : 'strong'} numberOfLines={2}>
          {chart.title || date}
        </Text>
        <Text variant="small" color="inkSoft">
          {chart.title ? date : say(`dial${bandOf(chart.dial)}`, language)}
        </Text>
        {children}
      </View>
      <Icon icon={ChevronRight} color="inkSoft" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  padded: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  words: { flex: 1, gap: 2 },
  small: { width: 52, height: 60 },
  large: { width: 88, height: 108 },
});
