import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADIUS, TOUCH, useColors } from '../../../ui/theme';
import { BandBar } from '../BandBar';
import { type LevelProps, sliderRole, toLevel } from './level-control';

const THUMB_WIDTH = 20;
const SLOP_POINTS = 5;

/** A tap or a sideways drag sets it. A finger that moves up or down is scrolling, and changes nothing. */
export function Slider(props: LevelProps & { muted: boolean }): ReactNode {
  const { level, muted, onChange, onDragging } = props;
  const colors = useColors();
  const width = useRef(0);
  const touch = useRef({ left: 0, x: 0, y: 0, kind: 'tap' as 'tap' | 'drag' | 'scroll' });

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const travelled = nativeEvent.pageX - touch.current.left - THUMB_WIDTH / 2;
    onChange(toLevel((travelled / (width.current - THUMB_WIDTH)) * 100));
  }

  function grab({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): void {
    touch.current = { left: pageX - locationX, x: pageX, y: pageY, kind: 'tap' };
  }

  function move(event: GestureResponderEvent): void {
    const across = Math.abs(event.nativeEvent.pageX - touch.current.x);
    const down = Math.abs(event.nativeEvent.pageY - touch.current.y);
    if (touch.current.kind === 'tap' && Math.max(across, down) > SLOP_POINTS) {
      touch.current.kind = across > down ? 'drag' : 'scroll';
      onDragging(across > down);
    }
    if (touch.current.kind === 'drag') follow(event);
  }

  function release(event: GestureResponderEvent): void {
    if (touch.current.kind !== 'scroll') follow(event);
    onDragging(false);
  }

  const ink = muted ? colors.edge : colors.ink;
  return (
    <View
      {...sliderRole(props)}
      onLayout={({ nativeEvent }) => {
        width.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={grab}
      onResponderMove={move}
      onResponderRelease={release}
      onResponderTerminationRequest={() => touch.current.kind !== 'drag'}
      onResponderTerminate={() => onDragging(false)}
      style={[styles.slider, ON_WEB]}
    >
      <View style={styles.track}>
        <BandBar level={level} height={8} color={muted ? 'edge' : 'ink'} />
        <View style={[styles.thumb, { left: `${level}%`, borderColor: ink, backgroundColor: colors.paper }]}>
          <View style={[styles.grip, { backgroundColor: muted ? ink : colors.accent }]} />
        </View>
      </View>
    </View>
  );
}

const ON_WEB = { touchAction: 'pan-y', userSelect: 'none', cursor: 'pointer' } as ViewStyle;

const styles = StyleSheet.create({
  slider: { height: TOUCH, justifyContent: 'center', paddingHorizontal: THUMB_WIDTH / 2 },
  track: { pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    top: -11,
    width: THUMB_WIDTH,
    height: 30,
    marginLeft: -THUMB_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS,
  },
  grip: { width: 4, height: 14, borderRadius: 2 },
});
