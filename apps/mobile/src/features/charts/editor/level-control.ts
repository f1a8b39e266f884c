import { Platform, type ViewProps } from 'react-native';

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

export function toLevel(position: number): number {
  return Math.min(100, Math.max(0, Math.round(position)));
}

/** What makes a view a slider for keyboards and screen readers. */
export function sliderRole({ label, level, band, onChange }: LevelProps): ViewProps {
  function onKeyDown(event: KeyboardEvent): void {
    const step = KEY_STEPS[event.key];
    if (step === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    onChange(toLevel(level + step));
  }

  const platformProps: object =
    Platform.OS === 'web'
      ? { tabIndex: 0, onKeyDown }
      : ({
          accessible: true,
          accessibilityRole: 'adjustable',
          accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
          onAccessibilityAction: ({ nativeEvent }) =>
            onChange(toLevel(level + (nativeEvent.actionName === 'increment' ? 1 : -1) * SCREEN_READER_STEP)),
        } satisfies ViewProps);

  return {
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': level,
    'aria-valuetext': `${band}, ${level}`,
    ...platformProps,
  };
}
