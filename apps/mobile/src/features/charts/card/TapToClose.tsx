import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, View, type ViewProps, type ViewStyle } from 'react-native';
import { swallowSecondTap } from '../../../device/double-tap';

/** The finger that opened the card, or the hand that takes the phone, must not close it. */
const GRACE_MS = 500;
const DRAG_POINTS = 10;

/** Chrome takes a sideways drag that nothing claims as its Back gesture. */
const SURFACE = { flexGrow: 1, touchAction: 'pan-y pinch-zoom' } as ViewStyle;

/** Closes on a tap, but not on a drag. Keyboards and screen readers have the Close button. */
export function TapToClose({ onClose, style, children }: ViewProps & { onClose?: () => void }): ReactNode {
  const [openedAtMs] = useState(() => performance.now());
  const touch = useRef({ x: 0, y: 0, isTap: false });

  function start({ nativeEvent }: GestureResponderEvent): boolean {
    touch.current = {
      x: nativeEvent.pageX,
      y: nativeEvent.pageY,
      isTap: performance.now() - openedAtMs >= GRACE_MS,
    };
    return false;
  }

  function move({ nativeEvent }: GestureResponderEvent): boolean {
    const { x, y } = touch.current;
    if (Math.hypot(nativeEvent.pageX - x, nativeEvent.pageY - y) > DRAG_POINTS) touch.current.isTap = false;
    return false;
  }

  return (
    <View
      testID="card-surface"
      onStartShouldSetResponderCapture={start}
      onMoveShouldSetResponderCapture={move}
      style={SURFACE}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={(event) => {
          if (!touch.current.isTap || !onClose) return;
          swallowSecondTap(event);
          onClose();
        }}
        style={style}
      >
        {children}
      </Pressable>
    </View>
  );
}
