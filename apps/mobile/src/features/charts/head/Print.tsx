import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { useColors } from '../../../ui/theme';
import type { Paint, Shape } from './drawing';

/** Shapes as a line print, inside an Svg. */
export function Print({ shapes, lineWidth }: { shapes: Shape[]; lineWidth: number }): ReactNode {
  const { ink, paper, rule, ground, accentWash } = useColors();
  const paints: Record<Paint, string> = { ink, paper, stubble: rule, cape: ground, blush: accentWash };
  return (
    <G strokeWidth={lineWidth} strokeLinecap="round" strokeLinejoin="round">
      {shapes.map(({ d, fill, stroke }, layer) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a shape is known by its layer, and its path changes
        <Path key={layer} d={d} fill={fill ? paints[fill] : 'none'} stroke={stroke && paints[stroke]} />
      ))}
    </G>
  );
}
