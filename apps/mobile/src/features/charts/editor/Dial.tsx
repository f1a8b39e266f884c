import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../../ui/Text';
import { TOUCH } from '../../../ui/theme';
import { DIAL_SWEEP_DEGREES, DialFace, pointerRadians } from '../DialFace';
import { LEVEL_SURFACE, type LevelAt, type LevelProps, toLevel, useLevelControl } from './level-control';

const SIZE = 128;
/** So near the centre, a finger has no clear angle. */
const DEAD_RADIUS = 14;

/** How far from the centre the pointer is held. */
const HANDLE_RADIUS = 42;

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
  const radians = pointerRadians(level);
  const [handleX, handleY] = [
    SIZE / 2 + HANDLE_RADIUS * Math.sin(radians),
    SIZE / 2 - HANDLE_RADIUS * Math.cos(radians),
  ];
  const control = useLevelControl(
    props,
    levelAt,
    (x, y) => Math.hypot(x - handleX, y - handleY) <= TOUCH / 2,
  );
  return (
    <View {...control} style={[styles.dial, LEVEL_SURFACE]}>
      <View style={styles.layer}>
        <DialFace level={level} size={SIZE} />
      </View>
      <View style={styles.layer}>
        <Text variant="figure" color="paper" allowFontScaling={false}>
          {level}
        </Text>
      </View>
      {Platform.OS === 'web' && <View style={[HANDLE, { left: handleX, top: handleY }]} />}
    </View>
  );
}

/** Tells the browser, before a finger lands, not to scroll from the pointer. */
const HANDLE = {
  position: 'absolute',
  padding: TOUCH / 2,
  margin: -TOUCH / 2,
  borderRadius: TOUCH,
  touchAction: 'none',
} as ViewStyle;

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
