import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Motion } from '../../ui/Motion';
import { useColors } from '../../ui/theme';

const GOLDEN_ANGLE = 2.39996;

interface Props {
  pieces: number;
  radius: number;
  delayMs: number;
  durationMs: number;
}

function easeOut(time: number): number {
  'worklet';
  return 1 - (1 - time) ** 3;
}

/** Snips of paper that fly out from the middle of its parent, and fade. */
export function Burst({ pieces, radius, delayMs, durationMs }: Props): ReactNode {
  const colors = useColors();
  const snips = Array.from({ length: pieces }, (_, index) => index);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.middle]}>
      {snips.map((snip) => {
        const reach = radius * (0.6 + (snip % 5) / 10);
        const angle = snip * GOLDEN_ANGLE;
        return (
          <Motion
            key={snip}
            from={{ translateX: 0, translateY: 0, scale: 0, rotate: '0deg', opacity: 1 }}
            animate={{
              translateX: reach * Math.cos(angle),
              translateY: reach * Math.sin(angle),
              scale: 1,
              rotate: `${snip * 53}deg`,
              opacity: 0,
            }}
            transition={{
              type: 'timing',
              delay: delayMs,
              duration: durationMs,
              easing: easeOut,
              opacity: { type: 'timing', delay: delayMs + durationMs * 0.6, duration: durationMs * 0.4 },
            }}
            style={[styles.snip, { backgroundColor: snip % 3 ? colors.accent : colors.ink }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  snip: { position: 'absolute', width: 5, height: 11, borderRadius: 1 },
});
