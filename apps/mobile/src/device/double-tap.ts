import type { GestureResponderEvent, ViewProps } from 'react-native';
import { SECOND_TAP } from './second-tap';

let last = { x: 0, y: 0, atMs: Number.NEGATIVE_INFINITY };

/** After this tap, a second on the same spot does nothing, whatever has come to lie there. */
export function swallowSecondTap(event?: GestureResponderEvent): void {
  if (!event) return;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  last = { x: pageX, y: pageY, atMs: timestamp };
}

/** For the app's outermost view, which every touch passes first, in a dialog too. */
export const catchesSecondTaps: ViewProps = {
  onStartShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY, timestamp } }) =>
    timestamp - last.atMs < SECOND_TAP.withinMs &&
    Math.hypot(pageX - last.x, pageY - last.y) < SECOND_TAP.withinPoints,
};
