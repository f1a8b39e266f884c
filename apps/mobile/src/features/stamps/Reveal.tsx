import type { StampMonth } from '@salon/contract/stamps';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { feel } from '../../device/haptics';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { stampStrings } from '../../strings/stamps';
import { Motion } from '../../ui/Motion';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import { useReducedMotion } from '../../ui/use-reduced-motion';
import { Burst } from './Burst';
import { LotteryDrum, ROLL_MS, SPIN_MS } from './LotteryDrum';
import { usePrizeName } from './use-draw';

interface Props {
  result: StampMonth;
  delayMs: number;
  opened: boolean;
  onOpened: () => void;
}

/** The drum turns, a ball drops, and only then do the words say what it means. */
export function Reveal({ result, delayMs, opened, onOpened }: Props): ReactNode {
  const t = useStrings(stampStrings);
  const formats = useFormats();
  const colors = useColors();
  const reducedMotion = useReducedMotion();
  const [stopped, setStopped] = useState(false);
  const prize = usePrizeName(result);
  const won = result.outcome === 'won';

  useEffect(() => {
    // Reduced motion is assumed until the system has answered, so even the short way waits a moment.
    const stopsMs = reducedMotion ? 300 : delayMs + SPIN_MS;
    const timers = [
      setTimeout(() => setStopped(true), stopsMs),
      setTimeout(onOpened, stopsMs + (reducedMotion ? 0 : ROLL_MS)),
    ];
    return () => timers.forEach(clearTimeout);
  }, [reducedMotion, delayMs, onOpened]);

  useEffect(() => {
    if (opened) feel(won ? 'thud' : 'tap');
  }, [opened, won]);

  return (
    <Slip style={styles.slip}>
      <Text variant="label" color="inkSoft" center level={2}>
        {t.drawOf(formats.month(result.month))}
      </Text>
      <View>
        {opened && won && <Burst pieces={36} radius={170} delayMs={0} durationMs={1_400} />}
        <LotteryDrum delayMs={delayMs} ball={stopped ? (won ? 'won' : 'lost') : undefined} />
      </View>
      <View role="status" aria-live="polite" style={[styles.words, { backgroundColor: colors.paper }]}>
        {opened ? (
          <Motion
            from={{ scale: won ? 0.3 : 0.9 }}
            animate={{ scale: 1 }}
            transition={{ type: 'spring', duration: 450, dampingRatio: 0.5 }}
          >
            <Text variant="title" center color={won ? 'accent' : 'ink'}>
              {won ? t.youWon : t.youLost}
            </Text>
            <Text center bold={won}>
              {prize ?? t.tryAgain}
            </Text>
          </Motion>
        ) : (
          <Text center color="inkSoft">
            {t.opening}
          </Text>
        )}
      </View>
    </Slip>
  );
}

const styles = StyleSheet.create({
  slip: { gap: SPACE.s, overflow: 'hidden' },
  words: { minHeight: 58, justifyContent: 'center' },
});
