import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Motion } from '../../ui/Motion';
import { useColors } from '../../ui/theme';

const DRUM = 104;
const BALL = 20;
export const SPIN_MS = 1_900;
export const ROLL_MS = 600;

const OCTAGON = 'M31.3 2h41.4L102 31.3v41.4L72.7 102H31.3L2 72.7V31.3z';
const PANELS = 'M52 52L31.3 2h41.4zM52 52l50-20.7v41.4zM52 52l20.7 50H31.3zM52 52L2 72.7V31.3z';

interface Props {
  delayMs: number;
  /** Set once the drum has stopped: the ball that drops is inked for a win, and blank for a loss. */
  ball: 'won' | 'lost' | undefined;
}

/** The hand-cranked drum of a shopping street's raffle. */
export function LotteryDrum({ delayMs, ball }: Props): ReactNode {
  const colors = useColors();
  const line = {
    stroke: colors.ink,
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden style={styles.stage}>
      <Motion
        from={{ rotate: '0deg' }}
        animate={{ rotate: '1080deg' }}
        transition={{ type: 'timing', delay: delayMs, duration: SPIN_MS }}
        style={styles.drum}
      >
        <Svg width={DRUM} height={DRUM}>
          <G {...line}>
            <Path d={OCTAGON} fill={colors.paper} />
            <Path d={PANELS} fill={colors.accentWash} />
            <Path d="M52 52L78 26" strokeWidth={5} />
            <Circle cx={78} cy={26} r={6} fill={colors.ink} />
          </G>
        </Svg>
      </Motion>
      <Svg width={200} height={132} style={styles.stand}>
        <G {...line}>
          <Path d="M62 56L34 122h12l16-42l16 42h12z" fill={colors.paper} />
          <Circle cx={62} cy={56} r={7} fill={colors.ink} />
          <Path d="M14 122h166v-12h6v20H14z" fill={colors.ink} />
        </G>
      </Svg>
      {ball && (
        <Motion
          from={{ translateX: 0, translateY: -34, scale: 0.4 }}
          animate={{ translateX: 58, translateY: [0, -14, 0, -4, 0], scale: 1 }}
          transition={{
            type: 'timing',
            duration: ROLL_MS / 5,
            translateX: { type: 'timing', duration: ROLL_MS },
          }}
          style={[
            styles.ball,
            { borderColor: colors.ink, backgroundColor: ball === 'won' ? colors.accent : colors.paper },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { width: 200, height: 132, alignSelf: 'center' },
  drum: { position: 'absolute', left: 10, top: 4, width: DRUM, height: DRUM },
  stand: { position: 'absolute' },
  ball: {
    position: 'absolute',
    left: 100,
    top: 121 - BALL,
    width: BALL,
    height: BALL,
    borderRadius: BALL / 2,
    borderWidth: 2,
  },
});
