import type { ColorName } from '@salon/frontend/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { FACE_SHAPES, type FaceLevel, UNKNOWN_FACE } from './face-shapes';
import { useColors } from './theme';

interface Props {
  /** Null is the grey face of too few answers. */
  level: FaceLevel | null;
  size?: number;
  /** Fills the face: `accent` for the chosen one. */
  fill?: ColorName;
  /** Leave it out where the words beside the face say the same. */
  label?: string;
}

export function Face({ level, size = 48, fill, label }: Props): ReactNode {
  const colors = useColors();
  const { lines, solids } = level ? FACE_SHAPES[level] : UNKNOWN_FACE;
  const outline = level ? colors[fill ?? 'ink'] : colors.edge;
  const ink = level ? colors[fill ? 'paper' : 'ink'] : colors.inkSoft;
  return (
    <View {...(label ? { role: 'img', accessible: true, 'aria-label': label } : { 'aria-hidden': true })}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round">
          <Circle
            cx={24}
            cy={24}
            r={22}
            stroke={outline}
            fill={level ? colors[fill ?? 'paper'] : colors.rule}
          />
          <Path d={lines} stroke={ink} fill="none" />
          <Path d={solids} stroke={ink} fill={ink} />
        </G>
      </Svg>
    </View>
  );
}
