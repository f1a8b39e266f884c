import Clock from 'lucide-react-native/icons/clock';
import TrainFront from 'lucide-react-native/icons/train-front';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Face } from '../../ui/Face';
import type { FaceLevel } from '../../ui/face-shapes';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, TOUCH, useColors } from '../../ui/theme';

function Named({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.pin}>
      {children}
      <Text
        variant="caption"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.name, { backgroundColor: colors.paper }]}
      >
        {name}
      </Text>
    </View>
  );
}

interface WaitPinProps {
  name: string;
  /** The count, or the words that stand in for one. */
  shown: number | string;
  stale?: boolean;
  selected?: boolean;
}

export const WaitPin = memo(function WaitPin({ name, shown, stale, selected }: WaitPinProps): ReactNode {
  const colors = useColors();
  const counted = typeof shown === 'number';
  const color = !counted ? 'inkSoft' : stale ? 'warn' : selected ? 'accent' : 'ink';
  const frame = {
    borderColor: colors[selected ? 'accent' : counted ? color : 'edge'],
    backgroundColor: colors[selected ? 'accentWash' : counted ? 'paper' : 'ground'],
    borderStyle: stale ? 'dashed' : 'solid',
  } as const;
  return (
    <Named name={name}>
      <View style={[styles.tag, frame]}>
        {stale && <Icon icon={Clock} size={14} color="warn" />}
        <Text variant={counted ? 'figure' : 'caption'} color={color} bold allowFontScaling={false}>
          {shown}
        </Text>
      </View>
    </Named>
  );
});

export const FacePin = memo(function FacePin({
  name,
  level,
}: {
  name: string;
  level: FaceLevel | null;
}): ReactNode {
  return (
    <Named name={name}>
      <Face level={level} size={38} />
    </Named>
  );
});

/** A pile of slips, with its unit, so that a number of stores is never read as a number waiting. */
export const ClusterPin = memo(function ClusterPin({
  count,
  unit,
}: {
  count: number;
  unit: string;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.pin}>
      <View style={[styles.under, { backgroundColor: colors.edge }]} />
      <View style={[styles.pile, { backgroundColor: colors.ink }]}>
        <Text variant="code" color="paper" bold allowFontScaling={false} style={styles.count}>
          {count}
        </Text>
        <Text variant="caption" color="paper" allowFontScaling={false} style={styles.unit}>
          {unit}
        </Text>
      </View>
    </View>
  );
});

export function OriginPin({ isStation }: { isStation: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.origin, { backgroundColor: colors.accent, borderColor: colors.accentWash }]}>
      {isStation && <Icon icon={TrainFront} size={14} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center', gap: 1 },
  tag: {
    minWidth: 36,
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 6,
    borderWidth: 2,
    borderRadius: RADIUS,
  },
  under: { height: 3, alignSelf: 'stretch', marginHorizontal: SPACE.xs, borderRadius: 2 },
  pile: { minWidth: TOUCH, alignItems: 'center', padding: SPACE.xs, borderRadius: RADIUS },
  count: { lineHeight: 19 },
  unit: { lineHeight: 15 },
  name: { maxWidth: 92, paddingHorizontal: 3, borderRadius: 2, fontWeight: '600' },
  origin: {
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
