import { QUESTIONS, type Score } from '@salon/domain/visits/survey';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../strings/language';
import { surveyStrings } from '../../strings/survey';
import { Face } from '../../ui/Face';
import { Inline } from '../../ui/layout';
import { Motion } from '../../ui/Motion';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { TOUCH, useColors } from '../../ui/theme';
import { scoreWord } from './score-word';

interface Props {
  scores: readonly Score[];
  step: number;
  onRevisit: (step: number) => void;
}

/** Five slots, into which the chosen faces hop. A filled one leads back to its question. */
export function AnswerStrip({ scores, step, onRevisit }: Props): ReactNode {
  const t = useStrings(surveyStrings);
  const colors = useColors();
  return (
    <Inline justify="space-between">
      {QUESTIONS.map((question, index) => {
        const score = scores[index];
        const ink = index === step ? 'accent' : 'inkSoft';
        if (!score)
          return (
            <View
              key={question}
              aria-hidden
              style={[
                styles.slot,
                styles.empty,
                { borderColor: colors[ink] },
                index === step && styles.current,
              ]}
            >
              <Text variant="code" bold color={ink} maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </View>
          );
        return (
          <Touchable
            key={question}
            role="button"
            aria-label={t.change(t[`${question}Topic`], scoreWord(t, question, score))}
            onPress={() => onRevisit(index)}
            style={styles.slot}
          >
            <Motion
              key={score}
              from={{ translateY: 48, scale: 1.7, rotate: '-40deg' }}
              animate={{ translateY: 0, scale: 1, rotate: '0deg' }}
              transition={{ type: 'spring', duration: 240, dampingRatio: 0.6 }}
            >
              <Face level={score} size={TOUCH} fill={index === step ? 'accent' : undefined} />
            </Motion>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  slot: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  empty: { borderRadius: TOUCH / 2, borderWidth: 1, borderStyle: 'dashed' },
  current: { borderWidth: 2, borderStyle: 'solid' },
});
