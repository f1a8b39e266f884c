import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { DIAL_SWEEP_DEGREES, DialFace } from '../DialFace';
import { LEVEL_SURFACE, type LevelAt, type LevelProps, toLevel, useLevelControl } from './level-control';

const SIZE = 128;
/** So near the centre, a finger has no clear angle. */
const DEAD_RADIUS = 14;

const levelAt: LevelAt = (left, top, previous) => {
  const [x, y] = [left - SIZE / 2, top - SIZE / 2];
  if (Math.hypot(x, y) < DEAD_RADIUS) return undefined;
  const degrees = (Math.atan2(x, -y) * 180) / Math.PI;
  const level = toLevel((degrees / DIAL_SWEEP_DEGREES + 0.5) * 100);
  // Like a real knob, it stops at each end instead of jumping to the other.
  const jumps = previous !== undefined && y > 0 && Math.abs(level - previous) > 60;
  return jumps ? Math.round(previous / 100) * 100 : level;
};

/** A rotary dial, whose pointer follows the finger around it. */
export function Dial(props: LevelProps): ReactNode {
  const { level } = props;
  return (
    <View {...useLevelControl(props, levelAt)} style={[styles.dial, LEVEL_SURFACE]}>
      <View style={styles.layer}>
        <DialFace level={level} size={SIZE} />
      </View>
      <View style={styles.layer}>
        <Text variant="figure" color="paper" allowFontScaling={false}>
          {level}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, borderRadius: SIZE / 2 },
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
