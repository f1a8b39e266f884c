import type { Score } from '@salon/domain/visits/survey';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Face } from '../../ui/Face';
import { Motion } from '../../ui/Motion';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { SPACE } from '../../ui/theme';

/** Each face takes being chosen in its own way: it shudders, sags, shrugs, nods or leaps. */
const REACTIONS = {
  1: { translateX: [-7, 7, -5, 0] },
  2: { translateY: [5, 9, 7, 0], rotate: ['-8deg', '-16deg', '-10deg', '0deg'] },
  3: { rotate: ['-16deg', '16deg', '-6deg', '0deg'] },
  4: { translateY: [-12, 2, -5, 0], scale: [1.15, 1.05, 1.1, 1] },
  5: {
    translateY: [-18, -26, -12, 0],
    scale: [1.25, 1.4, 1.2, 1],
    rotate: ['-14deg', '14deg', '-6deg', '0deg'],
  },
};
const AT_REST = { translateX: 0, translateY: 0, scale: 1, rotate: '0deg' };

interface Props {
  score: Score;
  word: string;
  label: string;
  chosen: boolean;
  /** Set on the face that was tapped last. It reacts again whenever this changes. */
  reaction: number | undefined;
  onPress: () => void;
}

export function ScoreFace({ score, word, label, chosen, reaction, onPress }: Props): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={onPress}
      style={styles.button}
    >
      <Motion
        key={reaction}
        from={AT_REST}
        animate={{ ...AT_REST, ...(reaction !== undefined && REACTIONS[score]) }}
        transition={{ type: 'timing', duration: 60 }}
      >
        <Face level={score} size={56} fill={chosen ? 'accent' : undefined} />
      </Motion>
      <Text variant="caption" center bold={chosen} color={chosen ? 'accent' : 'ink'}>
        {word}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.s },
});
