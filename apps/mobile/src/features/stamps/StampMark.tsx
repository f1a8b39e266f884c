import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { MONO, useColors } from '../../ui/theme';

const SCISSORS =
  'M32 24a5 5 0 1 0 10 0a5 5 0 1 0-10 0M32 36a5 5 0 1 0 10 0a5 5 0 1 0-10 0M41 26.5L67 39M41 33.5L67 21';
/** Specks where the rubber missed the paper. */
const SPECKS = 'M8 28l4 2M91 66l4 1M58 97l1-4M21 86l2-2M80 13l-2 3M3 58h3';

interface Props {
  size: number;
  tilt: number;
  /** `YYYY-MM-DD`. Without one, only the scissors show. */
  day?: string;
}

/** The store's rubber date stamp. */
export function StampMark({ size, tilt, day }: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={{ transform: [{ rotate: `${tilt}deg` }] }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G stroke={colors.accent} fill="none" strokeLinecap="round">
          <Circle cx={50} cy={50} r={46} strokeWidth={5} fill={colors.accentWash} />
          <Circle cx={50} cy={50} r={39} strokeWidth={1.5} />
          <Path
            d={SCISSORS}
            strokeWidth={3}
            transform={day ? 'translate(1 1)' : 'translate(-24 5) scale(1.5)'}
          />
          {day && <Path d="M12 47h76M17 70h66M42 79h.1M50 79h.1M58 79h.1" strokeWidth={2.5} />}
        </G>
        {day && (
          <Text
            x={50}
            y={65.5}
            fontSize={20}
            fontWeight="700"
            fontFamily={MONO}
            textAnchor="middle"
            fill={colors.accent}
          >
            {day.slice(5).replace('-', '.')}
          </Text>
        )}
        <Path d={SPECKS} stroke={colors.paper} strokeWidth={1.4} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
