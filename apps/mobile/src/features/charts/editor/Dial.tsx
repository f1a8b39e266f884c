import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../../ui/Text';
import { DIAL_SWEEP_DEGREES, DialFace } from '../DialFace';
import { type LevelProps, sliderRole, toLevel } from './level-control';

const SIZE = 188;
/** So near the centre, a finger has no clear angle. */
const DEAD_RADIUS = 20;

/** A rotary dial, whose pointer follows the finger around it. */
export function Dial(props: LevelProps): ReactNode {
  const { level, onChange, onDragging } = props;
  const drag = useRef<{ centreX: number; centreY: number; level?: number }>({ centreX: 0, centreY: 0 });

  function turn({ nativeEvent }: GestureResponderEvent): void {
    const x = nativeEvent.pageX - drag.current.centreX;
    const y = nativeEvent.pageY - drag.current.centreY;
    if (Math.hypot(x, y) < DEAD_RADIUS) return;
    const degrees = (Math.atan2(x, -y) * 180) / Math.PI;
    const next = toLevel((degrees / DIAL_SWEEP_DEGREES + 0.5) * 100);
    const previous = drag.current.level;
    // Like a real knob, it stops at each end instead of jumping to the other.
    const jumps = previous !== undefined && y > 0 && Math.abs(next - previous) > 60;
    drag.current.level = jumps ? Math.round(previous / 100) * 100 : next;
    onChange(drag.current.level);
  }

  function grab(event: GestureResponderEvent): boolean {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    drag.current = { centreX: pageX - locationX + SIZE / 2, centreY: pageY - locationY + SIZE / 2 };
    onDragging(true);
    turn(event);
    return true;
  }

  return (
    <View
      {...sliderRole(props)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={grab}
      onResponderMove={turn}
      onResponderTerminationRequest={() => false}
      onResponderRelease={() => onDragging(false)}
      onResponderTerminate={() => onDragging(false)}
      style={[styles.dial, ON_WEB]}
    >
      <View style={styles.layer}>
        <DialFace level={level} size={SIZE} />
      </View>
      <View style={styles.layer}>
        <Text variant="number" color="paper" allowFontScaling={false}>
          {level}
        </Text>
      </View>
    </View>
  );
}

const ON_WEB = { touchAction: 'none', userSelect: 'none', cursor: 'pointer' } as ViewStyle;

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
