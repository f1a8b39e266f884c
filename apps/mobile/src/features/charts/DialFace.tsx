import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';

/** The dial turns this far, evenly on both sides of straight up. */
export const DIAL_SWEEP_DEGREES = 270;

const TICK_LEVELS = Array.from({ length: 21 }, (_, index) => index * 5);

/** Clockwise from straight up. */
export function pointerRadians(level: number): number {
  return ((level / 100 - 0.5) * DIAL_SWEEP_DEGREES * Math.PI) / 180;
}

function spoke(level: number, from: number, to: number): string {
  const radians = pointerRadians(level);
  const at = (radius: number): string =>
    `${(radius * Math.sin(radians)).toFixed(1)} ${(-radius * Math.cos(radians)).toFixed(1)}`;
  return `M${at(from)}L${at(to)}`;
}

function ticks(levels: number[]): string {
  return levels.map((level) => spoke(level, level % 20 === 0 ? 78 : 84, 95)).join('');
}

/** A knob inside a ring of ticks. A `small` one has heavier lines, and a pointer that reaches its centre. */
export function DialFace({
  level,
  size,
  small,
}: {
  level: number;
  size: number;
  small?: boolean;
}): ReactNode {
  const colors = useColors();
  const tickWidth = small ? 9 : 4;
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200" strokeLinecap="round">
      <Path
        d={ticks(TICK_LEVELS.filter((tick) => tick > level))}
        stroke={colors.rule}
        strokeWidth={tickWidth}
      />
      <Path
        d={ticks(TICK_LEVELS.filter((tick) => tick <= level))}
        stroke={colors.accent}
        strokeWidth={tickWidth}
      />
      <Circle r={small ? 62 : 68} fill={colors.ink} />
      <Path
        d={spoke(level, small ? 0 : 46, small ? 46 : 60)}
        stroke={colors.paper}
        strokeWidth={small ? 13 : 7}
      />
    </Svg>
  );
}
