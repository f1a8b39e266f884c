import type { GestureResponderEvent, ViewProps } from 'react-native';
import { SECOND_TAP } from './second-tap';

/** Covers the spot for a moment, since select boxes, fields and links take their taps from the browser. */
export function swallowSecondTap(event?: GestureResponderEvent): void {
  const { clientX, clientY, detail } = (event?.nativeEvent ?? {}) as Partial<MouseEvent>;
  // A key press has no spot.
  if (!detail) return;
  const { withinMs, withinPoints } = SECOND_TAP;
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 2147483647; left: ${clientX}px; top: ${clientY}px;
    padding: ${withinPoints}px; margin: -${withinPoints}px; border-radius: 50%; touch-action: none`;
  // The focus stays where the first tap put it.
  cover.onmousedown = (down) => down.preventDefault();
  document.body.append(cover);
  // Unlike a timer, this counts from when the first tap's result is drawn.
  cover.animate(null, withinMs).onfinish = () => cover.remove();
}

export const catchesSecondTaps: ViewProps = {};
