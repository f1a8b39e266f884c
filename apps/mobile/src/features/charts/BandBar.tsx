import type { ColorName } from '@salon/frontend/palette';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../ui/theme';

interface Props {
  level: number;
  height: number;
  color?: ColorName;
}

/** Five cells, one a band, filled up to a slider's position. */
export function BandBar({ level, height, color = 'ink' }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={{ height, backgroundColor: colors.rule }}>
      <View style={{ height, width: `${level}%`, backgroundColor: colors[color] }} />
      <View style={[StyleSheet.absoluteFill, styles.cells]}>
        {[1, 2, 3, 4].map((gap) => (
          <View key={gap} style={{ width: 2, backgroundColor: colors.paper }} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
