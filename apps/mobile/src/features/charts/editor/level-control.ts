import { useRef } from 'react';
import { type GestureResponderEvent, Platform, type ViewProps, type ViewStyle } from 'react-native';

export interface LevelProps {
  label: string;
  level: number;
  /** The level in words. */
  band: string;
  onChange: (level: number) => void;
  /** A phone's scroll view would otherwise take a drag over. */
  onDragging: (dragging: boolean) => void;
}

const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  Home: -100,
  End: 100,
};

/** A hundred swipes from end to end would be too many. */
const SCREEN_READER_STEP = 5;

const SLOP_POINTS = 5;

type TouchKind = 'tap' | 'drag' | 'scroll';

/** The browser keeps the upward and downward swipes. */
export const LEVEL_SURFACE = { touchAction: 'pan-y', userSelect: 'none', cursor: 'pointer' } as ViewStyle;

export function toLevel(position: number): number {
  return Math.min(100, Math.max(0, Math.round(position)));
}

/** What makes a view a slider for keyboards and screen readers. */
function sliderRole({ label, level, band, onChange }: LevelProps): ViewProps {
  function onKeyDown(event: KeyboardEvent): void {
    const step = KEY_STEPS[event.key];
    if (step === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    onChange(toLevel(level + step));
  }

  const platformProps: object =
    Platform.OS === 'web'
      ? { role: 'slider', tabIndex: 0, onKeyDown }
      : ({
          accessible: true,
          // On a phone `role` would take precedence, and 'slider' has no trait that VoiceOver can adjust.
          accessibilityRole: 'adjustable',
          accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
          onAccessibilityAction: ({ nativeEvent }) =>
            onChange(toLevel(level + (nativeEvent.actionName === 'increment' ? 1 : -1) * SCREEN_READER_STEP)),
        } satisfies ViewProps);

  return {
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': level,
    'aria-valuetext': `${band}, ${level}`,
    ...platformProps,
  };
}

/** The level under a point of the control. `previous` is the one that this drag last gave. */
export type LevelAt = (x: number, y: number, previous?: number) => number | undefined;

/** A tap, or a drag that starts sideways or on the handle, sets the level. Any other finger is scrolling. */
export function useLevelControl(
  props: LevelProps,
  levelAt: LevelAt,
  isHandle?: (x: number, y: number) => boolean,
): ViewProps {
  const { onChange, onDragging } = props;
  const touch = useRef({ left: 0, top: 0, x: 0, y: 0, kind: 'tap' as TouchKind });
  const previous = useRef<number>(undefined);

  function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const level = levelAt(pageX - touch.current.left, pageY - touch.current.top, previous.current);
    if (level === undefined) return;
    previous.current = level;
    onChange(level);
  }

  function kindBy({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): TouchKind {
    const across = Math.abs(pageX - touch.current.x);
    const down = Math.abs(pageY - touch.current.y);
    if (touch.current.kind === 'tap' && Math.max(across, down) > SLOP_POINTS) {
      touch.current.kind = across > down ? 'drag' : 'scroll';
      onDragging(across > down);
    }
    return touch.current.kind;
  }

  return {
    ...sliderRole(props),
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }) {
      const { pageX: x, pageY: y, locationX, locationY } = nativeEvent;
      const byMouse = 'type' in nativeEvent && nativeEvent.type === 'mousedown';
      const grabs = byMouse || Boolean(isHandle?.(locationX, locationY));
      touch.current = { left: x - locationX, top: y - locationY, x, y, kind: grabs ? 'drag' : 'tap' };
      previous.current = undefined;
      onDragging(grabs);
      // This keeps Android's scroll view from taking the touch.
      return grabs;
    },
    onResponderMove(event) {
      if (kindBy(event) === 'drag') follow(event);
    },
    // A busy browser may report no move before the release.
    onResponderRelease(event) {
      if (kindBy(event) !== 'scroll') follow(event);
      onDragging(false);
    },
    onResponderTerminationRequest: () => touch.current.kind !== 'drag',
    onResponderTerminate: () => onDragging(false),
  };
}
